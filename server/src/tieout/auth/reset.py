"""Password reset with a mailed code."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tieout.auth.models import ResetCode, User
from tieout.auth.passwords import hash_password
from tieout.auth.rate_limits import (
    LOGIN_LIMIT,
    RESET_GUESS_LIMIT,
    RESET_REQUEST_LIMIT,
    clear_attempts,
    count_attempt,
    discount_attempt,
    remember_client,
)
from tieout.auth.sessions import end_all_sessions
from tieout.auth.users import MAX_EMAIL_LENGTH, find_user_by_email, normalize_email
from tieout.config import Settings
from tieout.database import get_current_time
from tieout.errors import RuleViolationError
from tieout.jobs.models import JobPayload
from tieout.jobs.queue import enqueue_job
from tieout.notifications.mail import send_mail

SEND_RESET_CODE_JOB = "send_reset_code"
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5
RESET_ACKNOWLEDGEMENT = "If that address has an account, a 6-digit code is on its way."


def request_password_reset(session: Session, email: str, client_address: str) -> None:
    """Queue the mail. Only the worker looks up `email`, so the reply cannot reveal whether it is known."""
    count_attempt(session, RESET_REQUEST_LIMIT, email, client_address)
    email = normalize_email(email)
    # No account has a longer address, and the queue must not store whatever a stranger sends.
    if len(email) <= MAX_EMAIL_LENGTH:
        enqueue_job(session, SEND_RESET_CODE_JOB, {"email": email})


def send_reset_code(session: Session, settings: Settings, payload: JobPayload) -> None:
    user = find_user_by_email(session, payload["email"])
    if user is None or not user.is_active:
        return
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": _hash_code(settings, user.email, code),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    # A separate transaction makes the code valid before the mail can arrive.
    with Session(session.get_bind()) as code_session, code_session.begin():
        statement = insert(ResetCode).values(user_id=user.id, **values)
        code_session.execute(statement.on_conflict_do_update(index_elements=[ResetCode.user_id], set_=values))
    body = (
        f"Your Tieout reset code is {code}\n\n"
        f"Enter it within {CODE_LIFETIME_MINUTES} minutes to choose a new password.\n"
        "If you did not ask for it, ignore this message. Your password is unchanged.\n"
    )
    send_mail(settings, user.email, "Your Tieout reset code", body)


def confirm_password_reset(
    session: Session, settings: Settings, email: str, code: str, new_password: str, client_address: str
) -> None:
    # Hashing comes first: a refused password uses no attempt, and bcrypt holds no connection.
    password_hash = hash_password(new_password)
    count_attempt(session, RESET_GUESS_LIMIT, email, client_address)
    session.commit()
    email = normalize_email(email)
    reset_code = _lock_usable_code(session, email)
    code_hash = _hash_code(settings, email, code.strip())
    if reset_code is None or not hmac.compare_digest(reset_code.code_hash, code_hash):
        if reset_code is not None:
            reset_code.attempt_count += 1
        session.commit()
        raise RuleViolationError(
            "That code is incorrect or has expired. Check it, or request a new one.", code="invalid_code"
        )
    user = session.get_one(User, reset_code.user_id)
    user.password_hash = password_hash
    session.delete(reset_code)
    end_all_sessions(session, user)
    discount_attempt(session, RESET_GUESS_LIMIT, email, client_address)
    # People reset a password after failing to sign in, and then expect the new one to work at once.
    clear_attempts(session, LOGIN_LIMIT, email, client_address)
    remember_client(session, email, client_address)


def _lock_usable_code(session: Session, email: str) -> ResetCode | None:
    query = (
        select(ResetCode)
        .join(User)
        .where(
            User.email == email,
            User.is_active,
            ResetCode.expires_at > get_current_time(),
            ResetCode.attempt_count < MAX_ATTEMPTS_PER_CODE,
        )
    )
    return session.scalar(query.with_for_update(of=ResetCode))


def _hash_code(settings: Settings, email: str, code: str) -> str:
    """Use a keyed hash, because a plain hash of six digits is reversed by trying them all."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"reset {email} {code}".encode(), "sha256").hexdigest()
