from datetime import timedelta

import pytest

from tests.sync_helpers import list_values, run_due_reads, run_link_refresh

TYPE_NAMES = ("Framing", "Roof")


@pytest.fixture
def record(accela_fake, user):
    """A record that is polled hourly."""
    return accela_fake.create_record(user)


def run_polls(permit, clock, count):
    """Return the delay, in minutes, that follows each poll."""
    delays = []
    for _ in range(count):
        clock.now = permit.next_poll_at
        run_due_reads()
        delays.append((permit.next_poll_at - clock.now) / timedelta(minutes=1))
    return delays


@pytest.mark.parametrize("fault_kind", ["refusal", "token_expired"])
def test_failing_record_backs_off_up_to_its_usual_interval(accela_fake, permit, clock, fault_kind):
    accela_fake.add_fault(fault_kind, operation="list_inspections", count=None)

    assert run_polls(permit, clock, 8) == [1, 2, 4, 8, 16, 32, 60, 60]


def test_record_that_looks_like_an_outage_stops_counting_as_one(accela_fake, link, permit, clock):
    accela_fake.add_fault("connection_failure", operation="list_inspections", count=None)

    assert run_polls(permit, clock, 7) == [1, 1, 1, 8, 16, 32, 60]
    assert link.sync_error_code is None


def test_successful_poll_resets_the_backoff(accela_fake, permit, clock):
    accela_fake.add_fault("refusal", operation="list_inspections", count=3)
    run_polls(permit, clock, 4)
    accela_fake.add_fault("refusal", operation="list_inspections")

    assert run_polls(permit, clock, 1) == [1]


@pytest.mark.parametrize(
    "operation", ["batch", "list_conditions", "list_related_records", "list_inspection_types"]
)
def test_forbidden_endpoint_does_not_stop_the_import(accela_fake, client, user, link, operation):
    accela_fake.create_record(user, inspections=[{"type": "Roof", "state": "pass"}])
    accela_fake.add_fault("forbidden", operation=operation, count=None)

    run_link_refresh(link)

    assert list_values(client, "inspections", "result") == ["pass"]
    assert list_values(client, "permits", "isImporting") == [False]
    assert link.sync_error_code is None


def test_failing_checklist_does_not_block_the_permits_other_checklists(
    accela_fake, client, user, link, task_queue
):
    failure = {"state": "fail", "failed_items": ["Missing hanger"]}
    accela_fake.create_record(user, inspections=[failure | {"type": name} for name in TYPE_NAMES])
    accela_fake.add_fault("refusal", operation="list_checklists")

    run_link_refresh(link)
    task_queue.run_all()

    assert list(map(len, list_values(client, "inspections", "failedItems"))) == [0, 1]
