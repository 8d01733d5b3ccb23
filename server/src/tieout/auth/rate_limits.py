"""Limits on sign-in and reset attempts, counted in PostgreSQL so that they hold across API processes.

An attempt counts against three limits. The tight one is for an email address from one client address.
A refused attempt counts against none, so a single client never reaches the wider limit of the email
address and cannot lock its owner out. Many clients can reach it, so it does not apply to a client address
from which the owner has signed in. The limit of a client address is wide enough for an office.
"""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tieout.auth.models import KnownClient, RateLimitCounter
from tieout.auth.users import normalize_email
from tieout.database import get_current_time
from tieout.errors import TieoutError

KNOWN_CLIENT_LIFETIME = timedelta(days=90)


class RateLimitError(TieoutError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, remaining_time: timedelta) -> None:
        minute_count = math.ceil(remaining_time / timedelta(minutes=1))
        duration = "a minute" if minute_count <= 1 else f"{minute_count} minutes"
        super().__init__(f"Too many attempts. Try again in {duration}.")


@dataclass(frozen=True, slots=True)
class RateLimit:
    name: str
    window: timedelta
    per_email_and_client: int
    per_email: int
    per_client: int


LOGIN_LIMIT = RateLimit("login", timedelta(minutes=15), per_email_and_client=10, per_email=50, per_client=500)
RESET_REQUEST_LIMIT = RateLimit(
    "reset_request", timedelta(hours=1), per_email_and_client=5, per_email=15, per_client=500
)
RESET_GUESS_LIMIT = RateLimit(
    "reset_guess", timedelta(hours=1), per_email_and_client=10, per_email=30, per_client=500
)


def count_attempt(session: Session, limit: RateLimit, email: str, client_address: str) -> None:
    """Count an attempt or raise RateLimitError. The caller commits the count before it can refuse."""
    now = get_current_time()
    is_expired = RateLimitCounter.expires_at <= now
    for key_hash, max_attempt_count in _list_counters(session, limit, email, client_address):
        statement = insert(RateLimitCounter).values(
            key_hash=key_hash, attempt_count=1, expires_at=now + limit.window
        )
        upsert = statement.on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, now + limit.window), else_=RateLimitCounter.expires_at),
            },
        ).returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
        attempt_count, expires_at = session.execute(upsert).one()
        if attempt_count > max_attempt_count:
            session.rollback()
            raise RateLimitError(expires_at - now)


def discount_attempt(session: Session, limit: RateLimit, email: str, client_address: str) -> None:
    """Undo count_attempt after a success, so that only failures accumulate."""
    for key_hash, _ in _list_counters(session, limit, email, client_address):
        session.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key_hash == key_hash, RateLimitCounter.attempt_count > 0)
            .values(attempt_count=RateLimitCounter.attempt_count - 1)
        )


def clear_attempts(session: Session, limit: RateLimit, email: str, client_address: str) -> None:
    """Restart the count of `email` from `client_address`. The wider limits keep theirs."""
    key_hash, _ = _list_counters(session, limit, email, client_address)[0]
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.key_hash == key_hash))


def remember_client(session: Session, email: str, client_address: str) -> None:
    """Record that the owner of `email` has authenticated from `client_address`."""
    values = {"expires_at": get_current_time() + KNOWN_CLIENT_LIFETIME}
    statement = insert(KnownClient).values(key_hash=_hash_known_client(email, client_address), **values)
    session.execute(statement.on_conflict_do_update(index_elements=[KnownClient.key_hash], set_=values))


def _list_counters(
    session: Session, limit: RateLimit, email: str, client_address: str
) -> list[tuple[str, int]]:
    """Return (key_hash, max_attempt_count) pairs, always in the same order, which prevents deadlocks."""
    email = normalize_email(email)
    limits_by_key = {f"pair {client_address} {email}": limit.per_email_and_client}
    if not _is_known_client(session, email, client_address):
        limits_by_key[f"email {email}"] = limit.per_email
    limits_by_key[f"client {client_address}"] = limit.per_client
    return [
        (_hash_key(f"{limit.name} {key}"), max_attempt_count)
        for key, max_attempt_count in limits_by_key.items()
    ]


def _is_known_client(session: Session, email: str, client_address: str) -> bool:
    condition = exists().where(
        KnownClient.key_hash == _hash_known_client(email, client_address),
        KnownClient.expires_at > get_current_time(),
    )
    return session.scalars(select(condition)).one()


def _hash_known_client(email: str, client_address: str) -> str:
    return _hash_key(f"{client_address} {normalize_email(email)}")


def _hash_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()
