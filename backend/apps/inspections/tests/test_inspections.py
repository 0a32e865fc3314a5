import pytest

from tests.actions import list_notification_titles
from tests.clients import get_error, list_values, post_json
from tests.factories import BuyerFactory, InspectionFactory

NEW_TIME = {"scheduled_at": "2027-01-21T07:30:00Z"}


def request_inspection(buyer, vehicle, scheduled_at="2027-01-20T10:00:00+03:00"):
    return post_json(
        buyer, "/inspections", {"vehicle_id": vehicle.id, "scheduled_at": scheduled_at}
    )


@pytest.mark.parametrize(
    ("scheduled_at", "expected_status"),
    [
        ("2027-01-16T11:59:00+03:00", 400),
        ("2027-01-16T12:05:00+03:00", 201),
        ("2027-03-16T11:59:00+03:00", 201),
        ("2027-03-16T12:05:00+03:00", 400),
    ],
)
def test_time_is_from_24_hours_to_60_days_ahead(buyer, vehicle, scheduled_at, expected_status):
    assert request_inspection(buyer, vehicle, scheduled_at).status_code == expected_status


def test_request_needs_approved_kyc(vehicle):
    response = request_inspection(BuyerFactory(kyc_status="none"), vehicle)

    assert get_error(response) == (403, "kyc_required")


def test_request_notifies_agents(buyer, vehicle, agent):
    request_inspection(buyer, vehicle)

    assert list_notification_titles(agent) == ["Inspection requested"]


@pytest.mark.parametrize(("status", "expected_status"), [("confirmed", 409), ("cancelled", 201)])
def test_one_open_inspection_per_buyer_and_vehicle(buyer, vehicle, status, expected_status):
    InspectionFactory(buyer=buyer, vehicle=vehicle, status=status)

    assert request_inspection(buyer, vehicle).status_code == expected_status


@pytest.mark.parametrize(
    ("role", "status", "action", "expected_status"),
    [
        ("agent", "requested", "confirm", "confirmed"),
        ("agent", "confirmed", "reschedule", "rescheduled"),
        ("agent", "confirmed", "complete", "done"),
        ("agent", "requested", "cancel", "cancelled"),
        ("buyer", "rescheduled", "confirm", "confirmed"),
        ("buyer", "rescheduled", "cancel", "cancelled"),
    ],
)
def test_change_notifies_the_other_side(
    buyer, agent, vehicle, role, status, action, expected_status
):
    inspection = InspectionFactory(buyer=buyer, vehicle=vehicle, status=status)
    actor, recipient = (agent, buyer) if role == "agent" else (buyer, agent)

    response = post_json(actor, f"/inspections/{inspection.id}/{action}", NEW_TIME)

    assert response.json()["status"] == expected_status
    assert list_values(recipient, "/notifications", "target_id") == [str(inspection.id)]


@pytest.mark.parametrize(
    ("role", "status", "action", "expected_text"),
    [
        ("buyer", "requested", "confirm", "has not confirmed"),
        ("agent", "requested", "complete", "has not confirmed"),
        ("agent", "rescheduled", "confirm", "has not accepted"),
        ("agent", "cancelled", "reschedule", "was cancelled"),
        ("buyer", "done", "cancel", "already done"),
    ],
)
def test_illegal_change_is_explained(buyer, agent, vehicle, role, status, action, expected_text):
    inspection = InspectionFactory(buyer=buyer, vehicle=vehicle, status=status)
    actor = agent if role == "agent" else buyer

    response = post_json(actor, f"/inspections/{inspection.id}/{action}", NEW_TIME)

    assert response.status_code == 409
    assert expected_text in response.json()["message"]


def test_new_time_is_announced_in_kampala_time(buyer, agent, vehicle):
    inspection = InspectionFactory(buyer=buyer, vehicle=vehicle)

    post_json(agent, f"/inspections/{inspection.id}/reschedule", NEW_TIME)

    assert list_values(buyer, "/notifications", "body") == ["Toyota Premio 2016, 21/01/2027 10:30"]
