"""Log output of the API and the worker."""

import structlog


def configure_logging() -> None:
    """Write one JSON object per line. Tracebacks omit local variables, which can hold secrets."""
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.format_exc_info,
            structlog.processors.JSONRenderer(),
        ]
    )
