"""The checks of every request to the site: the CSRF token and the administrator's session."""

import hmac
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy.orm import Session
from starlette.datastructures import FormData

from tieout.admin.cookies import create_csrf_token, get_auth_session_id, get_cookie
from tieout.auth.access import SessionExpiredError, find_session_user
from tieout.auth.models import Role, User
from tieout.companies.models import Company
from tieout.database import Base
from tieout.dependencies import AppSettings, DatabaseSession
from tieout.errors import ForbiddenError, NotFoundError

# The import preview has a field for each new account.
MAX_FORM_FIELD_COUNT = 100_000

Record = TypeVar("Record", bound=Base)


async def read_form(request: Request) -> FormData:
    return await request.form(max_fields=MAX_FORM_FIELD_COUNT)


SubmittedForm = Annotated[FormData, Depends(read_form)]


async def verify_csrf_token(request: Request, settings: AppSettings, form: SubmittedForm) -> None:
    if request.method == "GET":
        return
    cookie = get_cookie(request)
    submitted_token = str(form.get("csrf_token"))
    if not cookie or not hmac.compare_digest(
        submitted_token.encode(), create_csrf_token(settings, cookie).encode()
    ):
        raise ForbiddenError(
            "This form has expired. Reload the page and try again. The site needs cookies and HTTPS."
        )


def authenticate_administrator(request: Request, session: DatabaseSession) -> User:
    """Load the caller on every request, so that a change of role or a deactivation applies at once."""
    auth_session_id = get_auth_session_id(request)
    user = find_session_user(session, auth_session_id) if auth_session_id else None
    if user is None or user.role is not Role.ADMIN:
        raise SessionExpiredError
    request.state.administrator_name = user.display_name
    return user


Administrator = Annotated[User, Depends(authenticate_administrator)]


def get_record(session: Session, model: type[Record], record_id: UUID) -> Record:
    record = session.get(model, record_id)
    if record is None:
        raise NotFoundError("This page does not exist, or what it showed has been removed.")
    return record


def get_requested_company(session: DatabaseSession, company_id: UUID) -> Company:
    return get_record(session, Company, company_id)


RequestedCompany = Annotated[Company, Depends(get_requested_company)]
