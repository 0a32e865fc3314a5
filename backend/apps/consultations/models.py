from django.db import models
from django.db.models import Q
from django.utils import timezone

from apps.accounts.models import User
from apps.companies.models import Company
from apps.core.models import BaseModel
from apps.core.permissions import Role
from apps.quotes.schedule import Schedule, calculate_schedule
from apps.vehicles.models import Vehicle


class ContactChannel(models.TextChoices):
    CALL = "call"
    WHATSAPP = "whatsapp"
    IN_APP = "in_app"


class ConsultationStatus(models.TextChoices):
    REQUESTED = "requested"
    REPLIED = "replied"
    CLOSED = "closed"


class OfferStatus(models.TextChoices):
    OPEN = "open"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    # Replaced by a newer offer, or its consultation was closed.
    WITHDRAWN = "withdrawn"
    # Never stored: see `Offer.current_status`.
    EXPIRED = "expired"


class Consultation(BaseModel):
    buyer = models.ForeignKey(User, models.PROTECT, related_name="consultations")
    company = models.ForeignKey(Company, models.PROTECT, db_index=False)
    vehicle = models.ForeignKey(Vehicle, models.PROTECT, null=True)
    message = models.TextField()
    channel = models.CharField(max_length=10, choices=ContactChannel)
    budget_ugx = models.PositiveBigIntegerField(null=True)
    status = models.CharField(
        max_length=10, choices=ConsultationStatus, default=ConsultationStatus.REQUESTED
    )
    # The company's latest message.
    reply = models.TextField(blank=True)
    replied_at = models.DateTimeField(null=True)
    # True while the buyer wrote last.
    needs_reply = models.BooleanField(default=True)
    decline_reason = models.TextField(blank=True)

    class Meta:
        indexes = [
            models.Index(name="consultation_by_company", fields=["company", "created_at", "id"]),
            models.Index(
                name="consultation_needs_reply",
                fields=["company", "created_at", "id"],
                condition=Q(needs_reply=True),
            ),
        ]


class ConsultationMessage(BaseModel):
    """A message after the opening one, which is `Consultation.message`."""

    consultation = models.ForeignKey(Consultation, models.CASCADE, related_name="messages")
    author_role = models.CharField(max_length=10, choices=Role)
    body = models.TextField()

    class Meta:
        ordering = ["created_at"]


class OfferManager(models.Manager["Offer"]):
    def get_queryset(self) -> models.QuerySet["Offer"]:
        # An offer is never shown without its vehicle.
        return super().get_queryset().select_related("vehicle")


class Offer(BaseModel):
    consultation = models.ForeignKey(Consultation, models.CASCADE, related_name="offers")
    vehicle = models.ForeignKey(Vehicle, models.PROTECT)
    price_ugx = models.PositiveBigIntegerField()
    deposit_ugx = models.PositiveBigIntegerField()
    annual_rate_pct = models.DecimalField(max_digits=5, decimal_places=2)
    term_months = models.PositiveSmallIntegerField()
    status = models.CharField(max_length=10, choices=OfferStatus, default=OfferStatus.OPEN)
    expires_at = models.DateTimeField()

    objects = OfferManager()

    class Meta:
        ordering = ["created_at"]
        constraints = [
            models.UniqueConstraint(
                name="one_open_offer_per_consultation",
                fields=["consultation"],
                condition=Q(status=OfferStatus.OPEN),
            )
        ]

    @property
    def current_status(self) -> OfferStatus:
        if self.status == OfferStatus.OPEN and self.expires_at <= timezone.now():
            return OfferStatus.EXPIRED
        return OfferStatus(self.status)

    @property
    def cost(self) -> Schedule:
        return calculate_schedule(
            principal_ugx=self.price_ugx - self.deposit_ugx,
            annual_rate_pct=self.annual_rate_pct,
            term_months=self.term_months,
            start_date=timezone.localdate(self.created_at),
        )
