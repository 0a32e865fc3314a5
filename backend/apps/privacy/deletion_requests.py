from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db import transaction
from django.db.models import Q
from django.http import Http404
from django.utils import timezone
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.agreements.models import PAYABLE_STATUSES
from apps.core.errors import ConflictError
from apps.payments.models import IN_FLIGHT_STATUSES

WITHDRAWAL_PERIOD = timedelta(days=7)


@dataclass(frozen=True)
class DeletionRequest:
    requested_at: datetime
    erase_after: datetime
    has_unsettled_money: bool

    @property
    def can_withdraw(self) -> bool:
        return timezone.now() < self.erase_after


def has_unsettled_money(user: User) -> bool:
    """Whether `user` owes money, is owed a refund, or has a payment that is not decided."""
    is_unresolved = Q(status__in=IN_FLIGHT_STATUSES) | Q(
        exceptions__isnull=False, exceptions__closed_at=None
    )
    return (
        user.agreements.filter(status__in=PAYABLE_STATUSES).exists()
        or user.payments.filter(is_unresolved).exists()
    )


def get_deletion_request(*, user: User) -> DeletionRequest:
    if user.deletion_requested_at is None:
        raise Http404
    return DeletionRequest(
        requested_at=user.deletion_requested_at,
        erase_after=user.deletion_requested_at + WITHDRAWAL_PERIOD,
        has_unsettled_money=has_unsettled_money(user),
    )


def request_deletion(*, user: User) -> DeletionRequest:
    """Record the request. A repeat keeps the first date."""
    if user.deletion_requested_at is None:
        user.save_changes(deletion_requested_at=timezone.now())
    return get_deletion_request(user=user)


@transaction.atomic
def withdraw_deletion_request(*, user: User) -> None:
    user = User.objects.select_for_update(no_key=True).get(id=user.id)
    if not get_deletion_request(user=user).can_withdraw:
        message = _("The 7 days for withdrawing this request have passed.")
        raise ConflictError("withdrawal_period_over", message)
    user.save_changes(deletion_requested_at=None)
