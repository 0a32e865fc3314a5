"""The content of the PDF receipt and statement, in the active language."""

from datetime import datetime

from django.utils import timezone
from django.utils.translation import gettext as _
from reportlab.platypus import Flowable

from apps.agreements.models import Agreement
from apps.agreements.standing import calculate_standing
from apps.core.errors import ConflictError
from apps.core.formatting import format_date, format_datetime, format_ugx
from apps.payments import pdf
from apps.payments.models import SETTLED_STATUSES, Payment, PaymentMethod, PaymentStatus
from apps.payments.selectors import list_paid_instalments
from apps.payments.texts import METHOD_NAMES


def render_receipt(payment: Payment) -> bytes:
    if payment.status != PaymentStatus.SUCCESS:
        raise ConflictError("no_receipt", _("Only a successful payment has a receipt."))
    facts = {
        _("Amount"): format_ugx(payment.amount_ugx),
        _("Reference"): payment.reference,
        _("Date"): _format_settlement_time(payment),
        _("Method"): str(METHOD_NAMES[PaymentMethod(payment.method)]),
        _("Provider reference"): payment.provider_ref,
        _("Receipt number"): payment.receipt_no,
        _("Refund due"): _format_unless_zero(payment.refund_due_ugx),
        _("Refunded"): _format_unless_zero(payment.refunded_ugx),
        **_describe_parties(payment.agreement),
    }
    rows = [
        [str(row["number"]), format_date(row["due_date"]), format_ugx(row["applied_ugx"])]
        for row in list_paid_instalments(payment)
    ]
    content = [
        pdf.build_fact_table(facts),
        pdf.build_heading(_("Instalments paid")),
        pdf.build_data_table([_("Instalment"), _("Due date"), _("Paid")], rows),
    ]
    return pdf.render_pdf(_("Payment receipt"), content)


def render_statement(agreement: Agreement, *, now: datetime) -> bytes:
    standing = calculate_standing(agreement, today=timezone.localdate(now))
    facts = {
        _("Date"): format_datetime(now),
        **_describe_parties(agreement),
        _("Deposit"): _format_unless_zero(agreement.deposit_ugx),
        _("Amount financed"): format_ugx(agreement.principal_ugx),
        _("Interest per year, reducing balance"): f"{agreement.annual_rate_pct}%",
        _("Total interest"): format_ugx(agreement.total_interest_ugx),
        _("Total repayable"): format_ugx(agreement.total_repayable_ugx),
        _("Paid"): format_ugx(agreement.paid_ugx),
        _("Outstanding"): format_ugx(agreement.outstanding_ugx),
        _("Overdue"): _format_unless_zero(standing.arrears_ugx),
    }
    content = [
        pdf.build_fact_table(facts),
        pdf.build_heading(_("Payments")),
        _build_payment_table(agreement),
        pdf.build_heading(_("Schedule")),
        _build_schedule_table(agreement),
    ]
    return pdf.render_pdf(_("Statement"), content)


def _describe_parties(agreement: Agreement) -> dict[str, str]:
    return {
        _("Agreement"): agreement.reference,
        _("Vehicle"): agreement.vehicle_name,
        _("Buyer"): agreement.buyer.full_name,
        _("Company"): f"{agreement.company.name}, {agreement.company.support_phone}",
    }


def _build_payment_table(agreement: Agreement) -> Flowable:
    rows = []
    for payment in agreement.payments.filter(status__in=SETTLED_STATUSES).order_by("settled_at"):
        applied_text = format_ugx(payment.amount_ugx - payment.excess_ugx)
        rows.append(
            [
                _format_settlement_time(payment),
                payment.reference,
                str(METHOD_NAMES[PaymentMethod(payment.method)]),
                format_ugx(payment.amount_ugx),
                _("Reversed") if payment.status == PaymentStatus.REVERSED else applied_text,
            ]
        )
    header = [_("Date"), _("Reference"), _("Method"), _("Amount"), _("Applied")]
    return pdf.build_data_table(header, rows)


def _build_schedule_table(agreement: Agreement) -> Flowable:
    rows = [
        [
            str(instalment.number),
            format_date(instalment.due_date),
            format_ugx(instalment.amount_due_ugx),
            format_ugx(instalment.interest_ugx),
            format_ugx(instalment.paid_ugx),
        ]
        for instalment in agreement.instalments.order_by("number")
    ]
    header = [_("Instalment"), _("Due date"), _("Amount"), _("Of which interest"), _("Paid")]
    return pdf.build_data_table(header, rows)


def _format_settlement_time(payment: Payment) -> str:
    return format_datetime(payment.settled_at) if payment.settled_at else ""


def _format_unless_zero(amount_ugx: int) -> str:
    return format_ugx(amount_ugx) if amount_ugx else ""
