"""Creates and commits rows. Keyword arguments override the default column values."""

from datetime import time, timedelta
from uuid import uuid4

from sqlalchemy import select

from app.agencies.encryption import encrypt_token
from app.auth.tokens import TokenClaims, encode_token
from app.clock import get_now
from app.extensions import db
from app.models.agency import Agency, AgencyLink, AgencyToken
from app.models.inspection import Inspection
from app.models.project import Permit, PermitAccess, Project
from app.models.user import AuthSession, User
from app.transactions import commit


def save_row(model, defaults, values):
    row = model(**defaults | values)
    db.session.add(row)
    commit()
    return row


def create_user(**values):
    defaults = {
        "auth_subject": f"{uuid4().hex[:8]}@example.com",
        "display_name": "Sam Lee",
        "created_at": get_now(),
    }
    return save_row(User, defaults, values)


def create_access_token(user_id):
    defaults = {"user_id": user_id, "expires_at": get_now() + timedelta(days=90)}
    return encode_token("access", TokenClaims(save_row(AuthSession, defaults, {}).id, 1))


def create_token_header(user_id):
    return {"Authorization": f"Bearer {create_access_token(user_id)}"}


def create_agency(**values):
    defaults = {
        "id": f"agency-{uuid4().hex[:8]}",
        "name": "City of Riverton",
        "jurisdiction": "Riverton, CA",
        "timezone": "America/Los_Angeles",
        "accela_name": "RIVERTON",
        "accela_environment": "PROD",
        "cancel_cutoff_hours": 24,
        "reschedule_cutoff_hours": 24,
        "next_day_cutoff_time": time(15),
        "work_days": [1, 2, 3, 4, 5],
        "window_hours": {
            "am": {"start": "08:00", "end": "12:00"},
            "pm": {"start": "12:00", "end": "17:00"},
        },
        "observes_federal_holidays": False,
        "configured_closed_dates": [],
        "closed_dates": [],
        "inspection_status_overrides": {},
        "permit_status_overrides": {},
        "is_messaging_enabled": True,
    }
    return save_row(Agency, defaults, values)


def create_link(user, agency=None, access_token="agency-access", **values):
    """Create a link whose access token is valid for a year."""
    defaults = {
        "user": user,
        "agency": agency or create_agency(),
        "status": "active",
        "agency_contractor_id": uuid4().hex[:8],
        "token_ref": uuid4(),
        "next_refresh_at": get_now() + timedelta(minutes=15),
    }
    link = save_row(AgencyLink, defaults, values)
    token_values = {
        "id": link.token_ref,
        "link_id": link.id,
        "encrypted_access_token": encrypt_token(access_token),
        "encrypted_refresh_token": encrypt_token("agency-refresh"),
        "access_expires_at": get_now() + timedelta(days=365),
        "refreshed_at": get_now(),
    }
    save_row(AgencyToken, token_values, {})
    return link


def create_project(agency=None, **values):
    defaults = {
        "agency": agency or create_agency(),
        "external_id": uuid4().hex,
        "address": "418 Alder St",
        "city": "Riverton",
        "state": "CA",
    }
    return save_row(Project, defaults, values)


def create_permit(*users, project=None, **values):
    """Create a permit to which each of users has access."""
    project = project or create_project()
    defaults = {
        "project": project,
        "agency_id": project.agency_id,
        "external_id": f"RIVERTON-REC27-{uuid4().hex[:8]}",
        "number": "BLD27-00412",
        "type": "Residential Addition",
        "status": "issued",
        "allowed_inspection_types": ["Framing", "Drywall"],
        "last_polled_at": get_now(),
    }
    permit = save_row(Permit, defaults, values)
    for user in users:
        grant_access(user, permit)
    return permit


def grant_access(user, permit):
    link = db.session.scalar(
        select(AgencyLink).filter_by(user_id=user.id, agency_id=permit.agency_id)
    ) or create_link(user, permit.agency)
    return save_row(PermitAccess, {"user_id": user.id, "permit": permit, "link": link}, {})


def create_inspection(permit, **values):
    defaults = {
        "permit": permit,
        "external_id": str(uuid4().int % 10**9),
        "type": "Framing",
        "status": "requested",
        "sync_state": "synced",
    }
    return save_row(Inspection, defaults, values)
