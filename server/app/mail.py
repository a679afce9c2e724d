"""Renders and sends mail."""

import smtplib
import ssl
from email.header import Header
from typing import Any

from flask import current_app, render_template
from flask_mail import Connection, Message

SMTP_TIMEOUT_SECONDS = 10


class MailDeliveryError(Exception):
    """The SMTP server did not accept the mail. The message holds no address or content."""


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def encode_subject(subject: str) -> str:
    """Return the header value that a mail client shows as subject, on one line."""
    line = " ".join(subject.split())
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
            connection.send(message)
            is_accepted = True
    except OSError as error:
        # A failure of the closing QUIT command must not cause a second delivery.
        if not is_accepted:
            raise MailDeliveryError(f"SMTP delivery failed with {type(error).__name__}") from None
