"""Suggests what to ask next. Each suggestion is a follow-up that the parser understands."""

from tieout.assistant.answers.writer import AnswerWriter
from tieout.assistant.query import CloseFilter, Measure, Metric, Operation, Query
from tieout.ledger.metrics.ratios import Ratio
from tieout.ledger.metrics.totals import Total
from tieout.ledger.metrics.vouchers import Flow
from tieout.ledger.periods import MonthRange, add_months, format_month

_MAX_SUGGESTION_COUNT = 3

_PARTY_SUGGESTIONS: dict[Total | Ratio | Flow | Metric, tuple[str, ...]] = {
    Flow.SPEND: ("What do we owe them?", "How much did we pay them?"),
    Flow.PAID: ("What do we owe them?", "What did they bill us?"),
    Flow.TDS_DEDUCTED: ("What do we owe them?",),
    Flow.SALES: ("What do they owe us?", "What did they pay us?"),
    Flow.RECEIVED: ("What do they owe us?",),
    Metric.OWED_TO_VENDOR: ("What did they bill us this year?",),
    Metric.OWED_BY_CUSTOMER: ("Sales to them this year",),
}
_COMPANY_SUGGESTIONS: dict[Total | Ratio | Flow | Metric, tuple[str, ...]] = {
    Flow.TDS_DEDUCTED: ("By vendor", "What is the TDS payable?"),
    Flow.GST_OUTPUT: ("And net GST?",),
    Flow.GST_INPUT: ("And net GST?",),
    Total.EXPENSES: ("Top 5 expenses",),
    Total.REVENUE: ("By customer",),
    Total.RECEIVABLES: ("By customer",),
    Total.PAYABLES: ("By vendor",),
    Total.GROSS_PROFIT: ("And gross margin?",),
    Total.NET_PROFIT: ("And net margin?",),
}
_CLOSE_SUGGESTIONS = {
    CloseFilter.WAITING: "What is waiting for me?",
    CloseFilter.DIFFERENCES: "Which accounts have differences?",
    CloseFilter.STATUS: "Where does the close stand?",
}


def list_suggestions(writer: AnswerWriter, query: Query) -> list[str]:
    if query.operation is Operation.CLOSE_STATUS:
        return [text for key, text in _CLOSE_SUGGESTIONS.items() if key is not query.close_filter]
    if query.operation is Operation.SUMMARY:
        return ["What changed the most?", "Top 5 expenses", _CLOSE_SUGGESTIONS[CloseFilter.STATUS]]
    if len(query.measures) != 1:
        return []
    measure = query.measures[0]
    if query.operation in (Operation.CHANGE, Operation.COMPARE):
        return ["Why?", "Show the trend this year"]
    if query.operation is Operation.EXPLAIN:
        is_ledger = measure.metric is Metric.ACCOUNTS
        month = format_month(max(months.last for months in query.ranges))
        return [*([f"Largest entries in {month}"] if is_ledger else []), "Show the trend this year"]
    if query.operation is not Operation.VALUE or len(query.ranges) > 1:
        return []
    related = (_PARTY_SUGGESTIONS if measure.party_name else _COMPANY_SUGGESTIONS).get(measure.metric, ())
    months = writer.list_ranges(query)[0]
    trend = "Month by month" if months.month_count > 1 else "Show the trend this year"
    return [*_suggest_comparison(writer, measure, months), *related, trend][:_MAX_SUGGESTION_COUNT]


def _suggest_comparison(writer: AnswerWriter, measure: Measure, months: MonthRange) -> list[str]:
    history = writer.ledger.snapshot.history
    if measure.is_balance or months.month_count == 1:
        base_month = add_months(months.last, -1)
        text = f"Compare with {format_month(base_month)}"
    elif months.month_count == 3 and history.calendar.get_period(months.first) in (4, 7, 10):
        base_month = add_months(months.first, -1)
        is_this_year = history.calendar.get_fiscal_year(base_month) == history.calendar.get_fiscal_year(
            writer.month
        )
        if not is_this_year:
            return []
        text = f"Compare with Q{history.calendar.get_quarter(base_month)}"
    else:
        base_month = add_months(months.first, -12)
        text = "Compare with a year earlier"
    return [text] if base_month in history.imported_months else []
