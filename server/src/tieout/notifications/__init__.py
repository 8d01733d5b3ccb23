"""Live updates, published through PostgreSQL NOTIFY."""
