"""The fixture agencies: their calendar from agencies.toml, their back office from profiles.toml."""

import tomllib
from datetime import date, datetime, time, timedelta
from functools import cache
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

import holidays
from pydantic import BaseModel, Field

from fakes.accela.errors import NotFoundError

FAKES_DIRECTORY = Path(__file__).parent.parent
ENVIRONMENT = "TEST"


class Agency(BaseModel):
    id: str
    name: str
    timezone: ZoneInfo
    work_days: list[str] = ["Mon", "Tue", "Wed", "Thu", "Fri"]
    next_day_cutoff_time: time | None = None
    is_messaging_enabled: bool = False

    code: str = Field(alias="accela_name")
    city: str
    state: str
    postal_code: str
    center: tuple[float, float]
    brand_color: str
    number_format: str
    is_request_only: bool = False
    has_24_hour_times: bool = False
    type_restrictions: dict[str, Any] = {}
    inspectors: dict[str, str]
    record_statuses: dict[str, str]
    inspection_statuses: dict[str, str]
    checklist_statuses: dict[str, str]

    def convert_to_local_time(self, instant: datetime) -> datetime:
        return instant.astimezone(self.timezone).replace(tzinfo=None, microsecond=0)

    def is_business_day(self, day: date) -> bool:
        return f"{day:%a}" in self.work_days and day not in _get_holidays(day.year)

    def add_business_days(self, day: date, day_count: int) -> date:
        step = timedelta(days=1 if day_count > 0 else -1)
        for _ in range(abs(day_count)):
            day += step
            while not self.is_business_day(day):
                day += step
        return day

    def is_past_cutoff(self, day: date, local_now: datetime) -> bool:
        if self.next_day_cutoff_time is None:
            return False
        cutoff_day = self.add_business_days(day, -1)
        return local_now >= datetime.combine(cutoff_day, self.next_day_cutoff_time)


@cache
def _get_holidays(year: int) -> frozenset[date]:
    return frozenset(holidays.country_holidays("US", years=year))


@cache
def load_agencies() -> dict[str, Agency]:
    configurations = tomllib.loads((FAKES_DIRECTORY / "agencies.toml").read_text())["agencies"]
    profiles = tomllib.loads((FAKES_DIRECTORY / "fixtures" / "profiles.toml").read_text())
    return {entry["id"]: Agency(**entry | profiles[entry["id"]]) for entry in configurations}


def get_agency(agency_id: str) -> Agency:
    if agency_id not in load_agencies():
        raise NotFoundError(f"No agency has the id {agency_id}.")
    return load_agencies()[agency_id]


def find_agency_by_code(code: str) -> Agency | None:
    return next((item for item in load_agencies().values() if item.code == code.upper()), None)
