"""Recomputes every balance from payments.

Each check is one SQL statement and therefore reads one snapshot, so it is safe on a live server.
"""

from collections.abc import Iterator

from django.db.models import Case, Exists, F, OuterRef, Q, QuerySet, Subquery, Sum, When
from django.db.models.expressions import BaseExpression, Combinable
from django.db.models.fields import BigIntegerField
from django.db.models.functions import Coalesce

from apps.agreements.models import PAYABLE_STATUSES, UNPAID, Agreement, Instalment
from apps.payments.models import Payment, PaymentAllocation, PaymentEvent, PaymentStatus

APPLIED_UGX = F("amount_ugx") - F("excess_ugx")


def find_ledger_differences() -> Iterator[str]:
    payments = Payment.objects.filter(status=PaymentStatus.SUCCESS)
    allocations = PaymentAllocation.objects.all()
    instalments = Instalment.objects.all()
    oldest_unpaid = instalments.filter(UNPAID, agreement=OuterRef("id")).order_by("number")

    yield from _compare_values(
        "paid_ugx against successful payments",
        Agreement.objects.all(),
        stored=F("paid_ugx"),
        expected=_sum_children(payments, "agreement", APPLIED_UGX),
    )
    yield from _compare_values(
        "paid_ugx against instalments",
        Agreement.objects.all(),
        stored=F("paid_ugx"),
        expected=_sum_children(instalments, "agreement", F("paid_ugx")),
    )
    yield from _compare_values(
        "total_repayable_ugx against instalments",
        Agreement.objects.all(),
        stored=F("total_repayable_ugx"),
        expected=_sum_children(instalments, "agreement", F("amount_due_ugx")),
    )
    yield from _compare_values(
        "next_due_date against instalments",
        Agreement.objects.filter(status__in=PAYABLE_STATUSES),
        stored=F("next_due_date"),
        expected=Subquery(oldest_unpaid.values("due_date")[:1]),
    )
    yield from _compare_values(
        "paid_ugx against allocations",
        instalments,
        stored=F("paid_ugx"),
        expected=_sum_children(allocations, "instalment", F("amount_ugx")),
    )
    yield from _compare_values(
        "allocations against amount_ugx less excess_ugx",
        Payment.objects.all(),
        stored=_sum_children(allocations, "payment", F("amount_ugx")),
        expected=Case(
            When(status=PaymentStatus.SUCCESS, then=APPLIED_UGX),
            default=0,
            output_field=BigIntegerField(),
        ),
    )
    yield from _list_violations(
        "is paid before an older instalment",
        instalments.filter(paid_ugx__gt=0, due_date__gt=F("agreement__next_due_date")),
    )
    status_events = PaymentEvent.objects.filter(payment=OuterRef("id"), status=OuterRef("status"))
    yield from _list_violations(
        "has no event for its status", Payment.objects.filter(~Exists(status_events))
    )


def _sum_children(children: QuerySet, parent_field: str, amount: Combinable) -> Coalesce:
    own_children = children.filter(**{parent_field: OuterRef("id")}).values(parent_field)
    total = Subquery(own_children.annotate(total=Sum(amount)).values("total"))
    return Coalesce(total, 0, output_field=BigIntegerField())


def _compare_values(
    description: str, records: QuerySet, *, stored: F | BaseExpression, expected: BaseExpression
) -> Iterator[str]:
    differences = records.annotate(stored=stored, expected=expected).filter(
        ~Q(stored=F("expected"))
    )
    for row in differences.values("id", "stored", "expected"):
        yield (
            f"{records.model.__name__} id={row['id']}, {description}: "
            f"stored={row['stored']}, expected={row['expected']}"
        )


def _list_violations(description: str, records: QuerySet) -> Iterator[str]:
    for record_id in records.values_list("id", flat=True):
        yield f"{records.model.__name__} id={record_id} {description}"
