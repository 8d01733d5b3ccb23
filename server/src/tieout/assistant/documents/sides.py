"""Tells a statement's invoices from its payments. Which of them is the debit depends on who wrote it."""

import re
from dataclasses import dataclass

from tieout.assistant.documents.labels import AmountKind
from tieout.assistant.documents.questions import Aggregate, DocumentQuestion
from tieout.assistant.documents.tables import Column, Row, Table

_INVOICE_TEXT = re.compile(r"\b(?:invoice|inv|bill|sales?|purchase)\b", re.IGNORECASE)
_PAYMENT_TEXT = re.compile(
    r"\b(?:payment|paid|receipt|received|neft|rtgs|imps|upi|cheque|chq)\b", re.IGNORECASE
)


@dataclass(frozen=True, slots=True)
class Sides:
    invoices: Column
    payments: Column


def filter_by_side(table: Table, rows: list[Row], question: DocumentQuestion) -> list[Row]:
    """Keep the rows on the side of the invoices, or of the payments, when `question` asks for one."""
    is_about_payments = question.kinds == (AmountKind.PAID,)
    is_about_invoices = question.has_invoice_noun and set(question.kinds) <= {AmountKind.TOTAL}
    if len(_list_side_columns(table)) != 2 or not (is_about_payments or is_about_invoices):
        return rows
    sides = find_sides(table)
    if sides is None:
        # A sum can be given for each side, but a count or a largest row would mix them.
        return rows if question.aggregate is Aggregate.SUM else []
    column = sides.invoices if is_about_invoices else sides.payments
    return [row for row in rows if row.amounts.get(column.index)]


def find_sides(table: Table) -> Sides | None:
    """Return None unless the table has a debit and a credit column, and one of them is mostly invoices."""
    columns = _list_side_columns(table)
    invoice_columns = [column for column in columns if _is_invoice_side(table, column)]
    if len(columns) != 2 or len(invoice_columns) != 1:
        return None
    return Sides(invoice_columns[0], next(column for column in columns if column not in invoice_columns))


def _list_side_columns(table: Table) -> list[Column]:
    return [column for column in table.list_columns() if column.kind in (AmountKind.DEBIT, AmountKind.CREDIT)]


def _is_invoice_side(table: Table, column: Column) -> bool:
    texts = [" ".join(row.texts) for row in table.rows if row.amounts.get(column.index)]
    invoice_count = sum(bool(_INVOICE_TEXT.search(text)) and not _PAYMENT_TEXT.search(text) for text in texts)
    return invoice_count * 2 > len(texts)
