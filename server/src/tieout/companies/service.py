"""Creates, changes, finds and locks companies."""

import calendar
from uuid import UUID

from babel.numbers import is_currency
from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from tieout.companies.models import Company
from tieout.errors import NotFoundError, RuleViolationError

MAX_NAME_LENGTH = 120


def create_company(session: Session, name: str, currency: str, fiscal_year_start_month: int) -> Company:
    company = Company()
    set_company_fields(session, company, name, currency, fiscal_year_start_month)
    session.add(company)
    session.flush()
    return company


def set_company_fields(
    session: Session, company: Company, name: str, currency: str, fiscal_year_start_month: int
) -> None:
    name = name.strip()
    currency = currency.strip().upper()
    if not 1 <= len(name) <= MAX_NAME_LENGTH:
        raise RuleViolationError(
            f"A company name needs 1 to {MAX_NAME_LENGTH} characters.", code="invalid_name"
        )
    if not is_currency(currency):
        raise RuleViolationError(
            f'"{currency}" is not a currency code such as INR or USD.', code="invalid_currency"
        )
    if not 1 <= fiscal_year_start_month <= 12:
        raise RuleViolationError(f"The fiscal year starts in month 1 to 12, not {fiscal_year_start_month}.")
    if find_company_by_name(session, name) not in (None, company):
        raise RuleViolationError(f'A company named "{name}" already exists.', code="invalid_name")
    company.name = name
    company.currency = currency
    company.fiscal_year_start_month = fiscal_year_start_month


def describe_company(company: Company) -> dict[str, str]:
    """Return the fields that the audit log records."""
    return {
        "Name": company.name,
        "Currency": company.currency,
        "Fiscal year starts": calendar.month_name[company.fiscal_year_start_month],
    }


def find_company_by_name(session: Session, name: str) -> Company | None:
    return session.scalar(select(Company).where(func.lower(Company.name) == func.lower(name.strip())))


def get_company_by_name(session: Session, name: str) -> Company:
    company = find_company_by_name(session, name)
    if company is None:
        raise NotFoundError(f'There is no company named "{name}".')
    return company


def lock_company(session: Session, company_id: UUID) -> None:
    """Serialize changes to a company's ledger until the transaction ends, and raise its revision.

    Every change to groups, accounts, parties, balances or entries calls this. Readers are not blocked.
    """
    statement = update(Company).where(Company.id == company_id)
    session.execute(statement.values(ledger_revision=Company.ledger_revision + 1))
