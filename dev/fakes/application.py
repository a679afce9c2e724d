"""One Flask application that serves every HTTP fake."""

import secrets

from flask import Flask, Response, jsonify, redirect, request
from flask.typing import ResponseReturnValue
from flask_cors import CORS
from pydantic import ValidationError
from werkzeug.exceptions import HTTPException

from fakes import inbox, nominatim, osrm, staff
from fakes.accela import batch, inspection_routes, oauth, record_routes
from fakes.accela.errors import AccelaError
from fakes.accela.fixtures import reset_state
from fakes.context import FakesContext
from fakes.control import agency_routes, system_routes

ROUTE_MODULES = (
    agency_routes,
    batch,
    inbox,
    inspection_routes,
    nominatim,
    oauth,
    osrm,
    record_routes,
    staff,
    system_routes,
)


def _create_trace_id() -> str:
    return f"{secrets.randbelow(10**15):015}-{secrets.token_hex(4)}"


def _render_accela_error(error: AccelaError) -> Response:
    trace_id = _create_trace_id()
    response = jsonify(
        status=error.status, code=error.code, message=error.message, traceId=trace_id
    )
    response.status_code = error.status
    response.headers.update(
        error.headers | {"x-accela-traceId": trace_id, "x-accela-resp-code": error.code}
    )
    return response


def _render_http_error(error: HTTPException) -> Response | HTTPException:
    if not request.path.startswith("/v4/"):
        return error
    status = error.code or 500
    code = {404: "api_not_found", 500: "internal_server_error"}.get(status, "bad_request")
    return _render_accela_error(AccelaError(status, code, error.description or error.name))


def _render_invalid_control_request(error: ValidationError) -> ResponseReturnValue:
    return {"message": str(error)}, 422


def _add_trace_id(response: Response) -> Response:
    response.headers.setdefault("x-accela-traceId", _create_trace_id())
    return response


def create_fakes_app(context: FakesContext) -> Flask:
    app = Flask("fakes")
    app.extensions["fakes"] = context
    CORS(app, resources=["/inbox/messages"])
    for module in ROUTE_MODULES:
        app.register_blueprint(module.blueprint)
    app.add_url_rule("/", "index", lambda: redirect("/staff"))
    app.register_error_handler(AccelaError, _render_accela_error)
    app.register_error_handler(HTTPException, _render_http_error)
    app.register_error_handler(ValidationError, _render_invalid_control_request)
    app.after_request(_add_trace_id)
    with app.app_context():
        if not context.restore_snapshot():
            reset_state()
            context.save_snapshot()
    return app
