"""Readers for required variables. Each stops start-up with the variable's name."""

import environ
from cryptography.fernet import Fernet
from django.core.exceptions import ImproperlyConfigured

MIN_SECRET_LENGTH = 50

env = environ.Env()


def read_required(name: str) -> str:
    value: str = env.str(name, default="").strip()
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable")
    return value


def read_secret(name: str) -> str:
    secret = read_required(name)
    if len(secret) < MIN_SECRET_LENGTH:
        raise ImproperlyConfigured(f"{name} must have at least {MIN_SECRET_LENGTH} characters")
    return secret


def read_fernet_keys(name: str) -> list[str]:
    keys = [key.strip() for key in read_required(name).split(",")]
    for index, key in enumerate(keys):
        try:
            Fernet(key)
        except ValueError:
            raise ImproperlyConfigured(
                f"{name}[{index}] must be 32 bytes in URL-safe base64"
            ) from None
    return keys
