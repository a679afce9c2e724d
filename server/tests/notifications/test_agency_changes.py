"""From a change at the fake agency, through a poll, to the notification's text."""

import pytest

from tests.sync_helpers import list_entities, run_link_refresh


@pytest.fixture
def change_inspection(accela_fake, user, task_queue):
    link = accela_fake.link_user(user)
    request = {"type": "Framing", "state": "requested", "date": "2027-01-14"}
    record = accela_fake.create_record(user, address="418 Alder St", inspections=[request])
    run_link_refresh(link)

    def change_inspection_and_poll(**values):
        accela_fake.change_inspection(record, record.inspections[0], **values)
        run_link_refresh(link)
        task_queue.run_all()

    return change_inspection_and_poll


def test_field_case_2_partial_approval_says_partial(client, change_inspection, sent_mails):
    change_inspection(state="partial", status_text="Partial Approval", result_type="APPROVED")

    [notification] = list_entities(client, "notifications")
    assert notification["title"] == "Partial: Framing · 418 Alder St"
    assert [mail.body.splitlines()[0] for mail in sent_mails] == [notification["title"]]


def test_field_case_4_declined_request_gives_the_reason(client, change_inspection):
    change_inspection(state="declined", comment="Plans are not approved yet.")

    [notification] = list_entities(client, "notifications")
    assert notification["title"] == "Declined: Framing on Thu, Jan 14 · 418 Alder St"
    assert notification["body"].startswith("Plans are not approved yet.\n")
