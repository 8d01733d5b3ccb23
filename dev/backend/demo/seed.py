"""Loads the demo companies and logins through the product's own services."""

import json
from datetime import date
from pathlib import Path

from sqlalchemy.orm import Session

from dev.backend.demo.american_company import AMERICAN_COMPANY
from dev.backend.demo.csv_files import write_bank_statement, write_ledger_entries, write_trial_balances
from dev.backend.demo.generator import generate_journal
from dev.backend.demo.indian_company import INDIAN_COMPANY
from dev.backend.demo.profile import CompanyProfile
from tieout.auth.models import Role, User
from tieout.auth.users import create_user
from tieout.companies.models import Company
from tieout.companies.service import create_company
from tieout.ledger.periods import MonthRange, add_months, get_month_of

MONTH_COUNT = 30
LOGINS_PATH = Path(__file__).parents[2] / "demo-logins.json"


def seed_demo_data(session: Session, output_directory: Path) -> None:
    """Each company's source files and last bank statement are kept in `output_directory`."""
    last_month = add_months(get_month_of(date.today()), -1)
    months = MonthRange(add_months(last_month, 1 - MONTH_COUNT), last_month)
    companies = [
        _load_company(session, profile, months, output_directory / profile.name.lower().replace(" ", "-"))
        for profile in (INDIAN_COMPANY, AMERICAN_COMPANY)
    ]
    _create_users(session, companies)


def _load_company(
    session: Session, profile: CompanyProfile, months: MonthRange, output_directory: Path
) -> Company:
    journal = generate_journal(profile, months)
    output_directory.mkdir(parents=True, exist_ok=True)
    balances_path = output_directory / "trial-balances.csv"
    entries_path = output_directory / "ledger-entries.csv"
    write_trial_balances(balances_path, journal, months)
    write_ledger_entries(entries_path, journal, months)
    write_bank_statement(output_directory / f"bank-statement-{months.last:%Y-%m}.csv", journal, months.last)

    return create_company(session, profile.name, profile.currency, profile.fiscal_year_start_month)


def _create_users(session: Session, companies: list[Company]) -> list[User]:
    logins = json.loads(LOGINS_PATH.read_text(encoding="utf-8"))
    return [
        create_user(
            session,
            login["email"],
            login["name"],
            Role(login["role"]),
            companies if login["hasCompanies"] else [],
            logins["password"],
        )
        for login in logins["users"]
    ]
