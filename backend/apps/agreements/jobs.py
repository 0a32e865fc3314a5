from datetime import date, datetime

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from apps.agreements.models import UNPAID, Instalment
from apps.agreements.notices import build_overdue_notice
from apps.agreements.statuses import build_status_expression
from apps.notifications.services import send_notices

NOTICE_BATCH_SIZE = 1000


def update_instalment_statuses(*, now: datetime) -> int:
    """Store each instalment's status for the Kampala date of `now`, and send overdue notices."""
    today = timezone.localdate(now)
    updated_count = _store_statuses(today)
    while _send_overdue_notice_batch(today):
        pass
    return updated_count


def _lock_unpaid_instalments() -> QuerySet[Instalment]:
    """Skip rows that a payment or another run is writing, so that neither can deadlock."""
    instalments = Instalment.objects.filter(UNPAID, creditor__isnull=False)
    return instalments.select_for_update(of=["self"], no_key=True, skip_locked=True)


@transaction.atomic
def _store_statuses(today: date) -> int:
    status = build_status_expression(today)
    outdated = _lock_unpaid_instalments().filter(due_date__lte=today).exclude(status=status)
    return Instalment.objects.filter(id__in=outdated).update(status=status)


@transaction.atomic
def _send_overdue_notice_batch(today: date) -> int:
    overdue = _lock_unpaid_instalments().filter(due_date__lt=today, is_overdue_notice_sent=False)
    batch = list(overdue.select_related("agreement__buyer")[:NOTICE_BATCH_SIZE])
    Instalment.objects.filter(id__in=[item.id for item in batch]).update(
        is_overdue_notice_sent=True
    )
    send_notices((item.agreement.buyer, build_overdue_notice(item)) for item in batch)
    return len(batch)
