from http import HTTPStatus
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.response import Response

from apps.accounts.authentication import UserRequest
from apps.accounts.serializers import BuyerSerializer
from apps.agreements import selectors, services
from apps.agreements.serializers import (
    AgreementDetailSerializer,
    AgreementQuerySerializer,
    AgreementSerializer,
    CreateAgreementSerializer,
)
from apps.core.permissions import Role, allow_roles
from apps.core.serializers import ReasonSerializer, SearchQuerySerializer
from apps.core.viewsets import ResourceViewSet


class AgreementViewSet(ResourceViewSet):
    @extend_schema(parameters=[AgreementQuerySerializer], responses=AgreementSerializer(many=True))
    @allow_roles(Role.BUYER, Role.AGENT)
    def list(self, request: UserRequest) -> Response:
        agreements = selectors.filter_agreements(
            selectors.list_agreements(user=request.user),
            today=timezone.localdate(),
            **self.parse_query(AgreementQuerySerializer),
        )
        return self.render_page(AgreementSerializer, agreements)

    @extend_schema(request=CreateAgreementSerializer, responses={201: AgreementDetailSerializer})
    @allow_roles(Role.AGENT)
    def create(self, request: UserRequest) -> Response:
        body = self.parse_body(CreateAgreementSerializer)
        agreement = services.create_agreement(agent=request.user, **body)
        return self.render_record(AgreementDetailSerializer, agreement, HTTPStatus.CREATED)

    @extend_schema(responses=AgreementDetailSerializer)
    @allow_roles(Role.BUYER, Role.AGENT)
    def retrieve(self, request: UserRequest, pk: UUID) -> Response:
        agreement = selectors.get_agreement(user=request.user, agreement_id=pk)
        return self.render_record(AgreementDetailSerializer, agreement)

    @extend_schema(request=None, responses=AgreementSerializer)
    @action(detail=True, methods=["post"], url_path="handover")
    @allow_roles(Role.AGENT)
    def record_handover(self, request: UserRequest, pk: UUID) -> Response:
        agreement = services.record_handover(agent=request.user, agreement_id=pk)
        return self.render_record(AgreementSerializer, agreement)

    @extend_schema(request=ReasonSerializer, responses=AgreementSerializer)
    @action(detail=True, methods=["post"], url_path="default")
    @allow_roles(Role.AGENT)
    def mark_defaulted(self, request: UserRequest, pk: UUID) -> Response:
        body = self.parse_body(ReasonSerializer)
        agreement = services.mark_defaulted(agent=request.user, agreement_id=pk, **body)
        return self.render_record(AgreementSerializer, agreement)


class EligibleBuyerViewSet(ResourceViewSet):
    @extend_schema(parameters=[SearchQuerySerializer], responses=BuyerSerializer(many=True))
    @allow_roles(Role.AGENT)
    def list(self, request: UserRequest) -> Response:
        """KYC-approved buyers who have sent the company a consultation or inspection request."""
        query = self.parse_query(SearchQuerySerializer)
        buyers = selectors.list_eligible_buyers(agent=request.user, **query)
        return self.render_page(BuyerSerializer, buyers)
