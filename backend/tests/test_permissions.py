import pytest
from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.agreements.models import Agreement
from tests.clients import create_client
from tests.factories import AgentFactory
from tests.operations import BODY_RECORDS, OPERATIONS, get_body_schema, send_operation
from tests.permission_matrix import MATRIX, OK, Access
from tests.scenario import create_scenario

PUBLIC_RECORDS = {"company", "dealer", "vehicle", "photo"}


@pytest.fixture
def owner(db):
    return create_scenario()


@pytest.fixture
def outsider(db):
    return create_scenario()


@pytest.fixture
def clients(owner, outsider):
    removed_agent = AgentFactory(company=owner.agent.company)
    users = [None, owner.buyer, outsider.buyer, owner.agent, outsider.agent, removed_agent]
    clients = Access(*map(create_client, users), create_client(owner.reviewer))
    clients.reviewer.delete(f"/companies/{removed_agent.company_id}/agents/{removed_agent.id}")
    User.objects.update(deletion_requested_at=timezone.now())
    return clients._asdict()


@transaction.atomic
def send_and_roll_back(client, operation, ids, overrides=None):
    """Return the outcome and the body, leaving the records as they were for the next request."""
    response = send_operation(client, operation, ids, overrides)
    content = response.getvalue()
    transaction.set_rollback(True)
    is_allowed = response.status_code < 300 or response.status_code == 409
    return OK if is_allowed else response.status_code, content


def test_matrix_has_an_entry_for_every_operation():
    assert sorted(MATRIX) == sorted(OPERATIONS)


@pytest.mark.parametrize("caller", Access._fields)
def test_every_operation_answers_as_the_matrix_says(owner, clients, caller):
    outcomes = {
        operation: send_and_roll_back(clients[caller], operation, owner.ids)[0]
        for operation in MATRIX
    }

    assert outcomes == {operation: getattr(access, caller) for operation, access in MATRIX.items()}


@pytest.mark.parametrize("caller", ["anonymous", "other_buyer", "other_agent", "removed_agent"])
@pytest.mark.parametrize("filter_name", ["none", "agreement", "company", "search"])
def test_no_read_reveals_a_foreign_record(owner, clients, caller, filter_name):
    private_values = [
        *(record_id for name, record_id in owner.ids.items() if name not in PUBLIC_RECORDS),
        owner.buyer.phone,
        Agreement.objects.get(buyer=owner.buyer).reference,
    ]
    query = {filter_name: owner.ids.get(filter_name, owner.buyer.phone)}

    leaking_operations = []
    for operation in filter(lambda name: name.startswith("GET"), OPERATIONS):
        _, content = send_and_roll_back(clients[caller], operation, owner.ids, query)
        if any(value.encode() in content for value in private_values):
            leaking_operations.append(operation)

    assert leaking_operations == []


def test_each_foreign_id_in_a_body_is_not_found(owner, outsider, clients):
    outcomes = {}
    for operation, access in MATRIX.items():
        client = clients["buyer" if access.buyer == OK else "agent"]
        for field in BODY_RECORDS.keys() & get_body_schema(operation)[1].get("properties", {}):
            overrides = {field: outsider.ids[BODY_RECORDS[field]]}
            outcomes[operation, field], _ = send_and_roll_back(
                client, operation, owner.ids, overrides
            )

    # Any approved buyer may ask to inspect any listed vehicle.
    assert outcomes.pop(("POST /inspections", "vehicle_id")) == OK
    assert outcomes == dict.fromkeys(outcomes, 404)


@pytest.mark.parametrize(
    ("operation", "caller", "child"),
    [
        ("POST /consultations/{id}/offers/{offer_id}/accept", "buyer", "offer"),
        ("POST /consultations/{id}/offers/{offer_id}/decline", "buyer", "offer"),
        ("DELETE /vehicles/{id}/photos/{photo_id}", "agent", "photo"),
        ("POST /vehicles/{id}/photos/{photo_id}/cover", "agent", "photo"),
        ("DELETE /companies/{id}/agents/{agent_id}", "reviewer", "agent"),
    ],
)
def test_foreign_child_of_an_own_record_is_not_found(
    owner, outsider, clients, operation, caller, child
):
    ids = owner.ids | {child: outsider.ids[child]}

    assert send_operation(clients[caller], operation, ids).status_code == 404
