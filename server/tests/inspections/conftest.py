import pytest

from tests.factories import create_user
from tests.inspections.permit_driver import PermitDriver
from tests.sync_helpers import run_link_refresh


@pytest.fixture
def create_driver(accela_fake, user, client, clock, task_queue, override_settings):
    """Returns a function that imports a record of user. Its arguments are RecordSpec's."""
    # Long enough that a request returns only when its delivery attempt has ended.
    override_settings(agency_write_wait_seconds=60)

    def import_record(agency_id="riverton", **values):
        link = accela_fake.link_user(user, agency_id)
        record = accela_fake.create_record(user, agency_id=agency_id, **values)
        run_link_refresh(link)
        task_queue.run_all()
        return PermitDriver(accela_fake, record, user, client, clock, task_queue)

    return import_record


@pytest.fixture
def driver(create_driver):
    """A permit at an agency with a calendar, a 15:00 cutoff and 24-hour change cutoffs."""
    return create_driver()


@pytest.fixture
def other_client(driver, accela_fake, create_client):
    """The client of a second contractor on driver's permit."""
    other_user = create_user(display_name="Dana Cruz")
    link = accela_fake.link_user(other_user)
    driver.record.logins.append(other_user.auth_subject)
    run_link_refresh(link)
    return create_client(other_user)
