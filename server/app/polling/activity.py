"""Summarizes a permit's inspections, which decide how often it is polled."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Date, SQLColumnExpression, cast, func, literal, select

from app.clock import get_now
from app.config import get_settings
from app.extensions import db
from app.models.agency import Agency
from app.models.inspection import Inspection
from app.models.project import FINISHED_PERMIT_STATUSES, Permit
from app.sql import match_any


@dataclass(frozen=True)
class PermitActivity:
    has_inspection_today: bool | None = False
    has_open_inspection: bool = False
    last_passed_date: date | None = None
    last_result_change_at: datetime | None = None


def load_activities(permit_ids: Iterable[UUID]) -> defaultdict[UUID, PermitActivity]:
    scheduled_date = func.coalesce(
        cast_to_local_date(Inspection.scheduled_at), Inspection.preferred_date
    )
    is_today = scheduled_date == cast_to_local_date(literal(get_now()))
    is_completed = Inspection.status == "completed"
    rows = db.session.execute(
        select(
            Inspection.permit_id,
            func.bool_or(is_today),
            func.bool_or(~is_completed),
            func.max(cast_to_local_date(Inspection.completed_at)).filter(
                Inspection.result == "pass"
            ),
            func.max(Inspection.updated_at).filter(is_completed),
        )
        .join(Inspection.permit)
        .join(Permit.agency)
        .where(
            match_any(Inspection.permit_id, permit_ids),
            Inspection.status.not_in(("draft", "cancelled")),
        )
        .group_by(Inspection.permit_id)
    )
    return defaultdict(PermitActivity, {row[0]: PermitActivity(*row[1:]) for row in rows})


def cast_to_local_date(instant: SQLColumnExpression[datetime | None]) -> SQLColumnExpression[date]:
    return cast(func.timezone(Agency.timezone, instant), Date)


def get_poll_interval_seconds(
    permit: Permit, activity: PermitActivity, is_awaiting_reply: bool
) -> float:
    settings = get_settings()
    if activity.has_inspection_today:
        return settings.poll_inspection_day_seconds
    if is_awaiting_reply:
        return settings.poll_open_seconds
    if permit.status in FINISHED_PERMIT_STATUSES:
        return settings.poll_finished_seconds
    return (
        settings.poll_open_seconds if activity.has_open_inspection else settings.poll_idle_seconds
    )
