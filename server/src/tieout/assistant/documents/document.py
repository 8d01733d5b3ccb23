"""What an attachment is about: its tables, labelled amounts, party, dates and invoice number."""

import re
from dataclasses import dataclass, replace
from datetime import date

from tieout.assistant.documents.labelled_amounts import LabelledAmount, list_labelled_amounts
from tieout.assistant.documents.labels import AmountKind
from tieout.assistant.documents.tables import Line, Table, split_tables
from tieout.assistant.understanding.names import LEGAL_FORM_STEMS, NameIndex
from tieout.assistant.understanding.tokens import split_tokens
from tieout.assistant.understanding.vocabulary import Phrase
from tieout.attachments.models import Attachment
from tieout.documents.pages import DocumentPage
from tieout.ledger.periods import MonthRange, get_month_of
from tieout.statements.printed_facts import DATE_PATTERN, list_date_ranges
from tieout.tables.amounts import AmountParser, is_amount
from tieout.tables.cells import UnreadableValueError
from tieout.tables.dates import DateParser, is_date

_MAX_HEADING_LINE_COUNT = 40
_MAX_SAMPLE_ROW_COUNT = 2000
_INVOICE_NUMBER = re.compile(
    r"\b(?:invoice|inv|bill)\.? ?(?:no\b|number|num\b|#)[\s.:#-]*([a-z0-9/-]*\d[a-z0-9/-]*)", re.IGNORECASE
)
_INVOICE_DATE = re.compile(
    rf"(?<!due )(?<!po )(?<!order )\bdated?\b\W{{0,4}}({DATE_PATTERN.pattern})", re.IGNORECASE
)
_CURRENCY_MARKERS = {
    "INR": r"₹|\brs\b|\binr\b|\brupees\b",
    "USD": r"\$ ?\d|\busd\b",
    "EUR": r"€|\beur\b",
    "GBP": r"£|\bgbp\b",
    "AED": r"\baed\b",
}
_DOLLAR_CURRENCIES = ("AUD", "CAD", "HKD", "NZD", "SGD")


@dataclass(frozen=True, slots=True)
class Document:
    attachment: Attachment
    pages: list[DocumentPage]
    tables: list[Table]
    labelled_amounts: list[LabelledAmount]
    # The text outside the tables, from the top.
    heading: str
    # The vendor or customer of the books that the heading names, if it names exactly one.
    party_name: str | None
    # Set for a single invoice, not for a list of them.
    invoice_number: str | None
    # The printed range, else that of the rows, else the invoice's date.
    days: tuple[date, date] | None
    # Set when the document names currencies, but not the company's.
    foreign_currency: str | None
    # Whether `pages` are only one of the file's invoices.
    is_excerpt: bool = False

    @property
    def name(self) -> str:
        return self.attachment.file_name

    @property
    def is_photo(self) -> bool:
        return self.attachment.mime.startswith("image/")

    @property
    def has_figures(self) -> bool:
        return bool(self.tables) or any(item.kind for item in self.labelled_amounts)

    @property
    def months(self) -> MonthRange | None:
        return MonthRange(get_month_of(self.days[0]), get_month_of(self.days[1])) if self.days else None


def build_documents(
    attachment: Attachment, pages: list[DocumentPage], names: NameIndex, currency: str
) -> list[Document]:
    """Return one document, or one for each invoice of a file whose invoices start on separate pages."""
    excerpts = [_build_document(attachment, group, names, currency) for group in _group_by_invoice(pages)]
    if excerpts and all(
        excerpt.invoice_number and any(item.kind is AmountKind.TOTAL for item in excerpt.labelled_amounts)
        for excerpt in excerpts
    ):
        return [replace(excerpt, is_excerpt=True) for excerpt in excerpts]
    return [_build_document(attachment, pages, names, currency)]


def _group_by_invoice(pages: list[DocumentPage]) -> list[list[DocumentPage]]:
    """A page without an invoice number continues the previous invoice. Return no groups for only one."""
    groups: dict[str | None, list[DocumentPage]] = {}
    number = None
    for page in pages:
        if match := _INVOICE_NUMBER.search(page.text):
            number = match[1]
        groups.setdefault(number, []).append(page)
    return list(groups.values()) if len(groups) > 1 and None not in groups else []


