"""Matches statement lines to book lines in passes, from the strongest evidence to the weakest."""

from bisect import bisect_left, bisect_right
from collections import Counter
from collections.abc import Callable, Hashable, Iterable, Iterator
from functools import partial
from itertools import product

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
    sum_amounts,
)
from tieout.matching.pairing import Pair, pair_by_date, pair_without_party
from tieout.matching.pool import Group, LinePool, ListKeys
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


def match_reference_batches(pool: LinePool) -> None:
    """All lines that share one line's number and sum to it, such as the payments of one bank file."""
    for group in filter(all, pool.group_lines(lambda line: pool.tokens[line]).values()):
        book_lines, statement_lines = map(pool.select_unmatched, group)
        is_one_against_many = min(len(book_lines), len(statement_lines)) == 1
        if is_one_against_many and sum_amounts(book_lines) == sum_amounts(statement_lines):
            pool.add_match(Match(MatchRule.COMBINATION, tuple(book_lines), tuple(statement_lines)))


def match_party_combinations(pool: LinePool, window: Window) -> None:
    """A few lines of one party against one line."""
    _add_combinations(pool, lambda line: sorted(pool.names[line] - {""}), lambda line: True, window)


def match_partly_named_splits(pool: LinePool, window: Window) -> None:
    """One entry against a few lines of one day, of which some name its party and the others nobody."""
    lines_by_name = pool.group_lines(lambda line: sorted(pool.names[line] - {""}))
    lines_by_day = pool.group_lines(lambda line: [] if pool.names[line] else [(line.date, line.amount > 0)])
    matches = []
    for book_lines, named_lines in filter(all, lines_by_name.values()):
        for entry, day in product(book_lines, sorted({line.date for line in named_lines})):
            if not window.includes(entry.date, day):
                continue
            candidates = [line for line in named_lines if line.date == day]
            candidates += lines_by_day[day, entry.amount > 0][1]
            lines = find_only_combination(entry.amount, candidates)
            if lines and lines[0] in named_lines:
                matches.append(Match(MatchRule.COMBINATION, (entry,), lines))
    _add_disjoint_matches(pool, matches)


def match_anonymous_combinations(pool: LinePool) -> None:
    """A few lines of one sign against one line that names no party, such as a deposit of several cheques."""
    _add_combinations(
        pool, lambda line: [line.amount > 0], lambda line: not pool.has_party(line), TIGHT_WINDOW
    )


def _add_combinations(
    pool: LinePool, list_keys: ListKeys, is_target: Callable[[MatchLine], bool], window: Window
) -> None:
    matches = [
        match
        for group in filter(all, pool.group_lines(list_keys).values())
        for match in _iterate_combination_matches(group, is_target, window)
    ]
    _add_disjoint_matches(pool, matches)


def _add_disjoint_matches(pool: LinePool, matches: list[Match]) -> None:
    use_counts = Counter(line for match in matches for line in match.book_lines + match.statement_lines)
    for match in matches:
        if all(use_counts[line] == 1 for line in match.book_lines + match.statement_lines):
            pool.add_match(match)


def _iterate_combination_matches(
    group: Group, is_target: Callable[[MatchLine], bool], window: Window
) -> Iterator[Match]:
    book_lines, statement_lines = (sorted(lines, key=_get_day_number) for lines in group)
    for target in filter(is_target, statement_lines):
        candidates = _select_nearby(book_lines, target, -window.max_lag, -window.min_lag)
        if lines := find_only_combination(target.amount, candidates):
            yield Match(MatchRule.COMBINATION, lines, (target,))
    for target in filter(is_target, book_lines):
        candidates = _select_nearby(statement_lines, target, window.min_lag, window.max_lag)
        if lines := find_only_combination(target.amount, candidates):
            yield Match(MatchRule.COMBINATION, (target,), lines)


def _select_nearby(
    sorted_lines: list[MatchLine], target: MatchLine, min_offset: int, max_offset: int
) -> list[MatchLine]:
    start = bisect_left(sorted_lines, _get_day_number(target) + min_offset, key=_get_day_number)
    end = bisect_right(sorted_lines, _get_day_number(target) + max_offset, key=_get_day_number)
    return sorted_lines[start:end]


def _get_day_number(line: MatchLine) -> int:
    return line.date.toordinal()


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
)


def match_lines(
    book_lines: list[MatchLine], statement_lines: list[MatchLine], passes: Iterable[MatchPass] = ALL_PASSES
) -> list[Match]:
    """Each line is in at most one match, and an ambiguous line is in none."""
    pool = LinePool(book_lines, statement_lines)
    for run_pass in passes:
        run_pass(pool)
    return pool.matches
