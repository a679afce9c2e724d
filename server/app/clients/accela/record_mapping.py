"""Pure mapping of a record and its sub-resources.

Each function raises ValueError for an unusable object and returns None for an irrelevant one.
"""

from app.clients.accela.address_mapping import format_readable_text, map_primary_address
from app.clients.accela.entities import (
    Hold,
    Record,
    RecordComment,
    RecordContact,
    RecordDocument,
    RelatedRecord,
    Tenant,
)
from app.clients.accela.mapping import map_permit_status
from app.clients.accela.values import (
    JsonObject,
    get_code,
    get_flag,
    get_objects,
    get_text,
    join_words,
    parse_date,
    parse_timestamp,
    require_text,
    strip_markup,
)
from app.text import normalize_words

CITIZEN_AUTHOR_PREFIX = "PUBLICUSER"
BLOCKING_SEVERITIES = ("hold", "lock")
RESOLVED_CONDITION_STATUSES = ("not applied", "met", "condition met", "resolved", "removed")
INACTIVE_CONDITION_CODES = ("i", "inactive", "n")


def map_record(record: JsonObject, tenant: Tenant) -> Record:
    external_id = require_text(record, "id")
    people = get_objects(record.get("professionals")) + get_objects(record.get("contacts"))
    return Record(
        external_id=external_id,
        number=get_text(record.get("customId")) or external_id,
        type_name=get_text(record.get("type")) or "Permit",
        status=map_permit_status(get_code(record.get("status")), tenant.permit_status_overrides),
        raw_status=get_text(record.get("status")),
        status_date=parse_date(record.get("statusDate")),
        description=get_text(record.get("description")) or get_text(record.get("name")),
        address=map_primary_address(record.get("addresses")),
        contacts=tuple(filter(None, map(map_contact, people))),
    )


def map_contact(person: JsonObject) -> RecordContact | None:
    """Read an allow-list of fields: the object can also hold a birth date and an SSN."""
    company = get_text(person.get("businessName")) or get_text(person.get("organizationName"))
    person_name = get_text(person.get("fullName")) or join_words(
        person.get("firstName"), person.get("lastName")
    )
    name = format_readable_text(person_name) or company
    if name is None:
        return None
    phones = (get_text(person.get(key)) for key in ("phone1", "phone2", "phone3"))
    email = get_text(person.get("email"))
    return RecordContact(
        key=normalize_words(name),
        name=name,
        company=company if person_name else None,
        phone=next(filter(None, phones), None),
        email=email.lower() if email else None,
    )


def map_related_record(record: JsonObject) -> RelatedRecord | None:
    relationship = normalize_words(get_code(record.get("relationship")))
    if relationship not in ("parent", "child"):
        return None
    return RelatedRecord(
        require_text(record, "id"), "parent" if relationship == "parent" else "child"
    )


def map_hold(condition: JsonObject) -> Hold | None:
    statuses = (normalize_words(get_code(condition.get(key))) for key in ("statusType", "status"))
    if any(status in RESOLVED_CONDITION_STATUSES for status in statuses):
        return None
    if normalize_words(get_code(condition.get("activeStatus"))) in INACTIVE_CONDITION_CODES:
        return None
    severity = normalize_words(get_code(condition.get("severity")))
    is_blocking = severity in BLOCKING_SEVERITIES
    if not is_blocking and not get_flag(condition.get("displayNoticeInCitizens"), default=True):
        return None
    return Hold(
        name=get_text(condition.get("name")) or get_text(condition.get("severity")) or "Notice",
        message=strip_markup(condition.get("publicDisplayMessage")),
        is_blocking=is_blocking,
        effective_date=parse_date(condition.get("effectiveDate")),
        expiration_date=parse_date(condition.get("expirationDate")),
    )


def map_comment(comment: JsonObject, tenant: Tenant) -> RecordComment:
    author = get_text(comment.get("createdBy"))
    return RecordComment(
        external_id=require_text(comment, "id"),
        text=get_text(comment.get("text")) or "",
        author=author,
        is_from_citizen=(author or "").upper().startswith(CITIZEN_AUTHOR_PREFIX),
        created_at=parse_timestamp(comment.get("createdDate"), tenant.timezone),
    )


def map_document(document: JsonObject) -> RecordDocument:
    return RecordDocument(require_text(document, "id"), get_text(document.get("fileName")) or "")
