from django.utils.translation import gettext as _

from apps.companies.models import Business
from apps.core.errors import ConflictError


def require_verified(business: Business) -> None:
    if not business.verified:
        raise ConflictError(
            "not_verified",
            _("%(name)s is not verified, so it cannot take new business.")
            % {"name": business.name},
        )
