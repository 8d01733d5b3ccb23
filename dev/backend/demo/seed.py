"""Loads the demo companies and logins through the product's own services."""

import json
from datetime import date
from pathlib import Path

from sqlalchemy.orm import Session

from dev.backend.demo.american_company import AMERICAN_COMPANY
from dev.backend.demo.close_work import seed_close_work
from dev.backend.demo.csv_files import write_bank_statement, write_ledger_entries, write_trial_balances
from dev.backend.demo.generator import generate_journal
from dev.backend.demo.indian_company import INDIAN_COMPANY
from dev.backend.demo.profile import CompanyProfile
from tieout.auth.models import Role, User
from tieout.auth.users import create_user
from tieout.companies.models import Company
from tieout.companies.service import create_company
from tieout.imports.schemas import ImportKind, ImportOptions
from tieout.imports.service import apply_import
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
    users = _create_users(session, companies)
    makers = [user for user in users if user.role is Role.MAKER and user.companies]
    checker = next(user for user in users if user.role is Role.CHECKER)
    for company in companies:
        seed_close_work(session, company, makers, checker)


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

    company = create_company(session, profile.name, profile.currency, profile.fiscal_year_start_month)
    for kind, path in ((ImportKind.BALANCES, balances_path), (ImportKind.ENTRIES, entries_path)):
        apply_import(session, company, kind, path, ImportOptions(), file_name=path.name, actor=None)
    return company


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
