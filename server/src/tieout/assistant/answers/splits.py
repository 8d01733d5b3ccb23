"""Splits a measure by ledger, party, TDS section or GST component."""

from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass, replace
from decimal import Decimal
from uuid import UUID

from tieout.assistant.answers.evaluation import build_flow_filter, evaluate_measure, find_value
from tieout.assistant.query import Dimension, Measure, Metric
from tieout.ledger.group_types import Category, GroupType
from tieout.ledger.metrics.flows import FlowLine, list_flow_lines
from tieout.ledger.metrics.parties import PartyRole, list_party_balances
from tieout.ledger.metrics.results import MetricUnavailableError, Source, sum_sources
from tieout.ledger.metrics.snapshot import Counterparty, LedgerReader
from tieout.ledger.metrics.tax_codes import GstComponent, find_gst_component
from tieout.ledger.metrics.totals import TYPE_TOTALS, Total
from tieout.ledger.metrics.vouchers import Flow
from tieout.ledger.periods import MonthRange

UNALLOCATED_LABEL = "Unallocated"

_ROLES_BY_TYPE = {GroupType.PAYABLES: PartyRole.VENDOR, GroupType.RECEIVABLES: PartyRole.CUSTOMER}


@dataclass(frozen=True, slots=True)
class Part:
    label: str
    amount: Decimal
    sources: tuple[Source, ...]


def split_measure(
    ledger: LedgerReader, measure: Measure, months: MonthRange, dimension: Dimension
) -> list[Part]:
    """Return the parts that are not zero, largest first."""
    if dimension is Dimension.PARTY:
        parts = _split_by_party(ledger, measure, months)
    elif isinstance(measure.metric, Flow):
        parts = _split_flow(ledger, measure, measure.metric, months, _LINE_LABELERS[dimension])
    elif measure.metric in (Metric.NET_GST, Metric.NET_GST_BALANCE):
        parts = _split_net_gst(ledger, measure, months)
    else:
        parts = _split_by_group(ledger, measure, months)
    return sorted((part for part in parts if part.amount), key=lambda part: (-part.amount, part.label))


def _get_component_label(line: FlowLine) -> str:
    return find_gst_component(line.account.name) or line.account.name


_LINE_LABELERS: dict[Dimension, Callable[[FlowLine], str]] = {
    Dimension.LEDGER: lambda line: line.account.name,
    Dimension.SECTION: lambda line: line.tds_section or "Section not recorded",
    Dimension.COMPONENT: _get_component_label,
}


def _build_parts(labelled_sources: Iterable[tuple[str, Source]]) -> list[Part]:
    sources_by_label: dict[str, list[Source]] = defaultdict(list)
    for label, source in labelled_sources:
        sources_by_label[label].append(source)
    return [Part(label, sum_sources(sources), tuple(sources)) for label, sources in sources_by_label.items()]


def _split_flow(
    ledger: LedgerReader,
    measure: Measure,
    flow: Flow,
    months: MonthRange,
    get_label: Callable[[FlowLine], str],
) -> list[Part]:
    flow_filter = build_flow_filter(ledger, measure)
    amounts: dict[tuple[str, UUID], Decimal] = defaultdict(Decimal)
    for line in list_flow_lines(ledger, flow, months, flow_filter):
        amounts[get_label(line), line.account.gl_group_id] += line.amount
    return _build_parts(
        (label, Source(gl_group_id, months, amount, flow_filter.party or ledger.snapshot.parties.get(label)))
        for (label, gl_group_id), amount in amounts.items()
    )


def _split_by_group(ledger: LedgerReader, measure: Measure, months: MonthRange) -> list[Part]:
    value = evaluate_measure(ledger, measure, months)
    if value.parts:
        return [Part(label, amount, value.sources) for label, amount in value.parts]
    gl_groups = ledger.snapshot.gl_groups
    if len(value.sources) == 1 and measure.metric is Metric.ACCOUNTS:
        return _split_single_group(ledger, measure, months)
    return [Part(gl_groups[source.gl_group_id].name, source.amount, (source,)) for source in value.sources]


def _split_single_group(ledger: LedgerReader, measure: Measure, months: MonthRange) -> list[Part]:
    """One group splits into its accounts, and one income or expense account into its parties."""
    accounts = [ledger.snapshot.accounts[key] for key in measure.account_ids]
    if accounts[0].type in _ROLES_BY_TYPE or (len(accounts) == 1 and not measure.is_balance):
        return _split_by_party(ledger, measure, months)
    values = [
        evaluate_measure(ledger, replace(measure, account_ids=frozenset([row.id])), months)
        for row in accounts
    ]
    return [Part(row.name, value.value, value.sources) for row, value in zip(accounts, values, strict=True)]


def _split_net_gst(ledger: LedgerReader, measure: Measure, months: MonthRange) -> list[Part]:
    values = {key: find_value(ledger, replace(measure, gst_component=key), months) for key in GstComponent}
    return [Part(key, value.value, value.sources) for key, value in values.items() if value is not None]


def _split_by_party(ledger: LedgerReader, measure: Measure, months: MonthRange) -> list[Part]:
    if isinstance(measure.metric, Flow):
        parties = ledger.snapshot.get_derived_value("parties_by_id", lambda: _index_parties(ledger))

        def get_party_name(line: FlowLine) -> str:
            return UNALLOCATED_LABEL if line.party_id is None else parties[line.party_id].name

        return _split_flow(ledger, measure, measure.metric, months, get_party_name)
    group_types = _list_group_types(ledger, measure)
    if len(group_types) == 1 and (role := _ROLES_BY_TYPE.get(group_types[0])):
        gl_group_ids = {source.gl_group_id for source in evaluate_measure(ledger, measure, months).sources}
        sources = [
            row for row in list_party_balances(ledger, role, months.last) if row.gl_group_id in gl_group_ids
        ]
        if not sources:
            raise MetricUnavailableError(
                "This needs ledger entries with parties, or a trial balance row for each party."
            )
        return _build_parts((source.party.name, source) for source in sources if source.party)
    if group_types == [GroupType.REVENUE]:
        return _split_by_party(ledger, replace(measure, metric=Flow.SALES), months)
    if group_types and all(group_type.category is Category.EXPENSE for group_type in group_types):
        return _split_by_party(ledger, replace(measure, metric=Flow.SPEND), months)
    raise MetricUnavailableError(f"The books do not split {measure.label} by party.")


def _list_group_types(ledger: LedgerReader, measure: Measure) -> list[GroupType]:
    if isinstance(measure.metric, Total) and measure.metric in TYPE_TOTALS:
        return list(TYPE_TOTALS[measure.metric].group_types)
    account_ids = measure.account_ids if measure.metric is Metric.ACCOUNTS else ()
    return list({ledger.snapshot.accounts[key].type for key in account_ids})


def _index_parties(ledger: LedgerReader) -> dict[int | None, Counterparty]:
    return {party.party_id: party for party in ledger.snapshot.parties.values()}
