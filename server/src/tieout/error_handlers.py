"""Converts exceptions to the API's `{code, message}` responses."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from tieout.errors import TieoutError
from tieout.schemas import ErrorResponse


def build_error_response(status_code: int, code: str, message: str) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, message=message).model_dump(), status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(TieoutError)
    async def handle_refusal(request: Request, error: TieoutError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.message)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(request: Request, error: RequestValidationError) -> JSONResponse:
        problems = [f"{problem['loc'][-1]}: {problem['msg']}" for problem in error.errors()]
        return build_error_response(422, "invalid_request", "; ".join(problems))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        return build_error_response(
            error.status_code, HTTPStatus(error.status_code).name.lower(), error.detail
        )

    @app.exception_handler(OperationalError)
    async def handle_database_outage(request: Request, error: OperationalError) -> JSONResponse:
        return build_error_response(503, "database_unavailable", "The server is unavailable. Try again.")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return build_error_response(500, "internal_error", "The server could not complete the request.")
