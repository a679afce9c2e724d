from urllib.parse import parse_qsl, urlsplit

import pytest

from fakes.application import create_fakes_app

CREDENTIALS = {"client_id": "client-id", "client_secret": "client-secret"}
REDIRECT_URI = "http://127.0.0.1/callback"
AUTHORIZATION = {
    "response_type": "code",
    "client_id": "client-id",
    "redirect_uri": REDIRECT_URI,
    "environment": "TEST",
    "agency_name": "RIVERTON",
    "scope": "records",
    "state": "state-1",
}


def sign_in(client, password="greentag", **parameters):
    form = {"login": "sam@example.com", "password": password}
    return client.post("/oauth2/authorize", query_string=AUTHORIZATION | parameters, data=form)


def exchange_code(client, redirect):
    code = dict(parse_qsl(urlsplit(redirect.location).query))["code"]
    form = {"grant_type": "authorization_code", "code": code, "redirect_uri": REDIRECT_URI}
    headers = {"x-accela-appid": "client-id"}
    return client.post("/oauth2/token", data=CREDENTIALS | form, headers=headers)


def refresh_tokens(client, tokens):
    form = {"grant_type": "refresh_token", "refresh_token": tokens["refresh_token"]}
    return client.post("/oauth2/token", data=CREDENTIALS | form)


def test_code_is_single_use(client):
    redirect = sign_in(client)

    assert exchange_code(client, redirect).json["expires_in"] == 900
    assert exchange_code(client, redirect).status_code == 400


def test_wrong_password_shows_the_page_again(client):
    response = sign_in(client, password="wrong")

    assert response.status_code == 401
    assert "don’t match an account" in response.text


def test_code_with_a_challenge_needs_its_verifier(client):
    assert exchange_code(client, sign_in(client, code_challenge="abc")).status_code == 400


def test_refresh_token_is_single_use(client, citizen):
    assert refresh_tokens(client, citizen.tokens).status_code == 200
    assert refresh_tokens(client, citizen.tokens).status_code == 400


@pytest.mark.parametrize(("action", "expected_status"), [("expire", 200), ("revoke", 400)])
def test_only_revocation_ends_the_refresh_token(client, citizen, action, expected_status):
    client.post(f"/control/tokens/{action}", json={"login": citizen.login})

    assert citizen.send_request("GET", "/records/mine").json["code"] == "token_expired"
    assert refresh_tokens(client, citizen.tokens).status_code == expected_status


def test_clock_jump_expires_the_access_token_but_not_the_link(client, citizen):
    client.put("/control/clock", json={"advanceSeconds": 3 * 24 * 3600})

    assert citizen.send_request("GET", "/records/mine").json["code"] == "token_expired"
    assert refresh_tokens(client, citizen.tokens).status_code == 200


def test_bearer_prefix_is_rejected(citizen):
    headers = {"Authorization": f"Bearer {citizen.tokens['access_token']}"}

    assert citizen.send_request("GET", "/records/mine", headers=headers).status_code == 401


def test_agency_header_must_match_the_token(citizen):
    response = citizen.send_request("GET", "/records/mine", headers={"x-accela-agency": "EASTLAKE"})

    assert response.json["code"] == "unauthorized"


def test_tokens_survive_a_restart_on_the_next_day(create_context, tmp_path):
    first_context = create_context(snapshot_path=tmp_path / "snapshot.json")
    first_client = create_fakes_app(first_context).test_client()
    tokens = exchange_code(first_client, sign_in(first_client)).json
    first_context.clock.set_now(first_context.clock.get_now().replace(day=3))

    second_context = create_context(snapshot_path=tmp_path / "snapshot.json")
    second_client = create_fakes_app(second_context).test_client()

    assert second_context.state.records == first_context.state.records
    assert refresh_tokens(second_client, tokens).status_code == 200
