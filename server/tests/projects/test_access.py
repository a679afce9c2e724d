import pytest

from app.agencies.connections import LinkExpiredError
from app.errors import NotFoundError
from app.projects.access import get_accessible_permit, get_active_link, revoke_link_access
from app.projects.contacts import update_user_contacts
from app.transactions import commit
from tests.factories import create_permit
from tests.sync_helpers import get_sync_page, list_entities, list_values, run_link_refresh

PASSED_FOOTING = {"type": "Footing", "state": "pass", "day_offset": -2}


@pytest.fixture
def links(accela_fake, user, other_user):
    return accela_fake.link_user(user), accela_fake.link_user(other_user)


def list_contractor_names(client):
    contacts = list_entities(client, "contacts")
    return sorted(contact["name"] for contact in contacts if contact["role"] == "contractor")


def test_gained_access_to_a_known_permit_brings_all_its_children(
    accela_fake, user, other_user, other_client, links
):
    record = accela_fake.create_record(user, inspections=[PASSED_FOOTING])
    run_link_refresh(*links)
    cursor = get_sync_page(other_client)["cursor"]

    record.logins.append(other_user.auth_subject)
    run_link_refresh(links[1])

    changes = get_sync_page(other_client, cursor)["changes"]
    counts = [len(changes[name]) for name in ("projects", "permits", "inspections", "contacts")]
    assert counts == [1, 1, 1, 3]
    assert list_contractor_names(other_client) == ["Ana Ruiz", "Sam Lee"]


def test_users_at_one_address_with_unrelated_permits_see_nothing_of_each_other(
    accela_fake, user, other_user, client, other_client, links
):
    accela_fake.create_record(user, number="OWN")
    accela_fake.create_record(other_user, status="On Hold", inspections=[PASSED_FOOTING])

    run_link_refresh(*links)

    changes = get_sync_page(client)["changes"]
    assert list_values(client, "projects", "id") == list_values(other_client, "projects", "id")
    assert [project["status"] for project in changes["projects"]] == ["open"]
    assert [permit["number"] for permit in changes["permits"]] == ["OWN"]
    assert [contact["name"] for contact in changes["contacts"]] == ["Sam Lee"]
    assert not changes.keys() & {"inspections", "threads"}


def test_users_under_one_parent_record_are_fellows_but_keep_their_own_permits(
    accela_fake, user, other_user, client, links
):
    parent = accela_fake.create_record(kind="site_development")
    accela_fake.create_record(user, parent=parent.id, number="OWN")
    accela_fake.create_record(other_user, parent=parent.id, inspections=[PASSED_FOOTING])

    run_link_refresh(*links)

    assert list_values(client, "permits", "number") == ["OWN"]
    assert list_values(client, "contacts", "name") == ["Ana Ruiz", "Sam Lee"]
    assert len(list_entities(client, "threads")) == 1


def test_permit_that_becomes_a_parent_exposes_no_unrelated_user_at_its_address(
    accela_fake, user, other_user, client, other_client, links, clock
):
    parent = accela_fake.create_record(user)
    accela_fake.create_record(other_user)
    run_link_refresh(*links)

    accela_fake.create_record(user, parent=parent.id)
    run_link_refresh(*links)

    assert list_contractor_names(client) == ["Sam Lee"]
    assert list_contractor_names(other_client) == ["Ana Ruiz"]


def test_lost_access_removes_the_permit_with_its_children_for_that_user_only(
    accela_fake, user, other_user, client, other_client, links
):
    record = accela_fake.create_record(user, other_user, inspections=[PASSED_FOOTING])
    run_link_refresh(*links)
    cursor = get_sync_page(client)["cursor"]

    record.logins.remove(user.auth_subject)
    run_link_refresh(*links)

    removals = get_sync_page(client, cursor)["removals"]
    assert removals.keys() == {"projects", "permits", "inspections", "contacts", "threads"}
    assert len(list_entities(other_client, "inspections")) == 1
    assert list_contractor_names(other_client) == ["Ana Ruiz"]


def test_changes_made_while_nobody_had_access_notify_nobody(accela_fake, user, client, links):
    record = accela_fake.create_record(user, inspections=[{"type": "Roof", "state": "scheduled"}])
    run_link_refresh(links[0])
    revoke_link_access(links[0])
    commit()
    accela_fake.change_inspection(record, record.inspections[0], state="pass")

    run_link_refresh(links[0])

    assert list_values(client, "inspections", "result") == ["pass"]
    assert list_entities(client, "notifications") == []


def test_record_contact_is_replaced_by_the_app_user_who_links(
    accela_fake, user, other_user, client
):
    accela_fake.create_record(user, other_user)
    accela_fake.context.state.accounts[other_user.auth_subject].company = "Ruiz Electric"
    run_link_refresh(accela_fake.link_user(user))

    def list_other_contractors():
        contacts = list_entities(client, "contacts")
        return [
            (item["userId"], item["company"]) for item in contacts if item["name"] == "Ana Ruiz"
        ]

    assert list_other_contractors() == [(None, "Ruiz Electric")]
    run_link_refresh(accela_fake.link_user(other_user))
    assert list_other_contractors() == [(str(other_user.id), "Ruiz Electric")]


def test_new_display_name_reaches_fellow_contractors(accela_fake, user, other_user, client, links):
    accela_fake.create_record(user, other_user)
    run_link_refresh(*links)

    other_user.display_name = "Anabel Ruiz"
    update_user_contacts(other_user)
    commit()

    assert list_contractor_names(client) == ["Anabel Ruiz", "Sam Lee"]


def test_another_users_permit_is_not_found(user, other_user):
    permit = create_permit(other_user)

    with pytest.raises(NotFoundError):
        get_accessible_permit(user, permit.id)


def test_expired_link_cannot_write(user):
    permit = create_permit(user)
    get_active_link(user, permit).status = "expired"

    with pytest.raises(LinkExpiredError):
        get_active_link(user, permit)
