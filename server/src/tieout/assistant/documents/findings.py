"""Works out a document's figures, and refuses those that it cannot confirm."""

from collections import defaultdict
from dataclasses import dataclass, replace
from decimal import Decimal
from itertools import product

from tieout.assistant.documents.document import Document
from tieout.assistant.documents.labelled_amounts import LabelledAmount, group_by_kind, is_close
from tieout.assistant.documents.labels import GST_COMPONENTS, AmountKind
from tieout.assistant.documents.sides import find_sides
from tieout.assistant.documents.tables import Column, Row, Table, sum_column
from tieout.ledger.money import ZERO


@dataclass(frozen=True, slots=True)
class Finding:
    """One figure of a document."""

    label: str
    kind: AmountKind | None
    # The part of the figure on each page or sheet.
    page_amounts: dict[str, Decimal]
    # The labels of the figures that were added up to get it.
    parts: tuple[str, ...] = ()
    # Why it must not be given as an answer, as the end of a sentence.
    doubt: str | None = None
    # The table columns that it is the sum of.
    column_indexes: tuple[int, ...] = ()

    @property
    def amount(self) -> Decimal:
        return sum(self.page_amounts.values(), ZERO)


def list_document_findings(document: Document, table: Table | None) -> list[Finding]:
    """Return the figures of the whole document. A printed amount takes precedence over a column's sum."""
    column_findings = list_row_findings(table, table.rows) if table else []
    groups = group_by_kind(document.labelled_amounts)
    findings = {finding.kind: finding for finding in column_findings if finding.kind and not finding.parts}
    if table and len(groups.get(AmountKind.TOTAL, ())) == 1 and len(groups) == 1 and column_findings:
        # A lone "Total" line belongs to its column.
        return column_findings
    findings |= {kind: _build_labelled_finding(kind, items) for kind, items in groups.items()}
    # A bank's statement names no party, and its balances already have their signs.
    if table and document.party_name:
        _resolve_balance_signs(findings, table)
    _derive_gst(findings)
    _resolve_totals(findings, groups)
    _derive_taxable_value(findings, column_findings)
    _derive_total(findings)
    if document.is_photo:
        _verify_arithmetic(findings, document)
    other_findings = [] if AmountKind.TOTAL in groups else [item for item in column_findings if not item.kind]
    return [*(findings[kind] for kind in AmountKind if kind in findings), *other_findings]


def list_row_findings(table: Table, rows: list[Row]) -> list[Finding]:
    """Return the sum of each column over `rows`."""
    findings: dict[AmountKind, Finding] = {}
    other_findings = []
    columns = table.list_columns()
    kinds = [column.kind for column in columns]
    for column in columns:
        finding = _sum_column(table, rows, column)
        if column.kind is not None and kinds.count(column.kind) == 1:
            findings[column.kind] = finding
        elif column.kind in GST_COMPONENTS and table.headings.count(table.headings[column.index]) == 1:
            # One column for each tax rate.
            previous = findings.get(column.kind)
            findings[column.kind] = _add_findings(column.kind, [previous, finding]) if previous else finding
        else:
            other_findings.append(replace(finding, kind=None))
    _derive_gst(findings)
    _derive_total(findings)
    return [*(findings[kind] for kind in AmountKind if kind in findings), *other_findings]


def sum_rows(finding: Finding, rows: list[Row]) -> Finding:
    """Return `finding` with the sum of its columns over `rows`."""
    page_amounts: dict[str, Decimal] = defaultdict(Decimal)
    for row in rows:
        page_amounts[row.page_label] += sum(row.amounts.get(index, ZERO) for index in finding.column_indexes)
    return replace(finding, page_amounts=page_amounts)


def _sum_column(table: Table, rows: list[Row], column: Column) -> Finding:
    doubt = f"the “{column.heading}” column has an unreadable cell or does not add up to its total"
    finding = Finding(
        column.heading,
        column.kind,
        {},
        doubt=None if table.is_column_reliable(column) else doubt,
        column_indexes=(column.index,),
    )
    return sum_rows(finding, rows)


def _build_labelled_finding(kind: AmountKind, items: list[LabelledAmount]) -> Finding:
    doubt = f"it shows {len(items)} different amounts for it" if len(items) > 1 else None
    return Finding(kind, kind, {items[-1].page_label: items[-1].amount}, doubt=doubt)


def _add_findings(kind: AmountKind, findings: list[Finding]) -> Finding:
    page_amounts: dict[str, Decimal] = defaultdict(Decimal)
    for finding in findings:
        for page_label, amount in finding.page_amounts.items():
            page_amounts[page_label] += amount
    doubt = next((finding.doubt for finding in findings if finding.doubt), None)
    indexes = tuple(index for finding in findings for index in finding.column_indexes)
    return Finding(kind, kind, page_amounts, tuple(finding.label for finding in findings), doubt, indexes)


