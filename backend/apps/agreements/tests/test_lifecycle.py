import pytest

from tests.actions import get_agreement, list_notification_titles, record_cash
from tests.clients import get_error, get_json, list_values, post_json
from tests.clock import parse_kampala_time
from tests.concurrency import run_in_parallel
from tests.factories import ConsultationFactory, InspectionFactory


def post_agreement(agent, buyer, vehicle):
    terms = {"principal_ugx": "12,000,000", "annual_rate_pct": "0", "term_months": 12}
    return post_json(
        agent, "/agreements", {"buyer_id": buyer.id, "vehicle_id": vehicle.id, **terms}
    )


def mark_defaulted(agreement):
    path = f"/agreements/{agreement.id}/default"
    return post_json(agreement.created_by, path, {"reason": "No contact"})


def test_agreement_is_active_with_its_schedule(agent, buyer, vehicle, consultation):
    body = post_agreement(agent, buyer, vehicle).json()

    assert (body["status"], body["outstanding_ugx"]) == ("active", 12_000_000)
    assert [row["amount_due_ugx"] for row in body["instalments"]] == [1_000_000] * 12


def test_buyer_is_told_of_a_new_agreement(agreement, buyer):
    assert list_notification_titles(buyer) == ["Your agreement is ready"]


def test_buyer_who_never_asked_the_company_is_not_found(agent, buyer, vehicle):
    assert post_agreement(agent, buyer, vehicle).status_code == 404


def test_buyer_must_have_approved_kyc(agent, buyer, vehicle, consultation):
    buyer.save_changes(kyc_status="pending")

    assert get_error(post_agreement(agent, buyer, vehicle)) == (409, "kyc_required")


def test_agent_picks_only_approved_applicants(agent, vehicle):
    applicant = InspectionFactory(vehicle=vehicle).buyer
    ConsultationFactory(company=agent.company, buyer__kyc_status="rejected")
    ConsultationFactory()

    assert list_values(agent, "/eligible-buyers", "id") == [str(applicant.id)]


@pytest.mark.django_db(transaction=True)
def test_two_agents_cannot_finance_one_vehicle(agent, vehicle):
    first, second = ConsultationFactory.create_batch(2, company=agent.company)

    responses = run_in_parallel(
        lambda: post_agreement(agent, first.buyer, vehicle),
        lambda: post_agreement(agent, second.buyer, vehicle),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_handover_marks_the_vehicle_sold(agreement, agent, vehicle):
    post_json(agent, f"/agreements/{agreement.id}/handover")

    assert get_json(agent, f"/vehicles/{vehicle.id}")["status"] == "sold"


def test_last_payment_completes_the_agreement_and_sells_the_vehicle(agreement, agent, vehicle):
    record_cash(agreement, 12_000_000)

    assert get_agreement(agreement)["status"] == "completed"
    assert get_json(agent, f"/vehicles/{vehicle.id}")["status"] == "sold"


@pytest.mark.parametrize(("today", "expected_status"), [("2027-05-15", 409), ("2027-05-16", 200)])
def test_default_needs_ninety_days_of_arrears(agreement, clock, today, expected_status):
    clock.move_to(parse_kampala_time(f"{today} 09:00"))

    assert mark_defaulted(agreement).status_code == expected_status


@pytest.mark.parametrize(
    ("amount_ugx", "expected_status"), [(3_999_999, "defaulted"), (4_000_000, "active")]
)
def test_clearing_the_arrears_ends_a_default(agreement, clock, amount_ugx, expected_status):
    clock.move_to(parse_kampala_time("2027-05-20 09:00"))
    mark_defaulted(agreement)

    record_cash(agreement, amount_ugx)

    assert get_agreement(agreement)["status"] == expected_status
