import pytest

from tests.actions import get_outstanding, get_payment, post_payment, record_cash, start_payment
from tests.clients import get_error, list_values, post_json
from tests.factories import create_test_agreement


@pytest.fixture
def request_id(agreement):
    return start_payment(agreement, 1_000_000, method="cash", payer_phone=None)


def test_request_waits_in_the_agent_queue(agreement, agent, request_id):
    assert list_values(agent, "/payments", "id", {"status": "awaiting_cash"}) == [request_id]
    assert get_outstanding(agreement) == 12_000_000


def test_request_says_where_to_pay(agreement, request_id):
    company = get_payment(agreement, request_id)["company"]

    assert (company["address"], company["support_phone"]) == ("Plot 1, Test Road", "+256700000900")


def test_agent_records_the_amount_really_received(agreement, request_id):
    payment = record_cash(agreement, 800_000, payment_id=request_id, receipt_no="R-101").json()

    assert (payment["id"], payment["status"]) == (request_id, "success")
    assert get_outstanding(agreement) == 11_200_000


def test_second_open_request_is_refused(agreement, request_id):
    assert get_error(post_payment(agreement, 5_000, method="cash")) == (409, "cash_request_exists")


def test_cancelled_request_cannot_be_recorded(agreement, buyer, request_id):
    post_json(buyer, f"/payments/{request_id}/cancel")

    response = record_cash(agreement, 1_000_000, payment_id=request_id)

    assert get_error(response) == (409, "not_awaiting_cash")


def test_agent_cannot_settle_an_electronic_payment(agreement):
    response = record_cash(agreement, 1_000_000, payment_id=start_payment(agreement, 1_000_000))

    assert get_error(response) == (409, "not_awaiting_cash")


def test_repeated_receipt_number_is_counted_once(agreement):
    record_cash(agreement, 1_000_000, receipt_no="R-101")

    response = record_cash(agreement, 1_000_000, receipt_no=" r - 101 ")

    assert get_error(response) == (409, "duplicate_receipt")
    assert get_outstanding(agreement) == 11_000_000


def test_two_companies_may_use_one_receipt_number(agreement):
    record_cash(create_test_agreement(), 1_000_000, receipt_no="R-101")

    assert record_cash(agreement, 1_000_000, receipt_no="R-101").status_code == 201


def test_cash_above_the_balance_is_refused(agreement):
    assert get_error(record_cash(agreement, 12_000_001)) == (400, "amount_above_balance")
