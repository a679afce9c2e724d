"""Creates accounts and records from their specs."""

from datetime import timedelta

from fakes.accela.agencies import get_agency
from fakes.accela.catalog import RECORD_KINDS
from fakes.accela.errors import ValidationError
from fakes.accela.generator import generate_record_specs
from fakes.accela.models import Account, Record
from fakes.accela.specs import AccountSpec, RecordSpec
from fakes.accela.staff_actions import create_inspection, set_record_status
from fakes.context import get_context, get_state


def _create_record(spec: RecordSpec, logins: list[str], parent: Record | None) -> Record:
    if spec.kind not in RECORD_KINDS:
        raise ValidationError(f"kind must be one of {', '.join(RECORD_KINDS)}.")
    state, agency = get_state(), get_agency(spec.agency_id)
    today = get_context().get_local_now(agency.id).date()
    issued_on = today - timedelta(days=spec.issued_days_ago)
    serial = state.create_id()
    number = agency.number_format.format(
        prefix=RECORD_KINDS[spec.kind].number_prefix, issued_on=issued_on, serial=serial
    )
    record = Record(
        id=f"{agency.code}-REC{issued_on:%y}-00000-{serial:05X}",
        agency_id=agency.id,
        number=spec.number or number,
        kind=spec.kind,
        status=None,
        issued_on=issued_on,
        description=spec.description,
        address=spec.address,
        unit=spec.unit,
        has_coordinates=spec.has_coordinates,
        parent_id=parent.id if parent else None,
        logins=[state.get_account(login).login for login in dict.fromkeys(logins + spec.logins)],
        holds=spec.holds,
        wire_overrides=spec.wire_overrides,
    )
    set_record_status(record, spec.status)
    state.records[record.id] = record
    for inspection_spec in spec.inspections:
        create_inspection(record, inspection_spec)
    return record


def create_records(specs: list[RecordSpec], logins: list[str]) -> list[Record]:
    """Create the records in order. Each is open to logins and to its own spec's logins."""
    records, records_by_key = [], dict[str, Record]()
    for spec in specs:
        parent = None
        if spec.parent:
            parent = records_by_key.get(spec.parent) or get_state().get_record(spec.parent)
        records.append(_create_record(spec, logins, parent))
        if spec.key:
            records_by_key[spec.key] = records[-1]
    return records


def create_account(spec: AccountSpec) -> tuple[Account, list[Record]]:
    state = get_state()
    account_id = state.create_id()
    login = (spec.login or f"contractor{account_id}@example.com").lower()
    if login in state.accounts:
        raise ValidationError(f"An account with the login {login} exists.")
    state.accounts[login] = Account(
        id=account_id,
        login=login,
        password=spec.password,
        name=spec.name,
        company=spec.company,
        phone=spec.phone,
    )
    generated_specs = generate_record_specs(spec.generate) if spec.generate else []
    return state.accounts[login], create_records(spec.records + generated_specs, [login])
