"""Change hints: `{resource, id}` tells an open app what to refetch and carries no data."""

import asyncio
import logging
from concurrent.futures import ThreadPoolExecutor
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

# One thread with a long-lived event loop. `async_to_sync` would open a loop and a Redis connection
# for each event, and would make the request wait for Redis.
_publisher = ThreadPoolExecutor(max_workers=1, thread_name_prefix="change-publisher")
_event_loop = asyncio.Runner()


class Resource(StrEnum):
    ACCOUNT = "account"
    AGREEMENT = "agreement"
    CONSULTATION = "consultation"
    INSPECTION = "inspection"
    NOTIFICATION = "notification"
    PAYMENT = "payment"


class SharedRecord(Protocol):
    """A record that a buyer and a company both see."""

    @property
    def id(self) -> UUID: ...
    @property
    def buyer_id(self) -> UUID: ...
    @property
    def company_id(self) -> UUID: ...


def get_group_name(audience_id: UUID) -> str:
    """Return the channel group of a user id or a company id."""
    return f"audience.{audience_id}"


def publish_change(resource: Resource, record_id: UUID, *, audience_ids: list[UUID]) -> None:
    """Send a hint to the given users and companies after commit. Delivery is best effort."""
    event = {"type": "send.change", "resource": resource.value, "id": str(record_id)}

    def submit_event() -> None:
        _publisher.submit(_event_loop.run, _send_event(event, audience_ids))

    transaction.on_commit(submit_event, robust=True)


def publish_to_parties(resource: Resource, record: SharedRecord) -> None:
    publish_change(resource, record.id, audience_ids=[record.buyer_id, record.company_id])


async def _send_event(event: dict[str, str], audience_ids: list[UUID]) -> None:
    layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    try:
        for audience_id in audience_ids:
            await layer.group_send(get_group_name(audience_id), event)
    except RedisError as error:
        logger.warning("Change event resource=%s was dropped: %r", event["resource"], error)
