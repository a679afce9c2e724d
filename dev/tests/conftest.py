from datetime import UTC, datetime

import pytest

from fakes.application import create_fakes_app
from fakes.clock import SharedClock
from fakes.context import FakesContext

# A Tuesday: 9:00 in Riverton, 10:00 in Marlow County and 12:00 in Eastlake.
START_TIME = datetime(2027, 3, 2, 17, tzinfo=UTC)


class Citizen:
    """An account with one record, and a token for that record's agency."""

    def __init__(self, client, agency_id, **record_spec):
        record_spec = {"agencyId": agency_id, "address": "12 Elm St"} | record_spec
        account = client.post("/control/accounts", json={"records": [record_spec]}).json
        self.client = client
        self.login = account["login"]
        self.record_id = account["records"][0]["id"]
        token_request = {"login": self.login, "agencyId": agency_id}
        self.tokens = client.post("/control/tokens", json=token_request).json

    def send_request(self, method, path, **options):
        headers = {"Authorization": self.tokens["access_token"]} | options.pop("headers", {})
        return self.client.open(f"/v4{path}", method=method, headers=headers, **options)

    def get_result(self, path):
        return self.send_request("GET", path).json.get("result")

    def list_inspections(self):
        return self.get_result(f"/records/{self.record_id}/inspections")

    def get_framing_type_id(self):
        [result] = self.get_result(f"/records/{self.record_id}/inspectionTypes")
        return next(item["id"] for item in result["inspectionTypes"] if item["value"] == "Framing")

    def schedule_framing(self, **values):
        body = {
            "recordId": {"id": self.record_id},
            "type": {"id": self.get_framing_type_id()},
            "scheduleDate": "2027-03-04",
        }
        return self.send_request("POST", "/inspections/schedule", json=body | values)


@pytest.fixture
def create_context(tmp_path):
    clock = SharedClock(tmp_path / "clock-offset")
    clock.set_now(START_TIME)
    return lambda **options: FakesContext(clock, "client-id", "client-secret", **options)


@pytest.fixture
def context(create_context):
    return create_context()


@pytest.fixture
def client(context):
    return create_fakes_app(context).test_client()


@pytest.fixture
def create_citizen(client):
    return lambda agency_id, **record_spec: Citizen(client, agency_id, **record_spec)


@pytest.fixture
def citizen(create_citizen):
    return create_citizen("riverton")
