"""The administration site: server-rendered pages under /admin."""
