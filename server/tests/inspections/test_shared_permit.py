"""What a second contractor on the permit sees and hears."""

import pytest

from app.inspections.agency_fields import RESTRICTED_COMMENT_NOTICE
from tests.sync_helpers import list_entities, list_values


@pytest.fixture
def inspection_id(driver):
    return driver.book_inspection()


def test_cancellation_notifies_the_fellow_and_not_its_author(
    driver, user, inspection_id, other_client
):
    driver.cancel_inspection(inspection_id)
    driver.poll_agency()

    [notification] = list_entities(other_client, "notifications")
    assert notification["title"].startswith("Cancelled: Framing on Thu, Jan 14")
    assert notification["body"].startswith(f"{user.display_name} cancelled it.\n")
    assert driver.list_notifications("cancelled") == []


def test_reschedule_notifies_the_fellow_and_not_its_author(
    driver, user, inspection_id, other_client
):
    driver.reschedule_inspection(inspection_id)

    [notification] = list_entities(other_client, "notifications")
    assert notification["title"].startswith("Moved: Framing")
    assert notification["body"].startswith(f"{user.display_name} asked for Fri, Jan 15.")
    assert driver.list_notifications("moved") == []


def test_refused_cancellation_does_not_notify_the_fellow(driver, inspection_id, other_client):
    driver.accela_fake.add_fault("refusal", operation="cancel")

    driver.cancel_inspection(inspection_id)

    assert list_entities(other_client, "notifications") == []


def test_comment_for_the_record_creator_is_replaced_by_a_notice(
    driver, inspection_id, other_client
):
    driver.change_at_agency(
        state="pass", comment="Fees owed", comment_audience="Record Creator Only"
    )

    assert list_values(other_client, "inspections", "resultComments") == [RESTRICTED_COMMENT_NOTICE]
    assert "Fees owed" not in other_client.get("/sync").text
