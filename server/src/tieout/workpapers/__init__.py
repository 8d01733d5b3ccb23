"""Reconciliations as users read them: combined with their evidence and insight."""
