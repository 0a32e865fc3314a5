from decimal import Decimal

from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from apps.companies.serializers import PublicCompanySerializer, PublicDealerSerializer
from apps.core.fields import AmountField, SingleLineField
from apps.core.images import JpegField
from apps.core.media import SignedUrlField
from apps.core.serializers import SearchQuerySerializer
from apps.quotes.serializers import AnnualRateField, PercentField, TermField
from apps.vehicles.estimates import calculate_min_deposit
from apps.vehicles.models import (
    Fuel,
    HiddenReason,
    Transmission,
    Vehicle,
    VehicleStatus,
    VehicleType,
)
from apps.vehicles.selectors import VehicleSort

MIN_YEAR = 1950
MAX_MILEAGE_KM = 2_000_000


class VehicleQuerySerializer(SearchQuerySerializer):
    company = serializers.UUIDField(required=False)
    type = serializers.ChoiceField(VehicleType.choices, required=False)
    min = AmountField(required=False, help_text="Lowest price, inclusive.")
    max = AmountField(required=False, help_text="Highest price, inclusive.")
    max_instalment_ugx = AmountField(required=False)
    sort = serializers.ChoiceField(VehicleSort.choices, required=False)


class ListingQuerySerializer(SearchQuerySerializer):
    status = serializers.ChoiceField(VehicleStatus.choices, required=False)


class FinancingTermsSerializer(serializers.Serializer):
    annual_rate_pct = AnnualRateField()
    min_deposit_pct = PercentField(min_value=Decimal(0), max_value=Decimal(99))
    max_term_months = TermField()


class SpecificationSerializer(serializers.Serializer):
    make = SingleLineField(max_length=40)
    model = SingleLineField(max_length=60)
    year = serializers.IntegerField(min_value=MIN_YEAR)
    type = serializers.ChoiceField(VehicleType.choices)
    price_ugx = AmountField(min_value=1)
    mileage_km = serializers.IntegerField(min_value=0, max_value=MAX_MILEAGE_KM)
    transmission = serializers.ChoiceField(Transmission.choices)
    fuel = serializers.ChoiceField(Fuel.choices)


class SaveVehicleSerializer(SpecificationSerializer):
    dealer_id = serializers.UUIDField()

    def validate_year(self, year: int) -> int:
        if year > timezone.localdate().year + 1:
            raise serializers.ValidationError(_("That year is in the future."))
        return year


class VehicleSummarySerializer(SpecificationSerializer):
    id = serializers.UUIDField()
    company_id = serializers.UUIDField()
    status = serializers.ChoiceField(VehicleStatus.choices)
    estimated_instalment_ugx = serializers.IntegerField(allow_null=True)
    thumbnail_url = SignedUrlField(source="thumbnail_key", allow_null=True)


class VehicleCardSerializer(VehicleSummarySerializer):
    company_name = serializers.CharField(source="company__name")
    rating_avg = serializers.CharField(source="company__rating_avg", allow_null=True)
    annual_rate_pct = serializers.CharField(
        source="company__financing_terms__annual_rate_pct", allow_null=True
    )
    min_deposit_pct = serializers.CharField(
        source="company__financing_terms__min_deposit_pct", allow_null=True
    )
    max_term_months = serializers.IntegerField(
        source="company__financing_terms__max_term_months", allow_null=True
    )


class ListingSerializer(VehicleSummarySerializer):
    dealer = PublicDealerSerializer()
    hidden_reason = serializers.ChoiceField(HiddenReason.choices, allow_null=True)


class UploadPhotoSerializer(serializers.Serializer):
    photo = JpegField()


class VehiclePhotoSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    url = SignedUrlField(source="image_key")
    thumbnail_url = SignedUrlField(source="thumbnail_key")


class VehicleDetailSerializer(ListingSerializer):
    company = PublicCompanySerializer()
    financing_terms = FinancingTermsSerializer(source="company.financing_terms", allow_null=True)
    min_deposit_ugx = serializers.SerializerMethodField()
    photos = VehiclePhotoSerializer(many=True, help_text="The cover comes first.")

    def get_min_deposit_ugx(self, vehicle: Vehicle) -> int | None:
        terms = getattr(vehicle.company, "financing_terms", None)
        return calculate_min_deposit(vehicle.price_ugx, terms) if terms else None


class VehicleReferenceSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    price_ugx = serializers.IntegerField()
    status = serializers.ChoiceField(VehicleStatus.choices)
