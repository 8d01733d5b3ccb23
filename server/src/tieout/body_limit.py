"""Limits the size of request bodies while they arrive, with or without a Content-Length."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tieout.tables.limits import MEGABYTE

DEFAULT_MAX_BODY_SIZE = MEGABYTE
# For the multipart boundaries and the fields that accompany a file.
_FORM_OVERHEAD_SIZE = 64 * 1024
_SCOPE_KEY = "tieout.max_body_size"


def allow_file_upload(scope: Scope, max_file_size: int) -> None:
    """Raise the limit of one request. Call it before the body is read."""
    scope[_SCOPE_KEY] = max_file_size + _FORM_OVERHEAD_SIZE


class BodyLimitMiddleware:
    """Starlette's own middleware refuses in plain text. This one goes through the error handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        received_size = 0

        async def receive_with_limit() -> Message:
            nonlocal received_size
            _check_size(scope, int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_size += len(message.get("body", b""))
            _check_size(scope, received_size)
            return message

        await self.app(scope, receive_with_limit, send)


def _check_size(scope: Scope, body_size: int) -> None:
    max_body_size = scope.get(_SCOPE_KEY, DEFAULT_MAX_BODY_SIZE)
    if body_size > max_body_size:
        # FastAPI reports any other exception from reading a body as a 400.
        raise HTTPException(413, f"That is too large to send. The limit is {max_body_size // MEGABYTE} MB.")
