from decimal import Decimal

import pytest

from tests.actions import get_agreement, list_notification_titles, record_cash, run_job
from tests.clients import post_json
from tests.clock import parse_kampala_time
from tests.factories import create_test_agreement


@pytest.mark.parametrize(
    ("kampala_time", "expected"),
    [
        ("2027-02-14 23:55", ("upcoming", 0)),
        ("2027-02-15 00:00", ("due", 0)),
        # 21:30 UTC on 15 February.
        ("2027-02-16 00:30", ("overdue", 1)),
    ],
)
def test_status_follows_the_kampala_date_without_the_job(agreement, clock, kampala_time, expected):
    clock.move_to(parse_kampala_time(kampala_time))

    instalment = get_agreement(agreement)["instalments"][0]

    assert (instalment["status"], instalment["days_overdue"]) == expected


def test_small_payment_does_not_hide_arrears(agreement, clock):
    clock.move_to(parse_kampala_time("2027-02-25 09:00"))
    record_cash(agreement, 1_000)

    body = get_agreement(agreement)

    assert body["instalments"][0]["status"] == "partial"
    assert (body["arrears_ugx"], body["days_overdue"]) == (999_000, 10)


@pytest.mark.parametrize(
    ("today", "expected_ugx"),
    [("2027-01-20", 600_000), ("2027-03-14", 600_000), ("2027-03-15", 1_600_000)],
)
def test_pay_now_is_what_is_due_or_else_the_next_instalment(agreement, clock, today, expected_ugx):
    record_cash(agreement, 400_000)
    clock.move_to(parse_kampala_time(f"{today} 09:00"))

    assert get_agreement(agreement)["pay_now_ugx"] == expected_ugx


def test_picking_an_instalment_includes_everything_unpaid_before_it(agreement):
    record_cash(agreement, 1_500_000)

    rows = get_agreement(agreement)["instalments"]

    assert [row["payable_ugx"] for row in rows[:3]] == [0, 500_000, 1_500_000]


def test_arrears_include_a_last_instalment_that_differs(db, clock):
    terms = {"principal_ugx": 10_000_000, "annual_rate_pct": Decimal(18), "term_months": 36}
    agreement = create_test_agreement(**terms)
    clock.move_to(parse_kampala_time("2031-01-01 09:00"))

    assert get_agreement(agreement)["arrears_ugx"] == 13_014_866


def test_job_catches_up_after_downtime(agreement, clock):
    clock.move_to(parse_kampala_time("2027-04-15 00:05"))

    run_job("update_instalment_statuses")

    statuses = agreement.instalments.order_by("number").values_list("status", flat=True)
    assert list(statuses[:4]) == ["overdue", "overdue", "due", "upcoming"]


def test_overdue_notice_is_sent_once(agreement, buyer, clock):
    for kampala_time in ("2027-02-16 00:05", "2027-02-16 01:05", "2027-02-17 00:05"):
        clock.move_to(parse_kampala_time(kampala_time))
        run_job("update_instalment_statuses")

    assert list_notification_titles(buyer).count("Payment overdue") == 1


def test_cancelled_agreement_never_becomes_overdue(agreement, agent, buyer, clock):
    post_json(agent, f"/agreements/{agreement.id}/cancel", {"reason": "Wrong rate"})
    clock.move_to(parse_kampala_time("2027-03-01 00:05"))

    run_job("update_instalment_statuses")

    assert get_agreement(agreement)["instalments"][0]["status"] == "upcoming"
    assert "Payment overdue" not in list_notification_titles(buyer)
