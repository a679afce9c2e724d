from concurrent.futures import ThreadPoolExecutor

from app.agencies.links import delete_link
from app.extensions import db
from app.models.agency import AgencyLink
from app.polling.tasks import refresh_link
from app.projects import record_import
from tests.factories import create_user
from tests.sync_helpers import list_entities, list_values, run_due_reads, run_link_refresh


def test_users_who_import_at_once_share_the_same_rows(app, accela_fake, create_client, clock):
    users = [create_user(display_name=name) for name in ("Ana Diaz", "Pat Kim", "Sam Lee")]
    records = accela_fake.generate_records(*users, project_count=4, inspection_count=20)
    link_ids = [str(accela_fake.link_user(user).id) for user in users]

    with ThreadPoolExecutor(len(users)) as executor:
        list(executor.map(refresh_link, link_ids))
    clock.advance(seconds=1)
    run_due_reads()

    for client in map(create_client, users):
        assert len(list_entities(client, "permits")) == len(records)
        assert len(list_entities(client, "inspections")) == 20
        assert list_values(client, "contacts", "name").count("Pat Kim") == 4


def test_unlink_during_an_import_leaves_no_access(app, accela_fake, client, user, monkeypatch):
    accela_fake.create_record(user)
    fetch_stale_relations = record_import.fetch_stale_relations

    def fetch_then_unlink(link, records):
        relations, link_id = fetch_stale_relations(link, records), link.id
        with app.app_context():
            delete_link(db.session.get(AgencyLink, link_id))
        return relations

    monkeypatch.setattr(record_import, "fetch_stale_relations", fetch_then_unlink)
    run_link_refresh(accela_fake.link_user(user))

    assert list_entities(client, "permits") == []
