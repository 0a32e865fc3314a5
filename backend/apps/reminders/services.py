from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.agreements.selectors import lock_agreement
from apps.agreements.services import require_payable
from apps.core.errors import ConflictError
from apps.reminders.models import Reminder

MAX_REMINDERS_PER_AGREEMENT = 10


@transaction.atomic
def create_reminder(*, buyer: User, agreement_id: UUID, **values: Any) -> Reminder:
    agreement = lock_agreement(agreement_id, party=buyer)
    require_payable(agreement)
    if agreement.reminders.count() >= MAX_REMINDERS_PER_AGREEMENT:
        message = _("An agreement can have %(count)s reminders. Delete one first.")
        raise ConflictError("too_many_reminders", message % {"count": MAX_REMINDERS_PER_AGREEMENT})
    return _save_reminder(Reminder(user=buyer, agreement=agreement, **values))


@transaction.atomic
def update_reminder(*, buyer: User, reminder_id: UUID, **changes: Any) -> Reminder:
    reminder = get_object_or_404(buyer.reminders.select_for_update(), id=reminder_id)
    for name, value in changes.items():
        setattr(reminder, name, value)
    return _save_reminder(reminder)


@transaction.atomic
def delete_reminder(*, buyer: User, reminder_id: UUID) -> None:
    get_object_or_404(buyer.reminders.select_for_update(), id=reminder_id).delete()


def _save_reminder(reminder: Reminder) -> Reminder:
    try:
        reminder.save()
    except IntegrityError:
        message = _("You already have a reminder for that day and time.")
        raise ConflictError("duplicate_reminder", message) from None
    return reminder
