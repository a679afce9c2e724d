from uuid import uuid4

import pytest

from app.extensions import db
from app.models.project import Permit
from tests.factories import create_permit, create_user
from tests.inspections.permit_driver import FRIDAY, build_key_header, get_error

INSPECTION_CALLS = [
    ("DELETE", "", None),
    ("POST", "/cancel", None),
    ("POST", "/reschedule", {"preferredDate": FRIDAY, "window": "am"}),
    ("PUT", "/corrections", {"item": "Joist hangers", "isFixed": True}),
]


@pytest.fixture
def same_address_client(driver, create_client):
    """The client of a user with an unrelated permit at driver's address."""
    same_address_user = create_user()
    create_permit(same_address_user, project=db.session.get(Permit, driver.permit_id).project)
    return create_client(same_address_user)


def call_route(client, inspection_id, method, suffix, body):
    path = f"/inspections/{inspection_id}{suffix}"
    return client.open(path, method=method, json=body, headers=build_key_header())


@pytest.mark.parametrize("call", INSPECTION_CALLS, ids=lambda call: call[0] + call[1])
def test_inspection_on_another_permit_is_not_found(driver, same_address_client, call):
    response = call_route(same_address_client, driver.book_inspection(), *call)

    assert get_error(response) == (404, "not_found")
    assert response.json == call_route(same_address_client, uuid4(), *call).json


@pytest.mark.parametrize("call", INSPECTION_CALLS, ids=lambda call: call[0] + call[1])
def test_refused_request_of_a_fellow_contractor_is_not_found(
    driver, other_client, accela_fake, call
):
    accela_fake.add_fault("refusal", operation="schedule")

    response = call_route(other_client, driver.submit_request().json["id"], *call)

    assert get_error(response) == (404, "not_found")


def test_permit_without_access_cannot_be_booked(driver, same_address_client):
    assert get_error(driver.submit_request(client=same_address_client)) == (404, "not_found")


def test_permit_without_access_shows_no_dates(driver, same_address_client):
    response = same_address_client.get(f"/permits/{driver.permit_id}/available-dates?type=Framing")

    assert get_error(response) == (404, "not_found")


def test_id_and_key_of_another_user_reveal_nothing(driver, other_client):
    inspection_id = driver.submit_request("key").json["id"]

    response = driver.submit_request("key", other_client, id=inspection_id, type="Drywall")

    assert response.json == driver.submit_request(permitId=str(uuid4())).json


def test_fellow_contractor_sees_a_request_only_once_the_agency_has_it(
    driver, other_client, accela_fake
):
    accela_fake.add_fault("rate_limit", operation="schedule")
    driver.submit_request()
    assert driver.list_inspections(other_client) == []

    driver.run_beat_after(seconds=60)

    [inspection] = driver.list_inspections(other_client)
    assert (inspection["siteContactPhone"], inspection["notes"]) == (None, None)
