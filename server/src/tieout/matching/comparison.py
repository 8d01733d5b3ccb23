"""Compares a period's statement lines with its entries and its existing items, as pure functions."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import date
from uuid import UUID, uuid5

from tieout.matching.items import Item, sort_items
from tieout.matching.lines import Match, MatchLine
from tieout.matching.models import ClearedBy, ItemSource
from tieout.matching.passes import ALL_PASSES, match_by_reference, match_lines


@dataclass(frozen=True, slots=True)
class Comparison:
    matches: list[Match]
    # A carried item, negated as the statement side, with the entries that reverse or book it.
    reversals: list[Match]
    unmatched_entries: list[MatchLine]
    unmatched_lines: list[MatchLine]
    cleared_item_ids: set[UUID]


def compare_lines(
    entries: list[MatchLine], statement_lines: list[MatchLine], carried_items: list[Item]
) -> Comparison:
    """A carried item joins the side on which it first appeared, and waits for its counterpart."""
    book_side = [_convert_item(item, 1) for item in carried_items if item.source is not ItemSource.STATEMENT]
    statement_side = [
        _convert_item(item, -1) for item in carried_items if item.source is ItemSource.STATEMENT
    ]
    matches = match_lines(book_side + entries, statement_side + statement_lines)
    matched_lines = _collect_lines(matches)
    reversals: list[Match] = []
    # A manual item may be waiting for an entry instead. A ledger item is reversed only under its own
    # number, because an opposite entry for the same party is usually a new bill or payment.
    for source, passes in ((ItemSource.MANUAL, ALL_PASSES), (ItemSource.LEDGER, [match_by_reference])):
        cleared_ids = {line.carried_item_id for line in matched_lines}
        open_items = [item for item in carried_items if item.source is source and item.id not in cleared_ids]
        open_entries = [entry for entry in entries if entry not in matched_lines]
        reversals += match_lines(open_entries, [_convert_item(item, -1) for item in open_items], passes)
        matched_lines |= _collect_lines(reversals)
    return Comparison(
        matches=matches,
        reversals=reversals,
        unmatched_entries=[entry for entry in entries if entry not in matched_lines],
        unmatched_lines=[line for line in statement_lines if line not in matched_lines],
        cleared_item_ids={line.carried_item_id for line in matched_lines if line.carried_item_id},
    )


def _convert_item(item: Item, sign: int) -> MatchLine:
    return MatchLine(
        item.item_date,
        sign * item.amount,
        item.description,
        item.reference,
        item.party,
        item.voucher,
        item.id,
    )


def _collect_lines(matches: Iterable[Match]) -> set[MatchLine]:
    return {line for match in matches for line in match.book_lines + match.statement_lines}


def select_carried_items(items: list[Item], month: date) -> list[Item]:
    """Return the items that were open when the month began, except those that the maker cleared."""
    return [item for item in items if item.origin_month < month and item.cleared_by is not ClearedBy.MAKER]


def update_items(
    items: list[Item], comparison: Comparison, reconciliation_id: UUID, month: date, scope_key: str
) -> list[Item]:
    """Return what replaces `items`. The maker's own items stay, and stand for lines of the same amount."""
    carried_items = [
        replace(item, cleared_by=ClearedBy.STATEMENT if item.id in comparison.cleared_item_ids else None)
        for item in select_carried_items(items, month)
    ]
    dismissed_items = [item for item in items if item.cleared_by is ClearedBy.MAKER]
    manual_items = [item for item in items if item.origin_month == month and item.source is ItemSource.MANUAL]
    found_items = _create_items(comparison, reconciliation_id, month, scope_key)
    found_ids, manual_ids = {item.id for item in found_items}, {item.id for item in manual_items}
    manual_amount_counts = Counter(item.amount for item in manual_items if item.id not in found_ids)
    new_items = []
    for item in found_items:
        if item.id in manual_ids:
            continue
        if manual_amount_counts[item.amount] > 0:
            manual_amount_counts[item.amount] -= 1
        else:
            new_items.append(item)
    return sort_items(carried_items + dismissed_items + manual_items + new_items)


def _create_items(comparison: Comparison, reconciliation_id: UUID, month: date, scope_key: str) -> list[Item]:
    """An id follows from the line, so that a later period's clearing survives applying a statement again."""
    sides = (
        (ItemSource.LEDGER, 1, comparison.unmatched_entries),
        (ItemSource.STATEMENT, -1, comparison.unmatched_lines),
    )
    occurrence_counts: Counter[str] = Counter()
    items = []
    for source, sign, lines in sides:
        for line in lines:
            identity = f"{scope_key}|{source}|{line.date}|{line.amount}|{line.voucher}"
            occurrence_counts[identity] += 1
            items.append(
                Item(
                    id=uuid5(reconciliation_id, f"{identity}|{occurrence_counts[identity]}"),
                    origin_month=month,
                    source=source,
                    item_date=line.date,
                    description=line.description
                    or line.party
                    or line.reference
                    or line.voucher
                    or "No description",
                    amount=sign * line.amount,
                    reference=line.reference,
                    party=line.party,
                    voucher=line.voucher,
                    scope_key=scope_key,
                )
            )
    return items
