"""Prints the outcome of an import in the terminal."""

import typer

from tieout.imports.problems import format_count
from tieout.imports.schemas import ROLE_LABELS, ColumnRole, ImportKind, ImportPreview, Problem
from tieout.ledger.money import format_money
from tieout.ledger.periods import MonthRange, format_month, format_month_range

_OPTIONS_BY_PROBLEM_CODE = {
    "ambiguous_sheet": "--sheet NAME",
    "ambiguous_columns": "--column LETTER=ROLE",
    "missing_columns": "--column LETTER=ROLE",
    "missing_period": "--period YYYY-MM",
    "reversed_signs": "--column LETTER=credit",
    "untyped_accounts": "--type ACCOUNT=TYPE",
    "vanished_accounts": "--rename OLD=NEW",
}


def format_problem(problem: Problem) -> str:
    """Add the command-line options that resolve the problem to its message."""
    flag = problem.confirmation and f"--{problem.confirmation.replace('_', '-')}"
    options = " or ".join(filter(None, [_OPTIONS_BY_PROBLEM_CODE.get(problem.code), flag]))
    return f"{problem.message} (Use {options}.)" if options else problem.message


def print_preview(preview: ImportPreview, currency: str) -> None:
    labels = ROLE_LABELS[preview.kind]
    for column in preview.columns:
        if column.role is not ColumnRole.IGNORED:
            typer.echo(f"Column {column.letter} ({column.header or 'no header'}): {labels[column.role]}")
    for account in preview.new_accounts:
        group_type = account.type if account.is_confident else "type needed"
        typer.echo(f"New account {f'{account.code} {account.name}'.strip()}: {group_type}")
    for change in preview.changed_balances:
        amounts = " to ".join(
            format_money(amount, currency) for amount in (change.previous_balance, change.new_balance)
        )
        suffix = ", which reopens its reconciliation" if change.is_reopening else ""
        typer.echo(f"{change.gl_group_name} changes in {format_month(change.month)} from {amounts}{suffix}")
    if preview.entry_count or preview.account_count:
        typer.echo(_format_totals(preview, currency))
    for problem in preview.confirmed_problems:
        typer.echo(f"Confirmed: {problem.message}")
    for warning in preview.warnings:
        typer.echo(f"Warning: {warning}")
    for problem in preview.problems:
        typer.echo(f"Problem: {format_problem(problem)}")


def _format_totals(preview: ImportPreview, currency: str) -> str:
    count = (
        format_count(preview.entry_count, "entry", "entries")
        if preview.kind is ImportKind.ENTRIES
        else format_count(preview.gl_group_count, "GL group", "GL groups")
    )
    months = (
        format_month_range(MonthRange(preview.months[0], preview.months[-1]))
        if preview.months
        else "No period"
    )
    debits, credits = (
        format_money(preview.total_debits, currency),
        format_money(preview.total_credits, currency),
    )
    return f"{months}: {count}, debits {debits}, credits {credits}"
