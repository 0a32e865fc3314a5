"""Talks to the provider about a payment. No lock is held during a provider call."""

from datetime import timedelta
from decimal import Decimal, InvalidOperation
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from apps.gateways.payments import ChargeOutcome, ChargeState, ChargeStatus, get_payment_provider
from apps.payments.exception_queue import open_exception
from apps.payments.models import ExceptionKind, Payment, PaymentStatus
from apps.payments.selectors import lock_payment
from apps.payments.settlement import fail_payment, settle_payment
from apps.payments.transitions import enter_status

# The providers ask for this wait before the first status query.
FIRST_CHECK_DELAY = timedelta(minutes=5)


def send_charge(payment: Payment) -> None:
    """Charge an `initiated` payment. The reference is its id, so a repeat takes no more money."""
    if payment.status != PaymentStatus.INITIATED:
        return
    provider = get_payment_provider(payment.provider)
    result = provider.charge(payment.payer_phone, payment.amount_ugx, payment.id)

    with transaction.atomic():
        payment = lock_payment(payment.id)
        # The callback may have arrived first. An unknown outcome is left to reconciliation.
        if payment.status != PaymentStatus.INITIATED or result.outcome == ChargeOutcome.UNKNOWN:
            return
        # A refusal is checked too: an earlier attempt may have reached the provider unseen.
        payment.next_check_at = timezone.now() + FIRST_CHECK_DELAY
        if result.outcome == ChargeOutcome.ACCEPTED:
            enter_status(payment, PaymentStatus.PENDING)
        else:
            fail_payment(payment, result.failure_reason)


def confirm_charge(payment: Payment) -> ChargeState:
    """Query the provider and apply its answer. Raises `GatewayError` when there is none."""
    provider = get_payment_provider(payment.provider)
    status = provider.fetch_status(payment.id)
    if status.state in (ChargeState.SUCCEEDED, ChargeState.FAILED):
        _apply_final_status(payment.id, status, expected_currency=provider.currency)
    return status.state


@transaction.atomic
def _apply_final_status(payment_id: UUID, status: ChargeStatus, expected_currency: str) -> None:
    payment = lock_payment(payment_id)
    if payment.status == PaymentStatus.SUCCESS:
        return
    if status.state == ChargeState.FAILED:
        payment.save_changes(provider_payload=status.payload, next_check_at=None)
        fail_payment(payment, status.failure_reason)
    elif _is_expected_amount(status, payment.amount_ugx, expected_currency):
        payment.provider_payload = status.payload
        payment.provider_ref = status.provider_ref
        settle_payment(payment)
    else:
        payment.save_changes(provider_payload=status.payload, provider_ref=status.provider_ref)
        open_exception(payment, ExceptionKind.AMOUNT_MISMATCH, _format_reported_amount(status))


def _format_reported_amount(status: ChargeStatus) -> str:
    """Group the digits of an integer amount, and keep any other text as the provider sent it."""
    amount = f"{Decimal(status.amount):,}" if status.amount.isdecimal() else status.amount
    return f"{status.currency} {amount}"


def _is_expected_amount(status: ChargeStatus, amount_ugx: int, currency: str) -> bool:
    """A provider that reports no amount or currency confirms the ones that we charged."""
    if status.currency and status.currency != currency:
        return False
    try:
        return not status.amount or Decimal(status.amount) == amount_ugx
    except InvalidOperation:
        return False
