from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, create_foreign_key


class SyncCounter(Base):
    """Numbers a user's changes. Its row lock makes sequence order equal commit order."""

    __tablename__ = "sync_counters"

    user_id: Mapped[UUID] = create_foreign_key("users.id", primary_key=True, index=False)
    last_sequence: Mapped[int] = mapped_column(BigInteger)


class SyncChange(Base):
    """The latest change to one entity, as one user sees it."""

    __tablename__ = "sync_changes"
    __table_args__ = (Index(None, "user_id", "sequence"),)

    entity_id: Mapped[str] = mapped_column(primary_key=True)
    collection: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = create_foreign_key("users.id", primary_key=True, index=False)
    project_id: Mapped[UUID | None] = mapped_column(index=True)
    sequence: Mapped[int] = mapped_column(BigInteger)
    is_removed: Mapped[bool]
