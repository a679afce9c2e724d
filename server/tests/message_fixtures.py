"""Fixtures: the default user and a fellow contractor, with a thread on a shared permit."""

import pytest

from tests.factories import create_permit, create_user
from tests.message_factories import create_threads


@pytest.fixture
def other_user(app):
    return create_user(display_name="Ana Ruiz")


@pytest.fixture
def other_client(create_client, other_user):
    return create_client(other_user)


@pytest.fixture
def shared_permit(user, other_user):
    return create_permit(user, other_user)


@pytest.fixture
def contractor_thread(shared_permit):
    [thread] = create_threads(shared_permit)
    return thread
