"""Matches statement lines to book lines in passes, from the strongest evidence to the weakest."""

from collections.abc import Callable, Hashable, Iterable
from functools import partial

from tieout.matching.batch_passes import (
    match_anonymous_combinations,
    match_net_amounts,
    match_partly_named_splits,
    match_party_combinations,
    match_reference_batches,
)
from tieout.matching.lines import (
    TIGHT_WINDOW,
    UNLIMITED_WINDOW,
    USUAL_WINDOW,
    WIDE_WINDOW,
    Match,
    MatchLine,
    MatchRule,
    Window,
)
from tieout.matching.pairing import Pair, pair_by_date, pair_without_party
from tieout.matching.pool import Group, LinePool
from tieout.matching.references import MIN_DISTINCTIVE_LENGTH, have_conflicting_references

MatchPass = Callable[[LinePool], None]
_PairLines = Callable[[list[MatchLine], list[MatchLine], Window], list[Pair]]


def match_by_reference(pool: LinePool) -> None:
    """The same amount and a shared number, on any dates."""
    groups = pool.group_lines(lambda line: [(line.amount, token) for token in pool.tokens[line]])
    # A number that recurs, such as a bank's code, is weaker evidence than a unique one.
    for group in sorted(filter(all, groups.values()), key=lambda group: len(group[0]) + len(group[1])):
        window = UNLIMITED_WINDOW if len(group[0]) == len(group[1]) == 1 else USUAL_WINDOW
        pairs = pair_by_date(pool.select_unmatched(group[0]), pool.select_unmatched(group[1]), window)
        _add_pairs(pool, MatchRule.REFERENCE, [pair for pair in pairs if _is_reference_credible(pool, *pair)])


def _is_reference_credible(pool: LinePool, book_line: MatchLine, statement_line: MatchLine) -> bool:
    if not pool.have_conflicting_parties(book_line, statement_line):
        return True
    shared_tokens = set(pool.tokens[book_line]).intersection(pool.tokens[statement_line])
    return max(map(len, shared_tokens)) >= MIN_DISTINCTIVE_LENGTH


def match_by_party(pool: LinePool, window: Window) -> None:
    """The same amount and party, on nearby dates."""
    book_keys = {(line.amount, name) for line in pool.book_lines for name in pool.names[line]}

    def list_keys(line: MatchLine) -> list[Hashable]:
        keys: list[Hashable] = [key for name in pool.names[line] if (key := (line.amount, name)) in book_keys]
        # A shortened name that fits two parties with this amount identifies neither.
        return keys if len(keys) == 1 else []

    for group in filter(all, pool.group_lines(list_keys).values()):
        _add_pairs(pool, MatchRule.PARTY_AND_DATE, _pair_group(pool, group, pair_by_date, window))


def match_by_amount(pool: LinePool, window: Window) -> None:
    """The same amount on nearby dates, where one side names no party."""
    for book_lines, statement_lines in filter(all, pool.group_lines(lambda line: [line.amount]).values()):
        anonymous_statement_lines = [line for line in statement_lines if not pool.has_party(line)]
        anonymous_book_lines = [line for line in book_lines if not line.party]
        for group in ((book_lines, anonymous_statement_lines), (anonymous_book_lines, statement_lines)):
            _add_pairs(pool, MatchRule.AMOUNT_AND_DATE, _pair_group(pool, group, pair_without_party, window))


def _pair_group(pool: LinePool, group: Group, pair_lines: _PairLines, window: Window) -> list[Pair]:
    pairs = pair_lines(pool.select_unmatched(group[0]), pool.select_unmatched(group[1]), window)
    if window is UNLIMITED_WINDOW:
        # Only an item that is known to be outstanding can clear after any delay.
        return [pair for pair in pairs if pair[0].carried_item_id or pair[1].carried_item_id]
    return pairs


def _add_pairs(pool: LinePool, rule: MatchRule, pairs: Iterable[Pair]) -> None:
    for book_line, statement_line in pairs:
        if not have_conflicting_references(book_line, statement_line):
            pool.add_match(Match(rule, (book_line,), (statement_line,)))


ALL_PASSES: tuple[MatchPass, ...] = (
    match_by_reference,
    match_reference_batches,
    partial(match_by_party, window=USUAL_WINDOW),
    partial(match_by_amount, window=USUAL_WINDOW),
    partial(match_party_combinations, window=USUAL_WINDOW),
    partial(match_partly_named_splits, window=USUAL_WINDOW),
    match_anonymous_combinations,
    # With fewer rivals left, the likeliest delay decides between the remaining candidates.
    partial(match_by_party, window=TIGHT_WINDOW),
    partial(match_party_combinations, window=TIGHT_WINDOW),
    partial(match_by_amount, window=TIGHT_WINDOW),
    # Cheques and items carried forward can take weeks.
    partial(match_by_party, window=WIDE_WINDOW),
    partial(match_by_amount, window=WIDE_WINDOW),
    partial(match_party_combinations, window=WIDE_WINDOW),
    partial(match_by_party, window=UNLIMITED_WINDOW),
    partial(match_by_amount, window=UNLIMITED_WINDOW),
    match_net_amounts,
)


def match_lines(
    book_lines: list[MatchLine], statement_lines: list[MatchLine], passes: Iterable[MatchPass] = ALL_PASSES
) -> list[Match]:
    """Each line is in at most one match, and an ambiguous line is in none."""
    pool = LinePool(book_lines, statement_lines)
    for run_pass in passes:
        run_pass(pool)
    return pool.matches
