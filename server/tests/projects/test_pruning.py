import pytest
from sqlalchemy import select

from app.extensions import db
from app.models.inspection import Inspection
from app.models.project import Contact, Permit, Project
from app.projects.tasks import RETENTION_PERIOD, prune_inaccessible_permits
from tests.sync_helpers import get_sync_page, run_link_refresh

PASSED_FOOTING = {"type": "Footing", "state": "pass", "day_offset": -2}


@pytest.fixture
def record(accela_fake, user):
    return accela_fake.create_record(user, inspections=[PASSED_FOOTING])


def list_rows(model):
    return db.session.scalars(select(model)).all()


def revoke_access_and_prune(link, record):
    run_link_refresh(link)
    record.logins.clear()
    run_link_refresh(link)
    prune_inaccessible_permits()


def test_inaccessible_permit_is_deleted_with_its_project_and_contacts(link, record, clock):
    revoke_access_and_prune(link, record)

    clock.advance(days=RETENTION_PERIOD.days)
    prune_inaccessible_permits()

    assert [list_rows(model) for model in (Permit, Inspection, Project, Contact)] == [[]] * 4


def test_inaccessible_permit_is_kept_within_the_retention_period(link, record, clock):
    revoke_access_and_prune(link, record)

    clock.advance(days=RETENTION_PERIOD.days - 1)
    prune_inaccessible_permits()

    assert len(list_rows(Permit)) == 1


def test_regained_access_restarts_the_retention_period(user, link, record):
    revoke_access_and_prune(link, record)

    record.logins.append(user.auth_subject)
    run_link_refresh(link)

    assert list_rows(Permit)[0].inaccessible_since is None


def test_project_with_an_accessible_permit_loses_only_the_other_permit(
    accela_fake, user, client, link, record, clock
):
    accela_fake.create_record(user, number="KEPT")
    revoke_access_and_prune(link, record)
    expected_changes = get_sync_page(client)["changes"]

    clock.advance(days=RETENTION_PERIOD.days)
    prune_inaccessible_permits()

    assert [permit.number for permit in list_rows(Permit)] == ["KEPT"]
    assert [contact.role for contact in list_rows(Contact)] == ["contractor"]
    assert get_sync_page(client)["changes"] == expected_changes
