from datetime import datetime

from django.db import transaction

from apps.accounts.models import KycStatus, User
from apps.kyc.services import erase_documents
from apps.privacy.deletion_requests import WITHDRAWAL_PERIOD, has_unsettled_money
from apps.privacy.erasure import erase_account


def erase_due_accounts(*, now: datetime) -> int:
    """Act on deletion requests that can no longer be withdrawn.

    KYC documents always go. The rest of an account waits until its money is settled.
    """
    due_users = User.objects.filter(
        is_active=True, deletion_requested_at__lte=now - WITHDRAWAL_PERIOD
    )
    erased_count = 0
    for user_id in list(due_users.values_list("id", flat=True)):
        with transaction.atomic():
            user = due_users.select_for_update(no_key=True).filter(id=user_id).first()
            if user is None:
                continue
            if has_unsettled_money(user):
                erase_documents(user)
                user.save_changes(kyc_status=KycStatus.NONE)
            else:
                erase_account(user)
                erased_count += 1
    return erased_count
