"""Reads a bank or vendor statement from the pages of a document."""
