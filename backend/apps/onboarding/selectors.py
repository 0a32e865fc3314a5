from django.db.models import QuerySet

from apps.accounts.models import User
from apps.companies.models import Company, Dealer, VerificationStatus
from apps.core.permissions import Role


def list_companies(*, user: User) -> QuerySet[Company]:
    """Return every company for a reviewer, an agent's own, and the verified ones for a buyer."""
    if user.role == Role.REVIEWER:
        return Company.objects.all()
    if user.role == Role.AGENT:
        return Company.objects.filter(agents=user)
    return Company.objects.filter(status=VerificationStatus.VERIFIED)


def list_dealers(*, staff_user: User) -> QuerySet[Dealer]:
    dealers = Dealer.objects.select_related("company")
    if staff_user.role == Role.REVIEWER:
        return dealers
    return dealers.filter(company=staff_user.company_id)
