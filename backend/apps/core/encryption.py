from functools import cache
from typing import Any

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings
from django.db import models
from django.utils.crypto import salted_hmac


@cache
def _build_cipher(*keys: str) -> MultiFernet:
    return MultiFernet([Fernet(key) for key in keys])


def encrypt_bytes(plaintext: bytes) -> bytes:
    return _build_cipher(*settings.ENCRYPTION_KEYS).encrypt(plaintext)


def decrypt_bytes(ciphertext: bytes) -> bytes:
    return _build_cipher(*settings.ENCRYPTION_KEYS).decrypt(ciphertext)


def compute_blind_indexes(value: str) -> list[str]:
    """Return a keyed digest of `value` under each encryption key, current key first.

    Storing the first and searching for all finds equal values during a key rotation too.
    """
    return [
        salted_hmac("blind-index", value, secret=key, algorithm="sha256").hexdigest()
        for key in settings.ENCRYPTION_KEYS
    ]


def compute_digest(purpose: str, value: str) -> str:
    """Return an HMAC under `SECRET_KEY`, so a database dump alone cannot be brute-forced."""
    return salted_hmac(purpose, value, algorithm="sha256").hexdigest()


class EncryptedTextField(models.TextField):
    """Text stored as a Fernet token. Only the empty string can be matched in a query."""

    def from_db_value(self, value: str | None, *args: Any) -> str | None:
        return decrypt_bytes(value.encode()).decode() if value else value

    def get_prep_value(self, value: Any) -> Any:
        return encrypt_bytes(value.encode()).decode() if value else value
