"""The repayment formula. Every estimate, quote, offer and agreement is calculated here.

The arithmetic is exact: floats and 28-digit decimals both round some instalments up wrongly.
"""

import calendar
import math
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from fractions import Fraction
from functools import lru_cache

MIN_PRINCIPAL_UGX = 1_000_000
MAX_PRINCIPAL_UGX = 500_000_000
MIN_TERM_MONTHS = 6
MAX_TERM_MONTHS = 60


@dataclass(frozen=True)
class ScheduleRow:
    number: int
    due_date: date
    amount_due_ugx: int
    principal_ugx: int
    interest_ugx: int


@dataclass(frozen=True)
class Schedule:
    principal_ugx: int
    instalment_ugx: int
    total_repayable_ugx: int
    total_interest_ugx: int
    instalments: list[ScheduleRow]


def calculate_regular_instalment(
    *, principal_ugx: int, annual_rate_pct: Decimal, term_months: int
) -> int:
    return math.ceil(principal_ugx * _calculate_annuity_factor(annual_rate_pct, term_months))


def calculate_schedule(
    *, principal_ugx: int, annual_rate_pct: Decimal, term_months: int, start_date: date
) -> Schedule:
    """Amortise on the reducing balance. The last instalment absorbs the rounding."""
    monthly_rate = _calculate_monthly_rate(annual_rate_pct)
    instalment_ugx = calculate_regular_instalment(
        principal_ugx=principal_ugx, annual_rate_pct=annual_rate_pct, term_months=term_months
    )
    rows = []
    remaining_ugx = principal_ugx
    for number in range(1, term_months + 1):
        interest_ugx = _round_half_up(remaining_ugx * monthly_rate)
        repaid_ugx = remaining_ugx if number == term_months else instalment_ugx - interest_ugx
        remaining_ugx -= repaid_ugx
        rows.append(
            ScheduleRow(
                number=number,
                due_date=calculate_due_date(start_date=start_date, number=number),
                amount_due_ugx=repaid_ugx + interest_ugx,
                principal_ugx=repaid_ugx,
                interest_ugx=interest_ugx,
            )
        )
    total_interest_ugx = sum(row.interest_ugx for row in rows)
    return Schedule(
        principal_ugx=principal_ugx,
        instalment_ugx=instalment_ugx,
        total_repayable_ugx=principal_ugx + total_interest_ugx,
        total_interest_ugx=total_interest_ugx,
        instalments=rows,
    )


def calculate_due_date(*, start_date: date, number: int) -> date:
    """Return the date `number` months after `start_date`, clamped to the end of that month."""
    year, month_index = divmod(start_date.year * 12 + start_date.month - 1 + number, 12)
    _, last_day = calendar.monthrange(year, month_index + 1)
    return date(year, month_index + 1, min(start_date.day, last_day))


def count_due_dates(*, start_date: date, through: date) -> int:
    """Count the monthly due dates on or before `through`, ignoring the end of the term."""
    month_count = (through.year - start_date.year) * 12 + through.month - start_date.month
    if calculate_due_date(start_date=start_date, number=month_count) > through:
        month_count -= 1
    return max(month_count, 0)


def _calculate_monthly_rate(annual_rate_pct: Decimal) -> Fraction:
    return Fraction(annual_rate_pct) / 1200


@lru_cache(maxsize=256)
def _calculate_annuity_factor(annual_rate_pct: Decimal, term_months: int) -> Fraction:
    monthly_rate = _calculate_monthly_rate(annual_rate_pct)
    if monthly_rate == 0:
        return Fraction(1, term_months)
    return monthly_rate / (1 - (1 + monthly_rate) ** -term_months)


def _round_half_up(value: Fraction) -> int:
    return math.floor(value + Fraction(1, 2))
