"""Fills the fake with the test logins' accounts and records, dated relative to today."""

import json
import tomllib
from functools import cache

from fakes.accela.accounts import create_account, create_records
from fakes.accela.agencies import FAKES_DIRECTORY, get_agency
from fakes.accela.envelope import Json
from fakes.accela.specs import AccountSpec, RecordSpec
from fakes.accela.state import AccelaState
from fakes.context import get_context


@cache
def load_test_logins() -> list[Json]:
    return list(json.loads((FAKES_DIRECTORY.parent / "testLogins.json").read_text()))


def _load_fixture_file(name: str) -> Json:
    return tomllib.loads((FAKES_DIRECTORY / "fixtures" / name).read_text("utf-8"))


def reset_state() -> None:
    context = get_context()
    fixtures = _load_fixture_file("other_records.toml")
    records = _load_fixture_file("sam_records.toml")["records"] + fixtures["records"]
    context.state = AccelaState()
    for login in load_test_logins():
        create_account(
            AccountSpec(
                login=login["email"],
                password=login["agencyPassword"],
                name=login["displayName"],
                company=login["company"],
                phone=login["phone"],
                generate=fixtures["generated_accounts"].get(login["email"]),
            )
        )
    create_records([RecordSpec(**record) for record in records], logins=[])
    for agency_id, day_offsets in fixtures["full_day_offsets"].items():
        today = context.get_local_now(agency_id).date()
        context.state.full_dates[agency_id] = [
            get_agency(agency_id).add_business_days(today, offset) for offset in day_offsets
        ]
