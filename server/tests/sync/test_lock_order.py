from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select, text

from app.extensions import db
from app.models.agency import AgencyLink
from app.models.inspection import Inspection
from app.sync.change_log import lock_change_log
from app.sync.service import resend_link_entities
from app.transactions import commit
from tests.factories import create_inspection, create_permit
from tests.sync_helpers import list_values

HAS_WAITING_LOCK = text("""
    SELECT EXISTS (
        SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
        WHERE NOT granted AND datname = current_database()
    )
""")


def test_relinking_does_not_deadlock_with_a_commit_in_progress(app, client, user):
    inspection_id = create_inspection(create_permit(user)).id

    def resend_entities():
        with app.app_context():
            resend_link_entities(db.session.scalars(select(AgencyLink)).one())
            commit()

    db.session.get(Inspection, inspection_id).status = "scheduled"
    lock_change_log(is_exclusive=False)
    with ThreadPoolExecutor() as executor:
        future = executor.submit(resend_entities)
        while not (future.done() or db.session.scalar(HAS_WAITING_LOCK)):
            pass
        commit()
        future.result()

    assert list_values(client, "inspections", "status") == ["scheduled"]
