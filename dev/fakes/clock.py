"""The ticking clock that every process of a stack shares through one file."""

from datetime import UTC, datetime, timedelta
from pathlib import Path


class SharedClock:
    """System time plus the offset, in milliseconds, that offset_path holds."""

    def __init__(self, offset_path: Path) -> None:
        self._offset_path = offset_path

    def get_offset_ms(self) -> int:
        return int(self._offset_path.read_text())

    def get_now(self) -> datetime:
        return datetime.now(UTC) + timedelta(milliseconds=self.get_offset_ms())

    def set_now(self, now: datetime) -> None:
        offset_ms = round((now - datetime.now(UTC)) / timedelta(milliseconds=1))
        # The rename is atomic, so no other process reads a half-written offset.
        temporary_path = self._offset_path.with_suffix(".tmp")
        temporary_path.write_text(str(offset_ms))
        temporary_path.replace(self._offset_path)
