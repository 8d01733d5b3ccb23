"""Suggests first questions that the company's own books can answer."""

from sqlalchemy.orm import Session

from tieout.assistant.schemas import StarterQuestion
from tieout.ledger.context import LedgerContext


def list_starter_questions(session: Session, context: LedgerContext) -> list[StarterQuestion]:
    return [
        StarterQuestion(text=f"Summarise {context.month:%B}", topic="summary"),
        StarterQuestion(text="What is waiting for me?", topic="close"),
    ]
