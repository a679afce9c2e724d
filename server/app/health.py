"""Liveness and readiness endpoints."""

from marshmallow import fields
from sqlalchemy import select

from app.api import Blueprint, CamelCaseSchema
from app.auth.guard import allow_anonymous
from app.extensions import db
from app.rate_limits import limiter
from app.redis_probe import is_redis_available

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
    return {"status": "ok" if is_redis_available() else "degraded"}
