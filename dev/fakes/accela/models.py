"""The data that the fake agencies hold. Naive dates and times are in the agency's time zone."""

from datetime import date, datetime, time
from typing import Any, Literal

from pydantic import Field

from fakes.schema import CamelCaseModel

Window = Literal["am", "pm", "any"]
Outcome = Literal["pass", "partial", "fail"]
# "placeholder" and "requested" both read as Pending on the wire.
InspectionState = Literal[
    "placeholder",
    "requested",
    "scheduled",
    "in_progress",
    "rescheduled",
    "cancelled",
    "declined",
    "pass",
    "partial",
    "fail",
]
OPEN_STATES = ("requested", "scheduled", "in_progress")


class Account(CamelCaseModel):
    """A Civic ID. It can sign in at every agency."""

    id: int
    login: str
    password: str
    name: str
    company: str | None = None
    phone: str | None = None

    @property
    def public_user_name(self) -> str:
        return f"PUBLICUSER{self.id}"


class Hold(CamelCaseModel):
    name: str
    message: str | None = None
    severity: Literal["Lock", "Hold", "Notice"] = "Hold"


class Inspection(CamelCaseModel):
    id: int
    record_id: str
    type: str
    state: InspectionState
    requested_at: datetime | None = None
    requested_by: str | None = None
    day: date | None = None
    start_time: time | None = None
    end_time: time | None = None
    arrival_times: tuple[time, time] | None = None
    completed_at: datetime | None = None
    inspector_id: str | None = None
    request_comment: str | None = None
    contact: dict[str, Any] | None = None
    result_comment: str | None = None
    is_comment_public: bool = True
    comment_audience: str = "All"
    failed_items: list[str] = Field(default_factory=list)
    status_text: str | None = None
    result_type: str | None = None


class Comment(CamelCaseModel):
    id: int
    text: str
    created_by: str
    created_at: datetime


class Document(CamelCaseModel):
    id: int
    file_name: str
    content_type: str
    size: int
    description: str | None
    uploaded_by: str
    uploaded_at: datetime


class Record(CamelCaseModel):
    id: str
    agency_id: str
    number: str
    kind: str
    status: str | None
    issued_on: date
    description: str | None
    address: str | None
    unit: str | None
    has_coordinates: bool
    parent_id: str | None
    logins: list[str]
    holds: list[Hold]
    wire_overrides: dict[str, Any]
    inspections: list[Inspection] = Field(default_factory=list)
    comments: list[Comment] = Field(default_factory=list)
    documents: list[Document] = Field(default_factory=list)


class Grant(CamelCaseModel):
    """What an authorization code, an access token or a refresh token stands for."""

    login: str
    agency_id: str
    scope: str
    expires_at: datetime
    redirect_uri: str | None = None
    code_challenge: str | None = None
