"""Separates a trial balance's accounts from its headings, subtotals, totals and footer."""

import re
from collections.abc import Callable
from dataclasses import replace
from itertools import accumulate, combinations, pairwise, takewhile
from typing import NamedTuple

from tieout.imports.account_types import is_standard_heading
from tieout.imports.nesting import OutlineRow, nest_by_indent, nest_by_sections, nest_by_sums, sum_amounts
from tieout.imports.totals import is_total_label
from tieout.ledger.money import ZERO

_NAMED_TOTAL = re.compile(r"(?:sub ?)?totals? (?:of )?(.+)|(.+) (?:sub ?)?totals?")
_PROFIT = re.compile(
    r"net (profit|loss|income|surplus|result)\b.*|(profit|loss)( loss)? for the (year|period)"
)
_STATEMENT_TITLE = re.compile(r"income statement|profit and loss|balance sheet|statement of ")
_MAX_SEARCHED_ROW_COUNT = 12
_ROUNDING_TOLERANCE = 1


class _Reading(NamedTuple):
    accounts: list[OutlineRow]
    # Subtotals that equal the sum of their children.
    proven_subtotal_count: int


def list_account_rows(rows: list[OutlineRow]) -> list[OutlineRow]:
    """Return the rows of one period that are accounts, each with its headings.

    Indents can mislead and sums can match by chance, so the readings are compared: one whose accounts
    sum to zero is preferred, and among those the one that proves more subtotals.
    """
    rows = _remove_uncoded_subtotals(_remove_totals(rows))
    amount_indents = {row.indent for row in rows if row.amount is not None}
    is_indented = len(amount_indents) > 1 or any(row.indent < min(amount_indents, default=0) for row in rows)
    nestings = (nest_by_indent, nest_by_sums) if is_indented else (nest_by_sums, _leave_flat)
    readings = [_build_reading(rows, nest) for nest in nestings]
    balanced_readings = [
        reading for reading in readings if abs(sum_amounts(reading.accounts)) < _ROUNDING_TOLERANCE
    ]
    return max(
        balanced_readings, key=lambda reading: reading.proven_subtotal_count, default=readings[0]
    ).accounts


def remove_footer(rows: list[OutlineRow]) -> list[OutlineRow]:
    """Drop the notes, check figures and other reports below the final total."""
    last_coded_index = max((index for index, row in enumerate(rows) if row.code), default=None)
    total_indexes = [index for index, row in enumerate(rows) if not row.code and is_total_label(row.text)]
    running_totals = list(accumulate(row.amount or ZERO for row in rows))
    for index in total_indexes:
        is_last = index == total_indexes[-1] if last_coded_index is None else index > last_coded_index
        is_balanced = abs(running_totals[index]) < _ROUNDING_TOLERANCE and any(running_totals[:index])
        is_final = is_last and (is_balanced or rows[index].words.startswith("grand"))
        if is_final or (is_balanced and _is_statement_of(rows[:index], rows[index + 1 :])):
            return rows[: index + 1]
    return rows


def _is_statement_of(account_rows: list[OutlineRow], later_rows: list[OutlineRow]) -> bool:
    """Whether `later_rows` start with the title of a financial statement, and list the accounts again."""
    title_rows = takewhile(lambda row: row.amount is None, later_rows)
    account_names = {row.words for row in account_rows if row.amount}
    return any(_STATEMENT_TITLE.match(row.words) for row in title_rows) and any(
        row.words in account_names for row in later_rows
    )


def _leave_flat(rows: list[OutlineRow]) -> list[OutlineRow]:
    return rows


def _build_reading(
    source_rows: list[OutlineRow], nest: Callable[[list[OutlineRow]], list[OutlineRow]]
) -> _Reading:
    rows = [replace(row, children=[]) for row in source_rows]
    roots = nest(rows)
    # Rows without amounts are accounts only if they have a code or are listed under a parent.
    listed_rows = {child for row in rows for child in row.children}
    roots = nest_by_sections(roots)
    subtotal_rows = _list_subtotal_rows(rows)
    _assign_headings(roots, subtotal_rows)
    accounts = [
        row
        for row in rows
        if row not in subtotal_rows
        and (row.amount is not None or (not row.children and (row.code or row in listed_rows)))
    ]
    return _Reading(accounts, sum(row.is_sum_of_children for row in subtotal_rows))


