"""Converts the preview page's form to ImportOptions. Its field names hold indexes into that preview."""

import re
from collections import defaultdict
from datetime import date

from pydantic import ValidationError
from starlette.datastructures import FormData

from tieout.errors import RuleViolationError
from tieout.imports.schemas import ImportOptions, ImportPreview, NewAccount

_MONTH_PATTERN = re.compile(r"(19|20)[0-9]{2}-(0[1-9]|1[0-2])")


def group_new_accounts(preview: ImportPreview) -> list[list[NewAccount]]:
    """Return one list for each GL group, because its accounts share a type."""
    accounts_by_group: dict[tuple[str, str], list[NewAccount]] = defaultdict(list)
    for account in preview.new_accounts:
        # Accounts that are their own GL group can share a name.
        own_key = account.key if account.name == account.gl_group_name else ""
        accounts_by_group[account.gl_group_name, own_key].append(account)
    return list(accounts_by_group.values())


def get_shown_period(options: ImportOptions, preview: ImportPreview) -> date | None:
    return options.period or (preview.months[0] if len(preview.months) == 1 else None)


def parse_options(form: FormData, options: ImportOptions, preview: ImportPreview) -> ImportOptions:
    """Return `options` with the corrections that `form` makes to `preview`."""
    period = _parse_period(form)
    if period == get_shown_period(options, preview):
        period = options.period
    sheet = form.get("sheet") or preview.sheet
    # Submitting the proposed sheet of an ambiguous workbook is a choice too.
    is_sheet_ambiguous = any(problem.code == "ambiguous_sheet" for problem in preview.problems)
    try:
        if sheet != preview.sheet or is_sheet_ambiguous:
            # Every other correction was about the previous sheet.
            return ImportOptions.model_validate({"sheet": sheet, "period": period})
        return ImportOptions.model_validate(
            {
                "sheet": options.sheet,
                "period": period,
                "column_roles": options.column_roles | _read_column_roles(form, preview),
                "account_types": options.account_types | _read_account_types(form, preview),
                "renames": _read_renames(form, options, preview),
                "confirmations": form.getlist("confirmations"),
            }
        )
    except ValidationError as error:
        raise RuleViolationError("The form has a value that the page does not offer. Reload it.") from error


def is_read_differently(options: ImportOptions, previous_options: ImportOptions) -> bool:
    """Whether the corrections can change figures, so that the administrator has to see a new preview."""
    fields = {"sheet", "period", "column_roles", "renames"}
    return options.model_dump(include=fields) != previous_options.model_dump(include=fields)


def _parse_period(form: FormData) -> date | None:
    text = str(form.get("period", "")).strip()
    if not text:
        return None
    if not _MONTH_PATTERN.fullmatch(text):
        raise RuleViolationError("Enter the period as a year and a month, such as 2026-12.")
    return date.fromisoformat(f"{text}-01")


def _read_column_roles(form: FormData, preview: ImportPreview) -> dict[int, str]:
    """Return every column's role if one was corrected, so that the result is exactly what the form shows."""
    shown_roles = {column.index: column.role for column in preview.columns}
    roles = {index: str(form.get(f"column_{index}", role)) for index, role in shown_roles.items()}
    return {} if roles == shown_roles else roles


def _read_account_types(form: FormData, preview: ImportPreview) -> dict[str, str]:
    account_types: dict[str, str] = {}
    for index, accounts in enumerate(group_new_accounts(preview)):
        chosen_type = str(form.get(f"type_{index}", ""))
        if chosen_type and not (accounts[0].is_confident and accounts[0].type == chosen_type):
            account_types |= {account.key: chosen_type for account in accounts}
    return account_types


def _read_renames(form: FormData, options: ImportOptions, preview: ImportPreview) -> dict[str, str]:
    renames = {
        former_key: new_key
        for index, (former_key, new_key) in enumerate(options.renames.items())
        if f"undo_rename_{index}" not in form
    }
    for index, account in enumerate(preview.vanished_accounts):
        if new_key := form.get(f"rename_{index}"):
            renames[account.key] = str(new_key)
    return renames
