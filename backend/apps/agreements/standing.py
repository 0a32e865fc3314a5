"""What a buyer owes today, from the agreement row alone.

Payments fill instalments oldest first, and only the last instalment differs from the regular one,
so lists need not read any instalment.
"""

from dataclasses import dataclass
from datetime import date, timedelta

from apps.agreements.models import Agreement, AgreementStatus
from apps.quotes.schedule import count_due_dates

DEFAULT_AFTER_DAYS = 90


@dataclass(frozen=True)
class Standing:
    # The unpaid part of the oldest unpaid instalment.
    next_due_ugx: int = 0
    # Everything unpaid that was due before today.
    arrears_ugx: int = 0
    # Everything unpaid that is due by today, or else the next instalment.
    pay_now_ugx: int = 0
    days_overdue: int = 0
    can_default: bool = False


def calculate_standing(agreement: Agreement, *, today: date) -> Standing:
    if agreement.next_due_date is None:
        return Standing()
    days_overdue = count_days_overdue(agreement.next_due_date, today=today)
    return Standing(
        next_due_ugx=calculate_unpaid_through(agreement, agreement.next_due_date),
        arrears_ugx=calculate_unpaid_through(agreement, today - timedelta(days=1)),
        pay_now_ugx=calculate_unpaid_through(agreement, max(today, agreement.next_due_date)),
        days_overdue=days_overdue,
        can_default=agreement.status == AgreementStatus.ACTIVE
        and days_overdue >= DEFAULT_AFTER_DAYS,
    )


def calculate_unpaid_through(agreement: Agreement, through: date) -> int:
    """Sum the unpaid parts of the instalments that are due on or before `through`."""
    due_count = count_due_dates(start_date=agreement.start_date, through=through)
    if due_count >= agreement.term_months or not agreement.is_payable:
        return agreement.outstanding_ugx
    return max(due_count * agreement.instalment_ugx - agreement.paid_ugx, 0)


def count_days_overdue(due_date: date, *, today: date) -> int:
    return max((today - due_date).days, 0)
