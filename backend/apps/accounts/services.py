import logging
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from apps.accounts import codes
from apps.accounts.contacts import get_contact_field, send_to_contact
from apps.accounts.models import Device, KycStatus, User
from apps.accounts.sessions import Credentials, start_session
from apps.companies.models import Company
from apps.core.errors import ConflictError
from apps.core.permissions import Role
from apps.gateways.errors import GatewayError

logger = logging.getLogger(__name__)

CHANGE_NOTICE_VALIDITY_MINUTES = 3 * 24 * 60


def sign_in(*, contact: str, code: str, language: str) -> Credentials:
    """Start a session. An unknown `contact` becomes a new buyer who reads `language`."""
    codes.consume_code(contact=contact, purpose=codes.SIGN_IN_PURPOSE, code=code)
    user, _created = User.objects.get_or_create(
        {"language": language}, **{get_contact_field(contact): contact}
    )
    return start_session(user=user)


def request_contact_change(*, user: User, contact: str) -> None:
    codes.send_code(contact=contact, purpose=_get_change_purpose(user))


def change_contact(*, user: User, contact: str, code: str) -> None:
    # The code comes first, so only the owner of `contact` learns that it has an account.
    codes.consume_code(contact=contact, purpose=_get_change_purpose(user), code=code)
    field = get_contact_field(contact)
    previous_contact = getattr(user, field)
    try:
        with transaction.atomic():
            user.save_changes(**{field: contact})
    except IntegrityError:
        message = _("Another Yange account already uses this number or address.")
        raise ConflictError("contact_in_use", message, field="contact") from None
    if previous_contact and previous_contact != contact:
        _notify_previous_contact(previous_contact)


def record_privacy_consent(*, user: User) -> None:
    if user.privacy_consent_at is None:
        user.save_changes(privacy_consent_at=timezone.now())


@transaction.atomic
def register_device(*, user: User, session_id: UUID, push_token: str, platform: str) -> Device:
    """Make `push_token` the session's token on `platform`, taking it from any earlier user."""
    replaced_devices = Device.objects.filter(session=session_id, platform=platform)
    replaced_devices.exclude(push_token=push_token).delete()
    device, _created = Device.objects.update_or_create(
        push_token=push_token,
        defaults={"user": user, "session_id": session_id, "platform": platform},
    )
    return device


@transaction.atomic
def assign_staff_role(
    *, contact: str, full_name: str, role: Role, company: Company | None = None
) -> User:
    """Give `role` to the account of `contact`, creating it when needed.

    A buyer who has started KYC is refused: staff have no screens for repaying a loan.
    """
    user, _created = User.objects.select_for_update().get_or_create(
        {}, **{get_contact_field(contact): contact}
    )
    is_unused_buyer = user.role == Role.BUYER and user.kyc_status == KycStatus.NONE
    already_has_role = user.role == role and user.company == company
    if not (is_unused_buyer or already_has_role):
        message = _("Another Yange account already uses this number or address.")
        raise ConflictError("contact_in_use", message, field="contact")
    user.save_changes(role=role, company=company, full_name=full_name)
    return user


def _get_change_purpose(user: User) -> str:
    return f"change-contact:{user.id}"


def _notify_previous_contact(contact: str) -> None:
    try:
        send_to_contact(
            contact=contact,
            subject=_("Your Yange sign-in has changed"),
            text=_(
                "This contact no longer signs in to your Yange account. "
                "If you did not change it, contact Yange support now."
            ),
            validity_minutes=CHANGE_NOTICE_VALIDITY_MINUTES,
        )
    except GatewayError as error:
        logger.error("Contact change notice was not sent: %s", error)
