from collections.abc import Sequence
from http import HTTPStatus
from typing import Any

from django.conf import settings

from apps.gateways.push import DevicePlatform, PushMessage, PushSender
from apps.gateways.transport import MESSAGE_TIMEOUT_SECONDS, require_status, send_request

MAX_BATCH_SIZE = 100
IOS_PLATFORM_CODE = 1
ANDROID_PLATFORM_CODE = 2


class GorushSender(PushSender):
    def send_pushes(self, messages: Sequence[PushMessage]) -> None:
        token = settings.GORUSH["token"]
        for start in range(0, len(messages), MAX_BATCH_SIZE):
            batch = messages[start : start + MAX_BATCH_SIZE]
            response = send_request(
                "POST",
                settings.GORUSH["base_url"],
                "/api/push",
                headers={"Authorization": f"Bearer {token}"} if token else {},
                json={"notifications": [_build_item(message) for message in batch]},
                timeout=MESSAGE_TIMEOUT_SECONDS,
            )
            require_status(response, HTTPStatus.OK)


def _build_item(message: PushMessage) -> dict[str, Any]:
    item = {
        "tokens": [message.push_token],
        "title": message.title,
        "message": message.body,
        "priority": "high",
    }
    if message.platform == DevicePlatform.IOS:
        # On iOS, expo-notifications reads custom data only from a `body` object.
        return {
            **item,
            "platform": IOS_PLATFORM_CODE,
            "topic": settings.GORUSH["ios_topic"],
            "data": {"body": message.data},
        }
    return {**item, "platform": ANDROID_PLATFORM_CODE, "data": message.data}
