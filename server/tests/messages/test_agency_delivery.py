from uuid import UUID

import pytest

from app.agency_writes.service import abandon_link_writes
from app.agency_writes.tasks import resume_stalled_writes
from app.attachments.storage import get_file_path
from app.transactions import commit
from tests.message_factories import post_message, put_photo
from tests.sync_helpers import get_sync_page, list_entities

REFUSAL_TEXT = "Fees owed: Pay the balance before booking."


@pytest.fixture
def resume_writes(clock, task_queue):
    def advance_and_resume_writes(**elapsed):
        clock.advance(**elapsed)
        resume_stalled_writes()
        task_queue.run_all()

    return advance_and_resume_writes


def list_states(client):
    return [message["state"] for message in list_entities(client, "messages")]


def list_comment_bodies(record):
    return [comment.text.split("\n\n")[1] for comment in record.comments]


def post_photos(client, thread, photo_count):
    photo_ids = [put_photo(client, thread).json["id"] for _ in range(photo_count)]
    return post_message(client, thread, "", attachmentIds=photo_ids).json


def test_message_is_sent_once_the_agency_has_it(client, inspector_thread, record, task_queue):
    response = post_message(client, inspector_thread, "Señor “Joe” 🔨\n<script>")
    assert response.json["state"] == "sending"

    task_queue.run_all()

    assert list_states(client) == ["sent"]
    assert [comment.text for comment in record.comments] == [
        f"Greentag message from Sam Lee to {inspector_thread.second_contact.name}:\n\n"
        "Señor “Joe” 🔨\n<script>\n\n"
        f"To reply, add a comment to this record that includes [{inspector_thread.tag}]"
    ]


def test_repeated_post_makes_one_comment(client, inspector_thread, record, task_queue):
    message_id = post_message(client, inspector_thread).json["id"]
    post_message(client, inspector_thread, id=message_id)
    task_queue.run_all()
    post_message(client, inspector_thread, id=message_id)
    task_queue.run_all()

    assert len(record.comments) == 1


def test_dropped_task_is_resumed(client, inspector_thread, task_queue, resume_writes):
    post_message(client, inspector_thread)
    task_queue.calls.clear()

    resume_writes(seconds=10)

    assert list_states(client) == ["sent"]


@pytest.mark.parametrize("operation", ["create_comments", "upload_document"])
def test_error_after_commit_is_not_resent(
    client, inspector_thread, record, accela_fake, resume_writes, operation
):
    accela_fake.add_fault("error_after_commit", operation=operation)
    post_photos(client, inspector_thread, 1)

    resume_writes(seconds=0)
    resume_writes(minutes=5)

    assert (len(record.documents), len(record.comments)) == (1, 1)
    assert list_states(client) == ["sent"]


def test_unknown_outcome_holds_back_later_messages(
    client, inspector_thread, record, accela_fake, resume_writes
):
    post_message(client, inspector_thread, "Ready")
    resume_writes(seconds=0)
    accela_fake.add_fault("connection_failure", operation="create_comments")
    post_message(client, inspector_thread, "Ready")
    post_message(client, inspector_thread, "Use the side gate")

    resume_writes(seconds=0)
    resume_writes(minutes=1)
    assert list_comment_bodies(record) == ["Ready"]

    resume_writes(minutes=4)
    assert list_comment_bodies(record) == ["Ready", "Ready", "Use the side gate"]


@pytest.mark.parametrize("fault_kind", ["refusal", "item_failure"])
def test_refusal_fails_the_message_with_the_reason(
    client, inspector_thread, accela_fake, task_queue, fault_kind
):
    accela_fake.add_fault(fault_kind, operation="create_comments")
    post_message(client, inspector_thread)

    task_queue.run_all()

    [message], [notification] = (
        list_entities(client, name) for name in ("messages", "notifications")
    )
    assert (message["state"], message["failureReason"]) == ("failed", REFUSAL_TEXT)
    assert notification["title"].startswith("Not sent: message to ")
    assert notification["body"].startswith(REFUSAL_TEXT)


def test_refused_message_blocks_nothing_and_can_be_retried(
    client, inspector_thread, record, accela_fake, task_queue
):
    accela_fake.add_fault("refusal", operation="create_comments")
    refused_id = post_message(client, inspector_thread, "First").json["id"]
    post_message(client, inspector_thread, "Second")
    task_queue.run_all()

    retried = post_message(client, inspector_thread, "First", id=refused_id).json
    task_queue.run_all()

    assert (retried["state"], retried["failureReason"]) == ("sending", None)
    assert list_comment_bodies(record) == ["Second", "First"]
    assert list_states(client) == ["sent", "sent"]


def test_refused_message_can_be_discarded(client, inspector_thread, accela_fake, task_queue):
    accela_fake.add_fault("refusal", operation="create_comments")
    message_id = post_photos(client, inspector_thread, 1)["id"]
    task_queue.run_all()

    client.delete(f"/threads/{inspector_thread.id}/messages/{message_id}")

    assert get_sync_page(client)["removals"]["messages"] == [message_id]
    assert list_entities(client, "threads")[0]["lastMessageAt"] is None


def test_message_that_is_being_sent_cannot_be_discarded(client, inspector_thread):
    message_id = post_message(client, inspector_thread).json["id"]

    response = client.delete(f"/threads/{inspector_thread.id}/messages/{message_id}")

    assert (response.status_code, list_states(client)) == (409, ["sending"])


def test_comment_names_its_documents(client, inspector_thread, record, task_queue):
    post_photos(client, inspector_thread, 2)

    task_queue.run_all()

    file_names = ", ".join(document.file_name for document in record.documents)
    assert len(record.documents) == 2
    assert list_comment_bodies(record) == [f"Photos in this record's documents: {file_names}"]


def test_refused_photo_stops_its_message(client, inspector_thread, record, accela_fake, task_queue):
    accela_fake.add_fault("forbidden", operation="upload_document")
    post_photos(client, inspector_thread, 2)

    task_queue.run_all()

    assert (record.documents, record.comments) == ([], [])
    assert list_states(client) == ["failed"]
    assert len(list_entities(client, "notifications")) == 1


def test_retry_does_not_upload_a_photo_again(
    client, inspector_thread, record, accela_fake, task_queue
):
    accela_fake.add_fault("refusal", operation="create_comments")
    message = post_photos(client, inspector_thread, 2)
    task_queue.run_all()

    post_message(client, inspector_thread, id=message["id"])
    task_queue.run_all()

    assert (len(record.documents), len(record.comments)) == (2, 1)


def test_lost_photo_file_does_not_block_the_thread(client, inspector_thread, record, task_queue):
    [photo] = post_photos(client, inspector_thread, 1)["attachments"]
    get_file_path(UUID(photo["id"]), "photo").unlink()
    post_message(client, inspector_thread, "Next")

    task_queue.run_all()

    assert list_comment_bodies(record) == ["Next"]


def test_unlinking_abandons_unsent_messages(client, inspector_thread, link, record, task_queue):
    post_photos(client, inspector_thread, 1)
    abandon_link_writes(link)
    commit()

    task_queue.run_all()

    assert (record.documents, record.comments) == ([], [])
    assert list_states(client) == ["failed"]


def test_agency_that_turned_messaging_off_refuses_messages(client, inspector_thread, link):
    link.agency.is_messaging_enabled = False
    commit()

    response = post_message(client, inspector_thread)

    assert (response.status_code, response.json["error"]["code"]) == (409, "messaging_disabled")
