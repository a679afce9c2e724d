from zoneinfo import ZoneInfo

import pytest
import responses

from app.clients.accela import AccelaApp, AccelaClient, Tenant


@pytest.fixture
def accela_app():
    return AccelaApp("https://api.test", "https://auth.test", "client-id", "client-secret")


@pytest.fixture
def tenant():
    return Tenant("RIVERTON", "TEST", ZoneInfo("America/Los_Angeles"))


@pytest.fixture
def accela_client(accela_app, tenant):
    return AccelaClient(accela_app, tenant, "access-token")


@pytest.fixture
def http_mock():
    with responses.RequestsMock() as mock:
        yield mock
