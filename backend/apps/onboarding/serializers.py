from rest_framework import serializers

from apps.companies.models import VerificationStatus
from apps.companies.serializers import PublicCompanySerializer, PublicDealerSerializer
from apps.core.fields import PhoneField, SingleLineField


class VerificationQuerySerializer(serializers.Serializer):
    status = serializers.ChoiceField(VerificationStatus.choices, required=False)


class VerificationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(VerificationStatus.choices)
    status_reason = serializers.CharField()
    verified = serializers.BooleanField()


class CompanySerializer(PublicCompanySerializer, VerificationSerializer):
    pass


class UpdateCompanySerializer(serializers.Serializer):
    support_phone = PhoneField()
    address = SingleLineField(max_length=200, required=False, allow_blank=True)


class CreateCompanySerializer(UpdateCompanySerializer):
    name = SingleLineField(max_length=100)
    licence_number = SingleLineField(max_length=50, required=False, allow_blank=True)


class DealerSerializer(PublicDealerSerializer, VerificationSerializer):
    company_id = serializers.UUIDField()
    company_name = serializers.CharField(source="company.name")


class CreateDealerSerializer(serializers.Serializer):
    name = SingleLineField(max_length=100)
