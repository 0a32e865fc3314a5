from uuid import UUID

from django.db import transaction
from django.db.models import Avg, Count, DecimalField
from django.db.models.functions import Round
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.companies.models import Company
from apps.consultations.selectors import has_completed_consultation
from apps.core.errors import ForbiddenError
from apps.reviews.models import Review


@transaction.atomic
def save_review(
    *, buyer: User, company_id: UUID, stars: int, comment: str = ""
) -> tuple[Review, bool]:
    """Create the buyer's review or edit their earlier one. Returns it and whether it is new."""
    company = _lock_company(company_id)
    if not has_completed_consultation(buyer=buyer, company_id=company_id):
        raise ForbiddenError(
            "review_not_allowed",
            _("You can review a company after you complete a consultation with it."),
        )
    review, is_new = Review.objects.update_or_create(
        user=buyer, company=company, defaults={"stars": stars, "comment": comment}
    )
    _update_rating(company)
    return review, is_new


def erase_reviews(user: User) -> None:
    for review in user.reviews.order_by("company_id"):
        company = _lock_company(review.company_id)
        review.delete()
        _update_rating(company)


def _lock_company(company_id: UUID) -> Company:
    return get_object_or_404(Company.objects.select_for_update(no_key=True), id=company_id)


def _update_rating(company: Company) -> None:
    rating = company.reviews.aggregate(
        rating_avg=Round(Avg("stars", output_field=DecimalField()), precision=1),
        rating_count=Count("*"),
    )
    company.save_changes(**rating)
