"""The rows of the two exports. Both read through a cursor, so memory does not grow with rows."""

from collections.abc import Iterator
from datetime import date, timedelta
from uuid import UUID

from django.utils import timezone

from apps.agreements.models import Agreement
from apps.agreements.standing import calculate_standing
from apps.payments.models import Payment, PaymentStatus
from apps.reports.csv_stream import ROWS_PER_CHUNK, Row
from apps.reports.portfolio import get_start_of_day

# Column heading to ORM lookup.
COLLECTION_COLUMNS = {
    "settled_at": "settled_at",
    "payment_reference": "reference",
    "agreement_reference": "agreement__reference",
    "buyer": "buyer__full_name",
    "method": "method",
    "provider": "provider",
    "provider_reference": "provider_ref",
    "receipt_no": "receipt_no",
    "amount_ugx": "amount_ugx",
    "excess_ugx": "excess_ugx",
    "refunded_ugx": "refunded_ugx",
}
AGREEMENT_COLUMNS = [
    "reference",
    "vehicle_name",
    "status",
    "start_date",
    "principal_ugx",
    "annual_rate_pct",
    "term_months",
    "total_repayable_ugx",
    "paid_ugx",
    "outstanding_ugx",
    "next_due_date",
]


def generate_collection_rows(
    *, company_id: UUID, start_date: date, end_date: date
) -> Iterator[Row]:
    """Yield the payments that stand and were settled on the given Kampala dates, inclusive."""
    payments = Payment.objects.filter(
        company=company_id,
        status=PaymentStatus.SUCCESS,
        settled_at__gte=get_start_of_day(start_date),
        settled_at__lt=get_start_of_day(end_date + timedelta(days=1)),
    )
    yield list(COLLECTION_COLUMNS)
    rows = payments.order_by("settled_at").values_list(*COLLECTION_COLUMNS.values())
    for settled_at, *cells in rows.iterator(ROWS_PER_CHUNK):
        yield [f"{timezone.localtime(settled_at):%Y-%m-%d %H:%M:%S}", *cells]


def generate_loan_book_rows(*, company_id: UUID, today: date) -> Iterator[Row]:
    agreements = Agreement.objects.filter(company=company_id).select_related("buyer")
    yield ["buyer", "phone", *AGREEMENT_COLUMNS, "arrears_ugx", "days_overdue"]
    for agreement in agreements.order_by("created_at").iterator(ROWS_PER_CHUNK):
        standing = calculate_standing(agreement, today=today)
        yield [
            agreement.buyer.full_name,
            agreement.buyer.phone,
            *(getattr(agreement, column) for column in AGREEMENT_COLUMNS),
            standing.arrears_ugx,
            standing.days_overdue,
        ]
