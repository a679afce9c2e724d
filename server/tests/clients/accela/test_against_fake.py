"""Every call of the client, against the fake that reproduces Accela's wire format."""

from dataclasses import replace
from datetime import UTC, date, datetime, time
from urllib.parse import parse_qsl, urlsplit

import pytest
import requests

from app.agencies.connections import build_client, build_oauth, call_with_link
from app.clients import accela
from app.clients.accela import Booking, Hold, Listing, RelatedRecord

THURSDAY = date(2027, 1, 14)


@pytest.fixture
def accela_client(link):
    return call_with_link(link, lambda client: client)


@pytest.fixture
def record(accela_fake, user):
    return accela_fake.create_record(
        user, inspections=[{"type": "Footing", "state": "placeholder"}]
    )


@pytest.fixture
def booking(accela_client, record):
    types = accela_client.list_inspection_types_by_record([record.id])[record.id].items
    return Booking(record.id, types[0].external_id, THURSDAY, time(12), time(17))


def test_authorization_code_flow_and_single_use_refresh(link, user):
    oauth, code_verifier = build_oauth(link.agency), "v" * 43
    response = requests.post(
        oauth.build_authorization_url("state", code_verifier),
        data={"login": user.auth_subject, "password": "greentag"},
        allow_redirects=False,
    )
    code = dict(parse_qsl(urlsplit(response.headers["Location"]).query))["code"]

    first_tokens = oauth.exchange_code(code, code_verifier)
    tokens = oauth.refresh_tokens(first_tokens.refresh_token)

    profile = build_client(link.agency, tokens.access_token).get_citizen_profile()
    assert profile.email == user.auth_subject
    with pytest.raises(accela.RefreshRefusedError):
        oauth.refresh_tokens(first_tokens.refresh_token)


def test_records_come_with_address_and_contacts(accela_client, record):
    [listed_record] = accela_client.list_my_records().items

    assert (listed_record.number, listed_record.status) == (record.number, "issued")
    assert listed_record.address.street_line == "12 Elm St"
    assert {contact.name for contact in listed_record.contacts} == {"Sam Lee"}


def test_relations_and_holds_are_listed_by_record(accela_client, accela_fake, user, record):
    child = accela_fake.create_record(user, parent=record.id, holds=[{"name": "Fees due"}])

    assert accela_client.list_relations_by_record([record.id, child.id]) == {
        record.id: Listing((RelatedRecord(child.id, "child"),)),
        child.id: Listing((RelatedRecord(record.id, "parent"),)),
    }
    assert accela_client.list_holds_by_record([child.id]) == {
        child.id: Listing((Hold("Fees due", None, is_blocking=True),))
    }


def test_long_list_in_a_batch_is_paged(accela_client, accela_fake, user):
    record = accela_fake.create_record(user, inspections=[{"type": "Roof", "state": "fail"}] * 201)

    assert len(accela_client.list_inspections_by_record([record.id])[record.id].items) == 201


def test_available_dates_leave_out_the_weekend(accela_client, booking):
    dates = accela_client.list_available_dates(
        booking.record_external_id, booking.type_external_id, THURSDAY
    )

    assert THURSDAY in dates
    assert date(2027, 1, 16) not in dates


def test_schedule_onto_a_placeholder(accela_client, record, booking):
    [placeholder] = accela_client.list_inspections(record.id).items

    inspection = accela_client.schedule_inspection(booking, placeholder.external_id)

    assert (placeholder.status, inspection.status) == ("placeholder", "scheduled")
    assert inspection.external_id == placeholder.external_id
    assert inspection.scheduled_start_at == datetime(2027, 1, 14, 20, tzinfo=UTC)


def test_schedule_reschedule_and_cancel(accela_client, record, booking):
    first = accela_client.schedule_inspection(booking)
    friday_booking = replace(booking, date=date(2027, 1, 15))
    second = accela_client.reschedule_inspection(first.external_id, friday_booking)
    accela_client.cancel_inspection(second.external_id)

    inspections = accela_client.list_inspections(record.id).items
    statuses = {item.external_id: item.status for item in inspections}
    assert statuses[first.external_id] == "superseded"
    assert statuses[second.external_id] == "cancelled"


def test_script_refusal_has_the_agencys_words(accela_client, accela_fake, booking):
    accela_fake.add_fault("refusal", operation="schedule")

    with pytest.raises(accela.PossibleRefusalError) as raised:
        accela_client.schedule_inspection(booking)

    assert raised.value.reason == "Fees owed: Pay the balance before booking."


@pytest.mark.parametrize("agency_id", ["riverton", "marlow", "eastlake", "ansel"])
def test_results_and_failed_items_in_each_vocabulary(accela_fake, user, agency_id):
    client = call_with_link(accela_fake.link_user(user, agency_id), lambda client: client)
    states = ["fail", "partial", "pass", "declined", "cancelled", "in_progress"]
    inspections = [{"type": "Roof", "state": state, "failed_items": ["Nails"]} for state in states]
    record = accela_fake.create_record(user, agency_id=agency_id, inspections=inspections)

    listed = sorted(client.list_inspections(record.id).items, key=lambda item: item.external_id)

    assert [item.result for item in listed[:3]] == states[:3]
    assert [item.status for item in listed[3:]] == ["cancelled", "cancelled", "in_progress"]
    assert client.list_failed_items(listed[0].external_id) == Listing(("Nails",))


def test_created_comment_is_listed_as_a_citizens(accela_client, record):
    comment_id = accela_client.create_comment(record.id, "Gate’s open <3")

    [comment] = accela_client.list_comments(record.id).items

    assert (comment.external_id, comment.text) == (comment_id, "Gate’s open <3")
    assert comment.is_from_citizen
    assert accela_client.list_comments_by_record([record.id])[record.id].items == (comment,)


def test_uploaded_document_is_listed(accela_client, record):
    document_id = accela_client.upload_document(record.id, "a.jpg", b"jpeg", "image/jpeg", "Photo")

    assert accela_client.list_documents(record.id).items == (
        accela.RecordDocument(document_id, "a.jpg"),
    )
