"""Six-digit codes that prove ownership of an email address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import func, select

from app.clock import get_now
from app.config import get_settings
from app.errors import ApiError
from app.extensions import db
from app.locks import hold_lock
from app.mail import MailDeliveryError, send_mail
from app.models.user import SignInCode
from app.transactions import commit

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5
SEND_LIMIT_WINDOW = timedelta(hours=1)


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(400, "invalid_code", "code is wrong, expired, used or out of attempts.")


def hash_code(email: str, code: str) -> str:
    """Return a keyed hash: a plain one over a million possible codes is trivial to reverse."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), f"{email}:{code}".encode(), "sha256").hexdigest()


def create_code(email: str) -> tuple[SignInCode, str]:
    with hold_lock(f"sign-in-code:{email}"):
        recent_count = db.session.scalars(
            select(func.count()).where(
                SignInCode.email == email, SignInCode.created_at > get_now() - SEND_LIMIT_WINDOW
            )
        ).one()
        if recent_count >= get_settings().sign_in_codes_per_hour:
            raise ApiError(429, "rate_limited", "Too many codes for this address in one hour.")
        code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
        row = SignInCode(email=email, code_hash=hash_code(email, code), created_at=get_now())
        db.session.add(row)
        commit()
    return row, code


def send_code(email: str) -> None:
    """Mail a code within the request, so that the response reports a delivery failure."""
    row, code = create_code(email)
    try:
        send_mail(
            email,
            f"{code} is your Greentag sign-in code",
            "sign_in_code",
            code=code,
            expiry_minutes=CODE_LIFETIME_MINUTES,
        )
    except MailDeliveryError as error:
        db.session.delete(row)
        commit()
        raise ApiError(503, "mail_unavailable", "The sign-in mail could not be sent.") from error


def verify_code(email: str, code: str) -> list[SignInCode]:
    """Return email's usable codes, locked, if code is one of them. Otherwise count an attempt.

    Earlier codes stay valid, because a slow mail can arrive after the user has asked again.
    """
    usable_rows = db.session.scalars(
        select(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.created_at > get_now() - timedelta(minutes=CODE_LIFETIME_MINUTES),
            SignInCode.failed_attempt_count < MAX_FAILED_ATTEMPTS,
            ~SignInCode.is_used,
        )
        .order_by(SignInCode.id)
        .with_for_update()
    ).all()
    code_hash = hash_code(email, code)
    if any(hmac.compare_digest(row.code_hash, code_hash) for row in usable_rows):
        return list(usable_rows)

    for row in usable_rows:
        row.failed_attempt_count += 1
    commit()
    raise InvalidCodeError
