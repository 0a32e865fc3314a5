from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from apps.core.fields import BoundedDateField


class DateRangeSerializer(serializers.Serializer):
    start_date = BoundedDateField()
    end_date = BoundedDateField(help_text="Inclusive.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["end_date"] < attrs["start_date"]:
            message = _("The last day cannot be before the first day.")
            raise serializers.ValidationError({"end_date": message})
        return attrs


class ArrearsBucketSerializer(serializers.Serializer):
    min_days = serializers.IntegerField()
    max_days = serializers.IntegerField(allow_null=True)
    arrears_ugx = serializers.IntegerField()


class WaitingWorkSerializer(serializers.Serializer):
    consultation_count = serializers.IntegerField()
    inspection_count = serializers.IntegerField()
    cash_request_count = serializers.IntegerField()
    exception_count = serializers.IntegerField()


class PortfolioSerializer(serializers.Serializer):
    agreement_count = serializers.IntegerField()
    outstanding_ugx = serializers.IntegerField()
    at_risk_ugx = serializers.IntegerField(
        help_text="The balance of agreements that are more than 30 days late."
    )
    at_risk_pct = serializers.DecimalField(max_digits=4, decimal_places=1)
    collected_this_month_ugx = serializers.IntegerField(help_text="Excess is not counted.")
    due_this_month_ugx = serializers.IntegerField()
    arrears_by_age = ArrearsBucketSerializer(many=True)
    waiting = WaitingWorkSerializer()
