"""Builds one GL group's history from its entries, and reads its variance through the API."""

from datetime import date
from decimal import Decimal

from tests.support.books import parse_month
from tieout.ledger.models import AccountBalance, ImportedPeriod
from tieout.ledger.periods import FiscalCalendar, add_months

# The other side of bills and invoices. It has no balances, so it has no variance or reconciliation.
TRADE_ACCOUNT = "Trade Control"


def list_monthly_entries(party, amounts, last_month="2026-12"):
    """Return one (day, party, amount) entry a month, ending in `last_month`. A 0 gives no entry."""
    first_month = add_months(parse_month(last_month), 1 - len(amounts))
    return [
        (add_months(first_month, index).replace(day=10).isoformat(), party, amount)
        for index, amount in enumerate(amounts)
        if amount
    ]


def post_history(books, name, group_type, entries, *, first_month="2026-05", has_entries=True):
    """Add the group with natural-sign `entries` and the trial balances that tie to them, up to Dec 2026."""
    books.add_account(name, group_type)
    books.add_account(TRADE_ACCOUNT, "payables")
    group, account = books.groups[name], books.accounts[name]
    sign = 1 if group.type.is_debit_positive else -1
    calendar = FiscalCalendar(books.company.fiscal_year_start_month)
    month, balance = parse_month(first_month), Decimal(0)
    while month <= date(2026, 12, 1):
        if group.type.is_profit_and_loss and calendar.get_period(month) == 1:
            balance = Decimal(0)
        balance += sum(Decimal(amount) for day, _, amount in entries if day.startswith(f"{month:%Y-%m}"))
        books.session.merge(ImportedPeriod(company_id=books.company.id, month=month))
        books.session.add(AccountBalance(account_id=account.id, month=month, amount=sign * balance))
        month = add_months(month, 1)
    books.set_balances("2026-12", {})
    for index, (day, party, amount) in enumerate(entries if has_entries else []):
        lines = {name: sign * Decimal(amount)}
        if party is not None and group.type.is_profit_and_loss:
            lines[TRADE_ACCOUNT] = -lines[name]
        books.add_voucher(day, f"V-{index + 1}", lines, party)


def get_variance_key(books, name, mode="MoM", month="2026-12"):
    return f"{books.groups[name].id.hex}_{month}_{mode}"


def get_variance(user, books, name, mode="MoM", month="2026-12"):
    return user.get(f"/variances/{get_variance_key(books, name, mode, month)}").json()
