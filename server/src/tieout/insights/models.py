from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tieout.database import Base, UuidPrimaryKey


class Insight(Base):
    """The latest text for one reconciliation or one variance."""

    __tablename__ = "insights"
    __table_args__ = (
        CheckConstraint("(reconciliation_id IS NULL) <> (variance_key IS NULL)", name="subject"),
    )

    id: Mapped[UuidPrimaryKey]
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    reconciliation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reconciliations.id", ondelete="CASCADE"), unique=True
    )
    variance_key: Mapped[str | None] = mapped_column(unique=True)
    text: Mapped[str]
    model: Mapped[str]
    input_hash: Mapped[str]
    generated_at: Mapped[datetime]
