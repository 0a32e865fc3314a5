import pytest
import time_machine

from tests import factories
from tests.clock import START_OF_TESTS


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(START_OF_TESTS) as traveller:
        yield traveller


@pytest.fixture(autouse=True)
def _isolate_files(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    settings.OUTBOX_PATH = tmp_path / "outbox.jsonl"
    settings.EMAIL_BACKEND = "dev.fake_senders.FakeEmailBackend"


@pytest.fixture
def company(db):
    return factories.CompanyFactory()


@pytest.fixture
def agent(company):
    return factories.AgentFactory(company=company)


@pytest.fixture
def reviewer(db):
    return factories.ReviewerFactory()


@pytest.fixture
def buyer(db):
    return factories.BuyerFactory()


@pytest.fixture
def vehicle(company):
    return factories.VehicleFactory(company=company)


@pytest.fixture
def consultation(buyer, vehicle):
    return factories.ConsultationFactory(buyer=buyer, company=vehicle.company, vehicle=vehicle)


@pytest.fixture
def agreement(buyer, agent, vehicle):
    """UGX 12,000,000 at 0% for 12 months, starting on 15 January 2027."""
    return factories.create_test_agreement(buyer=buyer, agent=agent, vehicle=vehicle)
