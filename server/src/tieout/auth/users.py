"""User administration, shared by the CLI and the administration site."""

import re
from collections.abc import Sequence

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tieout.auth.models import ResetCode, Role, User
from tieout.auth.passwords import hash_password
from tieout.auth.sessions import end_all_sessions
from tieout.companies.models import Company
from tieout.errors import RuleViolationError
from tieout.notifications.publish import publish_access_change

MAX_EMAIL_LENGTH = 254
MAX_NAME_LENGTH = 120
# The local part has no quotes, brackets, commas or semicolons, which change the meaning of a mail header.
_EMAIL_PATTERN = re.compile(r"[\w.!#$%&'*+/=?^`{|}~-]+@[\w-]+(\.[\w-]+)+")


def normalize_email(email: str) -> str:
    return email.strip().lower()


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == normalize_email(email)))


def create_user(
    session: Session,
    email: str,
    display_name: str,
    role: Role,
    companies: Sequence[Company] = (),
    password: str | None = None,
) -> User:
    user = User(
        email=_validate_unused_email(session, email),
        display_name=_validate_display_name(display_name),
        role=role,
        companies=list(dict.fromkeys(companies)),
        password_hash=None if password is None else hash_password(password),
    )
    session.add(user)
    session.flush()
    return user


def update_user(
    session: Session, user: User, email: str, display_name: str, role: Role, companies: Sequence[Company]
) -> None:
    if role is not Role.ADMIN:
        _require_other_administrator(session, user)
    if normalize_email(email) != user.email:
        user.email = _validate_unused_email(session, email)
    user.display_name = _validate_display_name(display_name)
    user.role = role
    user.companies = list(dict.fromkeys(companies))
    publish_access_change(session, user.id)


def deactivate_user(session: Session, user: User) -> None:
    """Block sign-in and end every session. The user's name stays on their work."""
    _require_other_administrator(session, user)
    session.execute(delete(ResetCode).where(ResetCode.user_id == user.id))
    user.is_active = False
    end_all_sessions(session, user)


def describe_user(user: User) -> dict[str, str]:
    """Return the fields that the audit log records."""
    return {
        "Name": user.display_name,
        "Email": user.email,
        "Role": user.role,
        "Companies": ", ".join(sorted(company.name for company in user.companies)) or "none",
    }


def _validate_unused_email(session: Session, email: str) -> str:
    email = normalize_email(email)
    if len(email) > MAX_EMAIL_LENGTH or not _EMAIL_PATTERN.fullmatch(email):
        raise RuleViolationError(f'"{email}" is not an email address.', code="invalid_email")
    if find_user_by_email(session, email) is not None:
        raise RuleViolationError(
            f"A user with the email address {email} already exists.", code="invalid_email"
        )
    return email


def _validate_display_name(display_name: str) -> str:
    display_name = " ".join(display_name.split())
    if not 1 <= len(display_name) <= MAX_NAME_LENGTH:
        raise RuleViolationError(f"A name needs 1 to {MAX_NAME_LENGTH} characters.", code="invalid_name")
    return display_name


def _require_other_administrator(session: Session, user: User) -> None:
    """Refuse to remove the last administrator who can sign in.

    The rows are locked, so that two administrators cannot remove each other at the same time.
    """
    query = select(User.id).where(User.role == Role.ADMIN, User.is_active, User.password_hash.is_not(None))
    administrator_ids = session.scalars(query.order_by(User.id).with_for_update(key_share=True)).all()
    if list(administrator_ids) == [user.id]:
        raise RuleViolationError(
            "This is the only administrator who can sign in. Add another one first.",
            code="last_administrator",
        )
