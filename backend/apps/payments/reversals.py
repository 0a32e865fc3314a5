from collections import Counter
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.agreements.models import Agreement
from apps.agreements.repayments import reapply_repayments
from apps.audit.models import AuditAction
from apps.audit.services import record_audit_event
from apps.core.errors import ConflictError
from apps.notifications.services import notify_user
from apps.payments.models import (
    ExceptionKind,
    Payment,
    PaymentAllocation,
    PaymentMethod,
    PaymentStatus,
)
from apps.payments.notices import build_reversal_notice
from apps.payments.selectors import lock_payment
from apps.payments.transitions import enter_status


@transaction.atomic
def reverse_cash_payment(*, agent: User, payment_id: UUID, reason: str) -> Payment:
    payment = lock_payment(payment_id, party=agent)
    if payment.method != PaymentMethod.CASH or payment.status != PaymentStatus.SUCCESS:
        raise ConflictError("not_reversible", _("Only a recorded cash payment can be reversed."))
    payment.reversal_reason = reason
    enter_status(payment, PaymentStatus.REVERSED)
    _reallocate_payments(payment.agreement)
    record_audit_event(agent, AuditAction.CASH_REVERSED, payment.id, payment.reference)
    notify_user(payment.agreement.buyer, build_reversal_notice(payment))
    return payment


def _reallocate_payments(agreement: Agreement) -> None:
    """Apply the payments that stand again, and append the difference as compensating rows.

    Excess that has not been refunded is applied too, since it is no longer above the balance.
    """
    payments = agreement.payments.filter(status=PaymentStatus.SUCCESS).order_by("settled_at")
    payments = payments.only("agreement", "amount_ugx", "excess_ugx", "refunded_ugx")
    allocations = reapply_repayments(
        agreement, [payment.amount_ugx - payment.refunded_ugx for payment in payments]
    )

    differences: Counter[tuple[UUID, UUID]] = Counter()
    for payment, allocation in zip(payments, allocations, strict=True):
        _update_excess(payment, payment.amount_ugx - sum(allocation.values()))
        for instalment_id, amount_ugx in allocation.items():
            differences[payment.id, instalment_id] += amount_ugx
    for row in PaymentAllocation.objects.filter(payment__agreement=agreement):
        differences[row.payment_id, row.instalment_id] -= row.amount_ugx

    PaymentAllocation.objects.bulk_create(
        PaymentAllocation(payment_id=payment_id, instalment_id=instalment_id, amount_ugx=difference)
        for (payment_id, instalment_id), difference in differences.items()
        if difference
    )


def _update_excess(payment: Payment, excess_ugx: int) -> None:
    if excess_ugx == payment.excess_ugx:
        return
    payment.save_changes(excess_ugx=excess_ugx)
    if payment.refund_due_ugx == 0:
        refunds_due = payment.exceptions.filter(kind=ExceptionKind.REFUND_DUE, closed_at=None)
        refunds_due.update(closed_at=timezone.now())
