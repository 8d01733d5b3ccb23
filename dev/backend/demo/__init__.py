"""Generates and loads the demo companies."""
