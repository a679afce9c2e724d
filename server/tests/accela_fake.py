"""The `accela_fake` fixture: the fake agencies on a loopback port, on the application's clock."""

from threading import Thread

import pytest
from werkzeug.serving import make_server

from app.agencies.connections import store_tokens
from app.clients.accela import Tokens
from app.clients.accela.oauth import SCOPE
from app.extensions import db
from app.models.agency import Agency, AgencyToken
from app.transactions import commit
from fakes.accela import accounts, staff_actions
from fakes.accela.agencies import ENVIRONMENT, get_agency
from fakes.accela.faults import Fault, Traffic
from fakes.accela.generator import generate_record_specs
from fakes.accela.oauth import issue_tokens
from fakes.accela.specs import (
    AccountSpec,
    GenerationSpec,
    InspectionChange,
    InspectionSpec,
    RecordSpec,
)
from fakes.accela.state import AccelaState
from fakes.application import create_fakes_app
from fakes.context import FakesContext
from tests.factories import create_agency, create_link
from tests.settings import TEST_SETTINGS


class ApplicationClock:
    def __init__(self, app):
        self.get_now = app.extensions["clock"]


class AccelaFake:
    """A user's login at the agencies is their email address. Returned records are mutable."""

    def __init__(self, fakes_app):
        self.app = fakes_app
        self.context = fakes_app.extensions["fakes"]

    @property
    def call_counts(self):
        return self.context.traffic.call_counts

    def link_user(self, user, agency_id="riverton", **agency_values):
        """Return a link with real tokens. Nothing is imported yet."""
        fake_agency = get_agency(agency_id)
        agency = db.session.get(Agency, agency_id) or create_agency(
            id=agency_id,
            accela_name=fake_agency.code,
            accela_environment=ENVIRONMENT,
            timezone=str(fake_agency.timezone),
            **agency_values,
        )
        link = create_link(user, agency)
        login = self.ensure_account(user)
        with self.app.app_context():
            issued = issue_tokens(login, agency_id, SCOPE)
        tokens = Tokens(issued["access_token"], issued["refresh_token"], issued["expires_in"])
        store_tokens(db.session.get(AgencyToken, link.token_ref), tokens)
        commit()
        return link

    def ensure_account(self, user):
        spec = AccountSpec(login=user.auth_subject, name=user.display_name)
        if spec.login not in self.context.state.accounts:
            with self.app.app_context():
                accounts.create_account(spec)
        return spec.login

    def create_record(self, *users, **values):
        """values are the fields of RecordSpec."""
        spec = RecordSpec(**{"agency_id": "riverton", "address": "12 Elm St"} | values)
        return self._create_records([spec], users)[0]

    def generate_records(self, *users, **values):
        """values are the fields of GenerationSpec."""
        spec = GenerationSpec(**{"agency_ids": ["riverton"]} | values)
        return self._create_records(generate_record_specs(spec), users)

    def change_inspection(self, record, inspection, **values):
        """values are the fields of InspectionChange."""
        with self.app.app_context():
            staff_actions.change_inspection(record, inspection, InspectionChange(**values))

    def add_inspection(self, record, **values):
        """values are the fields of InspectionSpec."""
        with self.app.app_context():
            return staff_actions.create_inspection(record, InspectionSpec(**values))

    def add_staff_comment(self, record, text, is_reply=True):
        with self.app.app_context():
            return staff_actions.add_staff_comment(record, text, is_reply)

    def add_fault(self, kind, **values):
        self.context.traffic.faults.append(Fault(kind=kind, **values))

    def clear_faults(self):
        self.context.traffic.faults.clear()

    def _create_records(self, specs, users):
        logins = [self.ensure_account(user) for user in users]
        with self.app.app_context():
            return accounts.create_records(specs, logins)


@pytest.fixture(scope="session")
def accela_fake_server(shared_app):
    context = FakesContext(
        ApplicationClock(shared_app),
        TEST_SETTINGS["accela_client_id"],
        TEST_SETTINGS["accela_client_secret"],
    )
    server = make_server("127.0.0.1", 0, create_fakes_app(context), threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    yield server
    server.shutdown()


@pytest.fixture
def accela_fake(accela_fake_server, override_settings):
    """Starts with no account, record or fault."""
    url = f"http://127.0.0.1:{accela_fake_server.port}"
    override_settings(accela_api_url=url, accela_auth_url=url)
    fake = AccelaFake(accela_fake_server.app)
    fake.context.state, fake.context.traffic = AccelaState(), Traffic()
    fake.context.unavailable_services.clear()
    return fake


@pytest.fixture
def link(accela_fake, user):
    """The default user's link to Riverton."""
    return accela_fake.link_user(user)
