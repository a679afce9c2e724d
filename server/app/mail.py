"""Renders and sends mail."""

import logging
import smtplib
import ssl
from email.header import Header
from typing import Any

from flask import current_app, render_template
from flask_mail import Connection, Message

from app.text import collapse_whitespace

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10
SMTP_OK = 250
SMTP_START_MAIL_INPUT = 354
MIN_PERMANENT_FAILURE_CODE = 500


class MailDeliveryError(Exception):
    """The SMTP server did not accept the mail. The message holds no address or content."""


class RecipientRejectedError(MailDeliveryError):
    """The SMTP server rejected the recipient permanently, so a retry must not follow."""


class AtMostOnceSmtp(smtplib.SMTP):
    last_reply_code: int | None = None

    def getreply(self) -> tuple[int, bytes]:
        """Count a missing reply to a fully transmitted mail as acceptance.

        A slow server has usually queued the mail, and each retry would repeat it (RFC 1047).
        """
        try:
            reply = super().getreply()
        except smtplib.SMTPServerDisconnected:
            if self.last_reply_code != SMTP_START_MAIL_INPUT:
                raise
            logger.warning("SMTP server did not reply to the mail's content; it is not sent again")
            reply = SMTP_OK, b""
        self.last_reply_code = reply[0]
        return reply


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        host = AtMostOnceSmtp(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        host.ehlo_or_helo_if_needed()
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def encode_subject(subject: str) -> str:
    """Return the header value that a mail client shows as subject, on one line."""
    line = collapse_whitespace(subject)
    if line.isascii() and "=?" not in line:
        return line
    # Flask-Mail's own encoding is folded a second time when sent, which drops spaces.
    return Header(line, "utf-8", header_name="Subject").encode(maxlinelen=76, linesep="\r\n")


def send_mail(recipient: str, subject: str, template_name: str, **context: Any) -> None:
    """Send templates/mail/<template_name>.html and .txt, or raise MailDeliveryError."""
    message = Message(
        subject=encode_subject(subject),
        recipients=[recipient],
        body=render_template(f"mail/{template_name}.txt", **context),
        html=render_template(f"mail/{template_name}.html", **context),
        extra_headers={"Auto-Submitted": "auto-generated"},
    )
    is_accepted = False
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            # Flask-Mail writes UTF-8 bodies as 8-bit data, which must be declared (RFC 6152).
            if connection.host and connection.host.has_extn("8bitmime"):
                message.mail_options = ["BODY=8BITMIME"]
            connection.send(message)
            is_accepted = True
    except OSError as error:
        # A failure of the closing QUIT command must not cause a second delivery.
        if not is_accepted:
            raise classify_failure(error) from None


def classify_failure(error: OSError) -> MailDeliveryError:
    message = f"SMTP delivery failed with {type(error).__name__}"
    if isinstance(error, smtplib.SMTPRecipientsRefused) and all(
        code >= MIN_PERMANENT_FAILURE_CODE for code, _ in error.recipients.values()
    ):
        return RecipientRejectedError(message)
    return MailDeliveryError(message)
