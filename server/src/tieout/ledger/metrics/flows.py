"""Sums the ledger entries of a flow, such as a vendor's bills or the TDS deducted."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import lru_cache, partial, reduce
from operator import or_
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, and_, any_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from tieout.ledger.entries import ENTRY_MONTH, build_date_condition
from tieout.ledger.metrics.coverage import describe_coverage, list_entry_months
from tieout.ledger.metrics.results import MetricUnavailableError, MetricValue, Source, sum_sources
from tieout.ledger.metrics.snapshot import Account, Counterparty, LedgerReader, LedgerSnapshot
from tieout.ledger.metrics.tax_codes import GstComponent, find_gst_component, find_tds_section
from tieout.ledger.metrics.vouchers import FLOW_RULES, Flow, Posting, Trait, get_account_traits
from tieout.ledger.models import LedgerEntry
from tieout.ledger.money import ZERO, format_money
from tieout.ledger.periods import MonthRange, format_month_range

_TDS_FLOWS = (Flow.TDS_DEDUCTED, Flow.TDS_DEPOSITED)


class FlowLine(NamedTuple):
    """The total of the entries that agree in all other fields. `amount` raises the flow when positive."""

    account: Account
    month: date
    party_id: int | None
    tds_section: str | None
    voucher_account_ids: list[int]
    amount: Decimal


@dataclass(frozen=True, slots=True)
class FlowFilter:
    party: Counterparty | None = None
    tds_section: str | None = None
    gst_component: GstComponent | None = None
    # When not empty, matches the flow's entries in these accounts, or else the vouchers that post to them.
    account_ids: frozenset[int] = frozenset()


def calculate_flow(
    ledger: LedgerReader, flow: Flow, months: MonthRange, flow_filter: FlowFilter
) -> MetricValue:
    control_groups = ledger.snapshot.list_groups(FLOW_RULES[flow].control_types)
    lines = list_flow_lines(ledger, flow, months, flow_filter)
    if not lines and not control_groups:
        raise MetricUnavailableError("The books have no ledger for this.")
    # A total of zero cites the group in which nothing was found.
    sources = group_into_sources(lines, flow_filter.party) or [
        Source(control_groups[0].id, months, ZERO, flow_filter.party)
    ]
    notes = describe_coverage(ledger, months, control_groups)
    if flow_filter.tds_section is not None:
        notes.extend(_describe_unrecorded_sections(ledger, flow, months, flow_filter.party))
        if not lines:
            party = f" for {flow_filter.party.name}" if flow_filter.party else ""
            sentence = (
                f"No TDS entry under {flow_filter.tds_section} is recorded{party} "
                f"in {format_month_range(months)}."
            )
            raise MetricUnavailableError(" ".join([sentence, *notes]))
    return MetricValue(sum_sources(sources), tuple(sources), notes=tuple(notes))


def list_flow_lines(
    ledger: LedgerReader, flow: Flow, months: MonthRange, flow_filter: FlowFilter
) -> list[FlowLine]:
    lines = _load_lines(ledger, flow, months, flow_filter.party)
    if flow_filter.tds_section is not None:
        lines = [line for line in lines if line.tds_section == flow_filter.tds_section]
    if component := flow_filter.gst_component:
        lines = [line for line in lines if find_gst_component(line.account.name) is component]
    if account_ids := flow_filter.account_ids:
        account_types = {ledger.snapshot.accounts[key].type for key in account_ids}
        if flow is Flow.SPEND or account_types.issubset(FLOW_RULES[flow].control_types):
            return [line for line in lines if line.account.id in account_ids]
        return [line for line in lines if not account_ids.isdisjoint(line.voucher_account_ids)]
    return lines


def group_into_sources(lines: Iterable[FlowLine], party: Counterparty | None) -> list[Source]:
    amounts: dict[tuple[date, UUID], Decimal] = defaultdict(Decimal)
    for line in lines:
        amounts[line.month, line.account.gl_group_id] += line.amount
    return [
        Source(gl_group_id, MonthRange(month, month), amount, party)
        for (month, gl_group_id), amount in sorted(amounts.items())
    ]


def _describe_unrecorded_sections(
    ledger: LedgerReader, flow: Flow, months: MonthRange, party: Counterparty | None
) -> list[str]:
    lines = _load_lines(ledger, flow, months, party)
    unrecorded_amounts = [line.amount for line in lines if line.tds_section is None]
    if not unrecorded_amounts:
        return []
    if len(unrecorded_amounts) == len(lines):
        raise MetricUnavailableError("The section is not recorded on these TDS entries.")
    amount = format_money(sum(unrecorded_amounts, ZERO), ledger.company.currency)
    return [f"The section is not recorded for another {amount}."]


def _load_lines(
    ledger: LedgerReader, flow: Flow, months: MonthRange, party: Counterparty | None
) -> list[FlowLine]:
    """A party's lines come from its index. The lines of all parties are cached month by month."""
    entry_months = list_entry_months(ledger, months)
    if party is not None:
        if party.party_id is None:
            raise MetricUnavailableError(f"No ledger entries have been imported for {party.name}.")
        return _query_lines(ledger, flow, months, party.party_id)
    return [
        line
        for month in entry_months
        for line in ledger.snapshot.get_derived_value(
            ("flow", flow, month), partial(_query_lines, ledger, flow, MonthRange(month, month), None)
        )
    ]


