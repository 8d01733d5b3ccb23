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
