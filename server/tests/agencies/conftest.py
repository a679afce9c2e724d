import pytest
import responses

from tests.settings import TEST_SETTINGS

TOKEN_URL = f"{TEST_SETTINGS['accela_auth_url']}/oauth2/token"
PROFILE_URL = f"{TEST_SETTINGS['accela_api_url']}/v4/citizenaccess/profile"


class AccelaMock(responses.RequestsMock):
    def add_token_response(self, status=200):
        body = {"access_token": "new-access", "refresh_token": "new-refresh", "expires_in": "900"}
        return self.post(TOKEN_URL, status=status, json=body if status == 200 else {"error": "x"})

    def add_profile_response(self, contractor_id=7):
        return self.get(PROFILE_URL, json={"status": 200, "result": {"id": contractor_id}})

    def add_expired_token_response(self):
        return self.get(PROFILE_URL, status=401, json={"status": 401, "code": "token_expired"})


@pytest.fixture
def accela_mock():
    with AccelaMock(assert_all_requests_are_fired=False) as mock:
        yield mock
