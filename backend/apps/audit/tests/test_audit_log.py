import pytest
from django.db import IntegrityError

from apps.audit.models import AuditEvent
from tests.actions import record_cash, submit_document
from tests.clients import get_json, list_values


def test_company_log_names_the_agent_and_the_record(agreement, agent):
    payment = record_cash(agreement, 1_000_000).json()

    event = get_json(agent, "/audit-events")["results"][0]

    assert (event["action"], event["actor_name"]) == ("cash_recorded", "Test Agent")
    assert (event["target_id"], event["target_label"]) == (payment["id"], payment["reference"])


def test_platform_log_records_who_opened_a_document(buyer, reviewer):
    path = f"/kyc/documents/{submit_document(buyer).json()['id']}"

    get_json(buyer, path)
    get_json(reviewer, path)

    assert list_values(reviewer, "/audit-events", "actor_id") == [str(reviewer.id)]


def test_platform_log_omits_company_actions(agreement, reviewer):
    assert list_values(reviewer, "/audit-events", "action") == []


def test_database_refuses_to_change_an_event(agreement):
    with pytest.raises(IntegrityError, match="append-only"):
        AuditEvent.objects.update(target_label="")
