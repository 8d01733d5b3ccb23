"""Answers from the files attached to a conversation."""
