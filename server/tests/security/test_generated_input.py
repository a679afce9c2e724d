"""Valid and invalid requests that Schemathesis generates from openapi.json, with a fixed seed."""

from threading import Thread

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from jsonschema import Draft202012Validator
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)
from werkzeug.serving import make_server

from app.sync.entities import COLLECTIONS
from tests.factories import create_token_header
from tests.full_account import TIMEOUT_SECONDS
from tests.processes import SERVER_DIRECTORY
from tests.security.route_cases import RouteCase, list_route_cases
from tests.sync_helpers import get_sync_page

SEED = 1
EXAMPLE_COUNT = 30
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in schema.get_all_operations()]


@pytest.fixture(scope="module")
def base_url(shared_app):
    server = make_server("127.0.0.1", 0, shared_app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


def mix_valid_values(data, generated, valid):
    """Return valid with one generated value, so that the request gets past the other checks."""
    if not (valid and generated and isinstance(generated, dict)) or data.draw(st.booleans()):
        return generated
    name = data.draw(st.sampled_from(sorted(generated)))
    return valid | {name: generated[name]}


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_response_is_no_server_error_and_matches_the_schema(operation, base_url, account, user):
    valid_cases = {case.route: case for case in list_route_cases(account)}
    valid_case = valid_cases.get(operation.label, RouteCase(operation.label))
    headers = create_token_header(user.id)

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        # Requests change the account, so a failure cannot be replayed for shrinking.
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(
        st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode), st.data()
    )
    def check_response(case, data):
        if data.draw(st.sampled_from([True, True, True, False])):
            case.path_parameters = valid_case.path_parameters
        case.query = mix_valid_values(data, case.query, valid_case.query)
        case.body = mix_valid_values(data, case.body, valid_case.body)
        response = case.call(
            base_url, headers=headers, allow_redirects=False, timeout=TIMEOUT_SECONDS
        )
        case.validate_response(response, checks=CHECKS)

    check_response()


def test_valid_requests_get_responses_that_match_the_schema(account, client):
    operations = {operation.label: operation for operation in OPERATIONS}

    for case in list_route_cases(account):
        operations[case.route].validate_response(case.send_request(client))


def test_sync_of_a_full_account_matches_the_schema(account, client, openapi_document):
    validator = Draft202012Validator(
        openapi_document | {"$ref": "#/components/schemas/SyncPage"},
        format_checker=Draft202012Validator.FORMAT_CHECKER,
    )

    page = get_sync_page(client)

    assert set(page["changes"]) == {collection.name for collection in COLLECTIONS}
    validator.validate(page)
