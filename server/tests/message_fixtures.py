"""Fixtures: the default user and a fellow contractor, with a thread on a shared permit."""

import pytest

from tests.factories import create_permit, create_user
from tests.message_factories import create_threads


@pytest.fixture
def fellow(app):
    return create_user(display_name="Ana Ruiz")


@pytest.fixture
def fellow_client(create_client, fellow):
    return create_client(fellow)


@pytest.fixture
def shared_permit(user, fellow):
    return create_permit(user, fellow)


@pytest.fixture
def contractor_thread(shared_permit):
    [thread] = create_threads(shared_permit)
    return thread
