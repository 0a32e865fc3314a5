from rest_framework import serializers

from apps.core.fields import SingleLineField
from apps.core.health import HealthStatus


class ReasonSerializer(serializers.Serializer):
    reason = serializers.CharField(max_length=500)


class SearchQuerySerializer(serializers.Serializer):
    search = SingleLineField(max_length=100, required=False, allow_blank=True)


class MediaQuerySerializer(serializers.Serializer):
    expires = serializers.IntegerField()
    signature = serializers.CharField()


class JobHealthSerializer(serializers.Serializer):
    name = serializers.CharField()
    finished_at = serializers.DateTimeField(allow_null=True)
    is_stalled = serializers.BooleanField()


class HealthSerializer(serializers.Serializer):
    status = serializers.ChoiceField(HealthStatus.choices)
    database = serializers.BooleanField()
    redis = serializers.BooleanField()
    jobs = JobHealthSerializer(many=True)


class SupportContactsSerializer(serializers.Serializer):
    email = serializers.CharField()
    whatsapp = serializers.CharField()
