from threading import Event

import gevent
import pytest

from app.background import run_cpu_bound

TIMEOUT_SECONDS = 30


def test_greenlets_run_while_an_operation_blocks_its_thread():
    has_greenlet_run = Event()
    gevent.spawn(has_greenlet_run.set)

    assert run_cpu_bound(lambda: has_greenlet_run.wait(TIMEOUT_SECONDS))


def test_error_reaches_the_caller_without_being_printed(capsys):
    with pytest.raises(ValueError, match="invalid literal"):
        run_cpu_bound(lambda: int("text"))

    assert capsys.readouterr().err == ""
