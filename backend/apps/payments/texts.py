from django.utils.translation import gettext_lazy as _

from apps.gateways.payments import FailureReason
from apps.payments.models import PaymentMethod

FAILURE_MESSAGES = {
    FailureReason.LOW_BALANCE: _("Your wallet balance is too low. Top up and try again."),
    FailureReason.WALLET_LIMIT: _("This amount is outside your wallet's limit. Pay it in parts."),
    FailureReason.DECLINED: _("The request was declined or the PIN was wrong. Try again."),
    FailureReason.PROMPT_EXPIRED: _("The PIN prompt expired. Try again with your phone at hand."),
    FailureReason.NO_WALLET: _("That number has no active wallet. Check it or use another."),
    FailureReason.PROVIDER_ERROR: _(
        "The provider could not take the payment. Check your wallet balance and try again."
    ),
    FailureReason.UNCONFIRMED: _(
        "We got no confirmation in 24 hours. If money left your wallet, contact support."
    ),
}
METHOD_NAMES = {
    PaymentMethod.MOBILE_MONEY: "Mobile Money",
    PaymentMethod.FINFLO: "FinFlo",
    PaymentMethod.CASH: _("Cash"),
}
