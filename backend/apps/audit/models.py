from django.db import models

from apps.accounts.models import User
from apps.companies.models import Company
from apps.core.models import BaseModel


class AuditAction(models.TextChoices):
    KYC_OPENED = "kyc_opened"
    KYC_APPROVED = "kyc_approved"
    KYC_REJECTED = "kyc_rejected"
    COMPANY_CREATED = "company_created"
    COMPANY_UPDATED = "company_updated"
    DEALER_CREATED = "dealer_created"
    BUSINESS_VERIFIED = "business_verified"
    BUSINESS_REJECTED = "business_rejected"
    BUSINESS_SUSPENDED = "business_suspended"
    AGENT_ADDED = "agent_added"
    AGENT_REMOVED = "agent_removed"
    TERMS_PUBLISHED = "terms_published"
    VEHICLE_CREATED = "vehicle_created"
    VEHICLE_UPDATED = "vehicle_updated"
    VEHICLE_DELETED = "vehicle_deleted"
    PHOTOS_CHANGED = "photos_changed"
    CONSULTATION_REPLIED = "consultation_replied"
    CONSULTATION_CLOSED = "consultation_closed"
    CONSULTATION_DECLINED = "consultation_declined"
    OFFER_MADE = "offer_made"
    INSPECTION_CONFIRMED = "inspection_confirmed"
    INSPECTION_RESCHEDULED = "inspection_rescheduled"
    INSPECTION_DONE = "inspection_done"
    INSPECTION_CANCELLED = "inspection_cancelled"
    AGREEMENT_CREATED = "agreement_created"
    AGREEMENT_CANCELLED = "agreement_cancelled"
    AGREEMENT_DEFAULTED = "agreement_defaulted"
    HANDOVER_RECORDED = "handover_recorded"
    CASH_RECORDED = "cash_recorded"
    CASH_REVERSED = "cash_reversed"
    EXCEPTION_CLOSED = "exception_closed"
    COLLECTIONS_EXPORTED = "collections_exported"
    LOAN_BOOK_EXPORTED = "loan_book_exported"


class AuditEvent(BaseModel):
    """A staff action. Append-only, so it must never hold a buyer's name or free text."""

    actor = models.ForeignKey(User, models.PROTECT, related_name="audit_events")
    # Null for the platform's log, which holds the reviewers' actions.
    company = models.ForeignKey(Company, models.PROTECT, null=True, db_index=False)
    action = models.CharField(max_length=30, choices=AuditAction)
    target_id = models.UUIDField()
    target_label = models.CharField(max_length=150, blank=True)

    class Meta:
        indexes = [models.Index(name="audit_by_company", fields=["company", "created_at", "id"])]