def _remove_totals(rows: list[OutlineRow]) -> list[OutlineRow]:
    """Also set `total_row_number` on each section X that a "Total for X" row ends."""
    kept_rows: list[OutlineRow] = []
    rows_by_words: dict[str, OutlineRow] = {}
    for row in rows:
        match = _NAMED_TOTAL.fullmatch(row.words)
        subject = (match[1] or match[2]).removeprefix("for ") if match else ""
        if subject and subject in rows_by_words:
            rows_by_words[subject].total_row_number = row.row_number
        elif row.code or not _is_total(row, subject, kept_rows):
            kept_rows.append(row)
            # An account can have the name of its section, as "Sales" has under "Sales".
            if row.words not in rows_by_words or rows_by_words[row.words].total_row_number:
                rows_by_words[row.words] = row
    return kept_rows


def _is_total(row: OutlineRow, subject: str, previous_rows: list[OutlineRow]) -> bool:
    """`subject` is the rest of a name with "Total": tell "Total Assets" from a vendor, "Total Logistics"."""
    if is_total_label(row.text) or (not row.amount and _PROFIT.fullmatch(row.words)):
        return True
    return bool(subject) and (
        is_standard_heading(subject) or row.is_bold or _is_sum_of_last_rows(row, previous_rows)
    )


def _is_sum_of_last_rows(row: OutlineRow, previous_rows: list[OutlineRow]) -> bool:
    running_totals = accumulate(previous.amount or ZERO for previous in reversed(previous_rows))
    return any(total and total == row.amount for total in running_totals)


def _remove_uncoded_subtotals(rows: list[OutlineRow]) -> list[OutlineRow]:
    """SAP's statements label a subtotal with its item alone, without a code or the word "Total"."""
    coded_rows: list[OutlineRow] = []
    subtotal_rows = set()
    for row in rows:
        if row.code:
            coded_rows.append(row)
        elif row.amount and _is_sum_of_last_rows(row, coded_rows):
            subtotal_rows.add(row)
        elif row.amount:
            return rows
    return [row for row in rows if row not in subtotal_rows] if len(subtotal_rows) > 2 else rows


def _assign_headings(roots: list[OutlineRow], subtotal_rows: set[OutlineRow]) -> None:
    """A row with a balance of its own and no total is not a heading, whatever is indented below it."""
    pending: list[tuple[OutlineRow, list[str]]] = [(row, []) for row in roots]
    while pending:
        row, headings = pending.pop()
        row.headings = headings
        is_heading = row.amount is None or row.total_row_number or row in subtotal_rows
        pending.extend((child, [*headings, row.text] if is_heading else headings) for child in row.children)


def _list_subtotal_rows(rows: list[OutlineRow]) -> set[OutlineRow]:
    """A parent's amount is a subtotal, or its own balance when the section's total follows."""
    parents = [row for row in rows if row.children and row.amount is not None and not row.total_row_number]
    proven = {row for row in parents if row.is_sum_of_children}
    unproven = [row for row in parents if row not in proven]
    subtotals = proven | {row for row in unproven if proven or (row.is_bold and not row.code)}
    doubtful_rows = unproven + [row for row in rows if not row.code and _PROFIT.fullmatch(row.words)]
    if len(proven) > 1:
        # Without indents, a subtotal of one account looks like two accounts with equal balances.
        doubtful_rows += [
            row
            for row, below in pairwise(rows)
            if row.amount and row.amount == below.amount and not row.children and not row.code
        ]
    else:
        doubtful_rows += proven
    gap = sum_amounts([row for row in rows if row not in subtotals])
    if len(doubtful_rows) > _MAX_SEARCHED_ROW_COUNT:
        return subtotals
    # A trial balance sums to zero, which settles the rows that the layout leaves in doubt.
    for count in range(len(doubtful_rows) + 1):
        for toggled_rows in combinations(doubtful_rows, count):
            if gap + sum((row.amount or ZERO) * (1 if row in subtotals else -1) for row in toggled_rows) == 0:
                return subtotals.symmetric_difference(toggled_rows)
    return subtotals
