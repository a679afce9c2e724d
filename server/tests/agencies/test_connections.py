import pytest
from cryptography.fernet import Fernet

from app.agencies.connections import (
    LinkExpiredError,
    call_with_link,
    get_token_row,
    refresh_access_token,
)
from app.agencies.encryption import decrypt_token
from app.agencies.tasks import enqueue_token_refreshes
from app.clients.accela import AccelaClient, NotSentError, TokenExpiredError
from app.config import get_settings
from app.extensions import db
from tests.factories import create_link


@pytest.fixture
def link(user):
    return create_link(user, access_token="old-access")


def get_profile(link):
    return call_with_link(link, AccelaClient.get_citizen_profile)


def get_stored_refresh_token(link):
    return decrypt_token(get_token_row(link.id).encrypted_refresh_token)


def get_link_status(link):
    db.session.refresh(link)
    return link.status


def test_rejected_access_token_is_refreshed_and_the_call_repeated(link, accela_mock):
    accela_mock.add_expired_token_response()
    accela_mock.add_token_response()
    accela_mock.add_profile_response()

    get_profile(link)

    assert accela_mock.calls[-1].request.headers["Authorization"] == "new-access"


def test_new_refresh_token_survives_a_rollback_by_the_caller(link, accela_mock):
    accela_mock.add_token_response()

    refresh_access_token(link.id, "old-access")
    db.session.rollback()

    assert get_stored_refresh_token(link) == "new-refresh"


def test_token_that_was_already_replaced_is_not_refreshed_again(link, accela_mock):
    token_response = accela_mock.add_token_response()
    refresh_access_token(link.id, "old-access")

    assert refresh_access_token(link.id, "old-access") == "new-access"
    assert token_response.call_count == 1


def test_refused_refresh_expires_the_link(link, accela_mock):
    accela_mock.add_expired_token_response()
    accela_mock.add_token_response(status=400)

    with pytest.raises(LinkExpiredError):
        get_profile(link)

    assert get_link_status(link) == "expired"


def test_outage_of_the_token_endpoint_keeps_the_link(link, accela_mock):
    accela_mock.add_expired_token_response()
    accela_mock.add_token_response(status=503)

    with pytest.raises(NotSentError):
        get_profile(link)

    assert get_link_status(link) == "active"


def test_second_rejection_keeps_the_link(link, accela_mock):
    accela_mock.add_expired_token_response()
    accela_mock.add_token_response()

    with pytest.raises(TokenExpiredError):
        get_profile(link)

    assert get_link_status(link) == "active"


@pytest.mark.parametrize(
    ("minutes", "expected_token"), [(59, "agency-refresh"), (60, "new-refresh")]
)
def test_scheduled_task_refreshes_hour_old_tokens(
    link, accela_mock, clock, task_queue, minutes, expected_token
):
    accela_mock.add_token_response()
    clock.advance(minutes=minutes)

    enqueue_token_refreshes()
    task_queue.run_all()

    assert get_stored_refresh_token(link) == expected_token


def test_tokens_decrypt_without_the_old_key_after_rotation(app, link, override_settings):
    new_key = Fernet.generate_key().decode()
    override_settings(agency_token_keys=[new_key, *get_settings().agency_token_keys])

    app.test_cli_runner().invoke(args=["agencies", "rotate-keys"])

    override_settings(agency_token_keys=[new_key])
    assert get_stored_refresh_token(link) == "agency-refresh"


def test_rotation_without_the_old_key_names_the_cause(app, link, override_settings):
    override_settings(agency_token_keys=[Fernet.generate_key().decode()])

    result = app.test_cli_runner().invoke(args=["agencies", "rotate-keys"])

    assert "No key in AGENCY_TOKEN_KEYS decrypts" in result.output
