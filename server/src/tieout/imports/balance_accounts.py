"""Finds or creates the account of each row of a trial balance."""

from collections.abc import Iterable

from tieout.imports.account_types import (
    AccountEvidence,
    Suggestion,
    find_party_heading,
    find_stated_type,
)
from tieout.imports.chart import AccountDraft, Chart
from tieout.imports.code_blocks import suggest_types
from tieout.imports.names import AccountLabel, normalize_key
from tieout.imports.schemas import Problem
from tieout.imports.trial_balance import BalanceRow
from tieout.ledger.models import LedgerAccount


def resolve_accounts(
    chart: Chart, rows: Iterable[BalanceRow], renames: dict[str, str], *, is_latest: bool
) -> dict[str, LedgerAccount]:
    """Return the accounts by key. `rows` are in order of month, and the last of an account describes it.

    Stored accounts take over the file's names only if it `is_latest`: no later month is imported.
    """
    latest_rows: dict[str, BalanceRow] = {}
    for row in rows:
        # A zero says nothing about the account's side.
        if row.amount or row.label.key not in latest_rows or latest_rows[row.label.key].label != row.label:
            latest_rows[row.label.key] = row
    drafts = _build_drafts(list(latest_rows.values()))
    new_keys = {normalize_key(old_key): normalize_key(new_key) for old_key, new_key in renames.items()}
    _link_renamed_accounts(chart, new_keys, set(drafts))
    new_drafts = []
    for key, draft in drafts.items():
        is_superseded = new_keys.get(key) in drafts
        account = chart.find_account(draft.label)
        if account is None and not is_superseded:
            new_drafts.append(draft)
        elif account is not None and not is_superseded:
            if is_latest:
                chart.relabel_account(account, draft.label)
            chart.update_account(account, draft)
    chart.create_accounts(new_drafts)
    _link_renamed_accounts(chart, new_keys, set(drafts))
    return {key: account for key, draft in drafts.items() if (account := chart.find_account(draft.label))}


def _link_renamed_accounts(chart: Chart, new_keys: dict[str, str], file_keys: set[str]) -> None:
    """Make the old and the new key of each rename lead to whichever of the two accounts is stored."""
    for old_key, new_key in new_keys.items():
        old_account, new_account = (chart.find_account(AccountLabel("", key)) for key in (old_key, new_key))
        if old_account and new_account is None and new_key in file_keys:
            chart.add_alias(new_key, old_account)
        elif new_account and old_account is None and old_key in file_keys:
            chart.add_alias(old_key, new_account)


def check_renames(chart: Chart, renames: dict[str, str]) -> list[Problem]:
    """Report each rename whose two keys do not lead to one account after resolve_accounts."""
    problems = []
    for old_key, new_key in renames.items():
        old_account, new_account = (chart.find_account(AccountLabel("", key)) for key in (old_key, new_key))
        if old_account is None or old_account is not new_account:
            message = (
                f'"{old_key}" cannot be renamed to "{new_key}". Both must be in the books or in this file, '
                "and one of them must be new to the books."
            )
            problems.append(Problem(code="invalid_rename", message=message))
    return problems


def _build_drafts(rows: list[BalanceRow]) -> dict[str, AccountDraft]:
    stated_types = [find_stated_type(row.type_text) for row in rows]
    # An accounting system's own types overlap with Tieout's ("Revenue"), but are only headings.
    typed_row_count = sum(bool(row.type_text) for row in rows)
    if sum(map(bool, stated_types)) <= 0.75 * typed_row_count:
        stated_types = [None] * len(rows)
    evidence = [AccountEvidence(row.label, row.headings, row.amount, row.type_text) for row in rows]
    suggestions = suggest_types(evidence)
    drafts = {}
    for row, account, stated_type, suggestion in zip(rows, evidence, stated_types, suggestions, strict=True):
        party_heading = find_party_heading(account)
        if row.type_text and stated_type is None and any(stated_types):
            # A misspelled type is asked about.
            suggestion = Suggestion(suggestion.type, is_confident=False)
        drafts[row.label.key] = AccountDraft(
            label=row.label,
            suggestion=suggestion,
            stated_type=stated_type,
            gl_group_name=row.gl_group_name or party_heading or "",
            is_party=party_heading is not None,
        )
    return drafts
