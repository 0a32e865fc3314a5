from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.response import Response

from apps.accounts.authentication import UserRequest
from apps.core.viewsets import ResourceViewSet
from apps.notifications import selectors, services
from apps.notifications.serializers import NotificationSerializer, UnreadCountSerializer


class NotificationViewSet(ResourceViewSet):
    @extend_schema(responses=NotificationSerializer(many=True))
    def list(self, request: UserRequest) -> Response:
        return self.render_page(NotificationSerializer, request.user.notifications.all())

    @extend_schema(responses=UnreadCountSerializer)
    @action(detail=False, url_path="unread-count")
    def count_unread(self, request: UserRequest) -> Response:
        unread_count = selectors.count_unread(user=request.user)
        return self.render_record(UnreadCountSerializer, {"unread_count": unread_count})

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="read")
    def mark_read(self, request: UserRequest, pk: UUID) -> Response:
        services.mark_read(user=request.user, notification_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(request=None, responses={204: None})
    @action(detail=False, methods=["post"], url_path="read-all")
    def mark_all_read(self, request: UserRequest) -> Response:
        services.mark_all_read(user=request.user)
        return Response(status=HTTPStatus.NO_CONTENT)
