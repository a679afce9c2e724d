import pytest


@pytest.fixture
def post_refresh(anonymous_client):
    return lambda tokens: anonymous_client.post(
        "/auth/refresh", json={"refreshToken": tokens["refreshToken"]}
    )


@pytest.fixture
def get_sync_status(anonymous_client):
    return lambda token: (
        anonymous_client.get("/sync", headers={"Authorization": f"Bearer {token}"}).status_code
    )


def test_access_token_expires_after_fifteen_minutes(tokens, get_sync_status, clock):
    assert get_sync_status(tokens["accessToken"]) == 200

    clock.advance(minutes=15)

    assert get_sync_status(tokens["accessToken"]) == 401


def test_refresh_token_is_not_an_access_token(tokens, get_sync_status):
    assert get_sync_status(tokens["refreshToken"]) == 401


def test_field_case_9_refresh_token_works_again_after_a_lost_response(
    tokens, post_refresh, get_sync_status
):
    post_refresh(tokens)

    response = post_refresh(tokens)

    assert get_sync_status(response.json["accessToken"]) == 200


def test_reuse_after_the_successor_was_used_revokes_the_session(
    tokens, post_refresh, get_sync_status
):
    newest_tokens = post_refresh(post_refresh(tokens).json).json

    assert post_refresh(tokens).status_code == 401
    assert post_refresh(newest_tokens).status_code == 401
    assert get_sync_status(newest_tokens["accessToken"]) == 401


def test_sign_out_revokes_both_tokens(tokens, anonymous_client, post_refresh, get_sync_status):
    anonymous_client.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

    assert post_refresh(tokens).status_code == 401
    assert get_sync_status(tokens["accessToken"]) == 401


def test_refresh_token_expires_after_ninety_days(tokens, post_refresh, clock):
    clock.advance(days=90)

    assert post_refresh(tokens).status_code == 401
