import json

import pytest

from tests.processes import SERVER_DIRECTORY


@pytest.fixture(scope="session")
def openapi_document():
    return json.loads((SERVER_DIRECTORY / "openapi.json").read_text("utf-8"))
