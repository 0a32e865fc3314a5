from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response

from apps.accounts.authentication import UserRequest
from apps.core.permissions import Role, allow_roles
from apps.core.serializers import ReasonSerializer
from apps.core.viewsets import ResourceViewSet
from apps.kyc import selectors, services
from apps.kyc.models import DocumentStatus
from apps.kyc.serializers import (
    KycDocumentDetailSerializer,
    KycDocumentSerializer,
    SubmitDocumentSerializer,
)


class KycDocumentViewSet(ResourceViewSet):
    parser_classes = (MultiPartParser,)

    @extend_schema(responses=KycDocumentSerializer(many=True))
    @allow_roles(Role.BUYER, Role.REVIEWER)
    def list(self, request: UserRequest) -> Response:
        """A buyer's own documents, or the reviewers' queue of pending ones, oldest first."""
        return self.render_page(KycDocumentSerializer, selectors.list_documents(user=request.user))

    @extend_schema(request=SubmitDocumentSerializer, responses={201: KycDocumentDetailSerializer})
    @allow_roles(Role.BUYER)
    def create(self, request: UserRequest) -> Response:
        body = self.parse_body(SubmitDocumentSerializer)
        document = services.submit_document(buyer=request.user, **body)
        return self.render_record(KycDocumentDetailSerializer, document, HTTPStatus.CREATED)

    @extend_schema(responses=KycDocumentDetailSerializer)
    def retrieve(self, request: UserRequest, pk: UUID) -> Response:
        document = services.open_document(user=request.user, document_id=pk)
        return self.render_record(KycDocumentDetailSerializer, document)


class KycDecisionViewSet(ResourceViewSet):
    @extend_schema(request=None, responses=KycDocumentSerializer)
    @action(detail=True, methods=["post"], url_path="approve")
    @allow_roles(Role.REVIEWER)
    def approve_document(self, request: UserRequest, pk: UUID) -> Response:
        document = services.decide_document(
            reviewer=request.user, document_id=pk, status=DocumentStatus.APPROVED
        )
        return self.render_record(KycDocumentSerializer, document)

    @extend_schema(request=ReasonSerializer, responses=KycDocumentSerializer)
    @action(detail=True, methods=["post"], url_path="reject")
    @allow_roles(Role.REVIEWER)
    def reject_document(self, request: UserRequest, pk: UUID) -> Response:
        body = self.parse_body(ReasonSerializer)
        document = services.decide_document(
            reviewer=request.user, document_id=pk, status=DocumentStatus.REJECTED, **body
        )
        return self.render_record(KycDocumentSerializer, document)
