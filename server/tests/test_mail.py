"""Delivery to a real SMTP server on loopback."""

import socket
import ssl
from datetime import UTC, datetime
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from app.mail import MailDeliveryError, RecipientRejectedError, send_mail

UNACKNOWLEDGED_RECIPIENT = "unacknowledged@example.com"
DEFERRED_RECIPIENT = "deferred@example.com"


class Inbox:
    def __init__(self):
        self.mails = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if not envelope.content.isascii() and "BODY=8BITMIME" not in envelope.mail_options:
            return "554 Undeclared 8-bit data"
        self.mails.append(message_from_bytes(envelope.content, policy=policy.default))
        if envelope.rcpt_tos == [UNACKNOWLEDGED_RECIPIENT]:
            server.transport.abort()
        return "451 Try again later" if envelope.rcpt_tos == [DEFERRED_RECIPIENT] else "250 OK"


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate for localhost, with its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=localhost")
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), serial_number=1)
        .not_valid_before(datetime(2000, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2200, 1, 1, tzinfo=UTC))
        .add_extension(x509.SubjectAlternativeName([x509.DNSName("localhost")]), critical=False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_pem = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path = tmp_path / "localhost.pem"
    path.write_bytes(certificate.public_bytes(pem) + key_pem)
    return path


@pytest.fixture
def listener(app, monkeypatch):
    """A socket that never answers, at which the application's mail is pointed."""
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        values = {"server": "localhost", "port": server_socket.getsockname()[1], "suppress": False}
        for name, value in values.items():
            monkeypatch.setattr(app.extensions["mail"], name, value)
        yield server_socket


@pytest.fixture
def inbox(listener, certificate_path, monkeypatch):
    """The mails of a server that requires TLS, with a trusted certificate."""
    port = listener.getsockname()[1]
    listener.close()
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(certificate_path)
    controller = Controller(
        Inbox(), "127.0.0.1", port, ready_timeout=30, tls_context=tls_context, require_starttls=True
    )
    controller.start()
    yield controller.handler.mails
    controller.stop()


def send_code(recipient="sam@example.com"):
    send_mail(recipient, "Your code", "sign_in_code", code="042137", expiry_minutes=10)


def send_notification(title, text):
    context = {"title": title, "paragraphs": [text], "tone": "primary", "next_step": "Reply."}
    send_mail("sam@example.com", title, "notification", **context)


def get_content(mail, subtype):
    return mail.get_body([subtype]).get_content()


def test_sign_in_code_is_in_both_parts(inbox):
    send_code()

    assert "042137" in get_content(inbox[0], "plain")
    assert "042137" in get_content(inbox[0], "html")


def test_untrusted_certificate_is_refused(inbox, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(MailDeliveryError, match="SSLCertVerificationError"):
        send_code()


def test_silent_server_times_out(listener, monkeypatch):
    monkeypatch.setattr("app.mail.SMTP_TIMEOUT_SECONDS", 0.05)

    with pytest.raises(MailDeliveryError):
        send_code()


def test_users_text_stays_text_in_the_body(inbox):
    text = "Señor “Joe” 🔨 <script>alert(1)</script>"

    send_notification("<b>Sam</b>", text)

    assert text in get_content(inbox[0], "plain")
    assert "Señor “Joe” 🔨 &lt;script&gt;" in get_content(inbox[0], "html")
    assert "<b>" not in get_content(inbox[0], "html")


@pytest.mark.parametrize(
    ("title", "expected_subject"),
    [
        ("Sam\r\nBcc: other@example.com", "Sam Bcc: other@example.com"),
        ("=?utf-8?q?Sam=0ABcc:?=", "=?utf-8?q?Sam=0ABcc:?="),
        ("Señor Müller 🔨 · " * 8 + "St", "Señor Müller 🔨 · " * 8 + "St"),
    ],
)
def test_users_text_stays_text_in_the_subject(inbox, title, expected_subject):
    send_notification(title, "Hello")

    assert inbox[0]["Subject"] == expected_subject
    assert "Bcc" not in inbox[0]


def test_long_line_fits_the_smtp_line_limit(inbox):
    send_notification("Sam", "🔨" * 500)

    assert get_content(inbox[0], "plain").count("🔨") == 500


def test_lost_reply_to_a_transmitted_mail_is_not_a_failure_that_would_be_retried(inbox):
    send_code(UNACKNOWLEDGED_RECIPIENT)

    assert len(inbox) == 1


def test_deferred_mail_is_a_failure(inbox):
    with pytest.raises(MailDeliveryError, match="SMTPDataError"):
        send_code(DEFERRED_RECIPIENT)


def test_connection_lost_before_the_content_is_a_failure(inbox, monkeypatch):
    async def abort_connection(server, argument):
        server.transport.abort()

    monkeypatch.setattr(SMTP, "smtp_DATA", abort_connection)

    with pytest.raises(MailDeliveryError, match="SMTPServerDisconnected"):
        send_code()


@pytest.mark.parametrize(
    ("reply", "expected_type"),
    [("550 No such user", RecipientRejectedError), ("450 Greylisted", MailDeliveryError)],
)
def test_only_a_5xx_reply_rejects_the_recipient(inbox, monkeypatch, reply, expected_type):
    async def reject_recipient(server, argument):
        await server.push(reply)

    monkeypatch.setattr(SMTP, "smtp_RCPT", reject_recipient)

    with pytest.raises(MailDeliveryError) as raised:
        send_code()

    assert raised.type is expected_type
