"""Variances of GL groups, their drivers and their explanations."""
