"""Arranges a trial balance's rows under their parents, by indents, by sums or by section rows."""

import re
from collections.abc import Collection
from dataclasses import dataclass, field
from decimal import Decimal
from functools import cached_property
from itertools import combinations, pairwise, takewhile

from tieout.imports.account_types import is_standard_heading
from tieout.imports.names import normalize_words
from tieout.ledger.money import ZERO

# Tally prints these in bold, which a CSV file loses.
_PRIMARY_GROUP = re.compile(
    r"capital account|loans liability|current (assets|liabilities)|fixed assets|(sales|purchase) accounts"
    r"|(in)?direct (incomes|expenses)"
)
_MAX_CHILD_COUNT = 5000
_MAX_CANDIDATE_COUNT = 8


@dataclass(eq=False)
class OutlineRow:
    row_number: int
    cells: list[str]
    # The account's cell as written, and the value of the code column or the code within that cell.
    text: str
    code: str
    # Debit-positive. None when the row has no amounts at all.
    amount: Decimal | None = None
    opening_amount: Decimal = ZERO
    is_bold: bool = False
    indent: int = 0
    # The number of the "Total for X" row that ends this row's section.
    total_row_number: int | None = None
    children: list["OutlineRow"] = field(default_factory=list)
    # Outermost first.
    headings: list[str] = field(default_factory=list)

    @cached_property
    def words(self) -> str:
        return normalize_words(self.text)

    @cached_property
    def is_heading_like(self) -> bool:
        return self.is_bold or is_standard_heading(self.words)

    @cached_property
    def is_top_level(self) -> bool:
        return self.is_bold or _PRIMARY_GROUP.fullmatch(self.words) is not None

    @property
    def is_sum_of_children(self) -> bool:
        return bool(self.children) and self.amount == sum_amounts(self.children)


def sum_amounts(rows: list[OutlineRow]) -> Decimal:
    return sum((row.amount or ZERO for row in rows), ZERO)


def nest_by_indent(rows: list[OutlineRow]) -> list[OutlineRow]:
    """Fill in the rows' children, and return the roots."""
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
    return is_outdented and bool(row.amount) and parent.is_sum_of_children


def nest_by_sums(rows: list[OutlineRow]) -> list[OutlineRow]:
    """Make each row the parent of the rows below it that sum to its amount, and return the roots."""
    headings = [row for row in rows if row.amount and row.is_heading_like]
    if len(headings) < 2:
        return rows
    # The roots that follow the current row, nearest last.
    roots: list[OutlineRow] = []
    for row in reversed(rows):
        child_count, subtotals = _count_children(row, roots[: -_MAX_CHILD_COUNT - 1 : -1])
        row.children = _nest_under_subtotals([roots.pop() for _ in range(child_count)], subtotals)
        roots.append(row)
    # One match, or coded accounts that merely equal the next one, can be chance.
    parents = [row for row in headings if row.children]
    if len(parents) >= 2 and any(not row.code or len(row.children) > 1 for row in parents):
        return roots[::-1]
    for row in rows:
        row.children.clear()
    return rows


def _count_children(row: OutlineRow, following_rows: list[OutlineRow]) -> tuple[int, Collection[OutlineRow]]:
    """Return how many of `following_rows` are under `row`, and those that subtotal one row."""
    if not row.amount or not following_rows:
        return 0, ()
    if row.code or not row.is_heading_like:
        return _count_summed_rows(row, following_rows), ()
    section = list(takewhile(lambda other: not other.is_top_level, following_rows))
    # Without indents, a subgroup of one ledger looks like two ledgers with equal balances.
    candidates = [
        above
        for above, below in pairwise(other for other in section if other.amount)
        if above.amount == below.amount and not above.children
    ][:_MAX_CANDIDATE_COUNT]
    # A top-level heading tries the most first, or its sum would stop before its last subgroup's ledger.
    for size in sorted(range(len(candidates) + 1), reverse=row.is_top_level):
        for subtotals in combinations(candidates, size):
            count = _count_summed_rows(row, [other for other in following_rows if other not in subtotals])
            if count and set(subtotals) <= set(following_rows[: count + size - 1]):
                return count + size, subtotals
    # A bold subtotal that is out of date heads the rows up to the next top-level one.
    return len(section) if row.is_bold else 0, ()


def _count_summed_rows(row: OutlineRow, following_rows: list[OutlineRow]) -> int:
    # Equal neighbors, such as CGST and SGST, are common, so one row alone proves no subtotal.
    can_have_one_child = row.is_heading_like or following_rows[0].indent > row.indent
    # The codes under 1100 start with 11.
    code_prefix = row.code.rstrip("0")
    total, nonzero_count, matched_count = ZERO, 0, 0
    for count, following_row in enumerate(following_rows, start=1):
        if (matched_count and following_row.amount) or not following_row.code.startswith(code_prefix):
            break
        total += following_row.amount or ZERO
        nonzero_count += bool(following_row.amount)
        if total == row.amount and (can_have_one_child or nonzero_count > 1):
            matched_count = count
    return matched_count


def _nest_under_subtotals(rows: list[OutlineRow], subtotals: Collection[OutlineRow]) -> list[OutlineRow]:
    """Move the rows after each of `subtotals` under it, until they sum to it."""
    roots: list[OutlineRow] = []
    for row in reversed(rows):
        while row in subtotals and roots and not row.is_sum_of_children:
            row.children.append(roots.pop())
        roots.append(row)
    return roots[::-1]


def nest_by_sections(rows: list[OutlineRow]) -> list[OutlineRow]:
    """Nest rows under section rows, and return the roots. Without a total, a section ends at the next."""
    headings = [row for row in rows if not row.code and row.is_heading_like]
    empty_headings = [row for row in headings if row.amount is None]
    # Among headings that already have their accounts, one without amounts is no section.
    has_sections = len(empty_headings) > max(1, sum(bool(row.children) for row in headings))
    open_ended_sections = {row for row in empty_headings if has_sections and not row.total_row_number}
    roots: list[OutlineRow] = []
    ancestors: list[OutlineRow] = []
    for row in rows:
        while any((ancestor.total_row_number or row.row_number) < row.row_number for ancestor in ancestors):
            ancestors.pop()
        if row in open_ended_sections and ancestors and ancestors[-1] in open_ended_sections:
            ancestors.pop()
        (ancestors[-1].children if ancestors else roots).append(row)
        if row.total_row_number or row in open_ended_sections:
            ancestors.append(row)
    return roots
