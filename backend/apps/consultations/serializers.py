from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from apps.accounts.serializers import BuyerSerializer
from apps.companies.serializers import CompanyContactSerializer
from apps.consultations.models import ConsultationStatus, ContactChannel, OfferStatus
from apps.core.fields import AmountField
from apps.core.formatting import format_ugx
from apps.core.permissions import Role
from apps.quotes.schedule import MAX_PRINCIPAL_UGX, MIN_PRINCIPAL_UGX
from apps.quotes.serializers import AnnualRateField, LoanCostSerializer, TermField
from apps.vehicles.serializers import VehicleReferenceSerializer

MAX_MESSAGE_LENGTH = 1000


class ConsultationQuerySerializer(serializers.Serializer):
    status = serializers.ChoiceField(ConsultationStatus.choices, required=False)
    needs_reply = serializers.BooleanField(required=False)


class CreateConsultationSerializer(serializers.Serializer):
    company_id = serializers.UUIDField()
    vehicle_id = serializers.UUIDField(required=False, allow_null=True)
    message = serializers.CharField(min_length=10, max_length=MAX_MESSAGE_LENGTH)
    channel = serializers.ChoiceField(ContactChannel.choices)
    budget_ugx = AmountField(required=False, allow_null=True)


class MessageSerializer(serializers.Serializer):
    id = serializers.UUIDField(read_only=True)
    created_at = serializers.DateTimeField(read_only=True)
    author_role = serializers.ChoiceField(Role.choices, read_only=True)
    body = serializers.CharField(max_length=MAX_MESSAGE_LENGTH)


class MakeOfferSerializer(serializers.Serializer):
    vehicle_id = serializers.UUIDField()
    price_ugx = AmountField()
    deposit_ugx = AmountField()
    annual_rate_pct = AnnualRateField()
    term_months = TermField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not MIN_PRINCIPAL_UGX <= attrs["price_ugx"] - attrs["deposit_ugx"] <= MAX_PRINCIPAL_UGX:
            message = _("The price less the deposit must be from %(min)s to %(max)s.") % {
                "min": format_ugx(MIN_PRINCIPAL_UGX),
                "max": format_ugx(MAX_PRINCIPAL_UGX),
            }
            raise serializers.ValidationError({"deposit_ugx": message})
        return attrs


class OfferSerializer(MakeOfferSerializer):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    expires_at = serializers.DateTimeField()
    status = serializers.ChoiceField(OfferStatus.choices, source="current_status")
    vehicle = VehicleReferenceSerializer()
    cost = LoanCostSerializer()


class ConsultationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    status = serializers.ChoiceField(ConsultationStatus.choices)
    needs_reply = serializers.BooleanField()
    message = serializers.CharField()
    reply = serializers.CharField(help_text="The company's latest message, or empty.")
    buyer_name = serializers.CharField(source="buyer.full_name")
    company_name = serializers.CharField(source="company.name")
    vehicle_name = serializers.CharField(source="vehicle.name", allow_null=True)


class ConsultationDetailSerializer(ConsultationSerializer):
    buyer = BuyerSerializer()
    company = CompanyContactSerializer()
    vehicle = VehicleReferenceSerializer(allow_null=True)
    channel = serializers.ChoiceField(ContactChannel.choices)
    budget_ugx = serializers.IntegerField(allow_null=True)
    replied_at = serializers.DateTimeField(allow_null=True)
    decline_reason = serializers.CharField()
    messages = MessageSerializer(many=True)
    offers = OfferSerializer(many=True)
