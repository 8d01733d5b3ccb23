"""Writes an answer from the selected figures of documents, with the books' figures beside them."""

from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal

from tieout.assistant.answers.writer import (
    MAX_TABLE_ROW_COUNT,
    AnswerWriter,
    build_figure,
    build_table,
    count_nouns,
)
from tieout.assistant.documents.book_figures import BookFigure, find_book_figure
from tieout.assistant.documents.document import Document
from tieout.assistant.documents.findings import Finding, sum_rows
from tieout.assistant.documents.labels import GST_COMPONENTS, AmountKind
from tieout.assistant.documents.questions import Aggregate, DocumentQuestion
from tieout.assistant.documents.selection import Selection
from tieout.assistant.schemas import AnswerTable, AttachmentCitation, Figure, MessageContent, Outcome
from tieout.ledger.metrics.results import FigureUnit, MetricUnavailableError, Source, join_words
from tieout.ledger.money import ZERO, round_half_up
from tieout.ledger.periods import format_month_range

_MAX_LISTED_ROW_COUNT = 50
_MAX_SELECTION_COUNT = 12


@dataclass(slots=True)
class _Draft:
    sentences: list[str] = field(default_factory=list)
    notes: list[str] = field(default_factory=list)
    document_figures: list[Figure] = field(default_factory=list)
    book_figures: list[Figure] = field(default_factory=list)
    differences: list[Figure] = field(default_factory=list)
    sources: list[Source] = field(default_factory=list)
    citations: list[AttachmentCitation] = field(default_factory=list)


def build_citation(document: Document, page_label: str, amount: Decimal | None) -> AttachmentCitation:
    location, _, name = page_label.partition(" ")
    return AttachmentCitation(
        attachment_id=document.attachment.id,
        file_name=document.name,
        mime=document.attachment.mime,
        page=int(name) if location == "page" else None,
        sheet=name[1:-1] if name.startswith('"') else None,
        amount=None if amount is None else round_half_up(amount),
    )


def write_answer(
    writer: AnswerWriter, question: DocumentQuestion, selections: list[Selection]
) -> MessageContent:
    if counts := [(selection, selection.count) for selection in selections if selection.count is not None]:
        return _write_counts(writer, counts, question.is_per_party)
    draft = _Draft()
    is_specific = bool(question.kinds or question.other_stems) or question.aggregate is not Aggregate.SUM
    is_about_books = question.is_comparison or question.is_first_person or bool(question.party_candidates)
    for selection in selections[:_MAX_SELECTION_COUNT]:
        _describe_selection(writer, draft, selection, has_siblings=len(selections) > 1)
        if is_specific or question.is_comparison:
            _compare_with_books(writer, draft, selection, should_explain_absence=is_about_books)

    figures = [*_sum_documents(writer, draft, selections), *draft.document_figures]
    if is_about_books and not question.has_document_reference and len(selections) == 1:
        figures = [*draft.book_figures, *figures]
    else:
        figures += draft.book_figures
    is_single = len(draft.document_figures) == 1 or (bool(figures) and figures[0].label.startswith("All "))
    content = writer.build_answer(
        [*draft.sentences, *draft.notes],
        [*figures, *draft.differences],
        draft.sources,
        headline=figures[0] if is_single else None,
        table=_build_row_table(question, selections)
        or (build_table("Figures", figures) if len(figures) > 2 else None),
    )
    content.attachment_citations = draft.citations
    content.outcome = Outcome.ANSWERED if figures else Outcome.NO_DATA
    content.suggestions = _list_suggestions(question, selections[0], is_compared=bool(draft.book_figures))
    return content


def _name_figure(finding: Finding) -> str:
    if finding.kind is None:
        return f"“{finding.label}”"
    return finding.kind if finding.kind.isupper() else finding.kind.lower()


def _name_selection(selection: Selection, has_siblings: bool) -> str:
    table = selection.table
    if selection.document.is_excerpt:
        return f"{selection.document.name}, {selection.document.pages[0].label}"
    is_sheet = has_siblings and table is not None and table.page_label.startswith('sheet "')
    return f"{selection.document.name}, {table.page_label}" if table and is_sheet else selection.document.name


def _describe_scope(selection: Selection) -> str:
    document = selection.document
    words = []
    if document.invoice_number:
        words.append(f"on invoice {document.invoice_number}")
    elif selection.rows and selection.findings[0].column_indexes:
        words.append(f"in {count_nouns(len(selection.rows), 'row')}")
    if selection.row_filter:
        words.append(f"with “{selection.row_filter}”")
    if selection.party_name:
        words.append(f"for {selection.party_name}")
    if selection.months and not document.invoice_number:
        words.append(f"in {format_month_range(selection.months)}")
    elif document.days and not selection.row_filter:
        first, last = map(_format_day, document.days)
        words.append(f"dated {first}" if first == last else f"from {first} to {last}")
    return "".join(f" {word}" for word in words)


def _describe_selection(
    writer: AnswerWriter, draft: _Draft, selection: Selection, has_siblings: bool
) -> None:
    name = _name_selection(selection, has_siblings)
    phrases = []
    for finding in selection.findings:
        if finding.doubt:
            draft.sentences.append(f"I cannot give the {_name_figure(finding)} of {name}: {finding.doubt}.")
            continue
        parts = f" ({' plus '.join(finding.parts)})" if finding.parts and len(selection.findings) == 1 else ""
        phrases.append(f"{_name_figure(finding)} of {writer.format_value(finding.amount)}{parts}")
        draft.document_figures.append(build_figure(f"{finding.label} · {name}", finding.amount))
        draft.citations += [
            build_citation(selection.document, page_label, amount)
            for page_label, amount in finding.page_amounts.items()
        ]
    if phrases:
        draft.sentences.append(f"{name} shows {join_words(phrases)}{_describe_scope(selection)}.")
    if selection.missing_kinds:
        draft.sentences.append(
            f"{name} shows no figure for {join_words(list(selection.missing_kinds), 'or')}."
        )


