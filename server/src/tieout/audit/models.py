from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from tieout.database import Base, CreationTime


class AuditEntry(Base):
    """Holds names as they were at the time, not references. A trigger makes the table append-only."""

    __tablename__ = "audit_entries"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    # None for a CLI command.
    actor_email: Mapped[str | None]
    action: Mapped[str]
    subject: Mapped[str]
    details: Mapped[str]
    created_at: Mapped[CreationTime]
