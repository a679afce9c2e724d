"""The text of the record comments that carry an inspector thread. All functions are pure."""

import re
import secrets

TAG_PREFIX = "GT-"
# Staff may retype a tag, so it has no characters that look alike.
TAG_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
TAG_LENGTH = 8
TAG_REGEX = rf"\b{TAG_PREFIX}[{TAG_ALPHABET}]{{{TAG_LENGTH}}}\b"

HEADING_PREFIX = "Greentag message from"
REPLY_INSTRUCTION = "To reply, add a comment to this record that includes"

TAG_PATTERN = re.compile(TAG_REGEX, re.IGNORECASE)
TAG_LINE_PATTERN = re.compile(
    rf"(?:{REPLY_INSTRUCTION} |\bre: ?)?[\[(]?{TAG_REGEX}[\])]?[:,.]? ?(?:- )?", re.IGNORECASE
)
OWN_COMMENT_PATTERN = re.compile(rf"{HEADING_PREFIX} .* {REPLY_INSTRUCTION} \[{TAG_REGEX}\]")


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


def is_own_comment(comment_text: str) -> bool:
    """Return whether build_comment wrote comment_text, even if its whitespace has changed."""
    return OWN_COMMENT_PATTERN.fullmatch(" ".join(comment_text.split())) is not None


def extract_reply(comment_text: str) -> str:
    """Return comment_text without its tags and the reply instruction."""
    text = TAG_LINE_PATTERN.sub("", "\n".join(comment_text.splitlines()))
    return re.sub(r"\n{3,}", "\n\n", text).strip()
