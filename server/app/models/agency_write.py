from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.models.base import Base, JsonObject, UuidPrimaryKey, create_foreign_key
from app.models.project import Permit
from app.models.user import User

# queued: the agency certainly does not have the write. sent: it may have it.
WriteState = Literal["queued", "sent", "succeeded", "refused", "abandoned"]


class AgencyWrite(UuidPrimaryKey, Base):
    """The intent to change a permit's record at the agency exactly once."""

    __tablename__ = "agency_writes"
    __table_args__ = (UniqueConstraint("user_id", "idempotency_key"),)

    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID | None] = create_foreign_key("users.id", ondelete="SET NULL", index=False)
    permit_id: Mapped[UUID] = create_foreign_key("permits.id")
    # One user's writes with the same queue_id are delivered in sequence order.
    queue_id: Mapped[UUID]
    idempotency_key: Mapped[str | None]
    # Selects the WriteHandler, which interprets subject_id and payload.
    kind: Mapped[str]
    subject_id: Mapped[UUID]
    payload: Mapped[JsonObject]

    state: Mapped[WriteState]
    # The keys of the items that the record held just before the write was sent.
    known_keys: Mapped[list[str]] = mapped_column(default=list)
    sent_at: Mapped[datetime | None]
    # None once the state is final.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    # In state "sent": a refusal that holds only if the record does not show the write.
    refusal_code: Mapped[str | None]
    refusal_reason: Mapped[str | None]
    created_at: Mapped[datetime]

    user: Mapped[User | None] = relationship()
    permit: Mapped[Permit] = relationship()
