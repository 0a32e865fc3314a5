from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q
from django.shortcuts import get_object_or_404

from apps.accounts.models import User
from apps.companies.models import Company, VerificationStatus
from apps.consultations.selectors import has_completed_consultation
from apps.reviews.models import Review

# A suspended company stays readable, because its borrowers still repay it and may review it.
PUBLIC_STATUSES = [VerificationStatus.VERIFIED, VerificationStatus.SUSPENDED]


@dataclass(frozen=True)
class CompanyProfile:
    company: Company
    can_review: bool
    own_review: Review | None


def get_public_company(*, user: User, company_id: UUID) -> Company:
    companies = Company.objects.filter(Q(status__in=PUBLIC_STATUSES) | Q(id=user.company_id))
    return get_object_or_404(companies.select_related("financing_terms"), id=company_id)


def get_company_profile(*, user: User, company_id: UUID) -> CompanyProfile:
    company = get_public_company(user=user, company_id=company_id)
    can_review = has_completed_consultation(buyer=user, company_id=company_id)
    own_review = company.reviews.filter(user=user).first() if can_review else None
    return CompanyProfile(company, can_review, own_review)
