import gzip

import pytest

from tests.actions import make_offer, record_cash
from tests.clients import create_client, get_json, post_json


def get_step(buyer):
    return get_json(buyer, "/dashboard")["progress"]["step"]


@pytest.fixture
def _six_payments(agreement):
    for thousands in range(1, 7):
        record_cash(agreement, thousands * 1_000)


@pytest.mark.parametrize(
    ("kyc_status", "expected_step"),
    [
        ("none", "verify_identity"),
        ("rejected", "verify_identity"),
        ("pending", "await_verification"),
        ("approved", "choose_vehicle"),
    ],
)
def test_step_follows_the_kyc_status(buyer, kyc_status, expected_step):
    buyer.save_changes(kyc_status=kyc_status)

    assert get_step(buyer) == expected_step


def test_step_follows_the_offer(buyer, agent, consultation):
    steps = [get_step(buyer)]
    offer_id = make_offer(agent, consultation).json()["id"]
    steps.append(get_step(buyer))
    post_json(buyer, f"/consultations/{consultation.id}/offers/{offer_id}/accept")
    steps.append(get_step(buyer))

    assert steps == ["await_offer", "answer_offer", "await_agreement"]


def test_agreement_replaces_the_steps(buyer, agreement):
    dashboard = get_json(buyer, "/dashboard")

    assert dashboard["progress"] is None
    assert dashboard["agreements"][0]["outstanding_ugx"] == 12_000_000


@pytest.mark.usefixtures("_six_payments")
def test_last_five_payments_are_shown_newest_first(buyer):
    payments = get_json(buyer, "/dashboard")["recent_payments"]

    assert [payment["amount_ugx"] for payment in payments] == [6_000, 5_000, 4_000, 3_000, 2_000]


@pytest.mark.usefixtures("_six_payments")
def test_response_is_under_two_kilobytes_gzipped(buyer):
    assert len(gzip.compress(create_client(buyer).get("/dashboard").content)) < 2_000
