"""Cancelling an agreement starts here, because its payments must be checked under its lock."""

from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.agreements.models import Agreement
from apps.agreements.selectors import lock_agreement
from apps.agreements.services import mark_cancelled
from apps.core.errors import ConflictError
from apps.payments.models import IN_FLIGHT_STATUSES, PaymentStatus
from apps.payments.transitions import enter_status


@transaction.atomic
def cancel_agreement(*, agent: User, agreement_id: UUID, reason: str) -> Agreement:
    agreement = lock_agreement(agreement_id, party=agent)
    if agreement.payments.filter(status__in=[*IN_FLIGHT_STATUSES, PaymentStatus.SUCCESS]).exists():
        message = _("An agreement with a paid or pending payment cannot be cancelled.")
        raise ConflictError("agreement_has_payments", message)
    for cash_request in agreement.payments.filter(status=PaymentStatus.AWAITING_CASH):
        enter_status(cash_request, PaymentStatus.CANCELLED)
    mark_cancelled(agreement, agent=agent, reason=reason)
    return agreement
