from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from tieout.database import Base


def test_migrations_create_the_schema_of_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_migrate_succeeds_on_an_up_to_date_database(run_cli):
    assert run_cli("migrate").exit_code == 0
