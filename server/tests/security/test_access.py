"""Every route of the URL map, tried by users who must not reach the default user's account."""

import re
from uuid import uuid4

import pytest

from tests.database_helpers import get_user_link
from tests.factories import create_user
from tests.full_account import ADDRESS, FAILED_ITEM, MESSAGE_BODY, NICKNAME, NOTES
from tests.security.route_cases import PUBLIC_ROUTES, list_route_cases
from tests.sync_helpers import get_sync_page, list_entities, run_link_refresh

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
# A project stands for an address, so a user with another permit there has the same one.
PROJECT_ROUTES = {"GET /route", "PATCH /projects/{project_id}"}


def list_routes(app):
    return {
        f"{method} " + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }


def list_private_values(account, user):
    """Return every id in the account's sync, and its distinctive text."""
    record = account.driver.record
    ids = UUID_PATTERN.findall(account.driver.client.get("/sync").text)
    texts = [user.auth_subject, user.display_name, ADDRESS, FAILED_ITEM, MESSAGE_BODY, NICKNAME]
    return {*ids, *texts, NOTES, record.id, record.number}


def get_account_state(account):
    changes = get_sync_page(account.driver.client)["changes"]
    return {entity["id"]: entity for entities in changes.values() for entity in entities}


def assert_denied(account, client, private_values, allowed_routes=()):
    expected_state = get_account_state(account)
    for case in list_route_cases(account):
        # Checked first, because the last case deletes an account that the owner may have seen.
        assert get_account_state(account) == expected_state, case.route
        response = case.send_request(client)
        if case.denied_status is None or case.route in allowed_routes:
            assert response.status_code < 300, case.route
        else:
            assert response.status_code == case.denied_status, case.route
        text = response.text + str(response.headers)
        assert [value for value in private_values if value in text] == [], case.route


@pytest.fixture
def unrelated_user(account):
    return create_user(display_name="Lou Park")


def test_every_route_is_public_or_has_a_case(app, account):
    case_routes = {case.route for case in list_route_cases(account)}

    assert list_routes(app) - PUBLIC_ROUTES == case_routes


def test_only_the_listed_routes_answer_without_a_token(app, create_client):
    def get_status(route):
        method, path_template = route.split()
        path = re.sub(r"\{\w+}", str(uuid4()), path_template)
        return create_client().open(path, method=method).status_code

    assert {route for route in list_routes(app) if get_status(route) != 401} == PUBLIC_ROUTES


def test_openapi_file_marks_the_public_routes(openapi_document):
    public_routes = {
        f"{method.upper()} {path}"
        for path, operations in openapi_document["paths"].items()
        for method, operation in operations.items()
        if method != "parameters" and operation.get("security") == []
    }

    assert public_routes == PUBLIC_ROUTES


def test_every_case_succeeds_for_the_owner(account, client):
    responses = {case.route: case.send_request(client) for case in list_route_cases(account)}

    assert {route: item.text for route, item in responses.items() if item.status_code >= 300} == {}


def test_user_without_access_reaches_nothing(account, user, unrelated_user, create_client):
    assert_denied(account, create_client(unrelated_user), list_private_values(account, user))


def test_user_with_an_unrelated_permit_at_the_address_reaches_only_the_project(
    account, user, unrelated_user, create_client, accela_fake
):
    link = accela_fake.link_user(unrelated_user)
    accela_fake.create_record(unrelated_user, address=ADDRESS)
    run_link_refresh(link)
    same_address_client = create_client(unrelated_user)
    assert list_entities(same_address_client, "projects")[0]["id"] == account.project_id
    account.driver.change_at_agency(state="scheduled", day_offset=5)

    private_values = list_private_values(account, user) - {account.project_id, ADDRESS}

    assert_denied(account, same_address_client, private_values, PROJECT_ROUTES)


def test_user_who_lost_access_reaches_nothing(account, user, other_user, other_client):
    """Removals name what the user had synced, and only that."""
    driver = account.driver
    synced_ids = set(UUID_PATTERN.findall(other_client.get("/sync").text))
    driver.record.logins.remove(other_user.auth_subject)
    run_link_refresh(get_user_link(other_user.id))
    driver.book_inspection(type="Drywall")
    private_values = list_private_values(account, user)

    changes = str(get_sync_page(other_client)["changes"])

    assert [value for value in private_values if value in changes] == []
    assert_denied(account, other_client, private_values - synced_ids)
