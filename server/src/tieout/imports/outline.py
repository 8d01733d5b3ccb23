"""Separates a trial balance's accounts from its headings, subtotals and totals."""

import re
from dataclasses import dataclass, field
from decimal import Decimal
from functools import cached_property
from itertools import accumulate, combinations, pairwise

from tieout.imports.account_types import is_standard_heading
from tieout.imports.names import normalize_words
from tieout.imports.totals import is_total_label
from tieout.ledger.money import ZERO

_NAMED_TOTAL = re.compile(r"(?:sub ?)?totals? (?:of )?(.+)|(.+) (?:sub ?)?totals?")
_PROFIT = re.compile(
    r"net (profit|loss|income|surplus|result)\b.*|(profit|loss)( loss)? for the (year|period)"
)
_MAX_SEARCHED_ROW_COUNT = 12
_MAX_CHILD_COUNT = 5000
_ROUNDING_TOLERANCE = 1


@dataclass(eq=False)
class OutlineRow:
    row_number: int
    cells: list[str]
    # The account's cell as written, and the value of the code column or the code within that cell.
    text: str
    code: str
    # Debit-positive. None when the row has no amounts at all.
    amount: Decimal | None
    opening_amount: Decimal
    is_bold: bool
    indent: int
    children: list["OutlineRow"] = field(default_factory=list)
    # Outermost first.
    headings: list[str] = field(default_factory=list)

    @cached_property
    def words(self) -> str:
        return normalize_words(self.text)


def list_account_rows(rows: list[OutlineRow]) -> list[OutlineRow]:
    """Return the rows of one period that are accounts, each with its headings."""
    rows, section_ends = _remove_totals(rows)
    amount_indents = {row.indent for row in rows if row.amount is not None}
    is_indented = len(amount_indents) > 1 or any(row.indent < min(amount_indents, default=0) for row in rows)
    roots = _nest_by_indent(rows) if is_indented else _nest_by_sums(rows)
    # Rows without amounts are accounts only if they have a code or are indented under a heading.
    listed_rows = {child for row in rows for child in row.children}
    roots = _nest_sections(roots, section_ends)
    subtotal_rows = _list_subtotal_rows(rows, section_ends)
    _assign_headings(roots, subtotal_rows | section_ends.keys())
    return [
        row
        for row in rows
        if row not in subtotal_rows
        and (row.amount is not None or (not row.children and (row.code or row in listed_rows)))
    ]


def remove_footer(rows: list[OutlineRow]) -> list[OutlineRow]:
    """Drop the notes, check figures and other reports below the final total."""
    last_coded_index = max((index for index, row in enumerate(rows) if row.code), default=None)
    total_indexes = [index for index, row in enumerate(rows) if not row.code and is_total_label(row.text)]
    running_totals = list(accumulate(row.amount or ZERO for row in rows))
    for index in total_indexes:
        is_last = index == total_indexes[-1] if last_coded_index is None else index > last_coded_index
        is_balanced = abs(running_totals[index]) < _ROUNDING_TOLERANCE and any(running_totals[:index])
        if is_last and (is_balanced or rows[index].words.startswith("grand")):
            return rows[: index + 1]
    return rows


def _remove_totals(rows: list[OutlineRow]) -> tuple[list[OutlineRow], dict[OutlineRow, int]]:
    """Also return the number of the "Total for X" row that ends each section X."""
    kept_rows: list[OutlineRow] = []
    rows_by_words: dict[str, OutlineRow] = {}
    section_ends = {}
    for row in rows:
        match = _NAMED_TOTAL.fullmatch(row.words)
        subject = (match[1] or match[2]).removeprefix("for ") if match else ""
        if subject and subject in rows_by_words:
            section_ends[rows_by_words[subject]] = row.row_number
        elif row.code or not (is_total_label(row.text) or (match and _is_subtotal(row, subject, kept_rows))):
            kept_rows.append(row)
            # An account can have the name of its section, as "Sales" has under "Sales".
            if row.words not in rows_by_words or rows_by_words[row.words] in section_ends:
                rows_by_words[row.words] = row
    return kept_rows, section_ends


def _is_subtotal(row: OutlineRow, subject: str, previous_rows: list[OutlineRow]) -> bool:
    """Tell "Total Assets" from a vendor named "Total Logistics"."""
    running_totals = accumulate(previous.amount or ZERO for previous in reversed(previous_rows))
    return (
        is_standard_heading(subject)
        or row.is_bold
        or any(total and total == row.amount for total in running_totals)
    )


def _nest_by_indent(rows: list[OutlineRow]) -> list[OutlineRow]:
    roots: list[OutlineRow] = []
    ancestors: list[OutlineRow] = []
    for row in rows:
        while ancestors and (ancestors[-1].indent >= row.indent or _is_closed_by(ancestors[-1], row)):
            ancestors.pop()
        (ancestors[-1].children if ancestors else roots).append(row)
        ancestors.append(row)
    return roots


