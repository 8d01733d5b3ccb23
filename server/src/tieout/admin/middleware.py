"""Security headers and the size limit of request bodies."""

from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tieout.admin.cookies import get_auth_session_id
from tieout.tables.limits import MAX_FILE_SIZE

MAX_ANONYMOUS_BODY_SIZE = 1024 * 1024
MAX_SIGNED_IN_BODY_SIZE = MAX_FILE_SIZE + MAX_ANONYMOUS_BODY_SIZE

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; connect-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "X-Content-Type-Options": "nosniff",
    "Referrer-Policy": "same-origin",
}


class SiteMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_static_file = scope["path"].startswith("/admin/static/")

        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.update(SECURITY_HEADERS)
                headers["Cache-Control"] = "max-age=300" if is_static_file else "no-store"
            await send(message)

        is_signed_in = get_auth_session_id(HTTPConnection(scope)) is not None
        max_body_size = MAX_SIGNED_IN_BODY_SIZE if is_signed_in else MAX_ANONYMOUS_BODY_SIZE
        await RequestBodyLimitMiddleware(self.app, max_body_size)(scope, receive, send_with_headers)
