from typing import Any
from uuid import UUID

from django.conf import settings
from django.http import Http404

from apps.core.jobs import enqueue_on_commit
from apps.gateways.payments import get_payment_provider
from apps.payments import tasks
from apps.payments.models import Payment, PaymentStatus


def receive_callback(*, provider_name: str, body: Any) -> None:
    """Schedule a status query for the payment that `body` names.

    Anyone can send a callback, so nothing else in it is read. The query runs in a task because
    MTN waits only two seconds for our reply.
    """
    if provider_name not in settings.PAYMENT_PROVIDERS:
        raise Http404
    try:
        payment_id = UUID(get_payment_provider(provider_name).read_callback_reference(body))
    except ValueError:
        return
    payments = Payment.objects.filter(id=payment_id, provider=provider_name)
    if payments.exclude(status=PaymentStatus.SUCCESS).exists():
        enqueue_on_commit(tasks.confirm_payment, str(payment_id))
