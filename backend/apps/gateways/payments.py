"""The interface that every payment provider implements."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from enum import Enum, auto
from typing import Any
from uuid import UUID

import phonenumbers
from django.conf import settings
from django.db import models
from django.utils.module_loading import import_string
from phonenumbers import carrier

FINFLO = "finflo"
MOBILE_MONEY_NETWORKS = {"mtn": "MTN", "airtel": "Airtel"}


class FailureReason(models.TextChoices):
    LOW_BALANCE = "low_balance"
    WALLET_LIMIT = "wallet_limit"
    DECLINED = "declined"
    PROMPT_EXPIRED = "prompt_expired"
    NO_WALLET = "no_wallet"
    PROVIDER_ERROR = "provider_error"
    # Set by `expire_payments`, never by a provider.
    UNCONFIRMED = "unconfirmed"


class ChargeOutcome(Enum):
    ACCEPTED = auto()
    REFUSED = auto()
    UNKNOWN = auto()


class ChargeState(Enum):
    PENDING = auto()
    SUCCEEDED = auto()
    FAILED = auto()
    NOT_FOUND = auto()


@dataclass(frozen=True)
class ChargeResult:
    outcome: ChargeOutcome
    failure_reason: FailureReason = FailureReason.PROVIDER_ERROR


@dataclass(frozen=True)
class ChargeStatus:
    """A provider's answer to a status query. `amount` and `currency` are "" when not reported."""

    state: ChargeState
    provider_ref: str = ""
    amount: str = ""
    currency: str = ""
    failure_reason: FailureReason = FailureReason.PROVIDER_ERROR
    payload: str = ""


class PaymentProvider(ABC):
    currency = "UGX"

    @abstractmethod
    def charge(self, phone: str, amount_ugx: int, reference: UUID) -> ChargeResult:
        """Prompt `phone` to pay. Repeating `reference` must never take the money again."""

    @abstractmethod
    def fetch_status(self, reference: UUID) -> ChargeStatus:
        """Query the charge. Raises `GatewayError` when the reply says nothing about it."""

    @abstractmethod
    def read_callback_reference(self, body: Any) -> str:
        """Return the `reference` that a callback names. Its claimed result is never trusted."""


def get_payment_provider(name: str) -> PaymentProvider:
    provider: PaymentProvider = import_string(settings.PAYMENT_PROVIDERS[name])()
    return provider


def list_mobile_money_providers() -> list[str]:
    return [name for name in MOBILE_MONEY_NETWORKS if name in settings.PAYMENT_PROVIDERS]


def find_mobile_money_provider(phone: str) -> str | None:
    """Return the name of the configured provider on the network of `phone`, if any."""
    network = carrier.name_for_valid_number(phonenumbers.parse(phone), "en").lower()
    return network if network in list_mobile_money_providers() else None
