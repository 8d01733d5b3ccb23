"""Prepares the databases of `npm run dev` and of the browser tests."""
