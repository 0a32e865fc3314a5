from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from typing import TYPE_CHECKING
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone, translation

from apps.accounts.models import User
from apps.core.jobs import enqueue_on_commit
from apps.core.permissions import Role
from apps.notifications import tasks
from apps.notifications.models import Notification, NotificationKind
from apps.realtime.events import Resource, publish_change

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

PUSH_BATCH_SIZE = 100


@dataclass(frozen=True)
class Notice:
    """A notification before translation. `values` fills the placeholders of `body`.

    A notice for staff must not name a buyer, because it outlives that buyer's erasure.
    """

    kind: NotificationKind
    target_id: UUID
    title: "StrOrPromise"
    body: "StrOrPromise"
    values: Mapping[str, object] = field(default_factory=dict)


def notify_user(user: User, notice: Notice) -> None:
    send_notices([(user, notice)])


def notify_agents(company_id: UUID, notice: Notice) -> None:
    send_notices((agent, notice) for agent in User.objects.filter(company=company_id))


def notify_reviewers(notice: Notice) -> None:
    send_notices((reviewer, notice) for reviewer in User.objects.filter(role=Role.REVIEWER))


def send_notices(deliveries: Iterable[tuple[User, Notice]]) -> None:
    """Write inbox rows in the caller's transaction. Push, SMS and live hints follow the commit."""
    notifications = Notification.objects.bulk_create(
        _render_notice(user, notice) for user, notice in deliveries if user.is_active
    )
    push_ids = [str(item.id) for item in notifications if _is_push_enabled(item)]
    for start in range(0, len(push_ids), PUSH_BATCH_SIZE):
        enqueue_on_commit(tasks.send_pushes, push_ids[start : start + PUSH_BATCH_SIZE])
    for notification in notifications:
        if notification.is_reminder and notification.user.sms_reminders:
            enqueue_on_commit(tasks.send_sms_copy, str(notification.id))
        # Jobs send reminders by the thousand, and their hints would delay those of payments.
        if not notification.is_reminder:
            publish_change(
                Resource.NOTIFICATION, notification.id, audience_ids=[notification.user_id]
            )


def mark_read(*, user: User, notification_id: UUID) -> None:
    notification = get_object_or_404(user.notifications, id=notification_id)
    if notification.read_at is None:
        notification.save_changes(read_at=timezone.now())


def mark_all_read(*, user: User) -> None:
    user.notifications.filter(read_at=None).update(read_at=timezone.now())


def _render_notice(user: User, notice: Notice) -> Notification:
    with translation.override(user.language):
        return Notification(
            user=user,
            kind=notice.kind,
            target_id=notice.target_id,
            title=str(notice.title),
            body=str(notice.body) % notice.values,
        )


def _is_push_enabled(notification: Notification) -> bool:
    user = notification.user
    return user.push_reminders if notification.is_reminder else user.push_updates
