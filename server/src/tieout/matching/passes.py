"""Matches statement lines to book lines in passes, from the strongest evidence to the weakest."""

from collections import Counter
from collections.abc import Callable, Hashable, Iterable, Iterator, Sequence
from datetime import timedelta
from decimal import Decimal

from tieout.matching.combinations import find_only_combination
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


def match_by_party(pool: LinePool) -> None:
    """The same amount and party, on nearby dates."""
    book_keys = {(line.amount, name) for line in pool.book_lines for name in pool.names[line]}

    def list_keys(line: MatchLine) -> list[Hashable]:
        keys: list[Hashable] = [key for name in pool.names[line] if (key := (line.amount, name)) in book_keys]
        # A shortened name that fits two parties with this amount identifies neither.
        return keys if len(keys) == 1 else []

    for group in filter(all, pool.group_lines(list_keys).values()):
        _pair_group(pool, MatchRule.PARTY_AND_DATE, group, pair_by_date)


def match_by_amount(pool: LinePool) -> None:
    """The same amount on nearby dates, where one side names no party."""
    for book_lines, statement_lines in filter(all, pool.group_lines(lambda line: [line.amount]).values()):
        anonymous_statement_lines = [line for line in statement_lines if not pool.has_party(line)]
        anonymous_book_lines = [line for line in book_lines if not line.party]
        for group in ((book_lines, anonymous_statement_lines), (anonymous_book_lines, statement_lines)):
            _pair_group(pool, MatchRule.AMOUNT_AND_DATE, group, pair_without_party)


def _pair_group(pool: LinePool, rule: MatchRule, group: Group, pair_lines: _PairLines) -> None:
    for window in (USUAL_WINDOW, TIGHT_WINDOW, WIDE_WINDOW, UNLIMITED_WINDOW):
        book_lines, statement_lines = map(pool.select_unmatched, group)
        if not book_lines or not statement_lines:
            return
        pairs = pair_lines(book_lines, statement_lines, window)
        if window is UNLIMITED_WINDOW:
            # Only an item that is known to be outstanding can clear after any delay.
            pairs = [pair for pair in pairs if pair[0].carried_item_id or pair[1].carried_item_id]
        _add_pairs(pool, rule, pairs)


def _add_pairs(pool: LinePool, rule: MatchRule, pairs: Iterable[Pair]) -> None:
    for book_line, statement_line in pairs:
        if not have_conflicting_references(book_line, statement_line):
            pool.add_match(Match(rule, (book_line,), (statement_line,)))


def match_reference_batches(pool: LinePool) -> None:
    """All lines that share one line's number and sum to it, such as the payments of one bank file."""
    for group in filter(all, pool.group_lines(lambda line: pool.tokens[line]).values()):
        book_lines, statement_lines = map(pool.select_unmatched, group)
        is_one_against_many = min(len(book_lines), len(statement_lines)) == 1
        if is_one_against_many and _sum_amounts(book_lines) == _sum_amounts(statement_lines):
            pool.add_match(Match(MatchRule.COMBINATION, tuple(book_lines), tuple(statement_lines)))


def match_party_combinations(pool: LinePool) -> None:
    """A few lines of one party against one line."""
    _add_combinations(pool, lambda line: sorted(pool.names[line] - {""}), lambda line: True, USUAL_WINDOW)


def match_anonymous_combinations(pool: LinePool) -> None:
    """A few lines of one sign against one line that names no party, such as a deposit of several cheques."""
    _add_combinations(
        pool, lambda line: [line.amount > 0], lambda line: not pool.has_party(line), TIGHT_WINDOW
    )


def _add_combinations(
    pool: LinePool,
    list_keys: Callable[[MatchLine], Sequence[Hashable]],
    is_target: Callable[[MatchLine], bool],
    window: Window,
) -> None:
    groups = pool.group_lines(lambda line: [(key, line.date) for key in list_keys(line)])

    def list_candidates(target: MatchLine, side_index: int, lags: Iterable[int]) -> list[MatchLine]:
        keys = [(key, target.date + timedelta(days=lag)) for lag in lags for key in list_keys(target)]
        return [line for key in keys if key in groups for line in groups[key][side_index]]

    def iterate_matches() -> Iterator[Match]:
        lags = range(window.min_lag, window.max_lag + 1)
        for target in filter(is_target, pool.statement_lines):
            if lines := find_only_combination(
                target.amount, list_candidates(target, 0, [-lag for lag in lags])
            ):
                yield Match(MatchRule.COMBINATION, lines, (target,))
        for target in filter(is_target, pool.book_lines):
            candidates = list(dict.fromkeys(list_candidates(target, 1, lags)))
            if lines := find_only_combination(target.amount, candidates):
                yield Match(MatchRule.COMBINATION, (target,), lines)

    matches = list(iterate_matches())
    use_counts = Counter(line for match in matches for line in match.book_lines + match.statement_lines)
    for match in matches:
        if all(use_counts[line] == 1 for line in match.book_lines + match.statement_lines):
            pool.add_match(match)


def _sum_amounts(lines: list[MatchLine]) -> Decimal:
    return sum((line.amount for line in lines), Decimal())


ALL_PASSES: tuple[MatchPass, ...] = (
    match_by_reference,
    match_reference_batches,
    match_by_party,
    match_by_amount,
    match_party_combinations,
    match_anonymous_combinations,
)


def match_lines(
    book_lines: list[MatchLine], statement_lines: list[MatchLine], passes: Iterable[MatchPass] = ALL_PASSES
) -> list[Match]:
    """Each line is in at most one match, and an ambiguous line is in none."""
    pool = LinePool(book_lines, statement_lines)
    for run_pass in passes:
        run_pass(pool)
    return pool.matches
