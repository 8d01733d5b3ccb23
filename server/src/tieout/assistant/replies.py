"""Turns the text of a question into a reply."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy.orm import Session

from tieout.assistant.schemas import MessageContent, Outcome
from tieout.auth.models import User
from tieout.ledger.context import LedgerContext


@dataclass(frozen=True, slots=True)
class Reply:
    content: MessageContent
    # Names the conversation, if it has no title yet.
    title: str
    # The serialized Query that the next question inherits from.
    query: dict[str, Any] | None


def compose_reply(
    session: Session, user: User, context: LedgerContext, text: str, previous_query: dict[str, Any] | None
) -> Reply:
    content = MessageContent(text="I did not understand that question.", outcome=Outcome.UNSUPPORTED)
    return Reply(content, text, previous_query)
