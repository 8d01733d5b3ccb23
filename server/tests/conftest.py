"""Fixtures for all server tests. Each pytest process has its own database, emptied after each test."""

from functools import partial

import bcrypt
import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from typer.testing import CliRunner

from tests.support.accounts import PASSWORD
from tests.support.admin_site import ADMINISTRATOR_EMAIL, SiteBrowser
from tests.support.api import UserClient
from tests.support.books import Books
from tests.support.database import create_migrated_database, delete_all_rows
from tests.support.jobs import run_queued_jobs
from tests.support.smtp import run_smtp_server
from tieout import cli
from tieout.app import create_app
from tieout.auth.models import Role
from tieout.auth.users import create_user
from tieout.companies.service import create_company
from tieout.config import Settings
from tieout.database import create_database_engine, create_session_factory
from tieout.worker import JOB_TYPES

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_migrated_database() as database_url:
        yield Settings(
            database_url=database_url,
            secret_key="test-secret-key-of-at-least-32-characters",
            storage_directory=tmp_path_factory.mktemp("storage"),
        )


@pytest.fixture(scope="session")
def engine(settings):
    engine = create_database_engine(settings.database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    yield create_session_factory(engine)
    delete_all_rows(engine)


@pytest.fixture
def session(session_factory):
    with session_factory() as session:
        yield session


@pytest.fixture(scope="session")
def shared_client(settings):
    with TestClient(create_app(settings), base_url="https://testserver") as client:
        yield client


@pytest.fixture
def client(shared_client, session):
    """An anonymous HTTP client."""
    shared_client.cookies.clear()
    return shared_client


@pytest.fixture
def run_cli(settings, session):
    def run(*arguments, stdin=None):
        environment = {"DATABASE_URL": settings.database_url}
        return CliRunner().invoke(
            cli.app, [str(argument) for argument in arguments], stdin, environment, catch_exceptions=False
        )

    return run


@pytest.fixture
def run_jobs(session_factory, settings):
    def run(*, should_raise=True):
        run_queued_jobs(session_factory, settings, JOB_TYPES, should_raise=should_raise)

    return run


@pytest.fixture
def smtp_server(settings, monkeypatch):
    with run_smtp_server() as server:
        monkeypatch.setattr(settings, "smtp_host", "127.0.0.1")
        monkeypatch.setattr(settings, "smtp_port", server.port)
        monkeypatch.setattr(settings, "smtp_security", "none")
        yield server


@pytest.fixture
def fast_password_hashing(monkeypatch):
    monkeypatch.setattr(bcrypt, "gensalt", partial(bcrypt.gensalt, rounds=4))


@pytest.fixture
def company(session):
    company = create_company(session, "Kaveri Works", "INR", 4)
    session.commit()
    return company


@pytest.fixture
def other_company(session):
    company = create_company(session, "Harbor Supply", "USD", 1)
    session.commit()
    return company


@pytest.fixture
def books(session, company):
    return Books(session, company)


@pytest.fixture
def create_user_client(client, session, settings, company):
    def create(name, role, companies=(company,)):
        user = create_user(session, f"{name.lower()}@example.com", name, Role(role), companies)
        return UserClient(client, session, settings, user)

    return create


@pytest.fixture
def maker(create_user_client):
    return create_user_client("Asha", "maker")


@pytest.fixture
def checker(create_user_client):
    return create_user_client("Rohan", "checker")


@pytest.fixture
def viewer(create_user_client):
    return create_user_client("Meera", "viewer")


@pytest.fixture
def administrator(session, fast_password_hashing):
    user = create_user(session, ADMINISTRATOR_EMAIL, "Devika Iyer", Role.ADMIN, password=PASSWORD)
    session.commit()
    return user


@pytest.fixture
def anonymous_browser(client, administrator):
    return SiteBrowser(client)


@pytest.fixture
def browser(anonymous_browser):
    anonymous_browser.sign_in()
    return anonymous_browser
