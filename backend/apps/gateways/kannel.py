from http import HTTPStatus

from django.conf import settings

from apps.gateways.sms import SmsSender
from apps.gateways.transport import MESSAGE_TIMEOUT_SECONDS, require_status, send_request

GSM_CODING = "0"
UCS2_CODING = "2"


class KannelSender(SmsSender):
    """Uses the POST form of `sendsms`, which keeps the password and the text out of URLs."""

    def send_sms(self, *, phone: str, text: str, validity_minutes: int) -> None:
        response = send_request(
            "POST",
            settings.KANNEL["base_url"],
            "/cgi-bin/sendsms",
            headers={
                "Content-Type": "text/plain; charset=UTF-8",
                "X-Kannel-Username": settings.KANNEL["username"],
                "X-Kannel-Password": settings.KANNEL["password"],
                "X-Kannel-From": settings.KANNEL["sender_id"],
                "X-Kannel-To": phone,
                "X-Kannel-Coding": GSM_CODING if text.isascii() else UCS2_CODING,
                "X-Kannel-Validity": str(validity_minutes),
            },
            content=text.encode(),
            timeout=MESSAGE_TIMEOUT_SECONDS,
        )
        require_status(response, HTTPStatus.ACCEPTED)
