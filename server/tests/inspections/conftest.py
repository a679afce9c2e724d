import pytest

from tests.factories import create_user
from tests.inspections.job import Job
from tests.sync_helpers import run_link_refresh


@pytest.fixture
def create_job(accela_fake, user, client, clock, task_queue, override_settings):
    """Returns a function that imports a record of user. Its arguments are RecordSpec's."""
    # Long enough that a request returns only when its delivery attempt has ended.
    override_settings(agency_write_wait_seconds=60)

    def create(agency_id="riverton", **values):
        link = accela_fake.link_user(user, agency_id)
        record = accela_fake.create_record(user, agency_id=agency_id, **values)
        run_link_refresh(link)
        task_queue.run_all()
        return Job(accela_fake, record, user, client, clock, task_queue)

    return create


@pytest.fixture
def job(create_job):
    """A permit at an agency with a calendar, a 15:00 cutoff and 24-hour change cutoffs."""
    return create_job()


@pytest.fixture
def other_client(job, accela_fake, create_client):
    """The client of a second contractor on job's permit."""
    other_user = create_user(display_name="Dana Cruz")
    link = accela_fake.link_user(other_user)
    job.record.logins.append(other_user.auth_subject)
    run_link_refresh(link)
    return create_client(other_user)
