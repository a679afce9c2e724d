import pytest
from sqlalchemy import select

from app.extensions import db
from app.models.project import Permit
from tests.sync_helpers import run_link_refresh


@pytest.fixture
def record(accela_fake, user):
    """A record with an inspection today."""
    inspection = {"type": "Framing", "state": "scheduled", "day_offset": 0}
    return accela_fake.create_record(user, inspections=[inspection])


@pytest.fixture
def permit(accela_fake, link, record):
    """The imported record. The fake's call counts start after the import."""
    run_link_refresh(link)
    accela_fake.call_counts.clear()
    return db.session.scalars(select(Permit).filter_by(external_id=record.id)).one()
