"""States a measure's value in a sentence."""

from tieout.assistant.answers.writer import AnswerWriter, describe_range
from tieout.assistant.query import Measure, Metric
from tieout.ledger.metrics.ratios import Ratio, count_days
from tieout.ledger.metrics.results import FigureUnit, MetricValue
from tieout.ledger.metrics.totals import Total
from tieout.ledger.metrics.vouchers import Flow
from tieout.ledger.periods import MonthRange

_PARTY_TEMPLATES: dict[Total | Ratio | Flow | Metric, str] = {
    Flow.SPEND: "{party} billed you {amount} {range}, net of debit notes and before GST and TDS.",
    Metric.SPEND_WITH_GST: "{party} billed you {amount} {range}, including GST and before TDS.",
    Metric.SALES_WITH_GST: "You invoiced {party} {amount} {range}, including GST.",
    Flow.PAID: "You paid {party} {amount} {range}.",
    Flow.SALES: "You sold {amount} to {party} {range}, net of credit notes and before GST.",
    Flow.RECEIVED: "You received {amount} from {party} {range}.",
    Flow.TDS_DEDUCTED: "You deducted {amount} of TDS from {party}{section} {range}.",
    Metric.OWED_TO_VENDOR: "You owed {party} {amount} {range}.",
    Metric.OWED_BY_CUSTOMER: "{party} owed you {amount} {range}.",
}
_COMPANY_TEMPLATES: dict[Total | Ratio | Flow | Metric, str] = {
    Flow.SPEND: "Vendors billed you {amount} {range}, net of debit notes and before GST and TDS.",
    Metric.SPEND_WITH_GST: "Vendors billed you {amount} {range}, including GST and before TDS.",
    Metric.SALES_WITH_GST: "You invoiced {amount} {range}, including GST.",
    Flow.PAID: "You paid vendors {amount} {range}.",
    Flow.RECEIVED: "You received {amount} from customers {range}.",
    Flow.TDS_DEDUCTED: "You deducted {amount} of TDS{section} {range}.",
    Flow.TDS_DEPOSITED: "You deposited {amount} of TDS{section} {range}, by date of payment.",
}
_NEGATIVE_TEMPLATES: dict[Total | Ratio | Flow | Metric, str] = {
    Metric.OWED_TO_VENDOR: "You owed {party} nothing {range}: they held an advance of {amount} from you.",
    Metric.OWED_BY_CUSTOMER: "{party} owed you nothing {range}: you held an advance of {amount} from them.",
    Total.NET_PROFIT: "You made a net loss of {amount} {range}.",
    Metric.NET_GST: "Input tax exceeded output tax by {amount} {range}.",
}


def state_value(writer: AnswerWriter, measure: Measure, months: MonthRange, value: MetricValue) -> str:
    amount = value.value
    template = (
        "{label} stood at {amount} {range}." if measure.is_balance else "{label} came to {amount} {range}."
    )
    if isinstance(measure.metric, Ratio):
        template = (
            "{label} came to {amount} {range}."
            if value.unit is FigureUnit.DAYS
            else "{label} was {amount} {range}."
        )
    elif amount < 0 and measure.metric in _NEGATIVE_TEMPLATES and not measure.gst_component:
        template, amount = _NEGATIVE_TEMPLATES[measure.metric], -amount
    elif not measure.account_ids:
        template = (_PARTY_TEMPLATES if measure.party_name else _COMPANY_TEMPLATES).get(
            measure.metric, template
        )
    return template.format(
        label=measure.label,
        party=measure.party_name,
        section=f" under {measure.tds_section}" if measure.tds_section else "",
        amount=writer.format_value(amount, value.unit),
        range=describe_range(measure, months),
    )


def state_formula(writer: AnswerWriter, months: MonthRange, value: MetricValue) -> str:
    """Show the inputs of a quotient."""
    numerator, denominator = (f"{label} of {writer.format_value(amount)}" for label, amount in value.parts)
    days = f" × {count_days(months)} days" if value.unit is FigureUnit.DAYS else ""
    return f"That is {numerator} ÷ {denominator}{days}."
