"""Matches an invoice's number with the books, allowing for the mistakes of text recognition."""

from dataclasses import replace

from sqlalchemy import ColumnElement, case, func, or_, select

from tieout.assistant.documents.document import Document
from tieout.ledger.metrics.snapshot import LedgerReader
from tieout.ledger.models import LedgerEntry


def build_number_condition(number: str) -> ColumnElement[bool]:
    return or_(_is_same_number(LedgerEntry.voucher, number), _is_same_number(LedgerEntry.reference, number))


def correct_invoice_number(ledger: LedgerReader, document: Document) -> Document:
    """Give a scanned invoice the books' spelling of its number, if its party has an entry with it."""
    number, party = document.invoice_number, ledger.snapshot.parties.get(document.party_name or "")
    if number is None or party is None or not any(page.is_scanned for page in document.pages):
        return document
    spelling = case(
        (_is_same_number(LedgerEntry.voucher, number), LedgerEntry.voucher), else_=LedgerEntry.reference
    )
    query = select(spelling).where(LedgerEntry.party_id == party.party_id, build_number_condition(number))
    booked_number = ledger.session.scalar(query.limit(1)) if party.party_id else None
    return replace(document, invoice_number=booked_number or number)


def _is_same_number(column: object, number: str) -> ColumnElement[bool]:
    """Text recognition confuses I with l and 1, and O with 0."""
    first, second = (func.translate(func.upper(value), "ILO", "110") for value in (column, number))
    return first == second