def _build_document(
    attachment: Attachment, pages: list[DocumentPage], names: NameIndex, currency: str
) -> Document:
    cells = [cell for page in pages for row in page.rows[:_MAX_SAMPLE_ROW_COUNT] for cell in row]
    date_parser = DateParser.detect(filter(is_date, cells))
    amount_parser = _detect_amount_parser(cells)
    tables, lines = split_tables(pages, amount_parser, date_parser)
    heading = "\n".join(" ".join(line.cells) for line in lines[:_MAX_HEADING_LINE_COUNT])
    row_days = sorted(row.day for table in tables for row in table.rows if row.day)
    invoice_numbers = set(_INVOICE_NUMBER.findall("\n".join(" ".join(line.cells) for line in lines)))
    return Document(
        attachment=attachment,
        pages=pages,
        tables=tables,
        labelled_amounts=_list_statement_balances(attachment, pages)
        or list_labelled_amounts(lines, amount_parser),
        heading=heading,
        party_name=_find_party(lines[:_MAX_HEADING_LINE_COUNT], names),
        invoice_number=invoice_numbers.pop() if len(invoice_numbers) == 1 else None,
        days=_find_days(heading, row_days, date_parser),
        foreign_currency=_find_foreign_currency(" ".join(page.text for page in pages), currency),
    )


def list_name_stems(text: str) -> Phrase:
    return tuple(token.stem for token in split_tokens(text) if token.stem not in LEGAL_FORM_STEMS)


def contains_name(stems: Phrase, name: Phrase) -> bool:
    """Whether `name` occurs in `stems`. A bank's narration can cut the last word of a name short."""
    for start in range(len(stems) - len(name) + 1):
        end = start + len(name)
        is_cut_short = len(name) > 1 and end == len(stems) and name[-1].startswith(stems[-1])
        if stems[start : end - 1] == name[:-1] and (stems[end - 1] == name[-1] or is_cut_short):
            return True
    return False


def _detect_amount_parser(cells: list[str]) -> AmountParser:
    try:
        return AmountParser.detect(cell for cell in cells if is_amount(cell) and not is_date(cell))
    except UnreadableValueError:
        # Only numbers such as a quantity of 1.000 were found, and a parser for "," would misread them too.
        return AmountParser(".")


def _list_statement_balances(attachment: Attachment, pages: list[DocumentPage]) -> list[LabelledAmount]:
    """The balances of a statement have been validated against its lines."""
    if attachment.statement is None:
        return []
    return [
        LabelledAmount(kind, kind, amount, page.label)
        for kind, amount, page in (
            (AmountKind.OPENING_BALANCE, attachment.statement.opening_balance, pages[0]),
            (AmountKind.CLOSING_BALANCE, attachment.statement.closing_balance, pages[-1]),
        )
    ]


def _find_party(lines: list[Line], names: NameIndex) -> str | None:
    found_names = set()
    for line in lines:
        stems = list_name_stems(" ".join(line.cells))
        candidates = {name for stem in stems for name in names.parties_by_stem.get(stem, ())}
        found_names |= {name for name in candidates if contains_name(stems, names.party_phrases[name])}
    # An invoice also names the bank to pay into, and a bank can be a party.
    found_names = {name for name in found_names if "bank" not in names.party_phrases[name]}
    return found_names.pop() if len(found_names) == 1 else None


def _find_days(heading: str, row_days: list[date], parser: DateParser) -> tuple[date, date] | None:
    try:
        for first_text, last_text in list_date_ranges(heading):
            first, last = (parser.parse(text) if is_date(text) else None for text in (first_text, last_text))
            if row_days and first and last and first <= row_days[0] and row_days[-1] <= last:
                return first, last
        if row_days:
            return row_days[0], row_days[-1]
        match = _INVOICE_DATE.search(heading)
        day = parser.parse(match[1]) if match else None
    except UnreadableValueError:
        return None
    return (day, day) if day else None


def _find_foreign_currency(text: str, currency: str) -> str | None:
    found = [code for code, marker in _CURRENCY_MARKERS.items() if re.search(marker, text, re.IGNORECASE)]
    is_own = currency in found or currency in text or (currency in _DOLLAR_CURRENCIES and found == ["USD"])
    return found[0] if found and not is_own else None
