from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Column, ForeignKey, Table
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tieout.companies.models import Company
from tieout.database import Base, CreationTime, UuidPrimaryKey


class Role(StrEnum):
    MAKER = "maker"
    CHECKER = "checker"
    VIEWER = "viewer"
    ADMIN = "admin"


company_access = Table(
    "company_access",
    Base.metadata,
    Column("user_id", ForeignKey("users.id"), primary_key=True),
    Column("company_id", ForeignKey("companies.id"), primary_key=True),
)


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[Role]
    # None until the user sets a password through a reset code.
    password_hash: Mapped[str | None]
    is_active: Mapped[bool] = mapped_column(default=True)
    companies: Mapped[list[Company]] = relationship(secondary=company_access, order_by=Company.name)

    @property
    def company_ids(self) -> list[UUID]:
        return [company.id for company in self.companies]


class AuthSession(Base):
    """One sign-in. Deleting the row invalidates its tokens on the next call."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]


class RefreshToken(Base):
    """A token issued for an AuthSession. Revoked tokens are kept, so that their reuse is detected."""

    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    # The token that was exchanged for this one. None for the token issued at sign-in.
    parent_hash: Mapped[str | None]
    is_revoked: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class ResetCode(Base):
    """The latest password reset code of a user."""

    __tablename__ = "reset_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    """The attempts within one fixed window."""

    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class KnownClient(Base):
    """A client address from which the owner of an email address has authenticated."""

    __tablename__ = "known_clients"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
