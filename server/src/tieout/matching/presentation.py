"""Converts a proposal to what users read: the API's response and the summary note."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import replace

from tieout.ledger.money import ZERO, format_money
from tieout.matching.items import calculate_unexplained_amount, summarize_items, summarize_open_items
from tieout.matching.lines import Match, MatchLine, sum_amounts
from tieout.matching.models import ClearedBy
from tieout.matching.proposal import Proposal
from tieout.matching.schemas import ItemKind, MatchedLine, MatchSummary, StatementProposal
from tieout.reconciliations.models import Reconciliation
from tieout.reconciliations.rules import calculate_difference

ITEM_KIND_LABELS = {
    ItemKind.PAYMENT_NOT_CLEARED: "Payments not yet cleared",
    ItemKind.DEPOSIT_IN_TRANSIT: "Deposits in transit",
    ItemKind.NOT_ON_STATEMENT: "In the books, not on the statement",
    ItemKind.NOT_IN_BOOKS: "On the statement, not in the books",
    ItemKind.OTHER: "Other items",
}


def summarize_proposal(proposal: Proposal, reconciliation: Reconciliation) -> StatementProposal:
    can_apply = proposal.blocking_flag is None
    closing_balance = proposal.period.closing_balance if can_apply else None
    ledger_balance = proposal.scope.closing_balance
    difference = None if ledger_balance is None else calculate_difference(ledger_balance, closing_balance)
    items = proposal.items if can_apply else []
    open_items = summarize_open_items(items, reconciliation)
    cleared_items = [item for item in items if item.cleared_by is ClearedBy.STATEMENT]
    return StatementProposal(
        attachment_id=proposal.attachment.id,
        file_name=proposal.attachment.file_name,
        direction=proposal.direction,
        scope_kind=proposal.scope.kind,
        scope_name=proposal.scope.name,
        can_apply=can_apply,
        flags=proposal.flags,
        opening_balance=proposal.period.opening_balance,
        closing_balance=closing_balance,
        ledger_balance=ledger_balance,
        difference=difference,
        opening_gap=proposal.opening_gap,
        unexplained_amount=calculate_unexplained_amount(difference, open_items),
        line_count=len(proposal.period.lines),
        matched_line_count=proposal.matched_line_count,
        matches=_summarize_matches(proposal),
        items=open_items,
        cleared_items=summarize_items(cleared_items, reconciliation),
    )


def _summarize_matches(proposal: Proposal) -> list[MatchSummary]:
    if proposal.comparison is None:
        return []
    matches = sorted(proposal.comparison.matches, key=lambda match: match.statement_lines[0].date)
    return [
        MatchSummary(
            rule=match.rule,
            amount=sum_amounts(match.book_lines),
            statement_lines=_summarize_lines(match.statement_lines),
            book_lines=_summarize_lines(match.book_lines),
        )
        for match in matches
    ] + [_summarize_reversal(match) for match in proposal.comparison.reversals]


def _summarize_reversal(match: Match) -> MatchSummary:
    """Show the carried items with their own sign, beside the entries that cancel them."""
    carried_lines = [replace(line, amount=-line.amount) for line in match.statement_lines]
    return MatchSummary(
        rule=match.rule,
        amount=sum_amounts(match.book_lines),
        statement_lines=[],
        book_lines=_summarize_lines([*carried_lines, *match.book_lines]),
    )


def _summarize_lines(lines: Iterable[MatchLine]) -> list[MatchedLine]:
    return [
        MatchedLine(
            date=line.date,
            description=line.description,
            party=line.party,
            reference=line.reference or line.voucher,
            amount=line.amount,
            is_carried_forward=line.carried_item_id is not None,
        )
        for line in lines
    ]


def write_summary_note(proposal: StatementProposal, currency: str) -> str:
    """Describe a proposal that leaves nothing unexplained."""
    sentences = [f"Reconciled to {proposal.file_name}."]
    if proposal.matched_line_count:
        sentences.append(
            f"{proposal.matched_line_count} of {proposal.line_count} statement lines match the ledger."
        )
    if not proposal.items:
        return " ".join([*sentences, "The balances agree."])
    amounts_by_kind = defaultdict(list)
    for item in proposal.items:
        amounts_by_kind[item.kind].append(item.amount)
    sentences.append(f"The difference of {format_money(proposal.difference or ZERO, currency)} consists of:")
    kind_totals = [
        f"{label} ({len(amounts)}): {format_money(sum(amounts, ZERO), currency)}"
        for kind, label in ITEM_KIND_LABELS.items()
        if (amounts := amounts_by_kind[kind])
    ]
    return "\n".join([" ".join(sentences), *kind_totals])
