import re

from django.conf import settings
from rest_framework import serializers

from apps.accounts.models import KycStatus
from apps.core.fields import ContactField, SingleLineField, normalize_text
from apps.core.permissions import Role
from apps.gateways.push import DevicePlatform


class SendCodeSerializer(serializers.Serializer):
    contact = ContactField()


class SentCodeSerializer(serializers.Serializer):
    contact = serializers.CharField(help_text="The contact in its normalised form.")


class VerifyCodeSerializer(SendCodeSerializer):
    code = serializers.CharField(max_length=20)

    def validate_code(self, code: str) -> str:
        return re.sub(r"[\s-]", "", normalize_text(code))


class RefreshTokenSerializer(serializers.Serializer):
    refresh = serializers.CharField(max_length=1000)


class AccessTokenSerializer(serializers.Serializer):
    access = serializers.CharField()


class PersonSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    full_name = serializers.CharField()
    phone = serializers.CharField(allow_null=True)
    email = serializers.CharField(allow_null=True)


class BuyerSerializer(PersonSerializer):
    kyc_status = serializers.ChoiceField(KycStatus.choices)


class StaffSerializer(PersonSerializer):
    role = serializers.ChoiceField(Role.choices)
    company_id = serializers.UUIDField(allow_null=True)


class AddStaffSerializer(serializers.Serializer):
    contact = ContactField()
    full_name = SingleLineField(max_length=100)


class AccountSerializer(BuyerSerializer, StaffSerializer):
    district = serializers.CharField()
    language = serializers.ChoiceField(settings.LANGUAGES)
    push_reminders = serializers.BooleanField()
    push_updates = serializers.BooleanField()
    sms_reminders = serializers.BooleanField()
    privacy_consent_at = serializers.DateTimeField(allow_null=True)
    deletion_requested_at = serializers.DateTimeField(allow_null=True)


class UpdateAccountSerializer(serializers.Serializer):
    full_name = SingleLineField(max_length=100)
    district = SingleLineField(max_length=60, allow_blank=True)
    language = serializers.ChoiceField(settings.LANGUAGES)
    push_reminders = serializers.BooleanField()
    push_updates = serializers.BooleanField()
    sms_reminders = serializers.BooleanField()


class CredentialsSerializer(AccessTokenSerializer):
    refresh = serializers.CharField()
    user = AccountSerializer()


class DeviceSerializer(serializers.Serializer):
    id = serializers.UUIDField(read_only=True)
    push_token = serializers.CharField(max_length=512)
    platform = serializers.ChoiceField(DevicePlatform.choices)
