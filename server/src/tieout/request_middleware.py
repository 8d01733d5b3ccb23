"""Gives each request an id and a log entry, and each response its default headers."""

import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tieout.error_handlers import build_error_response

logger = structlog.get_logger()


class RequestMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        # The binding outlives this call, so uvicorn's entry for an unhandled exception has the id too.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Request-ID"] = request_id
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception:
            # FastAPI's own handler runs outside this middleware, so its response would lack the headers.
            if status_code is None:
                response = build_error_response(
                    500, "internal_error", "The server could not complete the request."
                )
                await response(scope, receive, send_with_headers)
            raise
        finally:
            logger.info(
                "request_finished",
                method=scope["method"],
                route=_get_route_template(scope),
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )


def _get_route_template(scope: Scope) -> str | None:
    """The requested path and query string are not logged, because they can hold any text."""
    route = scope.get("route")
    return None if route is None else f"{scope.get('root_path', '')}{route.path}"
