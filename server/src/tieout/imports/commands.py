"""The import-balances and import-entries commands."""

import sys
from datetime import date
from enum import StrEnum
from pathlib import Path
from typing import Annotated, TypeVar

import typer
from rich.console import Console
from rich.progress import Progress
from sqlalchemy.orm import Session

from tieout.companies.models import Company
from tieout.companies.service import get_company_by_name
from tieout.console import exit_with_error, open_command_session
from tieout.imports.audit import record_import
from tieout.imports.console_report import format_problem, print_preview
from tieout.imports.months import find_month
from tieout.imports.schemas import ColumnRole, Confirmation, ImportKind, ImportOptions, ImportPreview
from tieout.imports.service import ImportRefusedError, apply_import, preview_import
from tieout.ledger.group_types import GroupType
from tieout.tables.cells import format_column_letter

Choice = TypeVar("Choice", bound=StrEnum)

FileArgument = Annotated[Path, typer.Argument(help="A CSV, XLSX or XLS file.")]
CompanyOption = Annotated[str, typer.Option("--company", help="The company's name.")]
SheetOption = Annotated[str | None, typer.Option("--sheet", help="The sheet, when several could be meant.")]
ColumnsOption = Annotated[
    list[str] | None,
    typer.Option("--column", metavar="LETTER=ROLE", help="Correct a column, such as C=debit."),
]
TypesOption = Annotated[
    list[str] | None,
    typer.Option("--type", metavar="ACCOUNT=TYPE", help="Type an account, such as 6020=operating_expense."),
]
UnbalancedFlag = Annotated[
    bool, typer.Option("--allow-unbalanced", help="Accept unequal debits and credits.")
]
DryRunFlag = Annotated[
    bool, typer.Option("--dry-run", help="Write nothing, and list what would stop the import.")
]
JsonFlag = Annotated[bool, typer.Option("--json", help="Print the result as JSON.")]

_COLUMN_INDEXES = {format_column_letter(index): index for index in range(26 * 27)}


def import_balances_command(
    file: FileArgument,
    company_name: CompanyOption,
    period: Annotated[
        str | None, typer.Option(metavar="YYYY-MM", help="The month of the trial balance.")
    ] = None,
    sheet: SheetOption = None,
    columns: ColumnsOption = None,
    types: TypesOption = None,
    renames: Annotated[
        list[str] | None,
        typer.Option("--rename", metavar="OLD=NEW", help="Map an account to its new code or name."),
    ] = None,
    should_reopen: Annotated[
        bool, typer.Option("--reopen", help="Reopen signed-off work whose balance changes.")
    ] = False,
    should_allow_unbalanced: UnbalancedFlag = False,
    is_year_to_date: Annotated[
        bool, typer.Option("--confirm-year-to-date", help="Income and expenses are year-to-date totals.")
    ] = False,
    is_zero_year_end: Annotated[
        bool, typer.Option("--confirm-zero-year-end", help="Income and expenses of the year really are zero.")
    ] = False,
    are_vanished_zero: Annotated[
        bool,
        typer.Option("--confirm-vanished", help="Income and expense accounts that are missing are now zero."),
    ] = False,
    is_dry_run: DryRunFlag = False,
    should_print_json: JsonFlag = False,
) -> None:
    """Import a trial balance."""
    flags = {
        Confirmation.REOPEN: should_reopen,
        Confirmation.ALLOW_UNBALANCED: should_allow_unbalanced,
        Confirmation.CONFIRM_YEAR_TO_DATE: is_year_to_date,
        Confirmation.CONFIRM_ZERO_YEAR_END: is_zero_year_end,
        Confirmation.CONFIRM_VANISHED: are_vanished_zero,
    }
    options = _build_options(sheet, columns, types, flags)
    options.period = _parse_period(period) if period is not None else None
    options.renames = dict(_split_assignment("--rename", rename) for rename in renames or [])
    _run_command(
        ImportKind.BALANCES,
        file,
        company_name,
        options,
        is_dry_run=is_dry_run,
        should_print_json=should_print_json,
    )


