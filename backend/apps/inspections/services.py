from datetime import datetime
from uuid import UUID

from django.db import IntegrityError, transaction
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext_lazy as _

from apps.accounts.models import User
from apps.accounts.rules import require_approved_kyc
from apps.audit.models import AuditAction
from apps.audit.services import record_audit_event
from apps.core.errors import ConflictError
from apps.core.permissions import Role
from apps.inspections.models import Inspection, InspectionStatus
from apps.inspections.notices import build_status_notice
from apps.inspections.selectors import list_inspections
from apps.inspections.transitions import list_next_statuses
from apps.notifications.services import notify_agents, notify_user
from apps.realtime.events import Resource, publish_to_parties
from apps.vehicles.rules import require_available
from apps.vehicles.selectors import get_vehicle

AUDIT_ACTIONS = {
    InspectionStatus.CONFIRMED: AuditAction.INSPECTION_CONFIRMED,
    InspectionStatus.RESCHEDULED: AuditAction.INSPECTION_RESCHEDULED,
    InspectionStatus.DONE: AuditAction.INSPECTION_DONE,
    InspectionStatus.CANCELLED: AuditAction.INSPECTION_CANCELLED,
}
REFUSAL_MESSAGES = {
    InspectionStatus.REQUESTED: _("The company has not confirmed this inspection yet."),
    InspectionStatus.CONFIRMED: _("This inspection is already confirmed."),
    InspectionStatus.RESCHEDULED: _("The buyer has not accepted the new time yet."),
    InspectionStatus.DONE: _("This inspection is already done."),
    InspectionStatus.CANCELLED: _("This inspection was cancelled."),
}


@transaction.atomic
def request_inspection(
    *, buyer: User, vehicle_id: UUID, scheduled_at: datetime, location_note: str = ""
) -> Inspection:
    require_approved_kyc(buyer)
    vehicle = get_vehicle(user=buyer, vehicle_id=vehicle_id)
    require_available(vehicle)
    try:
        inspection = Inspection.objects.create(
            buyer=buyer,
            company=vehicle.company,
            vehicle=vehicle,
            scheduled_at=scheduled_at,
            location_note=location_note,
        )
    except IntegrityError:
        message = _("You already have an open inspection for this vehicle.")
        raise ConflictError("inspection_exists", str(message)) from None
    _notify_other_party(buyer, inspection)
    return inspection


@transaction.atomic
def change_inspection_status(
    *,
    user: User,
    inspection_id: UUID,
    status: InspectionStatus,
    scheduled_at: datetime | None = None,
) -> Inspection:
    inspections = list_inspections(user=user).select_for_update(of=["self"])
    inspection = get_object_or_404(inspections, id=inspection_id)
    if status not in list_next_statuses(role=user.role, status=inspection.status):
        message = REFUSAL_MESSAGES[InspectionStatus(inspection.status)]
        raise ConflictError("invalid_status_change", str(message))

    inspection.save_changes(status=status, scheduled_at=scheduled_at or inspection.scheduled_at)
    record_audit_event(user, AUDIT_ACTIONS[status], inspection.id, inspection.vehicle.name)
    _notify_other_party(user, inspection)
    return inspection


def _notify_other_party(actor: User, inspection: Inspection) -> None:
    if actor.role == Role.BUYER:
        notify_agents(inspection.company_id, build_status_notice(inspection))
    else:
        notify_user(inspection.buyer, build_status_notice(inspection))
    publish_to_parties(Resource.INSPECTION, inspection)
