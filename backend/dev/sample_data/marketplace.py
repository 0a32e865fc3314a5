"""Fictitious companies, staff, dealers and vehicles, created through the product's services."""

import csv
from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import Any, NamedTuple

from django.core.files import File
from PIL import Image, ImageOps

from apps.accounts.models import User
from apps.companies.models import Business, Dealer, VerificationStatus
from apps.core.images import JpegField
from apps.onboarding import services as onboarding
from apps.vehicles.models import Vehicle
from apps.vehicles.photos import add_photo
from apps.vehicles.services import create_vehicle, publish_financing_terms
from dev.sample_data.illustrations import draw_vehicle

VEHICLES_PATH = Path(__file__).with_name("vehicles.csv")
PAINTS = ["#c4c9cf", "#2f7d6b", "#e9ebee", "#1f5fa8", "#b3261e", "#4a525c", "#d98a1f"]


class SampleCompany(NamedTuple):
    name: str
    address: str
    agent_email: str
    agent_name: str
    dealer_name: str
    annual_rate_pct: str
    min_deposit_pct: str
    max_term_months: int


COMPANIES = [
    SampleCompany(
        "Ssese Motor Finance",
        "Plot 14, Jinja Road, Kampala",
        "agent@example.com",
        "Sarah Namutebi",
        "Nakawa Hill Motors",
        "24",
        "20",
        48,
    ),
    SampleCompany(
        "Kyoga Auto Credit",
        "Plot 7, Main Street, Jinja",
        "agent2@example.com",
        "Moses Waiswa",
        "Riverbend Car Bond",
        "21.5",
        "30",
        36,
    ),
    SampleCompany(
        "Bunyonyi Vehicle and Asset Leasing Company",
        "Plot 22, High Street, Mbarara",
        "agent3@example.com",
        "Doreen Kyomugisha",
        "Longhorn Autos",
        "27",
        "15",
        60,
    ),
]


def create_companies(reviewer: User) -> list[User]:
    """Create verified companies with one verified dealer each, and return their agents."""
    agents = []
    for number, sample in enumerate(COMPANIES, start=1):
        company = onboarding.create_company(
            reviewer=reviewer,
            name=sample.name,
            address=sample.address,
            support_phone=f"+25670000090{number}",
            licence_number=f"SAMPLE-00{number}",
        )
        _verify_business(reviewer, company)
        agent = onboarding.add_agent(
            reviewer=reviewer,
            company_id=company.id,
            contact=sample.agent_email,
            full_name=sample.agent_name,
        )
        _verify_business(reviewer, onboarding.create_dealer(agent=agent, name=sample.dealer_name))
        publish_financing_terms(
            agent=agent,
            company_id=company.id,
            annual_rate_pct=Decimal(sample.annual_rate_pct),
            min_deposit_pct=Decimal(sample.min_deposit_pct),
            max_term_months=sample.max_term_months,
        )
        agents.append(agent)
    return agents


def create_unverified_businesses(reviewer: User, agent: User) -> None:
    onboarding.create_company(
        reviewer=reviewer,
        name="Aswa Wheels Finance",
        address="Plot 3, Gulu Avenue, Gulu",
        support_phone="+256700000904",
        licence_number="SAMPLE-004",
    )
    onboarding.create_dealer(agent=agent, name="Banda Corner Cars")


def create_vehicles(agents: list[User], photo_directory: Path | None) -> list[Vehicle]:
    vehicles = []
    rows: list[dict[str, Any]] = list(csv.DictReader(VEHICLES_PATH.read_text().splitlines()))
    for index, row in enumerate(rows):
        agent = agents[index % len(agents)]
        row |= {name: int(row[name]) for name in ("year", "price_ugx", "mileage_km")}
        dealer = Dealer.objects.get(company=agent.company_id)
        vehicle = create_vehicle(agent=agent, dealer_id=dealer.id, **row)
        for image in _list_images(vehicle.type, index, photo_directory):
            add_photo(agent=agent, vehicle_id=vehicle.id, image=image)
        vehicles.append(vehicle)
    return vehicles


def _verify_business(reviewer: User, business: Business) -> None:
    onboarding.set_verification_status(
        reviewer=reviewer,
        model=type(business),
        business_id=business.id,
        status=VerificationStatus.VERIFIED,
    )


def _list_images(body_type: str, index: int, photo_directory: Path | None) -> list[Image.Image]:
    if photo_directory is None:
        side_view = draw_vehicle(body_type, PAINTS[index % len(PAINTS)], scenery_index=index)
        return [side_view, ImageOps.mirror(side_view)]
    paths = sorted(photo_directory.glob(f"{body_type}*.jpg")) or sorted(
        photo_directory.glob("*.jpg")
    )
    return [_load_photo(paths[(index + offset) % len(paths)]) for offset in range(2)]


@cache
def _load_photo(path: Path) -> Image.Image:
    with path.open("rb") as file:
        image: Image.Image = JpegField().run_validation(File(file))
    return image
