"""Creates threads, messages and photos for tests."""

from io import BytesIO
from uuid import uuid4

from PIL import Image
from sqlalchemy import select

from app.extensions import db
from app.messages.threads import ensure_threads
from app.models.message import Thread
from app.projects.contacts import ensure_inspector_contact, update_contractor_contacts
from app.transactions import commit
from tests.sync_helpers import list_entities


def create_threads(permit, inspector_name=None):
    """Derive permit's contacts and threads, as a poll does, and return its project's threads."""
    update_contractor_contacts([permit.project_id])
    if inspector_name:
        ensure_inspector_contact(permit, None, inspector_name)
    ensure_threads([permit.project_id])
    commit()
    return db.session.scalars(select(Thread).filter_by(project_id=permit.project_id)).all()


def post_message(client, thread, body="Gate code is 4417.", **values):
    content = {"id": str(uuid4()), "body": body, **values}
    return client.post(f"/threads/{thread.id}/messages", json=content)


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (80, 40), "green")).save(output, image_format, **options)
    return output.getvalue()


def put_photo(client, thread, content=None, attachment_id=None):
    path = f"/threads/{thread.id}/attachments/{attachment_id or uuid4()}"
    file = BytesIO(encode_image() if content is None else content)
    return client.put(path, data={"file": (file, "../../photo.jpg")})


def list_synced_bodies(client):
    messages = sorted(list_entities(client, "messages"), key=lambda message: message["sentAt"])
    return [message["body"] for message in messages]
