from datetime import date

from app.clients.accela import AccelaClient
from app.extensions import db
from tests.inspections.permit_driver import FRIDAY, THURSDAY, get_error


def get_available_dates(driver, type_name="Framing"):
    path = f"/permits/{driver.permit_id}/available-dates"
    return driver.client.get(path, query_string={"type": type_name})


def test_dates_leave_out_full_and_closed_days(driver, accela_fake):
    accela_fake.context.state.full_dates["riverton"] = [date.fromisoformat(THURSDAY)]

    assert get_available_dates(driver).json["dates"][:3] == ["2027-01-13", FRIDAY, "2027-01-19"]


def test_request_only_type_has_no_calendar(create_driver):
    assert get_available_dates(create_driver("marlow")).json["dates"] is None


def test_forbidden_calendar_does_not_prevent_booking(driver, accela_fake):
    accela_fake.add_fault("forbidden", operation="list_available_dates", count=None)

    assert get_available_dates(driver).json["dates"] is None
    assert driver.submit_request().json["syncState"] == "synced"


def test_unreachable_agency_is_a_retryable_error(driver, accela_fake):
    accela_fake.add_fault("unavailable")

    assert get_error(get_available_dates(driver)) == (502, "agency_unavailable")


def test_unknown_type_is_a_validation_error(driver):
    assert get_available_dates(driver, "Moat").json["error"]["fields"] == {
        "type": "type_not_allowed"
    }


def test_no_database_connection_is_held_during_the_agency_call(driver, monkeypatch):
    transaction_states = []

    def record_transaction_state(*arguments):
        transaction_states.append(db.session().in_transaction())
        return []

    monkeypatch.setattr(AccelaClient, "list_available_dates", record_transaction_state)

    get_available_dates(driver)

    assert transaction_states == [False]


def test_dates_are_read_after_the_agency_token_is_rejected(driver, accela_fake):
    accela_fake.add_fault("token_expired", operation="list_available_dates")

    assert THURSDAY in get_available_dates(driver).json["dates"]
