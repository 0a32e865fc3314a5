from typing import Any

from apps.accounts.models import User


def collect_personal_data(*, user: User) -> dict[str, Any]:
    """Return the records about `user`. An agent's company records are not theirs to export."""
    records = {
        "kyc_documents": user.kyc_documents.all(),
        "consultations": user.consultations.select_related("company", "vehicle"),
        "inspections": user.inspections.select_related("company", "vehicle"),
        "agreements": user.agreements.select_related("company"),
        "payments": user.payments.select_related("agreement"),
        "reminders": user.reminders.select_related("agreement"),
        "reviews": user.reviews.all(),
        "notifications": user.notifications.all(),
        "devices": user.devices.all(),
    }
    return {"account": user} | {name: rows.order_by("created_at") for name, rows in records.items()}
