"""The features that make up the server: their routes, commands, tasks and schedules."""

from app.api import Blueprint
from app.attachments.routes import blueprint as attachments_blueprint
from app.config import Settings
from app.geo.routes import blueprint as geo_blueprint
from app.health import blueprint as health_blueprint
from app.live import handlers  # noqa: F401 (the import registers the socket's handlers)
from app.messages.routes import blueprint as messages_blueprint
from app.sync.routes import blueprint as sync_blueprint

MINUTE_SECONDS = 60
HOUR_SECONDS = 3600

BLUEPRINTS: list[Blueprint] = [
    health_blueprint,
    sync_blueprint,
    messages_blueprint,
    attachments_blueprint,
    geo_blueprint,
]

TASK_MODULES: list[str] = [
    "app.attachments.tasks",
    "app.notifications.tasks",
]


def get_beat_intervals(settings: Settings) -> dict[str, float]:
    """Return the seconds between runs of each periodic task, by task name."""
    return {
        "app.attachments.tasks.prune_attachments": 6 * HOUR_SECONDS,
        "app.notifications.tasks.enqueue_due_mails": MINUTE_SECONDS,
        "app.notifications.tasks.prune_notifications": HOUR_SECONDS,
    }