def import_entries_command(
    file: FileArgument,
    company_name: CompanyOption,
    sheet: SheetOption = None,
    columns: ColumnsOption = None,
    types: TypesOption = None,
    should_drop_vouchers: Annotated[
        bool,
        typer.Option("--drop-vouchers", help="Delete stored vouchers that the file lacks within its dates."),
    ] = False,
    should_allow_unbalanced: UnbalancedFlag = False,
    is_dry_run: DryRunFlag = False,
    should_print_json: JsonFlag = False,
) -> None:
    """Import ledger entries."""
    flags = {
        Confirmation.DROP_VOUCHERS: should_drop_vouchers,
        Confirmation.ALLOW_UNBALANCED: should_allow_unbalanced,
    }
    options = _build_options(sheet, columns, types, flags)
    _run_command(
        ImportKind.ENTRIES,
        file,
        company_name,
        options,
        is_dry_run=is_dry_run,
        should_print_json=should_print_json,
    )


def _split_assignment(option_name: str, text: str) -> tuple[str, str]:
    key, _, value = (part.strip() for part in text.rpartition("="))
    if not key or not value:
        exit_with_error(f'{option_name} expects two values joined by "=", not "{text}".')
    return key, value


def _parse_choice(choices: type[Choice], text: str) -> Choice:
    try:
        return choices(text.lower())
    except ValueError:
        exit_with_error(f'"{text}" is not one of {", ".join(choices)}.')


def _parse_period(text: str) -> date:
    return find_month(text) or exit_with_error(f'--period expects a month such as 2026-12, not "{text}".')


def _build_options(
    sheet: str | None, columns: list[str] | None, types: list[str] | None, flags: dict[Confirmation, bool]
) -> ImportOptions:
    options = ImportOptions(sheet=sheet, confirmations={name for name, is_set in flags.items() if is_set})
    for letter, role in (_split_assignment("--column", column) for column in columns or []):
        if letter.upper() not in _COLUMN_INDEXES:
            exit_with_error(f'--column expects a column letter such as C, not "{letter}".')
        options.column_roles[_COLUMN_INDEXES[letter.upper()]] = _parse_choice(ColumnRole, role)
    for account, group_type in (_split_assignment("--type", assignment) for assignment in types or []):
        options.account_types[account] = _parse_choice(GroupType, group_type)
    return options


def _run_command(
    kind: ImportKind,
    file: Path,
    company_name: str,
    options: ImportOptions,
    *,
    is_dry_run: bool,
    should_print_json: bool,
) -> None:
    if not file.is_file():
        exit_with_error(f"{file} is not a file.")
    with open_command_session() as session:
        company = get_company_by_name(session, company_name)
        currency = company.currency
        preview = _import_file(session, company, kind, file, options, is_dry_run=is_dry_run)
        if (
            not is_dry_run
            and not should_print_json
            and sys.stdin.isatty()
            and _ask_for_types(preview, options)
        ):
            preview = _import_file(session, company, kind, file, options, is_dry_run=False)
    if should_print_json:
        typer.echo(preview.model_dump_json(by_alias=True, indent=2))
    if preview.problems and not is_dry_run:
        exit_with_error("\n".join(["nothing was imported.", *map(format_problem, preview.problems)]))
    if not should_print_json:
        print_preview(preview, currency)
        outcome = "Imported." if preview.has_changes else "The books already hold this. Nothing changed."
        typer.echo("Dry run: nothing was written." if is_dry_run else outcome)


def _import_file(
    session: Session,
    company: Company,
    kind: ImportKind,
    file: Path,
    options: ImportOptions,
    *,
    is_dry_run: bool,
) -> ImportPreview:
    console = Console(stderr=True)
    with Progress(console=console, transient=True, disable=not console.is_terminal) as progress:
        task_id = progress.add_task("Importing", total=1)

        def report_progress(fraction: float) -> None:
            progress.update(task_id, completed=fraction)

        if is_dry_run:
            return preview_import(session, company, kind, file, options, report_progress)
        try:
            result = apply_import(
                session,
                company,
                kind,
                file,
                options,
                file_name=file.name,
                actor=None,
                report_progress=report_progress,
            )
        except ImportRefusedError as error:
            return error.preview
    record_import(session, None, company, file.name, result)
    return result


def _ask_for_types(preview: ImportPreview, options: ImportOptions) -> bool:
    """Add the answers to `options`, and return whether anything was asked."""
    accounts = [account for account in preview.new_accounts if not account.is_confident]
    if accounts:
        typer.echo(f"Types: {', '.join(GroupType)}")
    for account in accounts:
        question = f"Type of {f'{account.code} {account.name}'.strip()}"
        while (answer := typer.prompt(question, default=account.type).lower()) not in list(GroupType):
            typer.echo(f'"{answer}" is not one of the types above.')
        options.account_types[account.key] = GroupType(answer)
    return bool(accounts)
