"""Size and rate limits under gunicorn, where a body can be chunked or arrive slowly."""

import json
from http.client import HTTPConnection
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
import requests

from app.api import MAX_BODY_BYTES
from app.attachments.images import MAX_PHOTO_BYTES
from app.clock import get_system_time
from tests.factories import create_token_header, create_user
from tests.message_factories import encode_image
from tests.processes import build_environment, run_gunicorn

TIMEOUT_SECONDS = 60
REQUESTS_PER_HOUR = 10
# With its overflow, the pool has twice this many connections.
POOL_SIZE = 1


@pytest.fixture(scope="module")
def server_url(shared_app):
    environment = build_environment(
        shared_app, user_rate_limit=f"{REQUESTS_PER_HOUR} per hour", database_pool_size=POOL_SIZE
    )
    with run_gunicorn(environment) as url:
        yield url


@pytest.fixture
def send_request(server_url, clock, user):
    clock.now = get_system_time()

    def send_as_user(method, path, sender=user, **options):
        headers = options.pop("headers", {}) | create_token_header(sender.id)
        return requests.request(
            method, server_url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options
        )

    return send_as_user


def build_upload(thread, content):
    """Return the path, headers and body of an upload."""
    request = requests.Request("PUT", "http://localhost", files={"file": content}).prepare()
    headers = {"Content-Type": request.headers["Content-Type"]}
    return f"/threads/{thread.id}/attachments/{uuid4()}", headers, request.body


def encode_body(body, is_chunked):
    return iter([body]) if is_chunked else body


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413), (9000, 413)])
def test_json_body_limit(send_request, is_chunked, excess_bytes, expected_status):
    body = json.dumps({"displayName": "Sam"}).encode().ljust(MAX_BODY_BYTES + excess_bytes)

    response = send_request("PATCH", "/me", data=encode_body(body, is_chunked))

    assert response.status_code == expected_status


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize("excess_bytes", [1, 100_000])
def test_oversized_photo_is_refused(send_request, contractor_thread, is_chunked, excess_bytes):
    content = encode_image().ljust(MAX_PHOTO_BYTES + excess_bytes, b"\0")
    path, headers, body = build_upload(contractor_thread, content)

    response = send_request("PUT", path, headers=headers, data=encode_body(body, is_chunked))

    assert (response.status_code, response.json()["error"]["code"]) == (413, "payload_too_large")


def test_slow_uploads_hold_no_database_connection(
    send_request, server_url, user, contractor_thread
):
    path, headers, body = build_upload(contractor_thread, encode_image())
    headers |= create_token_header(user.id) | {"Content-Length": str(len(body))}
    connections = [
        HTTPConnection(urlsplit(server_url).netloc, timeout=TIMEOUT_SECONDS)
        for _ in range(2 * POOL_SIZE + 1)
    ]

    for connection in connections:
        connection.request("PUT", path, body[:100], headers)
        assert send_request("GET", "/sync").status_code == 200

    for connection in connections:
        connection.send(body[100:])
        assert connection.getresponse().status == 200
        connection.close()


def test_rate_limit_counts_each_user_separately(send_request):
    responses = [send_request("GET", "/agencies") for _ in range(REQUESTS_PER_HOUR + 1)]

    assert [response.status_code for response in responses] == [200] * REQUESTS_PER_HOUR + [429]
    assert responses[-1].json()["error"]["code"] == "rate_limited"
    assert 1 <= int(responses[-1].headers["Retry-After"]) <= 3601
    assert send_request("GET", "/agencies", sender=create_user()).status_code == 200
