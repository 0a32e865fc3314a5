import re
from http import HTTPStatus
from uuid import UUID

from django.http import HttpResponse
from django.utils import timezone
from django.utils.translation import gettext as _
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.authentication import UserRequest
from apps.agreements.selectors import get_agreement
from apps.agreements.serializers import AgreementSerializer
from apps.core.errors import DomainError
from apps.core.permissions import Role, allow_roles
from apps.core.serializers import ReasonSerializer
from apps.core.viewsets import BaseView, PublicView, ResourceViewSet
from apps.payments import cash, documents, selectors
from apps.payments.callbacks import receive_callback
from apps.payments.cancellation import cancel_agreement
from apps.payments.exception_queue import close_exception
from apps.payments.initiation import initiate_payment
from apps.payments.limits import get_payment_options
from apps.payments.reversals import reverse_cash_payment
from apps.payments.serializers import (
    CloseExceptionSerializer,
    CreatePaymentSerializer,
    ExceptionQuerySerializer,
    PaymentDetailSerializer,
    PaymentExceptionSerializer,
    PaymentOptionsSerializer,
    PaymentQuerySerializer,
    PaymentSerializer,
    PaymentSummarySerializer,
    RecordCashSerializer,
)

IDEMPOTENCY_KEY_PATTERN = r"^[ -~]{1,255}$"
IDEMPOTENCY_KEY_HEADER = OpenApiParameter(
    "Idempotency-Key",
    location=OpenApiParameter.HEADER,
    required=True,
    pattern=IDEMPOTENCY_KEY_PATTERN,
    description="A repeat returns the first payment. A repeat with other input returns 409.",
)
PDF_RESPONSE = {(200, "application/pdf"): bytes}


def build_pdf_response(content: bytes, file_name: str) -> HttpResponse:
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return HttpResponse(content, content_type="application/pdf", headers=headers)


class PaymentViewSet(ResourceViewSet):
    @extend_schema(parameters=[PaymentQuerySerializer], responses=PaymentSerializer(many=True))
    @allow_roles(Role.BUYER, Role.AGENT)
    def list(self, request: UserRequest) -> Response:
        query = self.parse_query(PaymentQuerySerializer)
        payments = selectors.list_payments(user=request.user, **query)
        return self.render_page(PaymentSerializer, payments)

    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_HEADER],
        request=CreatePaymentSerializer,
        responses={201: PaymentDetailSerializer},
    )
    @allow_roles(Role.BUYER)
    def create(self, request: UserRequest) -> Response:
        idempotency_key = request.headers.get("Idempotency-Key", "")
        if not re.fullmatch(IDEMPOTENCY_KEY_PATTERN, idempotency_key):
            message = _("The Idempotency-Key header must have 1 to 255 ASCII characters.")
            raise DomainError("invalid_idempotency_key", message)
        body = self.parse_body(CreatePaymentSerializer)
        payment = initiate_payment(buyer=request.user, idempotency_key=idempotency_key, **body)
        return self.render_record(PaymentDetailSerializer, payment, HTTPStatus.CREATED)

    @extend_schema(responses=PaymentDetailSerializer)
    @allow_roles(Role.BUYER, Role.AGENT)
    def retrieve(self, request: UserRequest, pk: UUID) -> Response:
        payment = selectors.get_payment(user=request.user, payment_id=pk)
        return self.render_record(PaymentDetailSerializer, payment)

    @extend_schema(responses=PDF_RESPONSE)
    @action(detail=True, url_path="receipt")
    @allow_roles(Role.BUYER, Role.AGENT)
    def download_receipt(self, request: UserRequest, pk: UUID) -> HttpResponse:
        payment = selectors.get_payment(user=request.user, payment_id=pk)
        return build_pdf_response(documents.render_receipt(payment), f"{payment.reference}.pdf")

    @extend_schema(request=None, responses=PaymentSummarySerializer)
    @action(detail=True, methods=["post"], url_path="cancel")
    @allow_roles(Role.BUYER)
    def cancel_cash_request(self, request: UserRequest, pk: UUID) -> Response:
        payment = cash.cancel_cash_request(buyer=request.user, payment_id=pk)
        return self.render_record(PaymentSummarySerializer, payment)

    @extend_schema(request=ReasonSerializer, responses=PaymentSummarySerializer)
    @action(detail=True, methods=["post"], url_path="reverse")
    @allow_roles(Role.AGENT)
    def reverse_payment(self, request: UserRequest, pk: UUID) -> Response:
        body = self.parse_body(ReasonSerializer)
        payment = reverse_cash_payment(agent=request.user, payment_id=pk, **body)
        return self.render_record(PaymentSummarySerializer, payment)


