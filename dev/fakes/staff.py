"""The page on which a developer plays the agencies' staff."""

from datetime import date

from flask import redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from fakes.accela import staff_actions
from fakes.accela.agencies import load_agencies
from fakes.accela.faults import Fault
from fakes.accela.inspection_format import get_status_text
from fakes.accela.models import OPEN_STATES
from fakes.accela.specs import InspectionChange
from fakes.context import get_context, get_state
from fakes.control.locking import create_locking_blueprint

MAX_ROW_COUNT = 200

blueprint = create_locking_blueprint("staff", "/staff")


def _redirect_to_page() -> ResponseReturnValue:
    return redirect(url_for(".show_page", q=request.args.get("q")), 303)


@blueprint.get("")
def show_page() -> str:
    query = request.args.get("q", "").strip().lower()
    records = [
        record
        for record in get_state().records.values()
        if query in f"{record.number} {record.address} {' '.join(record.logins)}".lower()
    ]
    rows = [
        (record, inspection)
        for record in records
        for inspection in record.inspections
        if inspection.state in OPEN_STATES or inspection.requested_by
    ]
    rows.sort(key=lambda row: (-row[1].id if row[1].requested_by else 0, row[1].day or date.max))
    return render_template(
        "staff.html",
        agencies=load_agencies(),
        rows=rows[:MAX_ROW_COUNT],
        conversations=[record for record in records if record.comments or record.documents],
        faults=get_context().traffic.faults,
        get_status_text=get_status_text,
        query=query,
    )


@blueprint.post("/inspections/<int:inspection_id>")
def change_inspection(inspection_id: int) -> ResponseReturnValue:
    values = {name: value for name, value in request.form.items() if value}
    failed_items = [line.strip() for line in values.pop("failed_items", "").splitlines()]
    change = InspectionChange.model_validate(values | {"failed_items": filter(None, failed_items)})
    staff_actions.change_inspection(*get_state().get_inspection(inspection_id), change)
    return _redirect_to_page()


@blueprint.post("/records/<record_id>/comments")
def add_comment(record_id: str) -> ResponseReturnValue:
    record = get_state().get_record(record_id)
    staff_actions.add_staff_comment(record, request.form["text"], "is_reply" in request.form)
    return _redirect_to_page()


@blueprint.post("/faults")
def change_faults() -> ResponseReturnValue:
    traffic = get_context().traffic
    if "clear" in request.form:
        traffic.faults = []
    elif request.form["kind"] == "unavailable":
        traffic.faults.append(
            Fault(kind="unavailable", agency_id=request.form["agency_id"], count=None)
        )
    else:
        traffic.faults.append(Fault.model_validate(request.form.to_dict() | {"operation": "write"}))
    return _redirect_to_page()
