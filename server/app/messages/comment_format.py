"""The text of the record comments that carry an inspector thread. All functions are pure."""

import re
import secrets

from app.text import collapse_whitespace

TAG_PREFIX = "GT-"
# Staff may retype a tag, so it has no characters that look alike.
TAG_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
TAG_LENGTH = 8
TAG_REGEX = rf"\b{TAG_PREFIX}[{TAG_ALPHABET}]{{{TAG_LENGTH}}}\b"

HEADING_PREFIX = "Greentag message from"
REPLY_INSTRUCTION = "To reply, add a comment to this record that includes"

TAG_PATTERN = re.compile(TAG_REGEX, re.IGNORECASE)
TAG_LINE_PATTERN = re.compile(
    rf"(?:(?:> ?)?{REPLY_INSTRUCTION} |\bre: ?)?[\[(]?{TAG_REGEX}[\])]?[:,.]? ?(?:- )?",
    re.IGNORECASE,
)
OWN_COMMENT_PATTERN = re.compile(
    rf"{HEADING_PREFIX} .* {REPLY_INSTRUCTION} \[(?P<tag>{TAG_REGEX})\]"
)


def generate_tag() -> str:
    return TAG_PREFIX + "".join(secrets.choice(TAG_ALPHABET) for _ in range(TAG_LENGTH))


def build_comment(
    *, sender_name: str, inspector_name: str, body: str, file_names: list[str], tag: str
) -> str:
    paragraphs = [
        f"{HEADING_PREFIX} {sender_name} to {inspector_name}:",
        body,
        f"Photos in this record's documents: {', '.join(file_names)}" if file_names else "",
        f"{REPLY_INSTRUCTION} [{tag}]",
    ]
    return "\n\n".join(filter(None, paragraphs))


def find_tags(comment_text: str) -> set[str]:
    return {tag.upper() for tag in TAG_PATTERN.findall(comment_text)}


def find_own_comment_tag(comment_text: str) -> str | None:
    """Return the tag if build_comment wrote comment_text, even if its whitespace has changed."""
    match = OWN_COMMENT_PATTERN.fullmatch(collapse_whitespace(comment_text))
    return match["tag"] if match else None


def extract_reply(comment_text: str, own_comment_texts: list[str]) -> str:
    """Return comment_text without its tags, the reply instruction and quoted copies of ours."""
    text = "\n".join(comment_text.splitlines())
    for own_text in own_comment_texts:
        # A quotation may have other line breaks, and ">" before its lines.
        quotation = r"[>\s]+".join(map(re.escape, own_text.split()))
        text = re.sub(rf"(?:> ?)?{quotation}", "", text)
    return re.sub(r"\n{3,}", "\n\n", TAG_LINE_PATTERN.sub("", text)).strip()
