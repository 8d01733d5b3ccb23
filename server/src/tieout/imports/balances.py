"""Imports a trial balance. It replaces the balances of its periods."""

from collections import defaultdict
from datetime import date
from decimal import Decimal

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from tieout.imports import balance_checks
from tieout.imports.balance_accounts import check_renames, resolve_accounts
from tieout.imports.balance_checks import Balances, Timeline
from tieout.imports.bulk import open_bulk_writer
from tieout.imports.chart import Chart
from tieout.imports.problems import describe_imbalance, format_count, join_names
from tieout.imports.run import ImportRun
from tieout.imports.schemas import Confirmation, Problem, VanishedAccount
from tieout.imports.signs import normalize_signs
from tieout.imports.ties import list_tie_warnings
from tieout.imports.trial_balance import BalanceRow, TrialBalance, read_trial_balance
from tieout.ledger.balances import list_imported_months
from tieout.ledger.group_types import convert_to_natural_sign
from tieout.ledger.models import AccountBalance, ImportedPeriod, LedgerAccount
from tieout.ledger.money import ZERO, round_half_up
from tieout.ledger.periods import FiscalCalendar, MonthRange, format_month, get_last_day, get_month_of
from tieout.tables.amounts import MAX_AMOUNT


def import_balances(run: ImportRun) -> None:
    trial_balance = read_trial_balance(run.layout)
    run.preview.problems += trial_balance.problems
    if not trial_balance.problems and not trial_balance.rows_by_month:
        run.add_problem("no_rows", "The file has a header, but no accounts.")
    if not trial_balance.rows_by_month:
        return
    run.report_progress(0.4)
    rows_by_month = _select_months(run, trial_balance)
    rows = [row for month_rows in rows_by_month.values() for row in month_rows]
    months = [month for month in rows_by_month if month is not None]
    imported_months = list_imported_months(run.session, run.company.id)
    chart = Chart(run.session, run.company.id, run.options)
    if not trial_balance.has_explicit_sides and (
        problem := normalize_signs(chart, list(rows_by_month.values()))
    ):
        run.preview.problems.append(problem)
        return
    is_latest = max(months, default=date.min) >= max(imported_months, default=date.min)
    accounts = resolve_accounts(chart, rows, run.options.renames, is_latest=is_latest)
    types = {key: chart.get_group(account).type for key, account in accounts.items()}
    run.preview.months, run.preview.new_accounts = months, chart.new_accounts
    run.preview.account_count = len({account.id for account in accounts.values()})
    run.preview.gl_group_count = len({account.gl_group_id for account in accounts.values()})
    run.preview.problems += chart.problems + check_renames(chart, run.options.renames)
    for month, month_rows in rows_by_month.items():
        _check_totals(run, month, month_rows)
    if not months or not _check_magnitude(run, rows):
        return
    balances_by_month = {month: _sum_by_account(rows_by_month[month], accounts) for month in months}
    stored_balances = _load_balances(run, imported_months)
    changed_months = {month for month in months if balances_by_month[month] != stored_balances.get(month)}
    if len(months) == 1 and changed_months:
        _check_opening_balances(
            run, trial_balance, [row for row in rows if types[row.label.key].is_profit_and_loss]
        )
    _check_timeline(run, chart, stored_balances | balances_by_month, changed_months)
    run.report_progress(0.6)
    run.preview.has_changes = bool(changed_months) or chart.has_changes
    if run.preview.has_changes:
        _store_balances(run, {month: balances_by_month[month] for month in changed_months})
        run.update_reconciliations()
    run.preview.warnings += list_tie_warnings(
        run.session, run.company, MonthRange(months[0], months[-1]), chart.groups.values()
    )


def _select_months(run: ImportRun, trial_balance: TrialBalance) -> dict[date | None, list[BalanceRow]]:
    """Return the rows in order of month. The only key is None when the period is unknown."""
    rows_by_month = trial_balance.rows_by_month
    chosen_month = run.options.period and get_month_of(run.options.period)
    if any(rows_by_month):
        months = sorted(filter(None, rows_by_month))
        if chosen_month and chosen_month not in months:
            run.add_problem(
                "unknown_period", f"The Period column has no rows for {format_month(chosen_month)}."
            )
            return {}
        return {month: rows_by_month[month] for month in months if chosen_month in (None, month)}
    last_day = trial_balance.report_range.last_day if trial_balance.report_range else None
    month = chosen_month or (last_day and get_month_of(last_day))
    if month is None:
        run.add_problem("missing_period", "The file does not say which month it is for. Choose the period.")
    elif last_day and last_day != get_last_day(month):
        run.preview.warnings.append(
            f"The file is dated {last_day.day} {format_month(last_day)}, "
            f"and is imported as the end of {format_month(month)}."
        )
    return {month: rows_by_month[None]}


def _check_totals(run: ImportRun, month: date | None, rows: list[BalanceRow]) -> None:
    """Add the month to the preview's totals."""
    debits = round_half_up(sum((row.amount for row in rows if row.amount > 0), ZERO))
    credits = round_half_up(sum((-row.amount for row in rows if row.amount < 0), ZERO))
    run.preview.total_debits += debits
    run.preview.total_credits += credits
    if debits != credits:
        subject = format_month(month) if month else "The file"
        run.preview.problems.append(describe_imbalance(subject, debits, credits, run.company.currency, ""))


