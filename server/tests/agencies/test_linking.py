from urllib.parse import parse_qs, urlsplit

import pytest
from sqlalchemy import select

from app.clients.accela import AccelaClient, CitizenProfile
from app.extensions import db
from app.models.agency import AgencyLink, AgencyToken
from app.transactions import commit
from tests.factories import (
    create_agency,
    create_inspection,
    create_link,
    create_permit,
    create_project,
    create_user,
)


@pytest.fixture
def agency(app, accela_mock):
    accela_mock.add_token_response()
    accela_mock.add_profile_response(contractor_id=7)
    return create_agency()


def post_authorization(client, agency, return_url="greentag://linked"):
    body = {"agencyId": agency.id, "returnUrl": return_url}
    return client.post("/agency-links/authorizations", json=body)


def create_state(client, agency):
    authorization_url = post_authorization(client, agency).json["authorizationUrl"]
    return parse_qs(urlsplit(authorization_url).query)["state"][0]


def post_link(client, state, **body):
    return client.post("/agency-links", json={"code": "abc!", "state": state} | body)


def test_completed_sign_in_creates_an_active_link(client, agency):
    link = post_link(client, create_state(client, agency), agencyName="Riverton").json

    assert (link["status"], link["agencyContractorId"]) == ("active", "7")


def test_agency_tokens_are_neither_returned_nor_stored_in_plain_text(client, agency):
    response = post_link(client, create_state(client, agency))

    row = db.session.scalars(select(AgencyToken)).one()
    assert "new-access" not in response.text + row.encrypted_access_token
    assert "new-refresh" not in response.text + row.encrypted_refresh_token


def test_callback_forwards_code_and_state_without_linking(client, create_client, agency):
    state = create_state(client, agency)

    response = create_client().get(f"/agency-links/callback?state={state}&code=abc%21")

    assert response.location == f"greentag://linked?state={state}&code=abc%21"
    assert db.session.scalars(select(AgencyLink)).all() == []


def test_state_of_another_user_is_refused(client, create_client, agency):
    foreign_state = create_state(create_client(create_user()), agency)

    assert post_link(client, foreign_state).json["error"]["code"] == "invalid_state"


def test_state_is_single_use(client, agency):
    state = create_state(client, agency)
    post_link(client, state)

    assert post_link(client, state).json["error"]["code"] == "invalid_state"


def test_state_expires(client, agency, clock):
    state = create_state(client, agency)

    clock.advance(minutes=30)

    assert post_link(client, state).json["error"]["code"] == "invalid_state"


@pytest.mark.parametrize("body", [{"agencyName": "EASTLAKE"}, {"environment": "TEST"}])
def test_sign_in_to_another_tenant_is_refused(client, agency, body):
    response = post_link(client, create_state(client, agency), **body)

    assert response.json["error"]["code"] == "agency_mismatch"


@pytest.mark.parametrize(
    "return_url",
    [
        "https://other.example/linked",
        "https://app.example.other.example/linked",
        "https://app.example@other.example/linked",
        "exp://127.0.0.1:8081",
        "greentag://linked\r\nSet-Cookie: a=b",
    ],
)
def test_return_url_outside_the_allow_list_is_refused(
    client, agency, override_settings, return_url
):
    override_settings(app_return_urls=["greentag://", "https://app.example"])

    response = post_authorization(client, agency, return_url)

    assert response.json["error"]["fields"] == {"returnUrl": "not_allowed"}


def test_relinking_delivers_what_was_withheld_while_expired(client, user, agency, clock):
    link = create_link(user, agency, agency_contractor_id="7")
    permit = create_permit(user, project=create_project(agency))
    link.status, link.expired_at = "expired", clock.now
    commit()
    inspection = create_inspection(permit)
    cursor = client.get("/sync").json["cursor"]

    post_link(client, create_state(client, agency))

    changes = client.get(f"/sync?since={cursor}").json["changes"]
    assert [entity["id"] for entity in changes["inspections"]] == [str(inspection.id)]


def test_relinking_another_agency_account_drops_the_old_permits(client, user, agency):
    create_link(user, agency, agency_contractor_id="99")
    create_permit(user, project=create_project(agency))

    post_link(client, create_state(client, agency))

    assert "permits" not in client.get("/sync").json["changes"]


def test_unlinking_removes_the_agency_from_the_cache(client, user, agency):
    link_id = create_link(user, agency).id
    create_permit(user, project=create_project(agency))
    cursor = client.get("/sync").json["cursor"]

    client.delete(f"/agency-links/{link_id}")

    removals = client.get(f"/sync?since={cursor}").json["removals"]
    assert set(removals) == {"agencies", "agencyLinks", "projects", "permits"}
    assert db.session.scalars(select(AgencyToken)).all() == []


def test_link_of_another_user_cannot_be_deleted(client, agency):
    link = create_link(create_user(), agency)

    assert client.delete(f"/agency-links/{link.id}").status_code == 404


def test_no_database_connection_is_held_during_the_agency_calls(client, agency, monkeypatch):
    transaction_states = []

    def record_transaction_state(accela_client):
        transaction_states.append(db.session().in_transaction())
        return CitizenProfile("7")

    monkeypatch.setattr(AccelaClient, "get_citizen_profile", record_transaction_state)

    assert post_link(client, create_state(client, agency)).status_code == 201
    assert transaction_states == [False]
