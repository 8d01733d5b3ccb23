"""Decides how the attachments of a conversation answer a question."""

import re
from dataclasses import replace

from tieout.assistant.answers.writer import AnswerWriter, build_figure, count_nouns
from tieout.assistant.documents.document import Document, build_documents, list_name_stems
from tieout.assistant.documents.invoice_numbers import correct_invoice_number
from tieout.assistant.documents.labels import AmountKind, normalize_text
from tieout.assistant.documents.passages import Passage, find_passage, quote_opening
from tieout.assistant.documents.questions import Aggregate, DocumentQuestion, parse_document_question
from tieout.assistant.documents.rates import answer_rates
from tieout.assistant.documents.selection import select_figures
from tieout.assistant.documents.wording import build_citation, write_answer
from tieout.assistant.query import Operation, Query
from tieout.assistant.refusals import UnanswerableError
from tieout.assistant.schemas import MessageContent, Outcome
from tieout.assistant.understanding.names import get_name_index
from tieout.assistant.understanding.terms import get_stem
from tieout.assistant.understanding.time_phrases import Clock
from tieout.attachments.models import Attachment
from tieout.attachments.queries import load_pages
from tieout.ledger.metrics.results import FigureUnit, join_words
from tieout.ledger.metrics.snapshot import LedgerReader
from tieout.ledger.periods import MonthRange

# The vocabulary of a long document is taken from its start.
_MAX_VOCABULARY_TEXT_LENGTH = 200_000
_PERCENTAGE = re.compile(r"%|per ?cent", re.IGNORECASE)


def load_documents(ledger: LedgerReader, attachments: list[Attachment]) -> list[Document]:
    """Leave out the attachments that could not be read."""
    names = get_name_index(ledger)
    return [
        correct_invoice_number(ledger, document)
        for attachment in attachments
        if (pages := load_pages(ledger.session, attachment.id))
        for document in build_documents(attachment, pages, names, ledger.company.currency)
    ]


def describe_unreadable(attachments: list[Attachment]) -> list[str]:
    return [
        f"I could not read {attachment.file_name}. {attachment.extraction_error}"
        for attachment in attachments
        if attachment.extraction_error
    ]


def read_question(writer: AnswerWriter, text: str, documents: list[Document]) -> DocumentQuestion:
    document_stems = {
        get_stem(word)
        for document in documents
        for page in document.pages
        for word in normalize_text(page.text[:_MAX_VOCABULARY_TEXT_LENGTH]).split()
    }
    clock = Clock(writer.ledger.snapshot.history.calendar, writer.month)
    return parse_document_question(text, get_name_index(writer.ledger), clock, document_stems)


def answer_from_figures(
    writer: AnswerWriter, question: DocumentQuestion, documents: list[Document]
) -> MessageContent | None:
    """Return None when no document has figures for the whole question."""
    if question.is_rate_request:
        return answer_rates(writer, question, documents)
    names = get_name_index(writer.ledger)
    selections = [
        selection
        for document in documents
        for selection in select_figures(document, question, names)
        if selection.findings
        or (selection.missing_kinds and question.is_about_document and document.has_figures)
    ]
    if any(selection.findings for selection in selections):
        selections = [selection for selection in selections if selection.findings]
    if not selections:
        return None
    content = write_answer(writer, question, selections)
    used_ids = {selection.document.attachment.id for selection in selections}
    if unused_names := [document.name for document in documents if document.attachment.id not in used_ids]:
        content.text += f" I found no such figure in {join_words(unused_names, 'or')}."
    return content