def _resolve_balance_signs(findings: dict[AmountKind, Finding], table: Table) -> None:
    """Make a statement's balances positive when invoices are unpaid, and negative for an advance.

    Dr and Cr do not tell which, so the signs are those with which the rows lead from one to the other.
    """
    opening, closing = findings.get(AmountKind.OPENING_BALANCE), findings.get(AmountKind.CLOSING_BALANCE)
    if closing is None or (sides := find_sides(table)) is None:
        return
    movement = sum_column(table.rows, sides.invoices) - sum_column(table.rows, sides.payments)
    opening_amount = opening.amount if opening else ZERO
    for opening_sign, closing_sign in product((1, -1), repeat=2):
        if is_close(opening_sign * opening_amount + movement, closing_sign * closing.amount):
            findings[AmountKind.CLOSING_BALANCE] = _apply_sign(closing, closing_sign)
            if opening:
                findings[AmountKind.OPENING_BALANCE] = _apply_sign(opening, opening_sign)
            return


def _apply_sign(finding: Finding, sign: int) -> Finding:
    page_amounts = {page_label: sign * amount for page_label, amount in finding.page_amounts.items()}
    return replace(finding, page_amounts=page_amounts)


def _derive_gst(findings: dict[AmountKind, Finding]) -> None:
    components = [findings[kind] for kind in GST_COMPONENTS if kind in findings]
    if AmountKind.GST in findings or not components:
        return
    gst = _add_findings(AmountKind.GST, components)
    central, state = (findings[kind].amount if kind in findings else ZERO for kind in GST_COMPONENTS[:2])
    # The two halves of GST are equal, so a difference means that one was missed or misread.
    doubt = None if is_close(central, state) else "its CGST and SGST differ"
    findings[AmountKind.GST] = replace(gst, doubt=gst.doubt or doubt)


def _resolve_totals(
    findings: dict[AmountKind, Finding], groups: dict[AmountKind, list[LabelledAmount]]
) -> None:
    """An invoice can print "Total" both before and after tax. Those two amounts differ by its GST."""
    gst = findings.get(AmountKind.GST)
    totals = groups.get(AmountKind.TOTAL, [])
    if len(totals) == 2 and is_close(totals[0].amount, totals[1].amount):
        findings[AmountKind.TOTAL] = _build_labelled_finding(AmountKind.TOTAL, totals[1:])
    if gst is None or gst.doubt or gst.amount == 0:
        return
    pairs = [
        (before, after)
        for before in (*groups.get(AmountKind.TAXABLE, ()), *totals)
        for after in (*totals, *groups.get(AmountKind.DUE, ()))
        if is_close(before.amount + gst.amount, after.amount)
    ]
    if len({before.amount for before, _ in pairs}) == 1:
        before, after = next((pair for pair in reversed(pairs) if pair[1] in totals), pairs[-1])
        findings[AmountKind.TAXABLE] = _build_labelled_finding(AmountKind.TAXABLE, [before])
        findings[AmountKind.TOTAL] = _build_labelled_finding(AmountKind.TOTAL, [after])


def _derive_taxable_value(findings: dict[AmountKind, Finding], column_findings: list[Finding]) -> None:
    """An invoice can leave its subtotal unlabelled. It is the column that adds up to the total less GST."""
    gst, total = findings.get(AmountKind.GST), findings.get(AmountKind.TOTAL)
    if AmountKind.TAXABLE in findings or not gst or not total or gst.doubt or total.doubt:
        return
    for column in column_findings:
        if column.kind is None and is_close(column.amount + gst.amount, total.amount):
            findings[AmountKind.TAXABLE] = replace(
                column, label=AmountKind.TAXABLE, kind=AmountKind.TAXABLE, doubt=None
            )


def _derive_total(findings: dict[AmountKind, Finding]) -> None:
    if AmountKind.TOTAL in findings:
        return
    if AmountKind.TAXABLE in findings and AmountKind.GST in findings:
        parts = [findings[AmountKind.TAXABLE], findings[AmountKind.GST]]
        findings[AmountKind.TOTAL] = _add_findings(AmountKind.TOTAL, parts)


def _verify_arithmetic(findings: dict[AmountKind, Finding], document: Document) -> None:
    """Text recognition can misread a digit. At most one other printed amount may explain a gap."""
    kinds = (AmountKind.TAXABLE, AmountKind.GST, AmountKind.TOTAL)
    if not all(kind in findings for kind in kinds):
        return
    taxable, gst, total = (findings[kind].amount for kind in kinds)
    gap = abs(total - taxable - gst)
    other_amounts = [
        item.amount for item in document.labelled_amounts if item.kind not in (*kinds, *GST_COMPONENTS)
    ]
    if not any(is_close(gap, abs(amount)) for amount in (ZERO, *other_amounts)):
        doubt = "the amounts that I read from the photo do not add up"
        findings.update({kind: replace(finding, doubt=doubt) for kind, finding in findings.items()})
