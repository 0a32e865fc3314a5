from django.db import models

from apps.core.models import BaseModel


class VerificationStatus(models.TextChoices):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"
    SUSPENDED = "suspended"


class Business(BaseModel):
    """A company or dealer: takes new business only while a reviewer has it verified."""

    name = models.CharField(max_length=100)
    status = models.CharField(
        max_length=10, choices=VerificationStatus, default=VerificationStatus.PENDING
    )
    status_reason = models.TextField(blank=True)

    class Meta:
        abstract = True

    @property
    def verified(self) -> bool:
        return self.status == VerificationStatus.VERIFIED


class Company(Business):
    support_phone = models.CharField(max_length=13)
    address = models.CharField(max_length=200, blank=True)
    licence_number = models.CharField(max_length=50, blank=True)
    rating_avg = models.DecimalField(max_digits=2, decimal_places=1, null=True)
    rating_count = models.PositiveIntegerField(default=0)


class Dealer(Business):
    company = models.ForeignKey(Company, models.PROTECT, related_name="dealers")
