"""No endpoint sends more queries for a larger account."""

import pytest

from bench.server.metered_client import MeteredClient
from bench.server.scenario import run_final_round, run_round
from tests.factories import create_user
from tests.sync_helpers import run_link_refresh


@pytest.fixture
def measure_account(app, accela_fake, override_settings, task_queue, monkeypatch):
    """Returns a function that runs the scenario on a new account, and returns its query counts."""
    fakes_url = app.extensions["settings"].accela_api_url
    override_settings(nominatim_url=f"{fakes_url}/nominatim", osrm_url=f"{fakes_url}/osrm")
    # An operation that outlasts its request would change that request's count.
    override_settings(agency_write_wait_seconds=60)
    monkeypatch.setattr("app.inspections.available_dates.SUBMIT_CHECK_TIMEOUT_SECONDS", 60)

    def measure_query_counts(project_count):
        users = [create_user(), create_user()]
        email = users[0].auth_subject
        records = accela_fake.generate_records(
            *users,
            seed=project_count,
            project_count=project_count,
            inspection_count=project_count * 10,
        )
        # The scenario books any permit, and an inspector who is new to it takes more queries.
        for record in records:
            accela_fake.add_inspection(record, type="Roof", state="pass", day_offset=-2)
        failure = {"type": "Roof", "state": "fail", "day_offset": -1, "failed_items": ["Flashing"]}
        accela_fake.create_record(*users, address=f"{project_count} Elm St", inspections=[failure])
        run_link_refresh(*[accela_fake.link_user(user) for user in users])
        task_queue.run_all()

        client = MeteredClient(app)
        run_round(client, email)
        run_final_round(client, email)
        return {name: samples[0]["queryCount"] for name, samples in client.samples.items()}

    return measure_query_counts


def test_query_counts_do_not_grow_with_the_account(measure_account):
    assert measure_account(project_count=10) == measure_account(project_count=1)


def test_scenario_calls_every_endpoint(app, measure_account):
    expected_names = {
        f"{method} {rule.rule.replace('uuid:', '')}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    names = {" ".join(name.split()[:2]) for name in measure_account(project_count=1)}

    assert names == expected_names
