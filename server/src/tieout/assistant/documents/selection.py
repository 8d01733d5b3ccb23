"""Selects the rows and figures of a document that a question asks for."""

from dataclasses import dataclass, replace

from tieout.assistant.documents.aggregates import find_extreme_group, group_rows
from tieout.assistant.documents.document import Document, contains_name, list_name_stems
from tieout.assistant.documents.findings import Finding, list_document_findings, list_row_findings, sum_rows
from tieout.assistant.documents.labels import AmountKind
from tieout.assistant.documents.questions import Aggregate, DocumentQuestion
from tieout.assistant.documents.sides import filter_by_side
from tieout.assistant.documents.tables import Row, Table
from tieout.assistant.refusals import ask_to_choose
from tieout.assistant.understanding.names import NameIndex
from tieout.assistant.understanding.vocabulary import Phrase
from tieout.ledger.periods import MonthRange, get_month_of

_BALANCE_KINDS = (AmountKind.OPENING_BALANCE, AmountKind.CLOSING_BALANCE)
# Other names under which a document can show what was asked for.
_ALTERNATIVE_KINDS = {
    AmountKind.TOTAL: (AmountKind.DUE,),
    AmountKind.DUE: (AmountKind.CLOSING_BALANCE, AmountKind.TOTAL),
    AmountKind.CLOSING_BALANCE: (AmountKind.DUE,),
}


@dataclass(frozen=True, slots=True)
class Selection:
    document: Document
    table: Table | None
    rows: list[Row]
    # What was asked for, in the order of the question. Without a named figure, all of them.
    findings: list[Finding]
    missing_kinds: tuple[AmountKind, ...] = ()
    party_name: str | None = None
    # The words that selected the rows, other than a party of the books.
    row_filter: str | None = None
    months: MonthRange | None = None
    # The answer to "how many".
    count: int | None = None


def select_figures(document: Document, question: DocumentQuestion, names: NameIndex) -> list[Selection]:
    """Return a selection for each table in which every word of the question fits something."""
    if document.foreign_currency or len(question.ranges) > 1:
        return []
    party_name = _resolve_party(document, question, names)
    is_summary = bool(document.labelled_amounts) and not any(
        row.day for table in document.tables for row in table.rows
    )
    tables: list[Table | None] = [*document.tables] or [None]
    if is_summary and len({table.page_label for table in document.tables if "sheet" in table.page_label}) < 2:
        # The tables of an invoice describe the same supply.
        tables = tables[:1]
    selections = (_select_in_table(document, table, question, party_name, names) for table in tables)
    return [selection for selection in selections if selection is not None]


def _resolve_party(document: Document, question: DocumentQuestion, names: NameIndex) -> str | None:
    candidates = list(question.party_candidates)
    if not candidates or document.party_name in candidates:
        return document.party_name
    rows = [row for table in document.tables for row in table.rows]
    if len(candidates) > 1:
        present_names = [name for name in candidates if _filter_rows(rows, names.party_phrases[name])]
        if len(present_names) != 1:
            raise ask_to_choose((), present_names or candidates)
        return present_names[0]
    return candidates[0]


def _select_in_table(
    document: Document,
    table: Table | None,
    question: DocumentQuestion,
    party_name: str | None,
    names: NameIndex,
) -> Selection | None:
    rows = table.rows if table else []
    is_other_party = party_name is not None and party_name != document.party_name
    if party_name is not None and is_other_party:
        rows = _filter_rows(rows, names.party_phrases[party_name])
    months = question.ranges[0] if question.ranges else None
    is_narrower = months is not None and not _covers(months, document.months)
    if months is not None and is_narrower:
        rows = [row for row in rows if row.day and months.first <= get_month_of(row.day) <= months.last]

    headings, stems = _split_stems(document, table, question.other_stems)
    if (
        stems
        and not is_other_party
        and not is_narrower
        and (label_findings := _match_labels(document, stems))
    ):
        is_plain = set(question.kinds) <= {AmountKind.TOTAL}
        return Selection(document, table, [], label_findings) if is_plain else None
    if stems and table:
        rows = _filter_by_words(table, rows, stems)
    side_rows = filter_by_side(table, rows, question) if table else rows

    is_filtered = is_other_party or is_narrower or bool(stems) or len(side_rows) < len(rows)
    rows = side_rows
    if (is_filtered or question.aggregate is not Aggregate.SUM) and not rows:
        return None
    if table and (is_filtered or question.aggregate is not Aggregate.SUM):
        findings = list_row_findings(table, rows)
    else:
        findings = list_document_findings(document, table)
    selected, missing_kinds = _select_findings(findings, question.kinds, headings)
    selection = Selection(
        document, table, rows, selected, missing_kinds, party_name, " ".join(stems) or None, months
    )
    return _apply_aggregate(selection, question)


