from datetime import datetime
from uuid import UUID

from flask_login import UserMixin
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.models.base import Base, JsonObject, UuidPrimaryKey, create_foreign_key

NOTIFICATION_SETTING_NAMES = ("results", "schedules", "messages", "problems", "reminders", "email")


class User(UuidPrimaryKey, UserMixin, Base):
    __tablename__ = "users"

    # The normalized email address.
    auth_subject: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    phone: Mapped[str | None]
    notification_settings: Mapped[JsonObject] = mapped_column(
        default=lambda: dict.fromkeys(NOTIFICATION_SETTING_NAMES, True)
    )
    created_at: Mapped[datetime]


class SignInCode(UuidPrimaryKey, Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class AuthSession(UuidPrimaryKey, Base):
    """One sign-in and its family of tokens. Deleting the row revokes them all."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = create_foreign_key("users.id")
    # The generation of the newest refresh token that has been used.
    generation: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()
