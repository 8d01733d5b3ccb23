"""Converts exceptions to pages."""

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from tieout.admin.cookies import get_auth_session_id
from tieout.admin.rendering import redirect_to, render_page
from tieout.attachments.storage import StorageError
from tieout.errors import TieoutError, TooLargeError, UnauthenticatedError

_MISSING_PAGE_MESSAGE = "There is no page at this address."
_UPLOAD_WITHOUT_SESSION_MESSAGE = "You are signed out. Sign in, then upload the file again."

logger = structlog.get_logger()


def render_error_page(request: Request, status_code: int, message: str) -> Response:
    response = render_page(request, "error.html", status_code=status_code, message=message)
    response.status_code = status_code
    return response


def register_error_handlers(site: FastAPI) -> None:
    @site.exception_handler(UnauthenticatedError)
    async def handle_missing_session(request: Request, error: UnauthenticatedError) -> Response:
        return redirect_to("/sign-in")

    @site.exception_handler(TieoutError)
    async def handle_refusal(request: Request, error: TieoutError) -> Response:
        return render_error_page(request, error.status_code, error.message)

    @site.exception_handler(RequestValidationError)
    async def handle_invalid_request(request: Request, error: RequestValidationError) -> Response:
        location = error.errors()[0]["loc"]
        if location[0] == "path":
            return render_error_page(request, 404, _MISSING_PAGE_MESSAGE)
        field_name = str(location[1]).replace("_", " ")
        return render_error_page(
            request, 422, f"The {field_name} is missing or invalid. Go back and check it."
        )

    @site.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        if isinstance(error.__cause__, OSError):
            # FastAPI reports a failure to spool an upload to the temporary directory as a malformed body.
            return await handle_refusal(request, StorageError(error.__cause__))
        if error.status_code == TooLargeError.status_code and get_auth_session_id(request) is None:
            return render_error_page(request, error.status_code, _UPLOAD_WITHOUT_SESSION_MESSAGE)
        message = _MISSING_PAGE_MESSAGE if error.status_code in (404, 405) else error.detail
        return render_error_page(request, error.status_code, message)

    @site.exception_handler(OperationalError)
    async def handle_database_outage(request: Request, error: OperationalError) -> Response:
        logger.error("database_unavailable", exc_info=error)
        return render_error_page(request, 503, "The database is unavailable. Try again in a moment.")

    @site.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> Response:
        return render_error_page(request, 500, "The server could not complete the request. Try again.")
