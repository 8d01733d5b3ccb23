"""Periods, GL groups, balances, entries and the metrics computed from them."""
