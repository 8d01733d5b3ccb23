"""Turns the text of a question into a reply."""

from dataclasses import dataclass, replace
from typing import Any

from pydantic import TypeAdapter, ValidationError
from sqlalchemy.orm import Session

from tieout.assistant.answers.dispatch import answer_query
from tieout.assistant.query import Operation, Query
from tieout.assistant.refusals import UnanswerableError
from tieout.assistant.schemas import MessageContent, Outcome
from tieout.assistant.starters import list_starter_questions
from tieout.assistant.understanding.parser import Dialogue, parse_question
from tieout.auth.models import User
from tieout.ledger.context import LedgerContext
from tieout.ledger.metrics.results import join_words
from tieout.ledger.metrics.snapshot import open_ledger

_DIALOGUE_ADAPTER = TypeAdapter(Dialogue)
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
class Reply:
    content: MessageContent
    # Names the conversation, if it has no title yet.
    title: str
    # The serialized Dialogue that the next question continues.
    query: dict[str, Any] | None


def compose_reply(
    session: Session, user: User, context: LedgerContext, text: str, previous_query: dict[str, Any] | None
) -> Reply:
    ledger = open_ledger(session, context.company)
    dialogue = load_dialogue(previous_query)
    title = text
    try:
        query = parse_question(text, dialogue, ledger, context.month)
        dialogue, title = Dialogue(query.frame), build_title(query)
        content = answer_query(query, ledger, user, context.month)
    except UnanswerableError as error:
        dialogue = replace(dialogue, clarification=error.clarification)
        content = build_refusal(error, session, context)
    return Reply(content, title, _DIALOGUE_ADAPTER.dump_python(dialogue, mode="json"))


def load_dialogue(serialized_dialogue: dict[str, Any] | None) -> Dialogue:
    """A dialogue that another release stored in another shape is dropped; the messages are unaffected."""
    try:
        return _DIALOGUE_ADAPTER.validate_python(serialized_dialogue or {})
    except ValidationError:
        return Dialogue()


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
