"""One company and one buyer with a record of every kind, for tests that cover every route."""

from types import SimpleNamespace

from tests import actions, factories
from tests.clients import list_values


def create_scenario():
    agent, buyer = factories.AgentFactory(), factories.BuyerFactory()
    vehicle = factories.VehicleFactory(company=agent.company)
    consultation = factories.ConsultationFactory(
        buyer=buyer, company=agent.company, vehicle=vehicle
    )
    factories.ConsultationFactory(
        buyer=buyer, company=agent.company, status="closed", replied_at=vehicle.created_at
    )
    agreement = factories.create_test_agreement(buyer=buyer, agent=agent)
    actions.decide_charge(actions.start_payment(agreement, 5_000), amount_ugx=1)
    ids = {
        "company": agent.company_id,
        "agent": agent.id,
        "buyer": buyer.id,
        "dealer": vehicle.dealer_id,
        "vehicle": vehicle.id,
        "photo": actions.upload_photo(agent, vehicle).json()["id"],
        "consultation": consultation.id,
        "offer": actions.make_offer(agent, consultation).json()["id"],
        "inspection": factories.InspectionFactory(buyer=buyer, vehicle=vehicle).id,
        "agreement": agreement.id,
        "instalment": agreement.instalments.get(number=1).id,
        "payment": actions.record_cash(agreement, 5_000).json()["id"],
        "cash_request": actions.start_payment(agreement, 5_000, method="cash"),
        "exception": list_values(agent, "/payment-exceptions", "id")[0],
        "reminder": actions.create_reminder(agreement).json()["id"],
        "notification": list_values(buyer, "/notifications", "id")[0],
        "document": actions.submit_document(buyer).json()["id"],
    }
    buyer.save_changes(kyc_status="approved")
    return SimpleNamespace(
        buyer=buyer,
        agent=agent,
        reviewer=factories.ReviewerFactory(),
        ids={name: str(record_id) for name, record_id in ids.items()},
    )
