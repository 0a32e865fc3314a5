from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from apps.accounts.models import User
from apps.core.encryption import compute_blind_indexes
from apps.core.permissions import Role
from apps.kyc.models import DocumentStatus, KycDocument


def list_documents(*, user: User) -> QuerySet[KycDocument]:
    """Return a reviewer's queue, oldest first, or a buyer's own documents."""
    documents = KycDocument.objects.select_related("user").defer("doc_number")
    if user.role == Role.REVIEWER:
        return documents.filter(status=DocumentStatus.PENDING).order_by("created_at")
    return documents.filter(user=user)


def get_document(*, user: User, document_id: UUID) -> KycDocument:
    documents = KycDocument.objects.select_related("user")
    if user.role != Role.REVIEWER:
        documents = documents.filter(user=user)
    return get_object_or_404(documents, id=document_id)


def is_number_on_other_account(document: KycDocument) -> bool:
    digests = compute_blind_indexes(document.doc_number)
    same_number = KycDocument.objects.filter(doc_number_digest__in=digests)
    return same_number.exclude(user=document.user_id).exists()
