import pytest
from sqlalchemy import select

from app.auth.tasks import delete_expired_credentials
from app.extensions import db
from app.models.user import AuthSession, SignInCode
from tests.factories import create_link, create_user


def get_wrong_code(code):
    return "000001" if code == "000000" else "000000"


def test_new_user_signs_in_with_the_mailed_code(request_code, post_session):
    response = post_session(request_code(), phone="(555) 010-0142")

    assert response.status_code == 201
    assert response.json["user"]["displayName"] == "Sam Lee"
    assert response.json["hasAgencyLinks"] is False


def test_returning_user_gets_the_same_account(request_code, post_session):
    user = create_user(auth_subject="sam@example.com")
    create_link(user)

    response = post_session(request_code(), displayName=None)

    assert response.json["user"]["id"] == str(user.id)
    assert response.json["hasAgencyLinks"] is True


def test_email_and_code_as_typed_equal_their_clean_forms(request_code, post_session):
    code = request_code(" Sam@Example.COM ")

    response = post_session(f"{code[:3]} {code[3:]}", email="sam@example.com")

    assert response.json["user"]["authSubject"] == "sam@example.com"


def test_code_stays_usable_while_a_new_user_adds_a_name(request_code, post_session):
    code = request_code()

    assert post_session(code, displayName=None).json["error"]["code"] == "profile_required"
    assert post_session(code).status_code == 201


def test_earlier_code_works_after_another_is_requested(request_code, post_session):
    first_code = request_code()
    request_code()

    assert post_session(first_code).status_code == 201


def test_code_is_single_use(request_code, post_session):
    code = request_code()
    post_session(code)

    assert post_session(code).json["error"]["code"] == "invalid_code"


def test_code_expires_after_ten_minutes(request_code, post_session, clock):
    code = request_code()

    clock.advance(minutes=10)

    assert post_session(code).json["error"]["code"] == "invalid_code"


def test_code_does_not_work_for_another_address(request_code, post_session):
    assert post_session(request_code(), email="pat@example.com").status_code == 400


@pytest.mark.parametrize(("guess_count", "expected_status"), [(4, 201), (5, 400)])
def test_five_wrong_attempts_invalidate_the_code(
    request_code, post_session, guess_count, expected_status
):
    code = request_code()
    for _ in range(guess_count):
        post_session(get_wrong_code(code))

    assert post_session(code).status_code == expected_status


def test_sixth_code_in_an_hour_is_refused(request_code, anonymous_client):
    for _ in range(5):
        request_code()

    response = anonymous_client.post("/auth/code", json={"email": "sam@example.com"})

    assert response.json["error"]["code"] == "rate_limited"


def test_code_requests_are_limited_by_ip_address(anonymous_client, override_settings):
    override_settings(sign_in_ip_rate_limit="2 per hour")

    statuses = [
        anonymous_client.post("/auth/code", json={"email": f"user{index}@example.com"}).status_code
        for index in range(3)
    ]

    assert statuses == [204, 204, 429]


def test_mail_outage_is_reported(anonymous_client, app, monkeypatch):
    monkeypatch.setattr(app.extensions["mail"], "suppress", False)

    response = anonymous_client.post("/auth/code", json={"email": "sam@example.com"})

    assert response.json["error"]["code"] == "mail_unavailable"


@pytest.mark.parametrize("email", ["sam", "sam@", "sam@example.com\nBcc: pat@example.com"])
def test_malformed_email_is_refused(anonymous_client, email):
    response = anonymous_client.post("/auth/code", json={"email": email})

    assert response.json["error"]["fields"] == {"email": "invalid_email"}


def test_cleanup_deletes_expired_codes_and_sessions(tokens, clock):
    clock.advance(days=90)

    delete_expired_credentials()

    assert db.session.scalars(select(SignInCode)).all() == []
    assert db.session.scalars(select(AuthSession)).all() == []
