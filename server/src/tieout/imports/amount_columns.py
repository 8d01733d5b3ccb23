"""Combines a row's debit, credit, amount and Dr/Cr cells into one debit-positive amount."""

import re
from decimal import Decimal

from tieout.imports.layout import Layout
from tieout.imports.problems import CellError
from tieout.imports.schemas import ColumnRole
from tieout.tables.amounts import MAX_AMOUNT, AmountParser, is_amount
from tieout.tables.cells import UnreadableValueError, get_cell, quote_value

# S and H are SAP's Soll and Haben.
_SIGNS_BY_SIDE = dict.fromkeys(["d", "dr", "debit", "s"], 1) | dict.fromkeys(["c", "cr", "credit", "h"], -1)
_AMOUNT_ROLES = [role for role in ColumnRole if role.endswith(("debit", "credit", "amount"))]


def detect_amount_parser(layout: Layout) -> AmountParser:
    return AmountParser.detect(layout.iterate_cells(_AMOUNT_ROLES))


class AmountColumns:
    """The columns whose roles start with `role_prefix`: "", "opening_" or "movement_"."""

    def __init__(self, layout: Layout, parser: AmountParser, role_prefix: str = "") -> None:
        self._parse = parser.parse
        sided_roles = [ColumnRole(f"{role_prefix}debit"), ColumnRole(f"{role_prefix}credit")]
        self.is_signed = not any(role in layout.indexes for role in sided_roles)
        roles = [ColumnRole(f"{role_prefix}amount")] if self.is_signed else sided_roles
        # SAP writes the Credit column's amounts with a minus sign already.
        is_negative = [
            role in layout.indexes and _is_all_negative(layout.columns[layout.indexes[role]].values)
            for role in sided_roles
        ]
        negated_role = None if is_negative == [False, True] else sided_roles[1]
        self._columns = [
            (role, layout.indexes[role], role is negated_role) for role in roles if role in layout.indexes
        ]
        side_roles = (role for role in layout.indexes if role == f"{role_prefix}side" and self.is_signed)
        self._side_role = next(side_roles, None)
        self._side_index = layout.indexes[self._side_role] if self._side_role else None

    @property
    def is_present(self) -> bool:
        return bool(self._columns)

    def list_cells(self, cells: list[str]) -> list[str]:
        return [get_cell(cells, index) for _, index, _ in self._columns]

    def read_amount(self, cells: list[str]) -> Decimal | None:
        """Return None when every cell is empty or a dash. `cells` is padded. Raises CellError."""
        total = None
        for role, index, should_negate in self._columns:
            if not (cell := cells[index]):
                continue
            try:
                amount = self._parse(cell, should_negate)
            except UnreadableValueError as error:
                raise CellError(role, error.message) from None
            if total is None:
                total = amount
            elif amount and abs(total := total + amount) > MAX_AMOUNT:
                raise CellError(role, "debit less credit has more than 16 digits.")
        if self._side_role and total:
            return _apply_side(total, get_cell(cells, self._side_index), self._side_role)
        return total


def _is_all_negative(cells: list[str]) -> bool:
    nonzero_cells = [cell for cell in cells if is_amount(cell) and re.search("[1-9]", cell)]
    return bool(nonzero_cells) and all(re.search("[-−(]", cell) for cell in nonzero_cells)


def _apply_side(amount: Decimal, side_cell: str, side_role: ColumnRole) -> Decimal:
    sign = _SIGNS_BY_SIDE.get(side_cell.strip(" .").lower())
    if sign is None:
        raise CellError(side_role, f"{quote_value(side_cell)} is neither Dr nor Cr.")
    # A credit can be stated twice, by the side and by a minus sign.
    return -abs(amount) if sign < 0 else amount