def answer_from_text(question: DocumentQuestion, text: str, documents: list[Document]) -> MessageContent:
    """Quote the passage that the question is about, or the opening of each document for a summary."""
    is_summary = not (question.kinds or question.other_stems or question.party_candidates or question.ranges)
    if is_summary and question.aggregate is Aggregate.SUM:
        openings = [quote_opening(document) for document in documents]
        sentences = [
            f"{item.document.name} has {count_nouns(len(item.document.pages), item.page_label.split()[0])}"
            f" and no figures that I can use. It begins: “{item.text}”"
            for item in openings
        ]
        return _build_quotation(sentences, openings)
    kind_stems = list_name_stems(" ".join(question.kinds))
    keywords = question.keywords or question.other_stems or kind_stems
    if question.is_rate_request:
        # The word "rate" alone would find a table's header.
        keywords = (*kind_stems, *question.other_stems)
    # One row of a table must not pass for a sum of rows, so a question for a figure needs an exact line.
    has_tables = any(document.tables for document in documents)
    passage = None
    if not (has_tables and (question.ranges or question.aggregate is not Aggregate.SUM)):
        context_words = tuple(normalize_text(text).split())
        passage = find_passage(
            documents, keywords, context_words, needs_all_keywords=has_tables and bool(question.kinds)
        )
    if passage is None or (question.is_rate_request and not _PERCENTAGE.search(passage.text)):
        names = join_words([document.name for document in documents], "or")
        raise UnanswerableError(Outcome.NO_DATA, f"I could not find that in {names}.", ["Summarise the file"])
    return _build_quotation([f"{passage.document.name} says: “{passage.text}”"], [passage])


def name_issuers(documents: list[Document]) -> MessageContent:
    """Quote the first lines of a document that names no vendor or customer of the books."""
    openings = [quote_opening(document) for document in documents]
    sentences = [
        f"{item.document.name} names {item.document.party_name}."
        if item.document.party_name
        else f"{item.document.name} names no vendor of the books. It begins: “{item.text}”"
        for item in openings
    ]
    return _build_quotation(sentences, openings)


def apply_document_range(query: Query, documents: list[Document]) -> Query:
    """Use the documents' range for a question that names none."""
    ranges = [months for document in documents if (months := document.months)]
    if (
        query.ranges
        or not ranges
        or query.operation not in (Operation.VALUE, Operation.SUM, Operation.RANK, Operation.ENTRIES)
    ):
        return query
    months = MonthRange(min(item.first for item in ranges), max(item.last for item in ranges))
    return replace(query, ranges=(months,))


def add_document_figure(
    writer: AnswerWriter,
    content: MessageContent,
    query: Query,
    question: DocumentQuestion,
    documents: list[Document],
) -> None:
    """Set a document's figure beside the books' answer, when one row or label has the measure's name."""
    headline = content.headline
    names = join_words([document.name for document in documents], "or")
    findings = []
    if headline and headline.unit is FigureUnit.CURRENCY and query.operation is Operation.VALUE:
        by_name = replace(
            question,
            kinds=(AmountKind.TOTAL,),
            party_candidates=(),
            other_stems=list_name_stems(query.measures[0].label),
        )
        findings = [
            (document, finding)
            for document in documents
            for selection in select_figures(
                document,
                replace(by_name, ranges=by_name.ranges if document.months else ()),
                get_name_index(writer.ledger),
            )
            for finding in selection.findings
        ]
    if headline is None or len(findings) != 1 or findings[0][1].doubt:
        content.text += f" This comes from the books only: I found no matching figure in {names}."
        return
    document, finding = findings[0]
    difference = headline.value - finding.amount
    gap = f"{writer.format_value(abs(difference))} {'less' if difference > 0 else 'more'}"
    verdict = f"which is {gap}" if difference else "which agrees"
    content.text += f" {document.name} shows {writer.format_value(finding.amount)}, {verdict}."
    content.figures.append(build_figure(f"{query.measures[0].label} · {document.name}", finding.amount))
    content.attachment_citations = [
        build_citation(document, page_label, amount) for page_label, amount in finding.page_amounts.items()
    ]


def _build_quotation(sentences: list[str], passages: list[Passage]) -> MessageContent:
    notes = [
        f"Its amounts are in {currency}, so I quote them and do not compare them with the books."
        for currency in {passage.document.foreign_currency for passage in passages}
        if currency
    ]
    return MessageContent(
        text=" ".join([*sentences, *notes]),
        outcome=Outcome.ANSWERED,
        attachment_citations=[build_citation(item.document, item.page_label, None) for item in passages],
    )
