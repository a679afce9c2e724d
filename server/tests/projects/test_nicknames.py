import pytest

from tests.factories import create_permit, create_user
from tests.sync_helpers import get_sync_page, list_values


def test_nickname_is_trimmed_and_synced(client, user):
    permit = create_permit(user)
    cursor = get_sync_page(client)["cursor"]

    response = client.patch(f"/projects/{permit.project_id}", json={"nickname": " Zoë’s 🏠 "})

    assert response.json["nickname"] == "Zoë’s 🏠"
    assert get_sync_page(client, cursor)["changes"]["projects"] == [response.json]


def test_nickname_belongs_to_one_user(client, create_client, user):
    other_user = create_user()
    permit = create_permit(user, other_user)

    client.patch(f"/projects/{permit.project_id}", json={"nickname": "Kim job"})

    assert list_values(create_client(other_user), "projects", "nickname") == [None]


@pytest.mark.parametrize(("nickname", "expected"), [(None, None), ("  ", None), ("New", "New")])
def test_nickname_is_replaced_or_cleared(client, user, nickname, expected):
    url = f"/projects/{create_permit(user).project_id}"
    client.patch(url, json={"nickname": "Kim job"})

    assert client.patch(url, json={"nickname": nickname}).json["nickname"] == expected


def test_nickname_over_60_characters_is_refused(client, user):
    response = client.patch(
        f"/projects/{create_permit(user).project_id}", json={"nickname": "x" * 61}
    )

    assert response.json["error"]["fields"] == {"nickname": "too_long"}


def test_project_without_an_own_permit_is_not_found(client):
    permit = create_permit(create_user())

    response = client.patch(f"/projects/{permit.project_id}", json={"nickname": "Mine"})

    assert response.status_code == 404
