"""The Accela Construct v4 calls that Greentag makes, as one citizen account at one agency."""

import json
import logging
from collections.abc import Callable, Iterable
from datetime import date
from functools import partial
from typing import Any

from app.clients.accela import inspection_mapping, record_mapping
from app.clients.accela.entities import (
    AccelaApp,
    AgencyInspection,
    Booking,
    CitizenProfile,
    Hold,
    InspectionType,
    Item,
    Listing,
    Record,
    RecordComment,
    RecordDocument,
    RelatedRecord,
    Tenant,
)
from app.clients.accela.errors import AccelaError, UnknownOutcomeError
from app.clients.accela.list_reader import ListReader
from app.clients.accela.responses import get_written_item_id
from app.clients.accela.transport import Transport, build_path
from app.clients.accela.values import (
    JsonObject,
    get_object,
    get_objects,
    get_text,
    parse_date,
    require_text,
)

logger = logging.getLogger(__name__)

Mapper = Callable[[JsonObject], Item | None]
# By record id: the record's list, or the error that the agency gave for that record alone.
BatchResult = dict[str, Listing[Item] | AccelaError]


class AccelaClient:
    """Every method raises a subclass of AccelaError on failure. Ids are the agency's."""

    def __init__(self, app: AccelaApp, tenant: Tenant, access_token: str) -> None:
        self._tenant = tenant
        self._transport = Transport(app, tenant, access_token)
        self._reader = ListReader(self._transport)
        self._map_inspection = partial(inspection_mapping.map_inspection, tenant=tenant)
        self._map_comment = partial(record_mapping.map_comment, tenant=tenant)

    def get_citizen_profile(self) -> CitizenProfile:
        envelope = self._transport.send_request("GET", build_path("citizenaccess", "profile"))
        result = envelope.get("result", envelope)
        profile = next(iter(get_objects(result)), get_object(result))
        external_id = get_text(profile.get("id"))
        if external_id is None:
            raise UnknownOutcomeError("Accela returned a citizen profile without an id")
        return CitizenProfile(external_id, get_text(profile.get("email")))

    def list_my_records(self) -> Listing[Record]:
        path = build_path("records", "mine", expand="addresses,contacts,professionals")
        return self._fetch_listing(path, partial(record_mapping.map_record, tenant=self._tenant))

    def list_inspections(self, record_id: str) -> Listing[AgencyInspection]:
        return self._fetch_listing(
            build_path("records", record_id, "inspections"), self._map_inspection
        )

    def list_inspections_by_record(
        self, record_ids: Iterable[str]
    ) -> BatchResult[AgencyInspection]:
        return self._fetch_listings_by_record(record_ids, "inspections", self._map_inspection)

    def list_relations_by_record(self, record_ids: Iterable[str]) -> BatchResult[RelatedRecord]:
        return self._fetch_listings_by_record(
            record_ids, "related", record_mapping.map_related_record
        )

    def list_holds_by_record(self, record_ids: Iterable[str]) -> BatchResult[Hold]:
        return self._fetch_listings_by_record(record_ids, "conditions", record_mapping.map_hold)

    def list_inspection_types_by_record(
        self, record_ids: Iterable[str]
    ) -> BatchResult[InspectionType]:
        groups_by_record = self._fetch_listings_by_record(record_ids, "inspectionTypes", get_object)
        return {
            record_id: groups if isinstance(groups, AccelaError) else _map_type_groups(groups)
            for record_id, groups in groups_by_record.items()
        }

    def list_available_dates(
        self, record_id: str, type_id: str, start_date: date
    ) -> list[date] | None:
        """Return the open dates of the 31 days from start_date, or None for an unusable list."""
        path = build_path(
            "inspections",
            "availableDates",
            recordId=record_id,
            typeId=type_id,
            startDate=start_date.isoformat(),
            validateCutOffTime="true",
            validateScheduleNumOfDays="true",
        )
        listing = self._reader.fetch_list(path)
        dates = [day for day in map(parse_date, listing.items) if day]
        is_usable = listing.is_complete and len(dates) == len(listing.items)
        return sorted(set(dates)) if is_usable else None

    def list_failed_items(self, inspection_id: str) -> Listing[str]:
        checklists_path = build_path("inspections", inspection_id, "checklists")
        checklist_ids = self._fetch_listing(checklists_path, partial(require_text, key="id"))
        map_item = partial(inspection_mapping.map_failed_item, tenant=self._tenant)
        listings: list[Listing[str]] = [
            self._fetch_listing(f"{checklists_path}/{checklist_id}/checklistItems", map_item)
            for checklist_id in checklist_ids.items
        ]
        return Listing(
            tuple(dict.fromkeys(item for listing in listings for item in listing.items)),
            checklist_ids.is_complete and all(listing.is_complete for listing in listings),
        )

    def schedule_inspection(
        self, booking: Booking, placeholder_id: str | None = None
    ) -> AgencyInspection:
        """Create an inspection, or book the placeholder with placeholder_id. Not idempotent."""
        if placeholder_id:
            return self._send_booking(
                "PUT", build_path("inspections", placeholder_id, "schedule"), booking
            )
        return self._send_booking("POST", build_path("inspections", "schedule"), booking)

    def reschedule_inspection(self, inspection_id: str, booking: Booking) -> AgencyInspection:
        """The returned inspection may have a new external_id."""
        return self._send_booking(
            "PUT", build_path("inspections", inspection_id, "reschedule"), booking
        )

    def cancel_inspection(self, inspection_id: str) -> None:
        path = build_path("inspections", inspection_id, "cancel")
        get_written_item_id(self._transport.send_request("DELETE", path))

    def list_comments(self, record_id: str) -> Listing[RecordComment]:
        return self._fetch_listing(build_path("records", record_id, "comments"), self._map_comment)

    def list_comments_by_record(self, record_ids: Iterable[str]) -> BatchResult[RecordComment]:
        return self._fetch_listings_by_record(record_ids, "comments", self._map_comment)

    def create_comment(self, record_id: str, text: str) -> str:
        """Return the new comment's id."""
        path = build_path("records", record_id, "comments")
        body = [{"text": text, "displayOnInspection": "Y"}]
        return get_written_item_id(self._transport.send_request("POST", path, json=body))

    def list_documents(self, record_id: str) -> Listing[RecordDocument]:
        path = build_path("records", record_id, "documents")
        return self._fetch_listing(path, record_mapping.map_document)

    def upload_document(
        self, record_id: str, file_name: str, content: bytes, content_type: str, description: str
    ) -> str:
        """Return the new document's id."""
        file_info = {
            "serviceProviderCode": self._tenant.name,
            "fileName": file_name,
            "type": content_type,
            "description": description,
        }
        envelope = self._transport.send_request(
            "POST",
            build_path("records", record_id, "documents"),
            data={"fileInfo": json.dumps([file_info])},
            files={"uploadedFile": (file_name, content, content_type)},
        )
        return get_written_item_id(envelope)

    def _send_booking(self, method: str, path: str, booking: Booking) -> AgencyInspection:
        body = inspection_mapping.build_booking_body(booking)
        envelope = self._transport.send_request(method, path, json=body)
        try:
            return self._map_inspection(get_object(envelope.get("result")))
        except ValueError as error:
            raise UnknownOutcomeError(f"Accela returned no usable inspection: {error}") from error

    def _fetch_listing(self, path: str, map_item: Mapper[Item]) -> Listing[Item]:
        return _map_listing(self._reader.fetch_list(path), map_item)

    def _fetch_listings_by_record(
        self, record_ids: Iterable[str], resource: str, map_item: Mapper[Item]
    ) -> BatchResult[Item]:
        paths = {record_id: build_path("records", record_id, resource) for record_id in record_ids}
        return {
            record_id: result if isinstance(result, AccelaError) else _map_listing(result, map_item)
            for record_id, result in self._reader.fetch_lists(paths).items()
        }


def _map_listing(listing: Listing[Any], map_item: Mapper[Item]) -> Listing[Item]:
    """Skip malformed items, and mark the listing as incomplete if there are any."""
    objects = get_objects(list(listing.items))
    is_complete = listing.is_complete and len(objects) == len(listing.items)
    items = []
    for raw_item in objects:
        try:
            items.append(map_item(raw_item))
        except ValueError as error:
            logger.warning("Skipped a malformed Accela object: %s", error)
            is_complete = False
    return Listing(tuple(item for item in items if item is not None), is_complete)


def _map_type_groups(groups: Listing[JsonObject]) -> Listing[InspectionType]:
    raw_types = [
        item for group in groups.items for item in get_objects(group.get("inspectionTypes"))
    ]
    return _map_listing(
        Listing(tuple(raw_types), groups.is_complete), inspection_mapping.map_inspection_type
    )
