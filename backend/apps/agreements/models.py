from django.db import models
from django.db.models import F, Q

from apps.accounts.models import User
from apps.companies.models import Company
from apps.core.models import BaseModel
from apps.core.references import generate_reference
from apps.vehicles.models import Vehicle

REFERENCE_PREFIX = "A"


class AgreementStatus(models.TextChoices):
    ACTIVE = "active"
    COMPLETED = "completed"
    DEFAULTED = "defaulted"
    CANCELLED = "cancelled"


class InstalmentStatus(models.TextChoices):
    UPCOMING = "upcoming"
    DUE = "due"
    OVERDUE = "overdue"
    PARTIAL = "partial"
    PAID = "paid"


PAYABLE_STATUSES = [AgreementStatus.ACTIVE, AgreementStatus.DEFAULTED]
UNPAID = Q(paid_ugx__lt=F("amount_due_ugx"))


def generate_agreement_reference() -> str:
    return generate_reference(REFERENCE_PREFIX)


class Agreement(BaseModel):
    reference = models.CharField(max_length=13, unique=True, default=generate_agreement_reference)
    buyer = models.ForeignKey(User, models.PROTECT, related_name="agreements")
    company = models.ForeignKey(Company, models.PROTECT, db_index=False)
    vehicle = models.ForeignKey(Vehicle, models.PROTECT)
    created_by = models.ForeignKey(
        User, models.PROTECT, related_name="created_agreements", db_index=False
    )

    # The terms. They are never edited.
    vehicle_name = models.CharField(max_length=110)
    principal_ugx = models.PositiveBigIntegerField()
    deposit_ugx = models.PositiveBigIntegerField(default=0)
    annual_rate_pct = models.DecimalField(max_digits=5, decimal_places=2)
    term_months = models.PositiveSmallIntegerField()
    start_date = models.DateField()
    instalment_ugx = models.PositiveBigIntegerField()
    total_repayable_ugx = models.PositiveBigIntegerField()

    # The state. It changes only under the row lock, together with the instalments.
    status = models.CharField(
        max_length=10, choices=AgreementStatus, default=AgreementStatus.ACTIVE
    )
    status_reason = models.TextField(blank=True)
    paid_ugx = models.PositiveBigIntegerField(default=0)
    # The due date of the oldest unpaid instalment. Null when nothing is payable.
    next_due_date = models.DateField(null=True)
    handed_over_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_live_agreement_per_vehicle",
                fields=["vehicle"],
                condition=~Q(status=AgreementStatus.CANCELLED),
            ),
            models.CheckConstraint(
                name="agreement_status_matches_balance",
                condition=Q(
                    status__in=PAYABLE_STATUSES,
                    paid_ugx__lt=F("total_repayable_ugx"),
                    next_due_date__isnull=False,
                )
                | Q(
                    status=AgreementStatus.COMPLETED,
                    paid_ugx=F("total_repayable_ugx"),
                    next_due_date=None,
                )
                | Q(status=AgreementStatus.CANCELLED, paid_ugx=0, next_due_date=None),
            ),
        ]
        indexes = [
            models.Index(name="agreement_by_company", fields=["company", "created_at", "id"]),
            models.Index(
                name="agreement_by_due_date",
                fields=["company", "next_due_date"],
                include=["total_repayable_ugx", "paid_ugx"],
            ),
        ]

    @property
    def is_payable(self) -> bool:
        return self.status in PAYABLE_STATUSES

    @property
    def outstanding_ugx(self) -> int:
        return self.total_repayable_ugx - self.paid_ugx if self.is_payable else 0

    @property
    def total_interest_ugx(self) -> int:
        return self.total_repayable_ugx - self.principal_ugx


class Instalment(BaseModel):
    agreement = models.ForeignKey(
        Agreement, models.PROTECT, related_name="instalments", db_index=False
    )
    # The company that is owed this instalment, and null once the agreement is cancelled. With it,
    # portfolio totals and the daily job need no join.
    creditor = models.ForeignKey(Company, models.PROTECT, null=True, db_index=False)
    number = models.PositiveSmallIntegerField()
    due_date = models.DateField()
    amount_due_ugx = models.PositiveBigIntegerField()
    principal_ugx = models.PositiveBigIntegerField()
    interest_ugx = models.PositiveBigIntegerField()
    paid_ugx = models.PositiveBigIntegerField(default=0)
    status = models.CharField(
        max_length=10, choices=InstalmentStatus, default=InstalmentStatus.UPCOMING
    )
    is_overdue_notice_sent = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="unique_instalment_number", fields=["agreement", "number"]
            ),
            models.CheckConstraint(
                name="instalment_not_overpaid", condition=Q(paid_ugx__lte=F("amount_due_ugx"))
            ),
            models.CheckConstraint(
                name="instalment_parts_add_up",
                condition=Q(amount_due_ugx=F("principal_ugx") + F("interest_ugx")),
            ),
        ]
        indexes = [
            models.Index(name="instalment_unpaid", fields=["due_date"], condition=UNPAID),
            models.Index(
                name="instalment_arrears",
                fields=["creditor", "due_date"],
                include=["amount_due_ugx", "paid_ugx"],
                condition=UNPAID,
            ),
            models.Index(
                name="instalment_by_creditor",
                fields=["creditor", "due_date"],
                include=["amount_due_ugx"],
            ),
        ]

    @property
    def unpaid_ugx(self) -> int:
        return self.amount_due_ugx - self.paid_ugx
