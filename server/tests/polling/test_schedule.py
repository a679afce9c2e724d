from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from app.extensions import db
from app.locks import hold_record_lock
from app.models.project import Permit
from app.polling import permit_poller
from app.polling.schedule import claim_due_permits, request_poll
from app.polling.scheduler import hold_polling_slot
from app.polling.tasks import enqueue_due_polls
from app.transactions import commit
from fakes.accela.models import Hold
from tests.factories import create_user
from tests.settings import NOW
from tests.sync_helpers import list_values, run_due_reads, run_link_refresh


@pytest.mark.parametrize(
    ("values", "expected_interval"),
    [
        ({"inspections": [{"type": "Roof", "state": "scheduled", "day_offset": 0}]}, 60),
        ({"inspections": [{"type": "Roof", "state": "scheduled", "day_offset": 1}]}, 300),
        ({"inspections": [{"type": "Roof", "state": "pass", "day_offset": -1}]}, 3600),
        ({"inspections": [{"type": "Roof", "state": "placeholder"}]}, 3600),
        ({"status": "Finaled"}, 86400),
    ],
)
def test_interval_follows_the_permits_activity(accela_fake, user, link, values, expected_interval):
    accela_fake.create_record(user, **values)

    run_link_refresh(link)

    assert db.session.scalar(select(Permit.next_poll_at)) == NOW + timedelta(
        seconds=expected_interval
    )


def test_tick_brings_a_result_once_the_interval_has_passed(
    accela_fake, client, record, permit, clock, task_queue
):
    accela_fake.change_inspection(record, record.inspections[0], state="pass")

    for seconds, expected_result in [(59, "none"), (1, "pass")]:
        clock.advance(seconds=seconds)
        enqueue_due_polls()
        task_queue.run_all()
        assert list_values(client, "inspections", "result") == [expected_result]


def test_record_list_is_read_again_after_15_minutes(accela_fake, client, user, permit, clock):
    accela_fake.create_record(user)

    clock.advance(minutes=15)
    run_due_reads()

    assert len(list_values(client, "permits", "id")) == 2


def test_refresh_route_polls_at_once_and_reads_holds(client, record, permit, task_queue):
    record.holds = [Hold(name="Fees due")]

    response = client.post("/sync/refresh")
    task_queue.run_all()

    assert response.status_code == 202
    assert list_values(client, "projects", "status") == ["on_hold"]


def test_shared_record_is_polled_once_by_concurrent_workers(
    app, accela_fake, record, permit, clock
):
    other_user = create_user()
    record.logins.append(accela_fake.ensure_account(other_user))
    run_link_refresh(accela_fake.link_user(other_user))
    clock.advance(seconds=60)

    def run_worker(_):
        with app.app_context():
            run_due_reads()

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(run_worker, range(4)))

    assert accela_fake.call_counts["list_inspections"] == 1


def test_claim_of_a_killed_worker_falls_due_again(accela_fake, permit, clock):
    clock.advance(seconds=60)
    assert claim_due_permits("riverton") == [permit.id]
    commit()

    for seconds, expected_count in [(59, 0), (1, 1)]:
        clock.advance(seconds=seconds)
        run_due_reads()
        assert accela_fake.call_counts.get("list_inspections", 0) == expected_count


def test_record_is_not_fetched_while_a_sender_holds_its_lock(accela_fake, permit, clock):
    clock.advance(seconds=60)
    with hold_record_lock(permit.id):
        run_due_reads()
    assert "list_inspections" not in accela_fake.call_counts

    clock.advance(seconds=1)
    run_due_reads()

    assert accela_fake.call_counts["list_inspections"] == 1


def test_poll_requested_during_a_poll_is_kept(app, permit, clock, monkeypatch):
    fetch_snapshots = permit_poller.fetch_snapshots

    def fetch_then_request_poll(targets, client):
        snapshots = fetch_snapshots(targets, client)
        with app.app_context():
            request_poll(db.session.get(Permit, targets[0].permit_id), delay_seconds=2)
            commit()
        return snapshots

    monkeypatch.setattr(permit_poller, "fetch_snapshots", fetch_then_request_poll)
    clock.advance(seconds=60)
    run_due_reads()

    assert permit.next_poll_at == clock.now + timedelta(seconds=2)


def test_one_agency_occupies_only_its_own_slots(app):
    with (
        hold_polling_slot("riverton"),
        hold_polling_slot("riverton") as has_second_slot,
        hold_polling_slot("riverton") as has_third_slot,
        hold_polling_slot("marlow") as has_other_slot,
    ):
        assert (has_second_slot, has_third_slot, has_other_slot) == (True, False, True)


def test_two_hours_take_a_tenth_of_the_calls_of_polling_each_minute(accela_fake, user, clock):
    users, record_count, minute_count = [user, create_user()], 20, 120
    for day_offset in [0] * 2 + [3] * 5 + [-3] * 13:
        state = "pass" if day_offset < 0 else "scheduled"
        inspection = {"type": "Roof", "state": state, "day_offset": day_offset}
        accela_fake.create_record(*users, inspections=[inspection])
    run_link_refresh(*map(accela_fake.link_user, users))
    accela_fake.call_counts.clear()

    for _ in range(minute_count):
        clock.advance(minutes=1)
        run_due_reads()

    call_count = sum(count for name, count in accela_fake.call_counts.items() if name != "batch")
    assert call_count * 10 <= len(users) * record_count * minute_count


def test_long_list_skips_a_permit_that_another_worker_has_polled_meanwhile(accela_fake, permit):
    permit.last_polled_at = NOW + timedelta(seconds=1)
    commit()

    assert permit_poller.poll_agency_permits("riverton", [permit.id])
    assert accela_fake.call_counts == {}
