from datetime import date, timedelta
from decimal import Decimal

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from apps.accounts.models import User
from apps.agreements.services import create_agreement
from apps.companies.models import Company, Dealer
from apps.consultations.models import Consultation
from apps.inspections.models import Inspection
from apps.vehicles.models import Vehicle
from apps.vehicles.search import get_search_name


class CompanyFactory(DjangoModelFactory):
    class Meta:
        model = Company

    name = "Test Finance"
    support_phone = "+256700000900"
    address = "Plot 1, Test Road"
    status = "verified"


class DealerFactory(DjangoModelFactory):
    class Meta:
        model = Dealer

    name = "Test Motors"
    company = factory.SubFactory(CompanyFactory)
    status = "verified"


class BuyerFactory(DjangoModelFactory):
    class Meta:
        model = User

    phone = factory.Sequence(lambda number: f"+256782{number:06d}")
    full_name = "Test Buyer"
    kyc_status = "approved"


class ReviewerFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda number: f"staff{number}@example.com")
    full_name = "Test Reviewer"
    role = "reviewer"


class AgentFactory(ReviewerFactory):
    full_name = "Test Agent"
    role = "agent"
    company = factory.SubFactory(CompanyFactory)


class VehicleFactory(DjangoModelFactory):
    class Meta:
        model = Vehicle

    company = factory.SubFactory(CompanyFactory)
    dealer = factory.SubFactory(DealerFactory, company=factory.SelfAttribute("..company"))
    make = "Toyota"
    model = "Premio"
    search_name = factory.LazyAttribute(lambda row: get_search_name(make=row.make, model=row.model))
    year = 2016
    type = "sedan"
    price_ugx = 15_000_000
    mileage_km = 80_000
    transmission = "automatic"
    fuel = "petrol"


class ConsultationFactory(DjangoModelFactory):
    class Meta:
        model = Consultation

    buyer = factory.SubFactory(BuyerFactory)
    company = factory.SubFactory(CompanyFactory)
    message = "Can I pay over a year?"
    channel = "in_app"


class InspectionFactory(DjangoModelFactory):
    class Meta:
        model = Inspection

    buyer = factory.SubFactory(BuyerFactory)
    vehicle = factory.SubFactory(VehicleFactory)
    company = factory.SelfAttribute("vehicle.company")
    scheduled_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=3))


def create_test_agreement(*, buyer=None, agent=None, vehicle=None, **terms):
    buyer = buyer or BuyerFactory()
    agent = agent or AgentFactory()
    vehicle = vehicle or VehicleFactory(company=agent.company)
    ConsultationFactory(buyer=buyer, company=agent.company, vehicle=vehicle)
    default_terms = {
        "principal_ugx": 12_000_000,
        "annual_rate_pct": Decimal(0),
        "term_months": 12,
        "start_date": date(2027, 1, 15),
    }
    return create_agreement(
        agent=agent, buyer_id=buyer.id, vehicle_id=vehicle.id, **default_terms | terms
    )