def _is_closed_by(parent: OutlineRow, row: OutlineRow) -> bool:
    """Tally can indent a ledger more than a subgroup beside it, but less than that subgroup's ledgers."""
    is_outdented = bool(parent.children) and row.indent < parent.children[-1].indent
    return is_outdented and bool(row.amount) and parent.amount == _sum_children(parent)


def _sum_children(row: OutlineRow) -> Decimal:
    return sum((child.amount or ZERO for child in row.children), ZERO)


def _nest_by_sums(rows: list[OutlineRow]) -> list[OutlineRow]:
    """Find subtotals that precede their accounts in a file without indents, such as Tally's as CSV."""
    candidates = [
        row for row in rows if row.amount and not row.code and (row.is_bold or is_standard_heading(row.words))
    ]
    if len(candidates) < 2:
        return rows
    # The roots that follow the current row, nearest last.
    roots: list[OutlineRow] = []
    for row in reversed(rows):
        for _ in range(_count_summed_rows(row, roots[: -_MAX_CHILD_COUNT - 1 : -1])):
            row.children.append(roots.pop())
        roots.append(row)
    if sum(bool(row.children) for row in candidates) >= 2:
        return roots[::-1]
    for row in rows:
        row.children.clear()
    return rows


def _count_summed_rows(row: OutlineRow, following_rows: list[OutlineRow]) -> int:
    if not row.amount or row.code:
        return 0
    # Equal neighbors, such as CGST and SGST, are common, so one row alone proves no subtotal.
    is_heading = row.is_bold or is_standard_heading(row.words)
    total, nonzero_count, matched_count = ZERO, 0, 0
    for count, following_row in enumerate(following_rows, start=1):
        if matched_count and following_row.amount:
            break
        total += following_row.amount or ZERO
        nonzero_count += bool(following_row.amount)
        if total == row.amount and (is_heading or nonzero_count > 1):
            matched_count = count
    if matched_count or not row.is_bold:
        return matched_count
    # A bold subtotal that is out of date heads the rows up to the next bold one.
    return next((index for index, other in enumerate(following_rows) if other.is_bold), len(following_rows))


def _nest_sections(rows: list[OutlineRow], section_ends: dict[OutlineRow, int]) -> list[OutlineRow]:
    """Nest rows under section rows that have no amounts. Without a total, a section ends at the next."""
    headings = [row for row in rows if not row.code and (row.is_bold or is_standard_heading(row.words))]
    named_sections = {row for row in headings if row.amount is None}
    # Among headings that already have their accounts, one without amounts is merely empty.
    has_sections = len(named_sections) > 1 and sum(bool(row.children) for row in headings) < len(
        named_sections
    )
    open_ended_sections = named_sections - section_ends.keys() if has_sections else set()
    roots: list[OutlineRow] = []
    ancestors: list[OutlineRow] = []
    for row in rows:
        while any(section_ends.get(ancestor, row.row_number) < row.row_number for ancestor in ancestors):
            ancestors.pop()
        if row in open_ended_sections and ancestors and ancestors[-1] in open_ended_sections:
            ancestors.pop()
        (ancestors[-1].children if ancestors else roots).append(row)
        if row in section_ends or row in open_ended_sections:
            ancestors.append(row)
    return roots


def _assign_headings(roots: list[OutlineRow], totalled_rows: set[OutlineRow]) -> None:
    """A row with a balance of its own and no total is not a heading, whatever is indented below it."""
    pending: list[tuple[OutlineRow, list[str]]] = [(row, []) for row in roots]
    while pending:
        row, headings = pending.pop()
        row.headings = headings
        child_headings = [*headings, row.text] if row.amount is None or row in totalled_rows else headings
        pending.extend((child, child_headings) for child in row.children)


def _list_subtotal_rows(rows: list[OutlineRow], section_ends: dict[OutlineRow, int]) -> set[OutlineRow]:
    """A parent's amount is a subtotal, or its own balance when the section's total follows."""
    parents = [row for row in rows if row.children and row.amount is not None and row not in section_ends]
    proven = {row for row in parents if row.amount == _sum_children(row)}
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
    elif proven:
        doubtful_rows += proven
    gap = sum(row.amount or ZERO for row in rows if row not in subtotals)
    if len(doubtful_rows) > _MAX_SEARCHED_ROW_COUNT:
        return subtotals
    # A trial balance sums to zero, which settles the rows that the layout leaves in doubt.
    for count in range(len(doubtful_rows) + 1):
        for toggled_rows in combinations(doubtful_rows, count):
            if gap + sum((row.amount or ZERO) * (1 if row in subtotals else -1) for row in toggled_rows) == 0:
                return subtotals.symmetric_difference(toggled_rows)
    return subtotals
