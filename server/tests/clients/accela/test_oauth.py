from urllib.parse import parse_qsl, urlsplit

import pytest

from app.clients import accela

TOKEN_URL = "https://auth.test/oauth2/token"
TOKEN_RESPONSE = {"access_token": "a", "refresh_token": "r", "expires_in": "900"}
# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


@pytest.fixture
def oauth(accela_app, tenant):
    return accela.AccelaOAuth(accela_app, tenant, "https://server.test/callback")


def test_authorization_url_names_the_tenant_state_and_challenge(oauth):
    query = dict(parse_qsl(urlsplit(oauth.build_authorization_url("s", CODE_VERIFIER)).query))

    assert (query["agency_name"], query["environment"]) == ("RIVERTON", "TEST")
    assert (query["state"], query["code_challenge"]) == ("s", CODE_CHALLENGE)
    assert "client_secret" not in query


def test_code_is_encoded_once_and_sent_with_the_secret(oauth, http_mock):
    http_mock.post(TOKEN_URL, json=TOKEN_RESPONSE)

    tokens = oauth.exchange_code("a!b+c", CODE_VERIFIER)

    request = http_mock.calls[0].request
    assert tokens == accela.Tokens("a", "r", 900)
    assert request.headers["x-accela-appid"] == "client-id"
    assert request.req_kwargs["timeout"] == (5, 20)
    assert dict(parse_qsl(request.body)) == {
        "grant_type": "authorization_code",
        "code": "a!b+c",
        "code_verifier": CODE_VERIFIER,
        "redirect_uri": "https://server.test/callback",
        "client_id": "client-id",
        "client_secret": "client-secret",
    }


def test_rejected_code_is_a_refusal(oauth, http_mock):
    http_mock.post(TOKEN_URL, status=400, json={"error": "invalid_request"})

    with pytest.raises(accela.AuthorizationRefusedError):
        oauth.exchange_code("used", CODE_VERIFIER)


def test_refresh_returns_the_rotated_token(oauth, http_mock):
    http_mock.post(TOKEN_URL, json=TOKEN_RESPONSE)

    assert oauth.refresh_tokens("old").refresh_token == "r"


@pytest.mark.parametrize(
    ("status", "expected_type"),
    [
        (400, accela.RefreshRefusedError),
        (401, accela.RefreshRefusedError),
        (429, accela.RateLimitedError),
        (503, accela.UnknownOutcomeError),
        (200, accela.UnknownOutcomeError),
    ],
)
def test_only_400_and_401_refuse_a_refresh(oauth, http_mock, status, expected_type):
    http_mock.post(TOKEN_URL, status=status, json={"error": "unknown"})

    with pytest.raises(expected_type):
        oauth.refresh_tokens("old")


def test_rejected_client_secret_does_not_refuse_the_refresh_token(oauth, http_mock):
    http_mock.post(TOKEN_URL, status=401, json={"error": "invalid_client"})

    with pytest.raises(accela.NotSentError):
        oauth.refresh_tokens("old")
