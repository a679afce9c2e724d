from datetime import UTC, date, datetime

import pytest

from app.models.project import ProjectNickname
from app.notifications.service import notify_change_refused, notify_inspection_event
from app.notifications.tasks import prune_notifications
from app.transactions import commit
from tests.database_helpers import get_user_link
from tests.factories import create_inspection, create_permit, create_project, create_user, save_row
from tests.sync_helpers import list_entities

PERMIT_LINE = "Permit BLD27-00412 · City of Riverton"


def notify_event(permit, kind, **inspection_values):
    notify_inspection_event(create_inspection(permit, **inspection_values), kind)
    commit()


def list_texts(client):
    return [(item["title"], item["body"]) for item in list_entities(client, "notifications")]


@pytest.mark.parametrize(
    ("values", "expected_label", "expected_detail"),
    [
        ({"result": "pass", "raw_status": "Pass"}, "Passed", ""),
        (
            {"result": "pass", "raw_status": "Approved with Conditions"},
            "Passed",
            "Recorded as “Approved with Conditions”.\n",
        ),
        (
            {"result": "fail", "failed_items": ["Hangers", "Nailing"], "result_comments": "Redo."},
            "Failed",
            "2 items to correct. Redo.\n",
        ),
        ({"result": "none", "raw_status": "NO"}, "Completed", "Recorded as “NO”.\n"),
    ],
)
def test_result_wording(client, shared_permit, values, expected_label, expected_detail):
    notify_event(shared_permit, "result", **values)

    assert list_texts(client) == [
        (f"{expected_label}: Framing · 418 Alder St", expected_detail + PERMIT_LINE)
    ]


@pytest.mark.parametrize(
    ("values", "expected_time"),
    [
        ({"scheduled_at": datetime(2027, 1, 15, 8, tzinfo=UTC)}, "Fri, Jan 15"),
        (
            {"scheduled_at": datetime(2027, 1, 15, 0, 30, tzinfo=UTC), "has_scheduled_time": True},
            "Thu, Jan 14 at 4:30 PM",
        ),
        (
            {
                "scheduled_at": datetime(2027, 3, 15, 15, tzinfo=UTC),
                "scheduled_end_at": datetime(2027, 3, 15, 19, tzinfo=UTC),
                "has_scheduled_time": True,
            },
            "Mon, Mar 15, 8:00 AM to 12:00 PM",
        ),
    ],
)
def test_scheduled_time_is_in_the_agency_zone(client, shared_permit, values, expected_time):
    notify_event(shared_permit, "scheduled", inspector_name="Dana Ortiz", **values)

    assert list_texts(client) == [
        ("Scheduled: Framing · 418 Alder St", f"On {expected_time} with Dana Ortiz.\n{PERMIT_LINE}")
    ]


def test_withdrawn_date_does_not_read_as_booked(client, shared_permit):
    notify_event(shared_permit, "moved", preferred_date=date(2027, 1, 15))

    [(_, body)] = list_texts(client)
    assert body.startswith("Requested for Fri, Jan 15. The agency hasn’t confirmed a date.")


def test_refused_request_notifies_only_its_author(client, other_client, user, shared_permit):
    notify_event(
        shared_permit,
        "refused",
        status="draft",
        sync_state="error",
        requested_by_user_id=user.id,
        preferred_date=date(2027, 1, 13),
        refusal_code="date_cutoff_passed",
    )

    [(title, body)] = list_texts(client)
    assert title == "Not booked: Framing on Wed, Jan 13 · 418 Alder St"
    assert body.startswith("The booking cutoff passed")
    assert list_texts(other_client) == []


def test_refused_change_notifies_only_its_author(client, other_client, user, shared_permit):
    notify_change_refused(create_inspection(shared_permit), user.id, "cancel", "Too late.")
    commit()

    assert list_texts(client) == [
        ("Not cancelled: Framing · 418 Alder St", f"Your booking stands. Too late.\n{PERMIT_LINE}")
    ]
    assert list_texts(other_client) == []


def test_nickname_appears_only_for_its_owner(client, other_client, user, shared_permit):
    owner = {"user_id": user.id, "project_id": shared_permit.project_id}
    save_row(ProjectNickname, owner, {"nickname": "Miller kitchen"})

    notify_event(shared_permit, "result", result="pass")

    assert list_texts(client) == [
        ("Passed: Framing · Miller kitchen", f"418 Alder St · {PERMIT_LINE}")
    ]
    assert list_texts(other_client) == [("Passed: Framing · 418 Alder St", PERMIT_LINE)]


def test_project_without_an_address_is_named_by_its_permit(client, user):
    notify_event(create_permit(user, project=create_project(address=None)), "result", result="pass")

    assert list_texts(client)[0][0] == "Passed: Framing · BLD27-00412"


def test_expired_link_and_unrelated_permit_get_nothing(
    create_client, other_user, other_client, shared_permit
):
    same_address_user = create_user()
    create_permit(same_address_user, project=shared_permit.project)
    get_user_link(other_user.id).status = "expired"

    notify_event(shared_permit, "result", result="fail")

    assert list_texts(other_client) == list_texts(create_client(same_address_user)) == []


def test_old_notifications_are_removed_from_phones(client, shared_permit, clock):
    notify_event(shared_permit, "result", result="fail")
    page = client.get("/sync").json
    clock.advance(days=31)
    notify_event(shared_permit, "result", result="pass")

    prune_notifications()

    removals = client.get("/sync", query_string={"since": page["cursor"]}).json["removals"]
    assert removals == {"notifications": [page["changes"]["notifications"][0]["id"]]}
    assert len(list_texts(client)) == 1
