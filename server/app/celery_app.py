"""Celery configuration."""

from typing import Any

from celery import Celery, Task
from celery.signals import setup_logging
from flask import Flask

from app.config import Settings
from app.logs import bind_request_id
from app.registry import TASK_MODULES, get_beat_intervals

BROKER_TIMEOUT_SECONDS = 2


@setup_logging.connect
def skip_logging_setup(**options: Any) -> None:
    """With a receiver on this signal, Celery keeps the handler and level that app.logs has set."""


def init_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                bind_request_id(self.request.id)
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask, include=TASK_MODULES)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            # A request must not wait for a broker that is down.
            "max_retries": 0,
            # Otherwise a worker that holds prefetched tasks exits when Redis goes down, while it
            # tries to requeue them there. Beat enqueues every lost task again.
            "ack_emulation": False,
        },
        task_publish_retry=False,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        beat_schedule={
            task_name: {
                "task": task_name,
                "schedule": interval_seconds,
                # Runs that pile up while no worker is available are redundant.
                "options": {"expires": max(interval_seconds, 10)},
            }
            for task_name, interval_seconds in get_beat_intervals(settings).items()
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery
