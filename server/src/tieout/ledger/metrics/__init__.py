"""Totals, ratios, party figures and taxes, each with the ledger amounts that it was computed from."""
