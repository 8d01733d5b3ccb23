from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tieout.database import Base

JobPayload = dict[str, Any]


class Job(Base):
    """A job that has not finished. The worker that runs it holds a lock on the row."""

    __tablename__ = "jobs"
    __table_args__ = (Index(None, "name", "run_at"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    name: Mapped[str]
    payload: Mapped[JobPayload] = mapped_column(JSONB)
    run_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
