from django.utils.translation import gettext as _

from apps.accounts.models import KycStatus, User
from apps.core.errors import ForbiddenError


def require_approved_kyc(buyer: User) -> None:
    if buyer.kyc_status != KycStatus.APPROVED:
        raise ForbiddenError("kyc_required", _("Verify your identity first."))
