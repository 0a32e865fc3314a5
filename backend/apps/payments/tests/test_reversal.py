from tests.actions import (
    decide_charge,
    get_agreement,
    get_outstanding,
    get_payment,
    list_notification_titles,
    pay_by_mobile_money,
    record_cash,
    reverse_payment,
    start_payment,
)
from tests.clients import get_error, get_json, list_values, post_json


def overpay_after_cash(agreement):
    """Record 12,000,000 in cash, then settle 1,000,000 as excess. Returns the cash payment's id."""
    electronic_id = start_payment(agreement, 1_000_000)
    cash_id = record_cash(agreement, 12_000_000).json()["id"]
    decide_charge(electronic_id)
    return cash_id


def test_reversal_reopens_a_completed_agreement(agreement, buyer):
    record_cash(agreement, 11_000_000)

    reverse_payment(agreement, record_cash(agreement, 1_000_000).json()["id"])

    body = get_agreement(agreement)
    assert (body["status"], body["outstanding_ugx"]) == ("active", 1_000_000)
    assert list_values(buyer, "/payments", "status") == ["reversed", "success"]


def test_reopened_agreement_reserves_its_vehicle_again(agreement, agent, vehicle):
    reverse_payment(agreement, record_cash(agreement, 12_000_000).json()["id"])

    assert get_json(agent, f"/vehicles/{vehicle.id}")["status"] == "reserved"


def test_buyer_is_told(agreement, buyer):
    reverse_payment(agreement, record_cash(agreement, 1_000_000).json()["id"])

    assert list_notification_titles(buyer)[0] == "Cash payment reversed"


def test_later_payment_moves_to_the_oldest_instalment(agreement):
    cash_id = record_cash(agreement, 1_500_000).json()["id"]
    later_id = pay_by_mobile_money(agreement, 1_000_000)

    reverse_payment(agreement, cash_id)

    [row] = get_payment(agreement, later_id)["instalments"]
    assert (row["number"], row["applied_ugx"]) == (1, 1_000_000)


def test_unrefunded_excess_is_applied_to_the_reopened_balance(agreement, agent):
    reverse_payment(agreement, overpay_after_cash(agreement))

    assert get_outstanding(agreement) == 11_000_000
    assert list_values(agent, "/payment-exceptions", "id", {"is_open": True}) == []


def test_refunded_excess_is_not_applied(agreement, agent):
    cash_id = overpay_after_cash(agreement)
    [exception_id] = list_values(agent, "/payment-exceptions", "id")
    post_json(agent, f"/payment-exceptions/{exception_id}/close", {"note": "Refunded"})

    reverse_payment(agreement, cash_id)

    assert get_outstanding(agreement) == 12_000_000


def test_receipt_number_is_free_after_a_reversal(agreement):
    reverse_payment(agreement, record_cash(agreement, 9_000_000, receipt_no="R-1").json()["id"])

    assert record_cash(agreement, 900_000, receipt_no="R-1").status_code == 201


def test_payment_is_reversed_once(agreement):
    cash_id = record_cash(agreement, 1_000_000).json()["id"]
    reverse_payment(agreement, cash_id)

    assert get_error(reverse_payment(agreement, cash_id)) == (409, "not_reversible")


def test_electronic_payment_cannot_be_reversed(agreement):
    payment_id = pay_by_mobile_money(agreement, 1_000_000)

    assert get_error(reverse_payment(agreement, payment_id)) == (409, "not_reversible")
