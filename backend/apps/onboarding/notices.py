from django.utils.translation import gettext_lazy as _

from apps.companies.models import Business, Company, VerificationStatus
from apps.notifications.models import NotificationKind
from apps.notifications.services import Notice

STATUS_TEXTS = {
    VerificationStatus.PENDING: (_("Dealer to verify"), _("%(name)s is waiting for verification.")),
    VerificationStatus.VERIFIED: (_("Verified"), _("%(name)s is now verified.")),
    VerificationStatus.REJECTED: (
        _("Verification refused"),
        _("%(name)s was not verified. Reason: %(reason)s"),
    ),
    VerificationStatus.SUSPENDED: (
        _("Suspended"),
        _("%(name)s cannot take new business. Reason: %(reason)s"),
    ),
}


def build_status_notice(business: Business) -> Notice:
    is_company = isinstance(business, Company)
    kind = NotificationKind.COMPANY_STATUS if is_company else NotificationKind.DEALER_STATUS
    title, body = STATUS_TEXTS[VerificationStatus(business.status)]
    values = {"name": business.name, "reason": business.status_reason}
    return Notice(kind, business.id, title, body, values)
