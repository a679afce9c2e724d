from datetime import datetime, time
from typing import Literal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, Integer, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.models.base import SERVER_ONLY, Base, JsonObject, UuidPrimaryKey, create_foreign_key
from app.models.user import User

LinkStatus = Literal["active", "expired", "revoked"]


class Agency(Base):
    __tablename__ = "agencies"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    jurisdiction: Mapped[str]
    timezone: Mapped[str]
    phone: Mapped[str | None]
    # The tenant and environment at the permitting back end.
    accela_name: Mapped[str]
    accela_environment: Mapped[str]

    cancel_cutoff_hours: Mapped[int]
    reschedule_cutoff_hours: Mapped[int]
    next_day_cutoff_time: Mapped[time | None]
    # ISO weekdays: Monday is 1.
    work_days: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    # {"am": {"start": "08:00", "end": "12:00"}, "pm": {...}}
    window_hours: Mapped[JsonObject]
    observes_federal_holidays: Mapped[bool]
    configured_closed_dates: Mapped[list[JsonObject]]
    # [{"date": "2027-01-18", "name": "..."}]: configured_closed_dates plus the holidays.
    closed_dates: Mapped[list[JsonObject]]

    # Case-folded agency status to our status or result.
    inspection_status_overrides: Mapped[JsonObject]
    permit_status_overrides: Mapped[JsonObject]
    is_messaging_enabled: Mapped[bool]
    permit_validity_days: Mapped[int | None]

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)


class AgencyLink(UuidPrimaryKey, Base):
    __tablename__ = "agency_links"
    __table_args__ = (UniqueConstraint("user_id", "agency_id"),)

    user_id: Mapped[UUID] = create_foreign_key("users.id", index=False)
    agency_id: Mapped[str] = create_foreign_key("agencies.id")
    status: Mapped[LinkStatus]
    agency_contractor_id: Mapped[str]
    # The id of the link's AgencyToken.
    token_ref: Mapped[UUID]
    expired_at: Mapped[datetime | None]
    last_sync_at: Mapped[datetime | None]
    sync_error_code: Mapped[str | None]
    # When the user's list of records is next due to be read.
    next_refresh_at: Mapped[datetime] = mapped_column(index=True, info=SERVER_ONLY)

    user: Mapped[User] = relationship()
    agency: Mapped[Agency] = relationship()


class AgencyToken(UuidPrimaryKey, Base):
    """The encrypted OAuth tokens of an active link."""

    __tablename__ = "agency_tokens"

    link_id: Mapped[UUID] = create_foreign_key("agency_links.id", unique=True)
    encrypted_access_token: Mapped[str]
    encrypted_refresh_token: Mapped[str]
    access_expires_at: Mapped[datetime]
    refreshed_at: Mapped[datetime] = mapped_column(index=True)


class LinkAuthorization(Base):
    """An agency sign-in that has started. Completing it deletes the row."""

    __tablename__ = "link_authorizations"

    state: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = create_foreign_key("users.id")
    agency_id: Mapped[str] = create_foreign_key("agencies.id")
    code_verifier: Mapped[str]
    return_url: Mapped[str]
    expires_at: Mapped[datetime]
