from rest_framework import serializers

from apps.accounts.models import KycStatus
from apps.agreements.serializers import AgreementSerializer
from apps.dashboard.selectors import FinancingStep
from apps.payments.serializers import PaymentSummarySerializer


class ProgressSerializer(serializers.Serializer):
    step = serializers.ChoiceField(FinancingStep.choices)
    consultation_id = serializers.UUIDField(allow_null=True)


class DashboardSerializer(serializers.Serializer):
    kyc_status = serializers.ChoiceField(KycStatus.choices)
    agreements = AgreementSerializer(many=True)
    recent_payments = PaymentSummarySerializer(many=True)
    progress = ProgressSerializer(allow_null=True)
