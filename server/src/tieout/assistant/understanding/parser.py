"""Runs the stages that turn text into a query.

tokens -> spelling -> tagging -> asides -> confidence -> frames -> follow_ups -> operations
"""

from dataclasses import dataclass
from datetime import date

from tieout.assistant.query import Query
from tieout.assistant.refusals import Clarification, UnanswerableError
from tieout.assistant.schemas import Outcome
from tieout.assistant.understanding.asides import separate_asides
from tieout.assistant.understanding.clarifications import build_clarification, complete_question
from tieout.assistant.understanding.confidence import (
    validate_confidence,
    validate_exclusions,
    validate_periods,
    validate_split,
    validate_support,
)
from tieout.assistant.understanding.follow_up_ranges import inherit_range
from tieout.assistant.understanding.follow_ups import (
    complete_modifiers,
    inherit_frame,
    is_follow_up,
    validate_pronouns,
)
from tieout.assistant.understanding.frames import Frame, build_frame
from tieout.assistant.understanding.names import get_name_index
from tieout.assistant.understanding.operations import build_query
from tieout.assistant.understanding.scope import Scope
from tieout.assistant.understanding.spelling import correct_spelling
from tieout.assistant.understanding.tagging import tag_tokens
from tieout.assistant.understanding.terms import Token
from tieout.assistant.understanding.time_phrases import Clock
from tieout.assistant.understanding.tokens import split_tokens
from tieout.ledger.metrics.snapshot import LedgerReader

MAX_TOKEN_COUNT = 120


@dataclass(frozen=True, slots=True)
class Dialogue:
    """What a conversation carries from one turn to the next."""

    frame: Frame | None = None
    clarification: Clarification | None = None


def parse_question(text: str, dialogue: Dialogue, ledger: LedgerReader, month: date) -> Query:
    """Return the query for `text` with `month` as the active one, or raise UnanswerableError."""
    clock = Clock(ledger.snapshot.history.calendar, month)
    tokens = _read_tokens(text, ledger)
    if dialogue.clarification is not None:
        reply, _ = tag_tokens(tokens, get_name_index(ledger), clock)
        if completed_text := complete_question(dialogue.clarification, reply):
            tokens = _read_tokens(completed_text, ledger)
    try:
        return _parse_tokens(tokens, dialogue.frame, ledger, clock)
    except UnanswerableError as error:
        if error.gap:
            error.clarification = build_clarification(tokens, error.gap, error.suggestions)
        raise


def _read_tokens(text: str, ledger: LedgerReader) -> list[Token]:
    tokens = split_tokens(text)
    if len(tokens) > MAX_TOKEN_COUNT:
        raise UnanswerableError(Outcome.UNSUPPORTED, "That is too long for me. Ask one question at a time.")
    return correct_spelling(tokens, get_name_index(ledger))


def _parse_tokens(tokens: list[Token], previous: Frame | None, ledger: LedgerReader, clock: Clock) -> Query:
    names = get_name_index(ledger)
    terms, times = tag_tokens(tokens, names, clock)
    if previous is not None:
        terms = complete_modifiers(terms, previous)
    focus = separate_asides(terms)
    is_continued = previous is not None and is_follow_up(terms)
    validate_support(focus.terms)
    validate_split(focus.terms)
    validate_confidence(focus.terms, names, is_follow_up=is_continued)
    validate_periods(focus.terms)
    validate_exclusions(focus.excluded)
    frame = build_frame(focus, times, names)
    if previous is not None and is_continued:
        frame = inherit_frame(frame, focus.terms, previous, clock)
    elif previous is not None:
        frame = inherit_range(frame, focus.terms, previous)
    validate_pronouns(focus.terms, frame)
    return build_query(Scope(ledger, names, frame), clock)
