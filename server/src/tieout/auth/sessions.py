"""Starts, renews and ends sessions, and rotates their refresh tokens."""

import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from tieout.auth.access import SessionExpiredError, find_session_user
from tieout.auth.models import AuthSession, RefreshToken, User
from tieout.auth.schemas import SessionTokens, UserProfile
from tieout.auth.tokens import encode_access_token
from tieout.config import Settings
from tieout.database import get_current_time
from tieout.notifications.publish import publish_access_change

SESSION_IDLE_TIMEOUT = timedelta(days=30)


def create_auth_session(session: Session, user: User, lifetime: timedelta) -> AuthSession:
    auth_session = AuthSession(user_id=user.id, expires_at=get_current_time() + lifetime)
    session.add(auth_session)
    session.flush()
    return auth_session


def start_app_session(session: Session, settings: Settings, user: User) -> SessionTokens:
    auth_session = create_auth_session(session, user, SESSION_IDLE_TIMEOUT)
    return _issue_tokens(session, settings, auth_session, user, parent_hash=None)


def renew_app_session(session: Session, settings: Settings, refresh_token: str) -> SessionTokens:
    """Exchange `refresh_token` for new tokens.

    It stays valid until one of its successors is used, because the response can be lost. A use after
    that means that two devices hold the session's tokens, and ends the session.
    """
    token_hash = _hash_token(refresh_token)
    auth_session = _lock_auth_session(session, token_hash)
    user = find_session_user(session, auth_session.id) if auth_session else None
    if auth_session is None or user is None:
        raise SessionExpiredError
    if session.get_one(RefreshToken, token_hash).is_revoked:
        end_auth_session(session, auth_session)
        session.commit()
        raise SessionExpiredError
    session.execute(
        update(RefreshToken)
        .where(
            RefreshToken.auth_session_id == auth_session.id,
            ~RefreshToken.is_revoked,
            RefreshToken.token_hash != token_hash,
            RefreshToken.parent_hash.is_distinct_from(token_hash),
        )
        .values(is_revoked=True)
    )
    auth_session.expires_at = get_current_time() + SESSION_IDLE_TIMEOUT
    return _issue_tokens(session, settings, auth_session, user, parent_hash=token_hash)


def end_app_session(session: Session, refresh_token: str) -> None:
    auth_session = _lock_auth_session(session, _hash_token(refresh_token))
    if auth_session is not None:
        end_auth_session(session, auth_session)


def end_all_sessions(session: Session, user: User) -> None:
    session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    publish_access_change(session, user.id)


def end_auth_session(session: Session, auth_session: AuthSession) -> None:
    session.delete(auth_session)
    publish_access_change(session, auth_session.user_id)


def _hash_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()


def _lock_auth_session(session: Session, token_hash: str) -> AuthSession | None:
    query = select(AuthSession).join(RefreshToken).where(RefreshToken.token_hash == token_hash)
    return session.scalar(query.with_for_update(of=AuthSession))


def _issue_tokens(
    session: Session, settings: Settings, auth_session: AuthSession, user: User, parent_hash: str | None
) -> SessionTokens:
    refresh_token = secrets.token_urlsafe(32)
    session.add(
        RefreshToken(
            token_hash=_hash_token(refresh_token), auth_session_id=auth_session.id, parent_hash=parent_hash
        )
    )
    return SessionTokens(
        access_token=encode_access_token(auth_session.id, settings.secret_key),
        refresh_token=refresh_token,
        user=UserProfile.model_validate(user),
    )
