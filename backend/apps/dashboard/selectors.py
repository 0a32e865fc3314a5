from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import models
from django.db.models import Q

from apps.accounts.models import KycStatus, User
from apps.agreements.models import PAYABLE_STATUSES, Agreement
from apps.consultations.models import ConsultationStatus, Offer, OfferStatus
from apps.payments.models import Payment
from apps.vehicles.models import VehicleStatus

RECENT_PAYMENT_COUNT = 5


class FinancingStep(models.TextChoices):
    VERIFY_IDENTITY = "verify_identity"
    AWAIT_VERIFICATION = "await_verification"
    CHOOSE_VEHICLE = "choose_vehicle"
    AWAIT_OFFER = "await_offer"
    ANSWER_OFFER = "answer_offer"
    AWAIT_AGREEMENT = "await_agreement"


@dataclass(frozen=True)
class Progress:
    step: FinancingStep
    consultation_id: UUID | None = None


@dataclass(frozen=True)
class Dashboard:
    kyc_status: str
    agreements: list[Agreement]
    recent_payments: list[Payment]
    # None while the buyer has an agreement to repay.
    progress: Progress | None


def get_dashboard(*, buyer: User, now: datetime) -> Dashboard:
    agreements = buyer.agreements.filter(status__in=PAYABLE_STATUSES)
    payable_agreements = list(agreements.select_related("company").order_by("next_due_date", "id"))
    payments = buyer.payments.defer("payer_phone", "provider_payload").order_by("-created_at")
    return Dashboard(
        kyc_status=buyer.kyc_status,
        agreements=payable_agreements,
        recent_payments=list(payments[:RECENT_PAYMENT_COUNT]),
        progress=None if payable_agreements else _find_progress(buyer, now),
    )


def _find_progress(buyer: User, now: datetime) -> Progress:
    if buyer.kyc_status == KycStatus.PENDING:
        return Progress(FinancingStep.AWAIT_VERIFICATION)
    if buyer.kyc_status != KycStatus.APPROVED:
        return Progress(FinancingStep.VERIFY_IDENTITY)

    open_consultations = buyer.consultations.exclude(status=ConsultationStatus.CLOSED)
    consultation_ids = list(open_consultations.order_by("-created_at").values_list("id", flat=True))
    if not consultation_ids:
        return Progress(FinancingStep.CHOOSE_VEHICLE)

    live_offers = Offer.objects.filter(
        Q(status=OfferStatus.ACCEPTED) | Q(status=OfferStatus.OPEN, expires_at__gt=now),
        consultation__in=consultation_ids,
        vehicle__status=VehicleStatus.LISTED,
    )
    offer = live_offers.order_by("-created_at").first()
    if offer is None:
        return Progress(FinancingStep.AWAIT_OFFER, consultation_ids[0])
    if offer.status == OfferStatus.OPEN:
        return Progress(FinancingStep.ANSWER_OFFER, offer.consultation_id)
    return Progress(FinancingStep.AWAIT_AGREEMENT, offer.consultation_id)
