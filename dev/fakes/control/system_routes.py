"""Control of the clock, faults, latency, call counters and outages."""

from datetime import timedelta

from flask import request
from pydantic import AwareDatetime, Field

from fakes.accela.envelope import Json
from fakes.accela.faults import Fault, Traffic
from fakes.accela.fixtures import reset_state
from fakes.context import get_context
from fakes.control.locking import create_locking_blueprint
from fakes.schema import CamelCaseModel

blueprint = create_locking_blueprint("system_control", "/control")


class ClockChange(CamelCaseModel):
    now: AwareDatetime | None = None
    advance_seconds: float = 0


class Latency(CamelCaseModel):
    latency_ms: int = Field(ge=0)


@blueprint.get("/clock")
def get_clock() -> Json:
    clock = get_context().clock
    return {"now": clock.get_now().isoformat(), "offsetMs": clock.get_offset_ms()}


@blueprint.put("/clock")
def set_clock() -> Json:
    context, change = get_context(), ClockChange.model_validate(request.json)
    previous_now = context.clock.get_now()
    now = (change.now or previous_now) + timedelta(seconds=change.advance_seconds)
    context.clock.set_now(now)
    context.state.extend_refresh_tokens(now - previous_now)
    return get_clock()


@blueprint.get("/traffic")
def get_traffic() -> Json:
    """Return the latency, the faults still armed and the calls by operation."""
    traffic = get_context().traffic
    # A batch counts as its sub-requests.
    call_count = sum(count for name, count in traffic.call_counts.items() if name != "batch")
    return traffic.to_json() | {"callCount": call_count}


@blueprint.post("/faults")
def add_fault() -> Json:
    get_context().traffic.faults.append(Fault.model_validate(request.json))
    return get_traffic()


@blueprint.delete("/faults")
def clear_faults() -> Json:
    get_context().traffic.faults = []
    get_context().unavailable_services.clear()
    return get_traffic()


@blueprint.put("/latency")
def set_latency() -> Json:
    get_context().traffic.latency_ms = Latency.model_validate(request.json).latency_ms
    return get_traffic()


@blueprint.delete("/call-counts")
def reset_call_counts() -> Json:
    get_context().traffic.call_counts = {}
    return get_traffic()


@blueprint.put("/outages/<any(nominatim, osrm):service>")
def start_outage(service: str) -> Json:
    get_context().unavailable_services.add(service)
    return {}


@blueprint.post("/reset")
def reset_fakes() -> Json:
    """Return to the fixtures. Every token is lost, so every agency link expires."""
    context = get_context()
    context.traffic = Traffic()
    context.unavailable_services.clear()
    context.mailbox.mails.clear()
    reset_state()
    return {}
