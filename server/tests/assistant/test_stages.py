"""Each stage of understanding, on its own."""

from collections import defaultdict
from datetime import date

import pytest

from tieout.assistant.refusals import UnanswerableError
from tieout.assistant.understanding.asides import separate_asides
from tieout.assistant.understanding.confidence import validate_confidence, validate_support
from tieout.assistant.understanding.follow_ups import is_follow_up
from tieout.assistant.understanding.frames import build_frame
from tieout.assistant.understanding.ledger_names import match_ledgers
from tieout.assistant.understanding.names import get_name_index
from tieout.assistant.understanding.ranges import find_time_references
from tieout.assistant.understanding.spelling import correct_spelling
from tieout.assistant.understanding.tagging import tag_tokens
from tieout.assistant.understanding.terms import Kind, get_stem, is_measure_term
from tieout.assistant.understanding.time_phrases import Clock
from tieout.assistant.understanding.tokens import split_tokens
from tieout.assistant.understanding.vocabulary import ENTRIES
from tieout.ledger.periods import FiscalCalendar, format_month_range

CLOCK = Clock(FiscalCalendar(4), date(2026, 12, 1))


@pytest.fixture
def names(regression_ledger):
    return get_name_index(regression_ledger)


def tag_text(text, names):
    return tag_tokens(split_tokens(text), names, CLOCK)[0]


def join_texts(items):
    return " ".join(item.text for item in items)


def list_range_labels(text, clock=CLOCK):
    words = [token.text for token in split_tokens(text)]
    return [format_month_range(reference.months) for reference in find_time_references(words, clock)]


def test_no_phrase_names_two_measures():
    meanings = defaultdict(set)
    for phrase, kind, value in ENTRIES:
        if kind in (Kind.TOTAL, Kind.RATIO, Kind.GENERIC):
            meanings[tuple(map(get_stem, phrase))].add(value)

    assert {phrase: values for phrase, values in meanings.items() if len(values) > 1} == {}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("What's the o/s?", "what is the outstanding"),
        ("T.D.S. u/s 194-J", "tds section 194j"),
        ("i g s t for q 2", "igst for q2"),
        ("one ninety four see", "194c"),
        ("august twenty twenty six", "august 2026"),
        ("GP% Oct-26", "gp percent oct 2026"),
        ("Q2FY27", "q2 fy 27"),
        ("the steel one", "the steel one"),
        ("3B for November", "3b for november"),
    ],
)
def test_tokens_undo_shorthand_and_dictation(text, expected):
    assert join_texts(split_tokens(text)) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("gross proft", "gross profit"),
        ("laxmi", "lakshmi"),
        ("green field", "greenfield"),
        ("netprofit", "net profit"),
        ("electr", "electricity"),
    ],
)
def test_spelling_corrects_to_the_vocabulary_and_names(names, text, expected):
    assert join_texts(correct_spelling(split_tokens(text), names)) == expected


@pytest.mark.parametrize("word", ["bose", "rana", "kumar", "match", "rest"])
def test_spelling_leaves_short_names_and_real_words(names, word):
    assert join_texts(correct_spelling(split_tokens(word), names)) == word


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("this year", "Apr–Dec 2026"),
        ("last year", "Apr 2025–Mar 2026"),
        ("FY26", "Apr 2025–Mar 2026"),
        ("FY 2024-25", "Apr 2024–Mar 2025"),
        ("february", "Feb 2026"),
        ("march last year", "Mar 2026"),
        ("H2", "Oct–Dec 2026"),
        ("Q1 of last year", "Apr–Jun 2025"),
        ("last 3 months", "Oct–Dec 2026"),
        ("since july", "Jul–Dec 2026"),
        ("november to february", "Nov 2025–Feb 2026"),
        ("between june and august 2025", "Jun–Aug 2025"),
        ("quarter ended 30 june", "Apr–Jun 2026"),
        ("as on 1 april", "Mar 2026"),
        ("31.03.2026", "Mar 2026"),
        ("calendar year 2025", "Jan–Dec 2025"),
    ],
)
def test_range_is_relative_to_the_active_month(text, expected):
    assert list_range_labels(text) == [expected]


@pytest.mark.parametrize(("text", "expected"), [("FY26", "Jan–Dec 2026"), ("Q2", "Apr–Jun 2026")])
def test_range_follows_a_january_fiscal_year(text, expected):
    assert list_range_labels(text, Clock(FiscalCalendar(1), date(2026, 12, 1))) == [expected]


def test_day_within_a_month_is_refused():
    with pytest.raises(UnanswerableError, match="whole months"):
        list_range_labels("as on 15 december")


def test_party_name_outranks_the_vocabulary_in_it(names):
    assert [term.kind for term in tag_text("falcon security", names)] == [Kind.PARTY]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("insurance", ["Insurance"]),
        ("unexpired insurance", ["Prepaid Insurance"]),
        ("wages", ["Employee Benefits Expense"]),
        ("wages due", ["Salary Payable"]),
        ("rent", ["Office Rent", "Warehouse Rent"]),
        ("electricity payable", []),
    ],
)
def test_ledger_words_match_by_synonym_and_nature(names, text, expected):
    assert [ledger.name for ledger in match_ledgers(tag_text(text, names), names)] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("revenue, not profit", "revenue"),
        ("sales looked low, what was the profit", "profit"),
        ("rent sorry electricity", "electricity"),
        ("gross profit, sales minus cogs", "gross profit"),
    ],
)
def test_asides_are_not_measured(names, text, expected):
    assert join_texts(filter(is_measure_term, separate_asides(tag_text(text, names)).terms)) == expected


@pytest.mark.parametrize("text", ["revenue for kochi", "kochi revenue", "auditor expenses", "profit 5000"])
def test_unexplained_qualifier_is_refused(names, text):
    with pytest.raises(UnanswerableError, match="could not find"):
        validate_confidence(tag_text(text, names), names, is_follow_up=False)


def test_one_detached_unknown_word_is_tolerated(names):
    assert (
        validate_confidence(tag_text("yikes what is electricity", names), names, is_follow_up=False) is None
    )


def test_two_detached_unknown_words_are_refused(names):
    with pytest.raises(UnanswerableError):
        validate_confidence(tag_text("yikes zounds what is electricity", names), names, is_follow_up=False)


def test_request_to_change_the_books_is_refused(names):
    with pytest.raises(UnanswerableError, match="only read the books"):
        validate_support(tag_text("please post the rent", names))


def test_coordinated_measures_share_what_they_leave_out(names):
    frame = build_frame(separate_asides(tag_text("malabar vs global sales", names)), [], names)

    assert [join_texts(segment) for segment in frame.segments] == ["malabar sales", "global sales"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("and november?", True), ("what do we owe them?", True), ("what is the bank balance?", False)],
)
def test_follow_up_is_told_from_a_new_question(names, text, expected):
    assert is_follow_up(tag_text(text, names)) is expected
