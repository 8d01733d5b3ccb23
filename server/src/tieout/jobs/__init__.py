"""Background jobs, queued in a PostgreSQL table."""
