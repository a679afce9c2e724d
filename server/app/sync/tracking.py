"""Collects what a transaction changes, so that commit() can write the change log.

ORM changes are collected at each flush. After a bulk INSERT, UPDATE or DELETE, which the ORM does
not see, call record_changes or record_access_changes.
"""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import event, inspect
from sqlalchemy.orm import Session, SessionTransaction, UOWTransaction

from app.extensions import db
from app.models.agency import AgencyLink
from app.models.project import Permit, PermitAccess, PermitContact, Project, ProjectNickname
from app.sync.entities import COLLECTIONS_BY_MODEL

PENDING_CHANGES_KEY = "pending_changes"


@dataclass
class PendingChanges:
    ids_by_model: defaultdict[type[Any], set[object]] = field(
        default_factory=lambda: defaultdict(set)
    )
    # Projects and permits in which it may have changed who sees what.
    access_project_ids: set[UUID] = field(default_factory=set)
    access_permit_ids: set[UUID] = field(default_factory=set)
    # (user id, agency id) of links that were created or deleted.
    link_keys: set[tuple[UUID, str]] = field(default_factory=set)


def get_pending_changes(session: Session) -> PendingChanges:
    pending: PendingChanges = session.info.setdefault(PENDING_CHANGES_KEY, PendingChanges())
    return pending


def record_changes(model: type[Any], entity_ids: Iterable[object]) -> None:
    """Send the rows of model with entity_ids, or their removal, to their viewers."""
    get_pending_changes(db.session()).ids_by_model[model].update(entity_ids)


def record_access_changes(project_ids: Iterable[UUID]) -> None:
    """Work out again who sees each entity of project_ids, and send the differences."""
    get_pending_changes(db.session()).access_project_ids.update(project_ids)


def has_synced_change(instance: Any) -> bool:
    state = inspect(instance)
    unassigned_names = state.unmodified
    return any(
        state.attrs[name].history.has_changes()
        for name, column in state.mapper.columns.items()
        if name not in unassigned_names and not column.info.get("is_server_only")
    )


def track_instance(pending: PendingChanges, instance: Any, is_update: bool) -> None:
    if type(instance) in COLLECTIONS_BY_MODEL:
        pending.ids_by_model[type(instance)].add(instance.id)

    if isinstance(instance, Permit | ProjectNickname):
        pending.ids_by_model[Project].add(instance.project_id)
    if isinstance(instance, PermitAccess | PermitContact):
        pending.access_permit_ids.add(instance.permit_id)
    if isinstance(instance, AgencyLink) and not is_update:
        pending.link_keys.add((instance.user_id, instance.agency_id))
    if isinstance(instance, Permit) and is_update:
        project_id_history = inspect(instance).attrs.project_id.history
        pending.access_project_ids.update(project_id_history.added, project_id_history.deleted)


@event.listens_for(Session, "after_flush")
def track_flush(session: Session, flush_context: UOWTransaction) -> None:
    pending = get_pending_changes(session)
    for instance in [*session.new, *session.deleted]:
        track_instance(pending, instance, is_update=False)
    for instance in filter(has_synced_change, session.dirty):
        track_instance(pending, instance, is_update=True)


@event.listens_for(Session, "after_transaction_end")
def discard_pending_changes(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(PENDING_CHANGES_KEY, None)
