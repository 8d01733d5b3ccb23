import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import text
from typer.testing import CliRunner

from tests.support.database import create_empty_database
from tieout import cli
from tieout.database import Base
from tieout.migrations import create_alembic_config
from tieout.schema_revision import list_revisions


def test_migrations_create_the_schema_of_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_migrate_succeeds_on_an_up_to_date_database(run_cli):
    assert run_cli("migrate").exit_code == 0


def test_file_names_give_the_revisions_in_order(session):
    scripts = ScriptDirectory.from_config(create_alembic_config(session.connection())).walk_revisions()

    assert list_revisions() == [script.revision for script in scripts][::-1]


@pytest.mark.parametrize(
    "command_line", ["serve --port 0", "run-worker", "create-user a@example.com --name Asha --role maker"]
)
def test_command_on_an_unmigrated_database_says_to_migrate(command_line):
    with create_empty_database() as database_url:
        result = CliRunner().invoke(
            cli.app, command_line, env={"DATABASE_URL": database_url, "SECRET_KEY": "k" * 32}
        )

    assert result.exit_code == 1
    assert "has no Tieout tables. Run `tieout migrate` first." in result.stderr


@pytest.fixture
def set_revision(engine):
    def set_to(revision):
        with engine.begin() as connection:
            connection.execute(text("UPDATE alembic_version SET version_num = :id"), {"id": revision})

    yield set_to
    set_to(list_revisions()[-1])


def test_command_on_an_outdated_schema_says_to_migrate(run_cli, set_revision):
    set_revision("0001")

    result = run_cli("create-user", "a@example.com", "--name", "Asha", "--role", "maker")

    assert "outdated schema revision 0001. Run `tieout migrate` first." in result.stderr


def test_schema_of_a_later_release_is_refused(run_cli, set_revision):
    set_revision("9999")

    assert "schema revision 9999, from a later release" in run_cli("migrate").stderr
