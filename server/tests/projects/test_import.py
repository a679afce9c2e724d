from datetime import timedelta

import pytest

from app.projects import record_import
from tests.database_helpers import record_statements
from tests.factories import create_user
from tests.settings import NOW
from tests.sync_helpers import (
    get_sync_page,
    list_entities,
    list_values,
    run_due_reads,
    run_link_refresh,
)


@pytest.fixture
def link(accela_fake, user):
    return accela_fake.link_user(user, permit_validity_days=180)


def test_import_brings_the_permit_with_its_types_holds_and_inspections(
    accela_fake, client, user, link
):
    accela_fake.create_record(
        user,
        kind="electrical",
        holds=[{"name": "Flood zone", "message": "Keep the certificate", "severity": "Notice"}],
        inspections=[{"type": "Rough electrical", "state": "pass", "day_offset": -3}],
    )

    run_link_refresh(link)

    changes = get_sync_page(client)["changes"]
    [permit] = changes["permits"]
    assert permit["requiredInspectionTypes"] == ["Rough electrical", "Electrical final"]
    assert permit["allowedInspectionTypes"] == [*permit["requiredInspectionTypes"], "Service panel"]
    assert permit["holds"] == [
        {"name": "Flood zone", "message": "Keep the certificate", "isBlocking": False}
    ]
    assert [item["result"] for item in changes["inspections"]] == ["pass"]
    assert "notifications" not in changes
    assert (link.last_sync_at, link.next_refresh_at) == (NOW, NOW + timedelta(minutes=15))


def test_unchanged_records_send_only_the_links_freshness(accela_fake, client, user, link, clock):
    accela_fake.generate_records(user, project_count=3, inspection_count=12)
    run_link_refresh(link)
    cursor = get_sync_page(client)["cursor"]

    clock.advance(minutes=1)
    run_link_refresh(link)

    assert list(get_sync_page(client, cursor)["changes"]) == ["agencyLinks"]


def test_projects_show_before_the_first_import_has_ended(
    accela_fake, client, user, link, monkeypatch
):
    monkeypatch.setattr(record_import, "CHUNK_SIZE", 1)
    accela_fake.create_record(user, address="1 Oak St")
    second_record = accela_fake.create_record(user, address="2 Oak St")
    accela_fake.add_fault("rate_limit", record_id=second_record.id)

    run_link_refresh(link)

    assert list_values(client, "projects", "address") == ["1 Oak St"]
    assert link.last_sync_at is None


def test_malformed_record_stops_nothing_and_revokes_nothing(accela_fake, client, user, link):
    first_record = accela_fake.create_record(user, number="A")
    run_link_refresh(link)
    first_record.wire_overrides = {"id": None}
    accela_fake.create_record(user, number="B")

    run_link_refresh(link)

    assert list_values(client, "permits", "number") == ["A", "B"]


@pytest.mark.parametrize(
    ("fault", "expected_code"),
    [("unavailable", "agency_unavailable"), ("forbidden", "agency_refused")],
)
def test_failed_list_keeps_the_data_and_sets_the_error_code(
    accela_fake, client, user, link, clock, fault, expected_code
):
    accela_fake.create_record(user)
    run_link_refresh(link)
    accela_fake.add_fault(fault, operation="list_my_records")

    clock.advance(minutes=1)
    run_link_refresh(link)

    assert len(list_entities(client, "permits")) == 1
    assert (link.status, link.sync_error_code, link.last_sync_at) == ("active", expected_code, NOW)


@pytest.mark.parametrize(
    ("values", "expected_date"),
    [
        ({}, "2027-06-11"),
        (
            {"inspections": [{"type": "Footing", "state": "pass", "date": "2027-01-05"}]},
            "2027-07-04",
        ),
        (
            {"inspections": [{"type": "Footing", "state": "fail", "date": "2027-01-05"}]},
            "2027-06-11",
        ),
        ({"status": "Finaled"}, None),
    ],
)
def test_expiry_is_estimated_from_the_issue_or_the_last_pass(
    accela_fake, client, user, link, values, expected_date
):
    accela_fake.create_record(user, issued_days_ago=30, **values)

    run_link_refresh(link)

    assert list_values(client, "permits", "estimatedExpiryDate") == [expected_date]


@pytest.mark.parametrize(
    ("records", "expected_status"),
    [
        ([{"status": "Issued"}, {"status": "On Hold"}], "on_hold"),
        ([{"status": "Issued", "holds": [{"name": "Stop work"}]}], "on_hold"),
        ([{"status": "In Review"}, {"status": "Finaled"}], "open"),
        ([{"status": "Withdrawn"}, {"status": "Finaled"}], "finaled"),
        ([{"status": "Revoked"}], "closed"),
    ],
)
def test_project_status_derives_from_its_permits(
    accela_fake, client, user, link, records, expected_status
):
    for values in records:
        accela_fake.create_record(user, **values)

    run_link_refresh(link)

    assert list_values(client, "projects", "status") == [expected_status]


def test_query_count_of_an_import_does_not_grow_with_its_records(accela_fake):
    def count_queries(project_count):
        user = create_user()
        link = accela_fake.link_user(user)
        accela_fake.generate_records(
            user, seed=project_count, project_count=project_count, inspection_count=0
        )
        with record_statements() as statements:
            record_import.import_link_records(link)
        return len(statements)

    assert count_queries(12) <= count_queries(2)


@pytest.mark.parametrize("operation", ["list_inspection_types", "list_inspections"])
def test_permit_is_importing_until_its_types_and_inspections_are_read(
    accela_fake, client, user, link, clock, operation
):
    accela_fake.create_record(user)
    accela_fake.add_fault("unavailable", operation=operation)
    run_link_refresh(link)
    assert list_values(client, "permits", "isImporting") == [True]

    clock.advance(minutes=5)
    run_due_reads()

    assert list_values(client, "permits", "isImporting") == [False]
