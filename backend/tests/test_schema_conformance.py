"""Fuzzes every operation in process, as each role, with valid and invalid input."""

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from apps.accounts.sessions import start_session
from config.environment import env
from config.wsgi import application
from tests.operations import BODY_RECORDS, OPERATIONS, SCHEMA, get_path_parameters
from tests.permission_matrix import MATRIX
from tests.scenario import create_scenario

EXAMPLE_COUNT = env.int("FUZZ_EXAMPLE_COUNT", default=12)
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]


@pytest.fixture
def scenario(db):
    return create_scenario()


@pytest.fixture(autouse=True)
def _keep_the_test_connection_open(scenario):
    """Do as Django's test client does, since these requests go through the WSGI application."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def fuzz_operation(operation, ids, access_token, example_count):
    strategy = operation.as_strategy() | operation.as_strategy(GenerationMode.NEGATIVE)

    @seed(2027)
    @settings(
        max_examples=example_count,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(strategy)
    def check_case(case):
        # Real ids take the request past the 404 and into the service.
        case.path_parameters = get_path_parameters(operation.path, ids)
        if isinstance(case.body, dict):
            case.body |= {name: ids[BODY_RECORDS[name]] for name in BODY_RECORDS.keys() & case.body}
        with transaction.atomic():
            response = case.call(headers={"Authorization": f"Bearer {access_token}"})
            transaction.set_rollback(True)
        case.validate_response(response, checks=CHECKS)

    check_case()


@pytest.mark.parametrize("role", ["buyer", "agent", "reviewer"])
def test_no_server_error_and_no_departure_from_the_schema(scenario, role):
    schema = schemathesis.openapi.from_dict(SCHEMA)
    schema.app = application

    for name in OPERATIONS:
        method, path = name.split()
        is_forbidden = getattr(MATRIX[name], role) == 403
        access_token = start_session(user=getattr(scenario, role)).access
        example_count = 2 if is_forbidden else EXAMPLE_COUNT
        fuzz_operation(schema[path][method], scenario.ids, access_token, example_count)
