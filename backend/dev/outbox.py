"""Everything that the fake senders send. A file, so that every process shares it."""

import json
from typing import Any

from django.conf import settings
from django.utils import timezone


def append_message(*, channel: str, recipient: str, text: str, **details: Any) -> None:
    sent_at = f"{timezone.localtime():%Y-%m-%d %H:%M:%S}"
    message = {"channel": channel, "recipient": recipient, "text": text, "sent_at": sent_at}
    settings.OUTBOX_PATH.parent.mkdir(parents=True, exist_ok=True)
    with settings.OUTBOX_PATH.open("a") as file:
        file.write(json.dumps(message | details) + "\n")
    # Not a log record, because the log formatter would redact the recipient.
    print(f"[{channel} to {recipient}] {text}", flush=True)  # noqa: T201


def list_messages(recipient: str = "") -> list[dict[str, Any]]:
    """Return the messages to `recipient`, or all of them, newest first."""
    if not settings.OUTBOX_PATH.exists():
        return []
    messages = map(json.loads, reversed(settings.OUTBOX_PATH.read_text().splitlines()))
    return [message for message in messages if recipient in ("", message["recipient"])]
