"""Answers a question about the tax rate that a document prints beside its tax amounts."""

from decimal import Decimal

from tieout.assistant.answers.writer import AnswerWriter, build_figure
from tieout.assistant.documents.document import Document
from tieout.assistant.documents.labelled_amounts import LabelledAmount
from tieout.assistant.documents.labels import AmountKind
from tieout.assistant.documents.questions import DocumentQuestion
from tieout.assistant.documents.wording import build_citation
from tieout.assistant.schemas import MessageContent
from tieout.ledger.metrics.results import FigureUnit, join_words


def answer_rates(
    writer: AnswerWriter, question: DocumentQuestion, documents: list[Document]
) -> MessageContent | None:
    """Return None when no document prints the rate, or the question is about only a part of one."""
    if question.other_stems or question.ranges:
        return None
    sentences, figures, citations = [], [], []
    for document in documents:
        if question.party_candidates and document.party_name not in question.party_candidates:
            continue
        for kind in question.kinds:
            rates = _find_rates(document.labelled_amounts, kind)
            if not rates:
                continue
            sentences.append(f"{document.name} shows {kind} at {join_words(list(rates.values()))}.")
            label = f"{kind} rate · {document.name}"
            figures += [build_figure(label, rate, FigureUnit.PERCENT) for rate in rates]
            page_label = next(item.page_label for item in document.labelled_amounts if item.rate)
            citations.append(build_citation(document, page_label, None))
    if not figures:
        return None
    content = writer.build_answer(sentences, figures, [], headline=figures[0] if len(figures) == 1 else None)
    content.attachment_citations = citations
    return content


def _find_rates(amounts: list[LabelledAmount], kind: AmountKind) -> dict[Decimal, str]:
    """Return each rate of `kind` with its wording. The GST rate is IGST's, or CGST's plus an equal SGST's."""

    def list_rates(rate_kind: AmountKind) -> list[Decimal]:
        return sorted({Decimal(item.rate) for item in amounts if item.kind is rate_kind and item.rate})

    rates = {rate: f"{rate}%" for rate in list_rates(kind)}
    if kind is not AmountKind.GST or rates:
        return rates
    half_rates = list_rates(AmountKind.CGST)
    if half_rates != list_rates(AmountKind.SGST):
        return {}
    return {
        **{rate: f"{rate}% (IGST)" for rate in list_rates(AmountKind.IGST)},
        **{rate * 2: f"{(rate * 2).normalize():f}% (CGST {rate}% plus SGST {rate}%)" for rate in half_rates},
    }
