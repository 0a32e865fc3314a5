import pytest

from tests.clients import get_error, get_json, list_values, post_json
from tests.factories import BuyerFactory, VehicleFactory


def request_consultation(buyer, company, **overrides):
    body = {"company_id": company.id, "message": "What deposit do I need?", "channel": "in_app"}
    return post_json(buyer, "/consultations", body | overrides)


def send_message(user, consultation, body="Hello"):
    return post_json(user, f"/consultations/{consultation.id}/messages", {"body": body})


@pytest.mark.parametrize("kyc_status", ["none", "pending", "rejected"])
def test_request_needs_approved_kyc(company, kyc_status):
    response = request_consultation(BuyerFactory(kyc_status=kyc_status), company)

    assert get_error(response) == (403, "kyc_required")


def test_request_without_a_vehicle_notifies_agents(buyer, company, agent):
    consultation_id = request_consultation(buyer, company).json()["id"]

    assert list_values(agent, "/notifications", "target_id") == [consultation_id]


@pytest.mark.parametrize(("length", "expected_status"), [(9, 400), (10, 201), (1001, 400)])
def test_message_length(buyer, company, length, expected_status):
    assert request_consultation(buyer, company, message="x" * length).status_code == expected_status


def test_reserved_vehicle_takes_no_request(buyer, company):
    vehicle = VehicleFactory(company=company, status="reserved")

    response = request_consultation(buyer, company, vehicle_id=vehicle.id)

    assert get_error(response) == (409, "vehicle_unavailable")


def test_suspended_company_takes_no_request(buyer, company):
    company.save_changes(status="suspended")

    assert get_error(request_consultation(buyer, company)) == (409, "not_verified")


def test_call_needs_a_phone_number(company):
    response = request_consultation(BuyerFactory(phone=None), company, channel="call")

    assert get_error(response) == (400, "phone_required")


def test_reply_notifies_the_buyer(consultation, buyer, agent):
    send_message(agent, consultation)

    [notification] = get_json(buyer, "/notifications")["results"]
    assert notification["kind"] == "consultation_reply"
    assert notification["target_id"] == str(consultation.id)


def test_thread_is_in_order(consultation, buyer, agent):
    send_message(agent, consultation, "First")
    send_message(buyer, consultation, "Second")

    messages = get_json(buyer, f"/consultations/{consultation.id}")["messages"]

    assert [message["body"] for message in messages] == ["First", "Second"]


def test_follow_up_returns_to_the_waiting_list(consultation, buyer, agent):
    send_message(agent, consultation)
    assert list_values(agent, "/consultations", "id", {"needs_reply": True}) == []

    send_message(buyer, consultation)

    assert len(list_values(agent, "/consultations", "id", {"needs_reply": True})) == 1


def test_buyer_sees_why_the_request_was_declined(consultation, buyer, agent):
    post_json(agent, f"/consultations/{consultation.id}/decline", {"reason": "Deposit too low"})

    body = get_json(buyer, f"/consultations/{consultation.id}")

    assert (body["status"], body["decline_reason"]) == ("closed", "Deposit too low")


@pytest.mark.parametrize("action", ["messages", "close", "decline"])
def test_closed_consultation_takes_no_action(consultation, buyer, agent, action):
    path = f"/consultations/{consultation.id}"
    post_json(buyer, f"{path}/close")

    response = post_json(agent, f"{path}/{action}", {"body": "Hello", "reason": "Late"})

    assert get_error(response) == (409, "consultation_closed")
