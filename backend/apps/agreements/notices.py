from django.utils.translation import gettext_lazy as _

from apps.agreements.models import Agreement, AgreementStatus, Instalment
from apps.core.formatting import format_date, format_ugx
from apps.notifications.models import NotificationKind
from apps.notifications.services import Notice

STATUS_TEXTS = {
    AgreementStatus.ACTIVE: (
        _("Your agreement is ready"),
        _("%(vehicle)s: %(amount)s a month for %(months)s months."),
    ),
    AgreementStatus.COMPLETED: (
        _("Fully paid"),
        _("You have finished paying for %(vehicle)s. Congratulations!"),
    ),
    AgreementStatus.DEFAULTED: (
        _("Agreement in default"),
        _("Pay what is overdue on %(vehicle)s to restore your agreement. Reason: %(reason)s"),
    ),
    AgreementStatus.CANCELLED: (
        _("Agreement cancelled"),
        _("Your agreement for %(vehicle)s was cancelled. Reason: %(reason)s"),
    ),
}


def build_status_notice(agreement: Agreement) -> Notice:
    title, body = STATUS_TEXTS[AgreementStatus(agreement.status)]
    values = {
        "vehicle": agreement.vehicle_name,
        "amount": format_ugx(agreement.instalment_ugx),
        "months": agreement.term_months,
        "reason": agreement.status_reason,
    }
    return Notice(NotificationKind.AGREEMENT, agreement.id, title, body, values)


def build_overdue_notice(instalment: Instalment) -> Notice:
    return Notice(
        NotificationKind.INSTALMENT_OVERDUE,
        instalment.agreement_id,
        _("Payment overdue"),
        _("%(amount)s for %(vehicle)s was due on %(date)s."),
        {
            "amount": format_ugx(instalment.unpaid_ugx),
            "vehicle": instalment.agreement.vehicle_name,
            "date": format_date(instalment.due_date),
        },
    )
