"""The Tieout server: API, worker, administration site and CLI."""
