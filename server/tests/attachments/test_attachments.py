import os
from uuid import uuid4

import pytest
from PIL import Image

from app.attachments.images import MAX_PHOTO_BYTES
from app.attachments.tasks import prune_attachments
from app.extensions import db
from app.transactions import commit
from tests.message_factories import encode_image, post_message, put_photo
from tests.sync_helpers import list_entities


@pytest.fixture(autouse=True)
def storage_directory(override_settings, tmp_path):
    override_settings(attachments_directory=tmp_path)
    return tmp_path


def list_file_ids(directory):
    return {path.name.split(".")[0] for path in directory.glob("*/*")}


def backdate_files(directory):
    for path in directory.glob("*/*"):
        os.utime(path, (0, 0))


def test_recipient_gets_the_photos_in_order(client, other_client, contractor_thread):
    photos = [put_photo(client, contractor_thread).json for _ in range(3)][::-1]

    post_message(client, contractor_thread, "", attachmentIds=[photo["id"] for photo in photos])

    assert list_entities(other_client, "messages")[0]["attachments"] == photos
    for suffix in ("", "/thumbnail"):
        response = other_client.get(f"/attachments/{photos[0]['id']}{suffix}")
        assert (response.status_code, response.mimetype) == (200, "image/jpeg")
        assert response.cache_control.private


def test_unsent_photo_is_only_the_uploaders(client, other_client, contractor_thread):
    photo_id = put_photo(client, contractor_thread).json["id"]

    assert client.get(f"/attachments/{photo_id}").status_code == 200
    assert other_client.get(f"/attachments/{photo_id}").status_code == 404
    assert put_photo(other_client, contractor_thread, attachment_id=photo_id).status_code == 404
    assert (
        post_message(other_client, contractor_thread, attachmentIds=[photo_id]).status_code == 422
    )


def test_repeated_upload_keeps_the_first_photo(client, contractor_thread):
    photo = put_photo(client, contractor_thread).json

    other_content = encode_image(Image.new("RGB", (9, 9)))
    repeated = put_photo(client, contractor_thread, other_content, photo["id"])

    assert (repeated.status_code, repeated.json) == (200, photo)


def test_photo_cannot_move_to_a_second_message(client, contractor_thread):
    photo_id = put_photo(client, contractor_thread).json["id"]
    post_message(client, contractor_thread, attachmentIds=[photo_id])

    response = post_message(client, contractor_thread, attachmentIds=[photo_id])

    assert response.json["error"]["fields"] == {"attachmentIds": "not_uploaded"}


def test_eleven_photos_are_refused(client, contractor_thread):
    photo_ids = [str(uuid4()) for _ in range(11)]

    response = post_message(client, contractor_thread, attachmentIds=photo_ids)

    assert response.json["error"]["fields"] == {"attachmentIds": "too_many"}


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413), (10**6, 413)])
def test_file_size_limit(client, contractor_thread, excess_bytes, expected_status):
    content = encode_image().ljust(MAX_PHOTO_BYTES + excess_bytes, b"\0")

    assert put_photo(client, contractor_thread, content).status_code == expected_status


def test_invalid_image_stores_nothing(client, contractor_thread, storage_directory):
    response = put_photo(client, contractor_thread, b"%PDF-1.7")

    assert (response.status_code, response.json["error"]["code"]) == (422, "invalid_image")
    assert list_file_ids(storage_directory) == set()


def test_upload_without_a_file_is_refused(client, contractor_thread):
    response = client.put(f"/threads/{contractor_thread.id}/attachments/{uuid4()}")

    assert response.json["error"]["fields"] == {"file": "required"}


def test_pruning_removes_only_old_unsent_uploads(
    client, contractor_thread, clock, storage_directory
):
    sent_id, unsent_id, recent_id = uuid4(), uuid4(), uuid4()
    put_photo(client, contractor_thread, attachment_id=sent_id)
    put_photo(client, contractor_thread, attachment_id=unsent_id)
    post_message(client, contractor_thread, attachmentIds=[str(sent_id)])
    clock.advance(days=8)
    put_photo(client, contractor_thread, attachment_id=recent_id)
    backdate_files(storage_directory)

    prune_attachments()

    assert list_file_ids(storage_directory) == {sent_id.hex, recent_id.hex}


def test_files_without_a_row_are_removed_once_old(client, contractor_thread, storage_directory):
    put_photo(client, contractor_thread)
    db.session.delete(contractor_thread)
    commit()

    prune_attachments()
    assert len(list_file_ids(storage_directory)) == 1

    backdate_files(storage_directory)
    prune_attachments()
    assert list_file_ids(storage_directory) == set()
