from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from apps.accounts.authentication import UserRequest
from apps.core.permissions import Role, allow_roles
from apps.core.viewsets import ResourceViewSet
from apps.reminders import services
from apps.reminders.serializers import (
    ReminderQuerySerializer,
    ReminderSerializer,
    UpdateReminderSerializer,
)


class ReminderViewSet(ResourceViewSet):
    @extend_schema(parameters=[ReminderQuerySerializer], responses=ReminderSerializer(many=True))
    @allow_roles(Role.BUYER)
    def list(self, request: UserRequest) -> Response:
        reminders = request.user.reminders.filter(**self.parse_query(ReminderQuerySerializer))
        return self.render_page(ReminderSerializer, reminders.select_related("agreement"))

    @extend_schema(request=ReminderSerializer, responses={201: ReminderSerializer})
    @allow_roles(Role.BUYER)
    def create(self, request: UserRequest) -> Response:
        body = self.parse_body(ReminderSerializer)
        reminder = services.create_reminder(buyer=request.user, **body)
        return self.render_record(ReminderSerializer, reminder, HTTPStatus.CREATED)

    @extend_schema(request=UpdateReminderSerializer, responses=ReminderSerializer)
    @allow_roles(Role.BUYER)
    def partial_update(self, request: UserRequest, pk: UUID) -> Response:
        body = self.parse_body(UpdateReminderSerializer)
        reminder = services.update_reminder(buyer=request.user, reminder_id=pk, **body)
        return self.render_record(ReminderSerializer, reminder)

    @extend_schema(responses={204: None})
    @allow_roles(Role.BUYER)
    def destroy(self, request: UserRequest, pk: UUID) -> Response:
        services.delete_reminder(buyer=request.user, reminder_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)
