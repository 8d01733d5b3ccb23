"""Stored explanations of variances and insights on reconciliations."""
