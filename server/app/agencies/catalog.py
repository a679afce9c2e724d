"""Stores the operator's agency definitions and keeps their calendars current."""

import holidays

from app.agencies.config_file import AgencyDefinition, TimeRange
from app.clock import get_now
from app.extensions import db
from app.models.agency import Agency
from app.transactions import commit


def update_closed_dates(agency: Agency) -> None:
    """Set closed_dates to this year's and next year's holidays plus the configured dates."""
    year = get_now().astimezone(agency.zone).year
    names_by_date = {}
    if agency.observes_federal_holidays:
        federal_holidays = holidays.country_holidays(
            "US", years=[year, year + 1], categories=holidays.GOVERNMENT, language="en_US"
        )
        names_by_date = {day.isoformat(): name for day, name in federal_holidays.items()}
    names_by_date |= {entry["date"]: entry["name"] for entry in agency.configured_closed_dates}
    agency.closed_dates = [
        {"date": day, "name": name} for day, name in sorted(names_by_date.items())
    ]


def format_time_range(time_range: TimeRange) -> dict[str, str]:
    return {"start": f"{time_range.start:%H:%M}", "end": f"{time_range.end:%H:%M}"}


def save_agencies(definitions: list[AgencyDefinition]) -> None:
    """Create or update an agency for each definition. Other agencies are left unchanged."""
    for definition in definitions:
        agency = Agency(
            **definition.model_dump(exclude={"closed_dates", "window_hours"}),
            configured_closed_dates=[
                entry.model_dump(mode="json") for entry in definition.closed_dates
            ],
            window_hours={
                name: format_time_range(time_range) for name, time_range in definition.window_hours
            },
        )
        update_closed_dates(agency)
        db.session.merge(agency)
    commit()
