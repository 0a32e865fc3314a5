from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.audit.models import AuditAction
from apps.audit.services import record_audit_event
from apps.consultations import notices, services
from apps.consultations.models import Offer, OfferStatus
from apps.core.errors import ConflictError
from apps.notifications.services import notify_agents, notify_user
from apps.realtime.events import Resource, publish_to_parties
from apps.vehicles.rules import require_available
from apps.vehicles.selectors import list_company_vehicles

OFFER_LIFETIME = timedelta(days=14)


@transaction.atomic
def make_offer(*, agent: User, consultation_id: UUID, vehicle_id: UUID, **terms: Any) -> Offer:
    """Add an offer to the thread, replacing any that is still open."""
    consultation = services.lock_open_consultation(user=agent, consultation_id=consultation_id)
    vehicle = get_object_or_404(list_company_vehicles(agent=agent), id=vehicle_id)
    require_available(vehicle)

    services.withdraw_open_offer(consultation)
    offer = consultation.offers.create(
        vehicle=vehicle, expires_at=timezone.now() + OFFER_LIFETIME, **terms
    )
    services.mark_replied(consultation, reply=consultation.reply)
    record_audit_event(agent, AuditAction.OFFER_MADE, consultation.id, vehicle.name)
    notify_user(consultation.buyer, notices.build_offer_notice(offer))
    publish_to_parties(Resource.CONSULTATION, consultation)
    return offer


@transaction.atomic
def answer_offer(
    *, buyer: User, consultation_id: UUID, offer_id: UUID, status: OfferStatus
) -> Offer:
    consultation = services.lock_open_consultation(user=buyer, consultation_id=consultation_id)
    offers = consultation.offers.select_related("vehicle__company", "vehicle__dealer")
    offer = get_object_or_404(offers, id=offer_id)
    if offer.current_status == OfferStatus.EXPIRED:
        raise ConflictError("offer_expired", _("This offer has expired. Ask for a new one."))
    if offer.current_status != OfferStatus.OPEN:
        raise ConflictError("offer_not_open", _("This offer is no longer open."))
    if status == OfferStatus.ACCEPTED:
        require_available(offer.vehicle)

    offer.save_changes(status=status)
    consultation.save_changes(needs_reply=True)
    notify_agents(consultation.company_id, notices.build_offer_answer_notice(offer))
    publish_to_parties(Resource.CONSULTATION, consultation)
    return offer
