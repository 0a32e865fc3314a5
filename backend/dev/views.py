from uuid import UUID

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, render
from django.utils import timezone
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from apps.core.fields import AmountField, parse_phone
from apps.core.jobs import run_job
from apps.core.viewsets import PublicView
from apps.payments.models import IN_FLIGHT_STATUSES, Payment
from dev.fake_provider import decide_charge
from dev.outbox import list_messages

PAGE_ROW_COUNT = 30


class ChargeResultSerializer(serializers.Serializer):
    status = serializers.ChoiceField(["success", "failed"])
    amount_ugx = AmountField(required=False)
    send_callback = serializers.BooleanField(default=True)


class JobTimeSerializer(serializers.Serializer):
    now = serializers.DateTimeField(default=timezone.now)


def render_dev_page(request: HttpRequest) -> HttpResponse:
    payments = Payment.objects.filter(status__in=IN_FLIGHT_STATUSES).order_by("-created_at")
    context = {"messages": list_messages()[:PAGE_ROW_COUNT], "payments": payments[:PAGE_ROW_COUNT]}
    return render(request, "dev.html", context)


class DevView(PublicView):
    schema = None
    throttle_classes = ()


class OutboxView(DevView):
    def get(self, request: Request) -> Response:
        recipient = request.query_params.get("recipient", "")
        return Response({"results": list_messages(parse_phone(recipient) or recipient)})


class ChargeResultView(DevView):
    def post(self, request: Request, payment_id: UUID) -> Response:
        payment = get_object_or_404(Payment.objects.exclude(provider=""), id=payment_id)
        result = self.parse_body(ChargeResultSerializer)
        decide_charge(payment, **result)
        return Response(result)


class JobView(DevView):
    def post(self, request: Request, name: str) -> Response:
        if name not in settings.SCHEDULED_JOBS:
            raise Http404
        return Response({"record_count": run_job(name=name, **self.parse_body(JobTimeSerializer))})
