from datetime import timedelta

import pytest

from tests.actions import list_notification_titles, make_offer
from tests.clients import get_error, get_json, post_json


@pytest.fixture
def offer_path(agent, consultation):
    return f"/consultations/{consultation.id}/offers/{make_offer(agent, consultation).json()['id']}"


def test_offer_shows_the_full_cost(agent, consultation):
    assert make_offer(agent, consultation).json()["cost"] == {
        "principal_ugx": 12_000_000,
        "instalment_ugx": 1_134_716,
        "total_repayable_ugx": 13_616_581,
        "total_interest_ugx": 1_616_581,
    }


def test_deposit_must_leave_a_valid_principal(agent, consultation):
    response = make_offer(agent, consultation, deposit_ugx=14_000_001)

    assert list(response.json()["fields"]) == ["deposit_ugx"]


@pytest.mark.parametrize(
    ("action", "expected_title"), [("accept", "Offer accepted"), ("decline", "Offer declined")]
)
def test_answer_notifies_the_agent(buyer, agent, offer_path, action, expected_title):
    post_json(buyer, f"{offer_path}/{action}")

    assert list_notification_titles(agent) == [expected_title]


def test_offer_is_answered_once(buyer, offer_path):
    post_json(buyer, f"{offer_path}/decline")

    assert get_error(post_json(buyer, f"{offer_path}/accept")) == (409, "offer_not_open")


def test_offer_expires_after_fourteen_days(buyer, offer_path, clock):
    clock.shift(timedelta(days=14))

    assert get_error(post_json(buyer, f"{offer_path}/accept")) == (409, "offer_expired")


def test_offer_for_a_reserved_vehicle_cannot_be_accepted(buyer, vehicle, offer_path):
    vehicle.save_changes(status="reserved")

    assert get_error(post_json(buyer, f"{offer_path}/accept")) == (409, "vehicle_unavailable")


def test_new_offer_withdraws_the_open_one(agent, consultation, offer_path):
    make_offer(agent, consultation, term_months=24)

    offers = get_json(agent, f"/consultations/{consultation.id}")["offers"]

    assert [offer["status"] for offer in offers] == ["withdrawn", "open"]
