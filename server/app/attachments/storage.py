"""Photo files in ATTACHMENTS_DIRECTORY. Every file name starts with its attachment's id."""

import os
import re
from collections.abc import Iterator
from pathlib import Path
from typing import Literal
from uuid import UUID, uuid4

from app.config import get_settings

Variant = Literal["photo", "thumbnail"]

FILE_NAME_PATTERN = re.compile(r"(?P<id>[0-9a-f]{32})\.(photo|thumbnail)\.(jpg|\w+\.tmp)")


def get_file_path(attachment_id: UUID, variant: Variant) -> Path:
    """Files are spread over 256 subdirectories to keep each one small."""
    directory = get_settings().attachments_directory.absolute() / attachment_id.hex[:2]
    return directory / f"{attachment_id.hex}.{variant}.jpg"


def write_file(attachment_id: UUID, variant: Variant, content: bytes) -> None:
    """Write atomically: a reader, also after a crash, finds the whole file or none."""
    path = get_file_path(attachment_id, variant)
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(f".{uuid4().hex}.tmp")
    with temporary_path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    temporary_path.replace(path)


def iterate_file_batches() -> Iterator[dict[Path, UUID]]:
    """Yield each subdirectory's files with their attachment ids. Other files are ignored."""
    for directory in get_settings().attachments_directory.glob("[0-9a-f][0-9a-f]/"):
        yield {
            path: UUID(match["id"])
            for path in directory.iterdir()
            if (match := FILE_NAME_PATTERN.fullmatch(path.name))
        }
