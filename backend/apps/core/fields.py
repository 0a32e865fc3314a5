"""Serializer fields that accept values the way people type and paste them."""

import re
import unicodedata
from datetime import date
from typing import Any

import phonenumbers
from django.core.exceptions import ValidationError
from django.core.validators import validate_email
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from apps.core.formatting import format_ugx

MAX_AMOUNT_UGX = 10_000_000_000
MAX_DATE_OFFSET_YEARS = 10
UGANDA_COUNTRY_CODE = 256
NATIONAL_NUMBER_LENGTH = 9

AMOUNT_PATTERN = re.compile(
    r"(?:(?:UGX|U?Shs?)\.?\s*)?(?P<digits>\d{1,15}|\d{1,3}(?:[, ]\d{3}){1,4})"
    r"(?:\.00?)?\s*(?:/[=-]|UGX)?",
    re.IGNORECASE | re.ASCII,
)


def normalize_text(text: str) -> str:
    """Fold full-width and no-break characters, and drop the invisible ones that pasting adds."""
    folded = unicodedata.normalize("NFKC", text)
    return "".join(char for char in folded if unicodedata.category(char) != "Cf").strip()


def parse_phone(text: str) -> str | None:
    """Return `text` in E.164, or None unless it is +256 followed by 9 digits."""
    # `phonenumbers` would turn letters into keypad digits or an extension.
    if any(char.isalpha() for char in text):
        return None
    try:
        number = phonenumbers.parse(normalize_text(text), "UG")
    except phonenumbers.NumberParseException:
        return None
    national_number = phonenumbers.national_significant_number(number)
    if number.country_code != UGANDA_COUNTRY_CODE or national_number.startswith("0"):
        return None
    if len(national_number) != NATIONAL_NUMBER_LENGTH:
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


class AmountField(serializers.IntegerField):
    default_error_messages = {
        "invalid": _("Enter whole shillings, like 1,500,000."),
        "too_small": _("Enter at least %(amount)s."),
        "too_large": _("Enter at most %(amount)s."),
    }

    def __init__(
        self, *, min_value: int = 0, max_value: int = MAX_AMOUNT_UGX, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.min_ugx = min_value
        self.max_ugx = max_value

    def to_internal_value(self, data: Any) -> int:
        match = AMOUNT_PATTERN.fullmatch(normalize_text(str(data)))
        if match is None:
            self.fail("invalid")
        amount_ugx = int(re.sub(r"\D", "", match["digits"]))
        if amount_ugx < self.min_ugx:
            raise self._build_range_error("too_small", self.min_ugx)
        if amount_ugx > self.max_ugx:
            raise self._build_range_error("too_large", self.max_ugx)
        return amount_ugx

    def _build_range_error(self, key: str, limit_ugx: int) -> serializers.ValidationError:
        return serializers.ValidationError(
            self.error_messages[key] % {"amount": format_ugx(limit_ugx)}
        )


class PhoneField(serializers.CharField):
    default_error_messages = {"invalid": _("Enter a Ugandan phone number, like 0772 123456.")}

    def to_internal_value(self, data: Any) -> str:
        phone = parse_phone(super().to_internal_value(data))
        if phone is None:
            self.fail("invalid")
        return phone


class ContactField(serializers.CharField):
    """A phone number in E.164 or an e-mail address in lower case."""

    default_error_messages = {
        "invalid": _("Enter a Ugandan phone number, like 0772 123456, or an e-mail address.")
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        text = normalize_text(super().to_internal_value(data))
        if phone := parse_phone(text):
            return phone
        try:
            validate_email(text)
        except ValidationError:
            self.fail("invalid")
        return text.lower()


class BoundedDateField(serializers.DateField):
    """A date near today, which catches a mistyped year."""

    default_error_messages = {"out_of_range": _("Choose a date within 10 years of today.")}

    def to_internal_value(self, value: Any) -> date:
        parsed_date = super().to_internal_value(value)
        if abs(parsed_date.year - timezone.localdate().year) > MAX_DATE_OFFSET_YEARS:
            self.fail("out_of_range")
        return parsed_date


class SingleLineField(serializers.CharField):
    """Text in which each run of white space becomes one space."""

    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).split())
