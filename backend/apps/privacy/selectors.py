from typing import Any

from django.db.models import Prefetch

from apps.accounts.models import User
from apps.agreements.models import Instalment


def collect_personal_data(*, user: User) -> dict[str, Any]:
    """Return the records about `user`. An agent's company records are not theirs to export."""
    consultations = user.consultations.select_related("company", "vehicle")
    schedules = Prefetch("instalments", Instalment.objects.order_by("number"))
    records = {
        "kyc_documents": user.kyc_documents.all(),
        "consultations": consultations.prefetch_related("messages", "offers"),
        "inspections": user.inspections.select_related("company", "vehicle"),
        "agreements": user.agreements.select_related("company").prefetch_related(schedules),
        "payments": user.payments.select_related("agreement"),
        "reminders": user.reminders.select_related("agreement"),
        "reviews": user.reviews.all(),
        "notifications": user.notifications.all(),
        "devices": user.devices.all(),
    }
    return {"account": user} | {name: rows.order_by("created_at") for name, rows in records.items()}
