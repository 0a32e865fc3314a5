from functools import partial
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _
from PIL.Image import Image

from apps.accounts.models import KycStatus, User
from apps.audit.models import AuditAction
from apps.audit.services import record_audit_event
from apps.core import media
from apps.core.encryption import compute_blind_indexes
from apps.core.errors import ConflictError
from apps.core.images import encode_image
from apps.kyc import notices
from apps.kyc.models import DocumentStatus, KycDocument
from apps.kyc.selectors import get_document
from apps.notifications.services import notify_reviewers, notify_user
from apps.realtime.events import Resource, publish_change

MAX_IMAGE_SIDE = 2000
IMAGE_QUALITY = 85


def submit_document(
    *,
    buyer: User,
    doc_type: str,
    doc_number: str,
    front_image: Image,
    back_image: Image | None = None,
) -> KycDocument:
    document = KycDocument(
        user=buyer,
        doc_type=doc_type,
        doc_number=doc_number,
        doc_number_digest=compute_blind_indexes(doc_number)[0],
    )
    try:
        document.front_key = _store_image(front_image)
        document.back_key = _store_image(back_image) if back_image else ""
        _enqueue_for_review(document)
    except Exception:
        media.delete_media([document.front_key, document.back_key])
        raise
    return document


def open_document(*, user: User, document_id: UUID) -> KycDocument:
    """Return the document, and log the access when `user` is a reviewer."""
    document = get_document(user=user, document_id=document_id)
    record_audit_event(user, AuditAction.KYC_OPENED, document.id)
    return document


@transaction.atomic
def decide_document(
    *, reviewer: User, document_id: UUID, status: DocumentStatus, reason: str = ""
) -> KycDocument:
    documents = KycDocument.objects.select_for_update(of=["self"]).select_related("user")
    document = get_object_or_404(documents, id=document_id)
    if document.status != DocumentStatus.PENDING:
        raise ConflictError("already_decided", _("This document has already been reviewed."))

    document.save_changes(status=status, rejection_reason=reason, reviewed_by=reviewer)
    document.user.save_changes(kyc_status=KycStatus(status))
    is_approved = status == DocumentStatus.APPROVED
    action = AuditAction.KYC_APPROVED if is_approved else AuditAction.KYC_REJECTED
    record_audit_event(reviewer, action, document.id)
    notify_user(document.user, notices.build_decision_notice(document))
    publish_change(Resource.ACCOUNT, document.user_id, audience_ids=[document.user_id])
    return document


def erase_documents(user: User) -> None:
    """Delete files before rows, so a run that is interrupted is completed by the next one."""
    for document in user.kyc_documents.defer("doc_number"):
        media.delete_media([document.front_key, document.back_key])
        document.delete()


@transaction.atomic
def reencrypt_document(document_id: UUID) -> None:
    """Rewrite a document under the current key. The old files go only after the commit."""
    document = KycDocument.objects.select_for_update().filter(id=document_id).first()
    if document is None:
        return
    transaction.on_commit(partial(media.delete_media, [document.front_key, document.back_key]))
    document.save_changes(
        doc_number=document.doc_number,
        doc_number_digest=compute_blind_indexes(document.doc_number)[0],
        front_key=_store_jpeg(media.read_media(document.front_key)),
        back_key=_store_jpeg(media.read_media(document.back_key)) if document.back_key else "",
    )


@transaction.atomic
def _enqueue_for_review(document: KycDocument) -> None:
    buyer = User.objects.select_for_update(no_key=True).get(id=document.user_id)
    if buyer.kyc_documents.filter(status=DocumentStatus.PENDING).exists():
        raise ConflictError("document_pending", _("You already have a document under review."))
    document.save()
    buyer.save_changes(kyc_status=KycStatus.PENDING)
    notify_reviewers(notices.build_review_notice(document))


def _store_image(image: Image) -> str:
    return _store_jpeg(encode_image(image, max_side=MAX_IMAGE_SIDE, quality=IMAGE_QUALITY))


def _store_jpeg(content: bytes) -> str:
    return media.save_media(content, directory=media.ENCRYPTED_DIRECTORY, extension="jpg")
