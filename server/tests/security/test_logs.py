"""What the application's log handler writes at level DEBUG."""

import json
import logging
from io import StringIO

import pytest
from pythonjsonlogger.json import JsonFormatter
from sqlalchemy import event

from app.extensions import db
from app.models.message import Message, Thread
from tests.full_account import MESSAGE_BODY, NOTES
from tests.message_factories import post_message
from tests.security.route_cases import ORIGIN, list_route_cases


@pytest.fixture
def log_stream(app, caplog):
    caplog.set_level(logging.DEBUG)
    handlers = logging.getLogger().handlers
    [handler] = [item for item in handlers if isinstance(item.formatter, JsonFormatter)]
    stream = StringIO()
    original_stream = handler.setStream(stream)
    yield stream
    handler.setStream(original_stream)


def list_records(log_stream):
    return [json.loads(line) for line in log_stream.getvalue().splitlines()]


def assert_not_logged(log_stream, secrets):
    assert list_records(log_stream)
    assert [secret for secret in secrets if str(secret) in log_stream.getvalue()] == []


def test_sign_in_logs_no_code_token_or_address(log_stream, create_client, sent_mails):
    client, body = create_client(), {"email": "sam@example.com", "displayName": "Sam Lee"}
    client.post("/auth/code", json=body)
    code = sent_mails[0].subject[:6]
    client.post("/auth/session", json=body | {"code": "wrong-guess"})
    tokens = client.post("/auth/session", json=body | {"code": code}).json
    new_tokens = client.post("/auth/refresh", json=tokens).json
    client.post("/auth/sign-out", json=new_tokens)
    client.post("/auth/refresh", json=new_tokens)
    client.get("/sync", headers={"Authorization": f"Bearer {tokens['accessToken']}"})

    secrets = [tokens["accessToken"], tokens["refreshToken"], *new_tokens.values()]
    assert_not_logged(log_stream, [*secrets, body["email"], "wrong"])
    # Six digits can occur by chance in an id or a timestamp.
    assert code not in str(
        [(item["message"], item.get("route")) for item in list_records(log_stream)]
    )


@pytest.mark.parametrize(
    "fault_kind", [None, "token_expired", "unavailable", "refusal", "error_after_commit"]
)
def test_routes_and_tasks_log_no_secret(
    fault_kind, log_stream, account, accela_fake, client, task_queue, monkeypatch
):
    cases = list_route_cases(account)
    callback_query = next(case.body for case in cases if case.route == "POST /agency-links")
    if fault_kind:
        operation = "write" if fault_kind in ("refusal", "error_after_commit") else None
        accela_fake.add_fault(fault_kind, operation=operation, count=None)
        monkeypatch.setattr(accela_fake.context, "unavailable_services", {"nominatim", "osrm"})
    agency_state = accela_fake.context.state
    agency_tokens = {*agency_state.access_tokens, *agency_state.refresh_tokens}

    post_message(client, db.session.get(Thread, account.inspector_thread_id), MESSAGE_BODY)
    client.get("/agency-links/callback", query_string=callback_query)
    for case in cases:
        task_queue.run_all()
        case.send_request(client)

    agency_tokens |= {*agency_state.access_tokens, *agency_state.refresh_tokens}
    credentials = [*agency_tokens, *callback_query.values(), accela_fake.context.client_secret]
    # Every JWT starts with "eyJhbGci".
    assert_not_logged(log_stream, [*credentials, "eyJhbGci", MESSAGE_BODY, NOTES, *ORIGIN.values()])


def test_database_error_logs_no_row_values(log_stream, client, contractor_thread):
    def violate_constraint(mapper, connection, message):
        message.state = None

    event.listen(Message, "before_insert", violate_constraint)
    try:
        response = post_message(client, contractor_thread, MESSAGE_BODY)
    finally:
        event.remove(Message, "before_insert", violate_constraint)

    assert response.status_code == 500
    assert "violates not-null constraint" in log_stream.getvalue()
    assert_not_logged(log_stream, [MESSAGE_BODY])


def test_agency_call_is_logged_with_the_request_id_and_trace_id(log_stream, shared_driver, client):
    path = f"/permits/{shared_driver.permit_id}/available-dates?type=Framing"

    response = client.get(path, headers={"X-Request-Id": "request-0001"})

    agency_record, request_record = list_records(log_stream)[-2:]
    assert response.headers["X-Request-Id"] == "request-0001"
    assert agency_record["request_id"] == request_record["request_id"] == "request-0001"
    assert agency_record["trace_id"]
