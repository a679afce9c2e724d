"""The `account` fixture: the default user with rows in every collection, made through the API."""

from dataclasses import dataclass
from urllib.parse import parse_qsl, urlsplit

import pytest
import requests
from sqlalchemy import select

from app.extensions import db
from app.models.message import Thread
from fakes.accela.specs import DEFAULT_PASSWORD
from tests.inspections.permit_driver import PermitDriver
from tests.message_factories import post_message, put_photo
from tests.sync_helpers import list_entities, run_link_refresh

ADDRESS = "418 Alder St"
FAILED_ITEM = "Strap the water heater"
MESSAGE_BODY = "The lockbox code is kestrel."
NICKNAME = "Okafor remodel"
NOTES = "Beware of the mastiff"
RETURN_URL = "greentag://agency-link"
TIMEOUT_SECONDS = 60


@dataclass
class Account:
    driver: PermitDriver
    link_id: str
    project_id: str
    failed_inspection_id: str
    booking_id: str
    refused_request_id: str
    # With other_user, who shares the permit.
    contractor_thread_id: str
    message_id: str
    attachment_id: str
    inspector_thread_id: str
    failed_message_id: str


def authorize_at_agency(client, login):
    """Sign in on the fake agency's page, and return the code and state of its redirect."""
    body = {"agencyId": "riverton", "returnUrl": RETURN_URL}
    url = client.post("/agency-links/authorizations", json=body).json["authorizationUrl"]
    form = {"login": login, "password": DEFAULT_PASSWORD}
    response = requests.post(url, form, allow_redirects=False, timeout=TIMEOUT_SECONDS)
    query = dict(parse_qsl(urlsplit(response.headers["Location"]).query))
    return {"code": query["code"], "state": query["state"]}


@pytest.fixture
def shared_driver(accela_fake, user, other_user, client, clock, task_queue, override_settings):
    """A permit of user and other_user, whose one inspection has failed."""
    fakes_url = client.application.extensions["settings"].accela_api_url
    override_settings(
        agency_write_wait_seconds=TIMEOUT_SECONDS,
        nominatim_url=f"{fakes_url}/nominatim",
        osrm_url=f"{fakes_url}/osrm",
    )
    links = [accela_fake.link_user(user), accela_fake.link_user(other_user)]
    inspection = {"type": "Footing", "state": "fail", "day_offset": -3}
    record = accela_fake.create_record(
        user,
        other_user,
        address=ADDRESS,
        inspections=[inspection | {"failed_items": [FAILED_ITEM]}],
    )
    run_link_refresh(*links)
    task_queue.run_all()
    return PermitDriver(accela_fake, record, user, client, clock, task_queue)


@pytest.fixture
def account(shared_driver, accela_fake, client, task_queue):
    driver = shared_driver
    [project] = list_entities(client, "projects")
    [failed_inspection] = driver.list_inspections()
    client.patch(f"/projects/{project['id']}", json={"nickname": NICKNAME})

    booking_id = driver.book_inspection(notes=NOTES)
    accela_fake.add_fault("refusal", operation="schedule")
    refused_request = driver.submit_request(type="Drywall", notes=NOTES).json

    threads = db.session.scalars(
        select(Thread)
        .where(Thread.id.in_([thread["id"] for thread in list_entities(client, "threads")]))
        .order_by(Thread.permit_id.nulls_first())
    ).all()
    contractor_thread, inspector_thread = threads[:2]
    attachment_id = put_photo(client, contractor_thread).json["id"]
    message = post_message(client, contractor_thread, MESSAGE_BODY, attachmentIds=[attachment_id])
    accela_fake.add_fault("refusal", operation="create_comments")
    failed_message = post_message(client, inspector_thread, MESSAGE_BODY)
    task_queue.run_all()

    return Account(
        driver=driver,
        link_id=list_entities(client, "agencyLinks")[0]["id"],
        project_id=project["id"],
        failed_inspection_id=failed_inspection["id"],
        booking_id=booking_id,
        refused_request_id=refused_request["id"],
        contractor_thread_id=str(contractor_thread.id),
        message_id=message.json["id"],
        attachment_id=attachment_id,
        inspector_thread_id=str(inspector_thread.id),
        failed_message_id=failed_message.json["id"],
    )
