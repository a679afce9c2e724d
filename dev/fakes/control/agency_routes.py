"""Control of the agencies' data: accounts, records, inspections, comments and tokens."""

from datetime import date
from typing import Literal

from flask import request

from fakes.accela import staff_actions
from fakes.accela.accounts import create_account, create_records
from fakes.accela.agencies import get_agency
from fakes.accela.envelope import Json
from fakes.accela.models import Grant, Hold
from fakes.accela.oauth import issue_tokens
from fakes.accela.specs import AccountSpec, InspectionChange, InspectionSpec, RecordSpec
from fakes.context import get_context, get_state
from fakes.control.locking import create_locking_blueprint
from fakes.schema import CamelCaseModel

ALL_SCOPES = "records inspections addresses users civicid documents batch_request"

blueprint = create_locking_blueprint("agency_control", "/control")


class RecordChange(CamelCaseModel):
    status: str | None = None
    holds: list[Hold] | None = None
    wire_overrides: Json | None = None


class StaffComment(CamelCaseModel):
    text: str
    is_reply: bool = False


class TokenFilter(CamelCaseModel):
    login: str | None = None
    agency_id: str | None = None

    def matches_grant(self, grant: Grant) -> bool:
        return self.login in (None, grant.login) and self.agency_id in (None, grant.agency_id)


class TokenRequest(CamelCaseModel):
    login: str
    agency_id: str


class FullDates(CamelCaseModel):
    dates: list[date]


@blueprint.post("/accounts")
def add_account() -> Json:
    account, records = create_account(AccountSpec.model_validate(request.json))
    return account.to_json() | {"records": [record.to_json() for record in records]}


@blueprint.get("/records")
def list_records() -> Json:
    login = request.args.get("login")
    records = [item for item in get_state().records.values() if login in (None, *item.logins)]
    return {"records": [record.to_json() for record in records]}


@blueprint.post("/records")
def add_record() -> Json:
    [record] = create_records([RecordSpec.model_validate(request.json)], logins=[])
    return record.to_json()


@blueprint.get("/records/<record_id>")
def get_record(record_id: str) -> Json:
    return get_state().get_record(record_id).to_json()


@blueprint.patch("/records/<record_id>")
def change_record(record_id: str) -> Json:
    record, change = get_state().get_record(record_id), RecordChange.model_validate(request.json)
    if "status" in change.model_fields_set:
        staff_actions.set_record_status(record, change.status)
    if change.holds is not None:
        record.holds = change.holds
    if change.wire_overrides is not None:
        record.wire_overrides = change.wire_overrides
    return record.to_json()


@blueprint.route("/records/<record_id>/access/<login>", methods=["PUT", "DELETE"])
def change_access(record_id: str, login: str) -> Json:
    record, account = get_state().get_record(record_id), get_state().get_account(login)
    record.logins = [item for item in record.logins if item != account.login]
    if request.method == "PUT":
        record.logins.append(account.login)
    return record.to_json()


@blueprint.post("/records/<record_id>/inspections")
def add_inspection(record_id: str) -> Json:
    spec = InspectionSpec.model_validate(request.json)
    return staff_actions.create_inspection(get_state().get_record(record_id), spec).to_json()


@blueprint.post("/records/<record_id>/comments")
def add_comment(record_id: str) -> Json:
    record, comment = get_state().get_record(record_id), StaffComment.model_validate(request.json)
    return staff_actions.add_staff_comment(record, comment.text, comment.is_reply).to_json()


@blueprint.get("/requests")
def list_requests() -> Json:
    """List the inspections that citizens requested through the API."""
    login = request.args.get("login")
    requests = [
        inspection.to_json() | {"recordNumber": record.number}
        for record in get_state().records.values()
        for inspection in record.inspections
        if inspection.requested_by and login in (None, inspection.requested_by)
    ]
    return {"requests": requests}


@blueprint.patch("/inspections/<int:inspection_id>")
def change_inspection(inspection_id: int) -> Json:
    record, inspection = get_state().get_inspection(inspection_id)
    change = InspectionChange.model_validate(request.json)
    staff_actions.change_inspection(record, inspection, change)
    return inspection.to_json()


@blueprint.put("/agencies/<agency_id>/full-dates")
def set_full_dates(agency_id: str) -> Json:
    full_dates = FullDates.model_validate(request.json)
    get_state().full_dates[get_agency(agency_id).id] = full_dates.dates
    return full_dates.to_json()


@blueprint.post("/tokens")
def create_tokens() -> Json:
    """Issue tokens without the sign-in page, for a caller that talks to the fake directly."""
    body = TokenRequest.model_validate(request.json)
    account, agency = get_state().get_account(body.login), get_agency(body.agency_id)
    return issue_tokens(account.login, agency.id, ALL_SCOPES)


@blueprint.post("/tokens/<any(expire, revoke):action>")
def invalidate_tokens(action: Literal["expire", "revoke"]) -> Json:
    """`expire` ends the access tokens; `revoke` ends the refresh tokens too."""
    state, token_filter = get_state(), TokenFilter.model_validate(request.json)
    grants = [*state.access_tokens.values()]
    if action == "revoke":
        grants += state.refresh_tokens.values()
    matching_grants = list(filter(token_filter.matches_grant, grants))
    for grant in matching_grants:
        grant.expires_at = min(grant.expires_at, get_context().clock.get_now())
    return {"tokenCount": len(matching_grants)}
