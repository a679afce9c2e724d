"""Runs the background reads, and reads what a user's phone would receive."""

from app.extensions import db
from app.polling.scheduler import list_due_agency_ids, process_due_reads
from app.polling.tasks import refresh_link


def run_link_refresh(*links):
    for link_id in [str(link.id) for link in links]:
        refresh_link(link_id)
    db.session.rollback()


def run_due_reads():
    for agency_id in list_due_agency_ids():
        process_due_reads(agency_id)
    db.session.rollback()


def get_sync_page(client, cursor=None):
    response = client.get("/sync", query_string={"since": cursor})
    assert response.status_code == 200
    return response.json


def list_entities(client, collection):
    return get_sync_page(client)["changes"].get(collection, [])


def list_values(client, collection, field):
    return sorted(entity[field] for entity in list_entities(client, collection))
