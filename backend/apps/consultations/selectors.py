from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from apps.accounts.models import User
from apps.accounts.selectors import build_party_filter
from apps.consultations.models import Consultation, ConsultationStatus


def list_consultations(*, user: User, **filters: Any) -> QuerySet[Consultation]:
    consultations = Consultation.objects.filter(build_party_filter(user), **filters)
    return consultations.select_related("buyer", "company", "vehicle")


def get_consultation(*, user: User, consultation_id: UUID) -> Consultation:
    return get_object_or_404(list_consultations(user=user), id=consultation_id)


def has_completed_consultation(*, buyer: User, company_id: UUID) -> bool:
    """A consultation is completed when it is closed and the company has replied in it."""
    return buyer.consultations.filter(
        company=company_id, status=ConsultationStatus.CLOSED, replied_at__isnull=False
    ).exists()
