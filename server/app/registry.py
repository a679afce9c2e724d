"""The features that make up the server: their routes, commands, write handlers and tasks."""

from flask.cli import AppGroup

from app.agencies.commands import agency_commands
from app.agencies.routes import blueprint as agencies_blueprint
from app.agency_writes.handlers import Handlers
from app.api import Blueprint
from app.attachments.routes import blueprint as attachments_blueprint
from app.auth.routes import blueprint as auth_blueprint
from app.config import Settings
from app.geo.routes import blueprint as geo_blueprint
from app.health import blueprint as health_blueprint
from app.inspections.change_handlers import CancelHandler, RescheduleHandler
from app.inspections.request_handler import RequestHandler
from app.inspections.routes import blueprint as inspections_blueprint
from app.live import handlers  # noqa: F401 (the import registers the socket's handlers)
from app.messages.agency_delivery import CommentHandler, PhotoHandler
from app.messages.routes import blueprint as messages_blueprint
from app.polling.routes import blueprint as polling_blueprint
from app.projects.routes import blueprint as projects_blueprint
from app.sync.routes import blueprint as sync_blueprint

MINUTE_SECONDS = 60
HOUR_SECONDS = 3600

BLUEPRINTS: list[Blueprint] = [
    health_blueprint,
    auth_blueprint,
    agencies_blueprint,
    sync_blueprint,
    polling_blueprint,
    projects_blueprint,
    inspections_blueprint,
    messages_blueprint,
    attachments_blueprint,
    geo_blueprint,
]

COMMAND_GROUPS: list[AppGroup] = [agency_commands]

# By AgencyWrite.kind.
WRITE_HANDLERS: Handlers = {
    "request": RequestHandler(),
    "reschedule": RescheduleHandler(),
    "cancel": CancelHandler(),
    "comment": CommentHandler(),
    "photo": PhotoHandler(),
}

TASK_MODULES: list[str] = [
    "app.agencies.tasks",
    "app.auth.tasks",
    "app.agency_writes.tasks",
    "app.attachments.tasks",
    "app.inspections.tasks",
    "app.notifications.tasks",
    "app.polling.tasks",
    "app.projects.tasks",
]


def get_beat_intervals(settings: Settings) -> dict[str, float]:
    """Return the seconds between runs of each periodic task, by task name."""
    return {
        "app.agencies.tasks.delete_expired_authorizations": HOUR_SECONDS,
        "app.agencies.tasks.enqueue_token_refreshes": 5 * MINUTE_SECONDS,
        "app.agencies.tasks.update_agency_calendars": HOUR_SECONDS,
        "app.auth.tasks.delete_expired_credentials": HOUR_SECONDS,
        "app.agency_writes.tasks.resume_stalled_writes": (
            settings.agency_write_resume_interval_seconds
        ),
        "app.agency_writes.tasks.prune_closed_writes": 6 * HOUR_SECONDS,
        "app.inspections.tasks.resume_failed_item_fetches": MINUTE_SECONDS,
        "app.attachments.tasks.prune_attachments": 6 * HOUR_SECONDS,
        "app.notifications.tasks.enqueue_due_mails": MINUTE_SECONDS,
        "app.notifications.tasks.prune_notifications": HOUR_SECONDS,
        "app.polling.tasks.enqueue_due_polls": 1,
        "app.projects.tasks.prune_inaccessible_permits": HOUR_SECONDS,
    }
