from datetime import time

import pytest

from app.agencies.config_file import AgencyFileError, load_agency_file
from app.agencies.tasks import update_agency_calendars
from app.extensions import db
from app.models.agency import Agency

AGENCY_TOML = """
[[agencies]]
id = "riverton"
name = "City of Riverton"
jurisdiction = "Riverton, CA"
timezone = "America/Los_Angeles"
accela_name = "RIVERTON"
cancel_cutoff_hours = 24
reschedule_cutoff_hours = 12
next_day_cutoff_time = "15:00"
work_days = ["Mon", "Tue"]
closed_dates = [{ date = 2027-03-31, name = "Staff training" }]
inspection_status_overrides = { "Not Ready" = "fail" }
"""


@pytest.fixture
def write_file(tmp_path):
    def write_text(text, encoding="utf-8"):
        path = tmp_path / "agencies.toml"
        path.write_bytes(text.encode(encoding))
        return path

    return write_text


@pytest.fixture
def run_load_command(app, write_file):
    return lambda text: app.test_cli_runner().invoke(
        args=["agencies", "load", str(write_file(text))]
    )


def get_closed_dates():
    return {entry["date"] for entry in db.session.get(Agency, "riverton").closed_dates}


@pytest.mark.parametrize(
    ("original", "replacement"),
    [
        ("\n", "\r\n"),
        ("\n[[agencies]]", "\ufeff[[Agencies]]"),
        ("timezone", "TimeZone"),
        ("America/Los_Angeles", "america/los_angeles"),
        ('"riverton"', '" Riverton "'),
        ('"RIVERTON"', '"Riverton"'),
        ('"15:00"', '"3:00 pm"'),
        ('"15:00"', '"3PM"'),
        ("City of", "City\u00a0of"),
        ('"15:00"', "15:00:00"),
        ('"Mon", "Tue"', '"MONDAY", "tues"'),
        ('"Not Ready" = "fail"', '"NOT READY" = "Fail"'),
    ],
)
def test_file_as_people_save_it_loads_the_same(write_file, original, replacement):
    expected = load_agency_file(write_file(AGENCY_TOML))

    assert load_agency_file(write_file(AGENCY_TOML.replace(original, replacement))) == expected


@pytest.mark.parametrize(
    ("original", "replacement", "expected_message"),
    [
        ('"15:00"', '"3:00"', "next_day_cutoff_time = '3:00': is ambiguous"),
        ("America/Los_Angeles", "EST", "timezone = 'EST': expected an IANA time zone"),
        ("= 24", "= true", "cancel_cutoff_hours = True: expected a number"),
        ('"fail"', '"fail", "NOT READY" = "pass"', "overrides: a key is repeated"),
        ("work_days", "workdays", "agencies #1 workdays"),
        ("cancel_cutoff_hours = 24", "", "cancel_cutoff_hours: Field required"),
        ('"City of Riverton"', "“City of Riverton”", "not valid TOML.*line 4"),
        ("2027-03-31", '"03/04/2027"', "date = '03/04/2027'"),
    ],
)
def test_invalid_file_names_the_cause(write_file, original, replacement, expected_message):
    with pytest.raises(AgencyFileError, match=expected_message):
        load_agency_file(write_file(AGENCY_TOML.replace(original, replacement)))


def test_utf16_file_names_the_encoding(write_file):
    with pytest.raises(AgencyFileError, match="save it as UTF-8"):
        load_agency_file(write_file(AGENCY_TOML, "utf-16"))


def test_repeated_id_is_refused(write_file):
    with pytest.raises(AgencyFileError, match="id is repeated: riverton"):
        load_agency_file(write_file(AGENCY_TOML * 2))


def test_loading_again_updates_the_agency(run_load_command):
    run_load_command(AGENCY_TOML)

    run_load_command(AGENCY_TOML.replace("15:00", "12:00"))

    assert db.session.get(Agency, "riverton").next_day_cutoff_time == time(12)


def test_closed_dates_hold_federal_holidays_and_configured_dates(run_load_command):
    run_load_command(AGENCY_TOML)

    assert {"2027-01-18", "2027-07-05", "2027-10-11", "2027-03-31"} <= get_closed_dates()


def test_calendar_update_adds_the_next_year(run_load_command, clock):
    run_load_command(AGENCY_TOML)
    clock.advance(days=365)

    update_agency_calendars()

    assert "2029-01-01" in get_closed_dates()


def test_agency_list_has_the_calendar_in_wire_format(run_load_command, client):
    run_load_command(AGENCY_TOML)

    [agency] = client.get("/agencies").json["agencies"]

    assert (agency["nextDayCutoffTime"], agency["workDays"]) == ("15:00", [1, 2])
