"""Turns the text of a question into a typed query, in the stages that parser.py lists."""
