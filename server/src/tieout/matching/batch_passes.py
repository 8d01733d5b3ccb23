"""The passes that match several lines against one."""

from bisect import bisect_left, bisect_right
from collections import Counter
from collections.abc import Callable, Iterator
from itertools import product

from tieout.matching.combinations import find_only_combination
from tieout.matching.lines import (
    TIGHT_WINDOW,
    USUAL_WINDOW,
    Match,
    MatchLine,
    MatchRule,
    Window,
    sum_amounts,
)
from tieout.matching.pool import Group, LinePool, ListKeys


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


def match_net_amounts(pool: LinePool) -> None:
    """One entry against all remaining lines of one day, such as a loan instalment less its interest."""
    entries_by_amount = pool.group_lines(lambda line: [line.amount])
    matches = [
        Match(MatchRule.COMBINATION, (entry,), tuple(lines))
        for _, lines in pool.group_lines(lambda line: [line.date]).values()
        if len(lines) > 1
        for entry in entries_by_amount[sum_amounts(lines)][0]
        if USUAL_WINDOW.includes(entry.date, lines[0].date)
        and not any(pool.have_conflicting_parties(entry, line) for line in lines)
    ]
    _add_disjoint_matches(pool, matches)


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
