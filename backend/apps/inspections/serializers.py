from datetime import datetime, timedelta

from django.utils import timezone
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.accounts.serializers import BuyerSerializer
from apps.companies.serializers import CompanyContactSerializer
from apps.inspections.models import Inspection, InspectionStatus
from apps.inspections.transitions import list_next_statuses

MIN_NOTICE = timedelta(hours=24)
MAX_NOTICE = timedelta(days=60)


class InspectionQuerySerializer(serializers.Serializer):
    status = serializers.ChoiceField(InspectionStatus.choices, required=False)


class InspectionTimeSerializer(serializers.Serializer):
    scheduled_at = serializers.DateTimeField()

    def validate_scheduled_at(self, scheduled_at: datetime) -> datetime:
        now = timezone.now()
        if scheduled_at < now + MIN_NOTICE:
            raise serializers.ValidationError(_("Choose a time at least 24 hours from now."))
        if scheduled_at > now + MAX_NOTICE:
            raise serializers.ValidationError(_("Choose a time within the next 60 days."))
        return scheduled_at


class CreateInspectionSerializer(InspectionTimeSerializer):
    vehicle_id = serializers.UUIDField()
    location_note = serializers.CharField(max_length=300, required=False, allow_blank=True)


class InspectionSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    status = serializers.ChoiceField(InspectionStatus.choices)
    scheduled_at = serializers.DateTimeField()
    location_note = serializers.CharField()
    vehicle_id = serializers.UUIDField()
    vehicle_name = serializers.CharField(source="vehicle.name")
    buyer_name = serializers.CharField(source="buyer.full_name")
    company_name = serializers.CharField(source="company.name")


class InspectionDetailSerializer(InspectionSerializer):
    buyer = BuyerSerializer()
    company = CompanyContactSerializer()
    next_statuses = serializers.SerializerMethodField(
        help_text="The statuses to which the caller may move this inspection."
    )

    @extend_schema_field(
        serializers.ListField(child=serializers.ChoiceField(InspectionStatus.choices))
    )
    def get_next_statuses(self, inspection: Inspection) -> list[InspectionStatus]:
        return list_next_statuses(role=self.context["request"].user.role, status=inspection.status)
