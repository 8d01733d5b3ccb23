"""Matches statements to the ledger, and keeps the reconciling items that explain a difference."""
