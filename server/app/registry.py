"""The features that make up the server: their routes, commands, tasks and schedules."""

from app.api import Blueprint
from app.config import Settings
from app.health import blueprint as health_blueprint
from app.sync.routes import blueprint as sync_blueprint

MINUTE_SECONDS = 60
HOUR_SECONDS = 3600

BLUEPRINTS: list[Blueprint] = [
    health_blueprint,
    sync_blueprint,
]

TASK_MODULES: list[str] = []


def get_beat_intervals(settings: Settings) -> dict[str, float]:
    """Return the seconds between runs of each periodic task, by task name."""
    return {}
