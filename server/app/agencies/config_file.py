"""Reads the operator's TOML file of agencies. docs/configuration.md describes the format."""

import re
import tomllib
from datetime import date, datetime, time
from pathlib import Path
from typing import Annotated, Any, Literal, Self, TypeVar
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationError,
    model_validator,
)

from app.models.project import PermitStatus
from app.text import collapse_whitespace

WEEKDAY_NAMES = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]
TIME_PATTERN = re.compile(r"(\d{1,2})(?::(\d\d))?(?::00)?\s*([ap]m)?")


class AgencyFileError(Exception):
    """The file cannot be loaded. The message names the agency, key and value at fault."""


def fold_case(value: Any) -> Any:
    return value.strip().casefold() if isinstance(value, str) else value


def clean_name(value: Any) -> Any:
    return collapse_whitespace(value) if isinstance(value, str) else value


def reject_boolean(value: Any) -> Any:
    if isinstance(value, bool):
        raise ValueError("expected a number")
    return value


def fold_keys(table: Any) -> Any:
    if not isinstance(table, dict):
        return table
    folded_table = {fold_case(key): value for key, value in table.items()}
    if len(folded_table) < len(table):
        raise ValueError("a key is repeated in different letter case")
    return folded_table


def parse_timezone(name: str) -> str:
    names = {zone_name.casefold(): zone_name for zone_name in available_timezones()}
    # Abbreviations such as EST are fixed offsets, which are an hour off in summer.
    if "/" not in name or name.casefold() not in names:
        raise ValueError('expected an IANA time zone such as "America/Denver"')
    return names[name.casefold()]


def parse_weekday(value: Any) -> int:
    for index, name in enumerate(WEEKDAY_NAMES):
        if fold_case(value) in (name, name[:3], name[:4], name[:5]):
            return index + 1
    raise ValueError('expected a day name such as "Mon"')


def parse_time(value: Any) -> time:
    if isinstance(value, time):
        return value
    match = TIME_PATTERN.fullmatch(fold_case(value)) if isinstance(value, str) else None
    if match is None:
        raise ValueError('expected a time such as "15:00" or "3:00 PM"')
    hour, minute, meridiem = match[1], match[2] or "00", match[3]
    if meridiem:
        return datetime.strptime(f"{hour}:{minute} {meridiem}", "%I:%M %p").time()  # noqa: DTZ007
    if len(hour) == 1:
        raise ValueError(f'is ambiguous; write "0{hour}:{minute}" or "{hour}:{minute} PM"')
    return time(int(hour), int(minute))


Name = Annotated[str, Field(min_length=1), BeforeValidator(clean_name)]
Hours = Annotated[int, Field(ge=0, le=720), BeforeValidator(reject_boolean)]
Days = Annotated[int, Field(gt=0, le=3650), BeforeValidator(reject_boolean)]
ClockTime = Annotated[time, BeforeValidator(parse_time)]
FoldedCase = BeforeValidator(fold_case)
InspectionOverride = Literal[
    "requested", "scheduled", "in_progress", "cancelled", "pass", "partial", "fail", "none"
]
Status = TypeVar("Status")
Overrides = Annotated[dict[str, Annotated[Status, FoldedCase]], BeforeValidator(fold_keys)]


class TomlTable(BaseModel):
    """A TOML table whose keys are case-insensitive."""

    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)

    @model_validator(mode="before")
    @classmethod
    def fold_table_keys(cls, table: Any) -> Any:
        return fold_keys(table)


class TimeRange(TomlTable):
    start: ClockTime
    end: ClockTime

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.start >= self.end:
            raise ValueError("start must be before end")
        return self


class WindowHours(TomlTable):
    am: TimeRange = TimeRange(start=time(8), end=time(12))
    pm: TimeRange = TimeRange(start=time(12), end=time(17))


class ClosedDate(TomlTable):
    date: date
    name: Name = "Office closed"


class AgencyDefinition(TomlTable):
    id: Annotated[str, Field(pattern=r"^[a-z0-9][a-z0-9_-]{0,63}$"), FoldedCase]
    name: Name
    jurisdiction: Name
    timezone: Annotated[str, AfterValidator(parse_timezone)]
    phone: Name | None = None
    accela_name: Annotated[Name, StringConstraints(to_upper=True)]
    accela_environment: Annotated[Name, StringConstraints(to_upper=True)] = "PROD"
    cancel_cutoff_hours: Hours
    reschedule_cutoff_hours: Hours
    next_day_cutoff_time: ClockTime | None = None
    work_days: list[Annotated[int, BeforeValidator(parse_weekday)]] = Field(
        default=[1, 2, 3, 4, 5], min_length=1
    )
    window_hours: WindowHours = WindowHours()
    observes_federal_holidays: bool = True
    closed_dates: list[ClosedDate] = []
    inspection_status_overrides: Overrides[InspectionOverride] = {}
    permit_status_overrides: Overrides[PermitStatus] = {}
    is_messaging_enabled: bool = False
    permit_validity_days: Days | None = None


class AgencyFile(TomlTable):
    agencies: list[AgencyDefinition] = Field(min_length=1)

    @model_validator(mode="after")
    def validate_unique_ids(self) -> Self:
        ids = [agency.id for agency in self.agencies]
        if repeated_ids := sorted({id_ for id_ in ids if ids.count(id_) > 1}):
            raise ValueError(f"id is repeated: {', '.join(repeated_ids)}")
        return self


def format_validation_error(details: Any) -> str:
    location = " ".join(
        f"#{part + 1}" if isinstance(part, int) else part for part in details["loc"]
    )
    value = "" if isinstance(details["input"], dict) else f" = {details['input']!r}"
    return f"{location}{value}: {details['msg'].removeprefix('Value error, ')}"


def load_agency_file(path: Path) -> list[AgencyDefinition]:
    try:
        return AgencyFile.model_validate(tomllib.loads(path.read_text("utf-8-sig"))).agencies
    except UnicodeDecodeError as error:
        raise AgencyFileError(f"{path} is not UTF-8 text; save it as UTF-8 ({error}).") from None
    except tomllib.TOMLDecodeError as error:
        raise AgencyFileError(f"{path} is not valid TOML: {error}.") from None
    except ValidationError as error:
        messages = "\n".join(f"  {format_validation_error(details)}" for details in error.errors())
        raise AgencyFileError(f"{path} is invalid:\n{messages}") from None
