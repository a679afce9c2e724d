"""The /records calls, and the signed-in citizen's profile."""

import json

from flask import Blueprint, request

from fakes.accela.envelope import Json, format_timestamp, omit_empty, select_page, wrap_result
from fakes.accela.errors import AccelaError, ValidationError
from fakes.accela.inspection_format import serialize_inspection, serialize_inspection_types
from fakes.accela.models import Comment, Document, Record
from fakes.accela.operations import Caller, handle_operation
from fakes.accela.record_format import (
    EXPANSIONS,
    serialize_conditions,
    serialize_record,
    serialize_record_id,
    serialize_record_type,
)
from fakes.context import get_state

blueprint = Blueprint("records", __name__, url_prefix="/v4")


def _serialize_records(records: list[Record]) -> list[Json]:
    expansion_names = request.args.get("expand", "").split(",")
    return [serialize_record(record, expansion_names) for record in records]


def _get_records(caller: Caller, record_ids: str) -> list[Record]:
    """Accela does not keep the request's order."""
    return [caller.get_record(record_id) for record_id in reversed(record_ids.split(","))]


def _get_record_with_comments(caller: Caller, record_id: str) -> Record:
    if not caller.agency.is_messaging_enabled:
        raise AccelaError(403, "forbidden", "The agency does not open comments to citizens.")
    return caller.get_record(record_id)


@blueprint.get("/citizenaccess/profile")
@handle_operation("get_profile", "users")
def get_profile(caller: Caller) -> Json:
    account = caller.account
    profile = {
        "id": account.id,
        "loginName": account.login,
        "email": account.login,
        "mobilePhone": account.phone,
        "role": "citizen",
    }
    return wrap_result(omit_empty(profile))


@blueprint.get("/records/mine")
@handle_operation("list_my_records", "records")
def list_my_records(caller: Caller) -> Json:
    records, page = select_page(list(filter(caller.can_read, get_state().records.values())))
    return wrap_result(_serialize_records(records)) | page


@blueprint.get("/records/<record_ids>")
@handle_operation("get_records", "records")
def get_records(caller: Caller, record_ids: str) -> Json:
    return wrap_result(_serialize_records(_get_records(caller, record_ids)))


@blueprint.get("/records/<record_id>/<any(addresses, contacts, professionals):name>")
@handle_operation("list_record_details", "records")
def list_record_details(caller: Caller, record_id: str, name: str) -> Json:
    return wrap_result(EXPANSIONS[name](caller.get_record(record_id)))


@blueprint.get("/records/<record_id>/conditions")
@handle_operation("list_conditions", "records")
def list_conditions(caller: Caller, record_id: str) -> Json:
    return wrap_result(serialize_conditions(caller.get_record(record_id)))


@blueprint.get("/records/<record_id>/related")
@handle_operation("list_related_records", "records")
def list_related_records(caller: Caller, record_id: str) -> Json:
    record, records = caller.get_record(record_id), get_state().records
    relationships = request.args.get("relationship", "parent,child").split(",")
    relatives = []
    if "parent" in relationships and record.parent_id:
        relatives.append((records[record.parent_id], "parent"))
    if "child" in relationships:
        relatives += [(item, "child") for item in records.values() if item.parent_id == record.id]
    return wrap_result(
        [
            {
                "id": relative.id,
                "customId": relative.number,
                "relationship": relationship,
                "type": serialize_record_type(relative),
                "trackingId": 0,
                "serviceProveCode": caller.agency.code,
            }
            for relative, relationship in relatives
        ]
    )


@blueprint.get("/records/<record_ids>/inspectionTypes")
@handle_operation("list_inspection_types", "records")
def list_inspection_types(caller: Caller, record_ids: str) -> Json:
    return wrap_result(
        [
            {"recordId": record.id, "inspectionTypes": serialize_inspection_types(record)}
            for record in _get_records(caller, record_ids)
        ]
    )


@blueprint.get("/records/<record_id>/inspections")
@handle_operation("list_inspections", "records")
def list_inspections(caller: Caller, record_id: str) -> Json:
    record = caller.get_record(record_id)
    inspections, page = select_page(record.inspections)
    return wrap_result([serialize_inspection(record, item) for item in inspections]) | page


@blueprint.get("/records/<record_id>/comments")
@handle_operation("list_comments", "records")
def list_comments(caller: Caller, record_id: str) -> Json:
    record = _get_record_with_comments(caller, record_id)
    return wrap_result(
        [
            {
                "id": comment.id,
                "text": comment.text,
                "createdBy": comment.created_by,
                "createdDate": format_timestamp(comment.created_at),
                "displayOnInspection": "Y",
                "recordId": serialize_record_id(record),
            }
            for comment in record.comments
        ]
    )


@blueprint.post("/records/<record_id>/comments")
@handle_operation("create_comments", "records")
def create_comments(caller: Caller, record_id: str) -> Json:
    record = _get_record_with_comments(caller, record_id)
    items = request.get_json()
    if not isinstance(items, list) or not all(item.get("text") for item in items):
        raise ValidationError("The body must be an array of comments with text.")
    comments = [
        Comment(
            id=get_state().create_id(),
            text=item["text"],
            created_by=caller.account.public_user_name,
            created_at=caller.get_local_now(),
        )
        for item in items
    ]
    record.comments += comments
    return wrap_result([{"id": comment.id, "isSuccess": True} for comment in comments])


@blueprint.get("/records/<record_id>/documents")
@handle_operation("list_documents", "records")
def list_documents(caller: Caller, record_id: str) -> Json:
    return wrap_result(
        [
            omit_empty(
                {
                    "id": document.id,
                    "fileName": document.file_name,
                    "type": document.content_type,
                    "size": document.size,
                    "description": document.description,
                    "uploadedBy": document.uploaded_by,
                    "uploadedDate": format_timestamp(document.uploaded_at),
                    "entityType": "CAP",
                    "entityId": record_id.partition("-")[2],
                }
            )
            for document in caller.get_record(record_id).documents
        ]
    )


@blueprint.post("/records/<record_id>/documents")
@handle_operation("upload_document", "records")
def upload_document(caller: Caller, record_id: str) -> Json:
    record = caller.get_record(record_id)
    try:
        upload = request.files["uploadedFile"]
        [file_info] = json.loads(request.form["fileInfo"])
        document = Document(
            id=get_state().create_id(),
            file_name=file_info["fileName"],
            content_type=file_info["type"],
            size=len(upload.read()),
            description=file_info.get("description"),
            uploaded_by=caller.account.public_user_name,
            uploaded_at=caller.get_local_now(),
        )
    except (KeyError, TypeError, ValueError) as error:
        raise ValidationError("uploadedFile and a fileInfo array are required.") from error
    record.documents.append(document)
    return wrap_result([{"id": document.id, "isSuccess": True}])
