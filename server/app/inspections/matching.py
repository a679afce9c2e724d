"""Pure matching of the agency's list to a permit's Inspection rows."""

from collections.abc import Iterable
from typing import NamedTuple

from app.clients.accela import AgencyInspection, Listing
from app.inspections.status_rules import OPEN_STATUSES
from app.models.inspection import Inspection


class Matches(NamedTuple):
    pairs: list[tuple[Inspection, AgencyInspection]]
    # Bookings that were made outside the app.
    new_items: list[AgencyInspection]
    # Open inspections that the agency no longer holds.
    removed_inspections: list[Inspection]


def list_untracked_items(
    items: Iterable[AgencyInspection], inspections: Iterable[Inspection]
) -> list[AgencyInspection]:
    """Return the items whose id no inspection has or had, each once and oldest first."""
    tracked_ids = {
        external_id
        for inspection in inspections
        for external_id in (inspection.external_id, *inspection.superseded_external_ids)
    }
    items_by_id = {item.external_id: item for item in items if item.external_id not in tracked_ids}
    # The agency's ids are ascending integers.
    return sorted(items_by_id.values(), key=lambda item: (len(item.external_id), item.external_id))


def match_inspections(inspections: list[Inspection], listing: Listing[AgencyInspection]) -> Matches:
    items_by_id = {item.external_id: item for item in listing.items}
    untracked_items = list_untracked_items(listing.items, inspections)
    new_items = [
        item for item in untracked_items if item.status not in ("placeholder", "superseded")
    ]
    matches = Matches([], new_items, [])

    for inspection in inspections:
        if inspection.external_id is None:
            continue
        item = items_by_id.get(inspection.external_id)
        is_open = inspection.status in OPEN_STATUSES
        if item and item.status != "superseded":
            # A closed inspection whose id has become a placeholder stays closed.
            if is_open or item.status != "placeholder":
                matches.pairs.append((inspection, item))
        elif is_open and (item or listing.is_complete):
            match_successor(inspection, matches, listing.is_complete)
    return matches


def match_successor(inspection: Inspection, matches: Matches, is_listing_complete: bool) -> None:
    """Staff reschedule by replacing an inspection with a new one of the same type."""
    successor = next(
        (item for item in matches.new_items if item.type_name == inspection.type), None
    )
    if successor:
        matches.new_items.remove(successor)
        matches.pairs.append((inspection, successor))
    elif is_listing_complete:
        matches.removed_inspections.append(inspection)
