"""Which methods and amounts an agreement accepts."""

from dataclasses import dataclass

from django.conf import settings
from django.db.models import Sum
from django.utils.translation import gettext as _

from apps.agreements.models import Agreement
from apps.agreements.services import require_payable
from apps.core.errors import ConflictError, DomainError
from apps.core.formatting import format_ugx
from apps.gateways import payments as gateway
from apps.payments.models import IN_FLIGHT_STATUSES, Payment, PaymentMethod, PaymentStatus

MIN_PAYMENT_UGX = 1_000


@dataclass(frozen=True)
class PaymentOptions:
    methods: list[PaymentMethod]
    min_ugx: int
    mobile_money_max_ugx: int
    open_payments: list[Payment]


def get_payment_options(agreement: Agreement) -> PaymentOptions:
    open_statuses = [*IN_FLIGHT_STATUSES, PaymentStatus.AWAITING_CASH]
    return PaymentOptions(
        methods=list_offered_methods(),
        min_ugx=_get_min_payment(agreement),
        mobile_money_max_ugx=settings.MOBILE_MONEY_MAX_UGX,
        open_payments=list(agreement.payments.filter(status__in=open_statuses)),
    )


def list_offered_methods() -> list[PaymentMethod]:
    is_offered = {
        PaymentMethod.MOBILE_MONEY: bool(gateway.list_mobile_money_providers()),
        PaymentMethod.FINFLO: gateway.FINFLO in settings.PAYMENT_PROVIDERS,
        PaymentMethod.CASH: True,
    }
    return [method for method in PaymentMethod if is_offered[method]]


def choose_provider(*, method: str, payer_phone: str) -> str:
    """Return the name of the provider that charges `payer_phone` by an electronic `method`."""
    if method not in list_offered_methods():
        message = _("This way of paying is not available. Choose another.")
        raise DomainError("method_unavailable", message, field="method")
    if not payer_phone:
        raise DomainError("invalid", _("Enter the number that will pay."), field="payer_phone")
    if method == PaymentMethod.FINFLO:
        return gateway.FINFLO
    if provider_name := gateway.find_mobile_money_provider(payer_phone):
        return provider_name
    networks = [
        gateway.MOBILE_MONEY_NETWORKS[name] for name in gateway.list_mobile_money_providers()
    ]
    message = _("Use a number on one of these networks: %(networks)s.")
    raise DomainError(
        "unsupported_network", message % {"networks": ", ".join(networks)}, field="payer_phone"
    )


def validate_amount(agreement: Agreement, *, method: str, amount_ugx: int) -> None:
    """Check `amount_ugx` against a locked agreement."""
    require_payable(agreement)
    min_ugx = _get_min_payment(agreement)
    if amount_ugx < min_ugx:
        raise _build_amount_error("amount_too_small", _("Enter at least %(amount)s."), min_ugx)
    if amount_ugx > agreement.outstanding_ugx:
        message = _("That is more than the balance of %(amount)s.")
        raise _build_amount_error("amount_above_balance", message, agreement.outstanding_ugx)
    if method == PaymentMethod.MOBILE_MONEY and amount_ugx > settings.MOBILE_MONEY_MAX_UGX:
        message = _("Mobile Money takes at most %(amount)s at a time. Pay in parts.")
        raise _build_amount_error("amount_above_limit", message, settings.MOBILE_MONEY_MAX_UGX)
    if method != PaymentMethod.CASH:
        _require_unreserved_balance(agreement, amount_ugx)


def _require_unreserved_balance(agreement: Agreement, amount_ugx: int) -> None:
    in_flight = agreement.payments.filter(status__in=IN_FLIGHT_STATUSES)
    in_flight_ugx = in_flight.aggregate(total=Sum("amount_ugx", default=0))["total"]
    available_ugx = max(agreement.outstanding_ugx - in_flight_ugx, 0)
    if amount_ugx > available_ugx:
        message = _("Another payment is still pending. For now you can pay at most %(amount)s.")
        raise ConflictError(
            "payment_in_flight", message % {"amount": format_ugx(available_ugx)}, field="amount_ugx"
        )


def _get_min_payment(agreement: Agreement) -> int:
    return min(MIN_PAYMENT_UGX, agreement.outstanding_ugx)


def _build_amount_error(code: str, message: str, limit_ugx: int) -> DomainError:
    return DomainError(code, message % {"amount": format_ugx(limit_ugx)}, field="amount_ugx")
