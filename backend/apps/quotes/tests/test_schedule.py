from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from apps.quotes.schedule import calculate_schedule, count_due_dates
from tests.clients import create_client


def build_schedule(principal_ugx=12_000_000, rate="0", term_months=12, start=date(2027, 1, 15)):
    return calculate_schedule(
        principal_ugx=principal_ugx,
        annual_rate_pct=Decimal(rate),
        term_months=term_months,
        start_date=start,
    )


@pytest.mark.parametrize(
    ("principal_ugx", "rate", "term_months", "regular_ugx", "last_ugx", "total_ugx"),
    [
        (10_000_000, "0.00", 12, 833_334, 833_326, 10_000_000),
        (12_000_000, "24", 12, 1_134_716, 1_134_705, 13_616_581),
        (10_000_000, "18", 36, 361_524, 361_526, 13_014_866),
        (500_000_000, "33.6", 60, 17_299_487, 17_299_387, 1_037_969_120),
        (61_577_465, "12", 36, 2_045_254, 2_045_213, 73_629_103),
        (256_100_000, "0.25", 6, 42_714_463, 42_714_456, 256_286_771),
    ],
)
def test_schedule_amounts(principal_ugx, rate, term_months, regular_ugx, last_ugx, total_ugx):
    schedule = build_schedule(principal_ugx, rate, term_months)

    amounts = [row.amount_due_ugx for row in schedule.instalments]
    assert amounts == [regular_ugx] * (term_months - 1) + [last_ugx]
    assert schedule.total_repayable_ugx == total_ugx


def test_due_dates_return_to_the_month_end_after_february():
    rows = build_schedule(term_months=14, start=date(2027, 1, 31)).instalments

    due_dates = [rows[index].due_date.isoformat() for index in (0, 1, 2, 12)]
    assert due_dates == ["2027-02-28", "2027-03-31", "2027-04-30", "2028-02-29"]


@seed(2027)
@settings(max_examples=500, deadline=None)
@given(st.integers(1_000_000, 500_000_000), st.decimals("0", "33.6", places=2), st.integers(6, 60))
def test_principal_parts_are_positive_and_sum_to_the_principal(principal_ugx, rate, term_months):
    rows = build_schedule(principal_ugx, rate, term_months).instalments

    assert sum(row.principal_ugx for row in rows) == principal_ugx
    assert all(row.principal_ugx > 0 for row in rows)


@seed(2027)
@settings(max_examples=500, deadline=None)
@given(st.dates(date(2027, 1, 1), date(2028, 12, 31)), st.dates(date(2026, 1, 1), date(2031, 1, 1)))
def test_due_date_count_agrees_with_the_schedule(start, through):
    rows = build_schedule(term_months=60, start=start).instalments

    expected_count = sum(row.due_date <= through for row in rows)
    assert count_due_dates(start_date=start, through=through) == expected_count


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("principal_ugx", 999_999),
        ("principal_ugx", 500_000_001),
        ("annual_rate_pct", "33.61"),
        ("annual_rate_pct", "-1"),
        ("annual_rate_pct", "12.345"),
        ("term_months", 5),
        ("term_months", 61),
        ("start_date", "9999-12-31"),
    ],
)
def test_quote_outside_the_limits_names_the_field(buyer, field, value):
    query = {"principal_ugx": 12_000_000, "annual_rate_pct": "24%", "term_months": 12, field: value}

    response = create_client(buyer).get("/quotes", query)

    assert list(response.json()["fields"]) == [field]
