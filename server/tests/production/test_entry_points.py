"""wsgi.py and worker.py as processes that are configured by environment variables."""

import json
import socket
import subprocess
import sys
import time
from uuid import uuid4

import pytest
import requests
from celery import Celery

from app.clock import get_system_time
from tests.processes import SERVER_DIRECTORY, build_environment, run_gunicorn

TIMEOUT_SECONDS = 60


@pytest.fixture
def closed_address():
    """A reserved loopback address that refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"127.0.0.1:{reserved_socket.getsockname()[1]}"


def send_get(url, **options):
    return requests.get(url, timeout=TIMEOUT_SECONDS, **options)


def wait_for_log_record(log_path, key):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        for line in log_path.read_text().splitlines():
            if f'"{key}"' in line and line.endswith("}"):
                return json.loads(line)
        time.sleep(0.1)
    pytest.fail(f"No log record has {key} after {TIMEOUT_SECONDS} seconds")


@pytest.mark.parametrize(
    "command",
    [
        "gunicorn --bind=127.0.0.1:0 --no-control-socket wsgi:app",
        "celery --app=worker worker",
        "celery --app=worker beat",
    ],
)
def test_process_exits_on_a_weak_secret(shared_app, command):
    result = subprocess.run(
        [sys.executable, "-m", *command.split()],
        cwd=SERVER_DIRECTORY,
        env=build_environment(shared_app, secret_key="change-me"),
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
        check=False,
    )

    assert result.returncode != 0
    assert "SECRET_KEY: " in result.stderr


def test_server_with_its_services_is_ready(create_client):
    assert create_client().get("/ready").json == {"status": "ok"}


def test_server_without_redis_is_degraded_and_answers(shared_app, closed_address):
    environment = build_environment(shared_app, redis_url=f"redis://{closed_address}")
    with run_gunicorn(environment) as url:
        assert send_get(f"{url}/ready").json() == {"status": "degraded"}
        assert send_get(f"{url}/sync").status_code == 401


def test_server_without_postgresql_is_alive_but_not_ready(shared_app, closed_address):
    environment = build_environment(shared_app, database_url=f"postgresql://{closed_address}/none")
    with run_gunicorn(environment) as url:
        assert send_get(f"{url}/health").status_code == 200
        assert send_get(f"{url}/ready").status_code == 503


def test_log_is_json_lines_with_request_ids_and_no_query(shared_app, tmp_path):
    log_path = tmp_path / "server.log"
    with log_path.open("w") as file, run_gunicorn(build_environment(shared_app), file) as url:
        response = send_get(f"{url}/agency-links/callback?state=unknown&code=secret-code")

    records = [json.loads(line) for line in log_path.read_text().splitlines()]
    [record] = [record for record in records if record["message"] == "Request handled"]
    assert record["request_id"] == response.headers["X-Request-Id"]
    assert "secret-code" not in log_path.read_text()


def test_worker_logs_agency_calls_with_the_task_id_and_trace_id(
    app, accela_fake, user, clock, tmp_path
):
    clock.now = get_system_time()
    link_id = str(accela_fake.link_user(user).id)
    fakes_url = app.extensions["settings"].accela_api_url
    environment = build_environment(app, accela_api_url=fakes_url, accela_auth_url=fakes_url)
    # The task_queue fixture intercepts the instance's send_task.
    task = Celery.send_task(app.extensions["celery"], "app.polling.tasks.refresh_link", [link_id])
    command = [sys.executable, "-m", "celery", "--app=worker", "worker", "--pool=threads"]
    log_path = tmp_path / "worker.log"

    with (
        log_path.open("w") as file,
        subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment, stderr=file) as process,
    ):
        try:
            record = wait_for_log_record(log_path, "trace_id")
        finally:
            process.kill()

    assert record["trace_id"]
    assert record["request_id"] == task.id


@pytest.mark.parametrize(
    ("proxy_count", "expected_statuses"), [(0, [422, 429, 429]), (1, [422, 422, 429])]
)
def test_only_trusted_proxies_set_the_client_address(shared_app, proxy_count, expected_statuses):
    environment = build_environment(
        shared_app,
        trusted_proxy_count=proxy_count,
        sign_in_ip_rate_limit="1 per hour",
        redis_key_prefix=f"greentag-test-{uuid4().hex[:12]}",
    )
    # In the last value, the client has sent the first address and the proxy has added the second.
    header_values = ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"]

    with run_gunicorn(environment) as url:
        responses = [
            requests.post(
                f"{url}/auth/code", headers={"X-Forwarded-For": value}, timeout=TIMEOUT_SECONDS
            )
            for value in header_values
        ]

    assert [response.status_code for response in responses] == expected_statuses
