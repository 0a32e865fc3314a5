from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.reminders.models import MAX_DAYS_BEFORE


@extend_schema_field({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d$"})
class TimeOfDayField(serializers.TimeField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M", "%H:%M:00"], **kwargs)


class ReminderQuerySerializer(serializers.Serializer):
    agreement = serializers.UUIDField(required=False)


class UpdateReminderSerializer(serializers.Serializer):
    days_before = serializers.IntegerField(min_value=0, max_value=MAX_DAYS_BEFORE)
    time_of_day = TimeOfDayField(help_text="Kampala time.")
    enabled = serializers.BooleanField(default=True)


class ReminderSerializer(UpdateReminderSerializer):
    id = serializers.UUIDField(read_only=True)
    agreement_id = serializers.UUIDField()
    vehicle_name = serializers.CharField(source="agreement.vehicle_name", read_only=True)
