"""The one place where a request's user, role and company access are checked."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, joinedload

from tieout.auth.models import AuthSession, Role, User
from tieout.auth.tokens import decode_access_token
from tieout.companies.models import Company
from tieout.database import get_current_time
from tieout.dependencies import AppSettings, DatabaseSession
from tieout.errors import ForbiddenError, NotFoundError, UnauthenticatedError

_SESSION_USER_QUERY = (
    select(User)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("id"), AuthSession.expires_at > bindparam("now"), User.is_active)
    .options(joinedload(User.companies))
)


class SessionExpiredError(UnauthenticatedError):
    def __init__(self) -> None:
        super().__init__("Your session has expired. Sign in again.")


def find_session_user(session: Session, auth_session_id: UUID) -> User | None:
    parameters = {"id": auth_session_id, "now": get_current_time()}
    return session.scalars(_SESSION_USER_QUERY, parameters).unique().one_or_none()


def authenticate_user(
    session: DatabaseSession,
    settings: AppSettings,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> User:
    """Load the caller on every request, so that a change of role or access applies at once."""
    auth_session_id = (
        decode_access_token(credentials.credentials, settings.secret_key) if credentials else None
    )
    user = find_session_user(session, auth_session_id) if auth_session_id else None
    if user is None:
        raise SessionExpiredError
    if user.role is Role.ADMIN:
        raise ForbiddenError("Administrators use the web platform.")
    return user


CurrentUser = Annotated[User, Depends(authenticate_user)]


def get_accessible_company(user: User, company_id: UUID) -> Company:
    for company in user.companies:
        if company.id == company_id:
            return company
    raise NotFoundError("This company is not available to you.")


def require_role(user: User, role: Role) -> None:
    if user.role is not role:
        raise ForbiddenError(f"Only a {role} can do this.")
