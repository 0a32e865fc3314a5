from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.db.models import OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce
from django.shortcuts import get_object_or_404

from apps.accounts.models import KycStatus, User
from apps.accounts.selectors import build_party_filter, search_users
from apps.agreements.models import REFERENCE_PREFIX, UNPAID, Agreement, Instalment
from apps.agreements.standing import calculate_unpaid_through, count_days_overdue
from apps.agreements.statuses import build_status_expression
from apps.consultations.models import Consultation
from apps.core.references import parse_reference
from apps.inspections.models import Inspection


def list_agreements(*, user: User) -> QuerySet[Agreement]:
    return Agreement.objects.filter(build_party_filter(user)).select_related("buyer", "company")


def filter_agreements(
    agreements: QuerySet[Agreement],
    *,
    today: date,
    search: str = "",
    in_arrears: bool | None = None,
    due_this_week: bool = False,
) -> QuerySet[Agreement]:
    if reference := parse_reference(search, prefix=REFERENCE_PREFIX):
        agreements = agreements.filter(reference=reference)
    elif search:
        agreements = agreements.filter(buyer__in=search_users(search))
    if in_arrears is not None:
        is_late = Q(next_due_date__lt=today)
        agreements = agreements.filter(is_late if in_arrears else ~is_late)
    if due_this_week:
        week_end = today + timedelta(days=6)
        upcoming = Instalment.objects.filter(UNPAID, agreement=OuterRef("id"), due_date__gte=today)
        # With EXISTS, PostgreSQL reads every instalment of the week before returning one page.
        agreements = agreements.alias(
            upcoming_due_date=Subquery(upcoming.order_by("number").values("due_date")[:1])
        ).filter(upcoming_due_date__lte=week_end, next_due_date__lte=week_end)
    return agreements


def get_agreement(*, user: User, agreement_id: UUID) -> Agreement:
    return get_object_or_404(list_agreements(user=user), id=agreement_id)


def lock_agreement(agreement_id: UUID, *, party: User | None = None) -> Agreement:
    """Take the lock that serialises every change to an agreement and to its payments.

    With `party`, an agreement to which that user is not a party raises `Http404`.
    """
    agreements = Agreement.objects.select_for_update(of=["self"], no_key=True)
    if party:
        agreements = agreements.filter(build_party_filter(party))
    return get_object_or_404(agreements.select_related("buyer", "company"), id=agreement_id)


def list_schedule_rows(agreement: Agreement, *, today: date) -> list[dict[str, Any]]:
    """Return the instalments as of `today`, whether or not the daily job has run."""
    instalments = agreement.instalments.order_by("number").values(
        "id",
        "number",
        "due_date",
        "amount_due_ugx",
        "principal_ugx",
        "interest_ugx",
        "paid_ugx",
        current_status=build_status_expression(today),
    )
    rows = []
    for instalment in instalments:
        due_date = instalment["due_date"]
        payable_ugx = calculate_unpaid_through(agreement, due_date)
        days_overdue = count_days_overdue(due_date, today=today) if payable_ugx else 0
        rows.append({**instalment, "payable_ugx": payable_ugx, "days_overdue": days_overdue})
    return rows


def list_applicants(*, agent: User) -> QuerySet[User]:
    """Return the buyers who have sent the agent's company a consultation or inspection request."""
    to_company = Q(buyer=OuterRef("id"), company=agent.company_id)
    # With EXISTS, PostgreSQL reads all of the company's requests before returning one page.
    request_id = Coalesce(
        Subquery(Consultation.objects.filter(to_company).values("id")[:1]),
        Subquery(Inspection.objects.filter(to_company).values("id")[:1]),
    )
    return User.objects.alias(request_id=request_id).filter(request_id__isnull=False)


def list_eligible_buyers(*, agent: User, search: str = "") -> QuerySet[User]:
    return list_applicants(agent=agent).filter(kyc_status=KycStatus.APPROVED) & search_users(search)
