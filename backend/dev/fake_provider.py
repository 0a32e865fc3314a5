from typing import Any
from uuid import UUID

from django.db.models import F
from django.test import RequestFactory

from apps.gateways.payments import (
    ChargeOutcome,
    ChargeResult,
    ChargeState,
    ChargeStatus,
    FailureReason,
    PaymentProvider,
)
from apps.gateways.transport import get_text
from apps.payments.models import Payment
from apps.payments.views import ProviderCallbackView
from dev.models import FakeCharge, FakeChargeStatus

NO_WALLET_SUFFIX = "000404"
CHARGE_STATES = {
    FakeChargeStatus.PENDING: ChargeState.PENDING,
    FakeChargeStatus.SUCCESS: ChargeState.SUCCEEDED,
    FakeChargeStatus.FAILED: ChargeState.FAILED,
}


class FakeProvider(PaymentProvider):
    """Accepts a charge and leaves it pending until `decide_charge` is called."""

    def charge(self, phone: str, amount_ugx: int, reference: UUID) -> ChargeResult:
        if phone.endswith(NO_WALLET_SUFFIX):
            return ChargeResult(ChargeOutcome.REFUSED, FailureReason.NO_WALLET)
        charge, _ = FakeCharge.objects.get_or_create({"amount_ugx": amount_ugx}, id=reference)
        charge.save_changes(request_count=F("request_count") + 1)
        return ChargeResult(ChargeOutcome.ACCEPTED)

    def fetch_status(self, reference: UUID) -> ChargeStatus:
        charge = FakeCharge.objects.filter(id=reference).first()
        if charge is None:
            return ChargeStatus(ChargeState.NOT_FOUND)
        return ChargeStatus(
            state=CHARGE_STATES[FakeChargeStatus(charge.status)],
            provider_ref=str(reference.int)[-14:],
            amount=str(charge.amount_ugx),
            currency=self.currency,
            failure_reason=FailureReason.DECLINED,
            payload=f"status={charge.status}",
        )

    def read_callback_reference(self, body: Any) -> str:
        return get_text(body, "externalId")


def decide_charge(
    payment: Payment, *, status: str, amount_ugx: int | None = None, send_callback: bool = True
) -> None:
    """Record what the payer did, and optionally deliver it to the real callback view."""
    reported_ugx = payment.amount_ugx if amount_ugx is None else amount_ugx
    FakeCharge.objects.update_or_create(
        id=payment.id, defaults={"status": status, "amount_ugx": reported_ugx}
    )
    if send_callback:
        request = RequestFactory().post(
            f"/providers/{payment.provider}/callback",
            {"externalId": str(payment.id), "status": status},
            content_type="application/json",
        )
        ProviderCallbackView.as_view()(request, name=payment.provider)
