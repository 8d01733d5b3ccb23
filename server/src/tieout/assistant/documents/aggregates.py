"""Counts the rows or parties of a table, and finds the largest or smallest of them."""

from collections import defaultdict
from dataclasses import dataclass

from tieout.assistant.documents.document import list_name_stems
from tieout.assistant.documents.findings import Finding, sum_rows
from tieout.assistant.documents.questions import Aggregate, DocumentQuestion
from tieout.assistant.documents.tables import Row, Table
from tieout.assistant.understanding.vocabulary import Phrase


@dataclass(frozen=True, slots=True)
class RowGroup:
    """One row, or all the rows of one party."""

    name: str
    rows: list[Row]


def group_rows(table: Table, rows: list[Row], question: DocumentQuestion) -> list[RowGroup]:
    """Return no groups of parties when a row names none, because it could belong to any of them."""
    if not question.is_per_party:
        return [RowGroup(" ".join(row.texts), [row]) for row in rows]
    index = table.find_party_column_index()
    if index is None or any(index not in row.text_cells for row in rows):
        return []
    rows_by_party: dict[Phrase, list[Row]] = defaultdict(list)
    for row in rows:
        rows_by_party[list_name_stems(row.text_cells[index])].append(row)
    return [RowGroup(party_rows[0].text_cells[index], party_rows) for party_rows in rows_by_party.values()]


def find_extreme_group(groups: list[RowGroup], finding: Finding, aggregate: Aggregate) -> RowGroup | None:
    """Leave out the groups that contribute nothing to `finding`."""
    candidates = [group for group in groups if sum_rows(finding, group.rows).amount]
    choose = max if aggregate is Aggregate.LARGEST else min
    return choose(candidates, key=lambda group: sum_rows(finding, group.rows).amount) if candidates else None
