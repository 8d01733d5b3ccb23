"""Removes authentication rows that can no longer be used."""

from sqlalchemy import delete
from sqlalchemy.orm import Session

from tieout.auth.models import AuthSession, KnownClient, RateLimitCounter, RefreshToken, ResetCode
from tieout.auth.sessions import SESSION_IDLE_TIMEOUT
from tieout.config import Settings
from tieout.database import get_current_time


def delete_expired_credentials(session: Session, _settings: Settings) -> None:
    now = get_current_time()
    for model in (AuthSession, ResetCode, RateLimitCounter, KnownClient):
        session.execute(delete(model).where(model.expires_at <= now))
    session.execute(
        delete(RefreshToken).where(
            RefreshToken.is_revoked, RefreshToken.created_at <= now - SESSION_IDLE_TIMEOUT
        )
    )
