"""Outgoing notifications: mail, and live updates through PostgreSQL NOTIFY."""
