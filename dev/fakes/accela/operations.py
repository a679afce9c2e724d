"""What surrounds every API call: authentication, latency, faults and the state lock."""

import time
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import wraps
from typing import Any, get_args

from flask import request

from fakes.accela.agencies import ENVIRONMENT, Agency, get_agency
from fakes.accela.envelope import Json
from fakes.accela.errors import AccelaError, RefusalError, ValidationError
from fakes.accela.faults import Call, Fault, Operation, WriteOperation
from fakes.accela.models import Account, Inspection, Record
from fakes.context import get_context, get_state

SUB_REQUEST_KEY = "fakes.is_sub_request"
PER_ITEM_OPERATIONS = ("cancel", "create_comments", "upload_document")
CLOCK_POLL_SECONDS = 0.05


@dataclass(frozen=True)
class Caller:
    account: Account
    agency: Agency

    def get_local_now(self) -> datetime:
        return get_context().get_local_now(self.agency.id)

    def can_read(self, record: Record) -> bool:
        return record.agency_id == self.agency.id and self.account.login in record.logins

    def get_record(self, record_id: str) -> Record:
        record = get_state().records.get(record_id)
        if record is None or not self.can_read(record):
            # Accela answers 400, not 403 or 404, for a record that the citizen cannot read.
            raise ValidationError(f"Record {record_id} was not found.")
        return record

    def get_inspection(self, inspection_id: int) -> tuple[Record, Inspection]:
        record, inspection = get_state().get_inspection(inspection_id)
        return self.get_record(record.id), inspection


def authenticate_caller(scope: str) -> Caller:
    token = request.headers.get("Authorization")
    if not token:
        raise AccelaError(401, "no_token", "Token is required but not passed in the request.")
    # A "Bearer " prefix makes the lookup fail, as intended.
    grant = get_state().access_tokens.get(token)
    if grant is None:
        raise AccelaError(401, "invalid_token", "Token is invalid.")
    if get_context().clock.get_now() >= grant.expires_at:
        raise AccelaError(401, "token_expired", "Token has expired.")
    agency = get_agency(grant.agency_id)
    for header, expected in (
        ("x-accela-agency", agency.code),
        ("x-accela-environment", ENVIRONMENT),
    ):
        if request.headers.get(header, expected).upper() != expected:
            raise AccelaError(401, "unauthorized", f"{header} does not match the token.")
    if scope not in grant.scope.split():
        raise AccelaError(403, "forbidden", f"The token lacks the scope {scope}.")
    return Caller(get_state().get_account(grant.login), agency)


def _list_target_record_ids() -> list[str]:
    """Return the records that the request names in its path, query or body."""
    path_values = request.view_args or {}
    if "inspection_ids" in path_values or "inspection_id" in path_values:
        joined_ids = str(path_values.get("inspection_ids") or path_values["inspection_id"])
        index = get_state().record_ids_by_inspection_id
        return [index.get(int(part), "") for part in joined_ids.split(",") if part.isdigit()]
    body = request.get_json(silent=True)
    if isinstance(body, dict) and isinstance(body.get("recordId"), dict):
        return [body["recordId"].get("id", "")]
    joined_ids = path_values.get("record_id") or path_values.get("record_ids")
    return str(joined_ids or request.args.get("recordId", "")).split(",")


def _wait_for_delay(started_at: datetime, delay_seconds: float) -> None:
    """Wait in real time, or until a test advances the shared clock past the delay."""
    deadline = started_at + timedelta(seconds=delay_seconds)
    monotonic_deadline = time.monotonic() + delay_seconds
    while get_context().clock.get_now() < deadline and time.monotonic() < monotonic_deadline:
        time.sleep(CLOCK_POLL_SECONDS)


def _run_with_fault(
    call: Call, fault: Fault, started_at: datetime, run_handler: Callable[[], Json]
) -> Json:
    if error := fault.create_error():
        raise error
    if fault.kind == "item_failure":
        if call.operation not in PER_ITEM_OPERATIONS:
            raise RefusalError(fault.message)
        item = {"isSuccess": False, "code": "operation_failed", "message": fault.message}
        return {"status": 200, "result": [item]}
    if fault.kind == "late_commit":
        _wait_for_delay(started_at, fault.delay_seconds)
    body = run_handler()
    if fault.kind == "late_response":
        _wait_for_delay(started_at, fault.delay_seconds)
    if fault.kind == "error_after_commit":
        raise AccelaError(500, "internal_server_error", "An unexpected error occurred.")
    if fault.kind == "emse_error":
        script_log = "Script: AfterEvent<BR>**ERROR: TypeError at line 212<BR>" * 20
        return body | {"code": "emse_error", "message": script_log}
    return body


def run_call(call: Call, handler: Callable[[], Json]) -> Json:
    context = get_context()

    def run_handler() -> Json:
        if call.operation == "batch":
            return handler()  # Each sub-request takes the lock itself.
        with context.lock:
            body = handler()
            if call.is_write or call.operation == "token":
                context.save_snapshot()
            return body

    with context.lock:
        started_at = context.clock.get_now()
        fault = context.traffic.record_call(call)
    if not request.environ.get(SUB_REQUEST_KEY):
        time.sleep(context.traffic.latency_ms / 1000)
    return _run_with_fault(call, fault, started_at, run_handler) if fault else run_handler()


def handle_operation(
    operation: Operation, scope: str
) -> Callable[[Callable[..., Json]], Callable[..., Json]]:
    """Decorate a view that takes the Caller first and returns the response body."""

    def decorate_view(view: Callable[..., Json]) -> Callable[..., Json]:
        @wraps(view)
        def run_view(**path_values: Any) -> Json:
            caller = authenticate_caller(scope)
            call = Call(
                operation=operation,
                is_write=operation in get_args(WriteOperation),
                agency_id=caller.agency.id,
                login=caller.account.login,
                record_ids=_list_target_record_ids(),
            )
            return run_call(call, lambda: view(caller, **path_values))

        return run_view

    return decorate_view
