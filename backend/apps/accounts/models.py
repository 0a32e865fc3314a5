from typing import ClassVar
from uuid import UUID

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser
from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db import models
from django.db.models import Q
from django.db.models.functions import Upper

from apps.companies.models import Company
from apps.core.models import BaseModel
from apps.core.permissions import Role
from apps.gateways.push import DevicePlatform


class KycStatus(models.TextChoices):
    NONE = "none"
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class User(BaseModel, AbstractBaseUser):
    # Sign-in is by one-time code only.
    password = None  # type: ignore[assignment]
    last_login = None

    phone = models.CharField(max_length=13, unique=True, null=True, blank=True)
    email = models.EmailField(unique=True, null=True, blank=True)
    full_name = models.CharField(max_length=100, blank=True)
    district = models.CharField(max_length=60, blank=True)
    language = models.CharField(max_length=2, choices=settings.LANGUAGES, default="en")
    role = models.CharField(max_length=10, choices=Role, default=Role.BUYER)
    company = models.ForeignKey(Company, models.PROTECT, null=True, related_name="agents")
    kyc_status = models.CharField(max_length=10, choices=KycStatus, default=KycStatus.NONE)
    push_reminders = models.BooleanField(default=True)
    push_updates = models.BooleanField(default=True)
    sms_reminders = models.BooleanField(default=False)
    privacy_consent_at = models.DateTimeField(null=True)
    deletion_requested_at = models.DateTimeField(null=True)
    # False once the account has been erased.
    is_active = models.BooleanField(default=True)

    objects: ClassVar[models.Manager["User"]] = models.Manager()

    USERNAME_FIELD = "id"

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_has_company_only_as_agent",
                condition=Q(role=Role.AGENT, company__isnull=False)
                | (~Q(role=Role.AGENT) & Q(company__isnull=True)),
            )
        ]
        indexes = [
            GinIndex(OpClass(Upper("full_name"), name="gin_trgm_ops"), name="user_name_search"),
            GinIndex(name="user_phone_search", fields=["phone"], opclasses=["gin_trgm_ops"]),
            models.Index(name="user_by_date", fields=["created_at", "id"]),
            models.Index(name="user_reviewers", fields=["role"], condition=Q(role=Role.REVIEWER)),
            models.Index(
                name="user_pending_erasure",
                fields=["deletion_requested_at"],
                condition=Q(deletion_requested_at__isnull=False, is_active=True),
            ),
        ]

    @property
    def employer_id(self) -> UUID:
        """`company_id`, for code that only agents reach."""
        if self.company_id is None:
            raise ValueError(f"User id={self.id} with role={self.role} has no company")
        return self.company_id


class Session(BaseModel):
    """One sign-in. Its tokens carry this id and stop working when the row is deleted."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")


class Device(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="devices")
    session = models.ForeignKey(Session, models.CASCADE, related_name="devices")
    push_token = models.CharField(max_length=512, unique=True)
    platform = models.CharField(max_length=10, choices=DevicePlatform)


class OneTimeCode(BaseModel):
    """The latest code sent to a contact. Both are stored only as keyed digests."""

    contact_digest = models.CharField(max_length=64, unique=True)
    code_digest = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    send_count = models.PositiveSmallIntegerField(default=0)
    send_window_ends_at = models.DateTimeField()
