"""The transitions of a write to its final states. None of them commits."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import select

from app.agency_writes.handlers import get_handler
from app.clients.accela import Listing
from app.extensions import db
from app.models.agency_write import AgencyWrite, WriteState
from app.sql import match_any


def close_write(write: AgencyWrite, state: WriteState) -> None:
    write.state = state
    write.next_attempt_at = None
    write.known_keys = []


def complete_write(write: AgencyWrite, result: Any) -> None:
    write.refusal_code = write.refusal_reason = None
    close_write(write, "succeeded")
    get_handler(write.kind).complete(write, result)


def refuse_write(write: AgencyWrite, code: str, reason: str | None) -> None:
    write.refusal_code = code
    write.refusal_reason = reason
    close_write(write, "refused")
    get_handler(write.kind).refuse(write)


def abandon_write(write: AgencyWrite) -> None:
    close_write(write, "abandoned")
    get_handler(write.kind).abandon(write)


def reconcile_write(write: AgencyWrite, listing: Listing[Any]) -> bool:
    """Complete a sent write if listing shows it, and return whether it does."""
    result = get_handler(write.kind).find_result(write, listing)
    if result is not None:
        complete_write(write, result)
    return result is not None


def list_sent_writes(permit_ids: Iterable[UUID], kinds: Iterable[str]) -> list[AgencyWrite]:
    statement = (
        select(AgencyWrite)
        .filter_by(state="sent")
        .where(match_any(AgencyWrite.permit_id, permit_ids), AgencyWrite.kind.in_(kinds))
        .order_by(AgencyWrite.sequence)
    )
    return list(db.session.scalars(statement))
