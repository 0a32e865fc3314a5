from django.db import models
from django.db.models import Q

from apps.accounts.models import User
from apps.companies.models import Company
from apps.core.models import BaseModel


class Review(BaseModel):
    user = models.ForeignKey(User, models.PROTECT, related_name="reviews", db_index=False)
    company = models.ForeignKey(Company, models.PROTECT, related_name="reviews", db_index=False)
    stars = models.PositiveSmallIntegerField()
    comment = models.CharField(max_length=500, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_review_per_user", fields=["user", "company"]),
            models.CheckConstraint(name="review_stars_range", condition=Q(stars__range=(1, 5))),
        ]
        indexes = [models.Index(name="review_by_company", fields=["company", "created_at", "id"])]
