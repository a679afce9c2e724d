"""How fixtures and tests describe accounts, records and inspections."""

import datetime
from typing import Any, Literal

from pydantic import Field

from fakes.accela.models import Hold, InspectionState, Window
from fakes.schema import CamelCaseModel

DEFAULT_PASSWORD = "greentag"


class InspectionChange(CamelCaseModel):
    """What staff do to an inspection. Omitted values stay as they are."""

    state: InspectionState
    date: datetime.date | None = None
    # Business days from today at the agency; 0 is today. An alternative to date.
    day_offset: int | None = None
    window: Window | None = None
    arrival_times: tuple[datetime.time, datetime.time] | None = None
    inspector_id: str | None = None
    comment: str | None = None
    is_comment_public: bool = True
    comment_audience: str = "All"
    failed_items: list[str] = Field(default_factory=list)
    # These replace the agency's vocabulary. An empty result_type omits the key.
    status_text: str | None = None
    result_type: Literal["APPROVED", "DENIED", "PENDING", "INFORMATIONAL", ""] | None = None


class InspectionSpec(InspectionChange):
    type: str


class RecordSpec(CamelCaseModel):
    agency_id: str
    kind: str = "addition"
    number: str | None = None
    # A key of the agency's record_statuses, or else the literal status text.
    status: str | None = "issued"
    issued_days_ago: int = 30
    description: str | None = None
    address: str | None = None
    unit: str | None = None
    has_coordinates: bool = True
    # The name by which later records of the same list refer to this one as their parent.
    key: str | None = None
    # A key, or the id or number of an existing record.
    parent: str | None = None
    logins: list[str] = Field(default_factory=list)
    holds: list[Hold] = Field(default_factory=list)
    inspections: list[InspectionSpec] = Field(default_factory=list)
    # Members that replace the record's on the wire, for malformed data.
    wire_overrides: dict[str, Any] = Field(default_factory=dict)


class GenerationSpec(CamelCaseModel):
    seed: int = 1
    project_count: int
    inspection_count: int
    agency_ids: tuple[str, ...] = ("riverton", "marlow", "eastlake")
    # The share of records that have an inspection today.
    today_ratio: float = 0.05
    shared_with: list[str] = Field(default_factory=list)


class AccountSpec(CamelCaseModel):
    login: str | None = None
    password: str = DEFAULT_PASSWORD
    name: str = "Alex Rivera"
    company: str | None = None
    phone: str | None = None
    records: list[RecordSpec] = Field(default_factory=list)
    generate: GenerationSpec | None = None
