"""One-time codes. Sends and attempts are counted in PostgreSQL under a row lock."""

import logging
import secrets
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare
from django.utils.translation import gettext as _
from rest_framework.exceptions import Throttled

from apps.accounts.contacts import get_contact_field, send_to_contact
from apps.accounts.models import OneTimeCode
from apps.core.encryption import compute_digest
from apps.core.errors import DomainError, UnavailableError
from apps.gateways.errors import GatewayError

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS = 5
MAX_SENDS_PER_WINDOW = 5
SEND_WINDOW = timedelta(hours=1)
SIGN_IN_PURPOSE = "sign-in"


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def send_code(*, contact: str, purpose: str) -> None:
    """Send a code that replaces any earlier one and is valid only for `purpose`."""
    if get_contact_field(contact) == "phone" and not settings.SMS_SENDER:
        raise DomainError(
            "sms_unavailable",
            _("We cannot send text messages. Use your e-mail address instead."),
            field="contact",
        )
    code = generate_code()
    _store_code(contact, _digest_code(contact, purpose, code))
    text = _("%(code)s is your Yange code. It works for 10 minutes. Never share it.")
    try:
        send_to_contact(
            contact=contact,
            subject=_("Your Yange code"),
            text=text % {"code": code},
            validity_minutes=CODE_LIFETIME_MINUTES,
        )
    except GatewayError as error:
        logger.error("One-time code was not sent: %s", error)
        raise UnavailableError(
            "code_not_sent", _("We could not send your code. Please try again.")
        ) from error


def consume_code(*, contact: str, purpose: str, code: str) -> None:
    """Delete the matching code, or raise `DomainError`.

    Do not call this in a transaction: its rollback would undo the attempt count.
    """
    with transaction.atomic():
        stored = (
            OneTimeCode.objects.select_for_update()
            .filter(contact_digest=_digest_contact(contact), expires_at__gt=timezone.now())
            .first()
        )
        if stored is None:
            message = _("That code has expired. Ask for a new one.")
            raise DomainError("code_expired", message, field="code")
        if stored.attempt_count >= MAX_ATTEMPTS:
            message = _("Too many wrong codes. Ask for a new one.")
            raise DomainError("code_locked", message, field="code")
        if constant_time_compare(stored.code_digest, _digest_code(contact, purpose, code)):
            stored.delete()
            return
        stored.save_changes(attempt_count=stored.attempt_count + 1)
    raise DomainError("code_wrong", _("That code is not right. Check it again."), field="code")


@transaction.atomic
def _store_code(contact: str, code_digest: str) -> None:
    now = timezone.now()
    stored, _created = OneTimeCode.objects.select_for_update().get_or_create(
        contact_digest=_digest_contact(contact),
        defaults={"expires_at": now, "send_window_ends_at": now},
    )
    if stored.send_window_ends_at <= now:
        stored.send_window_ends_at = now + SEND_WINDOW
        stored.send_count = 0
    if stored.send_count >= MAX_SENDS_PER_WINDOW:
        raise Throttled(wait=(stored.send_window_ends_at - now).total_seconds())
    stored.send_count += 1
    stored.code_digest = code_digest
    stored.attempt_count = 0
    stored.expires_at = now + timedelta(minutes=CODE_LIFETIME_MINUTES)
    stored.save()


def _digest_contact(contact: str) -> str:
    return compute_digest("code-contact", contact)


def _digest_code(contact: str, purpose: str, code: str) -> str:
    return compute_digest("one-time-code", f"{contact}:{purpose}:{code}")
