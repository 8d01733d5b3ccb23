"""Turns a question into a reply."""

from dataclasses import dataclass, field, replace
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy.orm import Session

from tieout.assistant.answers.dispatch import answer_query
from tieout.assistant.answers.writer import AnswerWriter
from tieout.assistant.documents.questions import has_document_reference, remove_document_references
from tieout.assistant.documents.routing import (
    answer_follow_up,
    answer_refused_question,
    answer_with_attachments,
    select_named_attachments,
)
from tieout.assistant.query import Operation, Query
from tieout.assistant.refusals import UnanswerableError
from tieout.assistant.schemas import MessageContent, Outcome
from tieout.assistant.starters import list_starter_questions
from tieout.assistant.understanding.parser import Dialogue, parse_question
from tieout.attachments.models import Attachment
from tieout.auth.models import User
from tieout.ledger.context import LedgerContext
from tieout.ledger.metrics.results import join_words
from tieout.ledger.metrics.snapshot import open_ledger

_MAX_STARTER_COUNT = 3
_TITLES = {
    Operation.CLOSE_STATUS: "Close status",
    Operation.SUMMARY: "Summary",
    Operation.MOVERS: "Largest changes",
}
_TITLE_TEMPLATES = {
    Operation.CHANGE: "Change in {}",
    Operation.EXPLAIN: "Why {} changed",
    Operation.TREND: "{} over time",
    Operation.RANK: "{}, ranked",
    Operation.ENTRIES: "{}: entries",
}


@dataclass(frozen=True, slots=True)
class ConversationState:
    """What the next question can continue or refer to."""

    dialogue: Dialogue = field(default_factory=Dialogue)
    # The attachments that the conversation last used.
    attachment_ids: tuple[UUID, ...] = ()
    # Whether they are the current subject: no answer from the books alone has followed them.
    is_about_attachments: bool = False


_STATE_ADAPTER = TypeAdapter(ConversationState)


@dataclass(frozen=True, slots=True)
class Question:
    text: str
    attachments: list[Attachment]
    # Those of the conversation's earlier questions.
    earlier_attachments: list[Attachment]


@dataclass(frozen=True, slots=True)
class Reply:
    content: MessageContent
    # Names the conversation, if it has no title yet.
    title: str
    # The serialized ConversationState.
    state: dict[str, Any]


def compose_reply(
    session: Session,
    user: User,
    context: LedgerContext,
    question: Question,
    stored_state: dict[str, Any] | None,
) -> Reply:
    writer = AnswerWriter(open_ledger(session, context.company), context.month)
    state = load_state(stored_state)
    attachments, text = _select_attachments(question, state)
    title = join_words([attachment.file_name for attachment in attachments]) or text
    discussed_attachments = _list_latest_attachments(question, state) if state.is_about_attachments else []
    dialogue = state.dialogue
    is_about_attachments = bool(attachments or discussed_attachments)
    try:
        content = None
        if attachments:
            content = answer_with_attachments(writer, user, text, attachments, dialogue)
        elif discussed_attachments:
            content = answer_follow_up(writer, text, discussed_attachments)
        if content is None:
            query = parse_question(text, dialogue, writer.ledger, context.month)
            dialogue, title = Dialogue(query.frame), build_title(query)
            content = answer_query(query, writer.ledger, user, context.month)
            is_about_attachments = False
        elif book_query := _find_book_query(writer, text, dialogue):
            dialogue = Dialogue(book_query.frame)
            title = build_title(book_query) if any(item.party_name for item in book_query.measures) else title
        else:
            dialogue = Dialogue()
    except UnanswerableError as error:
        content = None
        if discussed_attachments and not attachments:
            content = answer_refused_question(writer, text, discussed_attachments)
        dialogue = Dialogue() if content else replace(dialogue, clarification=error.clarification)
        content = content or build_refusal(error, session, context)
    attachment_ids = tuple(attachment.id for attachment in attachments) or state.attachment_ids
    state = ConversationState(dialogue, attachment_ids, is_about_attachments)
    return Reply(content, title, _STATE_ADAPTER.dump_python(state, mode="json"))


def load_state(stored_state: dict[str, Any] | None) -> ConversationState:
    """A state that another release stored in another shape is dropped; the messages are unaffected."""
    try:
        return _STATE_ADAPTER.validate_python(stored_state or {})
    except ValidationError:
        return ConversationState()


def _select_attachments(question: Question, state: ConversationState) -> tuple[list[Attachment], str]:
    """Return the attachments that the question names, carries or refers to, and its text without names."""
    named_attachments, text = select_named_attachments(
        question.text, [*question.attachments, *question.earlier_attachments]
    )
    if named_attachments or question.attachments:
        return named_attachments or question.attachments, text
    return (_list_latest_attachments(question, state) if has_document_reference(text) else []), text


def _list_latest_attachments(question: Question, state: ConversationState) -> list[Attachment]:
    return [item for item in question.earlier_attachments if item.id in state.attachment_ids]


def _find_book_query(writer: AnswerWriter, text: str, dialogue: Dialogue) -> Query | None:
    """Parse a question that attachments answered as one about the books, for a follow-up to inherit."""
    try:
        return parse_question(remove_document_references(text), dialogue, writer.ledger, writer.month)
    except UnanswerableError:
        return None


def build_refusal(error: UnanswerableError, session: Session, context: LedgerContext) -> MessageContent:
    suggestions = error.suggestions
    if not suggestions and error.outcome is not Outcome.NO_DATA and not error.gap:
        suggestions = [
            question.text for question in list_starter_questions(session, context)[:_MAX_STARTER_COUNT]
        ]
    return MessageContent(text=error.message, outcome=error.outcome, suggestions=suggestions)


def build_title(query: Query) -> str:
    if query.operation in _TITLES:
        return _TITLES[query.operation]
    labels = join_words([measure.label for measure in query.measures])
    return _TITLE_TEMPLATES.get(query.operation, "{}").format(labels)
