"""Failed checklist items, the result's notification, and ticking off corrections."""

import pytest

from app.clients.accela import RateLimitedError
from app.polling.backoff import record_agency_failure
from tests.inspections.permit_driver import FRIDAY, list_events

FAILED_ITEMS = ["Joist hangers", "Fire blocking"]


@pytest.fixture
def failed_inspection_id(driver):
    inspection_id = driver.book_inspection()
    driver.change_at_agency(state="fail", failed_items=FAILED_ITEMS, comment="See the checklist.")
    return inspection_id


def put_correction(client, inspection_id, item, is_fixed=True):
    path = f"/inspections/{inspection_id}/corrections"
    return client.put(path, json={"item": item, "isFixed": is_fixed})


def test_failure_is_announced_once_with_its_items(driver, failed_inspection_id):
    driver.poll_agency()

    inspection = driver.get_inspection(failed_inspection_id)
    assert (inspection["result"], inspection["failedItems"]) == ("fail", FAILED_ITEMS)
    [notification] = driver.list_notifications("result")
    assert "2 items" in notification.body
    assert driver.accela_fake.call_counts["list_checklists"] == 1


def test_pass_is_announced_without_reading_a_checklist(driver, accela_fake):
    driver.book_inspection()

    driver.change_at_agency(state="pass")

    assert len(driver.list_notifications("result")) == 1
    assert "list_checklists" not in accela_fake.call_counts


def test_notification_waits_for_a_retry_of_the_checklist(driver, accela_fake):
    driver.book_inspection()
    accela_fake.add_fault("unavailable", operation="list_checklists")
    driver.change_at_agency(state="fail", failed_items=FAILED_ITEMS)
    assert driver.list_notifications("result") == []

    driver.run_beat_after(seconds=60)

    assert "2 items" in driver.list_notifications("result")[0].body


def test_unreadable_checklist_delays_the_notification_by_two_minutes_at_most(driver, accela_fake):
    inspection_id = driver.book_inspection()
    accela_fake.add_fault("unavailable", operation="list_checklists", count=2)
    driver.change_at_agency(state="fail", failed_items=FAILED_ITEMS)

    driver.run_beat_after(minutes=2)
    assert len(driver.list_notifications("result")) == 1

    driver.run_beat_after(minutes=10)
    assert driver.get_inspection(inspection_id)["failedItems"] == FAILED_ITEMS
    assert len(driver.list_notifications("result")) == 1


def test_notification_is_not_delayed_further_by_a_paused_agency(driver, accela_fake):
    driver.book_inspection()
    accela_fake.add_fault("unavailable", operation="list_checklists")
    driver.change_at_agency(state="fail", failed_items=FAILED_ITEMS)
    record_agency_failure(driver.agency_id, RateLimitedError("HTTP 429", retry_after_seconds=3600))

    driver.run_beat_after(minutes=2)

    assert len(driver.list_notifications("result")) == 1


def test_checklist_that_always_returns_500_is_read_12_times(driver, accela_fake):
    driver.book_inspection()
    accela_fake.add_fault("refusal", operation="list_checklists", count=None)
    driver.change_at_agency(state="fail", failed_items=FAILED_ITEMS)

    for _ in range(14):
        driver.run_beat_after(minutes=10)

    assert accela_fake.call_counts["list_checklists"] == 12


def test_forbidden_checklist_does_not_delay_the_notification(driver, accela_fake):
    driver.book_inspection()
    accela_fake.add_fault("forbidden", operation="list_checklists", count=None)

    driver.change_at_agency(state="fail")

    assert len(driver.list_notifications("result")) == 1


def test_corrected_result_is_announced_and_clears_the_items(driver, failed_inspection_id):
    put_correction(driver.client, failed_inspection_id, "Joist hangers")

    driver.change_at_agency(state="pass")

    inspection = driver.get_inspection(failed_inspection_id)
    assert list_events(inspection)[-2:] == ["completed", "corrected"]
    assert (inspection["failedItems"], inspection["fixedItems"]) == ([], [])
    assert len(driver.list_notifications("result")) == 2


def test_field_case_3_failure_keeps_its_items_when_booked_again(driver, failed_inspection_id):
    second_id = driver.book_inspection(preferredDate=FRIDAY)

    assert driver.get_inspection(failed_inspection_id)["failedItems"] == FAILED_ITEMS
    assert driver.get_inspection(second_id)["status"] == "scheduled"


def test_contractors_share_the_ticked_corrections(driver, other_client, failed_inspection_id):
    put_correction(other_client, failed_inspection_id, "Fire blocking")
    put_correction(driver.client, failed_inspection_id, "Joist hangers")
    driver.poll_agency()

    assert driver.get_inspection(failed_inspection_id)["fixedItems"] == FAILED_ITEMS


def test_correction_can_be_unticked(driver, failed_inspection_id):
    put_correction(driver.client, failed_inspection_id, "Joist hangers")

    response = put_correction(driver.client, failed_inspection_id, "Joist hangers", is_fixed=False)

    assert response.json["fixedItems"] == []


def test_correction_must_be_a_failed_item(driver, failed_inspection_id):
    response = put_correction(driver.client, failed_inspection_id, "Paint")

    assert response.json["error"]["fields"] == {"item": "unknown_item"}


def test_imported_failure_of_a_type_that_has_passed_is_left_to_beat(create_driver, accela_fake):
    failure = {"type": "Footing", "state": "fail", "day_offset": -3, "failed_items": ["Rebar"]}
    driver = create_driver(
        inspections=[failure, {"type": "Footing", "state": "pass", "day_offset": -1}]
    )
    assert "list_checklists" not in accela_fake.call_counts

    driver.run_beat_after(minutes=1)

    assert ["Rebar"] in [item["failedItems"] for item in driver.list_inspections()]
