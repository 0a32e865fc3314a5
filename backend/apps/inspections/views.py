from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.response import Response

from apps.accounts.authentication import UserRequest
from apps.core.permissions import Role, allow_roles
from apps.core.viewsets import ResourceViewSet
from apps.inspections import selectors, services
from apps.inspections.models import InspectionStatus
from apps.inspections.serializers import (
    CreateInspectionSerializer,
    InspectionDetailSerializer,
    InspectionQuerySerializer,
    InspectionSerializer,
    InspectionTimeSerializer,
)


class InspectionViewSet(ResourceViewSet):
    @extend_schema(
        parameters=[InspectionQuerySerializer], responses=InspectionSerializer(many=True)
    )
    @allow_roles(Role.BUYER, Role.AGENT)
    def list(self, request: UserRequest) -> Response:
        query = self.parse_query(InspectionQuerySerializer)
        inspections = selectors.list_inspections(user=request.user, **query)
        return self.render_page(InspectionSerializer, inspections)

    @extend_schema(request=CreateInspectionSerializer, responses={201: InspectionDetailSerializer})
    @allow_roles(Role.BUYER)
    def create(self, request: UserRequest) -> Response:
        body = self.parse_body(CreateInspectionSerializer)
        inspection = services.request_inspection(buyer=request.user, **body)
        return self.render_record(InspectionDetailSerializer, inspection, HTTPStatus.CREATED)

    @extend_schema(responses=InspectionDetailSerializer)
    @allow_roles(Role.BUYER, Role.AGENT)
    def retrieve(self, request: UserRequest, pk: UUID) -> Response:
        inspection = get_object_or_404(selectors.list_inspections(user=request.user), id=pk)
        return self.render_record(InspectionDetailSerializer, inspection)

    @extend_schema(request=None, responses=InspectionDetailSerializer)
    @action(detail=True, methods=["post"], url_path="confirm")
    @allow_roles(Role.BUYER, Role.AGENT)
    def confirm_inspection(self, request: UserRequest, pk: UUID) -> Response:
        """An agent confirms the requested time, or the buyer accepts a rescheduled one."""
        return self._change_status(request, pk, InspectionStatus.CONFIRMED)

    @extend_schema(request=InspectionTimeSerializer, responses=InspectionDetailSerializer)
    @action(detail=True, methods=["post"], url_path="reschedule")
    @allow_roles(Role.AGENT)
    def reschedule_inspection(self, request: UserRequest, pk: UUID) -> Response:
        body = self.parse_body(InspectionTimeSerializer)
        return self._change_status(request, pk, InspectionStatus.RESCHEDULED, **body)

    @extend_schema(request=None, responses=InspectionDetailSerializer)
    @action(detail=True, methods=["post"], url_path="complete")
    @allow_roles(Role.AGENT)
    def complete_inspection(self, request: UserRequest, pk: UUID) -> Response:
        return self._change_status(request, pk, InspectionStatus.DONE)

    @extend_schema(request=None, responses=InspectionDetailSerializer)
    @action(detail=True, methods=["post"], url_path="cancel")
    @allow_roles(Role.BUYER, Role.AGENT)
    def cancel_inspection(self, request: UserRequest, pk: UUID) -> Response:
        return self._change_status(request, pk, InspectionStatus.CANCELLED)

    def _change_status(
        self, request: UserRequest, inspection_id: UUID, status: InspectionStatus, **body: Any
    ) -> Response:
        inspection = services.change_inspection_status(
            user=request.user, inspection_id=inspection_id, status=status, **body
        )
        return self.render_record(InspectionDetailSerializer, inspection)
