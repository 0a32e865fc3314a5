from typing import Any
from uuid import UUID

from django.db.models import F, QuerySet, Sum
from django.shortcuts import get_object_or_404

from apps.accounts.models import User
from apps.accounts.selectors import build_party_filter, search_users
from apps.agreements.selectors import lock_agreement
from apps.core.references import parse_reference
from apps.payments.models import REFERENCE_PREFIX, Payment, PaymentException


def list_payments(*, user: User, search: str = "", **filters: Any) -> QuerySet[Payment]:
    payments = Payment.objects.filter(build_party_filter(user), **filters)
    if reference := parse_reference(search, prefix=REFERENCE_PREFIX):
        payments = payments.filter(reference=reference)
    elif search:
        payments = payments.filter(buyer__in=search_users(search))
    return payments.select_related("agreement", "buyer").defer("payer_phone", "provider_payload")


def get_payment(*, user: User, payment_id: UUID) -> Payment:
    payments = Payment.objects.filter(build_party_filter(user))
    return get_object_or_404(
        payments.select_related("agreement", "buyer", "company"), id=payment_id
    )


def lock_payment(payment_id: UUID, *, party: User | None = None) -> Payment:
    """Lock the payment's agreement, and only then read the payment, so that it is current."""
    agreement_id = get_object_or_404(Payment.objects.only("agreement"), id=payment_id).agreement_id
    return lock_agreement(agreement_id, party=party).payments.get(id=payment_id)


def list_paid_instalments(payment: Payment) -> list[Any]:
    """Return what `payment` now contributes to each instalment, net of compensating rows."""
    allocations = payment.allocations.values(
        number=F("instalment__number"), due_date=F("instalment__due_date")
    )
    totals = allocations.annotate(applied_ugx=Sum("amount_ugx")).filter(applied_ugx__gt=0)
    return list(totals.order_by("number"))


def list_exceptions(*, agent: User, is_open: bool | None = None) -> QuerySet[PaymentException]:
    exceptions = PaymentException.objects.filter(company=agent.company_id)
    if is_open is not None:
        exceptions = exceptions.filter(closed_at__isnull=is_open)
    return exceptions.select_related("payment__buyer")
