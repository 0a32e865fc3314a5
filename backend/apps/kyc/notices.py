from django.utils.translation import gettext_lazy as _

from apps.kyc.models import DocumentStatus, KycDocument
from apps.notifications.models import NotificationKind
from apps.notifications.services import Notice


def build_review_notice(document: KycDocument) -> Notice:
    return Notice(
        NotificationKind.KYC_REVIEW,
        document.id,
        _("Document to review"),
        _("A buyer has sent an identity document."),
    )


def build_decision_notice(document: KycDocument) -> Notice:
    if document.status == DocumentStatus.APPROVED:
        title = _("Your identity is approved")
        body = _("You can now request consultations and inspections.")
    else:
        title = _("Your document was rejected")
        body = _("Please send it again. Reason: %(reason)s")
    values = {"reason": document.rejection_reason}
    return Notice(NotificationKind.KYC_STATUS, document.id, title, body, values)
