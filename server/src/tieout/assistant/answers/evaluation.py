"""Evaluates one measure over one range."""

from dataclasses import replace
from datetime import date

from tieout.assistant.query import Measure, Metric
from tieout.ledger.metrics.flows import FlowFilter, calculate_flow
from tieout.ledger.metrics.gst import calculate_net_gst, calculate_net_gst_balance
from tieout.ledger.metrics.parties import PartyRole, calculate_party_balance
from tieout.ledger.metrics.postings import sum_postings
from tieout.ledger.metrics.ratios import Ratio, calculate_ratio
from tieout.ledger.metrics.results import MetricUnavailableError, MetricValue
from tieout.ledger.metrics.snapshot import LedgerReader
from tieout.ledger.metrics.totals import Total, calculate_total, sum_accounts
from tieout.ledger.metrics.vouchers import Flow
from tieout.ledger.periods import MonthRange

_FLOWS_WITH_GST = {
    Metric.SPEND_WITH_GST: (Flow.SPEND, Flow.GST_INPUT),
    Metric.SALES_WITH_GST: (Flow.SALES, Flow.GST_OUTPUT),
}
_ROLES = {Metric.OWED_TO_VENDOR: PartyRole.VENDOR, Metric.OWED_BY_CUSTOMER: PartyRole.CUSTOMER}


def get_default_range(ledger: LedgerReader, month: date) -> MonthRange:
    """The fiscal year to date. A balance is read at its end, which is the active period."""
    return MonthRange(ledger.snapshot.history.calendar.get_year_start(month), month)


def evaluate_measure(ledger: LedgerReader, measure: Measure, months: MonthRange) -> MetricValue:
    """Raise MetricUnavailableError when the books cannot give the figure."""
    metric = measure.metric
    if isinstance(metric, Total):
        return calculate_total(ledger.snapshot, metric, months)
    if isinstance(metric, Ratio):
        return calculate_ratio(ledger.snapshot, metric, months)
    flow_filter = build_flow_filter(ledger, measure)
    if isinstance(metric, Flow):
        return calculate_flow(ledger, metric, months, flow_filter)
    if metric is Metric.ACCOUNTS:
        return sum_accounts(ledger, measure.account_ids, months, is_balance=measure.is_balance)
    if metric is Metric.NET_GST:
        return calculate_net_gst(ledger, months, flow_filter)
    if metric is Metric.NET_GST_BALANCE:
        return calculate_net_gst_balance(ledger, months, measure.gst_component)
    if metric in _FLOWS_WITH_GST:
        return _add_gst(ledger, metric, months, flow_filter)
    if metric in _ROLES and flow_filter.party is not None:
        return calculate_party_balance(ledger, flow_filter.party, _ROLES[metric], months.last)
    return sum_postings(ledger, measure.account_ids, months, is_debit=metric is Metric.DEBITS)


def build_flow_filter(ledger: LedgerReader, measure: Measure) -> FlowFilter:
    party = ledger.snapshot.parties[measure.party_name] if measure.party_name else None
    return FlowFilter(party, measure.tds_section, measure.gst_component, measure.account_ids)


def find_value(ledger: LedgerReader, measure: Measure, months: MonthRange) -> MetricValue | None:
    """Evaluate a figure that only adds context, so that its absence does not stop the answer."""
    try:
        return evaluate_measure(ledger, measure, months)
    except MetricUnavailableError:
        return None


def _add_gst(
    ledger: LedgerReader, metric: Metric, months: MonthRange, flow_filter: FlowFilter
) -> MetricValue:
    base, tax = (calculate_flow(ledger, flow, months, flow_filter) for flow in _FLOWS_WITH_GST[metric])
    # Under reverse charge the input tax is paid to the government, so it is not on the vendor's bill.
    reverse_charge = calculate_flow(ledger, Flow.GST_REVERSE_CHARGE, months, flow_filter)
    tax_amount = tax.value - (reverse_charge.value if metric is Metric.SPEND_WITH_GST else 0)
    return replace(
        base,
        value=base.value + tax_amount,
        sources=(*base.sources, *tax.sources),
        parts=(("Before GST", base.value), ("GST", tax_amount)),
    )
