"""Fetches, in batches, the parts of each record that are due to be read."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from app.clients.accela import (
    AccelaClient,
    AccelaError,
    AgencyInspection,
    Hold,
    InspectionType,
    Listing,
    RecordComment,
)
from app.config import get_settings
from app.extensions import db
from app.messages.agency_replies import list_permit_ids_with_messages
from app.models.project import FINISHED_PERMIT_STATUSES, Permit
from app.polling.schedule import is_stale
from app.sql import match_any


@dataclass(frozen=True)
class PollTarget:
    """What to read of one permit. Unlike a model, it stays loaded when a token refresh commits."""

    permit_id: UUID
    external_id: str
    next_poll_at: datetime | None
    failure_count: int
    needs_holds: bool
    needs_types: bool
    needs_comments: bool


@dataclass(frozen=True)
class Snapshot:
    """The agency's answers about one record. A part that was not due is None."""

    target: PollTarget
    inspections: Listing[AgencyInspection] | AccelaError
    holds: Listing[Hold] | AccelaError | None
    types: Listing[InspectionType] | AccelaError | None
    comments: Listing[RecordComment] | AccelaError | None

    @property
    def results(self) -> tuple[object, ...]:
        return self.inspections, self.holds, self.types, self.comments


def load_targets(permit_ids: Sequence[UUID]) -> list[PollTarget]:
    settings = get_settings()
    commented_ids = list_permit_ids_with_messages(permit_ids)
    permits = db.session.scalars(select(Permit).where(match_any(Permit.id, permit_ids)))
    return [
        PollTarget(
            permit_id=permit.id,
            external_id=permit.external_id,
            next_poll_at=permit.next_poll_at,
            failure_count=permit.poll_failure_count,
            needs_holds=is_part_due(permit, permit.holds_read_at, get_holds_interval(permit)),
            needs_types=is_part_due(permit, permit.types_read_at, settings.poll_details_seconds),
            needs_comments=permit.id in commented_ids,
        )
        for permit in permits
    ]


def get_holds_interval(permit: Permit) -> float:
    """A hold that blocks booking is read at every poll, so that its removal shows soon."""
    is_blocked = any(hold["isBlocking"] for hold in permit.holds)
    return 0 if is_blocked else get_settings().poll_holds_seconds


def is_part_due(permit: Permit, read_at: datetime | None, interval_seconds: float) -> bool:
    if permit.status in FINISHED_PERMIT_STATUSES:
        return read_at is None
    return is_stale(read_at, interval_seconds)


def fetch_snapshots(targets: Sequence[PollTarget], client: AccelaClient) -> list[Snapshot]:
    inspections = client.list_inspections_by_record(item.external_id for item in targets)
    holds = client.list_holds_by_record(item.external_id for item in targets if item.needs_holds)
    types = client.list_inspection_types_by_record(
        item.external_id for item in targets if item.needs_types
    )
    comments = client.list_comments_by_record(
        item.external_id for item in targets if item.needs_comments
    )
    return [
        Snapshot(
            target,
            inspections[target.external_id],
            holds.get(target.external_id),
            types.get(target.external_id),
            comments.get(target.external_id),
        )
        for target in targets
    ]
