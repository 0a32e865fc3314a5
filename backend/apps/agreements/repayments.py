"""The only code that changes a balance. The caller holds the agreement's lock."""

from collections.abc import Iterable
from uuid import UUID

from django.db.models import F
from django.utils import timezone

from apps.agreements.models import UNPAID, Agreement, AgreementStatus, Instalment
from apps.agreements.notices import build_status_notice
from apps.agreements.statuses import build_status_expression
from apps.notifications.services import notify_user
from apps.realtime.events import Resource, publish_to_parties
from apps.vehicles.models import VehicleStatus
from apps.vehicles.services import set_vehicle_status

# Instalment id to the shillings applied to it.
Allocation = dict[UUID, int]


def apply_repayment(agreement: Agreement, amount_ugx: int) -> Allocation:
    """Apply `amount_ugx` oldest first. Money above the balance is left out of the result."""
    if not agreement.is_payable:
        return {}
    instalments = list(agreement.instalments.filter(UNPAID).order_by("number"))
    allocation = _allocate_oldest_first(instalments, amount_ugx)
    _save_instalments([item for item in instalments if item.id in allocation])
    _save_balance(agreement, instalments)
    return allocation


def reapply_repayments(agreement: Agreement, amounts_ugx: Iterable[int]) -> list[Allocation]:
    """Rebuild the balance as if only `amounts_ugx` had been paid, in that order."""
    instalments = list(agreement.instalments.order_by("number"))
    for instalment in instalments:
        instalment.paid_ugx = 0
    allocations = [_allocate_oldest_first(instalments, amount_ugx) for amount_ugx in amounts_ugx]
    _save_instalments(instalments)
    _save_balance(agreement, instalments)
    return allocations


def _allocate_oldest_first(instalments: list[Instalment], amount_ugx: int) -> Allocation:
    allocation = {}
    for instalment in instalments:
        if applied_ugx := min(amount_ugx, instalment.unpaid_ugx):
            allocation[instalment.id] = applied_ugx
            instalment.paid_ugx += applied_ugx
            amount_ugx -= applied_ugx
    return allocation


def _save_instalments(instalments: list[Instalment]) -> None:
    """Write `paid_ugx` and `status`. Oldest-first order leaves at most one instalment part-paid."""
    paid_ids = [item.id for item in instalments if item.unpaid_ugx == 0]
    unpaid_ids = [item.id for item in instalments if item.paid_ugx == 0]
    if paid_ids:
        Instalment.objects.filter(id__in=paid_ids).update(paid_ugx=F("amount_due_ugx"))
    if unpaid_ids:
        Instalment.objects.filter(id__in=unpaid_ids).update(paid_ugx=0)
    for instalment in instalments:
        if instalment.paid_ugx and instalment.unpaid_ugx:
            instalment.save(update_fields=["paid_ugx"])
    Instalment.objects.filter(id__in=[item.id for item in instalments]).update(
        status=build_status_expression(timezone.localdate())
    )


def _save_balance(agreement: Agreement, instalments: list[Instalment]) -> None:
    """Derive the agreement's state from `instalments`, which include every unpaid one."""
    unpaid_instalments = [item for item in instalments if item.unpaid_ugx]
    next_due_date = unpaid_instalments[0].due_date if unpaid_instalments else None
    was_completed = agreement.status == AgreementStatus.COMPLETED
    if next_due_date is None:
        status = AgreementStatus.COMPLETED
    elif agreement.status == AgreementStatus.DEFAULTED and next_due_date < timezone.localdate():
        status = AgreementStatus.DEFAULTED
    else:
        status = AgreementStatus.ACTIVE

    agreement.save_changes(
        paid_ugx=agreement.total_repayable_ugx - sum(item.unpaid_ugx for item in instalments),
        next_due_date=next_due_date,
        status=status,
        status_reason=agreement.status_reason if status == AgreementStatus.DEFAULTED else "",
    )
    is_completed = status == AgreementStatus.COMPLETED
    if is_completed and not was_completed:
        set_vehicle_status(agreement.vehicle_id, VehicleStatus.SOLD)
        notify_user(agreement.buyer, build_status_notice(agreement))
    elif was_completed and not is_completed and agreement.handed_over_at is None:
        set_vehicle_status(agreement.vehicle_id, VehicleStatus.RESERVED)
    publish_to_parties(Resource.AGREEMENT, agreement)
