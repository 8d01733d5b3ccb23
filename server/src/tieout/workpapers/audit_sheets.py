"""The sheets of the audit export's workbook."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tieout.attachments.models import Attachment
from tieout.database import get_current_time
from tieout.ledger.context import LedgerContext
from tieout.ledger.money import ZERO
from tieout.ledger.periods import format_month
from tieout.matching.items import (
    Item,
    calculate_unexplained_amount,
    load_items_by_group,
    summarize_items,
    summarize_open_items,
)
from tieout.matching.models import ClearedBy
from tieout.matching.presentation import ITEM_KIND_LABELS
from tieout.reconciliations.models import Reconciliation, ReconciliationEvent, ReconciliationNote
from tieout.workpapers.audit_variances import EXPLANATION_SCOPE, iterate_variance_rows
from tieout.workpapers.spreadsheet import Cell, Column, SpreadsheetWriter

_Rows = Iterator[Sequence[Cell]]

_GROUP_COLUMNS: list[Column] = [("Code", 10), ("GL group", 32)]
_AMOUNT_WIDTH = 19
_ITEM_STATES = {
    None: "Open",
    ClearedBy.STATEMENT: "Cleared by statement",
    ClearedBy.MAKER: "Cleared by maker",
}


@dataclass(frozen=True, slots=True)
class EvidenceFile:
    reconciliation: Reconciliation
    attachment: Attachment
    # None when the file is missing from the storage.
    archive_path: str | None


def write_audit_sheets(
    writer: SpreadsheetWriter,
    session: Session,
    context: LedgerContext,
    reconciliations: Sequence[Reconciliation],
    evidence_files: list[EvidenceFile],
) -> None:
    items = load_items_by_group(session, context, [row.gl_group_id for row in reconciliations])
    _add_balances(writer, reconciliations, items)
    _add_items(writer, reconciliations, items)
    _add_notes(writer, session, reconciliations)
    _add_sign_offs(writer, session, reconciliations)
    _add_variances(writer, session, context, reconciliations)
    _add_evidence(writer, evidence_files)
    fiscal_year = context.calendar.format_fiscal_year(context.calendar.get_fiscal_year(context.month))
    facts: list[Sequence[Cell]] = [
        ("Company", context.company.name),
        ("Period", f"{format_month(context.month)} · {fiscal_year}"),
        ("Currency", context.company.currency),
        ("Exported (UTC)", get_current_time()),
        ("Explanations", EXPLANATION_SCOPE),
        (
            "Signs",
            "Assets and expenses are debit-positive. Liabilities, equity and income are credit-positive.",
        ),
    ]
    writer.add_sheet("About", [("Field", 18), ("Value", 80)], facts)


def _list_amount_columns(*headings: str) -> list[Column]:
    return [(heading, _AMOUNT_WIDTH) for heading in headings]


def _list_group_cells(reconciliation: Reconciliation) -> list[Cell]:
    return [reconciliation.gl_group.code, reconciliation.gl_group.name]


def _format_label(value: str) -> str:
    return value.replace("_", " ").capitalize()


def _add_balances(
    writer: SpreadsheetWriter, reconciliations: Sequence[Reconciliation], items: dict[UUID, list[Item]]
) -> None:
    def iterate_rows() -> _Rows:
        for reconciliation in reconciliations:
            group_items = items[reconciliation.gl_group_id]
            open_items = summarize_open_items(group_items, reconciliation)
            yield [
                *_list_group_cells(reconciliation),
                _format_label(reconciliation.gl_group.category),
                _format_label(reconciliation.status),
                reconciliation.ledger_balance,
                reconciliation.supporting_balance,
                reconciliation.difference,
                sum((item.amount for item in open_items), ZERO),
                calculate_unexplained_amount(reconciliation.difference, open_items),
                reconciliation.maker.display_name if reconciliation.maker else None,
                reconciliation.checker.display_name if reconciliation.checker else None,
            ]

    amount_columns = _list_amount_columns(
        "Ledger balance", "Supporting balance", "Difference", "Open items", "Unexplained"
    )
    columns = [
        *_GROUP_COLUMNS,
        ("Category", 11),
        ("Status", 13),
        *amount_columns,
        ("Maker", 22),
        ("Checker", 22),
    ]
    writer.add_sheet("Balances", columns, iterate_rows())


def _add_items(
    writer: SpreadsheetWriter, reconciliations: Sequence[Reconciliation], items: dict[UUID, list[Item]]
) -> None:
    def iterate_rows() -> _Rows:
        for reconciliation in reconciliations:
            group_items = items[reconciliation.gl_group_id]
            for item, summary in zip(group_items, summarize_items(group_items, reconciliation), strict=True):
                yield [
                    *_list_group_cells(reconciliation),
                    _ITEM_STATES[item.cleared_by],
                    ITEM_KIND_LABELS[summary.kind],
                    summary.date,
                    summary.description,
                    summary.party,
                    summary.reference,
                    summary.amount,
                    summary.age_days,
                    format_month(item.origin_month),
                ]

    columns = [*_GROUP_COLUMNS, ("State", 20), ("Kind", 32), ("Date", 13), ("Description", 44), ("Party", 28)]
    columns += [("Reference", 20), ("Amount", _AMOUNT_WIDTH), ("Age in days", 12), ("First listed", 13)]
    writer.add_sheet("Reconciling items", columns, iterate_rows())


def _add_notes(
    writer: SpreadsheetWriter, session: Session, reconciliations: Sequence[Reconciliation]
) -> None:
    group_cells = {row.id: _list_group_cells(row) for row in reconciliations}
    query = select(ReconciliationNote).where(ReconciliationNote.reconciliation_id.in_(group_cells))
    rows = (
        [
            *group_cells[note.reconciliation_id],
            note.created_at,
            note.author.display_name,
            note.explained_difference,
            note.body,
        ]
        for note in session.scalars(query.order_by(ReconciliationNote.created_at))
    )
    columns = [
        *_GROUP_COLUMNS,
        ("Time (UTC)", 18),
        ("Author", 22),
        ("Difference explained", 20),
        ("Note", 80),
    ]
    writer.add_sheet("Notes", columns, rows)


def _add_sign_offs(
    writer: SpreadsheetWriter, session: Session, reconciliations: Sequence[Reconciliation]
) -> None:
    group_cells = {row.id: _list_group_cells(row) for row in reconciliations}
    query = select(ReconciliationEvent).where(ReconciliationEvent.reconciliation_id.in_(group_cells))
    rows = (
        [
            *group_cells[event.reconciliation_id],
            event.at,
            _format_label(event.kind),
            event.actor.display_name if event.actor else "Import",
            event.actor.email if event.actor else None,
            _format_label(event.to_status),
            event.ledger_balance,
            event.supporting_balance,
            event.previous_balance,
            event.note,
        ]
        for event in session.scalars(query.order_by(ReconciliationEvent.id))
    )
    columns = [
        *_GROUP_COLUMNS,
        ("Time (UTC)", 18),
        ("Event", 27),
        ("By", 22),
        ("Email", 28),
        ("New status", 13),
    ]
    columns += [
        *_list_amount_columns("Ledger balance", "Supporting balance", "Replaced balance"),
        ("Reason", 50),
    ]
    writer.add_sheet("Sign-offs", columns, rows)


def _add_variances(
    writer: SpreadsheetWriter,
    session: Session,
    context: LedgerContext,
    reconciliations: Sequence[Reconciliation],
) -> None:
    columns = [*_GROUP_COLUMNS, ("Mode", 8), ("Current range", 20), ("Prior range", 20)]
    columns += [*_list_amount_columns("Current", "Prior", "Change"), ("Change %", 11), ("Explanation", 90)]
    gl_groups = [reconciliation.gl_group for reconciliation in reconciliations]
    writer.add_sheet("Variances", columns, iterate_variance_rows(session, context, gl_groups))


def _add_evidence(writer: SpreadsheetWriter, evidence_files: list[EvidenceFile]) -> None:
    rows = (
        [
            *_list_group_cells(file.reconciliation),
            file.attachment.file_name,
            file.archive_path or "Missing from the server’s storage",
            file.attachment.uploaded_by.display_name,
            file.attachment.created_at,
            file.attachment.size_bytes,
            file.attachment.sha256,
        ]
        for file in evidence_files
    )
    columns = [*_GROUP_COLUMNS, ("File", 36), ("Path in this archive", 60), ("Attached by", 22)]
    writer.add_sheet(
        "Evidence", [*columns, ("Time (UTC)", 18), ("Bytes", 11), ("SHA-256 at upload", 68)], rows
    )
