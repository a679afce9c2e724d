"""Runs the production entry points as separate processes."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

from tests.settings import TEST_SETTINGS

SERVER_DIRECTORY = Path(__file__).parent.parent


def build_environment(app, **overrides):
    """Return the variables of a process that shares app's database, Redis keys and files."""
    settings = app.extensions["settings"]
    values = TEST_SETTINGS | {
        "agency_token_keys": ",".join(settings.agency_token_keys),
        "database_url": settings.database_url,
        "redis_key_prefix": settings.redis_key_prefix,
        "attachments_directory": settings.attachments_directory,
    }
    return os.environ | {name.upper(): str(value) for name, value in (values | overrides).items()}


@contextmanager
def run_gunicorn(environment, log_file=None):
    """Serve wsgi.py with gunicorn.conf.py on loopback, and yield the URL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        options = [f"--bind=fd://{listener.fileno()}", "--graceful-timeout=1", "--workers=1"]
        with subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *options, "--no-control-socket", "wsgi:app"],
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
            stderr=log_file,
        ) as process:
            try:
                yield f"http://127.0.0.1:{listener.getsockname()[1]}"
            finally:
                process.terminate()
