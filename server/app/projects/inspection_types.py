"""The inspection types that the agency offers on a permit."""

from collections.abc import Iterable

from pydantic import TypeAdapter

from app.clients.accela import InspectionType
from app.models.project import Permit

TYPE_ADAPTER = TypeAdapter(InspectionType)


def get_inspection_type(permit: Permit, name: str) -> InspectionType | None:
    matches = (item for item in permit.inspection_types if item["name"] == name)
    return next(map(TYPE_ADAPTER.validate_python, matches), None)


def list_inspection_types(permit: Permit) -> list[InspectionType]:
    return [TYPE_ADAPTER.validate_python(item) for item in permit.inspection_types]


def set_inspection_types(permit: Permit, inspection_types: Iterable[InspectionType]) -> None:
    """Store inspection_types in the agency's order. Of two with one name, a bookable one wins."""
    types_by_name: dict[str, InspectionType] = {}
    for item in inspection_types:
        if item.name not in types_by_name or not types_by_name[item.name].is_bookable:
            types_by_name[item.name] = item
    unique_types = types_by_name.values()
    permit.inspection_types = [TYPE_ADAPTER.dump_python(item, mode="json") for item in unique_types]
    permit.allowed_inspection_types = [item.name for item in unique_types if item.is_bookable]
    permit.required_inspection_types = [item.name for item in unique_types if item.is_required]
