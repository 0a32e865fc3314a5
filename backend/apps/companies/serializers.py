from rest_framework import serializers


class CompanyContactSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    support_phone = serializers.CharField()
    address = serializers.CharField()


class PublicCompanySerializer(CompanyContactSerializer):
    verified = serializers.BooleanField()
    licence_number = serializers.CharField()
    rating_avg = serializers.DecimalField(max_digits=2, decimal_places=1, allow_null=True)
    rating_count = serializers.IntegerField()


class PublicDealerSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    verified = serializers.BooleanField()
