"""Asks the assistant without HTTP or stored messages, which keeps large question sets quick."""

from datetime import date

from tieout.assistant.answers.dispatch import answer_query
from tieout.assistant.refusals import UnanswerableError
from tieout.assistant.schemas import MessageContent
from tieout.assistant.understanding.parser import Dialogue, parse_question

ACTIVE_MONTH = date(2026, 12, 1)


def answer_turns(ledger, user, turns):
    """Ask each of `turns` in one conversation, and return the answer to the last."""
    dialogue = Dialogue()
    for text in turns:
        try:
            query = parse_question(text, dialogue, ledger, ACTIVE_MONTH)
            dialogue = Dialogue(query.frame)
            answer = answer_query(query, ledger, user, ACTIVE_MONTH)
        except UnanswerableError as error:
            dialogue = Dialogue(dialogue.frame, error.clarification)
            answer = MessageContent(text=error.message, outcome=error.outcome)
    return answer
