"""Recognizes a statement's header row by what its columns are called."""

import re
from dataclasses import dataclass

from tieout.documents.headings import DATE_HEADING

_MAX_HEADING_LENGTH = 50
_SECONDARY_DATE = re.compile(r"\bval|due|cheque|chq|instrument|effective|start")
_BALANCE = re.compile(r"balance|\bbal\b|running total")
_SECONDARY_BALANCE = re.compile(r"opening|available|previous")
_SIDE = re.compile(r"^(?:dr ?cr|cr ?dr|d c|c d|debit credit|credit debit)(?: indicator| flag)?$|\btype$")
_DEBIT = re.compile(
    r"debit|withdr|\bdr\b|\bout\b|outflow|spent|subtractions|charges|invoiced|billed|^invoices$"
)
_CREDIT = re.compile(
    r"credit|deposit|\bcr\b|(?:paid|money) in\b|^in$|inflow|receipts|received|additions|lodgement"
)
_PAYMENT = re.compile(r"^(?:amount )?(?:payments?|paid)(?: amount| amt| made)?$")
_AMOUNT = re.compile(r"amount|\bamt\b|^value$|^net$")
_REFERENCE = re.compile(
    r"\bref|chq|che(?:que|ck)|\butr|instrument|\b(?:tran\w*|txn) ?(?:id|no)|"
    r"\b(?:invoice|inv|bill|voucher|vch|doc\w*)(?: no| num\w*| id|$)"
)
_DESCRIPTION = re.compile(
    r"\bdesc|narrat|particular|detail|remark|memo|payee|party|beneficiary|activity|\btext|remittance"
    r"|^(?:transactions?|name|mode)$"
)
# Splits camelCase too.
_WORD = re.compile(r"[A-Z]?[a-z]+|[A-Z]+(?![a-z])")
_IDENTIFIER = re.compile(r"\b(?:no|num|number|id|code|ref|reference)\b")
# A column without a heading: Tally merges "Particulars" over two, and Dr or Cr follows its amount.
_ROLE_OF_NEXT_COLUMN: dict[re.Pattern[str] | None, re.Pattern[str]] = {
    _DESCRIPTION: _DESCRIPTION,
    _AMOUNT: _SIDE,
    _BALANCE: _SIDE,
}


@dataclass(frozen=True, slots=True)
class Columns:
    """Zero-based indexes. There is either `amount`, or both `debit` and `credit`."""

    date: int
    amount: int | None
    debit: int | None
    credit: int | None
    balance: int | None
    # Columns that may hold Dr or Cr.
    sides: tuple[int, ...]
    references: tuple[int, ...]
    descriptions: tuple[int, ...]


def find_columns(cells: list[str]) -> Columns | None:
    """Return None unless `cells` names a date column and an amount column."""
    if any(len(cell) > _MAX_HEADING_LENGTH or re.search("[0-9]{3}", cell) for cell in cells):
        return None
    headings = [" ".join(_WORD.findall(cell)).lower() for cell in cells]
    indexes: dict[re.Pattern[str] | None, list[int]] = {}
    for index, heading in enumerate(headings):
        role = _classify_heading(heading)
        if not heading and index > 0:
            role = _ROLE_OF_NEXT_COLUMN.get(_classify_heading(headings[index - 1]))
        indexes.setdefault(role, []).append(index)

    def find_first(pattern: re.Pattern[str], avoided: re.Pattern[str] | None = None) -> int | None:
        candidates = indexes.get(pattern, [])
        return min(
            candidates, key=lambda index: bool(avoided and avoided.search(headings[index])), default=None
        )

    date = find_first(DATE_HEADING, _SECONDARY_DATE)
    amount, debit, credit = find_first(_AMOUNT), find_first(_DEBIT), find_first(_CREDIT)
    # A bank's "Payments" are debits, beside its receipts. A vendor's are credits, beside its invoices.
    if debit is None and credit is not None:
        debit = find_first(_PAYMENT) if _PAYMENT in indexes else amount
    elif credit is None and _PAYMENT in indexes:
        debit, credit = amount if debit is None else debit, find_first(_PAYMENT)
    if amount is None:
        # Without another amount column, "Debit/Credit" holds the signed amount instead of its marker.
        amount = next((index for index in indexes.get(_SIDE, []) if _DEBIT.search(headings[index])), None)
    has_two_columns = debit is not None and credit is not None
    if date is None or (amount is None and not has_two_columns):
        return None
    return Columns(
        date=date,
        amount=None if has_two_columns else amount,
        debit=debit if has_two_columns else None,
        credit=credit if has_two_columns else None,
        balance=find_first(_BALANCE, _SECONDARY_BALANCE),
        sides=tuple(indexes.get(_SIDE, [])),
        references=tuple(indexes.get(_REFERENCE, [])),
        descriptions=tuple(indexes.get(_DESCRIPTION, [])),
    )


def _classify_heading(heading: str) -> re.Pattern[str] | None:
    """Return the pattern of the column's role. The order resolves a heading that fits several."""
    if _IDENTIFIER.search(heading) and not DATE_HEADING.search(heading):
        return next((pattern for pattern in (_DESCRIPTION, _REFERENCE) if pattern.search(heading)), None)
    for pattern in (DATE_HEADING, _BALANCE, _SIDE, _PAYMENT):
        if pattern.search(heading):
            return pattern
    if heading.startswith(("description", "details", "particulars")):
        return _DESCRIPTION
    if _DEBIT.search(heading) and _CREDIT.search(heading):
        return _AMOUNT
    patterns = (_DEBIT, _CREDIT, _AMOUNT, _REFERENCE, _DESCRIPTION)
    return next((pattern for pattern in patterns if pattern.search(heading)), None)
