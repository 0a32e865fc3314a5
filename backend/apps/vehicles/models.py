from django.db import models
from django.db.models import Q

from apps.companies.models import Company, Dealer
from apps.core.models import BaseModel


class VehicleType(models.TextChoices):
    SEDAN = "sedan"
    SUV = "suv"
    PICKUP = "pickup"
    VAN = "van"
    TRUCK = "truck"
    HATCHBACK = "hatchback"


class Transmission(models.TextChoices):
    AUTOMATIC = "automatic"
    MANUAL = "manual"


class Fuel(models.TextChoices):
    PETROL = "petrol"
    DIESEL = "diesel"
    HYBRID = "hybrid"
    ELECTRIC = "electric"


class VehicleStatus(models.TextChoices):
    LISTED = "listed"
    RESERVED = "reserved"
    SOLD = "sold"
    ARCHIVED = "archived"


class HiddenReason(models.TextChoices):
    SOLD = "sold"
    ARCHIVED = "archived"
    COMPANY_NOT_VERIFIED = "company_not_verified"
    DEALER_NOT_VERIFIED = "dealer_not_verified"


ON_MARKET = Q(status__in=[VehicleStatus.LISTED, VehicleStatus.RESERVED])


class FinancingTerms(BaseModel):
    """A company's indicative terms, from which each of its vehicles gets a monthly estimate."""

    company = models.OneToOneField(Company, models.CASCADE, related_name="financing_terms")
    annual_rate_pct = models.DecimalField(max_digits=5, decimal_places=2)
    min_deposit_pct = models.DecimalField(max_digits=5, decimal_places=2)
    max_term_months = models.PositiveSmallIntegerField()


class SearchName(models.Model):
    """One row per make and model. Text search scans these few rows, not every vehicle."""

    text = models.TextField(unique=True)


def build_market_index(name: str, *fields: str) -> models.Index:
    return models.Index(name=name, fields=[*fields, "id"], condition=ON_MARKET)


class Vehicle(BaseModel):
    company = models.ForeignKey(Company, models.PROTECT, related_name="vehicles", db_index=False)
    dealer = models.ForeignKey(Dealer, models.PROTECT, related_name="vehicles")
    make = models.CharField(max_length=40)
    model = models.CharField(max_length=60)
    search_name = models.ForeignKey(SearchName, models.PROTECT, db_index=False)
    year = models.PositiveSmallIntegerField()
    type = models.CharField(max_length=10, choices=VehicleType)
    price_ugx = models.PositiveBigIntegerField()
    mileage_km = models.PositiveIntegerField()
    transmission = models.CharField(max_length=10, choices=Transmission)
    fuel = models.CharField(max_length=10, choices=Fuel)
    status = models.CharField(max_length=10, choices=VehicleStatus, default=VehicleStatus.LISTED)
    # Stored so that lists can filter on the estimate and need no query for photos.
    estimated_instalment_ugx = models.PositiveBigIntegerField(null=True)
    thumbnail_key = models.CharField(max_length=100, blank=True)

    class Meta:
        indexes = [
            build_market_index("market_by_date", "created_at"),
            build_market_index("market_by_price", "price_ugx"),
            build_market_index("market_by_estimate", "estimated_instalment_ugx"),
            build_market_index("market_by_type_date", "type", "created_at"),
            build_market_index("market_by_type_price", "type", "price_ugx"),
            build_market_index("market_by_company_price", "company", "price_ugx"),
            build_market_index("market_by_name_date", "search_name", "created_at"),
            build_market_index("market_by_name_price", "search_name", "price_ugx"),
            models.Index(name="vehicle_by_company", fields=["company", "created_at", "id"]),
        ]

    @property
    def name(self) -> str:
        return f"{self.make} {self.model} {self.year}"

    @property
    def hidden_reason(self) -> HiddenReason | None:
        if self.status in (VehicleStatus.SOLD, VehicleStatus.ARCHIVED):
            return HiddenReason(self.status)
        if not self.company.verified:
            return HiddenReason.COMPANY_NOT_VERIFIED
        if not self.dealer.verified:
            return HiddenReason.DEALER_NOT_VERIFIED
        return None


class VehiclePhoto(BaseModel):
    vehicle = models.ForeignKey(Vehicle, models.CASCADE, related_name="photos")
    image_key = models.CharField(max_length=100)
    thumbnail_key = models.CharField(max_length=100)
    # The photo with the lowest value is the cover.
    sort_index = models.IntegerField()

    class Meta:
        ordering = ["sort_index"]
