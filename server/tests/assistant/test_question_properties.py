from datetime import date

from hypothesis import given, settings
from hypothesis import strategies as st

from tieout.assistant.answers.dispatch import answer_query
from tieout.assistant.refusals import UnanswerableError
from tieout.assistant.understanding.parser import Dialogue, parse_question
from tieout.assistant.understanding.terms import Kind
from tieout.assistant.understanding.vocabulary import ENTRIES

MONTH = date(2026, 12, 1)
TERM_PHRASES = sorted(
    {
        (kind, value): " ".join(phrase)
        for phrase, kind, value in reversed(ENTRIES)
        if kind is not Kind.UNSUPPORTED
    }.values()
)
NAMES = ["malabar", "prime cartons", "patel", "office rent", "icici", "194c", "6002", "0", "5", ","]
TIMES = [
    "nov",
    "q4",
    "last year",
    "fy 00",
    "since july",
    "00.00.0000",
    "last 99 years",
    "that month",
    "a year ago",
]

fragments = st.one_of(map(st.sampled_from, (TERM_PHRASES, NAMES, TIMES)))
questions = st.lists(fragments, min_size=1, max_size=6).map(" ".join)


def answer_turns(turns, ledger, user):
    """Return the last answer's citations, or the message of its refusal."""
    dialogue = Dialogue()
    for text in turns:
        try:
            query = parse_question(text, dialogue, ledger, MONTH)
            dialogue = Dialogue(query.frame)
            result = answer_query(query, ledger, user, MONTH).citations
        except UnanswerableError as error:
            dialogue = Dialogue(dialogue.frame, error.clarification)
            result = error.message
    return result


@settings(max_examples=400)
@given(st.lists(questions, min_size=1, max_size=3))
def test_any_sequence_of_terms_gets_a_cited_answer_or_a_refusal(regression_ledger, regression_user, turns):
    assert answer_turns(turns, regression_ledger, regression_user.user)


@given(st.text(max_size=4000))
def test_any_text_gets_a_cited_answer_or_a_refusal(regression_ledger, regression_user, text):
    assert answer_turns([text], regression_ledger, regression_user.user)


@given(
    st.sampled_from(
        ["revenue for {}", "paid to {}", "{} expenses", "tds on {} in november", "{} outstanding"]
    ),
    st.from_regex(r"zq[a-z]{3,8}", fullmatch=True),
)
def test_unknown_name_never_gets_a_figure(regression_ledger, regression_user, template, name):
    assert "could not find" in answer_turns([template.format(name)], regression_ledger, regression_user.user)
