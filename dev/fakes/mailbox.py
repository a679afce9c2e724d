"""An SMTP handler that keeps what it receives."""

import re
from datetime import datetime
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session

from fakes.schema import CamelCaseModel

SIGN_IN_CODE_PATTERN = re.compile(r"\b\d{6}\b")


class Mail(CamelCaseModel):
    id: int
    recipients: list[str]
    sender: str
    subject: str
    text: str
    html: str
    sent_at: datetime | None
    # The six-digit number in the text, if there is one.
    code: str | None


def _get_body(message: EmailMessage, subtype: str) -> str:
    part = message.get_body(preferencelist=(subtype,))
    return str(part.get_content()) if part else ""


class Mailbox:
    def __init__(self) -> None:
        self.mails: list[Mail] = []

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd names its hooks)
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text = _get_body(message, "plain")
        code_match = SIGN_IN_CODE_PATTERN.search(text)
        self.mails.append(
            Mail(
                id=len(self.mails) + 1,
                recipients=[recipient.lower() for recipient in envelope.rcpt_tos],
                sender=str(message["From"]),
                subject=str(message["Subject"]),
                text=text,
                html=_get_body(message, "html"),
                sent_at=message["Date"].datetime if message["Date"] else None,
                code=code_match[0] if code_match else None,
            )
        )
        return "250 OK"

    def list_mails(self, recipient: str | None) -> list[Mail]:
        """Return the mails to recipient, or all of them, newest first."""
        return [
            mail
            for mail in reversed(self.mails)
            if not recipient or recipient.strip().lower() in mail.recipients
        ]
