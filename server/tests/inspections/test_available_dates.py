from datetime import date

from app.clients.accela import AccelaClient
from app.extensions import db
from tests.inspections.job import FRIDAY, THURSDAY, get_error


def get_dates(job, type_name="Framing"):
    path = f"/permits/{job.permit_id}/available-dates"
    return job.client.get(path, query_string={"type": type_name})


def test_dates_leave_out_full_and_closed_days(job, accela_fake):
    accela_fake.context.state.full_dates["riverton"] = [date.fromisoformat(THURSDAY)]

    assert get_dates(job).json["dates"][:3] == ["2027-01-13", FRIDAY, "2027-01-19"]


def test_request_only_type_has_no_calendar(create_job):
    assert get_dates(create_job("marlow")).json["dates"] is None


def test_forbidden_calendar_does_not_prevent_booking(job, accela_fake):
    accela_fake.add_fault("forbidden", operation="list_available_dates", count=None)

    assert get_dates(job).json["dates"] is None
    assert job.submit_request().json["syncState"] == "synced"


def test_unreachable_agency_is_a_retryable_error(job, accela_fake):
    accela_fake.add_fault("unavailable")

    assert get_error(get_dates(job)) == (502, "agency_unavailable")


def test_unknown_type_is_a_validation_error(job):
    assert get_dates(job, "Moat").json["error"]["fields"] == {"type": "type_not_allowed"}


def test_no_database_connection_is_held_during_the_agency_call(job, monkeypatch):
    transaction_states = []

    def record_transaction_state(*arguments):
        transaction_states.append(db.session().in_transaction())
        return []

    monkeypatch.setattr(AccelaClient, "list_available_dates", record_transaction_state)

    get_dates(job)

    assert transaction_states == [False]


def test_dates_are_read_after_the_agency_token_is_rejected(job, accela_fake):
    accela_fake.add_fault("token_expired", operation="list_available_dates")

    assert THURSDAY in get_dates(job).json["dates"]
