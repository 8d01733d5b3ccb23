"""Log output of the API and the worker: one JSON object per line, without secrets, figures or users' text."""

import logging
import smtplib
import sys
import traceback
from typing import Any

import psycopg
import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

from tieout.errors import TieoutError


def configure_logging() -> None:
    """Send structlog's entries and the warnings and errors of libraries to standard output."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        _replace_exception,
        structlog.processors.JSONRenderer(),
    ]
    # This logger writes a line in one call, so the lines of several processes do not interleave.
    structlog.configure(processors=processors, logger_factory=structlog.WriteLoggerFactory())

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[structlog.stdlib.add_logger_name, _keep_first_line],
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *processors],
            # The arguments of a library's message can hold any value, so only its template is logged.
            use_get_message=False,
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    # Python warnings quote the value that caused them, such as a spreadsheet cell.
    logging.captureWarnings(True)
    logging.getLogger("py.warnings").disabled = True


def _keep_first_line(_logger: WrappedLogger, _method_name: str, entry: EventDict) -> EventDict:
    """asyncio appends the repr of a failed task, and so the exception's message, on further lines."""
    entry["event"] = entry["event"].partition("\n")[0]
    return entry


def _replace_exception(_logger: WrappedLogger, _method_name: str, entry: EventDict) -> EventDict:
    """Replace `exc_info` with `exceptions`: a description of the exception, then of each of its causes."""
    exc_info = entry.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    errors: list[BaseException] = []
    while isinstance(error, BaseException) and error not in errors:
        errors.append(error)
        error = error.__cause__ or error.__context__
    if errors:
        entry["exceptions"] = [_describe_exception(error) for error in errors]
    return entry


def _describe_exception(error: BaseException) -> dict[str, Any]:
    """Omit the message, which can quote a row, a statement's parameters, an address or a file's content."""
    frames = [
        f"{frame.f_globals.get('__name__')}:{line_number} in {frame.f_code.co_name}"
        for frame, line_number in traceback.walk_tb(error.__traceback__)
    ]
    error_type = f"{type(error).__module__}.{type(error).__qualname__}".removeprefix("builtins.")
    return {"type": error_type, **_get_safe_details(error), "frames": frames}


def _get_safe_details(error: BaseException) -> dict[str, Any]:
    match error:
        case TieoutError():
            return {"code": error.code}
        case psycopg.OperationalError(sqlstate=None):
            # libpq failed to reach the server. Its message names the host and the role, never the password.
            return {"reason": str(error)}
        case psycopg.Error():
            return {"sqlstate": error.sqlstate, "constraint": error.diag.constraint_name}
        case smtplib.SMTPResponseException():
            return {"smtp_code": error.smtp_code}
        case OSError() if error.errno is not None:
            return {"reason": error.strerror}
        case _:
            return {}
