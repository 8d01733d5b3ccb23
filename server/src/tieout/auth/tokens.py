"""Signed, expiring references to an AuthSession: the app's access token and the site's session cookie."""

from datetime import timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr

from tieout.database import get_current_time

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SITE_SESSION_LIFETIME = timedelta(hours=12)
_ALGORITHM = "HS256"


def encode_access_token(auth_session_id: UUID, secret_key: SecretStr) -> str:
    return _encode_token(auth_session_id, secret_key, "app", ACCESS_TOKEN_LIFETIME)


def decode_access_token(access_token: str, secret_key: SecretStr) -> UUID | None:
    return _decode_token(access_token, secret_key, "app")


def encode_site_token(auth_session_id: UUID, secret_key: SecretStr) -> str:
    return _encode_token(auth_session_id, secret_key, "site", SITE_SESSION_LIFETIME)


def decode_site_token(site_token: str, secret_key: SecretStr) -> UUID | None:
    return _decode_token(site_token, secret_key, "site")


def _encode_token(auth_session_id: UUID, secret_key: SecretStr, audience: str, lifetime: timedelta) -> str:
    claims = {"sid": str(auth_session_id), "aud": audience, "exp": get_current_time() + lifetime}
    return jwt.encode(claims, secret_key.get_secret_value(), _ALGORITHM)


def _decode_token(token: str, secret_key: SecretStr, audience: str) -> UUID | None:
    """Return the AuthSession id, or None if `token` is invalid, expired or for another audience."""
    try:
        claims = jwt.decode(
            token,
            secret_key.get_secret_value(),
            [_ALGORITHM],
            audience=audience,
            options={"require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["sid"])
