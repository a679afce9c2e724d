"""What the client accepts and returns, in Greentag's vocabulary. Datetimes are aware."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date, datetime, time
from typing import Generic, Literal, TypeVar
from zoneinfo import ZoneInfo

Item = TypeVar("Item")

PermitStatus = Literal["issued", "active", "expired", "finaled", "pending", "on_hold", "closed"]
InspectionResult = Literal["pass", "partial", "fail", "none"]
# placeholder: the permit needs this inspection and nobody has requested it.
# superseded: the row that a reschedule left behind.
InspectionStatus = Literal[
    "placeholder", "requested", "scheduled", "in_progress", "completed", "cancelled", "superseded"
]


@dataclass(frozen=True)
class AccelaApp:
    """Greentag's registration with Accela, which serves all agencies."""

    api_url: str
    auth_url: str
    client_id: str
    client_secret: str = field(repr=False)
    connect_timeout_seconds: float = 5
    read_timeout_seconds: float = 20


@dataclass(frozen=True)
class Tenant:
    """One agency environment, and how to read its values.

    The overrides map an agency's status wording, in any letter case, to an InspectionResult or
    InspectionStatus, and to a PermitStatus.
    """

    name: str
    environment: str
    timezone: ZoneInfo
    inspection_status_overrides: Mapping[str, str] = field(default_factory=dict)
    permit_status_overrides: Mapping[str, str] = field(default_factory=dict)


@dataclass(frozen=True)
class Tokens:
    access_token: str = field(repr=False)
    refresh_token: str = field(repr=False)
    expires_in_seconds: int


@dataclass(frozen=True)
class Listing(Generic[Item]):
    """A list response. If is_complete is false, an item's absence from it proves nothing."""

    items: tuple[Item, ...]
    is_complete: bool = True


@dataclass(frozen=True)
class CitizenProfile:
    external_id: str
    email: str | None = None


@dataclass(frozen=True)
class Address:
    """`key` is equal for different spellings of one site, and differs by unit or lot."""

    street_line: str | None = None
    key: str | None = None
    city: str | None = None
    state: str | None = None
    postal_code: str | None = None
    lat: float | None = None
    lng: float | None = None


@dataclass(frozen=True)
class RecordContact:
    """A contact or licensed professional. `key` identifies the person across records."""

    key: str
    name: str
    company: str | None = None
    phone: str | None = None
    email: str | None = None


@dataclass(frozen=True)
class Record:
    external_id: str
    number: str
    type_name: str
    status: PermitStatus
    raw_status: str | None = None
    status_date: date | None = None
    description: str | None = None
    address: Address = Address()
    contacts: tuple[RecordContact, ...] = ()


@dataclass(frozen=True)
class RelatedRecord:
    external_id: str
    # What the related record is to the one that was asked about.
    relationship: Literal["parent", "child"]


@dataclass(frozen=True)
class Hold:
    name: str
    message: str | None
    is_blocking: bool
    effective_date: date | None = None
    expiration_date: date | None = None

    def is_in_effect(self, day: date) -> bool:
        return (self.effective_date or day) <= day <= (self.expiration_date or day)


@dataclass(frozen=True)
class ChangeRestriction:
    """How long before its start an inspection can last be cancelled or rescheduled.

    With clock_time, the limit is that local time, `days` before the inspection's date.
    """

    days: int = 0
    hours: int = 0
    clock_time: time | None = None


@dataclass(frozen=True)
class InspectionType:
    external_id: str
    name: str
    is_required: bool = False
    is_bookable: bool = True
    has_calendar: bool = True
    is_cancellable: bool = True
    is_reschedulable: bool = True
    cancel_restriction: ChangeRestriction | None = None
    reschedule_restriction: ChangeRestriction | None = None


@dataclass(frozen=True)
class AgencyInspection:
    """An inspection as the agency holds it. Each *_at is None if no clock time was given."""

    external_id: str
    type_name: str
    status: InspectionStatus
    result: InspectionResult = "none"
    type_external_id: str | None = None
    raw_status: str | None = None
    desired_date: date | None = None
    scheduled_date: date | None = None
    scheduled_start_at: datetime | None = None
    scheduled_end_at: datetime | None = None
    estimated_arrival_start_at: datetime | None = None
    estimated_arrival_end_at: datetime | None = None
    completed_date: date | None = None
    completed_at: datetime | None = None
    submitted_at: datetime | None = None
    inspector_external_id: str | None = None
    inspector_name: str | None = None
    result_comment: str | None = None
    # The agency has a result comment that not every user of the record may read.
    is_result_comment_restricted: bool = False
    request_comment: str | None = None


@dataclass(frozen=True)
class Booking:
    """The input of schedule and reschedule. No start_time means any time of the day."""

    record_external_id: str
    type_external_id: str
    date: date
    start_time: time | None = None
    end_time: time | None = None
    comment: str | None = None
    requestor_name: str | None = None
    requestor_phone: str | None = None
    site_contact_name: str | None = None
    site_contact_phone: str | None = None


@dataclass(frozen=True)
class RecordComment:
    """is_from_citizen is true if a portal user, not agency staff, wrote it."""

    external_id: str
    text: str
    author: str | None = None
    is_from_citizen: bool = False
    created_at: datetime | None = None


@dataclass(frozen=True)
class RecordDocument:
    external_id: str
    file_name: str
