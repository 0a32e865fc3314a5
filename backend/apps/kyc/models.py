from django.db import models
from django.db.models import Q

from apps.accounts.models import User
from apps.core.encryption import EncryptedTextField
from apps.core.models import BaseModel


class DocumentType(models.TextChoices):
    NATIONAL_ID = "national_id"
    DRIVING_LICENCE = "driving_licence"
    PASSPORT = "passport"


class DocumentStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class KycDocument(BaseModel):
    user = models.ForeignKey(User, models.PROTECT, related_name="kyc_documents")
    doc_type = models.CharField(max_length=20, choices=DocumentType)
    doc_number = EncryptedTextField()
    # A blind index: finds the same number on another account without decrypting.
    doc_number_digest = models.CharField(max_length=64, db_index=True)
    front_key = models.CharField(max_length=100)
    back_key = models.CharField(max_length=100, blank=True)
    status = models.CharField(max_length=10, choices=DocumentStatus, default=DocumentStatus.PENDING)
    rejection_reason = models.TextField(blank=True)
    reviewed_by = models.ForeignKey(User, models.PROTECT, null=True, related_name="kyc_reviews")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_pending_document_per_user",
                fields=["user"],
                condition=Q(status=DocumentStatus.PENDING),
            )
        ]
        indexes = [
            models.Index(
                name="kyc_review_queue",
                fields=["created_at", "id"],
                condition=Q(status=DocumentStatus.PENDING),
            )
        ]
