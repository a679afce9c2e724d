"""What a second contractor on the permit sees and hears."""

import pytest

from app.inspections.agency_fields import RESTRICTED_COMMENT_NOTICE
from tests.sync_helpers import list_entities, list_values


@pytest.fixture
def inspection_id(job):
    return job.book_inspection()


def test_cancellation_notifies_the_fellow_and_not_its_author(
    job, user, inspection_id, other_client
):
    job.cancel_inspection(inspection_id)
    job.poll_agency()

    [notification] = list_entities(other_client, "notifications")
    assert notification["title"].startswith("Cancelled: Framing on Thu, Jan 14")
    assert notification["body"].startswith(f"{user.display_name} cancelled it.\n")
    assert job.list_notifications("cancelled") == []


def test_reschedule_notifies_the_fellow_and_not_its_author(job, user, inspection_id, other_client):
    job.reschedule_inspection(inspection_id)

    [notification] = list_entities(other_client, "notifications")
    assert notification["title"].startswith("Moved: Framing")
    assert notification["body"].startswith(f"{user.display_name} asked for Fri, Jan 15.")
    assert job.list_notifications("moved") == []


def test_refused_cancellation_does_not_notify_the_fellow(job, inspection_id, other_client):
    job.accela_fake.add_fault("refusal", operation="cancel")

    job.cancel_inspection(inspection_id)

    assert list_entities(other_client, "notifications") == []


def test_comment_for_the_record_creator_is_replaced_by_a_notice(job, inspection_id, other_client):
    job.change_at_agency(state="pass", comment="Fees owed", comment_audience="Record Creator Only")

    assert list_values(other_client, "inspections", "resultComments") == [RESTRICTED_COMMENT_NOTICE]
    assert "Fees owed" not in other_client.get("/sync").text
