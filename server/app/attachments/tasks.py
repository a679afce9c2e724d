import time
from contextlib import suppress
from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select

from app.attachments.storage import iterate_file_batches
from app.clock import get_now
from app.extensions import db
from app.models.message import Attachment
from app.sql import match_any
from app.transactions import commit

UNSENT_UPLOAD_LIFETIME = timedelta(days=7)
# A newer file may belong to an upload whose row is not committed yet.
MIN_ORPHAN_AGE_SECONDS = 3600


@shared_task
def prune_attachments() -> None:
    """Delete uploads that no message claimed, then the files whose rows are gone."""
    is_old = Attachment.uploaded_at < get_now() - UNSENT_UPLOAD_LIFETIME
    db.session.execute(delete(Attachment).where(Attachment.message_id.is_(None), is_old))
    commit()
    delete_orphan_files()


def delete_orphan_files() -> None:
    # Modification times come from the system's clock, not the application's.
    max_modification_time = time.time() - MIN_ORPHAN_AGE_SECONDS
    for ids_by_path in iterate_file_batches():
        statement = select(Attachment.id).where(match_any(Attachment.id, ids_by_path.values()))
        existing_ids = set(db.session.scalars(statement))
        for path, attachment_id in ids_by_path.items():
            if attachment_id in existing_ids and path.suffix == ".jpg":
                continue
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < max_modification_time:
                    path.unlink()
