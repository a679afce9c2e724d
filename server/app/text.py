"""Pure functions that clean and shorten text."""

import re


def collapse_whitespace(text: str) -> str:
    """Return text trimmed, with one space for each run of spaces, no-break spaces or newlines."""
    return " ".join(text.split())


def normalize_words(text: str | None) -> str:
    """Return text in lower case, with each run of punctuation and spaces as one space."""
    return " ".join(re.findall(r"[^\W_]+", (text or "").casefold()))


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[: max_length - 1].rstrip() + "…"
