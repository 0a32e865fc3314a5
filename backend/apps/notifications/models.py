from django.db import models
from django.db.models import Q

from apps.accounts.models import User
from apps.core.models import BaseModel


class NotificationKind(models.TextChoices):
    """The kind tells the app which type of record `target_id` names."""

    PAYMENT_REMINDER = "payment_reminder"
    INSTALMENT_OVERDUE = "instalment_overdue"
    AGREEMENT = "agreement"
    PAYMENT_RESULT = "payment_result"
    CASH_REQUEST = "cash_request"
    PAYMENT_EXCEPTION = "payment_exception"
    KYC_STATUS = "kyc_status"
    KYC_REVIEW = "kyc_review"
    CONSULTATION_REPLY = "consultation_reply"
    CONSULTATION_REQUEST = "consultation_request"
    INSPECTION = "inspection"
    COMPANY_STATUS = "company_status"
    DEALER_STATUS = "dealer_status"


class Notification(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="notifications", db_index=False)
    kind = models.CharField(max_length=30, choices=NotificationKind)
    title = models.TextField()
    body = models.TextField()
    target_id = models.UUIDField()
    read_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(name="notification_inbox", fields=["user", "created_at", "id"]),
            models.Index(name="notification_unread", fields=["user"], condition=Q(read_at=None)),
        ]

    @property
    def is_reminder(self) -> bool:
        return self.kind in (NotificationKind.PAYMENT_REMINDER, NotificationKind.INSTALMENT_OVERDUE)
