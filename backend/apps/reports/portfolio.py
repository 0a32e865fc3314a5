from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID

from dateutil.relativedelta import relativedelta
from django.db.models import Count, F, Q, Sum
from django.utils import timezone

from apps.agreements.models import UNPAID, Agreement, Instalment
from apps.consultations.models import Consultation
from apps.inspections.models import Inspection, InspectionStatus
from apps.payments.ledger import APPLIED_UGX
from apps.payments.models import Payment, PaymentException, PaymentStatus

AT_RISK_AFTER_DAYS = 30
# Inclusive ranges of days overdue. None means no upper bound.
ARREARS_AGE_RANGES = [(1, 30), (31, 60), (61, 90), (91, None)]


@dataclass(frozen=True)
class ArrearsBucket:
    min_days: int
    max_days: int | None
    arrears_ugx: int


@dataclass(frozen=True)
class WaitingWork:
    consultation_count: int
    inspection_count: int
    cash_request_count: int
    exception_count: int


@dataclass(frozen=True)
class Portfolio:
    agreement_count: int
    outstanding_ugx: int
    # The whole balance of each agreement that is more than 30 days late.
    at_risk_ugx: int
    collected_this_month_ugx: int
    due_this_month_ugx: int
    arrears_by_age: list[ArrearsBucket]
    waiting: WaitingWork

    @property
    def at_risk_pct(self) -> float:
        return 100 * self.at_risk_ugx / self.outstanding_ugx if self.outstanding_ugx else 0


def get_start_of_day(day: date) -> datetime:
    return timezone.make_aware(datetime.combine(day, time.min))


def get_portfolio(*, company_id: UUID, today: date) -> Portfolio:
    month_start = today.replace(day=1)
    next_month_start = month_start + relativedelta(months=1)
    balance = F("total_repayable_ugx") - F("paid_ugx")
    is_at_risk = Q(next_due_date__lt=today - timedelta(days=AT_RISK_AFTER_DAYS))

    balances = Agreement.objects.filter(company=company_id, next_due_date__isnull=False).aggregate(
        agreement_count=Count("*"),
        outstanding_ugx=Sum(balance, default=0),
        at_risk_ugx=Sum(balance, filter=is_at_risk, default=0),
    )
    collections = Payment.objects.filter(
        company=company_id,
        status=PaymentStatus.SUCCESS,
        settled_at__gte=get_start_of_day(month_start),
    ).aggregate(collected_this_month_ugx=Sum(APPLIED_UGX, default=0))
    amounts_due = Instalment.objects.filter(
        creditor=company_id, due_date__gte=month_start, due_date__lt=next_month_start
    ).aggregate(due_this_month_ugx=Sum("amount_due_ugx", default=0))
    return Portfolio(
        **balances,
        **collections,
        **amounts_due,
        arrears_by_age=_sum_arrears_by_age(company_id, today),
        waiting=_count_waiting_work(company_id),
    )


def _sum_arrears_by_age(company_id: UUID, today: date) -> list[ArrearsBucket]:
    """Age each unpaid instalment by its own due date."""
    overdue = Instalment.objects.filter(UNPAID, creditor=company_id, due_date__lt=today)
    totals = overdue.values_list("due_date").annotate(
        total=Sum(F("amount_due_ugx") - F("paid_ugx"))
    )
    arrears_by_days = {(today - due_date).days: total for due_date, total in totals}
    return [
        ArrearsBucket(
            min_days,
            max_days,
            arrears_ugx=sum(
                total
                for days, total in arrears_by_days.items()
                if days >= min_days and (max_days is None or days <= max_days)
            ),
        )
        for min_days, max_days in ARREARS_AGE_RANGES
    ]


def _count_waiting_work(company_id: UUID) -> WaitingWork:
    in_company = Q(company=company_id)
    return WaitingWork(
        consultation_count=Consultation.objects.filter(in_company, needs_reply=True).count(),
        inspection_count=Inspection.objects.filter(
            in_company, status=InspectionStatus.REQUESTED
        ).count(),
        cash_request_count=Payment.objects.filter(
            in_company, status=PaymentStatus.AWAITING_CASH
        ).count(),
        exception_count=PaymentException.objects.filter(in_company, closed_at=None).count(),
    )
