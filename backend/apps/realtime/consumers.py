import asyncio
import time
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from apps.accounts.sessions import get_session_user
from apps.realtime.events import get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


class EventConsumer(AsyncJsonWebsocketConsumer):
    """Takes the access token as its first message, then sends change hints until it expires."""

    token: AccessToken | None = None
    close_timer: asyncio.Task[None]
    groups: list[str]

    async def connect(self) -> None:
        self.close_timer = asyncio.create_task(self._close_after(AUTHENTICATION_TIMEOUT_SECONDS))
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.close_timer.cancel()

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.token is not None:
            return
        try:
            self.token = AccessToken(text_data or "")  # type: ignore[arg-type]
        except TokenError:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        # The base class leaves `self.groups` on disconnect.
        self.groups = await _list_groups(self.token)
        if not self.groups:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        self.close_timer.cancel()
        self.close_timer = asyncio.create_task(self._close_after(self.token["exp"] - time.time()))
        await self.send_json({"resource": "connection", "id": self.token["user_id"]})

    async def send_change(self, event: dict[str, str]) -> None:
        # As on HTTP, a sign-out or an agent's removal applies at once.
        if self.token and await _list_groups(self.token) == self.groups:
            await self.send_json({"resource": event["resource"], "id": event["id"]})
        else:
            await self.close(UNAUTHORIZED_CLOSE_CODE)

    async def _close_after(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close(UNAUTHORIZED_CLOSE_CODE)


@database_sync_to_async
def _list_groups(token: AccessToken) -> list[str]:
    """Return the groups that `token` may listen to; none when its session has ended."""
    try:
        user = get_session_user(token)
    except AuthenticationFailed:
        return []
    audience_ids = [user.id, user.company_id] if user.company_id else [user.id]
    return [get_group_name(audience_id) for audience_id in audience_ids]
