"""Security headers and the larger request bodies of a signed-in administrator."""

from starlette.datastructures import MutableHeaders
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tieout.admin.cookies import get_auth_session_id
from tieout.body_limit import allow_file_upload
from tieout.tables.limits import MAX_FILE_SIZE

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

        if get_auth_session_id(HTTPConnection(scope)) is not None:
            allow_file_upload(scope, MAX_FILE_SIZE)
        await self.app(scope, receive, send_with_headers)
