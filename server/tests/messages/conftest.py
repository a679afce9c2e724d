import pytest
from sqlalchemy import select

from app.extensions import db
from app.models.message import Thread
from tests.sync_helpers import run_link_refresh


@pytest.fixture
def record(accela_fake, user):
    """A record whose one inspection has an inspector."""
    inspection = {"type": "Framing", "state": "pass", "day_offset": -3}
    return accela_fake.create_record(user, address="418 Alder St", inspections=[inspection])


@pytest.fixture
def inspector_thread(link, record):
    """The thread that importing the record creates."""
    run_link_refresh(link)
    return db.session.scalars(select(Thread)).one()
