from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.consultations.models import Consultation
from tests import actions, factories
from tests.clients import create_client, post_json
from tests.operations import OPERATIONS, send_operation
from tests.scenario import create_scenario


def count_read_queries(scenario):
    counts = {}
    for user in (scenario.buyer, scenario.agent, scenario.reviewer):
        client = create_client(user)
        client.get("/health")
        for operation in filter(lambda name: name.startswith("GET"), OPERATIONS):
            with CaptureQueriesContext(connection) as queries:
                send_operation(client, operation, scenario.ids).getvalue()
            counts[user.role, operation] = len(queries)
    return counts


def add_one_of_each_record(scenario):
    buyer, agent, company = scenario.buyer, scenario.agent, scenario.agent.company
    consultation = Consultation.objects.get(id=scenario.ids["consultation"])
    agreement = factories.create_test_agreement(buyer=buyer, agent=agent, term_months=36)
    factories.AgentFactory(company=company)
    factories.CompanyFactory()
    factories.InspectionFactory(buyer=buyer, vehicle=agreement.vehicle)
    company.reviews.create(user=factories.BuyerFactory(), stars=4)
    actions.submit_document(factories.BuyerFactory())
    actions.upload_photo(agent, consultation.vehicle)
    actions.make_offer(agent, consultation)
    post_json(agent, f"/consultations/{consultation.id}/messages", {"body": "Hello"})
    actions.create_reminder(agreement)
    actions.decide_charge(actions.start_payment(agreement, 5_000), amount_ugx=1)
    actions.record_cash(buyer.agreements.get(id=scenario.ids["agreement"]), 1_500_000)


def test_no_read_makes_more_queries_for_more_rows(db):
    scenario = create_scenario()
    counts_before = count_read_queries(scenario)

    for _ in range(3):
        add_one_of_each_record(scenario)

    assert count_read_queries(scenario) == counts_before


def test_settlement_queries_do_not_grow_with_the_instalments_paid(agreement):
    counts = []
    for amount_ugx in (1_500_000, 9_000_000):
        with CaptureQueriesContext(connection) as queries:
            actions.record_cash(agreement, amount_ugx)
        counts.append(len(queries))

    assert counts[0] == counts[1]


def test_me_makes_one_query(buyer, django_assert_num_queries):
    client = create_client(buyer)

    with django_assert_num_queries(1):
        client.get("/me")
