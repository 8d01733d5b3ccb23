"""The words for an import's kind and range."""

from datetime import date

from tieout.imports.schemas import ImportKind, ImportPreview
from tieout.ledger.periods import MonthRange, format_month, format_month_range, get_month_of

IMPORT_KIND_LABELS = {ImportKind.BALANCES: "Trial balance", ImportKind.ENTRIES: "Ledger entries"}


def format_date_range(kind: ImportKind, first_date: date, last_date: date) -> str:
    if kind is ImportKind.BALANCES:
        return format_month_range(MonthRange(get_month_of(first_date), get_month_of(last_date)))
    return f"{first_date.day} {format_month(first_date)} to {last_date.day} {format_month(last_date)}"


def format_import_range(preview: ImportPreview) -> str:
    if preview.first_date and preview.last_date:
        return format_date_range(preview.kind, preview.first_date, preview.last_date)
    if preview.months:
        return format_date_range(preview.kind, preview.months[0], preview.months[-1])
    return "Not known yet"
