"""Pairs lines of one amount by their dates, where the dates leave no choice."""

from collections import Counter, defaultdict
from collections.abc import Iterator
from datetime import date
from functools import cache

from tieout.matching.lines import MatchLine, Window

# A book line and a statement line.
Pair = tuple[MatchLine, MatchLine]


def pair_by_date(book_lines: list[MatchLine], statement_lines: list[MatchLine], window: Window) -> list[Pair]:
    """Return the pairs that pairing from the earliest date and from the latest date agree on.

    Lines of one date are interchangeable, so identical payments are paired one by one.
    """
    book_lines = sorted(book_lines, key=lambda line: line.date)
    statement_lines = sorted(statement_lines, key=lambda line: line.date)
    latest_pair_counts = Counter(
        (book_line.date, statement_line.date)
        for book_line, statement_line in _pair_in_order(
            book_lines[::-1], statement_lines[::-1], window, is_ascending=False
        )
    )
    pairs = []
    for book_line, statement_line in _pair_in_order(book_lines, statement_lines, window, is_ascending=True):
        if latest_pair_counts[book_line.date, statement_line.date] > 0:
            latest_pair_counts[book_line.date, statement_line.date] -= 1
            pairs.append((book_line, statement_line))
    return pairs


def _pair_in_order(
    book_lines: list[MatchLine], statement_lines: list[MatchLine], window: Window, *, is_ascending: bool
) -> Iterator[Pair]:
    """Pair two sorted lists greedily. Of two lines that are too far apart, skip the one that comes first."""
    book_index = statement_index = 0
    while book_index < len(book_lines) and statement_index < len(statement_lines):
        book_line, statement_line = book_lines[book_index], statement_lines[statement_index]
        if window.includes(book_line.date, statement_line.date):
            yield book_line, statement_line
            book_index += 1
            statement_index += 1
        elif (statement_line.date > book_line.date) == is_ascending:
            book_index += 1
        else:
            statement_index += 1


def pair_without_party(
    book_lines: list[MatchLine], statement_lines: list[MatchLine], window: Window
) -> list[Pair]:
    """Like pair_by_date, but leave out a statement line that could as well be another party's."""
    parties_by_date: dict[date, list[str]] = defaultdict(list)
    for line in book_lines:
        parties_by_date[line.date].append(line.party)
    statement_counts = Counter(line.date for line in statement_lines)

    @cache
    def is_unambiguous(book_date: date, statement_date: date) -> bool:
        rival_parties = [
            party
            for day, parties in parties_by_date.items()
            if window.includes(day, statement_date)
            for party in parties
        ]
        rival_dates = [day for day in statement_counts if window.includes(book_date, day)]
        # A payroll run: as many identical lines on one day as there are payees.
        is_run = rival_dates == [statement_date] and statement_counts[statement_date] >= len(rival_parties)
        return len(set(rival_parties)) == 1 or is_run

    return [
        (book_line, statement_line)
        for book_line, statement_line in pair_by_date(book_lines, statement_lines, window)
        if is_unambiguous(book_line.date, statement_line.date)
    ]
