import pytest

from apps.gateways.payments import ChargeOutcome, ChargeResult, ChargeState, ChargeStatus
from apps.payments import tasks
from tests.actions import (
    decide_charge,
    get_agreement,
    get_outstanding,
    get_payment,
    list_notification_titles,
    record_cash,
    start_payment,
)
from tests.clients import create_client, get_json, list_values, post_json


@pytest.fixture
def payment_id(agreement):
    return start_payment(agreement, 1_500_000)


@pytest.mark.parametrize("method", ["mobile_money", "finflo"])
def test_success_is_applied_oldest_first(agreement, method):
    decide_charge(start_payment(agreement, 1_500_000, method=method))

    body = get_agreement(agreement)

    rows = [(row["status"], row["paid_ugx"]) for row in body["instalments"][:3]]
    assert rows == [("paid", 1_000_000), ("partial", 500_000), ("upcoming", 0)]
    assert body["outstanding_ugx"] == 10_500_000


def test_payment_lists_the_instalments_it_paid(agreement, payment_id):
    decide_charge(payment_id)

    rows = get_payment(agreement, payment_id)["instalments"]

    assert [(row["number"], row["applied_ugx"]) for row in rows] == [(1, 1_000_000), (2, 500_000)]


def test_failure_leaves_the_balance_unchanged(agreement, payment_id):
    decide_charge(payment_id, "failed")

    assert get_payment(agreement, payment_id)["status"] == "failed"
    assert get_outstanding(agreement) == 12_000_000


def test_duplicate_confirmation_changes_nothing(agreement, buyer, payment_id):
    decide_charge(payment_id)

    tasks.confirm_payment(payment_id)

    assert get_outstanding(agreement) == 10_500_000
    assert list_notification_titles(buyer).count("Payment received") == 1


def test_failure_never_overrides_success(agreement, payment_id):
    decide_charge(payment_id)

    decide_charge(payment_id, "failed")
    tasks.confirm_payment(payment_id)

    assert get_payment(agreement, payment_id)["status"] == "success"


def test_callback_that_arrives_during_the_charge_call_stays_applied(agreement, monkeypatch):
    def charge_and_call_back(provider, phone, amount_ugx, reference):
        decide_charge(reference, send_callback=False)
        tasks.confirm_payment(str(reference))
        return ChargeResult(ChargeOutcome.ACCEPTED)

    monkeypatch.setattr("dev.fake_provider.FakeProvider.charge", charge_and_call_back)

    assert get_payment(agreement, start_payment(agreement, 1_000_000))["status"] == "success"


@pytest.mark.parametrize("method", ["post", "put"])
def test_unconfirmed_success_claim_changes_nothing(agreement, payment_id, method):
    body = {"externalId": payment_id, "status": "SUCCESSFUL", "amount": "1500000"}

    response = getattr(create_client(), method)("/providers/mtn/callback", body)

    assert response.status_code == 200
    assert get_payment(agreement, payment_id)["status"] == "pending"
    assert get_outstanding(agreement) == 12_000_000


def test_other_amount_is_flagged_once_and_not_applied(agreement, agent, payment_id):
    decide_charge(payment_id, amount_ugx=150_000)
    decide_charge(payment_id, amount_ugx=150_000)

    assert get_outstanding(agreement) == 12_000_000
    assert list_values(agent, "/payment-exceptions", "reported_amount") == ["UGX 150,000"]


def test_other_currency_is_flagged_and_not_applied(agreement, agent, payment_id, monkeypatch):
    status = ChargeStatus(ChargeState.SUCCEEDED, amount="1500000", currency="EUR")
    monkeypatch.setattr("dev.fake_provider.FakeProvider.fetch_status", lambda *args: status)

    decide_charge(payment_id)

    assert get_outstanding(agreement) == 12_000_000
    assert list_values(agent, "/payment-exceptions", "kind") == ["amount_mismatch"]


def test_money_above_the_balance_is_a_refund_due_to_both_sides(agreement, agent, payment_id):
    record_cash(agreement, 11_000_000)

    decide_charge(payment_id)

    assert get_payment(agreement, payment_id)["refund_due_ugx"] == 500_000
    assert list_values(agent, "/payment-exceptions", "excess_ugx") == [500_000]


def test_closing_the_exception_records_the_refund(agreement, agent, payment_id):
    record_cash(agreement, 11_000_000)
    decide_charge(payment_id)
    [exception] = get_json(agent, "/payment-exceptions")["results"]

    post_json(agent, f"/payment-exceptions/{exception['id']}/close", {"note": "Paid back in cash"})

    payment = get_payment(agreement, payment_id)
    assert (payment["refund_due_ugx"], payment["refunded_ugx"]) == (0, 500_000)
