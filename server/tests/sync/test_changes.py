from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from app.extensions import db
from app.models.inspection import Inspection
from app.models.project import PermitAccess
from app.sync import service
from app.transactions import commit
from tests.database_helpers import get_user_link
from tests.factories import create_inspection, create_permit, create_user, grant_access
from tests.sync_helpers import get_sync_page


def get_changed_ids(page, collection):
    return {entity["id"] for entity in page["changes"].get(collection, [])}


def test_first_sync_is_full_and_holds_the_whole_account(client, user):
    create_inspection(create_permit(user))

    page = get_sync_page(client)

    assert page["isFullSync"]
    assert list(page["changes"]) == [
        "users",
        "agencies",
        "agencyLinks",
        "projects",
        "permits",
        "inspections",
    ]


def test_sync_without_changes_is_empty(client, user):
    create_permit(user)
    cursor = get_sync_page(client)["cursor"]

    assert get_sync_page(client, cursor) == {
        "cursor": cursor,
        "hasMore": False,
        "isFullSync": False,
        "changes": {},
        "removals": {},
    }


def test_pages_deliver_each_entity_once(client, user, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 3)
    permit = create_permit(user)
    expected_ids = [str(create_inspection(permit).id) for _ in range(7)]

    pages = [get_sync_page(client)]
    while pages[-1]["hasMore"]:
        pages.append(get_sync_page(client, pages[-1]["cursor"]))

    received_ids = [id for page in pages for id in get_changed_ids(page, "inspections")]
    assert sorted(received_ids) == sorted(expected_ids)


def test_change_that_commits_late_is_delivered(app, client, user):
    late_inspection = create_inspection(create_permit(user))
    other_inspection_id = create_inspection(create_permit(user)).id
    late_inspection_id = late_inspection.id

    def change_other_inspection_and_sync():
        with app.app_context():
            db.session.get(Inspection, other_inspection_id).status = "scheduled"
            commit()
            return get_sync_page(client)["cursor"]

    late_inspection.status = "cancelled"
    db.session.flush()
    with ThreadPoolExecutor() as executor:
        cursor = executor.submit(change_other_inspection_and_sync).result()
    commit()

    assert get_changed_ids(get_sync_page(client, cursor), "inspections") == {
        str(late_inspection_id)
    }


def test_gaining_access_delivers_a_stored_permit_with_its_inspections(client, user):
    permit = create_permit(create_user())
    inspection = create_inspection(permit)
    cursor = get_sync_page(client)["cursor"]

    grant_access(user, permit)

    page = get_sync_page(client, cursor)
    assert get_changed_ids(page, "projects") == {str(permit.project_id)}
    assert get_changed_ids(page, "permits") == {str(permit.id)}
    assert get_changed_ids(page, "inspections") == {str(inspection.id)}


def test_losing_access_removes_the_permit_with_its_inspections(client, user):
    permit = create_permit(user)
    inspection = create_inspection(permit)
    cursor = get_sync_page(client)["cursor"]

    db.session.delete(db.session.get(PermitAccess, (user.id, permit.id)))
    commit()

    assert get_sync_page(client, cursor)["removals"] == {
        "projects": [str(permit.project_id)],
        "permits": [str(permit.id)],
        "inspections": [str(inspection.id)],
    }


def test_unconfirmed_request_of_another_user_is_not_delivered(client, user):
    author = create_user()
    permit = create_permit(user, author)
    create_inspection(permit, sync_state="pending", requested_by_user_id=author.id)

    assert "inspections" not in get_sync_page(client)["changes"]


def test_notes_of_another_user_are_not_delivered(client, user):
    author = create_user()
    create_inspection(create_permit(user, author), requested_by_user_id=author.id, notes="Code 12")

    assert get_sync_page(client)["changes"]["inspections"][0]["notes"] is None


def test_expired_link_receives_no_new_data(client, user, clock):
    inspection = create_inspection(create_permit(user, create_user()))
    link = get_user_link(user.id)
    link.status, link.expired_at = "expired", clock.now
    commit()
    cursor = get_sync_page(client)["cursor"]

    clock.advance(minutes=1)
    inspection.result = "fail"
    commit()

    assert get_sync_page(client, cursor)["changes"] == {}
    assert get_changed_ids(get_sync_page(client), "inspections") == set()


def test_server_only_column_change_is_not_logged(client, user, clock):
    permit = create_permit(user)
    cursor = get_sync_page(client)["cursor"]

    permit.next_poll_at = clock.now
    commit()

    assert get_sync_page(client, cursor)["changes"] == {}


def test_commit_emits_changed_to_viewers_only(user, socket_events):
    permit = create_permit(user)
    create_user()
    socket_events.clear()

    create_inspection(permit)

    assert socket_events == [("changed", [f"user:{user.id}"])]


def test_malformed_cursor_starts_a_full_sync(client):
    assert get_sync_page(client, "yesterday")["isFullSync"]


def test_cursor_of_another_user_starts_a_full_sync(client, create_client):
    other_cursor = get_sync_page(create_client(create_user()))["cursor"]

    assert get_sync_page(client, other_cursor)["isFullSync"]


def test_cursor_ahead_of_the_log_starts_a_full_sync(client, user):
    create_permit(user)
    cursor = get_sync_page(client)["cursor"]

    db.session.execute(text("UPDATE sync_counters SET last_sequence = 1"))
    commit()

    assert get_sync_page(client, cursor)["isFullSync"]
