"""Companies: the tenant of all accounting data."""
