"""The authorization-code flow: the agency's sign-in page and the token endpoint."""

import hashlib
import secrets
from base64 import urlsafe_b64encode
from datetime import timedelta
from urllib.parse import urlencode

from flask import Blueprint, abort, redirect, render_template, request
from flask.typing import ResponseReturnValue

from fakes.accela.agencies import ENVIRONMENT, Agency, find_agency_by_code
from fakes.accela.envelope import Json
from fakes.accela.faults import Call
from fakes.accela.fixtures import load_test_logins
from fakes.accela.models import Grant
from fakes.accela.operations import run_call
from fakes.context import get_context, get_state

CODE_LIFETIME = timedelta(minutes=10)
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(hours=8)
TOKEN_BYTE_COUNT = 487  # About 650 characters, as long as Accela's tokens.

blueprint = Blueprint("oauth", __name__, url_prefix="/oauth2")


class TokenError(Exception):
    """Its arguments are the OAuth error code and its description."""


@blueprint.errorhandler(TokenError)
def render_token_error(error: TokenError) -> ResponseReturnValue:
    return {"error": error.args[0], "error_description": error.args[1]}, 400


def _validate_authorization_request() -> Agency:
    agency = find_agency_by_code(request.args.get("agency_name", ""))
    if agency is None:
        abort(400, "agency_name is missing or unknown.")
    if not request.args.get("redirect_uri"):
        abort(400, "redirect_uri is required.")
    for name, expected in (
        ("response_type", "code"),
        ("client_id", get_context().client_id),
        ("environment", ENVIRONMENT),
    ):
        if request.args.get(name) != expected:
            abort(400, f"{name} must be {expected}.")
    return agency


def _redirect_to_client(**parameters: str) -> ResponseReturnValue:
    query = urlencode(parameters | {"state": request.args.get("state", "")})
    return redirect(f"{request.args['redirect_uri']}?{query}")


def _render_sign_in(agency: Agency, error: str | None = None) -> str:
    return render_template(
        "sign_in.html", agency=agency, error=error, test_logins=load_test_logins()
    )


@blueprint.get("/authorize")
def show_sign_in() -> str:
    return _render_sign_in(_validate_authorization_request())


@blueprint.post("/authorize")
def submit_sign_in() -> ResponseReturnValue:
    agency = _validate_authorization_request()
    if "deny" in request.form:
        return _redirect_to_client(error="access_denied")
    context = get_context()
    account = context.state.accounts.get(request.form.get("login", "").strip().lower())
    if account is None or account.password != request.form.get("password"):
        return _render_sign_in(agency, "That email and password don’t match an account."), 401
    # Accela's codes hold characters that break a client that encodes them twice or not at all.
    code = f"{secrets.token_urlsafe(16)}!*{secrets.token_urlsafe(16)}"
    with context.lock:
        context.state.codes[code] = Grant(
            login=account.login,
            agency_id=agency.id,
            scope=request.args.get("scope", ""),
            expires_at=context.clock.get_now() + CODE_LIFETIME,
            redirect_uri=request.args["redirect_uri"],
            code_challenge=request.args.get("code_challenge"),
        )
    return _redirect_to_client(code=code, agency_name=agency.code, environment=ENVIRONMENT)


def _validate_code_exchange(grant: Grant) -> None:
    if request.headers.get("x-accela-appid") != get_context().client_id:
        raise TokenError("invalid_request", "x-accela-appid is missing or unknown.")
    if request.form.get("redirect_uri") != grant.redirect_uri:
        raise TokenError("invalid_request", "redirect_uri differs from the authorization's.")
    digest = hashlib.sha256(request.form.get("code_verifier", "").encode()).digest()
    if grant.code_challenge not in (None, urlsafe_b64encode(digest).rstrip(b"=").decode()):
        raise TokenError("invalid_request", "code_verifier does not match code_challenge.")


def issue_tokens(login: str, agency_id: str, scope: str) -> Json:
    state, now = get_state(), get_context().clock.get_now()

    def store_token(grants: dict[str, Grant], lifetime: timedelta) -> str:
        token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
        grants[token] = Grant(
            login=login, agency_id=agency_id, scope=scope, expires_at=now + lifetime
        )
        return token

    return {
        "access_token": store_token(state.access_tokens, ACCESS_TOKEN_LIFETIME),
        "token_type": "bearer",
        "expires_in": int(ACCESS_TOKEN_LIFETIME.total_seconds()),
        "refresh_token": store_token(state.refresh_tokens, REFRESH_TOKEN_LIFETIME),
        "scope": scope,
    }


@blueprint.post("/token")
def exchange_grant() -> Json:
    context, form = get_context(), request.form
    credentials = (form.get("client_id"), form.get("client_secret"))
    if credentials != (context.client_id, context.client_secret):
        raise TokenError("invalid_client", "The body must hold client_id and client_secret.")
    if form.get("grant_type") == "authorization_code":
        grants, secret = context.state.codes, form.get("code", "")
    elif form.get("grant_type") == "refresh_token":
        grants, secret = context.state.refresh_tokens, form.get("refresh_token", "")
    else:
        raise TokenError("unsupported_grant_type", "grant_type is not supported.")

    def redeem_grant() -> Json:
        grant = grants.pop(secret, None)
        if grant is None or context.clock.get_now() >= grant.expires_at:
            raise TokenError("invalid_request", "The grant is unknown, used or expired.")
        if grant.redirect_uri:
            _validate_code_exchange(grant)
        return issue_tokens(grant.login, grant.agency_id, grant.scope)

    known_grant = grants.get(secret)
    call = Call(
        "token",
        agency_id=known_grant.agency_id if known_grant else None,
        login=known_grant.login if known_grant else None,
    )
    return run_call(call, redeem_grant)
