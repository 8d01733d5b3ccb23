import pytest

from tests.support.assistant_books import DATA_DIRECTORY
from tests.support.questions import answer_turns

CASES = [
    line.split(" => ")
    for line in (DATA_DIRECTORY / "questions.txt").read_text("utf-8").splitlines()
    if not line.startswith("#")
]


@pytest.mark.parametrize(("turns", "expected"), CASES)
def test_question_gets_the_expected_cited_figure_or_refusal(
    regression_ledger, regression_user, turns, expected
):
    answer = answer_turns(regression_ledger, regression_user.user, turns.split(" >> "))

    is_cited_answer = answer.outcome == "answered" and answer.citations
    assert (answer.figures[0].label if is_cited_answer else answer.outcome) == expected
