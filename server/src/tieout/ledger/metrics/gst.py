"""GST figures that combine flows or balances."""

from dataclasses import replace

from tieout.ledger.group_types import GroupType
from tieout.ledger.metrics.flows import FlowFilter, calculate_flow
from tieout.ledger.metrics.results import MetricUnavailableError, MetricValue
from tieout.ledger.metrics.snapshot import LedgerReader
from tieout.ledger.metrics.tax_codes import GstComponent, find_gst_component
from tieout.ledger.metrics.totals import sum_accounts
from tieout.ledger.metrics.vouchers import Flow
from tieout.ledger.periods import MonthRange

_BOOK_FIGURE_NOTE = "This is a book figure, not the cash due: set-off rules and unused credit change that."


def calculate_net_gst(ledger: LedgerReader, months: MonthRange, flow_filter: FlowFilter) -> MetricValue:
    """Output tax and reverse charge, less input tax."""
    output_tax = calculate_flow(ledger, Flow.GST_OUTPUT, months, flow_filter)
    reverse_charge = calculate_flow(ledger, Flow.GST_REVERSE_CHARGE, months, flow_filter)
    input_tax = calculate_flow(ledger, Flow.GST_INPUT, months, flow_filter)
    charges = {"Output GST": output_tax} | (
        {"Reverse charge": reverse_charge} if reverse_charge.value else {}
    )
    return _subtract_input_tax(charges, input_tax)


def calculate_gst_balance(
    ledger: LedgerReader, group_type: GroupType, months: MonthRange, component: GstComponent | None
) -> MetricValue:
    account_ids = [
        account.id
        for account in ledger.snapshot.list_accounts([group_type])
        if component in (None, find_gst_component(account.name))
    ]
    if not account_ids:
        raise MetricUnavailableError(f"The books have no {component or 'GST'} ledger for this.")
    return sum_accounts(ledger, account_ids, months, is_balance=True)


def calculate_net_gst_balance(
    ledger: LedgerReader, months: MonthRange, component: GstComponent | None
) -> MetricValue:
    output_tax = calculate_gst_balance(ledger, GroupType.GST_OUTPUT, months, component)
    input_tax = calculate_gst_balance(ledger, GroupType.GST_INPUT, months, component)
    return _subtract_input_tax({"Output GST": output_tax}, input_tax)


def _subtract_input_tax(charges: dict[str, MetricValue], input_tax: MetricValue) -> MetricValue:
    values = charges | {"Input GST": input_tax}
    notes = [note for value in values.values() for note in value.notes]
    return replace(
        input_tax,
        value=sum(charge.value for charge in charges.values()) - input_tax.value,
        sources=tuple(source for value in values.values() for source in value.sources),
        parts=tuple((label, value.value) for label, value in values.items()),
        notes=(_BOOK_FIGURE_NOTE, *dict.fromkeys(notes)),
    )
