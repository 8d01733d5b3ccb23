from sqlalchemy import CheckConstraint, Index, SmallInteger, String, func, literal_column
from sqlalchemy.orm import Mapped, mapped_column

from tieout.database import Base, UuidPrimaryKey


class Company(Base):
    __tablename__ = "companies"
    __table_args__ = (
        CheckConstraint("fiscal_year_start_month BETWEEN 1 AND 12", name="start_month"),
        Index("uq_companies_name", func.lower(literal_column("name")), unique=True),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    currency: Mapped[str] = mapped_column(String(3))
    fiscal_year_start_month: Mapped[int] = mapped_column(SmallInteger)
    # Raised by lock_company, so that each process knows when its cached view of the ledger is outdated.
    ledger_revision: Mapped[int] = mapped_column(server_default="0")
