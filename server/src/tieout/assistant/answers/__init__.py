"""Evaluates a query against the books and writes its answer."""
