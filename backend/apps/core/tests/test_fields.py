import pytest
from rest_framework.exceptions import ValidationError

from apps.core.fields import AmountField, ContactField
from apps.core.references import generate_reference, parse_reference


@pytest.mark.parametrize(
    "value",
    [
        1_500_000,
        "1500000",
        "1,500,000",
        "1 500 000",
        "1\u00a0500\u202f000",
        "UGX 1,500,000/=",
        " ush 1,500,000 ",
        "1,500,000.00",
    ],
)
def test_amount_is_read_however_it_is_typed(value):
    assert AmountField().run_validation(value) == 1_500_000


@pytest.mark.parametrize(
    "value",
    ["1.5", 1.5, "1,500.50", "1.500", "1,50", "15,00,000", "1.5m", "-5", "1e6", True, 10**30],
)
def test_ambiguous_amount_is_refused(value):
    with pytest.raises(ValidationError, match="whole shillings"):
        AmountField().run_validation(value)


@pytest.mark.parametrize(
    "value",
    [
        "0772 123456",
        "256772123456",
        "+256 (0)772-123-456",
        "772123456",
        "\u202a+256772123456\u202c",
    ],
)
def test_phone_is_normalized(value):
    assert ContactField().run_validation(value) == "+256772123456"


def test_email_ignores_case_and_spaces():
    assert ContactField().run_validation(" Name@Example.COM ") == "name@example.com"


@pytest.mark.parametrize(
    "value", ["077212345", "+254712345678", "0772 12345O", "a@", "a@b.c\nBcc:"]
)
def test_invalid_contact_is_refused(value):
    with pytest.raises(ValidationError, match="Ugandan phone number"):
        ContactField().run_validation(value)


def test_reference_is_found_in_any_case_and_spacing():
    reference = generate_reference("P")

    assert parse_reference(reference.lower().replace("-", " "), prefix="P") == reference
