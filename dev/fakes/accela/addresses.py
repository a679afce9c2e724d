"""Street addresses in Accela's parts, and their invented coordinates."""

import re
from random import Random
from zlib import crc32

from fakes.accela.agencies import get_agency
from fakes.accela.envelope import Json, create_enumeration, omit_empty
from fakes.accela.models import Record

STREET_PATTERN = re.compile(
    r"(?P<number>\d+) (?:(?P<direction>[NSEW]) )?(?P<name>.+)"
    r" (?P<suffix>AVE|BLVD|CT|DR|LN|PL|RD|ST|WAY)"
)
SPREAD_DEGREES = 0.05


def get_coordinates(record: Record) -> tuple[float, float]:
    """Return a stable (latitude, longitude) for the record's address, near its agency."""
    random = Random(f"{record.address} {record.unit}")
    latitude, longitude = get_agency(record.agency_id).center
    return (
        round(latitude + random.uniform(-SPREAD_DEGREES, SPREAD_DEGREES), 6),
        round(longitude + random.uniform(-SPREAD_DEGREES, SPREAD_DEGREES), 6),
    )


def _serialize_street(address: str) -> Json:
    match = STREET_PATTERN.fullmatch(address.upper())
    if match is None:
        return {"streetStart": 0, "streetAddress": address.upper()}
    return {
        "streetStart": int(match["number"]),
        "direction": create_enumeration(match["direction"]),
        "streetName": match["name"],
        "streetSuffix": create_enumeration(match["suffix"]),
    }


def serialize_addresses(record: Record) -> list[Json]:
    if record.address is None:
        return []
    agency = get_agency(record.agency_id)
    unit_type, _, unit_number = (record.unit or "").upper().rpartition(" ")
    latitude, longitude = get_coordinates(record) if record.has_coordinates else (None, None)
    address = {
        "id": crc32(record.id.encode()),
        "refAddressId": 0,
        "isPrimary": "Y",
        **_serialize_street(record.address),
        "unitType": create_enumeration(unit_type or None),
        "unitStart": unit_number or None,
        "city": agency.city.upper(),
        "state": create_enumeration(agency.state),
        "postalCode": agency.postal_code,
        "xCoordinate": longitude,
        "yCoordinate": latitude,
    }
    return [omit_empty(address)]
