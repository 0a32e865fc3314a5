from datetime import date, datetime, time, timedelta
from typing import Any

from django.db import transaction
from django.db.models import Exists, F, OuterRef, Q
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from apps.agreements.models import PAYABLE_STATUSES
from apps.core.formatting import format_date, format_ugx
from apps.notifications.models import NotificationKind
from apps.notifications.services import Notice, send_notices
from apps.reminders.models import MAX_DAYS_BEFORE, Reminder, ReminderDelivery

BATCH_SIZE = 1000


def send_due_reminders(*, now: datetime) -> int:
    """Send each unsent reminder whose time has come, unless its due date has passed."""
    local_now = timezone.localtime(now)
    sent_count = 0
    for days_left in range(MAX_DAYS_BEFORE + 1):
        due_date = local_now.date() + timedelta(days=days_left)
        while batch_count := _send_batch(due_date, days_left, local_now.time()):
            sent_count += batch_count
    return sent_count


@transaction.atomic
def _send_batch(due_date: date, days_left: int, local_time: time) -> int:
    deliveries = ReminderDelivery.objects.filter(due_date=due_date)
    reminders = list(
        Reminder.objects.filter(
            Q(days_before__gt=days_left) | Q(days_before=days_left, time_of_day__lte=local_time),
            ~Exists(deliveries.filter(reminder=OuterRef("id"))),
            enabled=True,
            agreement__status__in=PAYABLE_STATUSES,
            agreement__instalments__due_date=due_date,
            agreement__instalments__paid_ugx__lt=F("agreement__instalments__amount_due_ugx"),
        )
        .annotate(
            vehicle_name=F("agreement__vehicle_name"),
            unpaid_ugx=F("agreement__instalments__amount_due_ugx")
            - F("agreement__instalments__paid_ugx"),
        )
        .select_related("user")
        .select_for_update(of=["self"], skip_locked=True)[:BATCH_SIZE]
    )
    # Another worker may have committed between the query's snapshot and its row locks.
    sent_ids = set(deliveries.filter(reminder__in=reminders).values_list("reminder", flat=True))
    unsent = [reminder for reminder in reminders if reminder.id not in sent_ids]
    ReminderDelivery.objects.bulk_create(
        ReminderDelivery(reminder=reminder, due_date=due_date) for reminder in unsent
    )
    send_notices((reminder.user, _build_notice(reminder, due_date)) for reminder in unsent)
    return len(unsent)


def _build_notice(reminder: Any, due_date: date) -> Notice:
    return Notice(
        NotificationKind.PAYMENT_REMINDER,
        reminder.agreement_id,
        _("Payment reminder"),
        _("%(amount)s for %(vehicle)s is due on %(date)s."),
        {
            "amount": format_ugx(reminder.unpaid_ugx),
            "vehicle": reminder.vehicle_name,
            "date": format_date(due_date),
        },
    )
