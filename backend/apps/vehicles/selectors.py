from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from apps.accounts.models import User
from apps.companies.models import VerificationStatus
from apps.vehicles.models import ON_MARKET, Vehicle, VehicleStatus
from apps.vehicles.search import find_search_name_ids


class VehicleSort(models.TextChoices):
    NEWEST = "newest"
    PRICE_ASCENDING = "price_asc"
    PRICE_DESCENDING = "price_desc"


VISIBLE_TO_BUYERS = ON_MARKET & Q(
    company__status=VerificationStatus.VERIFIED, dealer__status=VerificationStatus.VERIFIED
)
ORDERINGS = {
    VehicleSort.NEWEST: "-created_at",
    VehicleSort.PRICE_ASCENDING: "price_ugx",
    VehicleSort.PRICE_DESCENDING: "-price_ugx",
}
FILTER_LOOKUPS = {
    "company": "company",
    "type": "type",
    "min": "price_ugx__gte",
    "max": "price_ugx__lte",
    "max_instalment_ugx": "estimated_instalment_ugx__lte",
}
CARD_COLUMNS = [
    "id",
    "created_at",
    "make",
    "model",
    "year",
    "type",
    "price_ugx",
    "mileage_km",
    "transmission",
    "fuel",
    "status",
    "estimated_instalment_ugx",
    "thumbnail_key",
    "company_id",
    "company__name",
    "company__rating_avg",
    "company__financing_terms__annual_rate_pct",
    "company__financing_terms__min_deposit_pct",
    "company__financing_terms__max_term_months",
]


def list_vehicle_cards(
    *, sort: VehicleSort = VehicleSort.NEWEST, search: str = "", **filters: Any
) -> QuerySet[Vehicle, dict[str, Any]]:
    """Return the marketplace as dictionaries, which cost far less than three models per row."""
    lookups = {FILTER_LOOKUPS[name]: value for name, value in filters.items()}
    vehicles = Vehicle.objects.filter(VISIBLE_TO_BUYERS, _build_search_filter(search), **lookups)
    cards: QuerySet[Vehicle, dict[str, Any]] = vehicles.values(*CARD_COLUMNS)
    return cards.order_by(ORDERINGS[sort])


def list_company_vehicles(*, agent: User, search: str = "", **filters: Any) -> QuerySet[Vehicle]:
    vehicles = Vehicle.objects.filter(
        _build_search_filter(search), company=agent.company_id, **filters
    )
    return vehicles.exclude(status=VehicleStatus.ARCHIVED).select_related("company", "dealer")


def get_vehicle(*, user: User, vehicle_id: UUID) -> Vehicle:
    """Return a vehicle that is in the marketplace or belongs to the company of `user`."""
    scope = VISIBLE_TO_BUYERS
    if user.company_id:
        scope |= Q(company=user.company_id)
    vehicles = Vehicle.objects.filter(scope).select_related("company__financing_terms", "dealer")
    return get_object_or_404(vehicles, id=vehicle_id)


def lock_company_vehicle(*, agent: User, vehicle_id: UUID) -> Vehicle:
    vehicles = list_company_vehicles(agent=agent).select_for_update(of=["self"])
    return get_object_or_404(vehicles, id=vehicle_id)


def _build_search_filter(search: str) -> Q:
    return Q(search_name__in=find_search_name_ids(search)) if search else Q()
