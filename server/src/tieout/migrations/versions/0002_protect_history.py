"""Make the history tables append-only."""

from alembic import op

revision = "0002"
down_revision = "0001"

APPEND_ONLY_TABLES = ("audit_entries", "reconciliation_events")


def upgrade() -> None:
    op.execute(
        """
        CREATE FUNCTION refuse_history_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'table % is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
        END $$
        """
    )
    for table_name in APPEND_ONLY_TABLES:
        op.execute(
            f"CREATE TRIGGER refuse_history_change BEFORE UPDATE OR DELETE OR TRUNCATE ON {table_name} "
            "FOR EACH STATEMENT EXECUTE FUNCTION refuse_history_change()"
        )
