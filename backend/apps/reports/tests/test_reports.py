import csv
from datetime import date
from io import StringIO

import pytest

from tests.actions import decide_charge, record_cash, reverse_payment, start_payment
from tests.clients import create_client, get_json, post_json
from tests.clock import START_OF_TESTS, parse_kampala_time
from tests.factories import ConsultationFactory, InspectionFactory, create_test_agreement

JANUARY = {"start_date": "2027-01-01", "end_date": "2027-01-31"}


@pytest.fixture
def loan_book(agent, clock):
    """Four agreements of 12 x 1,000,000, as of 15 January 2027."""
    # Due on the 10th since October. Partly paid, with one reversed payment.
    very_late = create_test_agreement(agent=agent, start_date=date(2026, 9, 10))
    clock.move_to(parse_kampala_time("2026-12-31 23:50"))
    record_cash(very_late, 300_000)
    clock.move_to(parse_kampala_time("2027-01-01 00:10"))
    record_cash(very_late, 100_000)
    clock.move_to(START_OF_TESTS)
    reverse_payment(very_late, record_cash(very_late, 2_000_000).json()["id"])

    # Ten days late, with a cash request.
    late = create_test_agreement(agent=agent, start_date=date(2026, 12, 5))
    start_payment(late, 1_000_000, method="cash")

    # First due on 20 January. Completed, with 500,000 in excess.
    overpaid = create_test_agreement(agent=agent, start_date=date(2026, 12, 20))
    payment_id = start_payment(overpaid, 1_500_000)
    record_cash(overpaid, 11_000_000)
    decide_charge(payment_id)

    cancelled = create_test_agreement(agent=agent, start_date=date(2026, 10, 1))
    post_json(agent, f"/agreements/{cancelled.id}/cancel", {"reason": "Wrong rate"})


def download_rows(agent, path, query=None):
    text = create_client(agent).get(path, query).getvalue().decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text)))


def sum_column(rows, column):
    return sum(int(row[column]) for row in rows)


def test_portfolio_totals(agent, loan_book):
    expected = {
        "agreement_count": 2,
        "outstanding_ugx": 23_600_000,
        "at_risk_ugx": 11_600_000,
        "at_risk_pct": "49.2",
        "collected_this_month_ugx": 12_100_000,
        "due_this_month_ugx": 3_000_000,
    }

    portfolio = get_json(agent, "/reports/portfolio")

    assert {name: portfolio[name] for name in expected} == expected


def test_arrears_by_age(agent, loan_book):
    buckets = get_json(agent, "/reports/portfolio")["arrears_by_age"]

    arrears = {bucket["min_days"]: bucket["arrears_ugx"] for bucket in buckets}
    assert arrears == {1: 2_000_000, 31: 1_000_000, 61: 1_000_000, 91: 600_000}


def test_waiting_work(agent, vehicle, loan_book):
    ConsultationFactory.create_batch(2, company=agent.company)
    InspectionFactory.create_batch(3, vehicle=vehicle)

    assert get_json(agent, "/reports/portfolio")["waiting"] == {
        "consultation_count": 2,
        "inspection_count": 3,
        "cash_request_count": 1,
        "exception_count": 1,
    }


def test_empty_portfolio_has_nothing_at_risk(agent):
    assert get_json(agent, "/reports/portfolio")["at_risk_pct"] == "0.0"


def test_collections_export_totals(agent, loan_book):
    rows = download_rows(agent, "/reports/collections", JANUARY)

    assert (sum_column(rows, "amount_ugx"), sum_column(rows, "excess_ugx")) == (12_600_000, 500_000)


def test_collections_export_has_provider_references(agent, loan_book):
    rows = download_rows(agent, "/reports/collections", JANUARY)

    assert [row["method"] for row in rows if row["provider_reference"]] == ["mobile_money"]


def test_loan_book_export_totals(agent, loan_book):
    rows = download_rows(agent, "/reports/loan-book")

    totals = [sum_column(rows, column) for column in ("paid_ugx", "outstanding_ugx", "arrears_ugx")]
    assert totals == [12_400_000, 23_600_000, 4_600_000]


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", '@SUM(A1),"x"'])
def test_cell_that_starts_like_a_formula_stays_text(agreement, agent, buyer, name):
    buyer.save_changes(full_name=name)

    assert download_rows(agent, "/reports/loan-book")[0]["buyer"] == f"'{name}"
