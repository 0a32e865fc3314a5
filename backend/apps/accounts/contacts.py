"""A contact is a normalised phone number or e-mail address, as `ContactField` returns it."""

from django.core.mail import send_mail

from apps.gateways.errors import GatewayError
from apps.gateways.sms import get_sms_sender


def get_contact_field(contact: str) -> str:
    """Return the name of the `User` field that stores `contact`."""
    return "email" if "@" in contact else "phone"


def send_to_contact(*, contact: str, subject: str, text: str, validity_minutes: int) -> None:
    """Send `text` by e-mail or SMS, or raise `GatewayError`."""
    if get_contact_field(contact) == "email":
        try:
            send_mail(subject, text, from_email=None, recipient_list=[contact])
        except OSError as error:
            raise GatewayError(f"SMTP delivery raised {type(error).__name__}") from error
    elif sms_sender := get_sms_sender():
        sms_sender.send_sms(phone=contact, text=text, validity_minutes=validity_minutes)
    else:
        raise GatewayError("SMS_SENDER is not set")
