"""What the request handlers of one fakes process share."""

from dataclasses import dataclass, field
from datetime import datetime
from pathlib import Path
from threading import RLock
from typing import cast

from flask import current_app

from fakes.accela.agencies import get_agency
from fakes.accela.faults import Traffic
from fakes.accela.state import AccelaState
from fakes.clock import SharedClock
from fakes.mailbox import Mailbox


@dataclass
class FakesContext:
    clock: SharedClock
    client_id: str
    client_secret: str
    snapshot_path: Path | None = None
    state: AccelaState = field(default_factory=AccelaState)
    traffic: Traffic = field(default_factory=Traffic)
    mailbox: Mailbox = field(default_factory=Mailbox)
    unavailable_services: set[str] = field(default_factory=set)
    # Guards state and traffic. It is never held during a simulated delay.
    lock: RLock = field(default_factory=RLock)

    def get_local_now(self, agency_id: str) -> datetime:
        return get_agency(agency_id).convert_to_local_time(self.clock.get_now())

    def save_snapshot(self) -> None:
        if self.snapshot_path is None:
            return
        with self.lock:
            self.state.saved_at = self.clock.get_now()
            temporary_path = self.snapshot_path.with_suffix(".tmp")
            temporary_path.write_text(self.state.model_dump_json())
            temporary_path.replace(self.snapshot_path)

    def restore_snapshot(self) -> bool:
        """Load the state that an earlier process saved. Return whether there was one."""
        if self.snapshot_path is None or not self.snapshot_path.exists():
            return False
        self.state = AccelaState.model_validate_json(self.snapshot_path.read_text())
        if self.state.saved_at:
            self.state.extend_refresh_tokens(self.clock.get_now() - self.state.saved_at)
        return True


def get_context() -> FakesContext:
    return cast(FakesContext, current_app.extensions["fakes"])


def get_state() -> AccelaState:
    return get_context().state
