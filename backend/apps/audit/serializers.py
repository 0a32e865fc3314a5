from rest_framework import serializers

from apps.audit.models import AuditAction


class AuditEventSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    actor_id = serializers.UUIDField()
    actor_name = serializers.CharField()
    action = serializers.ChoiceField(AuditAction.choices)
    target_id = serializers.UUIDField()
    target_label = serializers.CharField()
