import pytest
from fastapi.testclient import TestClient

from tests.support.api import UserClient
from tests.support.assistant_books import write_books
from tests.support.conversations import ConversationClient
from tests.support.database import create_migrated_database
from tests.support.imports import Importer
from tieout.app import create_app
from tieout.auth.models import Role
from tieout.auth.users import create_user
from tieout.companies.service import create_company
from tieout.database import create_database_engine, create_session_factory
from tieout.ledger.metrics.snapshot import open_ledger


@pytest.fixture(scope="session")
def regression_ledger(tmp_path_factory):
    """The regression books, in a database of their own that is not emptied between tests."""
    directory = tmp_path_factory.mktemp("books")
    with create_migrated_database() as database_url:
        engine = create_database_engine(database_url)
        with create_session_factory(engine)() as session:
            company = create_company(session, "Nilgiri Foods", "INR", 4)
            for kind, path in zip(("balances", "entries"), write_books(directory), strict=True):
                Importer(session, company, kind, directory).apply(path)
            session.refresh(company)
            yield open_ledger(session, company)
        engine.dispose()


@pytest.fixture(scope="session")
def regression_user(regression_ledger, settings):
    session = regression_ledger.session
    database_url = session.get_bind().url.render_as_string(hide_password=False)
    app = create_app(settings.model_copy(update={"database_url": database_url}))
    with TestClient(app, base_url="https://testserver") as client:
        user = create_user(session, "asha@example.com", "Asha", Role.MAKER, [regression_ledger.company])
        yield UserClient(client, session, settings, user)


@pytest.fixture(scope="session")
def ask(regression_user, regression_ledger):
    """Ask the regression books in a new conversation, and return the answer to the last turn."""
    return lambda *turns: ConversationClient(regression_user, regression_ledger.company).ask(*turns)
