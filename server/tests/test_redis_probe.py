import socket

import pytest

from app.agency_writes.tasks import resume_stalled_writes
from app.transactions import commit, enqueue_after_commit


@pytest.fixture
def unresponsive_redis(override_settings):
    """A port that accepts connections and never replies."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        override_settings(redis_url=f"redis://127.0.0.1:{server.getsockname()[1]}/0")
        yield


def test_readiness_is_ok_while_redis_replies(app):
    assert app.test_client().get("/ready").json == {"status": "ok"}


def test_readiness_is_degraded_while_redis_does_not_reply(app, unresponsive_redis):
    assert app.test_client().get("/ready").json == {"status": "degraded"}


def test_commit_publishes_no_task_while_redis_does_not_reply(task_queue, unresponsive_redis):
    enqueue_after_commit(resume_stalled_writes)

    commit()

    assert task_queue.calls == []
