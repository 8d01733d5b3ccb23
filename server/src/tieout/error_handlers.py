"""Converts exceptions to the API's `{code, message}` responses."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from tieout.errors import TieoutError, TooLargeError
from tieout.schemas import ErrorResponse

_MAX_REPORTED_PROBLEM_COUNT = 5

logger = structlog.get_logger()


def build_error_response(status_code: int, code: str, message: str) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, message=message).model_dump(), status_code)


def _format_problem(problem: ErrorDetails) -> str:
    """Name the field. A location also holds list indexes and, for malformed JSON, a character offset."""
    names = [part for part in problem["loc"] if isinstance(part, str)]
    return f"{names[-1]}: {problem['msg']}"


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(TieoutError)
    async def handle_refusal(request: Request, error: TieoutError) -> JSONResponse:
        if error.status_code >= 500:
            logger.error("request_failed", exc_info=error)
        return build_error_response(error.status_code, error.code, error.message)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(request: Request, error: RequestValidationError) -> JSONResponse:
        problems = map(_format_problem, error.errors()[:_MAX_REPORTED_PROBLEM_COUNT])
        return build_error_response(422, "invalid_request", "; ".join(problems))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        is_too_large = error.status_code == TooLargeError.status_code
        code = TooLargeError.code if is_too_large else HTTPStatus(error.status_code).name.lower()
        return build_error_response(error.status_code, code, error.detail)

    @app.exception_handler(OperationalError)
    async def handle_database_outage(request: Request, error: OperationalError) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return build_error_response(503, "database_unavailable", "The server is unavailable. Try again.")
