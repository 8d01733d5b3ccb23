"""User administration, shared by the CLI and the administration site."""

import re
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from tieout.auth.models import Role, User
from tieout.auth.passwords import hash_password
from tieout.companies.models import Company
from tieout.errors import RuleViolationError

_EMAIL_PATTERN = re.compile(r"[^@\s]+@[^@\s]+\.[^@\s]+")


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
    email = normalize_email(email)
    if not _EMAIL_PATTERN.fullmatch(email):
        raise RuleViolationError(f'"{email}" is not an email address.')
    if not display_name.strip():
        raise RuleViolationError("Enter the user's name.")
    if find_user_by_email(session, email) is not None:
        raise RuleViolationError(f"A user with the email address {email} already exists.")
    user = User(
        email=email,
        display_name=display_name.strip(),
        role=role,
        companies=list(dict.fromkeys(companies)),
        password_hash=None if password is None else hash_password(password),
    )
    session.add(user)
    session.flush()
    return user
