from datetime import timedelta
from uuid import UUID

from django.db import IntegrityError, transaction
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.agreements.selectors import lock_agreement
from apps.core.encryption import compute_digest
from apps.core.errors import ConflictError, get_violated_constraint
from apps.core.jobs import enqueue_on_commit
from apps.payments import limits, tasks
from apps.payments.cash import open_cash_request
from apps.payments.models import Payment, PaymentMethod, PaymentStatus
from apps.payments.transitions import build_payment, enter_status

# A payment that is still `initiated` after this long has probably lost its charge task.
LOST_TASK_DELAY = timedelta(minutes=1)


@transaction.atomic
def initiate_payment(
    *,
    buyer: User,
    idempotency_key: str,
    agreement_id: UUID,
    amount_ugx: int,
    method: str,
    payer_phone: str | None = None,
    instalment_id: UUID | None = None,
) -> Payment:
    """Create a payment, or return the one that `idempotency_key` already created."""
    agreement = lock_agreement(agreement_id, party=buyer)
    request_digest = compute_digest(
        "payment-request", f"{agreement_id}|{amount_ugx}|{method}|{payer_phone}|{instalment_id}"
    )
    if first_payment := buyer.payments.filter(idempotency_key=idempotency_key).first():
        if first_payment.request_digest != request_digest:
            raise _build_key_reuse_error()
        return first_payment

    limits.validate_amount(agreement, method=method, amount_ugx=amount_ugx)
    payment = build_payment(
        agreement,
        amount_ugx=amount_ugx,
        method=method,
        idempotency_key=idempotency_key,
        request_digest=request_digest,
    )
    if instalment_id:
        payment.instalment = get_object_or_404(agreement.instalments, id=instalment_id)
    try:
        if method == PaymentMethod.CASH:
            open_cash_request(payment)
        else:
            _start_charge(payment, payer_phone or "")
    except IntegrityError as error:
        # A parallel request used the key on another agreement, whose lock we do not hold.
        if get_violated_constraint(error) == "unique_idempotency_key":
            raise _build_key_reuse_error() from None
        raise
    return payment


def _start_charge(payment: Payment, payer_phone: str) -> None:
    payment.provider = limits.choose_provider(method=payment.method, payer_phone=payer_phone)
    payment.payer_phone = payer_phone
    payment.next_check_at = payment.created_at + LOST_TASK_DELAY
    enter_status(payment, PaymentStatus.INITIATED)
    enqueue_on_commit(tasks.charge_payment, str(payment.id))


def _build_key_reuse_error() -> ConflictError:
    return ConflictError(
        "idempotency_key_reused",
        _("This payment was already sent with other details. Check your transactions."),
    )
