"""The two final results of a payment. The caller holds the lock of `payment.agreement`."""

from django.utils import timezone

from apps.agreements.repayments import apply_repayment
from apps.gateways.payments import FailureReason
from apps.notifications.services import notify_user
from apps.payments import notices
from apps.payments.exception_queue import open_exception
from apps.payments.models import (
    IN_FLIGHT_STATUSES,
    SETTLED_STATUSES,
    ExceptionKind,
    Payment,
    PaymentAllocation,
    PaymentStatus,
)
from apps.payments.transitions import enter_status


def settle_payment(payment: Payment) -> None:
    """Apply confirmed money exactly once. Callbacks, reconciliation and cash all enter here.

    A failed payment can still be settled, because the provider's late success means that the
    money moved.
    """
    if payment.status in SETTLED_STATUSES:
        return
    allocation = apply_repayment(payment.agreement, payment.amount_ugx)
    payment.excess_ugx = payment.amount_ugx - sum(allocation.values())
    payment.settled_at = timezone.now()
    payment.failure_reason = ""
    payment.next_check_at = None
    enter_status(payment, PaymentStatus.SUCCESS)
    PaymentAllocation.objects.bulk_create(
        PaymentAllocation(payment=payment, instalment_id=instalment_id, amount_ugx=amount_ugx)
        for instalment_id, amount_ugx in allocation.items()
    )
    notify_user(payment.agreement.buyer, notices.build_success_notice(payment))
    if payment.excess_ugx:
        open_exception(payment, ExceptionKind.REFUND_DUE)


def fail_payment(payment: Payment, reason: FailureReason) -> None:
    """Fail a payment that is still in flight. A failure never overrides a success."""
    if payment.status not in IN_FLIGHT_STATUSES:
        return
    payment.failure_reason = reason
    enter_status(payment, PaymentStatus.FAILED)
    notify_user(payment.agreement.buyer, notices.build_failure_notice(payment))
