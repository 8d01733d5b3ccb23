"""Reads the amounts that a document prints beside a label, as the foot of an invoice does."""

import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal

from tieout.assistant.documents.labels import GST_COMPONENTS, AmountKind, classify_label, find_rate
from tieout.assistant.documents.tables import ROUNDING_TOLERANCE, Line
from tieout.ledger.money import ZERO
from tieout.tables.amounts import AmountParser, is_amount
from tieout.tables.cells import UnreadableValueError

_TRAILING_AMOUNT = re.compile(
    r"(.*?[^\W\d].*?)[\s:=]+((?:\(-\) ?|[-(])?(?:[₹$€£]|rs\.?|inr)? ?\d[\d,]*\.\d\d\)?(?: ?(?:/-|[dc]r))?"
    r"|(?:[₹$€£]|rs\.?|inr) ?\d[\d,]*(?:/-)?|\d+(?:,\d{2,3})+(?:/-)?)",
    re.IGNORECASE,
)
_MAX_CELL_LENGTH = 120
_TAX_KINDS = (*GST_COMPONENTS, AmountKind.GST)
# Printed with or without a minus sign.
_DEDUCTION_KINDS = (AmountKind.TDS, AmountKind.DISCOUNT, AmountKind.PAID)


@dataclass(frozen=True, slots=True)
class LabelledAmount:
    label: str
    kind: AmountKind | None
    amount: Decimal
    page_label: str
    rate: str | None = None


def list_labelled_amounts(lines: list[Line], parser: AmountParser) -> list[LabelledAmount]:
    return [amount for line in lines for amount in _read_line(line, parser)]


def group_by_kind(amounts: list[LabelledAmount]) -> dict[AmountKind, list[LabelledAmount]]:
    """Return each kind's distinct amounts. More than one means that the document is ambiguous about it."""
    groups: dict[AmountKind, list[LabelledAmount]] = defaultdict(list)
    for item in amounts:
        if item.kind is not None and not any(_is_repeat(item, other) for other in groups[item.kind]):
            groups[item.kind].append(item)
    for kind in _TAX_KINDS:
        items = groups.get(kind, [])
        rates = {item.rate for item in items if item.rate}
        if len(items) > 1 and len(rates) == len(items):
            total = sum((item.amount for item in items), ZERO)
            groups[kind] = [LabelledAmount(kind, kind, total, items[0].page_label)]
    return dict(groups)


def is_close(first: Decimal, second: Decimal) -> bool:
    return abs(first - second) <= ROUNDING_TOLERANCE


def _is_repeat(item: LabelledAmount, other: LabelledAmount) -> bool:
    has_other_rate = item.rate is not None and other.rate is not None and item.rate != other.rate
    return item.amount == other.amount and not has_other_rate


def _read_line(line: Line, parser: AmountParser) -> Iterator[LabelledAmount]:
    """Yield each label that exactly one amount follows. A line can hold several pairs."""
    pairs: list[tuple[str, list[str]]] = []
    for cell in _split_cells(line.cells):
        if is_amount(cell):
            if pairs:
                pairs[-1][1].append(cell)
        elif pairs and not pairs[-1][1] and classify_label(pairs[-1][0]) and not classify_label(cell):
            # A rate, a quantity or a currency sign between the label and its amount.
            if find_rate(cell):
                pairs[-1] = (f"{pairs[-1][0]} {cell}", [])
            elif len(cell) > 3 and not cell[0].isdigit():
                pairs.append((cell, []))
        else:
            pairs.append((cell, []))
    for label, cells in pairs:
        try:
            amount = parser.parse(cells[0]) if len(cells) == 1 else None
        except UnreadableValueError:
            continue
        if amount is not None:
            kind = classify_label(label)
            is_unsigned = kind in _DEDUCTION_KINDS or cells[0].lower().endswith("cr")
            yield LabelledAmount(
                label.strip(" :"),
                kind,
                abs(amount) if is_unsigned else amount,
                line.page_label,
                find_rate(label),
            )


def _split_cells(cells: list[str]) -> Iterator[str]:
    """Separate a label from an amount in the same cell."""
    for cell in cells:
        for text in filter(None, (" ".join(part.split()) for part in cell.splitlines())):
            is_candidate = len(text) <= _MAX_CELL_LENGTH and not is_amount(text)
            match = _TRAILING_AMOUNT.fullmatch(text) if is_candidate else None
            yield from match.groups() if match else (text,)
