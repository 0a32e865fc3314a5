from django.utils.crypto import get_random_string

# No vowels, and none of the characters that are confused when read out or handwritten.
REFERENCE_ALPHABET = "23456789CDFGHJKMPQRTVWXY"
GROUP_LENGTH = 5


def generate_reference(prefix: str) -> str:
    """Return a reference such as `P-7K3MC-Q9XD2`. A unique index rejects a collision."""
    groups = [get_random_string(GROUP_LENGTH, REFERENCE_ALPHABET) for _ in range(2)]
    return "-".join([prefix, *groups])


def parse_reference(text: str, *, prefix: str) -> str | None:
    """Return the reference that `text` spells in any case or spacing, or None."""
    characters = "".join(char for char in text.upper() if char.isalnum())
    if len(characters) == 2 * GROUP_LENGTH + len(prefix):
        characters = characters.removeprefix(prefix)
    if len(characters) != 2 * GROUP_LENGTH or not set(characters) <= set(REFERENCE_ALPHABET):
        return None
    return f"{prefix}-{characters[:GROUP_LENGTH]}-{characters[GROUP_LENGTH:]}"
