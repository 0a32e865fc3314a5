from rest_framework import serializers

from apps.accounts.serializers import AccountSerializer, DeviceSerializer
from apps.agreements.serializers import AgreementTermsSerializer
from apps.consultations.serializers import ConsultationDetailSerializer
from apps.inspections.serializers import InspectionSerializer
from apps.kyc.serializers import KycDocumentDetailSerializer
from apps.notifications.serializers import NotificationSerializer
from apps.payments.serializers import PaymentSerializer
from apps.quotes.serializers import ScheduleRowSerializer
from apps.reminders.serializers import ReminderSerializer
from apps.reviews.serializers import ReviewSerializer


class DeletionStatusSerializer(serializers.Serializer):
    requested_at = serializers.DateTimeField()
    can_withdraw = serializers.BooleanField()
    erase_after = serializers.DateTimeField(
        help_text="The request can be withdrawn until then. KYC documents are erased then."
    )
    has_unsettled_money = serializers.BooleanField(
        help_text="If true, the rest of the account is erased when its agreements close."
    )


class ExportedAgreementSerializer(AgreementTermsSerializer):
    instalments = ScheduleRowSerializer(many=True)


class ExportedPaymentSerializer(PaymentSerializer):
    settled_at = serializers.DateTimeField(allow_null=True)
    payer_phone = serializers.CharField()
    provider_ref = serializers.CharField()
    receipt_no = serializers.CharField()


class PersonalDataSerializer(serializers.Serializer):
    account = AccountSerializer()
    kyc_documents = KycDocumentDetailSerializer(many=True)
    consultations = ConsultationDetailSerializer(many=True)
    inspections = InspectionSerializer(many=True)
    agreements = ExportedAgreementSerializer(many=True)
    payments = ExportedPaymentSerializer(many=True)
    reminders = ReminderSerializer(many=True)
    reviews = ReviewSerializer(many=True)
    notifications = NotificationSerializer(many=True)
    devices = DeviceSerializer(many=True)
