"""The site's one cookie, and the CSRF token that is derived from it.

Before sign-in the cookie holds a random value. After sign-in it holds the signed session token.
"""

import hmac
from uuid import UUID

from fastapi import Request, Response
from fastapi.requests import HTTPConnection

from tieout.auth.tokens import decode_site_token
from tieout.config import Settings

COOKIE_NAME = "tieout_admin"
_LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")


def get_cookie(connection: HTTPConnection) -> str:
    return connection.cookies.get(COOKIE_NAME, "")


def set_cookie(request: Request, response: Response, value: str) -> None:
    is_local_http = request.url.scheme == "http" and request.url.hostname in _LOOPBACK_HOSTS
    response.set_cookie(
        COOKIE_NAME, value, path="/admin", secure=not is_local_http, httponly=True, samesite="lax"
    )


def get_auth_session_id(connection: HTTPConnection) -> UUID | None:
    settings: Settings = connection.app.state.settings
    return decode_site_token(get_cookie(connection), settings.secret_key)


def create_csrf_token(settings: Settings, cookie: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"csrf {cookie}".encode(), "sha256").hexdigest()
