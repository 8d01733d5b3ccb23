"""Finds the few lines that sum to one line."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import date
from decimal import Decimal
from itertools import combinations

from tieout.matching.lines import MatchLine

# Among more candidates, some subset sums to almost any amount by chance.
_MAX_CANDIDATE_COUNT = 30


def find_only_combination(total: Decimal, candidates: list[MatchLine]) -> tuple[MatchLine, ...] | None:
    """Return the candidates that sum to `total`, or None unless exactly one combination does.

    A combination is two to four lines, all lines of one day, one party's lines of one day, or all lines.
    """
    if len(candidates) < 2:
        return None
    found: set[frozenset[int]] = set()
    for indexes in _iterate_combinations(total, candidates):
        found.add(frozenset(indexes))
        if len(found) > 1:
            return None
    return tuple(candidates[index] for index in sorted(found.pop())) if found else None


def _iterate_combinations(total: Decimal, candidates: list[MatchLine]) -> Iterator[tuple[int, ...]]:
    amounts = [line.amount for line in candidates]
    indexes_by_batch: dict[tuple[date, str | None], list[int]] = defaultdict(list)
    for index, line in enumerate(candidates):
        indexes_by_batch[line.date, None].append(index)
        indexes_by_batch[line.date, line.party].append(index)
    for indexes in (*indexes_by_batch.values(), range(len(candidates))):
        if len(indexes) > 1 and sum(amounts[index] for index in indexes) == total:
            yield tuple(indexes)
    if len(candidates) <= _MAX_CANDIDATE_COUNT:
        yield from _iterate_small_combinations(int(total * 100), [int(amount * 100) for amount in amounts])


def _iterate_small_combinations(total: int, amounts: list[int]) -> Iterator[tuple[int, ...]]:
    """Complete each single amount and each pair by a later pair, in quadratic time."""
    pairs_by_sum: dict[int, list[tuple[int, int]]] = defaultdict(list)
    for first, second in combinations(range(len(amounts)), 2):
        pairs_by_sum[amounts[first] + amounts[second]].append((first, second))
    yield from pairs_by_sum.get(total, ())
    for index, amount in enumerate(amounts):
        yield from ((index, *pair) for pair in pairs_by_sum.get(total - amount, ()) if index < pair[0])
    for pair_sum, pairs in pairs_by_sum.items():
        for later_pair in pairs_by_sum.get(total - pair_sum, ()):
            yield from ((*pair, *later_pair) for pair in pairs if pair[1] < later_pair[0])
