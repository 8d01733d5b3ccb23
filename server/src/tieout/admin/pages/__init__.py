"""The routes of the administration site, one module per section."""
