"""Shortens text for display."""


def shorten_text(text: str, max_length: int) -> str:
    """Return `text` on one line of at most `max_length` characters, with an ellipsis where it is cut."""
    line = " ".join(text.split())
    return line if len(line) <= max_length else f"{line[: max_length - 1].rstrip()}…"
