"""Access tokens: signed, short-lived references to an AuthSession."""

from datetime import timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr

from tieout.database import get_current_time

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
_ALGORITHM = "HS256"


def encode_access_token(auth_session_id: UUID, secret_key: SecretStr) -> str:
    claims = {"sid": str(auth_session_id), "exp": get_current_time() + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, secret_key.get_secret_value(), _ALGORITHM)


def decode_access_token(access_token: str, secret_key: SecretStr) -> UUID | None:
    """Return the token's AuthSession id, or None if the token is invalid or expired."""
    try:
        claims = jwt.decode(
            access_token, secret_key.get_secret_value(), [_ALGORITHM], options={"require": ["sid", "exp"]}
        )
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["sid"])
