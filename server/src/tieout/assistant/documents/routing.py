"""Answers a question that comes with attachments, or that refers to earlier ones."""

import re

from tieout.assistant.answers.dispatch import answer_query
from tieout.assistant.answers.writer import AnswerWriter
from tieout.assistant.documents import answers
from tieout.assistant.documents.document import Document
from tieout.assistant.documents.labels import AmountKind
from tieout.assistant.documents.questions import Aggregate, remove_document_references
from tieout.assistant.refusals import UnanswerableError
from tieout.assistant.schemas import MessageContent, Outcome
from tieout.assistant.understanding.parser import Dialogue, parse_question
from tieout.attachments.models import Attachment
from tieout.auth.models import User


def select_named_attachments(text: str, attachments: list[Attachment]) -> tuple[list[Attachment], str]:
    """Return the attachments whose file name is in `text`, and `text` with "the file" for those names."""
    named_attachments = []
    for attachment in attachments:
        text, count = re.subn(re.escape(attachment.file_name), "the file", text, flags=re.IGNORECASE)
        named_attachments += [attachment] if count else []
    return named_attachments, text


def answer_with_attachments(
    writer: AnswerWriter, user: User, text: str, attachments: list[Attachment], dialogue: Dialogue
) -> MessageContent:
    """Raise UnanswerableError when neither the attachments nor the books have the answer."""
    documents = answers.load_documents(writer.ledger, attachments)
    notes = answers.describe_unreadable(attachments)
    try:
        if documents:
            content = _answer_with_documents(writer, user, text, documents, dialogue)
        else:
            query = parse_question(text, dialogue, writer.ledger, writer.month)
            content = answer_query(query, writer.ledger, user, writer.month)
    except UnanswerableError as error:
        if not documents:
            raise UnanswerableError(Outcome.NO_DATA, " ".join(notes)) from error
        error.message = " ".join([error.message, *notes])
        raise
    content.text = " ".join([content.text, *notes])
    return content


def answer_follow_up(writer: AnswerWriter, text: str, attachments: list[Attachment]) -> MessageContent | None:
    """Answer a question that names only a figure, a party or rows of the documents just discussed.

    Return None for any other question, which goes to the books first.
    """
    documents = answers.load_documents(writer.ledger, attachments)
    if not documents:
        return None
    question = answers.read_question(writer, text, documents)
    if question.is_issuer_request:
        return answers.name_issuers(documents)
    is_continuation = bool(re.match(r"\s*(?:and|what about|how about)\b", text, re.IGNORECASE))
    is_party_balance = question.party_candidates and AmountKind.CLOSING_BALANCE in question.kinds
    if (question.has_own_subject or is_party_balance) and not (is_continuation and question.kinds):
        return None
    is_about_rows = question.is_row_request or (
        question.aggregate is not Aggregate.SUM and not any(item.invoice_number for item in documents)
    )
    if not (question.kinds or question.is_comparison or is_about_rows):
        return None
    content = answers.answer_from_figures(writer, question, documents)
    if content is None and question.is_about_document:
        return answers.answer_from_text(question, text, documents)
    return content


def answer_refused_question(
    writer: AnswerWriter, text: str, attachments: list[Attachment]
) -> MessageContent | None:
    """Look in the documents just discussed for what the books cannot answer. Return None if they lack it."""
    documents = answers.load_documents(writer.ledger, attachments)
    question = answers.read_question(writer, text, documents)
    if not (question.kinds or question.other_stems):
        return None
    try:
        content = answers.answer_from_figures(writer, question, documents)
        return content or answers.answer_from_text(question, text, documents)
    except UnanswerableError:
        return None


def _answer_with_documents(
    writer: AnswerWriter, user: User, text: str, documents: list[Document], dialogue: Dialogue
) -> MessageContent:
    question = answers.read_question(writer, text, documents)
    if question.is_issuer_request:
        return answers.name_issuers(documents)
    content = answers.answer_from_figures(writer, question, documents)
    is_unmatched = content is not None and not content.citations
    is_about_books = question.is_comparison or not question.is_about_document
    if content is not None and not (is_unmatched and question.is_comparison and question.other_stems):
        return content
    if not text or not is_about_books:
        return answers.answer_from_text(question, text, documents)
    try:
        query = parse_question(remove_document_references(text), dialogue, writer.ledger, writer.month)
        query = answers.apply_document_range(query, documents)
        book_content = answer_query(query, writer.ledger, user, writer.month)
    except UnanswerableError:
        return content or answers.answer_from_text(question, text, documents)
    answers.add_document_figure(writer, book_content, query, question, documents)
    return book_content