def _check_magnitude(run: ImportRun, rows: list[BalanceRow]) -> bool:
    """A GL group's balance must fit its column, whichever accounts it comes to hold."""
    is_storable = max(run.preview.total_debits, run.preview.total_credits) <= MAX_AMOUNT
    if not is_storable:
        row = max(rows, key=lambda row: abs(row.amount))
        run.add_problem(
            "amount_too_large", f"The totals exceed 16 digits. The largest amount is in row {row.row_number}."
        )
    return is_storable


def _sum_by_account(rows: list[BalanceRow], accounts: dict[str, LedgerAccount]) -> Balances:
    totals: Balances = defaultdict(Decimal)
    for row in rows:
        totals[accounts[row.label.key].id] += row.amount
    return {account_id: round_half_up(total) for account_id, total in totals.items()}


def _load_balances(run: ImportRun, imported_months: list[date]) -> dict[date, Balances]:
    query = (
        select(AccountBalance.month, AccountBalance.account_id, AccountBalance.amount)
        .join(LedgerAccount)
        .where(LedgerAccount.company_id == run.company.id)
    )
    balances_by_month: dict[date, Balances] = {month: {} for month in imported_months}
    for month, account_id, amount in run.session.execute(query):
        balances_by_month[month][account_id] = amount
    return balances_by_month


def _check_opening_balances(
    run: ImportRun, trial_balance: TrialBalance, profit_and_loss_rows: list[BalanceRow]
) -> None:
    """Check a single month's income and expenses against the file's own range and opening balances."""
    calendar = FiscalCalendar(run.company.fiscal_year_start_month)
    month = run.preview.months[0]
    first_day = trial_balance.report_range.first_day if trial_balance.report_range else None
    has_opening = any(row.opening_amount for row in profit_and_loss_rows)
    has_closing = any(row.amount for row in profit_and_loss_rows)
    is_mid_year = first_day is not None and first_day > calendar.get_year_start(month)
    if (
        first_day
        and is_mid_year
        and has_closing
        and not (has_opening or trial_balance.is_labelled_year_to_date)
    ):
        evidence = (
            f"The file starts on {first_day.day} {format_month(first_day)} without opening balances for them"
        )
        run.preview.problems.append(balance_checks.describe_partial_year(month, evidence, calendar))
    if calendar.get_period(month) == 12 and has_opening and not has_closing:
        run.preview.problems.append(balance_checks.describe_closed_year(month))


def _check_timeline(
    run: ImportRun, chart: Chart, balances_by_month: dict[date, Balances], changed_months: set[date]
) -> None:
    account_ids = {
        id_ for id_, account in chart.accounts.items() if chart.get_group(account).type.is_profit_and_loss
    }
    profit_and_loss_balances = {
        month: {id_: amount for id_, amount in balances.items() if id_ in account_ids}
        for month, balances in balances_by_month.items()
    }
    calendar = FiscalCalendar(run.company.fiscal_year_start_month)
    timeline = Timeline(calendar, profit_and_loss_balances, changed_months)
    problems = [
        balance_checks.describe_closed_year(month) for month in balance_checks.list_closed_year_ends(timeline)
    ]
    problems += [
        balance_checks.describe_partial_year(
            month, "Most totals are lower than earlier in the year", calendar
        )
        for month in balance_checks.list_shrunk_months(timeline)
    ]
    reported_codes = {problem.code for problem in run.preview.problems}
    run.preview.problems += [problem for problem in problems if problem.code not in reported_codes]
    for account_id, month, amount in balance_checks.list_vanished_accounts(timeline):
        account = chart.accounts[account_id]
        balance = convert_to_natural_sign(amount, chart.get_group(account).type)
        run.preview.vanished_accounts.append(
            VanishedAccount(
                key=account.identity_key,
                code=account.code,
                name=account.name,
                month=month,
                previous_balance=balance,
            )
        )
    if run.preview.vanished_accounts:
        run.preview.problems.append(_describe_vanished_accounts(run.preview.vanished_accounts))


def _describe_vanished_accounts(accounts: list[VanishedAccount]) -> Problem:
    names = [f"{account.code} {account.name} ({format_month(account.month)})".strip() for account in accounts]
    subject = format_count(len(names), "income or expense account", "income or expense accounts")
    message = (
        f"{subject} with a balance earlier in the year would be missing: {join_names(names)}. "
        "Map each renamed account to its new name, or confirm that it is now zero."
    )
    return Problem(code="vanished_accounts", message=message, confirmation=Confirmation.CONFIRM_VANISHED)


def _store_balances(run: ImportRun, balances_by_month: dict[date, Balances]) -> None:
    if not balances_by_month:
        return
    company_account_ids = select(LedgerAccount.id).where(LedgerAccount.company_id == run.company.id)
    run.session.execute(
        delete(AccountBalance).where(
            AccountBalance.month.in_(balances_by_month), AccountBalance.account_id.in_(company_account_ids)
        )
    )
    lines = [
        f"{account_id}\t{month}\t{amount}"
        for month, balances in balances_by_month.items()
        for account_id, amount in balances.items()
    ]
    with open_bulk_writer(run.session) as writer:
        writer.copy_lines("account_balances (account_id, month, amount)", lines)
    periods = [{"company_id": run.company.id, "month": month} for month in balances_by_month]
    run.session.execute(insert(ImportedPeriod).values(periods).on_conflict_do_nothing())
