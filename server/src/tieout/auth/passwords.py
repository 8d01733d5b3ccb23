"""Password rules and hashing."""

import bcrypt

from tieout.errors import RuleViolationError

MIN_PASSWORD_LENGTH = 8
# bcrypt refuses longer input.
MAX_PASSWORD_BYTES = 72


def validate_password(password: str) -> None:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise RuleViolationError(f"Use at least {MIN_PASSWORD_LENGTH} characters.", code="password_too_short")
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise RuleViolationError("That password is too long. Use a shorter one.", code="password_too_long")


def hash_password(password: str) -> str:
    validate_password(password)
    return bcrypt.hashpw(password.encode(), bcrypt.gensalt()).decode()


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. This takes equally long when `password_hash` is None, which matches nothing."""
    encoded_password = password.encode()
    if len(encoded_password) > MAX_PASSWORD_BYTES:
        return False
    if password_hash is None:
        bcrypt.hashpw(encoded_password, bcrypt.gensalt())
        return False
    return bcrypt.checkpw(encoded_password, password_hash.encode())
