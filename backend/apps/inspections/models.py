from django.db import models
from django.db.models import Q

from apps.accounts.models import User
from apps.companies.models import Company
from apps.core.models import BaseModel
from apps.vehicles.models import Vehicle


class InspectionStatus(models.TextChoices):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    RESCHEDULED = "rescheduled"
    DONE = "done"
    CANCELLED = "cancelled"


class Inspection(BaseModel):
    buyer = models.ForeignKey(User, models.PROTECT, related_name="inspections")
    company = models.ForeignKey(Company, models.PROTECT, db_index=False)
    vehicle = models.ForeignKey(Vehicle, models.PROTECT)
    scheduled_at = models.DateTimeField()
    location_note = models.CharField(max_length=300, blank=True)
    status = models.CharField(
        max_length=12, choices=InspectionStatus, default=InspectionStatus.REQUESTED
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_open_inspection_per_buyer_and_vehicle",
                fields=["buyer", "vehicle"],
                condition=~Q(status__in=[InspectionStatus.DONE, InspectionStatus.CANCELLED]),
            )
        ]
        indexes = [
            models.Index(name="inspection_by_company", fields=["company", "created_at", "id"]),
            models.Index(
                name="inspection_by_status", fields=["company", "status", "created_at", "id"]
            ),
        ]
