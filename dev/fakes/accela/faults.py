"""Faults that a test arms, and the counters of calls."""

from dataclasses import dataclass, field
from typing import Literal

from pydantic import Field

from fakes.accela.errors import AccelaError, RefusalError
from fakes.schema import CamelCaseModel

ReadOperation = Literal[
    "batch",
    "get_inspections",
    "get_profile",
    "get_records",
    "list_available_dates",
    "list_checklist_items",
    "list_checklist_statuses",
    "list_checklists",
    "list_comments",
    "list_conditions",
    "list_documents",
    "list_inspection_statuses",
    "list_inspection_types",
    "list_inspections",
    "list_my_records",
    "list_record_details",
    "list_related_records",
    "token",
]
WriteOperation = Literal["schedule", "reschedule", "cancel", "create_comments", "upload_document"]
Operation = ReadOperation | WriteOperation

FaultKind = Literal[
    # The call fails and changes nothing.
    "connection_failure",
    "forbidden",
    "item_failure",
    "rate_limit",
    "refusal",
    "token_expired",
    "unavailable",
    # The call takes effect, but its response misleads or comes too late.
    "emse_error",
    "error_after_commit",
    "late_commit",
    "late_response",
]


@dataclass(frozen=True)
class Call:
    operation: Operation
    is_write: bool = False
    agency_id: str | None = None
    login: str | None = None
    record_ids: list[str] = field(default_factory=list)


class Fault(CamelCaseModel):
    """Applies to the next `count` calls that match every given filter; None means all."""

    kind: FaultKind
    operation: Operation | Literal["write"] | None = None
    agency_id: str | None = None
    login: str | None = None
    record_id: str | None = None
    count: int | None = Field(default=1, ge=1)
    message: str = "<b>Fees owed:</b><br><br>Pay the balance before booking."
    delay_seconds: float = Field(default=60, ge=0, le=600)

    def matches_call(self, call: Call) -> bool:
        return (
            (
                self.operation in (None, call.operation)
                or (self.operation == "write" and call.is_write)
            )
            and self.agency_id in (None, call.agency_id)
            and self.login in (None, call.login)
            and (self.record_id is None or self.record_id in call.record_ids)
        )

    def create_error(self) -> AccelaError | None:
        """Return the error that stops the call, or None if the call takes effect."""
        rate_limit_headers = {
            "X-RateLimit-Limit": "1000",
            "X-RateLimit-Remaining": "0",
            "X-RateLimit-Reset": str(round(self.delay_seconds)),
        }
        return {
            "connection_failure": AccelaError(
                500, "connection_failure", "Failed to connect to the agency server."
            ),
            "forbidden": AccelaError(403, "forbidden", "The user has no permission."),
            "rate_limit": AccelaError(
                429, "too_many_requests", "Rate limit exceeded.", rate_limit_headers
            ),
            "refusal": RefusalError(self.message),
            "token_expired": AccelaError(401, "token_expired", "Token has expired."),
            "unavailable": AccelaError(503, "service_unavailable", "Service unavailable."),
        }.get(self.kind)


class Traffic(CamelCaseModel):
    latency_ms: int = 0
    faults: list[Fault] = Field(default_factory=list)
    call_counts: dict[str, int] = Field(default_factory=dict)

    def record_call(self, call: Call) -> Fault | None:
        """Count the call, and consume the oldest fault that matches it."""
        self.call_counts[call.operation] = self.call_counts.get(call.operation, 0) + 1
        fault = next((fault for fault in self.faults if fault.matches_call(call)), None)
        if fault and fault.count is not None:
            fault.count -= 1
            self.faults = [item for item in self.faults if item.count != 0]
        return fault
