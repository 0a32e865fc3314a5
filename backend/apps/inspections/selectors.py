from typing import Any

from django.db.models import QuerySet

from apps.accounts.models import User
from apps.accounts.selectors import build_party_filter
from apps.inspections.models import Inspection


def list_inspections(*, user: User, **filters: Any) -> QuerySet[Inspection]:
    inspections = Inspection.objects.filter(build_party_filter(user), **filters)
    return inspections.select_related("buyer", "company", "vehicle")
