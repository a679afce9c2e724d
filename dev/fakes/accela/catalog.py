"""Record types and the inspection types that each allows."""

from dataclasses import dataclass


@dataclass(frozen=True)
class RecordKind:
    title: str
    number_prefix: str
    required_types: tuple[str, ...]
    optional_types: tuple[str, ...] = ()

    @property
    def inspection_types(self) -> tuple[str, ...]:
        return self.required_types + self.optional_types


RECORD_KINDS = {
    "new_home": RecordKind(
        "New single-family home",
        "BLD",
        ("Footing", "Foundation wall", "Framing", "Insulation", "Drywall", "Building final"),
        ("Shear wall", "Roof"),
    ),
    "addition": RecordKind(
        "Addition",
        "BLD",
        ("Footing", "Framing", "Insulation", "Drywall", "Building final"),
        ("Roof",),
    ),
    "remodel": RecordKind("Remodel", "BLD", ("Framing", "Insulation", "Drywall", "Building final")),
    "tenant_improvement": RecordKind(
        "Tenant improvement", "COM", ("Framing", "Ceiling grid", "Fire final", "Building final")
    ),
    "deck": RecordKind("Deck", "BLD", ("Footing", "Framing", "Building final")),
    "reroof": RecordKind("Re-roof", "ROF", ("Roof sheathing", "Roof final")),
    "electrical": RecordKind(
        "Electrical", "ELE", ("Rough electrical", "Electrical final"), ("Service panel",)
    ),
    "plumbing": RecordKind(
        "Plumbing", "PLM", ("Rough plumbing", "Plumbing final"), ("Underground plumbing",)
    ),
    "mechanical": RecordKind(
        "Mechanical", "MEC", ("Rough mechanical", "Mechanical final"), ("Gas test",)
    ),
    "site_development": RecordKind("Site development", "SIT", ("Erosion control", "Site final")),
}

# Agencies list such types on a record, but only staff may book them.
STAFF_ONLY_TYPE = "Code compliance"

_TYPE_NAMES = sorted({name for kind in RECORD_KINDS.values() for name in kind.inspection_types})
INSPECTION_TYPE_IDS = {
    name: type_id for type_id, name in enumerate([*_TYPE_NAMES, STAFF_ONLY_TYPE], start=300)
}
