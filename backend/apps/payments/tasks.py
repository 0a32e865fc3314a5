"""Both tasks may be lost or repeated: `reconcile_payments` covers the first case."""

from celery import shared_task

from apps.gateways.errors import GatewayUnavailableError
from apps.payments import charges
from apps.payments.models import Payment


@shared_task
def charge_payment(payment_id: str) -> None:
    charges.send_charge(Payment.objects.get(id=payment_id))


@shared_task(autoretry_for=(GatewayUnavailableError,), retry_backoff=5, max_retries=2)
def confirm_payment(payment_id: str) -> None:
    charges.confirm_charge(Payment.objects.get(id=payment_id))
