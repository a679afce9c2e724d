import logging

import pytest
import requests
import responses

from app.clients.geocoding import GeocodingClient
from app.clients.location import Coordinates
from app.config import get_settings
from app.extensions import db
from app.models.project import Project
from app.transactions import commit
from tests.factories import create_permit, create_project, create_user

ORIGIN = {"originLat": 44.123456, "originLng": -116.654321}
FULL_ADDRESS = "418 Alder St, Riverton, OR"


@pytest.fixture(autouse=True)
def use_fakes(accela_fake, override_settings):
    """The fake agencies' server also has Nominatim and OSRM, which know its records' addresses."""
    accela_fake.create_record(address="418 Alder St")
    url = get_settings().accela_api_url
    override_settings(nominatim_url=f"{url}/nominatim", osrm_url=f"{url}/osrm")


def get_geocode(client, address=FULL_ADDRESS):
    return client.get("/geocode", query_string={"address": address})


def get_route(client, project, **origin):
    return client.get("/route", query_string={"projectId": project.id} | ORIGIN | origin)


def create_site(user, **values):
    return create_permit(user, project=create_project(state="OR", **values)).project


def test_address_is_geocoded(client):
    assert get_geocode(client).json == pytest.approx({"lat": 44, "lng": -117}, abs=1)


def test_unknown_address_is_not_found(client):
    assert get_geocode(client, "9 Nowhere Rd, Riverton, OR").status_code == 404


@responses.activate
def test_address_is_tried_again_without_its_unit(client):
    url = f"{get_settings().nominatim_url}/search"
    responses.get(url, json=[])
    responses.get(url, json=[{"lat": "44.1", "lon": "-116.9", "place_rank": 30}])

    response = get_geocode(client, "418 Alder St Bldg 2 Unit 4B, Riverton, OR")

    assert response.json == {"lat": 44.1, "lng": -116.9}
    assert responses.calls[1].request.params["q"] == FULL_ADDRESS


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        pytest.param([{"lat": "44.1", "lon": "-116.9", "place_rank": 16}], 404, id="city-center"),
        pytest.param([{"place_rank": 30}], 503, id="no-coordinates"),
        pytest.param({"error": {"code": 400}}, 503, id="error"),
    ],
)
@responses.activate
def test_unusable_geocoding_result(client, body, expected_status):
    responses.get(f"{get_settings().nominatim_url}/search", json=body)

    assert get_geocode(client).status_code == expected_status


def test_route_has_distance_and_duration(client, user, clock):
    project = create_site(user, lat=ORIGIN["originLat"] + 0.1, lng=ORIGIN["originLng"])

    assert get_route(client, project).json == {
        "projectId": str(project.id),
        "distanceM": pytest.approx(14_455, abs=5),
        "durationS": pytest.approx(1_205, abs=5),
        "fetchedAt": clock.now.isoformat(),
    }


def test_project_without_coordinates_is_geocoded_once(client, user, accela_fake):
    project = create_site(user)
    expected_coordinates = get_geocode(client).json
    get_route(client, project)
    accela_fake.context.unavailable_services = {"nominatim"}

    assert get_route(client, project).status_code == 200
    assert {"lat": project.lat, "lng": project.lng} == expected_coordinates


def test_coordinates_of_an_address_that_has_changed_are_not_saved(app, client, user, monkeypatch):
    project = create_site(user)
    project_id = project.id

    def change_address_and_geocode(geocoding_client, address):
        with app.app_context():
            db.session.get(Project, project_id).address = "12 Elm St"
            commit()
        return Coordinates(44, -117)

    monkeypatch.setattr(GeocodingClient, "find_coordinates", change_address_and_geocode)

    get_route(client, project)

    assert (project.address, project.lat) == ("12 Elm St", None)


def test_project_without_an_address_has_no_route(client, user):
    assert get_route(client, create_site(user, address=None)).status_code == 404


def test_unreachable_site_has_no_route(client, user):
    assert get_route(client, create_site(user), originLng=20).status_code == 404


def test_another_users_project_is_not_found(client):
    assert get_route(client, create_site(create_user())).status_code == 404


@pytest.mark.parametrize("origin_lat", [91, "nan", ""])
def test_invalid_origin_is_refused(client, user, origin_lat):
    assert get_route(client, create_site(user), originLat=origin_lat).status_code == 422


def test_unconfigured_services_are_unavailable(client, user, override_settings):
    override_settings(nominatim_url=None, osrm_url=None)

    assert get_geocode(client).status_code == 503
    assert get_route(client, create_site(user)).status_code == 503


def test_outage_is_reported_without_the_origin(client, user, accela_fake, caplog):
    project = create_site(user, lat=44, lng=-117)
    accela_fake.context.unavailable_services = {"osrm"}

    with caplog.at_level(logging.DEBUG):
        response = get_route(client, project)

    logged_values = str([vars(record) for record in caplog.records])
    assert response.json["error"]["code"] == "service_unavailable"
    assert "Location service failed" in logged_values
    assert "44.123" not in logged_values + response.text


def test_no_database_connection_is_held_during_a_service_call(client, user, monkeypatch):
    project = create_site(user, lat=None, lng=None)
    transaction_states = []
    send_request = requests.get

    def record_transaction_state(*args, **options):
        transaction_states.append(db.session().in_transaction())
        return send_request(*args, **options)

    monkeypatch.setattr(requests, "get", record_transaction_state)

    assert get_route(client, project).status_code == 200
    assert transaction_states == [False, False]
