"""Generates an account of any size. The same seed gives the same records."""

from random import Random

from fakes.accela.agencies import get_agency
from fakes.accela.catalog import RECORD_KINDS
from fakes.accela.models import InspectionState
from fakes.accela.specs import GenerationSpec, InspectionSpec, RecordSpec

STREETS = (
    "Aspen Ct",
    "Birchwood Dr",
    "Canal St",
    "Cedar Ridge Rd",
    "Copper Ln",
    "Depot St",
    "Fairview Ave",
    "Granite Way",
    "Heron Pl",
    "Juniper St",
    "Kestrel Ln",
    "Larkspur Dr",
    "Mill Creek Rd",
    "N Summit Ave",
    "Prairie View Dr",
    "S Willow St",
    "Tamarack Ct",
    "Union Blvd",
)
BUILDING_KINDS = ("new_home", "addition", "remodel", "deck", "tenant_improvement")
TRADE_KINDS = ("electrical", "plumbing", "mechanical")
CORRECTIONS = (
    "Approved plans do not match the work",
    "Fasteners missing or overdriven",
    "Fire caulk missing at penetrations",
    "Required clearance not met",
    "Supports spaced too far apart",
    "Work covered before inspection",
)
UPCOMING_RATIO = 0.25
UNRESOLVED_FAILURE_RATIO = 0.06


def _generate_history(random: Random, record: RecordSpec, count: int) -> list[InspectionSpec]:
    """Return count past visits that work through the record's types and stop short of its final."""
    types = RECORD_KINDS[record.kind].required_types[:-1]
    types = types[: max(1, min(count, random.randint(len(types) - 1, len(types))))]
    visit_types = [types[index * len(types) // count] for index in range(count)]
    inspector_id = random.choice(list(get_agency(record.agency_id).inspectors))
    day_offset = -random.randint(1, 8)
    history: list[InspectionSpec] = []
    for visit_type in reversed(visit_types):
        state: InspectionState = "pass"
        if history and history[-1].type == visit_type:
            state = random.choice(("partial", "partial", "fail"))
        elif not history and random.random() < UNRESOLVED_FAILURE_RATIO:
            state = "fail"
        history.append(
            InspectionSpec(
                type=visit_type,
                state=state,
                day_offset=day_offset,
                window=random.choice(("am", "pm")),
                inspector_id=inspector_id,
                comment=None if state == "pass" else "Correct the listed items before covering.",
                failed_items=[] if state == "pass" else random.sample(CORRECTIONS, 2),
            )
        )
        day_offset -= random.randint(1, 4)
    return history[::-1]


def _add_inspections(random: Random, record: RecordSpec, count: int, today_ratio: float) -> None:
    draw = random.random()
    has_booking = count > 0 and draw < today_ratio + UPCOMING_RATIO
    record.inspections = _generate_history(random, record, count - has_booking)
    record.issued_days_ago = 20 + count * 6
    if has_booking:
        passed_types = {item.type for item in record.inspections if item.state == "pass"}
        required_types = RECORD_KINDS[record.kind].required_types
        booking = InspectionSpec(
            type=next(name for name in required_types if name not in passed_types),
            state="scheduled",
            day_offset=0 if draw < today_ratio else random.randint(1, 12),
            window=random.choice(("am", "pm", "any")),
        )
        record.inspections.append(booking)


def generate_record_specs(spec: GenerationSpec) -> list[RecordSpec]:
    """Return the records of exactly project_count addresses and inspection_count inspections."""
    random = Random(spec.seed)
    street_numbers = random.sample(range(100, 10_000 + spec.project_count), spec.project_count)
    records = []
    for index, street_number in enumerate(street_numbers):
        address = f"{street_number} {random.choice(STREETS)}"
        kinds = [random.choice(BUILDING_KINDS), *random.sample(TRADE_KINDS, random.randint(0, 3))]
        agency_id = spec.agency_ids[index % len(spec.agency_ids)]
        records += [
            RecordSpec(agency_id=agency_id, kind=kind, address=address, logins=spec.shared_with)
            for kind in kinds
        ]
    weights = [len(RECORD_KINDS[record.kind].required_types) - 1 for record in records]
    counts = [0] * len(records)
    for index in random.choices(range(len(records)), weights, k=spec.inspection_count):
        counts[index] += 1
    for record, count in zip(records, counts, strict=True):
        _add_inspections(random, record, count, spec.today_ratio)
    return records
