from typing import Any
from uuid import UUID

from flask import Response, request, send_from_directory
from flask_smorest.fields import Upload
from werkzeug.datastructures import FileStorage

from app.api import Blueprint, CamelCaseSchema
from app.attachments.images import MAX_PHOTO_BYTES
from app.attachments.service import get_readable_path, upload_attachment
from app.attachments.storage import Variant
from app.auth.guard import get_current_user
from app.models.message import Attachment
from app.rate_limits import limiter
from app.sync.entities.messages import AttachmentSchema
from app.transactions import release_connection

MULTIPART_OVERHEAD_BYTES = 16 * 1024
JPEG_RESPONSE: dict[str, Any] = {
    "schema": {"type": "string", "format": "binary"},
    "content_type": "image/jpeg",
}

blueprint = Blueprint("attachments", __name__, description="Photos on messages")


class PhotoUploadSchema(CamelCaseSchema):
    file = Upload(required=True)


@blueprint.before_request
def prepare_transfer() -> None:
    request.max_content_length = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES
    # An upload on a weak signal takes a minute or more.
    release_connection()


@blueprint.put("/threads/<uuid:thread_id>/attachments/<uuid:attachment_id>")
@limiter.limit("300 per hour")
@blueprint.arguments(PhotoUploadSchema, location="files", as_kwargs=True)
@blueprint.response(200, AttachmentSchema)
def put_attachment(thread_id: UUID, attachment_id: UUID, file: FileStorage) -> Attachment:
    """Upload a JPEG, PNG, WebP or HEIF photo of at most 15 MB and 50 megapixels."""
    return upload_attachment(get_current_user(), thread_id, attachment_id, file.stream)


@blueprint.get("/attachments/<uuid:attachment_id>")
@blueprint.response(200, **JPEG_RESPONSE)
def get_photo(attachment_id: UUID) -> Response:
    """Return a photo."""
    return send_attachment(attachment_id, "photo")


@blueprint.get("/attachments/<uuid:attachment_id>/thumbnail")
@blueprint.response(200, **JPEG_RESPONSE)
def get_thumbnail(attachment_id: UUID) -> Response:
    """Return a photo's thumbnail."""
    return send_attachment(attachment_id, "thumbnail")


def send_attachment(attachment_id: UUID, variant: Variant) -> Response:
    path = get_readable_path(get_current_user(), attachment_id, variant)
    response = send_from_directory(path.parent, path.name, mimetype="image/jpeg")
    response.cache_control.private = True
    return response
