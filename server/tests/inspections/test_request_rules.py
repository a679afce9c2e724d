"""Runs the table of cases that the app's form is tested with too."""

import json
from datetime import date, datetime, time
from pathlib import Path
from uuid import uuid4

import pytest

from app.inspections.request_rules import get_request_errors
from app.inspections.schemas import InspectionRequestSchema
from app.models.agency import Agency
from app.models.inspection import Inspection
from app.models.project import Permit
from app.phone_numbers import get_phone_digits

TABLE_PATH = Path(__file__).parents[3] / "tests" / "cases" / "requestValidation.json"
TABLE = json.loads(TABLE_PATH.read_text(encoding="utf-8"))


def merge_defaults(case):
    defaults = TABLE["defaults"]
    merged = {key: defaults[key] | case.get(key, {}) for key in ("agency", "permit", "request")}
    return defaults | case | merged


def build_permit(permit, agency):
    cutoff_time = agency["nextDayCutoffTime"]
    return Permit(
        status=permit["status"],
        allowed_inspection_types=permit["allowedInspectionTypes"],
        agency=Agency(
            timezone=agency["timezone"],
            work_days=agency["workDays"],
            closed_dates=agency["closedDates"],
            next_day_cutoff_time=cutoff_time and time.fromisoformat(cutoff_time),
        ),
    )


def build_request(values):
    body = {
        key: value["text"] * value["repeatCount"] if isinstance(value, dict) else value
        for key, value in values.items()
    }
    return InspectionRequestSchema().load(body | {"id": uuid4(), "permitId": uuid4()})


@pytest.mark.parametrize("case", TABLE["cases"], ids=lambda case: case["name"])
def test_request_rule(case):
    case = merge_defaults(case)
    available_dates = case["availableDates"]

    errors = get_request_errors(
        build_request(case["request"]),
        build_permit(case["permit"], case["agency"]),
        [Inspection(**values) for values in case["inspections"]],
        datetime.fromisoformat(case["now"]),
        available_dates and [date.fromisoformat(day) for day in available_dates],
    )

    assert errors == case["errors"]


def test_phone_digits_exclude_the_extension():
    assert get_phone_digits("+1 (555) 010-0142 x12") == "15550100142"
