"""Pure mapping of Accela's address to a readable line and a key that identifies the site."""

import re
from typing import Any

from app.clients.accela.entities import Address
from app.clients.accela.values import (
    JsonObject,
    get_code,
    get_flag,
    get_objects,
    get_text,
    join_words,
)
from app.text import normalize_words

UPPERCASE_WORDS = frozenset({"NE", "NW", "SE", "SW", "NB", "SB", "EB", "WB", "US", "SR", "PO"})
ORDINAL_PATTERN = re.compile(r"\d+(ST|ND|RD|TH)")
# Spellings that name the same site. Lot and building stay distinct from unit.
KEY_SYNONYMS = {
    "north": "n",
    "south": "s",
    "east": "e",
    "west": "w",
    "northeast": "ne",
    "northwest": "nw",
    "southeast": "se",
    "southwest": "sw",
    "street": "st",
    "avenue": "ave",
    "av": "ave",
    "boulevard": "blvd",
    "road": "rd",
    "drive": "dr",
    "lane": "ln",
    "court": "ct",
    "place": "pl",
    "circle": "cir",
    "terrace": "ter",
    "parkway": "pkwy",
    "highway": "hwy",
    "building": "bldg",
    "apartment": "unit",
    "apt": "unit",
    "suite": "unit",
    "ste": "unit",
}


def map_primary_address(raw_addresses: Any) -> Address:
    addresses = get_objects(raw_addresses)
    primary = [item for item in addresses if get_flag(item.get("isPrimary"), default=False)]
    address = (primary or addresses or [{}])[0]
    street_line = _build_street_line(address)
    city = get_text(address.get("city"))
    lat, lng = _get_coordinates(address)
    return Address(
        street_line=format_readable_text(street_line),
        key=build_address_key(street_line, city),
        city=format_readable_text(city),
        state=get_code(address.get("state")),
        postal_code=get_text(address.get("postalCode")),
        lat=lat,
        lng=lng,
    )


def format_readable_text(text: str | None) -> str | None:
    """Convert words in capitals to title case: "1 1ST ST S" gives "1 1st St S"."""
    return " ".join(map(_format_word, text.split())) if text else None


def build_address_key(street_line: str | None, city: str | None) -> str | None:
    """Return None for a line without a number, such as "Main St", which names no single site."""
    words = normalize_words((street_line or "").replace("#", " unit ")).split()
    if not any(character.isdigit() for word in words for character in word):
        return None
    line = " ".join(KEY_SYNONYMS.get(word, word) for word in words).replace("unit unit", "unit")
    return f"{line}|{normalize_words(city)}"


def _format_word(word: str) -> str:
    if not word.isupper() or word in UPPERCASE_WORDS:
        return word
    if ORDINAL_PATTERN.fullmatch(word):
        return word.lower()
    return word if any(map(str.isdigit, word)) else word.title().replace("'S", "'s")


def _build_street_line(address: JsonObject) -> str | None:
    full_line = get_text(address.get("streetAddress")) or get_text(address.get("addressLine1"))
    house_number = get_text(address.get("streetStart") or address.get("houseAlphaStart"))
    street_line = full_line
    if get_text(address.get("streetName")) and (house_number or not full_line):
        street_line = join_words(
            house_number,
            get_code(address.get("houseFractionStart")),
            get_code(address.get("direction")),
            address.get("streetPrefix"),
            address.get("streetName"),
            get_code(address.get("streetSuffix")),
            get_code(address.get("streetSuffixDirection")),
        )
    unit_number = get_text(address.get("unitStart"))
    if street_line is None or unit_number is None:
        return street_line
    if normalize_words(street_line).endswith(f" {normalize_words(unit_number)}") and (
        street_line == full_line
    ):
        return street_line
    default_unit_type = "Unit" if unit_number.isalnum() else None
    unit_type = get_code(address.get("unitType")) or default_unit_type
    return join_words(street_line, unit_type, unit_number)


def _get_coordinates(address: JsonObject) -> tuple[float | None, float | None]:
    """Return (lat, lng). Zeros and the projected values of some agencies count as missing."""
    try:
        lat, lng = float(address["yCoordinate"]), float(address["xCoordinate"])
    except (KeyError, TypeError, ValueError, OverflowError):
        return None, None
    return (lat, lng) if 0 < abs(lat) <= 90 and 0 < abs(lng) <= 180 else (None, None)
