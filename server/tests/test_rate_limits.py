"""The rate limiter when a service fails."""

from unittest.mock import Mock

from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from app.auth import guard


def test_database_pool_timeout_is_not_taken_for_a_redis_outage(client, monkeypatch, caplog):
    find_user = Mock(side_effect=PoolTimeoutError)
    monkeypatch.setattr(guard, "find_user_by_access_token", find_user)

    response = client.get("/sync")

    assert response.status_code == 503
    assert find_user.call_count == 1
    assert [record for record in caplog.records if record.name == "flask-limiter"] == []
