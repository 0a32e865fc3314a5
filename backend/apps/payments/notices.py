from django.utils.translation import gettext_lazy as _

from apps.core.formatting import format_ugx
from apps.gateways.payments import FailureReason
from apps.notifications.models import NotificationKind
from apps.notifications.services import Notice
from apps.payments.models import ExceptionKind, Payment, PaymentException
from apps.payments.texts import FAILURE_MESSAGES


def build_success_notice(payment: Payment) -> Notice:
    if payment.excess_ugx:
        body = _("We received %(amount)s. The company owes you a refund of %(excess)s.")
    else:
        body = _("We received %(amount)s. Your balance is now %(balance)s.")
    title = _("Payment received")
    return Notice(NotificationKind.PAYMENT_RESULT, payment.id, title, body, _get_values(payment))


def build_failure_notice(payment: Payment) -> Notice:
    return Notice(
        NotificationKind.PAYMENT_RESULT,
        payment.id,
        _("Payment failed"),
        _("Your payment of %(amount)s did not go through. %(reason)s"),
        {**_get_values(payment), "reason": FAILURE_MESSAGES[FailureReason(payment.failure_reason)]},
    )


def build_reversal_notice(payment: Payment) -> Notice:
    return Notice(
        NotificationKind.PAYMENT_RESULT,
        payment.id,
        _("Cash payment reversed"),
        _("%(amount)s was reversed. Your balance is now %(balance)s. Reason: %(reason)s"),
        {**_get_values(payment), "reason": payment.reversal_reason},
    )


def build_cash_request_notice(payment: Payment) -> Notice:
    return Notice(
        NotificationKind.CASH_REQUEST,
        payment.id,
        _("Cash expected"),
        _("A buyer will bring %(amount)s, reference %(reference)s."),
        _get_values(payment),
    )


def build_exception_notice(exception: PaymentException) -> Notice:
    if exception.kind == ExceptionKind.REFUND_DUE:
        title = _("Refund due")
        body = _("Payment %(reference)s is %(excess)s above the balance.")
    else:
        title = _("Amount mismatch")
        body = _("The provider reported another amount for payment %(reference)s.")
    values = _get_values(exception.payment)
    return Notice(NotificationKind.PAYMENT_EXCEPTION, exception.payment_id, title, body, values)


def _get_values(payment: Payment) -> dict[str, object]:
    return {
        "reference": payment.reference,
        "amount": format_ugx(payment.amount_ugx),
        "excess": format_ugx(payment.excess_ugx),
        "balance": format_ugx(payment.agreement.outstanding_ugx),
    }
