from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.response import Response

from apps.accounts.authentication import UserRequest
from apps.consultations import offers, selectors, services
from apps.consultations.models import OfferStatus
from apps.consultations.serializers import (
    ConsultationDetailSerializer,
    ConsultationQuerySerializer,
    ConsultationSerializer,
    CreateConsultationSerializer,
    MakeOfferSerializer,
    MessageSerializer,
    OfferSerializer,
)
from apps.core.permissions import Role, allow_roles
from apps.core.serializers import ReasonSerializer
from apps.core.viewsets import ResourceViewSet


class ConsultationViewSet(ResourceViewSet):
    @extend_schema(
        parameters=[ConsultationQuerySerializer], responses=ConsultationSerializer(many=True)
    )
    @allow_roles(Role.BUYER, Role.AGENT)
    def list(self, request: UserRequest) -> Response:
        query = self.parse_query(ConsultationQuerySerializer)
        consultations = selectors.list_consultations(user=request.user, **query)
        return self.render_page(ConsultationSerializer, consultations)

    @extend_schema(
        request=CreateConsultationSerializer, responses={201: ConsultationDetailSerializer}
    )
    @allow_roles(Role.BUYER)
    def create(self, request: UserRequest) -> Response:
        body = self.parse_body(CreateConsultationSerializer)
        consultation = services.create_consultation(buyer=request.user, **body)
        return self.render_record(ConsultationDetailSerializer, consultation, HTTPStatus.CREATED)

    @extend_schema(responses=ConsultationDetailSerializer)
    @allow_roles(Role.BUYER, Role.AGENT)
    def retrieve(self, request: UserRequest, pk: UUID) -> Response:
        consultation = selectors.get_consultation(user=request.user, consultation_id=pk)
        return self.render_record(ConsultationDetailSerializer, consultation)

    @extend_schema(request=MessageSerializer, responses={201: MessageSerializer})
    @action(detail=True, methods=["post"], url_path="messages")
    @allow_roles(Role.BUYER, Role.AGENT)
    def add_message(self, request: UserRequest, pk: UUID) -> Response:
        body = self.parse_body(MessageSerializer)
        message = services.add_message(author=request.user, consultation_id=pk, **body)
        return self.render_record(MessageSerializer, message, HTTPStatus.CREATED)

    @extend_schema(request=None, responses=ConsultationSerializer)
    @action(detail=True, methods=["post"], url_path="close")
    @allow_roles(Role.BUYER, Role.AGENT)
    def close_consultation(self, request: UserRequest, pk: UUID) -> Response:
        consultation = services.close_consultation(user=request.user, consultation_id=pk)
        return self.render_record(ConsultationSerializer, consultation)

    @extend_schema(request=ReasonSerializer, responses=ConsultationSerializer)
    @action(detail=True, methods=["post"], url_path="decline")
    @allow_roles(Role.AGENT)
    def decline_consultation(self, request: UserRequest, pk: UUID) -> Response:
        body = self.parse_body(ReasonSerializer)
        consultation = services.decline_consultation(agent=request.user, consultation_id=pk, **body)
        return self.render_record(ConsultationSerializer, consultation)


class OfferViewSet(ResourceViewSet):
    lookup_url_kwarg = "offer_id"

    @extend_schema(request=MakeOfferSerializer, responses={201: OfferSerializer})
    @allow_roles(Role.AGENT)
    def create(self, request: UserRequest, pk: UUID) -> Response:
        body = self.parse_body(MakeOfferSerializer)
        offer = offers.make_offer(agent=request.user, consultation_id=pk, **body)
        return self.render_record(OfferSerializer, offer, HTTPStatus.CREATED)

    @extend_schema(request=None, responses=OfferSerializer)
    @action(detail=True, methods=["post"], url_path="accept")
    @allow_roles(Role.BUYER)
    def accept_offer(self, request: UserRequest, pk: UUID, offer_id: UUID) -> Response:
        offer = offers.answer_offer(
            buyer=request.user, consultation_id=pk, offer_id=offer_id, status=OfferStatus.ACCEPTED
        )
        return self.render_record(OfferSerializer, offer)

    @extend_schema(request=None, responses=OfferSerializer)
    @action(detail=True, methods=["post"], url_path="decline")
    @allow_roles(Role.BUYER)
    def decline_offer(self, request: UserRequest, pk: UUID, offer_id: UUID) -> Response:
        offer = offers.answer_offer(
            buyer=request.user, consultation_id=pk, offer_id=offer_id, status=OfferStatus.DECLINED
        )
        return self.render_record(OfferSerializer, offer)
