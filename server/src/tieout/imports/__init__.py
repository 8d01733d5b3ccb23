"""Imports trial balances and ledger entries, for the CLI and the administration site."""
