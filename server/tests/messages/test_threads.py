from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import func, select

from app.extensions import db
from app.messages.threads import ensure_threads
from app.models.message import Thread
from app.models.project import Contact, PermitContact
from app.transactions import commit
from tests.factories import create_agency, create_permit, create_project
from tests.message_factories import create_threads
from tests.sync_helpers import list_entities


def test_fellows_on_two_permits_share_one_thread(user, other_user, shared_permit):
    create_permit(user, other_user, project=shared_permit.project)

    assert [thread.permit_id for thread in create_threads(shared_permit)] == [None]


def test_inspector_has_a_thread_for_each_user_and_permit(client, user, shared_permit):
    own_permit = create_permit(user, project=shared_permit.project)
    create_threads(shared_permit, "Dana Ortiz")

    threads = create_threads(own_permit, "Dana Ortiz")

    assert len([thread for thread in threads if thread.permit_id]) == 3
    assert {thread["permitId"] for thread in list_entities(client, "threads")} == {
        None,
        str(shared_permit.id),
        str(own_permit.id),
    }


def test_agency_without_messaging_has_no_inspector_thread(user):
    project = create_project(create_agency(is_messaging_enabled=False))

    assert create_threads(create_permit(user, project=project), "Dana Ortiz") == []


def test_repeated_call_changes_nothing(shared_permit, contractor_thread):
    assert create_threads(shared_permit) == [contractor_thread]


def test_two_users_who_join_at_once_get_one_thread(app, user, other_user, shared_permit):
    permit_id, project_id = shared_permit.id, shared_permit.project_id
    barrier = Barrier(2, timeout=30)

    def add_contact(user_id):
        with app.app_context():
            identity = {"user_id": user_id, "external_id": str(user_id), "name": "Contractor"}
            contact = Contact(project_id=project_id, role="contractor", **identity)
            db.session.add(PermitContact(permit_id=permit_id, contact=contact))
            db.session.flush()
            barrier.wait()
            ensure_threads([project_id])
            commit()

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(add_contact, [user.id, other_user.id]))

    assert db.session.scalar(select(func.count(Thread.id))) == 1
