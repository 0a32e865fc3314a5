from types import SimpleNamespace

import pytest

from apps.accounts.models import User
from tests import actions
from tests.clients import post_json
from tests.factories import ConsultationFactory, InspectionFactory, create_test_agreement

PHONE = "+256772123456"


@pytest.fixture
def journey(agent, reviewer, vehicle):
    """A buyer who has used every feature. Every text that they or staff typed says "private"."""
    code = actions.request_code(PHONE)
    credentials = actions.verify_code(PHONE, code).json()
    buyer = User.objects.get(phone=PHONE)
    buyer.save_changes(full_name="Private Name", email="private@example.com", district="Private")
    actions.register_device(buyer, "private-token")
    document_id = actions.submit_document(buyer).json()["id"]
    post_json(reviewer, f"/kyc/documents/{document_id}/approve")

    consultation = ConsultationFactory(buyer=buyer, company=agent.company, message="Private ask")
    for author in (buyer, agent):
        post_json(author, f"/consultations/{consultation.id}/messages", {"body": "Private message"})
    post_json(buyer, f"/consultations/{consultation.id}/close")
    post_json(buyer, f"/companies/{agent.company_id}/reviews", {"stars": 4, "comment": "Private"})
    InspectionFactory(buyer=buyer, vehicle=vehicle, location_note="Private address")

    agreement = create_test_agreement(buyer=buyer, agent=agent, vehicle=vehicle)
    actions.create_reminder(agreement)
    cash_id = actions.record_cash(agreement, 5_000).json()["id"]
    post_json(agent, f"/payments/{cash_id}/reverse", {"reason": "Private reason"})
    return SimpleNamespace(
        buyer=buyer,
        credentials=credentials,
        agreement=agreement,
        document_path=f"/kyc/documents/{document_id}",
        payment_id=actions.pay_by_mobile_money(agreement, 1_000_000),
    )
