"""Checks an email address and password, for the app and the administration site."""

from sqlalchemy.orm import Session

from tieout.auth.models import User
from tieout.auth.passwords import verify_password
from tieout.auth.rate_limits import LOGIN_LIMIT, count_attempt, discount_attempt, remember_client
from tieout.auth.users import find_user_by_email
from tieout.errors import UnauthenticatedError


def verify_credentials(session: Session, email: str, password: str, client_address: str) -> User:
    """Return the user. An unknown address takes the same steps and time as a wrong password."""
    count_attempt(session, LOGIN_LIMIT, email, client_address)
    user = find_user_by_email(session, email)
    password_hash = user.password_hash if user else None
    # The commit keeps the count if the request is refused, and frees the connection while bcrypt runs.
    session.commit()
    if verify_password(password, password_hash) and user is not None:
        # A reset or deactivation that committed in the meantime must not be followed by a new session.
        session.refresh(user, with_for_update={"read": True})
        if user.is_active and user.password_hash == password_hash:
            discount_attempt(session, LOGIN_LIMIT, email, client_address)
            remember_client(session, email, client_address)
            return user
    raise UnauthenticatedError("The email address or password is incorrect.", code="invalid_credentials")
