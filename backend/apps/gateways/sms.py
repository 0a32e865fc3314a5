from abc import ABC, abstractmethod

from django.conf import settings
from django.utils.module_loading import import_string


class SmsSender(ABC):
    @abstractmethod
    def send_sms(self, *, phone: str, text: str, validity_minutes: int) -> None:
        """Hand `text` to the gateway, or raise `GatewayError`."""


def get_sms_sender() -> SmsSender | None:
    return import_string(settings.SMS_SENDER)() if settings.SMS_SENDER else None
