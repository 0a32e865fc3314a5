from celery import shared_task

from apps.gateways.errors import GatewayUnavailableError
from apps.gateways.push import PushMessage, get_push_sender
from apps.gateways.sms import get_sms_sender
from apps.notifications.models import Notification

MAX_RETRIES = 4
SMS_VALIDITY_MINUTES = 24 * 60


@shared_task(autoretry_for=(GatewayUnavailableError,), retry_backoff=10, max_retries=MAX_RETRIES)
def send_pushes(notification_ids: list[str]) -> None:
    sender = get_push_sender()
    if sender is None:
        return
    rows = Notification.objects.filter(id__in=notification_ids, user__devices__isnull=False).values(
        "id",
        "kind",
        "target_id",
        "title",
        "body",
        "user__devices__push_token",
        "user__devices__platform",
    )
    messages = [
        PushMessage(
            push_token=row["user__devices__push_token"],
            platform=row["user__devices__platform"],
            title=row["title"],
            body=row["body"],
            data={
                "notification_id": str(row["id"]),
                "kind": row["kind"],
                "target_id": str(row["target_id"]),
            },
        )
        for row in rows
    ]
    sender.send_pushes(messages)


@shared_task(autoretry_for=(GatewayUnavailableError,), retry_backoff=10, max_retries=MAX_RETRIES)
def send_sms_copy(notification_id: str) -> None:
    sender = get_sms_sender()
    notification = Notification.objects.select_related("user").filter(id=notification_id).first()
    if sender and notification and notification.user.phone:
        sender.send_sms(
            phone=notification.user.phone,
            text=f"Yange: {notification.body}",
            validity_minutes=SMS_VALIDITY_MINUTES,
        )
