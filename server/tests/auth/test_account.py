import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import OperationalError

from app.auth.accounts import update_profile
from app.extensions import db
from app.models.agency import AgencyToken
from app.models.user import User
from app.projects.access import lock_agency_projects
from tests.factories import create_inspection, create_permit, create_user


def test_profile_update_changes_only_the_given_values(client):
    client.patch("/me", json={"phone": "555-010-0142"})

    user = client.patch("/me", json={"notificationSettings": {"email": False}}).json

    assert user["phone"] == "555-010-0142"
    assert user["notificationSettings"]["email"] is False
    assert user["notificationSettings"]["results"] is True


def test_blank_name_is_refused(client):
    response = client.patch("/me", json={"displayName": "  "})

    assert response.json["error"]["fields"] == {"displayName": "required"}


def test_empty_phone_clears_it(client):
    client.patch("/me", json={"phone": "555-010-0142"})

    assert client.patch("/me", json={"phone": ""}).json["phone"] is None


def test_name_change_waits_for_an_import_that_is_updating_contacts(app, user):
    user_id = user.id
    lock_agency_projects(create_permit(user).agency_id)

    with app.app_context():
        db.session.execute(text("SET LOCAL lock_timeout = 1"))
        with pytest.raises(OperationalError, match="lock timeout"):
            update_profile(db.session.get(User, user_id), {"display_name": "Samuel Lee"})


def test_account_deletion_removes_the_user_and_agency_tokens(client, user):
    create_permit(user)

    assert client.delete("/me").status_code == 204
    assert db.session.scalars(select(User)).all() == []
    assert db.session.scalars(select(AgencyToken)).all() == []


def test_account_deletion_keeps_a_shared_booking_without_its_form_entries(client, user):
    permit = create_permit(user, create_user())
    inspection = create_inspection(permit, requested_by_user_id=user.id, notes="Gate code 4410")

    client.delete("/me")

    assert (inspection.status, inspection.notes) == ("requested", None)
