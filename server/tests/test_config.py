import pytest

from app.config import ConfigurationError, load_settings
from tests.settings import TEST_SETTINGS

VALID_SETTINGS = TEST_SETTINGS | {
    "database_url": "postgresql://localhost/greentag",
    "attachments_directory": "attachments",
}


@pytest.mark.parametrize("name", ["secret_key", "agency_token_keys", "accela_client_secret"])
def test_missing_secret_refuses_start_up(name, monkeypatch):
    monkeypatch.delenv(name.upper(), raising=False)
    overrides = {key: value for key, value in VALID_SETTINGS.items() if key != name}

    with pytest.raises(ConfigurationError, match=f"{name.upper()}: Field required"):
        load_settings(overrides)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("secret_key", "change-me"),
        ("secret_key", "ab" * 32),
        ("agency_token_keys", "not-a-key"),
        ("agency_token_keys", "A" * 43 + "="),
    ],
)
def test_weak_secret_refuses_start_up_without_printing_it(name, value):
    with pytest.raises(ConfigurationError, match=name.upper()) as raised:
        load_settings(VALID_SETTINGS | {name: value})

    assert value not in str(raised.value)


def test_list_setting_is_read_from_a_comma_separated_variable(monkeypatch):
    monkeypatch.setenv("APP_RETURN_URLS", "greentag://, exp://")

    assert load_settings(VALID_SETTINGS).app_return_urls == ["greentag://", "exp://"]


def test_malformed_rate_limit_refuses_start_up():
    with pytest.raises(ConfigurationError, match="USER_RATE_LIMIT"):
        load_settings(VALID_SETTINGS | {"user_rate_limit": "600/min"})
