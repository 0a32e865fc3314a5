from datetime import date

from django.db.models import Case, F, Value, When

from apps.agreements.models import InstalmentStatus


def build_status_expression(today: date) -> Case:
    """Return the one definition of an instalment's status, for reads, payments and the job."""
    return Case(
        When(paid_ugx=F("amount_due_ugx"), then=Value(InstalmentStatus.PAID)),
        When(paid_ugx__gt=0, then=Value(InstalmentStatus.PARTIAL)),
        # The instalments of a cancelled agreement never fall due.
        When(creditor=None, then=Value(InstalmentStatus.UPCOMING)),
        When(due_date__lt=today, then=Value(InstalmentStatus.OVERDUE)),
        When(due_date=today, then=Value(InstalmentStatus.DUE)),
        default=Value(InstalmentStatus.UPCOMING),
    )
