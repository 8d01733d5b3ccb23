"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("actor_email", sa.Text(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("fiscal_year_start_month", sa.SmallInteger(), nullable=False),
        sa.Column("ledger_revision", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint("fiscal_year_start_month BETWEEN 1 AND 12", name=op.f("ck_companies_start_month")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_index("uq_companies_name", "companies", [sa.literal_column("lower(name)")], unique=True)
    op.create_table(
        "jobs",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("run_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_index(op.f("ix_jobs_name_run_at"), "jobs", ["name", "run_at"], unique=False)
    op.create_table(
        "known_clients",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_known_clients")),
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("account_id", sa.Integer(), nullable=False),
        sa.Column("entry_date", sa.Date(), nullable=False),
        sa.Column("party_id", sa.Integer(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("voucher", sa.Text(), nullable=False),
        sa.Column("narration", sa.Text(), nullable=True),
        sa.Column("reference", sa.Text(), nullable=True),
        sa.Column("tds_section", sa.Text(), nullable=True),
        sa.Column("voucher_account_ids", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
    )
    op.create_index(
        op.f("ix_ledger_entries_account_id_entry_date"),
        "ledger_entries",
        ["account_id", "entry_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ledger_entries_party_id_account_id_entry_date"),
        "ledger_entries",
        ["party_id", "account_id", "entry_date"],
        unique=False,
        postgresql_where=sa.text("party_id IS NOT NULL"),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("maker", "checker", "viewer", "admin", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "owner_type",
            sa.Enum("reconciliation", "message", name="ownertype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("uploaded_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "extraction_status",
            sa.Enum("pending", "done", "failed", name="extractionstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("extraction_error", sa.Text(), nullable=True),
        sa.Column("pages", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("statement_error", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_attachments_company_id")),
        sa.ForeignKeyConstraint(["uploaded_by_id"], ["users.id"], name=op.f("fk_attachments_uploaded_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(op.f("ix_attachments_owner_id"), "attachments", ["owner_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "column_mappings",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("balances", "entries", name="importkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("header_hash", sa.Text(), nullable=False),
        sa.Column("roles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_column_mappings_company_id")),
        sa.PrimaryKeyConstraint("company_id", "kind", "header_hash", name=op.f("pk_column_mappings")),
    )
    op.create_table(
        "company_access",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_company_access_company_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_company_access_user_id")),
        sa.PrimaryKeyConstraint("user_id", "company_id", name=op.f("pk_company_access")),
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("preview", sa.Text(), nullable=False),
        sa.Column("last_query", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_conversations_company_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_conversations_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
    )
    op.create_index(
        op.f("ix_conversations_user_id_company_id"), "conversations", ["user_id", "company_id"], unique=False
    )
    op.create_table(
        "gl_groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "cash_and_bank",
                "receivables",
                "inventory",
                "gst_input",
                "other_current_asset",
                "fixed_asset",
                "other_non_current_asset",
                "payables",
                "gst_output",
                "tds_payable",
                "short_term_debt",
                "other_current_liability",
                "long_term_debt",
                "other_non_current_liability",
                "equity",
                "revenue",
                "other_income",
                "cost_of_sales",
                "operating_expense",
                "depreciation",
                "finance_cost",
                "tax_expense",
                name="grouptype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_gl_groups_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gl_groups")),
    )
    op.create_index(op.f("ix_gl_groups_company_id"), "gl_groups", ["company_id"], unique=False)
    op.create_table(
        "import_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("balances", "entries", name="importkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("total_debits", sa.Numeric(precision=26, scale=2), nullable=False),
        sa.Column("total_credits", sa.Numeric(precision=26, scale=2), nullable=False),
        sa.Column("confirmations", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("has_changes", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_import_records_actor_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_import_records_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_records")),
    )
    op.create_index(op.f("ix_import_records_company_id"), "import_records", ["company_id"], unique=False)
    op.create_table(
        "imported_periods",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_imported_periods_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "month", name=op.f("pk_imported_periods")),
    )
    op.create_table(
        "parties",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_parties_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_parties")),
        sa.UniqueConstraint("company_id", "name", name=op.f("uq_parties_company_id_name")),
    )
    op.create_table(
        "reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reset_codes_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_reset_codes")),
    )
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("balances", "entries", name="importkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "previewing",
                "ready",
                "importing",
                "imported",
                "failed",
                name="uploadstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("progress", sa.Double(), nullable=True),
        sa.Column("options_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("preview_json", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("error_message", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_uploads_actor_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_uploads_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
    )
    op.create_index(op.f("ix_uploads_company_id"), "uploads", ["company_id"], unique=False)
    op.create_table(
        "attachment_statements",
        sa.Column("attachment_id", sa.Uuid(), nullable=False),
        sa.Column("opening_balance", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("closing_balance", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["attachment_id"],
            ["attachments.id"],
            name=op.f("fk_attachment_statements_attachment_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("attachment_id", name=op.f("pk_attachment_statements")),
    )
    op.create_table(
        "ledger_accounts",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("gl_group_id", sa.Uuid(), nullable=False),
        sa.Column("identity_key", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("is_party", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_ledger_accounts_company_id")),
        sa.ForeignKeyConstraint(
            ["gl_group_id"], ["gl_groups.id"], name=op.f("fk_ledger_accounts_gl_group_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_accounts")),
        sa.UniqueConstraint(
            "company_id", "identity_key", name=op.f("uq_ledger_accounts_company_id_identity_key")
        ),
    )
    op.create_index(op.f("ix_ledger_accounts_gl_group_id"), "ledger_accounts", ["gl_group_id"], unique=False)
    op.create_table(
        "ledger_balances",
        sa.Column("gl_group_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("closing_balance", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_ledger_balances_company_id")),
        sa.ForeignKeyConstraint(
            ["gl_group_id"], ["gl_groups.id"], name=op.f("fk_ledger_balances_gl_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("gl_group_id", "month", name=op.f("pk_ledger_balances")),
    )
    op.create_index(
        op.f("ix_ledger_balances_company_id_month"), "ledger_balances", ["company_id", "month"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("client_message_id", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "assistant", name="messagerole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("sending", "done", "failed", name="messagestatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id",
            "client_message_id",
            "role",
            name=op.f("uq_messages_conversation_id_client_message_id_role"),
        ),
    )
    op.create_table(
        "reconciliations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("gl_group_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("ledger_balance", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("supporting_balance", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "not_started",
                "in_progress",
                "submitted",
                "returned",
                "approved",
                name="reconciliationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("maker_id", sa.Uuid(), nullable=True),
        sa.Column("checker_id", sa.Uuid(), nullable=True),
        sa.Column("contributor_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("return_reason", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["checker_id"], ["users.id"], name=op.f("fk_reconciliations_checker_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_reconciliations_company_id")),
        sa.ForeignKeyConstraint(
            ["gl_group_id"], ["gl_groups.id"], name=op.f("fk_reconciliations_gl_group_id")
        ),
        sa.ForeignKeyConstraint(["maker_id"], ["users.id"], name=op.f("fk_reconciliations_maker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reconciliations")),
        sa.UniqueConstraint("gl_group_id", "month", name=op.f("uq_reconciliations_gl_group_id_month")),
    )
    op.create_index(
        op.f("ix_reconciliations_company_id_month"), "reconciliations", ["company_id", "month"], unique=False
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("parent_hash", sa.Text(), nullable=True),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_refresh_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_refresh_tokens")),
    )
    op.create_index(
        op.f("ix_refresh_tokens_auth_session_id"), "refresh_tokens", ["auth_session_id"], unique=False
    )
    op.create_table(
        "account_aliases",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("identity_key", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["ledger_accounts.id"], name=op.f("fk_account_aliases_account_id")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_account_aliases_company_id")),
        sa.PrimaryKeyConstraint("company_id", "identity_key", name=op.f("pk_account_aliases")),
    )
    op.create_table(
        "account_balances",
        sa.Column("account_id", sa.Integer(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["ledger_accounts.id"], name=op.f("fk_account_balances_account_id")
        ),
        sa.PrimaryKeyConstraint("account_id", "month", name=op.f("pk_account_balances")),
    )
    op.create_table(
        "account_sources",
        sa.Column("account_id", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "cash_and_bank",
                "receivables",
                "inventory",
                "gst_input",
                "other_current_asset",
                "fixed_asset",
                "other_non_current_asset",
                "payables",
                "gst_output",
                "tds_payable",
                "short_term_debt",
                "other_current_liability",
                "long_term_debt",
                "other_non_current_liability",
                "equity",
                "revenue",
                "other_income",
                "cost_of_sales",
                "operating_expense",
                "depreciation",
                "finance_cost",
                "tax_expense",
                name="grouptype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("gl_group_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["ledger_accounts.id"], name=op.f("fk_account_sources_account_id")
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_account_sources")),
    )
    op.create_table(
        "applied_statements",
        sa.Column("reconciliation_id", sa.Uuid(), nullable=False),
        sa.Column("scope_key", sa.Text(), nullable=False),
        sa.Column("attachment_id", sa.Uuid(), nullable=False),
        sa.Column("scope_name", sa.Text(), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=True),
        sa.Column(
            "direction",
            sa.Enum("as_printed", "reversed", name="direction", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("ledger_balance", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("carried_amount", sa.Numeric(precision=24, scale=2), nullable=False),
        sa.Column("closing_balance", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("opening_gap", sa.Numeric(precision=24, scale=2), nullable=True),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column("matched_line_count", sa.Integer(), nullable=False),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["attachment_id"],
            ["attachments.id"],
            name=op.f("fk_applied_statements_attachment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reconciliation_id"],
            ["reconciliations.id"],
            name=op.f("fk_applied_statements_reconciliation_id"),
        ),
        sa.PrimaryKeyConstraint("reconciliation_id", "scope_key", name=op.f("pk_applied_statements")),
    )
    op.create_index(
        op.f("ix_applied_statements_attachment_id"), "applied_statements", ["attachment_id"], unique=False
    )
    op.create_table(
        "insights",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("reconciliation_id", sa.Uuid(), nullable=True),
        sa.Column("variance_key", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("input_hash", sa.Text(), nullable=False),
        sa.Column("generated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(reconciliation_id IS NULL) <> (variance_key IS NULL)", name=op.f("ck_insights_subject")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_insights_company_id")),
        sa.ForeignKeyConstraint(
            ["reconciliation_id"],
            ["reconciliations.id"],
            name=op.f("fk_insights_reconciliation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_insights")),
        sa.UniqueConstraint("reconciliation_id", name=op.f("uq_insights_reconciliation_id")),
        sa.UniqueConstraint("variance_key", name=op.f("uq_insights_variance_key")),
    )
    op.create_index(op.f("ix_insights_company_id"), "insights", ["company_id"], unique=False)
    op.create_table(
        "reconciliation_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("reconciliation_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "started",
                "supporting_balance_changed",
                "ledger_balance_changed",
                "submitted",
                "approved",
                "returned",
                "reopened",
                name="eventkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "from_status",
            sa.Enum(
                "not_started",
                "in_progress",
                "submitted",
                "returned",
                "approved",
                name="reconciliationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "to_status",
            sa.Enum(
                "not_started",
                "in_progress",
                "submitted",
                "returned",
                "approved",
                name="reconciliationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("ledger_balance", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("supporting_balance", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("previous_balance", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_reconciliation_events_actor_id")),
        sa.ForeignKeyConstraint(
            ["reconciliation_id"],
            ["reconciliations.id"],
            name=op.f("fk_reconciliation_events_reconciliation_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reconciliation_events")),
    )
    op.create_index(
        op.f("ix_reconciliation_events_reconciliation_id"),
        "reconciliation_events",
        ["reconciliation_id"],
        unique=False,
    )
    op.create_table(
        "reconciliation_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reconciliation_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("explained_difference", sa.Numeric(precision=19, scale=2), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_reconciliation_notes_author_id")),
        sa.ForeignKeyConstraint(
            ["reconciliation_id"],
            ["reconciliations.id"],
            name=op.f("fk_reconciliation_notes_reconciliation_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reconciliation_notes")),
    )
    op.create_index(
        op.f("ix_reconciliation_notes_reconciliation_id"),
        "reconciliation_notes",
        ["reconciliation_id"],
        unique=False,
    )
    op.create_table(
        "reconciling_items",
        sa.Column("reconciliation_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("origin_month", sa.Date(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("ledger", "statement", "manual", name="itemsource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("item_date", sa.Date(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("party", sa.Text(), nullable=False),
        sa.Column("voucher", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("scope_key", sa.Text(), nullable=False),
        sa.Column(
            "cleared_by",
            sa.Enum("statement", "maker", name="clearedby", native_enum=False, length=40),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["reconciliation_id"], ["reconciliations.id"], name=op.f("fk_reconciling_items_reconciliation_id")
        ),
        sa.PrimaryKeyConstraint("reconciliation_id", "id", name=op.f("pk_reconciling_items")),
    )
