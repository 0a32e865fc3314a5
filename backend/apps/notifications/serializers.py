from rest_framework import serializers

from apps.notifications.models import NotificationKind


class NotificationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    kind = serializers.ChoiceField(NotificationKind.choices)
    title = serializers.CharField()
    body = serializers.CharField()
    target_id = serializers.UUIDField()
    read_at = serializers.DateTimeField(allow_null=True)


class UnreadCountSerializer(serializers.Serializer):
    unread_count = serializers.IntegerField()
