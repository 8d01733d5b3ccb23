"""Why a question gets no figure."""

from collections.abc import Sequence
from dataclasses import dataclass

from tieout.assistant.schemas import Outcome
from tieout.assistant.understanding.terms import Term

MAX_CHOICE_COUNT = 6


@dataclass(frozen=True, slots=True)
class Clarification:
    """A question with a gap, which the user's next message can fill with one of `choices` or another name."""

    # The tokens of the question. Punctuation is a token too.
    words: tuple[str, ...]
    gap_indexes: tuple[int, ...]
    choices: tuple[str, ...]


class UnanswerableError(Exception):
    def __init__(self, outcome: Outcome, message: str, suggestions: Sequence[str] = ()) -> None:
        super().__init__(message)
        self.outcome = outcome
        self.message = message
        self.suggestions = list(suggestions[:MAX_CHOICE_COUNT])
        # The terms that one of `suggestions` can replace.
        self.gap: Sequence[Term] = ()
        self.clarification: Clarification | None = None


def ask_for_name(
    outcome: Outcome, message: str, gap: Sequence[Term], choices: Sequence[str]
) -> UnanswerableError:
    error = UnanswerableError(outcome, message, choices)
    error.gap = gap
    return error


def ask_to_choose(gap: Sequence[Term], choices: Sequence[str]) -> UnanswerableError:
    if len(choices) > MAX_CHOICE_COUNT:
        message = f"That matches {len(choices)} names. Which one do you mean?"
    elif len(choices) == 1:
        message = f"Do you mean {choices[0]}?"
    else:
        message = f"Do you mean {', '.join(choices[:-1])} or {choices[-1]}?"
    return ask_for_name(Outcome.NEEDS_CLARIFICATION, message, gap, choices)