def _query_lines(
    ledger: LedgerReader, flow: Flow, months: MonthRange, party_id: int | None
) -> list[FlowLine]:
    snapshot = ledger.snapshot
    traits = snapshot.get_derived_value("traits", partial(_map_account_traits, snapshot))
    keys = (
        LedgerEntry.account_id,
        ENTRY_MONTH.label("month"),
        LedgerEntry.party_id,
        LedgerEntry.tds_section,
        LedgerEntry.voucher_account_ids,
        (LedgerEntry.amount > 0).label("is_debit"),
    )
    scope = snapshot.get_derived_value(("flow_scope", flow), partial(_build_scope_condition, traits, flow))
    query = select(*keys, func.sum(LedgerEntry.amount)).where(scope, build_date_condition(months))
    if party_id is not None:
        query = query.where(LedgerEntry.party_id == party_id)
    rows = ledger.session.execute(query.group_by(*keys))
    sign = FLOW_RULES[flow].sign
    lines = []
    for account_id, month, line_party_id, section, voucher_account_ids, is_debit, amount in rows:
        voucher_traits = reduce(or_, [traits[key] for key in voucher_account_ids])
        if _is_in_flow(flow, traits[account_id], voucher_traits, is_debit, line_party_id is not None):
            account = snapshot.accounts[account_id]
            tds_section = _get_tds_section(section, account) if flow in _TDS_FLOWS else None
            lines.append(
                FlowLine(account, month, line_party_id, tds_section, voucher_account_ids, sign * amount)
            )
    return lines


def _get_tds_section(column_value: str | None, account: Account) -> str | None:
    if column_value:
        return find_tds_section(column_value) or column_value
    return find_tds_section(account.name)


def _map_account_traits(snapshot: LedgerSnapshot) -> dict[int, int]:
    """Plain integers, because combining Trait members for every row is several times slower."""
    return {account.id: get_account_traits(account).value for account in snapshot.accounts.values()}


@lru_cache(maxsize=4096)
def _is_in_flow(
    flow: Flow, account_traits: int, voucher_traits: int, is_debit: bool, has_party: bool
) -> bool:
    posting = Posting(Trait(account_traits), Trait(voucher_traits), is_debit, has_party)
    return FLOW_RULES[flow].includes_posting(posting)


def _build_scope_condition(traits: dict[int, int], flow: Flow) -> ColumnElement[bool]:
    required_trait = FLOW_RULES[flow].required_trait
    account_ids = [account_id for account_id, value in traits.items() if value & required_trait.value]
    if required_trait is not Trait.BANK:
        return LedgerEntry.account_id == any_(literal(account_ids, ARRAY(Integer)))
    other_account_ids = list(traits.keys() - account_ids)
    is_other_account = LedgerEntry.account_id == any_(literal(other_account_ids, ARRAY(Integer)))
    return and_(is_other_account, LedgerEntry.voucher_account_ids.overlap(account_ids))
