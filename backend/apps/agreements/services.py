from datetime import date
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.translation import gettext as _

from apps.accounts.models import KycStatus, User
from apps.agreements.models import Agreement, AgreementStatus, Instalment
from apps.agreements.notices import build_status_notice
from apps.agreements.selectors import list_applicants, lock_agreement
from apps.agreements.standing import calculate_standing
from apps.audit.models import AuditAction
from apps.audit.services import record_audit_event
from apps.core.errors import ConflictError
from apps.notifications.services import notify_user
from apps.quotes.schedule import calculate_schedule
from apps.realtime.events import Resource, publish_to_parties
from apps.vehicles.models import VehicleStatus
from apps.vehicles.rules import require_available
from apps.vehicles.selectors import lock_company_vehicle
from apps.vehicles.services import set_vehicle_status


@transaction.atomic
def create_agreement(
    *,
    agent: User,
    buyer_id: UUID,
    vehicle_id: UUID,
    principal_ugx: int,
    annual_rate_pct: Decimal,
    term_months: int,
    start_date: date,
    deposit_ugx: int = 0,
) -> Agreement:
    # The buyer's lock keeps `erase_due_accounts` from erasing them during this transaction.
    applicants = list_applicants(agent=agent).select_for_update(no_key=True)
    buyer = get_object_or_404(applicants, id=buyer_id)
    if buyer.kyc_status != KycStatus.APPROVED:
        message = _("This buyer's identity is not approved.")
        raise ConflictError("kyc_required", message, field="buyer_id")
    vehicle = lock_company_vehicle(agent=agent, vehicle_id=vehicle_id)
    require_available(vehicle)

    schedule = calculate_schedule(
        principal_ugx=principal_ugx,
        annual_rate_pct=annual_rate_pct,
        term_months=term_months,
        start_date=start_date,
    )
    agreement = Agreement.objects.create(
        buyer=buyer,
        company=vehicle.company,
        vehicle=vehicle,
        vehicle_name=vehicle.name,
        created_by=agent,
        principal_ugx=principal_ugx,
        deposit_ugx=deposit_ugx,
        annual_rate_pct=annual_rate_pct,
        term_months=term_months,
        start_date=start_date,
        instalment_ugx=schedule.instalment_ugx,
        total_repayable_ugx=schedule.total_repayable_ugx,
        next_due_date=schedule.instalments[0].due_date,
    )
    Instalment.objects.bulk_create(
        Instalment(agreement_id=agreement.id, creditor_id=vehicle.company_id, **vars(row))
        for row in schedule.instalments
    )
    set_vehicle_status(vehicle.id, VehicleStatus.RESERVED)
    # The agreement is the company's answer to the buyer's consultations about this vehicle.
    buyer.consultations.filter(vehicle=vehicle).update(needs_reply=False)
    _announce_status(agreement, agent, AuditAction.AGREEMENT_CREATED)
    return agreement


@transaction.atomic
def record_handover(*, agent: User, agreement_id: UUID) -> Agreement:
    agreement = lock_agreement(agreement_id, party=agent)
    require_not_cancelled(agreement)
    if agreement.handed_over_at:
        raise ConflictError("already_handed_over", _("The handover is already recorded."))
    agreement.save_changes(handed_over_at=timezone.now())
    set_vehicle_status(agreement.vehicle_id, VehicleStatus.SOLD)
    record_audit_event(agent, AuditAction.HANDOVER_RECORDED, agreement.id, agreement.reference)
    publish_to_parties(Resource.AGREEMENT, agreement)
    return agreement


@transaction.atomic
def mark_defaulted(*, agent: User, agreement_id: UUID, reason: str) -> Agreement:
    agreement = lock_agreement(agreement_id, party=agent)
    if not calculate_standing(agreement, today=timezone.localdate()).can_default:
        message = _("Only an active agreement that is 90 days overdue can be marked defaulted.")
        raise ConflictError("not_in_default", message)
    agreement.save_changes(status=AgreementStatus.DEFAULTED, status_reason=reason)
    _announce_status(agreement, agent, AuditAction.AGREEMENT_DEFAULTED)
    return agreement


def mark_cancelled(agreement: Agreement, *, agent: User, reason: str) -> None:
    """Cancel a locked agreement whose payments the caller has checked, and relist its vehicle."""
    require_not_cancelled(agreement)
    agreement.save_changes(
        status=AgreementStatus.CANCELLED, status_reason=reason, next_due_date=None
    )
    agreement.instalments.update(creditor=None)
    set_vehicle_status(agreement.vehicle_id, VehicleStatus.LISTED)
    _announce_status(agreement, agent, AuditAction.AGREEMENT_CANCELLED)


def require_not_cancelled(agreement: Agreement) -> None:
    if agreement.status == AgreementStatus.CANCELLED:
        raise ConflictError("agreement_cancelled", _("This agreement was cancelled."))


def require_payable(agreement: Agreement) -> None:
    require_not_cancelled(agreement)
    if not agreement.is_payable:
        raise ConflictError("agreement_completed", _("This agreement is fully paid."))


def _announce_status(agreement: Agreement, agent: User, action: AuditAction) -> None:
    record_audit_event(agent, action, agreement.id, agreement.reference)
    notify_user(agreement.buyer, build_status_notice(agreement))
    publish_to_parties(Resource.AGREEMENT, agreement)
