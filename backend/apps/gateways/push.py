from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass

from django.conf import settings
from django.db import models
from django.utils.module_loading import import_string


class DevicePlatform(models.TextChoices):
    ANDROID = "android"
    IOS = "ios"


@dataclass(frozen=True)
class PushMessage:
    push_token: str
    platform: str
    title: str
    body: str
    data: dict[str, str]


class PushSender(ABC):
    @abstractmethod
    def send_pushes(self, messages: Sequence[PushMessage]) -> None:
        """Hand `messages` to the gateway, or raise `GatewayError`."""


def get_push_sender() -> PushSender | None:
    return import_string(settings.PUSH_SENDER)() if settings.PUSH_SENDER else None
