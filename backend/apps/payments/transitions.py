from typing import Any

from apps.agreements.models import Agreement
from apps.payments.models import Payment, PaymentEvent, PaymentStatus
from apps.realtime.events import Resource, publish_to_parties


def build_payment(agreement: Agreement, **values: Any) -> Payment:
    """Return an unsaved payment on `agreement`; `enter_status` inserts it."""
    return Payment(agreement=agreement, buyer=agreement.buyer, company=agreement.company, **values)


def enter_status(payment: Payment, status: PaymentStatus) -> None:
    """Save `payment` in `status` and append the event. The caller holds the agreement's lock."""
    payment.status = status
    payment.save()
    PaymentEvent.objects.create(payment=payment, status=status, amount_ugx=payment.amount_ugx)
    publish_to_parties(Resource.PAYMENT, payment)
