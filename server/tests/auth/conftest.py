import pytest


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def request_code(anonymous_client, sent_mails):
    """Returns a function that requests a code for an address and returns the mailed code."""

    def request_and_read_code(email="sam@example.com"):
        assert anonymous_client.post("/auth/code", json={"email": email}).status_code == 204
        return sent_mails[-1].subject[:6]

    return request_and_read_code


@pytest.fixture
def post_session(anonymous_client):
    def post_code(code, email="sam@example.com", **profile):
        body = {"email": email, "code": code, "displayName": "Sam Lee"} | profile
        return anonymous_client.post("/auth/session", json=body)

    return post_code


@pytest.fixture
def tokens(request_code, post_session):
    return post_session(request_code()).json
