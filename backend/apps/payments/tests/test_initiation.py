import pytest

from dev.models import FakeCharge
from tests.actions import (
    get_outstanding,
    get_payment,
    pay_by_mobile_money,
    post_payment,
    record_cash,
    start_payment,
)
from tests.clients import get_error, get_json, post_json


def test_payment_is_initiated_and_then_pending(agreement):
    payment = post_payment(agreement, 1_000_000).json()

    assert payment["status"] == "initiated"
    assert get_payment(agreement, payment["id"])["status"] == "pending"


@pytest.mark.parametrize(
    ("amount_ugx", "expected_code"),
    [
        (999, "amount_too_small"),
        (5_000_001, "amount_above_limit"),
        (12_000_001, "amount_above_balance"),
        ("1,500.50", "invalid"),
    ],
)
def test_invalid_amount_is_refused(agreement, amount_ugx, expected_code):
    assert get_error(post_payment(agreement, amount_ugx)) == (400, expected_code)


def test_balance_below_the_minimum_can_be_paid(agreement):
    record_cash(agreement, 11_999_600)

    pay_by_mobile_money(agreement, 400)

    assert get_outstanding(agreement) == 0


def test_payment_in_flight_reserves_the_balance(agreement):
    start_payment(agreement, 11_000_000, method="finflo")

    assert get_error(post_payment(agreement, 1_000_001)) == (409, "payment_in_flight")


def test_cash_request_reserves_nothing(agreement):
    start_payment(agreement, 12_000_000, method="cash")

    assert post_payment(agreement, 5_000_000).status_code == 201


def test_repeated_key_returns_the_first_payment_and_charges_once(agreement):
    first_id = start_payment(agreement, 1_000_000, idempotency_key="key")

    assert start_payment(agreement, "1,000,000", idempotency_key="key") == first_id
    assert FakeCharge.objects.get().request_count == 1


def test_repeated_key_with_other_input_is_a_conflict(agreement):
    start_payment(agreement, 1_000_000, idempotency_key="key")

    response = post_payment(agreement, 2_000_000, idempotency_key="key")

    assert get_error(response) == (409, "idempotency_key_reused")


def test_missing_key_is_refused(buyer):
    assert get_error(post_json(buyer, "/payments", {})) == (400, "invalid_idempotency_key")


@pytest.mark.parametrize(("phone", "expected"), [("0772123456", "mtn"), ("0700000001", "airtel")])
def test_provider_follows_the_payer_network(agreement, phone, expected):
    start_payment(agreement, 1_000_000, payer_phone=phone)

    assert agreement.payments.get().provider == expected


def test_number_on_another_network_is_explained(agreement):
    response = post_payment(agreement, 1_000_000, payer_phone="0712123456")

    assert "MTN, Airtel" in response.json()["fields"]["payer_phone"][0]


def test_method_without_a_provider_is_not_offered_or_accepted(agreement, buyer, settings):
    settings.PAYMENT_PROVIDERS = {}

    assert get_json(buyer, f"/agreements/{agreement.id}/payment-options")["methods"] == ["cash"]
    assert get_error(post_payment(agreement, 1_000, method="finflo")) == (400, "method_unavailable")


def test_refused_charge_fails_with_a_reason(agreement):
    payment_id = start_payment(agreement, 1_000_000, payer_phone="0772000404")

    assert "no active wallet" in get_payment(agreement, payment_id)["failure_message"]


def test_kyc_status_does_not_block_repayment(agreement, buyer):
    buyer.save_changes(kyc_status="rejected")

    assert post_payment(agreement, 1_000_000).status_code == 201
