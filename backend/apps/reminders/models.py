from django.db import models
from django.db.models import Q

from apps.accounts.models import User
from apps.agreements.models import Agreement
from apps.core.models import BaseModel

MAX_DAYS_BEFORE = 7


class Reminder(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="reminders")
    agreement = models.ForeignKey(Agreement, models.CASCADE, related_name="reminders")
    days_before = models.PositiveSmallIntegerField()
    # Kampala time.
    time_of_day = models.TimeField()
    enabled = models.BooleanField(default=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="reminder_days_before_range", condition=Q(days_before__lte=MAX_DAYS_BEFORE)
            ),
            models.UniqueConstraint(
                name="unique_reminder_time", fields=["agreement", "days_before", "time_of_day"]
            ),
        ]


class ReminderDelivery(BaseModel):
    """Records that a reminder fired for the instalment that is due on `due_date`."""

    reminder = models.ForeignKey(Reminder, models.CASCADE, db_index=False)
    due_date = models.DateField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="reminder_fires_once", fields=["reminder", "due_date"])
        ]