def _split_stems(document: Document, table: Table | None, stems: Phrase) -> tuple[list[str], Phrase]:
    """Return the column headings that `stems` name, and the stems that are left to select rows."""
    if table and table.page_label.startswith('sheet "'):
        stems = tuple(stem for stem in stems if stem not in list_name_stems(table.page_label))
    headings = _match_headings(table, stems)
    stems = tuple(stem for stem in stems if not any(stem in list_name_stems(item) for item in headings))
    if headings or stems == ("charge",):
        # "Freight charges" can be headed "Freight".
        stems = tuple(stem for stem in stems if stem != "charge")
    # The invoice's number and the issuer's name stand for the whole document.
    if stems and list_name_stems(document.invoice_number or "")[-len(stems) :] == stems:
        return headings, ()
    title_lines = document.heading.splitlines()[:2]
    is_issuer = any(list_name_stems(line)[: len(stems)] == stems for line in title_lines)
    if stems and is_issuer and not _match_labels(document, stems):
        return headings, stems if table and _filter_rows(table.rows, stems) else ()
    return headings, stems


def _covers(months: MonthRange, document_months: MonthRange | None) -> bool:
    return (
        document_months is not None
        and months.first <= document_months.first
        and document_months.last <= months.last
    )


def _filter_rows(rows: list[Row], name: Phrase) -> list[Row]:
    texts = {text for row in rows for text in row.texts}
    matching_texts = {text for text in texts if contains_name(list_name_stems(text), name)}
    return [row for row in rows if not matching_texts.isdisjoint(row.texts)]


def _filter_by_words(table: Table, rows: list[Row], stems: Phrase) -> list[Row]:
    """Ask back when the words are part of several names."""
    matching_rows = _filter_rows(rows, stems)
    texts = {
        text for row in matching_rows for text in row.texts if contains_name(list_name_stems(text), stems)
    }
    names = {list_name_stems(text): text for text in texts}
    if table.has_party_column and len(names) > 1:
        if stems not in names:
            raise ask_to_choose((), sorted(names.values()))
        return [row for row in matching_rows if stems in map(list_name_stems, row.texts)]
    return matching_rows


def _match_headings(table: Table | None, stems: Phrase) -> list[str]:
    """Return the headings of the columns that have the most of `stems`."""
    columns = table.list_columns() if table else []
    scores = {column.heading: len(set(list_name_stems(column.heading)) & set(stems)) for column in columns}
    best_score = max(scores.values(), default=0)
    return [heading for heading, score in scores.items() if score == best_score > 0]


def _match_labels(document: Document, stems: Phrase) -> list[Finding]:
    return [
        Finding(item.label, None, {item.page_label: item.amount})
        for item in document.labelled_amounts
        # A number without decimals beside any other label is more often a code than an amount.
        if item.amount.as_tuple().exponent != 0 and contains_name(list_name_stems(item.label), stems)
    ]


def _select_findings(
    findings: list[Finding], kinds: tuple[AmountKind, ...], headings: list[str]
) -> tuple[list[Finding], tuple[AmountKind, ...]]:
    if headings:
        return [finding for finding in findings if finding.label in headings], ()
    by_kind = {finding.kind: finding for finding in findings}
    # A total or a payment can be in columns of any name, such as Debit and Credit.
    is_general = kinds in ((AmountKind.TOTAL,), (AmountKind.PAID,))
    has_sides = AmountKind.DEBIT in by_kind or kinds == (AmountKind.TOTAL,)
    if not kinds or (is_general and has_sides and by_kind.keys().isdisjoint({*kinds, AmountKind.DUE})):
        if kinds and AmountKind.DEBIT in by_kind:
            findings = [finding for finding in findings if finding.kind not in _BALANCE_KINDS]
        return [finding for finding in findings if finding.amount or finding.doubt] or findings, ()
    matches = {
        kind: next(
            (by_kind[key] for key in (kind, *_ALTERNATIVE_KINDS.get(kind, ())) if key in by_kind), None
        )
        for kind in kinds
    }
    missing_kinds = tuple(kind for kind, finding in matches.items() if finding is None)
    return [finding for finding in matches.values() if finding is not None], missing_kinds


def _apply_aggregate(selection: Selection, question: DocumentQuestion) -> Selection | None:
    """Count the rows or parties of `selection`, or narrow it to the largest or smallest of them."""
    if question.aggregate is Aggregate.SUM or selection.table is None or not selection.findings:
        return selection
    totals = [item for item in selection.findings if item.kind is AmountKind.TOTAL and not question.kinds]
    finding = (totals or selection.findings)[0]
    groups = group_rows(selection.table, selection.rows, question)
    if question.aggregate is Aggregate.COUNT:
        # "How many withdrawals" counts only the rows that have one.
        count = sum(not question.kinds or bool(sum_rows(finding, group.rows).amount) for group in groups)
        return replace(selection, count=count) if groups else None
    group = find_extreme_group(groups, finding, question.aggregate)
    if group is None:
        return None
    return replace(
        selection, rows=group.rows, findings=[sum_rows(finding, group.rows)], row_filter=group.name
    )
