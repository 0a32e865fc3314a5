import logging
from datetime import datetime, timedelta

from django.db import transaction

from apps.gateways.payments import ChargeState, FailureReason
from apps.payments import charges
from apps.payments.models import IN_FLIGHT_STATUSES, Payment, PaymentStatus
from apps.payments.selectors import lock_payment
from apps.payments.settlement import fail_payment

logger = logging.getLogger(__name__)

PAYMENT_LIFETIME = timedelta(hours=24)
# An expired payment is still queried for this long, in case it succeeds late with no callback.
RECONCILIATION_PERIOD = timedelta(days=30)
MIN_CHECK_INTERVAL = timedelta(minutes=1)
MAX_CHECK_INTERVAL = timedelta(hours=1)


def reconcile_payments(*, now: datetime) -> int:
    """Query the provider about each undecided payment whose check is due."""
    checked_count = 0
    while payment := _claim_due_payment(now):
        checked_count += 1
        try:
            _reconcile_payment(payment)
        except Exception:
            # One payment must not block the rest. Its next check is already scheduled.
            logger.exception("Reconciliation of payment id=%s failed", payment.id)
    return checked_count


def expire_payments(*, now: datetime) -> int:
    """Fail the payments that have been in flight for 24 hours."""
    expired = Payment.objects.filter(
        status__in=IN_FLIGHT_STATUSES, created_at__lte=now - PAYMENT_LIFETIME
    )
    payment_ids = list(expired.values_list("id", flat=True))
    for payment_id in payment_ids:
        with transaction.atomic():
            fail_payment(lock_payment(payment_id), FailureReason.UNCONFIRMED)
    return len(payment_ids)


@transaction.atomic
def _claim_due_payment(now: datetime) -> Payment | None:
    """Schedule the next check before making this one, so overlapping runs share the work."""
    due_payments = Payment.objects.filter(next_check_at__lte=now).order_by("next_check_at")
    payment = due_payments.select_for_update(skip_locked=True, no_key=True).first()
    if payment:
        age = now - payment.created_at
        interval = min(max(age / 10, MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)
        payment.save_changes(next_check_at=now + interval if age < RECONCILIATION_PERIOD else None)
    return payment


def _reconcile_payment(payment: Payment) -> None:
    if charges.confirm_charge(payment) != ChargeState.NOT_FOUND:
        return
    if payment.status == PaymentStatus.INITIATED:
        charges.send_charge(payment)
    elif payment.failure_reason not in ("", FailureReason.UNCONFIRMED):
        # The provider refused the charge and holds no record of it.
        payment.save_changes(next_check_at=None)
