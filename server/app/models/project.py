from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.models.agency import Agency, AgencyLink
from app.models.base import SERVER_ONLY, Base, JsonObject, UuidPrimaryKey, create_foreign_key

PermitStatus = Literal["issued", "active", "expired", "finaled", "pending", "on_hold", "closed"]
ContactRole = Literal["inspector", "contractor"]

BOOKABLE_PERMIT_STATUSES = ("issued", "active")
UNFINISHED_PERMIT_STATUSES = (*BOOKABLE_PERMIT_STATUSES, "pending")
FINISHED_PERMIT_STATUSES = ("finaled", "closed", "expired")


class Project(UuidPrimaryKey, Base):
    """The permits of one parent record, or else of one address. Its id grants no access."""

    __tablename__ = "projects"
    __table_args__ = (UniqueConstraint("agency_id", "external_id"),)

    agency_id: Mapped[str] = create_foreign_key("agencies.id", index=False)
    # The grouping key: "record:" and a record id, or "address:" and a normalized address.
    external_id: Mapped[str]
    address: Mapped[str | None]
    city: Mapped[str | None]
    state: Mapped[str | None]
    postal_code: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]

    agency: Mapped[Agency] = relationship()


class ProjectNickname(Base):
    __tablename__ = "project_nicknames"

    user_id: Mapped[UUID] = create_foreign_key("users.id", primary_key=True, index=False)
    project_id: Mapped[UUID] = create_foreign_key("projects.id", primary_key=True)
    nickname: Mapped[str]


class Permit(UuidPrimaryKey, Base):
    __tablename__ = "permits"
    __table_args__ = (UniqueConstraint("agency_id", "external_id"),)

    project_id: Mapped[UUID] = create_foreign_key("projects.id")
    agency_id: Mapped[str] = create_foreign_key("agencies.id", index=False)
    external_id: Mapped[str]
    number: Mapped[str]
    type: Mapped[str]
    description: Mapped[str | None]
    status: Mapped[PermitStatus]
    raw_status: Mapped[str | None]
    allowed_inspection_types: Mapped[list[str]] = mapped_column(default=list)
    required_inspection_types: Mapped[list[str]] = mapped_column(default=list)
    # The agency's ids, permissions and cutoffs of each inspection type.
    inspection_types: Mapped[list[JsonObject]] = mapped_column(default=list, info=SERVER_ONLY)
    # [{"name", "message", "isBlocking"}]
    holds: Mapped[list[JsonObject]] = mapped_column(default=list)
    estimated_expiry_date: Mapped[date | None]
    # True from the import until a poll has read the record's inspection types and inspections.
    is_importing: Mapped[bool] = mapped_column(default=False)
    # None until the first poll, which notifies nobody.
    last_polled_at: Mapped[datetime | None] = mapped_column(info=SERVER_ONLY)
    # None while no active link can read the record.
    next_poll_at: Mapped[datetime | None] = mapped_column(index=True, info=SERVER_ONLY)
    # The number of consecutive polls that failed in whole or in part.
    poll_failure_count: Mapped[int] = mapped_column(default=0, server_default="0", info=SERVER_ONLY)
    # When the clean-up first found that no user has access.
    inaccessible_since: Mapped[datetime | None] = mapped_column(info=SERVER_ONLY)
    # When each slow-changing part of the record was last read. None makes it due.
    holds_read_at: Mapped[datetime | None] = mapped_column(info=SERVER_ONLY)
    types_read_at: Mapped[datetime | None] = mapped_column(info=SERVER_ONLY)
    relations_read_at: Mapped[datetime | None] = mapped_column(info=SERVER_ONLY)

    issued_date: Mapped[date | None] = mapped_column(info=SERVER_ONLY)
    # The key of the project that the record's own relations and address select.
    grouping_key: Mapped[str | None] = mapped_column(info=SERVER_ONLY)
    parent_external_id: Mapped[str | None] = mapped_column(index=True, info=SERVER_ONLY)
    has_child_records: Mapped[bool] = mapped_column(default=False, info=SERVER_ONLY)
    # The record's people, as RecordContact objects. Contact rows derive from them.
    record_contacts: Mapped[list[JsonObject]] = mapped_column(default=list, info=SERVER_ONLY)

    project: Mapped[Project] = relationship()
    agency: Mapped[Agency] = relationship()


class PermitAccess(Base):
    """The agency lists this permit among the user's records."""

    __tablename__ = "permit_accesses"

    user_id: Mapped[UUID] = create_foreign_key("users.id", primary_key=True, index=False)
    permit_id: Mapped[UUID] = create_foreign_key("permits.id", primary_key=True)
    link_id: Mapped[UUID] = create_foreign_key("agency_links.id")

    permit: Mapped[Permit] = relationship()
    link: Mapped[AgencyLink] = relationship()


class Contact(UuidPrimaryKey, Base):
    __tablename__ = "contacts"
    __table_args__ = (UniqueConstraint("project_id", "role", "external_id"),)

    project_id: Mapped[UUID] = create_foreign_key("projects.id", index=False)
    role: Mapped[ContactRole]
    # Identifies the person within the project and role.
    external_id: Mapped[str]
    user_id: Mapped[UUID | None] = create_foreign_key("users.id")
    name: Mapped[str]
    phone: Mapped[str | None]
    company: Mapped[str | None]


class PermitContact(Base):
    """Users with access to the permit see the contact."""

    __tablename__ = "permit_contacts"

    permit_id: Mapped[UUID] = create_foreign_key("permits.id", primary_key=True, index=False)
    contact_id: Mapped[UUID] = create_foreign_key("contacts.id", primary_key=True)

    permit: Mapped[Permit] = relationship()
    contact: Mapped[Contact] = relationship()
