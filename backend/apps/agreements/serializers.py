from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.accounts.serializers import BuyerSerializer
from apps.agreements.models import Agreement, AgreementStatus, InstalmentStatus
from apps.agreements.selectors import list_schedule_rows
from apps.agreements.standing import calculate_standing
from apps.companies.serializers import CompanyContactSerializer
from apps.core.fields import AmountField
from apps.core.serializers import SearchQuerySerializer
from apps.quotes.serializers import (
    LoanCostSerializer,
    LoanTermsSerializer,
    PercentField,
    ScheduleRowSerializer,
)


class AgreementQuerySerializer(SearchQuerySerializer):
    in_arrears = serializers.BooleanField(required=False)
    due_this_week = serializers.BooleanField(
        required=False, help_text="An unpaid instalment is due today or in the next six days."
    )


class CreateAgreementSerializer(LoanTermsSerializer):
    buyer_id = serializers.UUIDField()
    vehicle_id = serializers.UUIDField()
    deposit_ugx = AmountField(required=False, help_text="Paid outside the schedule.")


class InstalmentSerializer(ScheduleRowSerializer):
    id = serializers.UUIDField()
    paid_ugx = serializers.IntegerField()
    status = serializers.ChoiceField(InstalmentStatus.choices, source="current_status")
    days_overdue = serializers.IntegerField()
    payable_ugx = serializers.IntegerField(
        help_text="Everything unpaid up to and including this instalment."
    )


class AgreementSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    reference = serializers.CharField()
    status = serializers.ChoiceField(AgreementStatus.choices)
    vehicle_name = serializers.CharField()
    buyer_name = serializers.CharField(source="buyer.full_name")
    company_name = serializers.CharField(source="company.name")
    total_repayable_ugx = serializers.IntegerField()
    paid_ugx = serializers.IntegerField()
    outstanding_ugx = serializers.IntegerField()
    next_due_date = serializers.DateField(allow_null=True)
    next_due_ugx = serializers.IntegerField(source="standing.next_due_ugx")
    arrears_ugx = serializers.IntegerField(source="standing.arrears_ugx")
    pay_now_ugx = serializers.IntegerField(source="standing.pay_now_ugx")
    days_overdue = serializers.IntegerField(source="standing.days_overdue")

    def to_representation(self, instance: Any) -> Any:
        instance.standing = calculate_standing(instance, today=timezone.localdate())
        return super().to_representation(instance)


class AgreementTermsSerializer(AgreementSerializer, LoanCostSerializer):
    created_at = serializers.DateTimeField()
    buyer = BuyerSerializer()
    company = CompanyContactSerializer()
    vehicle_id = serializers.UUIDField()
    deposit_ugx = serializers.IntegerField()
    annual_rate_pct = PercentField()
    term_months = serializers.IntegerField()
    start_date = serializers.DateField()
    status_reason = serializers.CharField()
    handed_over_at = serializers.DateTimeField(allow_null=True)


class AgreementDetailSerializer(AgreementTermsSerializer):
    can_default = serializers.BooleanField(source="standing.can_default")
    instalments = serializers.SerializerMethodField()

    @extend_schema_field(InstalmentSerializer(many=True))
    def get_instalments(self, agreement: Agreement) -> Any:
        rows = list_schedule_rows(agreement, today=timezone.localdate())
        return InstalmentSerializer(rows, many=True).data
