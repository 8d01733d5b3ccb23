"""Conversations, and answers computed from the active company's books."""
