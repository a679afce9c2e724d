"""Pure rules for phone numbers as people type them."""

import re

MAX_PHONE_LENGTH = 50
MIN_PHONE_DIGITS = 7
MAX_PHONE_DIGITS = 15
PHONE_EXTENSION_PATTERN = re.compile(r"(?:extension|ext\.?|x|#)\s*[0-9]+\s*$", re.IGNORECASE)


def get_phone_digits(phone: str) -> str:
    """Return the digits of phone without its extension."""
    return re.sub(r"[^0-9]", "", PHONE_EXTENSION_PATTERN.sub("", phone))


def is_valid_phone(phone: str) -> bool:
    has_letters = re.search(r"[A-Za-z]", PHONE_EXTENSION_PATTERN.sub("", phone))
    has_valid_digit_count = MIN_PHONE_DIGITS <= len(get_phone_digits(phone)) <= MAX_PHONE_DIGITS
    return has_valid_digit_count and not has_letters and len(phone) <= MAX_PHONE_LENGTH
