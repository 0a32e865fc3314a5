"""Refunds due and amount mismatches, which an agent resolves outside the app and then closes."""

from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.audit.models import AuditAction
from apps.audit.services import record_audit_event
from apps.core.errors import ConflictError
from apps.notifications.services import notify_agents
from apps.payments.models import ExceptionKind, Payment, PaymentException
from apps.payments.notices import build_exception_notice
from apps.payments.selectors import list_exceptions, lock_payment
from apps.realtime.events import Resource, publish_to_parties


def open_exception(payment: Payment, kind: ExceptionKind, reported_amount: str = "") -> None:
    """Flag `payment` to its company, once per `kind`."""
    exception, is_new = payment.exceptions.get_or_create(
        kind=kind, defaults={"company_id": payment.company_id, "reported_amount": reported_amount}
    )
    if is_new:
        notify_agents(payment.company_id, build_exception_notice(exception))


@transaction.atomic
def close_exception(*, agent: User, exception_id: UUID, note: str) -> PaymentException:
    """Close with `note`. For a refund due, this records that the excess was given back."""
    payment_id = get_object_or_404(list_exceptions(agent=agent), id=exception_id).payment_id
    payment = lock_payment(payment_id)
    exception = get_object_or_404(payment.exceptions, id=exception_id)
    if exception.closed_at:
        raise ConflictError("already_closed", _("This exception is already closed."))

    exception.save_changes(closed_at=timezone.now(), note=note)
    if exception.kind == ExceptionKind.REFUND_DUE:
        payment.save_changes(refunded_ugx=payment.excess_ugx)
    record_audit_event(agent, AuditAction.EXCEPTION_CLOSED, payment.id, payment.reference)
    publish_to_parties(Resource.PAYMENT, payment)
    return exception
