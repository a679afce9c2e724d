from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import select

from app.extensions import db
from app.models.message import Thread
from app.projects.access import revoke_link_access
from app.transactions import commit, get_user_room
from tests.database_helpers import get_user_link
from tests.factories import (
    create_permit,
    create_token_header,
    create_user,
    grant_access,
)
from tests.message_factories import (
    create_threads,
    list_synced_bodies,
    post_message,
    put_photo,
)
from tests.sync_helpers import list_entities


def test_two_contractors_exchange_messages_in_order(client, other_client, contractor_thread):
    first = post_message(client, contractor_thread, "Is the rough-in done?")
    post_message(other_client, contractor_thread, "By noon.")

    assert (first.status_code, first.json["state"]) == (201, "sent")
    assert list_synced_bodies(client) == ["Is the rough-in done?", "By noon."]
    assert list_synced_bodies(other_client) == ["Is the rough-in done?", "By noon."]


def test_message_signals_the_recipient(client, other_user, contractor_thread, socket_events):
    socket_events.clear()

    post_message(client, contractor_thread)

    assert any(get_user_room(other_user.id) in rooms for _, rooms in socket_events)


def test_thread_list_has_the_last_message_time(client, other_client, contractor_thread):
    message = post_message(client, contractor_thread).json

    [thread] = other_client.get("/threads").json["threads"]

    assert thread["lastMessageAt"] == message["sentAt"]
    assert message["senderId"] in thread["participantIds"]


def test_repeated_id_returns_the_first_message(client, other_client, contractor_thread):
    first = post_message(client, contractor_thread, "Once").json

    repeated = post_message(client, contractor_thread, "Twice", id=first["id"])

    assert (repeated.status_code, repeated.json) == (201, first)
    assert len(list_entities(other_client, "notifications")) == 1


def test_concurrent_posts_of_one_id_store_one_message(app, client, user, contractor_thread):
    headers = create_token_header(user.id)
    path, content = f"/threads/{contractor_thread.id}/messages", {"id": str(uuid4()), "body": "Hi"}

    def send_request(_):
        with app.app_context():
            return app.test_client().post(path, json=content, headers=headers).status_code

    with ThreadPoolExecutor(4) as executor:
        assert list(executor.map(send_request, range(4))) == [201] * 4
    assert list_synced_bodies(client) == ["Hi"]


def test_id_of_the_other_participants_message_is_refused(client, other_client, contractor_thread):
    message = post_message(client, contractor_thread).json

    assert post_message(other_client, contractor_thread, id=message["id"]).status_code == 404


def test_text_is_kept_as_typed(client, other_client, contractor_thread):
    body = "Señor Müller 👷🏽‍♀️ said “it’s fine”\n\n<script>alert(1)</script> {{ 7 * 7 }}"

    post_message(client, contractor_thread, f"  {body}\n")

    assert list_synced_bodies(other_client) == [body]


def test_length_is_counted_in_code_points_after_trimming(client, contractor_thread):
    assert post_message(client, contractor_thread, f" {'🔨' * 2000}\n").status_code == 201


@pytest.mark.parametrize(
    ("body", "expected_code"), [("a" * 2001, "too_long"), (" \n", "required"), ("a\0", "invalid")]
)
def test_invalid_body_is_refused(client, contractor_thread, body, expected_code):
    response = post_message(client, contractor_thread, body)

    assert (response.status_code, response.json["error"]["fields"]) == (
        422,
        {"body": expected_code},
    )


def test_read_receipt_reaches_the_sender_once(client, other_client, contractor_thread):
    message = post_message(client, contractor_thread).json
    receipt = {"messageIds": [message["id"], str(uuid4())]}

    for _ in range(2):
        response = other_client.post(f"/threads/{contractor_thread.id}/read", json=receipt)

    assert response.status_code == 204
    assert sorted(list_entities(client, "messages")[0]["readBy"]) == sorted(
        list_entities(client, "threads")[0]["participantIds"]
    )


def test_expired_link_cannot_write(client, user, contractor_thread):
    get_user_link(user.id).status = "expired"
    commit()

    responses = [post_message(client, contractor_thread), put_photo(client, contractor_thread)]

    assert [response.json["error"]["code"] for response in responses] == ["link_expired"] * 2


def test_lost_access_closes_the_thread_for_both(
    client, other_client, other_user, contractor_thread
):
    post_message(client, contractor_thread)
    revoke_link_access(get_user_link(other_user.id))
    commit()

    assert post_message(other_client, contractor_thread).status_code == 404
    assert post_message(client, contractor_thread).status_code == 404
    assert list_entities(other_client, "messages") == []


def test_third_contractor_on_the_permit_cannot_enter_the_thread(
    create_client, client, shared_permit, contractor_thread
):
    third_user = create_user()
    grant_access(third_user, shared_permit)
    create_threads(shared_permit)
    post_message(client, contractor_thread)

    assert post_message(create_client(third_user), contractor_thread).status_code == 404
    assert list_entities(create_client(third_user), "messages") == []


def test_user_with_an_unrelated_permit_at_the_address_reaches_nothing(
    create_client, client, shared_permit, contractor_thread
):
    same_address_user = create_user()
    create_threads(create_permit(same_address_user, project=shared_permit.project))
    same_address_client = create_client(same_address_user)
    photo_id = put_photo(client, contractor_thread).json["id"]
    message_id = post_message(client, contractor_thread, attachmentIds=[photo_id]).json["id"]

    responses = [
        post_message(same_address_client, contractor_thread),
        put_photo(same_address_client, contractor_thread),
        same_address_client.post(
            f"/threads/{contractor_thread.id}/read", json={"messageIds": [message_id]}
        ),
        same_address_client.get(f"/attachments/{photo_id}"),
        same_address_client.get(f"/attachments/{photo_id}/thumbnail"),
    ]

    assert [response.status_code for response in responses] == [404] * 5
    assert same_address_client.get("/threads").json == {"threads": []}
    synced_names = same_address_client.get("/sync").json["changes"].keys()
    assert not synced_names & {"threads", "messages", "notifications"}
    assert db.session.scalars(select(Thread)).all() == [contractor_thread]
