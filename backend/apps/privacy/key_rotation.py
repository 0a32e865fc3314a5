from uuid import UUID

from django.db import transaction

from apps.kyc.models import KycDocument
from apps.kyc.services import reencrypt_document
from apps.payments.models import Payment, PaymentMethod


def reencrypt_records() -> int:
    """Rewrite every encrypted value under the first key. Safe to interrupt and to run again."""
    document_ids = list(KycDocument.objects.values_list("id", flat=True))
    for document_id in document_ids:
        reencrypt_document(document_id)
    payments = Payment.objects.exclude(method=PaymentMethod.CASH)
    for payment_id in payments.values_list("id", flat=True).iterator():
        _reencrypt_payment(payment_id)
    return len(document_ids) + payments.count()


@transaction.atomic
def _reencrypt_payment(payment_id: UUID) -> None:
    payment = Payment.objects.select_for_update(no_key=True).get(id=payment_id)
    payment.save(update_fields=["payer_phone", "provider_payload"])
