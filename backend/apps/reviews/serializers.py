from rest_framework import serializers

from apps.companies.serializers import PublicCompanySerializer
from apps.vehicles.serializers import FinancingTermsSerializer


class AbbreviatedNameField(serializers.CharField):
    """Renders a full name as the first name and the initial of the last."""

    def to_representation(self, value: str) -> str:
        names = value.split()
        return f"{names[0]} {names[-1][0].upper()}." if len(names) > 1 else value


class ReviewSerializer(serializers.Serializer):
    id = serializers.UUIDField(read_only=True)
    created_at = serializers.DateTimeField(read_only=True)
    author_name = AbbreviatedNameField(source="user.full_name", read_only=True)
    stars = serializers.IntegerField(min_value=1, max_value=5)
    comment = serializers.CharField(max_length=500, allow_blank=True, default="")


class CompanyProfileSerializer(serializers.Serializer):
    company = PublicCompanySerializer()
    financing_terms = FinancingTermsSerializer(source="company.financing_terms", allow_null=True)
    can_review = serializers.BooleanField()
    own_review = ReviewSerializer(allow_null=True)
