"""Settles what the signs mean in a trial balance that has one amount column and no Dr or Cr."""

from collections import defaultdict
from decimal import Decimal

from tieout.imports.account_types import AccountEvidence, find_stated_type
from tieout.imports.chart import Chart
from tieout.imports.code_blocks import suggest_types
from tieout.imports.schemas import Problem
from tieout.imports.trial_balance import BalanceRow
from tieout.ledger.group_types import Category, GroupType, convert_to_natural_sign
from tieout.ledger.money import ZERO, round_half_up

_MISSING_SIDES = Problem(
    code="missing_sides",
    message=(
        "No balance is marked as a credit. If the export showed Dr and Cr, they were lost when it was saved: "
        "import the original Excel file, or export separate Debit and Credit columns."
    ),
)
_REVERSED_SIGNS = Problem(
    code="reversed_signs",
    message=(
        "Income is positive and expenses are negative, so the balance column seems to show credits as "
        'positive. Correct that column to "Closing credit".'
    ),
)


def normalize_signs(chart: Chart, rows_by_month: list[list[BalanceRow]]) -> Problem | None:
    """Make the amounts debit-positive in place, or return why their signs cannot be trusted."""
    types = _list_provisional_types(chart, {row.label.key: row for rows in rows_by_month for row in rows})
    for rows in rows_by_month:
        # Some exports show each balance in its natural sign. Only an exact zero sum proves that.
        converted_amounts = [
            convert_to_natural_sign(row.amount, group_type)
            if (group_type := types[row.label.key])
            else row.amount
            for row in rows
        ]
        is_balanced = not round_half_up(sum((row.amount for row in rows), ZERO))
        if not is_balanced and not round_half_up(sum(converted_amounts, ZERO)):
            for row, amount in zip(rows, converted_amounts, strict=True):
                row.amount = amount
        elif not is_balanced and all(row.amount >= 0 for row in rows):
            return _MISSING_SIDES
        totals: dict[Category, Decimal] = defaultdict(Decimal)
        for row in rows:
            if group_type := types[row.label.key]:
                totals[group_type.category] += row.amount
        if totals[Category.INCOME] > 0 > totals[Category.EXPENSE]:
            return _REVERSED_SIGNS
    return None


def _list_provisional_types(chart: Chart, rows_by_key: dict[str, BalanceRow]) -> dict[str, GroupType | None]:
    """Type the accounts without looking at their amounts, whose side is not known yet."""
    rows = rows_by_key.values()
    suggestions = suggest_types(
        [AccountEvidence(row.label, row.headings, ZERO, row.type_text) for row in rows]
    )
    types = {}
    for row, suggestion in zip(rows, suggestions, strict=True):
        account = chart.find_account(row.label)
        stored_type = chart.get_group(account).type if account else None
        types[row.label.key] = (
            chart.find_chosen_type(row.label)
            or stored_type
            or find_stated_type(row.type_text)
            or suggestion.type
        )
    return types
