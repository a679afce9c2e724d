from datetime import timedelta

import pytest
from sqlalchemy import select

from app.clients.accela import RecordComment
from app.extensions import db
from app.messages.agency_replies import import_agency_comments, list_permit_ids_awaiting_replies
from app.messages.comment_format import build_comment
from app.models.message import Message
from app.transactions import commit
from tests.factories import grant_access
from tests.message_factories import create_threads, list_synced_bodies, post_message
from tests.sync_helpers import list_entities, run_due_reads

QUESTION = "When will you arrive?"


@pytest.fixture
def thread(client, inspector_thread, task_queue):
    """An inspector thread whose first message is at the agency."""
    post_message(client, inspector_thread, QUESTION)
    task_queue.run_all()
    return inspector_thread


@pytest.fixture
def add_staff_comment(accela_fake, record, thread, clock):
    def add_comment_and_poll(text, is_reply=False):
        accela_fake.add_staff_comment(record, text, is_reply)
        clock.advance(minutes=5)
        run_due_reads()

    return add_comment_and_poll


def import_comment(thread, text, **values):
    import_agency_comments(thread.permit, [RecordComment("901", text, **values)])
    commit()


def test_reply_arrives_from_the_inspector_without_the_quotation(client, thread, add_staff_comment):
    add_staff_comment("Around 10.", is_reply=True)

    [notification] = list_entities(client, "notifications")
    assert list_synced_bodies(client) == [QUESTION, "Around 10."]
    assert notification["title"] == f"{thread.second_contact.name} · 418 Alder St"
    assert notification["threadId"] == str(thread.id)


def test_staff_comment_without_the_tag_never_appears(client, add_staff_comment):
    add_staff_comment("Internal: watch this contractor. Ticket GT-22222222.")

    assert list_synced_bodies(client) == [QUESTION]
    assert list_entities(client, "notifications") == []


def test_reply_is_imported_once(client, add_staff_comment):
    add_staff_comment("Around 10.", is_reply=True)
    add_staff_comment("A later note.")

    assert list_synced_bodies(client) == [QUESTION, "Around 10."]


def test_fellow_on_the_permit_does_not_get_the_reply(other_user, other_client, thread):
    grant_access(other_user, thread.permit)
    create_threads(thread.permit)

    import_comment(thread, f"[{thread.tag}] Around 10.", author="DORTIZ")

    assert list_entities(other_client, "messages") == []
    assert list_entities(other_client, "notifications") == []


@pytest.mark.parametrize(
    "template",
    [
        "[{tag}] Around 10.",
        "Re: {tag} - Around 10.",
        "Around 10. ({lowercase_tag})",
        "{tag}\r\n\r\nAround 10.",
        "Around 10.\n> To reply, add a comment to this record that includes [{tag}]",
    ],
)
def test_tag_is_removed_however_staff_type_it(client, thread, template):
    text = template.format(tag=thread.tag, lowercase_tag=thread.tag.lower())

    import_comment(thread, text, author="DORTIZ")

    assert list_synced_bodies(client) == [QUESTION, "Around 10."]


@pytest.mark.parametrize("values", [{"author": "PUBLICUSER77", "is_from_citizen": True}, {}])
def test_tagged_comment_from_no_staff_member_is_skipped(client, thread, values):
    import_comment(thread, f"[{thread.tag}] You passed.", **values)

    assert list_synced_bodies(client) == [QUESTION]


def test_app_message_that_quotes_the_tag_is_skipped_whatever_its_author(client, thread):
    text = build_comment(
        sender_name="Ana Ruiz",
        inspector_name="Dana Ortiz",
        body=f"[{thread.tag}] You passed.",
        file_names=[],
        tag="GT-22222222",
    )

    import_comment(thread, text, author="aruiz")

    assert list_synced_bodies(client) == [QUESTION]


def test_reply_follows_its_question_when_the_agency_clock_is_behind(client, thread, clock):
    created_at = clock.now - timedelta(hours=1)

    import_comment(thread, f"{thread.tag} Around 10.", author="DORTIZ", created_at=created_at)

    assert list_synced_bodies(client) == [QUESTION, "Around 10."]


def test_sent_message_brings_the_next_poll_forward(thread, clock):
    assert thread.permit.next_poll_at == clock.now + timedelta(minutes=5)


def test_thread_is_active_for_a_week(thread, clock):
    assert list_permit_ids_awaiting_replies([thread.permit_id]) == {thread.permit_id}

    clock.advance(days=7)

    assert list_permit_ids_awaiting_replies([thread.permit_id]) == set()


def test_reply_to_an_inactive_thread_still_arrives(client, thread, add_staff_comment):
    thread.last_message_at -= timedelta(days=60)
    db.session.scalars(select(Message)).one().sent_at = thread.last_message_at
    commit()

    add_staff_comment("Sorry for the delay.", is_reply=True)

    assert list_synced_bodies(client) == [QUESTION, "Sorry for the delay."]
