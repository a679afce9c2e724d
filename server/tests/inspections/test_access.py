from uuid import uuid4

import pytest

from app.extensions import db
from app.models.project import Permit
from tests.factories import create_permit, create_user
from tests.inspections.job import FRIDAY, build_key_header, get_error

INSPECTION_CALLS = [
    ("DELETE", "", None),
    ("POST", "/cancel", None),
    ("POST", "/reschedule", {"preferredDate": FRIDAY, "window": "am"}),
    ("PUT", "/corrections", {"item": "Joist hangers", "isFixed": True}),
]


@pytest.fixture
def neighbor_client(job, create_client):
    """The client of a user with an unrelated permit at job's address."""
    neighbor = create_user()
    create_permit(neighbor, project=db.session.get(Permit, job.permit_id).project)
    return create_client(neighbor)


def call_route(client, inspection_id, method, suffix, body):
    path = f"/inspections/{inspection_id}{suffix}"
    return client.open(path, method=method, json=body, headers=build_key_header())


@pytest.mark.parametrize("call", INSPECTION_CALLS, ids=lambda call: call[0] + call[1])
def test_inspection_on_another_permit_is_not_found(job, neighbor_client, call):
    response = call_route(neighbor_client, job.book_inspection(), *call)

    assert get_error(response) == (404, "not_found")
    assert response.json == call_route(neighbor_client, uuid4(), *call).json


@pytest.mark.parametrize("call", INSPECTION_CALLS, ids=lambda call: call[0] + call[1])
def test_refused_request_of_a_fellow_contractor_is_not_found(job, other_client, accela_fake, call):
    accela_fake.add_fault("refusal", operation="schedule")

    response = call_route(other_client, job.submit_request().json["id"], *call)

    assert get_error(response) == (404, "not_found")


def test_permit_without_access_cannot_be_booked(job, neighbor_client):
    assert get_error(job.submit_request(client=neighbor_client)) == (404, "not_found")


def test_permit_without_access_shows_no_dates(job, neighbor_client):
    response = neighbor_client.get(f"/permits/{job.permit_id}/available-dates?type=Framing")

    assert get_error(response) == (404, "not_found")


def test_id_and_key_of_another_user_reveal_nothing(job, other_client):
    inspection_id = job.submit_request("key").json["id"]

    response = job.submit_request("key", other_client, id=inspection_id, type="Drywall")

    assert response.json == job.submit_request(permitId=str(uuid4())).json


def test_fellow_contractor_sees_a_request_only_once_the_agency_has_it(
    job, other_client, accela_fake
):
    accela_fake.add_fault("rate_limit", operation="schedule")
    job.submit_request()
    assert job.list_inspections(other_client) == []

    job.run_beat_after(seconds=60)

    [inspection] = job.list_inspections(other_client)
    assert (inspection["siteContactPhone"], inspection["notes"]) == (None, None)
