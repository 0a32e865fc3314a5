from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.companies.serializers import CompanyContactSerializer
from apps.core.fields import AmountField, PhoneField, normalize_text
from apps.core.serializers import SearchQuerySerializer
from apps.gateways.payments import FailureReason
from apps.payments.models import ExceptionKind, Payment, PaymentMethod, PaymentStatus
from apps.payments.selectors import list_paid_instalments
from apps.payments.texts import FAILURE_MESSAGES


class PaymentQuerySerializer(SearchQuerySerializer):
    agreement = serializers.UUIDField(required=False)
    status = serializers.ChoiceField(PaymentStatus.choices, required=False)


class CreatePaymentSerializer(serializers.Serializer):
    agreement_id = serializers.UUIDField()
    amount_ugx = AmountField()
    method = serializers.ChoiceField(PaymentMethod.choices)
    payer_phone = PhoneField(required=False, allow_null=True, allow_blank=True)
    instalment_id = serializers.UUIDField(required=False, allow_null=True)


class RecordCashSerializer(serializers.Serializer):
    agreement_id = serializers.UUIDField()
    amount_ugx = AmountField()
    receipt_no = serializers.CharField(max_length=40)
    payment_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="The buyer's cash request, if there is one."
    )

    def validate_receipt_no(self, receipt_no: str) -> Any:
        """Ignore case and spaces, so that the same receipt typed twice is recognised."""
        normalized = "".join(normalize_text(receipt_no).upper().split())
        return self.fields["receipt_no"].run_validation(normalized)


class PaymentSummarySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    reference = serializers.CharField()
    agreement_id = serializers.UUIDField()
    method = serializers.ChoiceField(PaymentMethod.choices)
    status = serializers.ChoiceField(PaymentStatus.choices)
    amount_ugx = serializers.IntegerField()
    excess_ugx = serializers.IntegerField()
    refund_due_ugx = serializers.IntegerField()


class PaymentSerializer(PaymentSummarySerializer):
    vehicle_name = serializers.CharField(source="agreement.vehicle_name")
    buyer_name = serializers.CharField(source="buyer.full_name")


class PaidInstalmentSerializer(serializers.Serializer):
    number = serializers.IntegerField()
    due_date = serializers.DateField()
    applied_ugx = serializers.IntegerField()


class PaymentDetailSerializer(PaymentSerializer):
    company = CompanyContactSerializer()
    outstanding_ugx = serializers.IntegerField(source="agreement.outstanding_ugx")
    refunded_ugx = serializers.IntegerField()
    settled_at = serializers.DateTimeField(allow_null=True)
    payer_phone = serializers.CharField()
    provider_ref = serializers.CharField()
    receipt_no = serializers.CharField()
    reversal_reason = serializers.CharField()
    failure_message = serializers.SerializerMethodField()
    instalments = serializers.SerializerMethodField()

    def get_failure_message(self, payment: Payment) -> str:
        reason = payment.failure_reason
        return str(FAILURE_MESSAGES[FailureReason(reason)]) if reason else ""

    @extend_schema_field(PaidInstalmentSerializer(many=True))
    def get_instalments(self, payment: Payment) -> Any:
        if payment.status != PaymentStatus.SUCCESS:
            return []
        return PaidInstalmentSerializer(list_paid_instalments(payment), many=True).data


class PaymentOptionsSerializer(serializers.Serializer):
    methods = serializers.ListField(child=serializers.ChoiceField(PaymentMethod.choices))
    min_ugx = serializers.IntegerField()
    mobile_money_max_ugx = serializers.IntegerField()
    open_payments = PaymentSummarySerializer(many=True)


class ExceptionQuerySerializer(serializers.Serializer):
    is_open = serializers.BooleanField(required=False)


class CloseExceptionSerializer(serializers.Serializer):
    note = serializers.CharField(max_length=500)


class PaymentExceptionSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    kind = serializers.ChoiceField(ExceptionKind.choices)
    reported_amount = serializers.CharField()
    closed_at = serializers.DateTimeField(allow_null=True)
    note = serializers.CharField()
    payment_id = serializers.UUIDField()
    payment_reference = serializers.CharField(source="payment.reference")
    amount_ugx = serializers.IntegerField(source="payment.amount_ugx")
    excess_ugx = serializers.IntegerField(source="payment.excess_ugx")
    buyer_name = serializers.CharField(source="payment.buyer.full_name")
