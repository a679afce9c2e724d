from datetime import timedelta

import pytest

from app.polling import snapshot_updates
from app.polling.backoff import is_agency_paused
from app.transactions import commit
from tests.factories import create_user
from tests.sync_helpers import list_values, run_due_reads, run_link_refresh


@pytest.fixture
def links(accela_fake, link, record, permit):
    """Both links on the record, in the order in which the poller tries them."""
    other_user = create_user()
    record.logins.append(accela_fake.ensure_account(other_user))
    other_link = accela_fake.link_user(other_user)
    run_link_refresh(other_link)
    return sorted([link, other_link], key=lambda item: item.id)


def post_pass(accela_fake, record):
    accela_fake.change_inspection(record, record.inspections[0], state="pass")


@pytest.mark.parametrize("operation", ["list_inspections", "batch"])
def test_forbidden_link_is_followed_by_the_next(
    accela_fake, client, record, links, clock, operation
):
    login = links[0].user.auth_subject
    accela_fake.add_fault("forbidden", operation=operation, login=login, count=None)
    post_pass(accela_fake, record)

    clock.advance(seconds=60)
    run_due_reads()

    assert list_values(client, "inspections", "result") == ["pass"]


def test_link_that_expires_in_a_poll_is_followed_by_the_next(
    accela_fake, create_client, record, links, clock
):
    state = accela_fake.context.state
    for grants in (state.access_tokens, state.refresh_tokens):
        for grant in grants.values():
            if grant.login == links[0].user.auth_subject:
                grant.expires_at = clock.now
    post_pass(accela_fake, record)

    clock.advance(seconds=60)
    run_due_reads()

    assert links[0].status == "expired"
    assert list_values(create_client(links[1].user), "inspections", "result") == ["pass"]


def test_permit_without_an_active_link_is_not_polled_until_it_is_linked_again(
    accela_fake, link, permit, clock
):
    link.status = "expired"
    commit()
    clock.advance(seconds=60)
    run_due_reads()
    assert (permit.next_poll_at, accela_fake.call_counts) == (None, {})

    link.status = "active"
    commit()
    run_link_refresh(link)

    assert permit.next_poll_at == clock.now + timedelta(seconds=60)


def test_rate_limit_pauses_polls_and_refreshes_for_as_long_as_it_asks(
    accela_fake, link, permit, clock
):
    accela_fake.add_fault("rate_limit", operation="batch", delay_seconds=200)
    clock.advance(seconds=60)
    run_due_reads()

    clock.advance(seconds=199)
    run_due_reads()
    run_link_refresh(link)
    assert accela_fake.call_counts == {"batch": 1}

    clock.advance(seconds=1)
    run_due_reads()
    assert accela_fake.call_counts["list_inspections"] == 1


@pytest.mark.parametrize("operation", ["batch", "list_inspections"])
def test_outage_is_shown_deletes_nothing_and_ends(
    accela_fake, client, link, permit, clock, operation
):
    accela_fake.add_fault("connection_failure", operation=operation, count=None)
    for _ in range(3):
        clock.advance(seconds=60)
        run_due_reads()
    assert list_values(client, "agencyLinks", "syncErrorCode") == ["agency_unavailable"]
    assert list_values(client, "inspections", "status") == ["scheduled"]

    accela_fake.clear_faults()
    clock.advance(seconds=60)
    run_due_reads()

    assert link.sync_error_code is None


def test_agency_that_is_down_stalls_no_other(accela_fake, client, user, record, permit, clock):
    inspection = {"type": "Roof", "state": "scheduled", "day_offset": 0}
    other_record = accela_fake.create_record(user, agency_id="marlow", inspections=[inspection])
    run_link_refresh(accela_fake.link_user(user, "marlow"))
    accela_fake.add_fault("unavailable", agency_id="riverton", count=None)
    post_pass(accela_fake, other_record)

    clock.advance(seconds=60)
    run_due_reads()

    assert list_values(client, "inspections", "result") == ["none", "pass"]


def test_failed_types_read_keeps_the_types_and_is_retried(accela_fake, link, record, permit, clock):
    record.status = "Active"
    accela_fake.add_fault("unavailable", operation="list_inspection_types")
    run_link_refresh(link)
    assert "Framing" in permit.allowed_inspection_types

    clock.advance(seconds=60)
    run_due_reads()

    assert permit.types_read_at == clock.now


def test_record_that_cannot_be_saved_blocks_no_other(
    accela_fake, client, user, link, record, monkeypatch
):
    accela_fake.create_record(user, inspections=[{"type": "Roof", "state": "pass"}])
    apply_snapshot = snapshot_updates.apply_snapshot

    def apply_unless_first_record(permit, snapshot):
        if permit.external_id == record.id:
            raise ValueError("unexpected data")
        apply_snapshot(permit, snapshot)

    monkeypatch.setattr(snapshot_updates, "apply_snapshot", apply_unless_first_record)
    run_link_refresh(link)

    assert list_values(client, "inspections", "type") == ["Roof"]


def test_record_that_always_fails_does_not_pause_its_agency(
    accela_fake, link, record, permit, clock
):
    accela_fake.add_fault("refusal", record_id=record.id, count=None)

    for _ in range(3):
        clock.advance(seconds=60)
        run_due_reads()

    assert not is_agency_paused("riverton")
    assert link.sync_error_code is None
    assert accela_fake.call_counts["list_inspections"] == 3


def test_record_that_rejects_every_token_blocks_no_other(accela_fake, client, user, link, record):
    accela_fake.create_record(user, inspections=[{"type": "Roof", "state": "pass"}])
    accela_fake.add_fault("token_expired", record_id=record.id, count=None)

    run_link_refresh(link)

    assert list_values(client, "inspections", "type") == ["Roof"]
