"""Liveness and readiness endpoints."""

from flask import current_app
from kombu.exceptions import OperationalError as BrokerError
from marshmallow import fields
from sqlalchemy import select

from app.api import Blueprint, CamelCaseSchema
from app.auth.guard import allow_anonymous
from app.extensions import db
from app.rate_limits import limiter

blueprint = Blueprint("health", __name__, description="Probes for load balancers")
limiter.exempt(blueprint)


class HealthSchema(CamelCaseSchema):
    status = fields.String(required=True, metadata={"enum": ["ok", "degraded"]})


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Report that the process is running."""
    return {"status": "ok"}


@blueprint.get("/ready")
@allow_anonymous
@blueprint.response(200, HealthSchema)
def get_readiness() -> dict[str, str]:
    """Answer 503 without PostgreSQL, and "degraded" without Redis, where requests still work."""
    db.session.execute(select(1))
    try:
        with current_app.extensions["celery"].connection_for_write() as connection:
            connection.ensure_connection(max_retries=0)
    except BrokerError:
        return {"status": "degraded"}
    return {"status": "ok"}