def _compare_with_books(
    writer: AnswerWriter, draft: _Draft, selection: Selection, should_explain_absence: bool
) -> None:
    findings = [finding for finding in selection.findings if not finding.doubt]
    if any(finding.kind is AmountKind.GST for finding in findings):
        findings = [finding for finding in findings if finding.kind not in GST_COMPONENTS]
    reason = ""
    pairs = []
    for finding in findings:
        try:
            pairs.append((finding, find_book_figure(writer, selection, finding.kind)))
        except MetricUnavailableError as error:
            reason = error.message
    if findings and not pairs:
        draft.notes.append("This comes from the attachment only, not from the books.")
        draft.notes += [reason] if should_explain_absence else []

    agreed_pairs = [pair for pair in pairs if _calculate_difference(*pair) == 0]
    if len(agreed_pairs) > 1:
        draft.sentences.append(
            f"The books agree on {join_words([_name_figure(item) for item, _ in agreed_pairs])}."
        )
    for finding, book_figure in pairs:
        value = book_figure.value
        difference = _calculate_difference(finding, book_figure)
        statement = f"{writer.format_value(value.value)} {book_figure.description}"
        if difference:
            gap = f"{writer.format_value(abs(difference))} {'more' if difference > 0 else 'less'}"
            draft.sentences.append(f"The books show {statement}, which is {gap}.")
            draft.differences.append(build_figure(f"Difference in {_name_figure(finding)}", difference))
        elif len(agreed_pairs) == 1:
            draft.sentences.append(f"The books agree: {statement}.")
        draft.book_figures.append(build_figure(book_figure.label, value.value))
        draft.sources += value.sources
        draft.notes += value.notes


def _calculate_difference(finding: Finding, book_figure: BookFigure) -> Decimal:
    return round_half_up(book_figure.value.value) - round_half_up(finding.amount)


def _sum_documents(writer: AnswerWriter, draft: _Draft, selections: list[Selection]) -> list[Figure]:
    """Add up one figure of several invoices. Other files can overlap, so they are only listed."""
    numbers = {selection.document.invoice_number for selection in selections} - {None}
    findings = [finding for selection in selections for finding in selection.findings if not finding.doubt]
    kinds = {finding.kind for finding in findings}
    if not 1 < len(selections) == len(numbers) == len(findings) or len(kinds) > 1:
        return []
    total = sum((finding.amount for finding in findings), ZERO)
    draft.sentences.insert(0, f"The {len(selections)} invoices come to {writer.format_value(total)}.")
    return [build_figure(f"All {len(selections)} invoices · {findings[0].label}", total)]


def _build_row_table(question: DocumentQuestion, selections: list[Selection]) -> AnswerTable | None:
    selection = selections[0]
    findings = [finding for finding in selection.findings if finding.column_indexes and not finding.doubt]
    is_filtered = selection.table is not None and len(selection.rows) < len(selection.table.rows)
    is_listed = question.is_row_request or (is_filtered and len(selection.rows) <= MAX_TABLE_ROW_COUNT)
    if len(selections) > 1 or not findings or not is_listed:
        return None
    finding = next((item for item in findings if item.kind is AmountKind.TOTAL), None) or max(
        findings, key=lambda item: abs(item.amount)
    )
    row_amounts = [(sum_rows(finding, [row]).amount, row) for row in selection.rows[:_MAX_LISTED_ROW_COUNT]]
    is_cut = len(row_amounts) < len(selection.rows)
    return build_table(
        f"{finding.label}, first {len(row_amounts)} rows" if is_cut else f"{finding.label} by row",
        [build_figure(" · ".join(row.texts[:3]) or "Row", amount) for amount, row in row_amounts],
        [_format_day(row.day) if row.day else "" for _, row in row_amounts],
    )


def _write_counts(
    writer: AnswerWriter, counts: list[tuple[Selection, int]], is_per_party: bool
) -> MessageContent:
    label, singular, plural = ("Parties", "party", "parties") if is_per_party else ("Rows", "such row", None)
    sentences, figures = [], []
    for selection, count in counts:
        name = _name_selection(selection, has_siblings=len(counts) > 1)
        sentences.append(f"{name} has {count_nouns(count, singular, plural)}.")
        figures.append(build_figure(f"{label} · {name}", Decimal(count), FigureUnit.COUNT))
    content = writer.build_answer(sentences, figures, [], headline=figures[0] if len(figures) == 1 else None)
    content.attachment_citations = [
        build_citation(selection.document, selection.rows[0].page_label, None) for selection, _ in counts
    ]
    return content


def _list_suggestions(question: DocumentQuestion, selection: Selection, is_compared: bool) -> list[str]:
    suggestions = []
    if (
        not is_compared
        and not question.is_comparison
        and (selection.party_name or selection.document.attachment.statement)
    ):
        suggestions.append("Does it agree with the books?")
    if question.kinds or question.is_comparison:
        suggestions.append("Summarise the file")
    if selection.party_name:
        suggestions.append(f"What is the balance of {selection.party_name}?")
    return suggestions


def _format_day(day: date) -> str:
    return f"{day.day} {day:%b %Y}"
