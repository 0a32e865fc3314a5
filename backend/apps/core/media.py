"""Stored files and their signed URLs. Django serves them, whichever storage holds them."""

import time
import uuid
from collections.abc import Iterable
from functools import cached_property

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.utils.crypto import constant_time_compare
from rest_framework import serializers

from apps.core.encryption import compute_digest, decrypt_bytes, encrypt_bytes

URL_LIFETIME_SECONDS = 10 * 60
ENCRYPTED_DIRECTORY = "encrypted"


def is_encrypted(key: str) -> bool:
    return key.startswith(f"{ENCRYPTED_DIRECTORY}/")


def save_media(content: bytes, *, directory: str, extension: str) -> str:
    """Store `content` under a random key. Files in `ENCRYPTED_DIRECTORY` are encrypted."""
    key = f"{directory}/{uuid.uuid4().hex}.{extension}"
    stored_content = encrypt_bytes(content) if is_encrypted(key) else content
    return default_storage.save(key, ContentFile(stored_content))


def read_media(key: str) -> bytes:
    with default_storage.open(key) as file:
        content: bytes = file.read()
    return decrypt_bytes(content) if is_encrypted(key) else content


def delete_media(keys: Iterable[str]) -> None:
    for key in keys:
        if key:
            default_storage.delete(key)


def is_signature_valid(*, key: str, expires: int, signature: str) -> bool:
    return expires > time.time() and constant_time_compare(signature, _sign_key(key, expires))


def _sign_key(key: str, expires: int) -> str:
    return compute_digest("media-url", f"{key}:{expires}")[:32]


class SignedUrlField(serializers.CharField):
    """Renders a storage key as an absolute, expiring URL, and an empty key as null."""

    @cached_property
    def base_url(self) -> str:
        return str(self.context["request"].build_absolute_uri("/media/"))

    def to_representation(self, value: str) -> str | None:  # type: ignore[override]
        if not value:
            return None
        expires = int(time.time()) + URL_LIFETIME_SECONDS
        return f"{self.base_url}{value}?expires={expires}&signature={_sign_key(value, expires)}"
