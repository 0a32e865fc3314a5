"""What erasing an account does to each table that points at `User`."""

from collections.abc import Callable

from apps.accounts.models import KycStatus, User
from apps.core.permissions import Role
from apps.kyc.services import erase_documents
from apps.payments.models import PaymentException
from apps.reviews.services import erase_reviews


def anonymize_agreements(user: User) -> None:
    # An agent's free text may name the buyer.
    user.agreements.update(status_reason="")


def anonymize_payments(user: User) -> None:
    user.payments.update(
        payer_phone="",
        provider_payload="",
        idempotency_key="",
        request_digest="",
        reversal_reason="",
    )
    PaymentException.objects.filter(payment__buyer=user).update(note="")


# A test requires every relation to `User` to be in exactly one of these three.
DELETED_RELATIONS = [
    "sessions",
    "devices",
    "notifications",
    "consultations",
    "inspections",
    "reminders",
]
ERASURE_FUNCTIONS: dict[str, Callable[[User], None]] = {
    "kyc_documents": erase_documents,
    "reviews": erase_reviews,
    "agreements": anonymize_agreements,
    "payments": anonymize_payments,
}
# These rows hold nothing of the user except the id.
RETAINED_RELATIONS = ["audit_events", "created_agreements", "kyc_reviews"]


def erase_account(user: User) -> None:
    """Remove everything that identifies `user`. The row stays, for the financial records."""
    for relation in DELETED_RELATIONS:
        getattr(user, relation).all().delete()
    for erase_relation in ERASURE_FUNCTIONS.values():
        erase_relation(user)
    user.save_changes(
        phone=None,
        email=None,
        full_name="",
        district="",
        role=Role.BUYER,
        company=None,
        kyc_status=KycStatus.NONE,
        is_active=False,
    )
