from collections.abc import Sequence

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from apps.gateways.push import PushMessage, PushSender
from apps.gateways.sms import SmsSender
from dev.outbox import append_message


class FakeSmsSender(SmsSender):
    def send_sms(self, *, phone: str, text: str, validity_minutes: int) -> None:
        append_message(channel="sms", recipient=phone, text=text)


class FakePushSender(PushSender):
    def send_pushes(self, messages: Sequence[PushMessage]) -> None:
        for message in messages:
            append_message(
                channel="push",
                recipient=message.push_token,
                text=f"{message.title}: {message.body}",
                data=message.data,
            )


class FakeEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            for recipient in message.recipients():
                append_message(channel="email", recipient=recipient, text=str(message.body))
        return len(email_messages)
