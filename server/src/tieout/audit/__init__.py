"""The append-only log of administrator actions."""
