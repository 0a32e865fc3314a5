from django.db import models

from apps.core.models import BaseModel


class FakeChargeStatus(models.TextChoices):
    PENDING = "pending"
    SUCCESS = "success"
    FAILED = "failed"


class FakeCharge(BaseModel):
    """The fake provider's own record of a charge. Its id is the charge reference."""

    amount_ugx = models.PositiveBigIntegerField()
    status = models.CharField(
        max_length=10, choices=FakeChargeStatus, default=FakeChargeStatus.PENDING
    )
    request_count = models.PositiveIntegerField(default=0)
