import pytest

from tests.actions import get_outstanding, pay_by_mobile_money, record_cash, sign_in
from tests.clients import create_client, get_error, get_json, list_values, post_json
from tests.factories import AgentFactory

REASON = {"reason": "Licence expired"}


def add_agent(reviewer, company, contact):
    body = {"contact": contact, "full_name": "New Agent"}
    return post_json(reviewer, f"/companies/{company.id}/agents", body)


def test_new_company_waits_in_the_queue(reviewer):
    post_json(reviewer, "/companies", {"name": "New Finance", "support_phone": "0414 123456"})

    assert list_values(reviewer, "/companies", "name", {"status": "pending"}) == ["New Finance"]


def test_added_agent_signs_in_to_the_company(reviewer, company):
    add_agent(reviewer, company, "0772 123456")

    user = sign_in("+256772123456")["user"]

    assert (user["role"], user["company_id"]) == ("agent", str(company.id))


def test_agent_of_another_company_cannot_be_added(reviewer, company):
    assert get_error(add_agent(reviewer, company, AgentFactory().email)) == (409, "contact_in_use")


def test_new_dealer_notifies_reviewers(agent, reviewer):
    post_json(agent, "/dealers", {"name": "New Motors"})

    assert list_values(reviewer, "/notifications", "kind") == ["dealer_status"]


@pytest.mark.parametrize("action", ["verify", "reject"])
def test_verified_company_can_only_be_suspended(reviewer, company, action):
    response = post_json(reviewer, f"/companies/{company.id}/{action}", REASON)

    assert get_error(response) == (409, "invalid_status_change")


def test_agent_sees_why_the_company_was_suspended(reviewer, company, agent):
    post_json(reviewer, f"/companies/{company.id}/suspend", REASON)

    assert get_json(agent, f"/companies/{company.id}")["status_reason"] == "Licence expired"


def test_suspension_does_not_stop_repayment(reviewer, agreement):
    post_json(reviewer, f"/companies/{agreement.company_id}/suspend", REASON)

    pay_by_mobile_money(agreement, 1_000_000)
    record_cash(agreement, 1_000_000)

    assert get_outstanding(agreement) == 10_000_000


def test_agent_edits_contacts_but_not_the_verified_name(agent, company):
    changes = {"name": "Other Name", "address": "Plot 2"}

    body = create_client(agent).patch(f"/companies/{company.id}", changes).json()

    assert (body["name"], body["address"]) == ("Test Finance", "Plot 2")
