import pytest

from tests.sync_helpers import list_entities, list_values, run_link_refresh


def set_nickname(client, nickname):
    [project] = list_entities(client, "projects")
    client.patch(f"/projects/{project['id']}", json={"nickname": nickname})
    return project["id"]


@pytest.mark.parametrize(
    ("records", "expected_project_count"),
    [
        ([{"address": "12 Elm St"}, {"address": "12 ELM STREET"}], 1),
        ([{"unit": "Lot 4"}, {"unit": "Lot 5"}], 2),
        ([{"address": None}, {"address": None}], 2),
    ],
)
def test_permits_without_a_parent_group_by_address(
    accela_fake, client, user, link, records, expected_project_count
):
    for values in records:
        accela_fake.create_record(user, **values)

    run_link_refresh(link)

    assert len(list_entities(client, "permits")) == 2
    assert len(list_entities(client, "projects")) == expected_project_count


def test_address_without_a_city_takes_the_jurisdiction(accela_fake, client, user, link):
    addresses = [{"streetStart": 12, "streetName": "Elm", "state": {"value": "OR"}}]
    accela_fake.create_record(user, wire_overrides={"addresses": addresses})

    run_link_refresh(link)

    [project] = list_entities(client, "projects")
    assert (project["address"], project["city"]) == ("12 Elm", link.agency.jurisdiction)
    assert project["state"] is None


def test_children_join_their_parent_and_take_its_address(accela_fake, client, user, link):
    parent = accela_fake.create_record(user, address="1 Oak St", status="Finaled")
    accela_fake.create_record(user, address="3 Oak St", parent=parent.id)

    run_link_refresh(link)

    assert list_values(client, "projects", "address") == ["1 Oak St"]


def test_two_parents_at_one_address_are_two_projects(accela_fake, client, user, link):
    for _ in range(2):
        accela_fake.create_record(user, parent=accela_fake.create_record(user).id)

    run_link_refresh(link)

    assert len(list_entities(client, "projects")) == 2


def test_project_survives_when_its_permit_becomes_a_parent(accela_fake, client, user, link, clock):
    parent = accela_fake.create_record(user)
    run_link_refresh(link)
    project_id = set_nickname(client, "Kim job")

    accela_fake.create_record(user, parent=parent.id)
    run_link_refresh(link)

    assert list_values(client, "permits", "projectId") == [project_id, project_id]


def test_corrected_address_updates_the_project_in_place(accela_fake, client, user, link):
    record = accela_fake.create_record(user, address="21 Elm St")
    run_link_refresh(link)
    project_id = set_nickname(client, "Kim job")

    record.address = "12 Elm St"
    run_link_refresh(link)

    [project] = list_entities(client, "projects")
    assert (project["id"], project["address"]) == (project_id, "12 Elm St")


def test_permit_moves_with_its_inspector_to_the_project_at_its_corrected_address(
    accela_fake, client, user, link
):
    inspections = [{"type": "Footing", "state": "pass"}]
    record = accela_fake.create_record(user, address="21 Elm St", inspections=inspections)
    run_link_refresh(link)
    set_nickname(client, "Kim job")
    accela_fake.create_record(user, address="12 Elm St")
    run_link_refresh(link)

    record.address = "12 Elm St"
    run_link_refresh(link)

    [project] = list_entities(client, "projects")
    [inspection] = list_entities(client, "inspections")
    assert (project["address"], project["nickname"]) == ("12 Elm St", "Kim job")
    assert list_values(client, "contacts", "projectId") == [project["id"]] * 2
    assert inspection["inspectorContactId"] in list_values(client, "contacts", "id")


def test_permit_still_appears_when_the_agency_hides_relations(accela_fake, client, user, link):
    accela_fake.create_record(user)
    accela_fake.add_fault("forbidden", operation="list_related_records", count=None)

    run_link_refresh(link)

    assert list_values(client, "projects", "address") == ["12 Elm St"]