class CashReceiptView(BaseView):
    @extend_schema(request=RecordCashSerializer, responses={201: PaymentDetailSerializer})
    @allow_roles(Role.AGENT)
    def post(self, request: UserRequest) -> Response:
        body = self.parse_body(RecordCashSerializer)
        payment = cash.record_cash_receipt(agent=request.user, **body)
        return self.render_record(PaymentDetailSerializer, payment, HTTPStatus.CREATED)


class AgreementPaymentsViewSet(ResourceViewSet):
    @extend_schema(responses=PaymentOptionsSerializer)
    @action(detail=True, url_path="payment-options")
    @allow_roles(Role.BUYER, Role.AGENT)
    def retrieve_options(self, request: UserRequest, pk: UUID) -> Response:
        options = get_payment_options(get_agreement(user=request.user, agreement_id=pk))
        return self.render_record(PaymentOptionsSerializer, options)

    @extend_schema(responses=PDF_RESPONSE)
    @action(detail=True, url_path="statement")
    @allow_roles(Role.BUYER, Role.AGENT)
    def download_statement(self, request: UserRequest, pk: UUID) -> HttpResponse:
        agreement = get_agreement(user=request.user, agreement_id=pk)
        content = documents.render_statement(agreement, now=timezone.now())
        return build_pdf_response(content, f"{agreement.reference}.pdf")

    @extend_schema(request=ReasonSerializer, responses=AgreementSerializer)
    @action(detail=True, methods=["post"], url_path="cancel")
    @allow_roles(Role.AGENT)
    def cancel_agreement(self, request: UserRequest, pk: UUID) -> Response:
        body = self.parse_body(ReasonSerializer)
        agreement = cancel_agreement(agent=request.user, agreement_id=pk, **body)
        return self.render_record(AgreementSerializer, agreement)


class PaymentExceptionViewSet(ResourceViewSet):
    @extend_schema(
        parameters=[ExceptionQuerySerializer], responses=PaymentExceptionSerializer(many=True)
    )
    @allow_roles(Role.AGENT)
    def list(self, request: UserRequest) -> Response:
        query = self.parse_query(ExceptionQuerySerializer)
        exceptions = selectors.list_exceptions(agent=request.user, **query)
        return self.render_page(PaymentExceptionSerializer, exceptions)

    @extend_schema(request=CloseExceptionSerializer, responses=PaymentExceptionSerializer)
    @action(detail=True, methods=["post"], url_path="close")
    @allow_roles(Role.AGENT)
    def close_exception(self, request: UserRequest, pk: UUID) -> Response:
        body = self.parse_body(CloseExceptionSerializer)
        exception = close_exception(agent=request.user, exception_id=pk, **body)
        return self.render_record(PaymentExceptionSerializer, exception)


@extend_schema(request=dict, responses={200: None})
class ProviderCallbackView(PublicView):
    # A provider sends every buyer's callbacks from a few addresses.
    throttle_classes = ()

    def post(self, request: Request, name: str) -> Response:
        receive_callback(provider_name=name, body=request.data)
        return Response()

    put = post
