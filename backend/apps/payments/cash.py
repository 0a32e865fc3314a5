from uuid import UUID

from django.db import IntegrityError, transaction
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.agreements.selectors import lock_agreement
from apps.audit.models import AuditAction
from apps.audit.services import record_audit_event
from apps.core.errors import ConflictError, get_violated_constraint
from apps.notifications.services import notify_agents
from apps.payments.limits import validate_amount
from apps.payments.models import Payment, PaymentMethod, PaymentStatus
from apps.payments.notices import build_cash_request_notice
from apps.payments.selectors import lock_payment
from apps.payments.settlement import settle_payment
from apps.payments.transitions import build_payment, enter_status


def open_cash_request(payment: Payment) -> None:
    """Insert `payment` as the one open cash request of its locked agreement."""
    if payment.agreement.payments.filter(status=PaymentStatus.AWAITING_CASH).exists():
        message = _("You already have a cash payment waiting. Pay or cancel it first.")
        raise ConflictError("cash_request_exists", message)
    enter_status(payment, PaymentStatus.AWAITING_CASH)
    notify_agents(payment.company_id, build_cash_request_notice(payment))


@transaction.atomic
def cancel_cash_request(*, buyer: User, payment_id: UUID) -> Payment:
    payment = lock_payment(payment_id, party=buyer)
    _require_awaiting_cash(payment)
    enter_status(payment, PaymentStatus.CANCELLED)
    return payment


@transaction.atomic
def record_cash_receipt(
    *,
    agent: User,
    agreement_id: UUID,
    amount_ugx: int,
    receipt_no: str,
    payment_id: UUID | None = None,
) -> Payment:
    """Settle the amount really received. The unique `receipt_no` makes a repeat harmless."""
    agreement = lock_agreement(agreement_id, party=agent)
    if payment_id:
        payment = get_object_or_404(agreement.payments, id=payment_id)
        _require_awaiting_cash(payment)
    else:
        payment = build_payment(agreement, method=PaymentMethod.CASH)
    validate_amount(agreement, method=PaymentMethod.CASH, amount_ugx=amount_ugx)

    payment.amount_ugx = amount_ugx
    payment.receipt_no = receipt_no
    try:
        settle_payment(payment)
    except IntegrityError as error:
        if get_violated_constraint(error) == "unique_standing_receipt_no":
            message = _("A payment with this receipt number is already recorded.")
            raise ConflictError("duplicate_receipt", message, field="receipt_no") from None
        raise
    record_audit_event(agent, AuditAction.CASH_RECORDED, payment.id, payment.reference)
    return payment


def _require_awaiting_cash(payment: Payment) -> None:
    if payment.status != PaymentStatus.AWAITING_CASH:
        raise ConflictError("not_awaiting_cash", _("This payment is not waiting for cash."))
