"""Tells a statement's invoices from its payments. Which of them is the debit depends on who wrote it."""

import re

from tieout.assistant.documents.labels import AmountKind
from tieout.assistant.documents.questions import Aggregate, DocumentQuestion
from tieout.assistant.documents.tables import Column, Row, Table

_INVOICE_TEXT = re.compile(r"\b(?:invoice|inv|bill|sales?|purchase)\b", re.IGNORECASE)
_PAYMENT_TEXT = re.compile(
    r"\b(?:payment|paid|receipt|received|neft|rtgs|imps|upi|cheque|chq)\b", re.IGNORECASE
)


def filter_by_side(table: Table, rows: list[Row], question: DocumentQuestion) -> list[Row]:
    """Keep the rows on the side of the invoices, or of the payments, when `question` asks for one."""
    sides = [
        column for column in table.list_columns() if column.kind in (AmountKind.DEBIT, AmountKind.CREDIT)
    ]
    is_about_payments = question.kinds == (AmountKind.PAID,)
    is_about_invoices = question.has_invoice_noun and set(question.kinds) <= {AmountKind.TOTAL}
    if len(sides) != 2 or not (is_about_payments or is_about_invoices):
        return rows
    invoice_sides = [column for column in sides if _is_invoice_side(table, column)]
    if len(invoice_sides) != 1:
        # A sum can be given for each side, but a count or a largest row would mix them.
        return rows if question.aggregate is Aggregate.SUM else []
    side = next(column for column in sides if (column in invoice_sides) == is_about_invoices)
    return [row for row in rows if row.amounts.get(side.index)]


def _is_invoice_side(table: Table, column: Column) -> bool:
    texts = [" ".join(row.texts) for row in table.rows if row.amounts.get(column.index)]
    invoice_count = sum(bool(_INVOICE_TEXT.search(text)) and not _PAYMENT_TEXT.search(text) for text in texts)
    return invoice_count * 2 > len(texts)
