from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.accounts.rules import require_approved_kyc
from apps.audit.models import AuditAction
from apps.audit.services import record_audit_event
from apps.companies.models import Company
from apps.companies.rules import require_verified
from apps.consultations import notices
from apps.consultations.models import (
    Consultation,
    ConsultationMessage,
    ConsultationStatus,
    ContactChannel,
    OfferStatus,
)
from apps.consultations.selectors import list_consultations
from apps.core.errors import ConflictError, DomainError
from apps.core.permissions import Role
from apps.notifications.services import notify_agents, notify_user
from apps.realtime.events import Resource, publish_to_parties
from apps.vehicles.rules import require_available


@transaction.atomic
def create_consultation(
    *,
    buyer: User,
    company_id: UUID,
    message: str,
    channel: str,
    vehicle_id: UUID | None = None,
    budget_ugx: int | None = None,
) -> Consultation:
    require_approved_kyc(buyer)
    company = get_object_or_404(Company, id=company_id)
    require_verified(company)
    vehicle = None
    if vehicle_id:
        vehicle = get_object_or_404(company.vehicles.select_related("dealer"), id=vehicle_id)
        require_available(vehicle)
    if channel != ContactChannel.IN_APP and not buyer.phone:
        error_message = _("Add your phone number in Settings, or choose a reply in the app.")
        raise DomainError("phone_required", error_message, field="channel")

    consultation = Consultation.objects.create(
        buyer=buyer,
        company=company,
        vehicle=vehicle,
        message=message,
        channel=channel,
        budget_ugx=budget_ugx,
    )
    notify_agents(company.id, notices.build_request_notice(consultation))
    publish_to_parties(Resource.CONSULTATION, consultation)
    return consultation


@transaction.atomic
def add_message(*, author: User, consultation_id: UUID, body: str) -> ConsultationMessage:
    consultation = lock_open_consultation(user=author, consultation_id=consultation_id)
    message = consultation.messages.create(author_role=author.role, body=body)
    if author.role == Role.AGENT:
        mark_replied(consultation, reply=body)
        record_audit_event(author, AuditAction.CONSULTATION_REPLIED, consultation.id)
        notify_user(consultation.buyer, notices.build_reply_notice(consultation))
    elif not consultation.needs_reply:
        consultation.save_changes(needs_reply=True)
        notify_agents(consultation.company_id, notices.build_request_notice(consultation))
    publish_to_parties(Resource.CONSULTATION, consultation)
    return message


@transaction.atomic
def close_consultation(*, user: User, consultation_id: UUID) -> Consultation:
    consultation = lock_open_consultation(user=user, consultation_id=consultation_id)
    _mark_closed(consultation)
    record_audit_event(user, AuditAction.CONSULTATION_CLOSED, consultation.id)
    return consultation


@transaction.atomic
def decline_consultation(*, agent: User, consultation_id: UUID, reason: str) -> Consultation:
    """Close with `reason`. That counts as a reply, so the buyer can review the company."""
    consultation = lock_open_consultation(user=agent, consultation_id=consultation_id)
    mark_replied(consultation, reply=reason)
    _mark_closed(consultation, decline_reason=reason)
    record_audit_event(agent, AuditAction.CONSULTATION_DECLINED, consultation.id)
    notify_user(consultation.buyer, notices.build_decline_notice(consultation))
    return consultation


def lock_open_consultation(*, user: User, consultation_id: UUID) -> Consultation:
    consultations = list_consultations(user=user).select_for_update(of=["self"])
    consultation = get_object_or_404(consultations, id=consultation_id)
    if consultation.status == ConsultationStatus.CLOSED:
        raise ConflictError("consultation_closed", _("This consultation is closed."))
    return consultation


def mark_replied(consultation: Consultation, *, reply: str) -> None:
    consultation.save_changes(
        status=ConsultationStatus.REPLIED, reply=reply, replied_at=timezone.now(), needs_reply=False
    )


def withdraw_open_offer(consultation: Consultation) -> None:
    consultation.offers.filter(status=OfferStatus.OPEN).update(status=OfferStatus.WITHDRAWN)


def _mark_closed(consultation: Consultation, decline_reason: str = "") -> None:
    consultation.save_changes(
        status=ConsultationStatus.CLOSED, needs_reply=False, decline_reason=decline_reason
    )
    withdraw_open_offer(consultation)
    publish_to_parties(Resource.CONSULTATION, consultation)
