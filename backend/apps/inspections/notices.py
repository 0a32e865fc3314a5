from django.utils.translation import gettext_lazy as _

from apps.core.formatting import format_datetime
from apps.inspections.models import Inspection, InspectionStatus
from apps.notifications.models import NotificationKind
from apps.notifications.services import Notice

TITLES = {
    InspectionStatus.REQUESTED: _("Inspection requested"),
    InspectionStatus.CONFIRMED: _("Inspection confirmed"),
    InspectionStatus.RESCHEDULED: _("New inspection time proposed"),
    InspectionStatus.DONE: _("Inspection done"),
    InspectionStatus.CANCELLED: _("Inspection cancelled"),
}


def build_status_notice(inspection: Inspection) -> Notice:
    return Notice(
        NotificationKind.INSPECTION,
        inspection.id,
        TITLES[InspectionStatus(inspection.status)],
        "%(vehicle)s, %(time)s",
        {"vehicle": inspection.vehicle.name, "time": format_datetime(inspection.scheduled_at)},
    )
