from django.utils.translation import gettext_lazy as _

from apps.consultations.models import Consultation, Offer, OfferStatus
from apps.core.formatting import format_ugx
from apps.notifications.models import NotificationKind
from apps.notifications.services import Notice


def build_request_notice(consultation: Consultation) -> Notice:
    return Notice(
        NotificationKind.CONSULTATION_REQUEST,
        consultation.id,
        _("Consultation to answer"),
        _("A buyer is waiting for your reply."),
    )


def build_reply_notice(consultation: Consultation) -> Notice:
    return Notice(
        NotificationKind.CONSULTATION_REPLY,
        consultation.id,
        _("New reply"),
        _("%(company)s has replied to your consultation."),
        {"company": consultation.company.name},
    )


def build_decline_notice(consultation: Consultation) -> Notice:
    return Notice(
        NotificationKind.CONSULTATION_REPLY,
        consultation.id,
        _("Request declined"),
        _("%(company)s has declined your request. Reason: %(reason)s"),
        {"company": consultation.company.name, "reason": consultation.decline_reason},
    )


def build_offer_notice(offer: Offer) -> Notice:
    return Notice(
        NotificationKind.CONSULTATION_REPLY,
        offer.consultation_id,
        _("You have an offer"),
        _("%(vehicle)s for %(amount)s a month. See the full cost before you accept."),
        {"vehicle": offer.vehicle.name, "amount": format_ugx(offer.cost.instalment_ugx)},
    )


def build_offer_answer_notice(offer: Offer) -> Notice:
    if offer.status == OfferStatus.ACCEPTED:
        title = _("Offer accepted")
        body = _("Your offer for %(vehicle)s was accepted. Create the agreement.")
    else:
        title = _("Offer declined")
        body = _("Your offer for %(vehicle)s was declined.")
    values = {"vehicle": offer.vehicle.name}
    return Notice(NotificationKind.CONSULTATION_REQUEST, offer.consultation_id, title, body, values)
