from django.db import models
from django.db.models import F, Q

from apps.accounts.models import User
from apps.agreements.models import Agreement, Instalment
from apps.companies.models import Company
from apps.core.encryption import EncryptedTextField
from apps.core.models import BaseModel
from apps.core.references import generate_reference
from apps.gateways.payments import FailureReason

REFERENCE_PREFIX = "P"


class PaymentMethod(models.TextChoices):
    MOBILE_MONEY = "mobile_money"
    FINFLO = "finflo"
    CASH = "cash"


class PaymentStatus(models.TextChoices):
    INITIATED = "initiated"
    PENDING = "pending"
    SUCCESS = "success"
    FAILED = "failed"
    AWAITING_CASH = "awaiting_cash"
    CANCELLED = "cancelled"
    REVERSED = "reversed"


class ExceptionKind(models.TextChoices):
    REFUND_DUE = "refund_due"
    AMOUNT_MISMATCH = "amount_mismatch"


IN_FLIGHT_STATUSES = [PaymentStatus.INITIATED, PaymentStatus.PENDING]
SETTLED_STATUSES = [PaymentStatus.SUCCESS, PaymentStatus.REVERSED]


def generate_payment_reference() -> str:
    return generate_reference(REFERENCE_PREFIX)


class Payment(BaseModel):
    """Its status and amounts change only under the lock of its agreement."""

    reference = models.CharField(max_length=13, unique=True, default=generate_payment_reference)
    agreement = models.ForeignKey(Agreement, models.PROTECT, related_name="payments")
    # Copied from the agreement, so that each party's history is one index scan.
    buyer = models.ForeignKey(User, models.PROTECT, related_name="payments", db_index=False)
    company = models.ForeignKey(Company, models.PROTECT, db_index=False)
    # The instalment that the buyer picked. Money is applied oldest first regardless.
    instalment = models.ForeignKey(Instalment, models.PROTECT, null=True, db_index=False)
    method = models.CharField(max_length=15, choices=PaymentMethod)
    status = models.CharField(max_length=15, choices=PaymentStatus)
    settled_at = models.DateTimeField(null=True)

    amount_ugx = models.PositiveBigIntegerField()
    # The part of `amount_ugx` above the balance, and the part of that which was given back.
    excess_ugx = models.PositiveBigIntegerField(default=0)
    refunded_ugx = models.PositiveBigIntegerField(default=0)

    idempotency_key = models.CharField(max_length=255, blank=True)
    request_digest = models.CharField(max_length=64, blank=True)

    provider = models.CharField(max_length=20, blank=True)
    provider_ref = models.TextField(blank=True)
    provider_payload = EncryptedTextField(blank=True)
    payer_phone = EncryptedTextField(blank=True)
    failure_reason = models.CharField(max_length=20, choices=FailureReason, blank=True)
    # When `reconcile_payments` next queries the provider. Null once the provider has decided.
    next_check_at = models.DateTimeField(null=True)

    receipt_no = models.CharField(max_length=120, blank=True)
    reversal_reason = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="payment_amounts_in_order",
                condition=Q(
                    amount_ugx__gt=0,
                    excess_ugx__lte=F("amount_ugx"),
                    refunded_ugx__lte=F("excess_ugx"),
                ),
            ),
            models.CheckConstraint(
                name="payment_settled_at_matches_status",
                condition=Q(status__in=SETTLED_STATUSES, settled_at__isnull=False)
                | (~Q(status__in=SETTLED_STATUSES) & Q(settled_at=None, excess_ugx=0)),
            ),
            models.CheckConstraint(
                name="settled_cash_has_receipt",
                condition=~Q(method=PaymentMethod.CASH, status__in=SETTLED_STATUSES, receipt_no=""),
            ),
            models.UniqueConstraint(
                name="unique_idempotency_key",
                fields=["buyer", "idempotency_key"],
                condition=~Q(idempotency_key=""),
            ),
            models.UniqueConstraint(
                name="unique_provider_ref",
                fields=["provider", "provider_ref"],
                condition=~Q(provider_ref=""),
            ),
            models.UniqueConstraint(
                name="unique_standing_receipt_no",
                fields=["company", "receipt_no"],
                condition=Q(method=PaymentMethod.CASH, status=PaymentStatus.SUCCESS),
            ),
            models.UniqueConstraint(
                name="one_cash_request_per_agreement",
                fields=["agreement"],
                condition=Q(status=PaymentStatus.AWAITING_CASH),
            ),
        ]
        indexes = [
            models.Index(name="payment_by_buyer", fields=["buyer", "created_at", "id"]),
            models.Index(name="payment_by_company", fields=["company", "created_at", "id"]),
            models.Index(
                name="payment_by_status", fields=["company", "status", "created_at", "id"]
            ),
            models.Index(
                name="payment_collections",
                fields=["company", "settled_at"],
                include=["status", "amount_ugx", "excess_ugx"],
            ),
            models.Index(
                name="payment_to_check",
                fields=["next_check_at"],
                condition=Q(next_check_at__isnull=False),
            ),
            models.Index(
                name="payment_in_flight",
                fields=["created_at"],
                condition=Q(status__in=IN_FLIGHT_STATUSES),
            ),
        ]

    @property
    def refund_due_ugx(self) -> int:
        return self.excess_ugx - self.refunded_ugx


class PaymentEvent(BaseModel):
    """One status that a payment entered. Append-only."""

    payment = models.ForeignKey(Payment, models.PROTECT, related_name="events", db_index=False)
    status = models.CharField(max_length=15, choices=PaymentStatus)
    amount_ugx = models.PositiveBigIntegerField()

    class Meta:
        constraints = [
            # The database's own guarantee that a payment is never settled twice.
            models.UniqueConstraint(name="payment_enters_status_once", fields=["payment", "status"])
        ]


class PaymentAllocation(BaseModel):
    """Shillings of a payment applied to an instalment. Append-only: a negative row undoes one."""

    payment = models.ForeignKey(Payment, models.PROTECT, related_name="allocations")
    instalment = models.ForeignKey(Instalment, models.PROTECT, related_name="allocations")
    amount_ugx = models.BigIntegerField()

    class Meta:
        constraints = [
            models.CheckConstraint(name="allocation_not_zero", condition=~Q(amount_ugx=0))
        ]


class PaymentException(BaseModel):
    """A payment that needs an agent's attention. This is a record, not a Python exception."""

    payment = models.ForeignKey(Payment, models.PROTECT, related_name="exceptions", db_index=False)
    company = models.ForeignKey(Company, models.PROTECT, db_index=False)
    kind = models.CharField(max_length=20, choices=ExceptionKind)
    # For a mismatch, the currency and amount that the provider reported.
    reported_amount = models.TextField(blank=True)
    closed_at = models.DateTimeField(null=True)
    note = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_exception_per_kind", fields=["payment", "kind"])
        ]
        indexes = [
            models.Index(name="exception_by_company", fields=["company", "created_at", "id"])
        ]
