"""Groups permits into projects: by parent record, else by address, else each on its own.

A permit stays in its project when it becomes a parent, and its children join it there, so that
the project's nicknames and threads survive.
"""

from collections.abc import Sequence
from uuid import uuid4

from sqlalchemy import exists, literal, select
from sqlalchemy.dialects.postgresql import insert

from app.clients.accela import Address, Record
from app.extensions import db
from app.models.agency import Agency
from app.models.message import Thread
from app.models.project import Permit, Project, ProjectNickname
from app.sql import match_any


def assign_projects(agency_id: str, entries: Sequence[tuple[Permit, Record]]) -> None:
    """Put each permit in its project, and update the project's address from the record."""
    index = ProjectIndex(agency_id, entries)
    # Parents come first, so that their children find their project.
    for permit, record in sorted(entries, key=lambda entry: not entry[0].has_child_records):
        key = get_grouping_key(permit, record.address)
        if key != permit.grouping_key:
            permit.project = index.select_project(permit, key)
            permit.project_id = permit.project.id
            permit.grouping_key = key
            index.add_permit(permit)
        update_address(permit, record.address)


def get_grouping_key(permit: Permit, address: Address) -> str:
    if permit.parent_external_id or permit.has_child_records or address.key is None:
        return f"record:{permit.parent_external_id or permit.external_id}"
    return f"address:{address.key}"


def list_parent_record_ids(permit: Permit) -> list[str]:
    """Return the record id of permit's parent, and its own if it has child records."""
    own_id = permit.external_id if permit.has_child_records else None
    return list(filter(None, (permit.parent_external_id, own_id)))


class ProjectIndex:
    """The existing projects that the permits of entries could join."""

    def __init__(self, agency_id: str, entries: Sequence[tuple[Permit, Record]]) -> None:
        keys = [get_grouping_key(permit, record.address) for permit, record in entries]
        projects = (
            select(Project)
            .filter_by(agency_id=agency_id)
            .where(match_any(Project.external_id, keys))
        )
        self._projects_by_key = {item.external_id: item for item in db.session.scalars(projects)}

        self._projects_by_record_id: dict[str, Project] = {}
        parent_ids = [item for permit, _ in entries for item in list_parent_record_ids(permit)]
        # A record's own project overwrites that of its children.
        for column in (Permit.parent_external_id, Permit.external_id):
            rows = db.session.execute(
                select(column, Project)
                .join(Permit.project)
                .where(Permit.agency_id == agency_id, match_any(column, parent_ids))
            )
            self._projects_by_record_id.update((str(row_id), project) for row_id, project in rows)

    def add_permit(self, permit: Permit) -> None:
        self._projects_by_record_id[permit.external_id] = permit.project
        if permit.parent_external_id:
            self._projects_by_record_id.setdefault(permit.parent_external_id, permit.project)

    def select_project(self, permit: Permit, key: str) -> Project:
        """Return the project of a permit that is new, or whose address or parent has changed."""
        parent_projects = map(self._projects_by_record_id.get, list_parent_record_ids(permit))
        target = next(filter(None, parent_projects), self._projects_by_key.get(key))
        current: Project | None = permit.project
        if current is None:
            return target or self._create_project(permit.agency_id, key)
        if (
            target in (None, current)
            and key not in self._projects_by_key
            and is_only_permit_in_project(permit)
        ):
            return self._change_key(current, key)
        if target is current or has_messages(current):
            return current
        target = target or self._create_project(permit.agency_id, key)
        copy_nicknames(current, target)
        return target

    def _create_project(self, agency_id: str, key: str) -> Project:
        project = Project(id=uuid4(), agency_id=agency_id, external_id=key)
        db.session.add(project)
        self._projects_by_key[key] = project
        return project

    def _change_key(self, project: Project, key: str) -> Project:
        self._projects_by_key.pop(project.external_id, None)
        self._projects_by_key[key] = project
        project.external_id = key
        project.address = None
        return project


def is_only_permit_in_project(permit: Permit) -> bool:
    is_other_permit = (Permit.project_id == permit.project_id) & (Permit.id != permit.id)
    return not db.session.scalar(select(exists().where(is_other_permit)))


def has_messages(project: Project) -> bool:
    is_used_thread = (Thread.project_id == project.id) & Thread.last_message_at.is_not(None)
    return bool(db.session.scalar(select(exists().where(is_used_thread))))


def copy_nicknames(source: Project, target: Project) -> None:
    rows = select(ProjectNickname.user_id, literal(target.id), ProjectNickname.nickname).where(
        ProjectNickname.project_id == source.id
    )
    db.session.execute(
        insert(ProjectNickname)
        .from_select(["user_id", "project_id", "nickname"], rows)
        .on_conflict_do_nothing()
    )


def update_address(permit: Permit, address: Address) -> None:
    """The record that the project is named after sets its address; the others only fill gaps."""
    project = permit.project
    is_owner = project.external_id == f"record:{permit.external_id}"
    if project.address is None or (is_owner and address.street_line):
        if project.address != address.street_line:
            project.lat = project.lng = None
        project.address = address.street_line
        if address.city:
            project.city, project.state = address.city, address.state or project.state
        elif project.city is None:
            # A street line alone would be geocoded, and navigated to, in any city.
            project.city = db.session.get_one(Agency, permit.agency_id).jurisdiction
        project.postal_code = address.postal_code or project.postal_code
    if project.lat is None and project.address == address.street_line:
        project.lat, project.lng = address.lat, address.lng
