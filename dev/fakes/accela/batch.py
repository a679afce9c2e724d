"""POST /batch: several calls in one round trip."""

from flask import Blueprint, current_app, request

from fakes.accela.envelope import Json, wrap_result
from fakes.accela.errors import ValidationError
from fakes.accela.operations import SUB_REQUEST_KEY, Caller, handle_operation

MAX_SUB_REQUEST_COUNT = 25

blueprint = Blueprint("batch", __name__, url_prefix="/v4")


def _send_sub_request(sub_request: Json) -> Json:
    if not str(sub_request.get("relativeUrl")).startswith("/v4/"):
        return {"status": 400, "code": "invalid_uri", "message": "relativeUrl must start /v4/."}
    response = current_app.test_client().open(
        sub_request["relativeUrl"],
        method=sub_request.get("method", "GET"),
        # A sub-request does not inherit the headers of the batch.
        headers=sub_request.get("headers", {}),
        json=sub_request.get("body"),
        environ_overrides={SUB_REQUEST_KEY: True},
    )
    # Accela documents a sub-response without `page`.
    return {key: value for key, value in response.get_json().items() if key != "page"}


@blueprint.post("/batch")
@handle_operation("batch", "batch_request")
def run_batch(_caller: Caller) -> Json:
    sub_requests = request.get_json()
    if not isinstance(sub_requests, list) or not 1 <= len(sub_requests) <= MAX_SUB_REQUEST_COUNT:
        raise ValidationError(f"The body must be an array of 1 to {MAX_SUB_REQUEST_COUNT} calls.")
    return wrap_result([_send_sub_request(sub_request) for sub_request in sub_requests])
