from decimal import Decimal
from typing import Any

from django.conf import settings
from django.utils import timezone
from rest_framework import serializers

from apps.core.fields import AmountField, BoundedDateField, normalize_text
from apps.quotes import schedule


class PercentField(serializers.DecimalField):
    """Two decimals. Accepts a trailing percent sign."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=5, decimal_places=2, **kwargs)

    def to_internal_value(self, data: Any) -> Decimal:
        return super().to_internal_value(normalize_text(str(data)).removesuffix("%"))


class AnnualRateField(PercentField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=Decimal(0), max_value=settings.MAX_ANNUAL_RATE_PCT, **kwargs)


class TermField(serializers.IntegerField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            min_value=schedule.MIN_TERM_MONTHS, max_value=schedule.MAX_TERM_MONTHS, **kwargs
        )


class LoanTermsSerializer(serializers.Serializer):
    principal_ugx = AmountField(
        min_value=schedule.MIN_PRINCIPAL_UGX, max_value=schedule.MAX_PRINCIPAL_UGX
    )
    annual_rate_pct = AnnualRateField()
    term_months = TermField()
    start_date = BoundedDateField(default=timezone.localdate)


class LoanCostSerializer(serializers.Serializer):
    principal_ugx = serializers.IntegerField()
    instalment_ugx = serializers.IntegerField()
    total_repayable_ugx = serializers.IntegerField()
    total_interest_ugx = serializers.IntegerField()


class ScheduleRowSerializer(serializers.Serializer):
    number = serializers.IntegerField()
    due_date = serializers.DateField()
    amount_due_ugx = serializers.IntegerField()
    principal_ugx = serializers.IntegerField()
    interest_ugx = serializers.IntegerField()


class QuoteSerializer(LoanCostSerializer):
    instalments = ScheduleRowSerializer(many=True)
