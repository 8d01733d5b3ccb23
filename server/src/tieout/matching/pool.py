"""The state of one run of matching: the lines that are still unmatched, and what each line mentions."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable

from tieout.matching.lines import Match, MatchLine
from tieout.matching.names import NameIndex
from tieout.matching.references import list_reference_tokens

# The book lines and the statement lines that share a key.
Group = tuple[list[MatchLine], list[MatchLine]]
ListKeys = Callable[[MatchLine], Iterable[Hashable]]


class LinePool:
    def __init__(self, book_lines: list[MatchLine], statement_lines: list[MatchLine]) -> None:
        # Dictionaries serve as ordered sets, so that the result never depends on hash order.
        self.book_lines = dict.fromkeys(book_lines)
        self.statement_lines = dict.fromkeys(statement_lines)
        self.matches: list[Match] = []
        self.tokens = {line: sorted(list_reference_tokens(line)) for line in book_lines + statement_lines}
        # An entry without a party, such as "Salaries paid", is known by its narration.
        self.names = {line: {line.party or line.description} for line in book_lines}
        name_index = NameIndex(line.party or line.description for line in book_lines)
        for line in statement_lines:
            self.names[line] = {line.party} if line.party else name_index.find_names(line.description)
        self._parties = {line.party for line in book_lines + statement_lines} - {""}

    def has_party(self, line: MatchLine) -> bool:
        return not self.names[line].isdisjoint(self._parties)

    def have_conflicting_parties(self, book_line: MatchLine, statement_line: MatchLine) -> bool:
        return (
            bool(book_line.party)
            and self.has_party(statement_line)
            and book_line.party not in self.names[statement_line]
        )

    def group_lines(self, list_keys: ListKeys) -> dict[Hashable, Group]:
        """Group the unmatched lines by each of their keys."""
        groups: dict[Hashable, Group] = defaultdict(lambda: ([], []))
        for side_index, lines in enumerate((self.book_lines, self.statement_lines)):
            for line in lines:
                for key in list_keys(line):
                    groups[key][side_index].append(line)
        return groups

    def select_unmatched(self, lines: Iterable[MatchLine]) -> list[MatchLine]:
        return [line for line in lines if line in self.book_lines or line in self.statement_lines]

    def add_match(self, match: Match) -> None:
        for line in match.book_lines:
            del self.book_lines[line]
        for line in match.statement_lines:
            del self.statement_lines[line]
        self.matches.append(match)
