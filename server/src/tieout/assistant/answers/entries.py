"""Answers that list or count the vouchers behind a measure."""

from decimal import Decimal

from tieout.assistant.answers.evaluation import build_flow_filter
from tieout.assistant.answers.values import get_single_range
from tieout.assistant.answers.writer import AnswerWriter, build_figure, build_table, count_nouns
from tieout.assistant.query import Measure, Metric, Order, Query
from tieout.assistant.refusals import UnanswerableError
from tieout.assistant.schemas import MessageContent, Outcome
from tieout.ledger.metrics.coverage import describe_coverage, list_entry_months
from tieout.ledger.metrics.flows import list_flow_lines
from tieout.ledger.metrics.results import FigureUnit, MetricUnavailableError, Source
from tieout.ledger.metrics.snapshot import LedgerReader
from tieout.ledger.metrics.totals import TYPE_TOTALS, Total
from tieout.ledger.metrics.voucher_totals import (
    EntrySelection,
    VoucherTotal,
    list_voucher_totals,
    select_account_entries,
    select_flow_entries,
)
from tieout.ledger.metrics.vouchers import FLOW_RULES, Flow
from tieout.ledger.periods import MonthRange, format_month_range, get_month_of

_DEFAULT_VOUCHER_COUNT = 8
_SIZE_ORDERS = {Order.LARGEST: -1, Order.SMALLEST: 1}


def answer_entries(writer: AnswerWriter, query: Query) -> MessageContent:
    measure, months = query.measures[0], get_single_range(writer, query)
    size_order = _SIZE_ORDERS.get(query.order, 0)
    vouchers, increase_count, decrease_count = _load_vouchers(writer, query, months, size_order)
    first, count = vouchers[0], count_nouns(increase_count + decrease_count, "voucher")
    party = f" ({first.party_name})" if first.party_name and not measure.party_name else ""
    sentences = [
        f"{measure.label}: {count} in {format_month_range(months)}.",
        f"The {query.order if size_order else 'latest'} is {first.voucher}{party} on {_format_day(first)}, "
        f"for {writer.format_value(first.amount)}.",
    ]
    figures = [build_figure(row.party_name or row.narration or row.voucher, row.amount) for row in vouchers]
    return writer.build_answer(
        [*sentences, *describe_coverage(writer.ledger, months, ())],
        figures,
        _list_sources(writer.ledger, vouchers),
        headline=None,
        table=build_table("Vouchers", figures, (f"{_format_day(row)} · {row.voucher}" for row in vouchers)),
    )


def answer_entry_count(writer: AnswerWriter, query: Query) -> MessageContent:
    measure, months = query.measures[0], get_single_range(writer, query)
    vouchers, increase_count, decrease_count = _load_vouchers(writer, query, months, 0)
    # A debit note is not a bill, whereas a credit to a ledger is one of its entries.
    is_flow = isinstance(measure.metric, Flow) or measure.metric is Total.REVENUE
    count = increase_count if is_flow else increase_count + decrease_count
    reversals = f", besides {decrease_count:,} that reverse them" if is_flow and decrease_count else ""
    label = format_month_range(months)
    headline = build_figure(f"Vouchers · {label}", Decimal(count), FigureUnit.COUNT)
    sentence = f"{measure.label}: {count_nouns(count, 'voucher')} in {label}{reversals}."
    notes = describe_coverage(writer.ledger, months, ())
    return writer.build_answer(
        [sentence, *notes], [headline], _list_sources(writer.ledger, vouchers), headline=headline
    )


def _load_vouchers(
    writer: AnswerWriter, query: Query, months: MonthRange, size_order: int
) -> tuple[list[VoucherTotal], int, int]:
    measure = query.measures[0]
    list_entry_months(writer.ledger, months)
    selection = _select_entries(writer.ledger, measure, months)
    result = list_voucher_totals(
        writer.ledger, selection, months, size_order, query.limit or _DEFAULT_VOUCHER_COUNT
    )
    if not result[0]:
        raise MetricUnavailableError(f"{measure.label}: no entries in {format_month_range(months)}.")
    return result


def _select_entries(ledger: LedgerReader, measure: Measure, months: MonthRange) -> EntrySelection:
    metric = measure.metric
    if isinstance(metric, Flow) and not measure.tds_section:
        flow_filter = build_flow_filter(ledger, measure)
        lines = list_flow_lines(ledger, metric, months, flow_filter)
        return select_flow_entries(
            lines, flow_filter.party.party_id if flow_filter.party else None, FLOW_RULES[metric].sign
        )
    if isinstance(metric, Total) and metric in TYPE_TOTALS:
        return select_account_entries(
            ledger, [row.id for row in ledger.snapshot.list_accounts(TYPE_TOTALS[metric].group_types)]
        )
    if metric in (Metric.ACCOUNTS, Metric.DEBITS, Metric.CREDITS):
        is_debit = None if metric is Metric.ACCOUNTS else metric is Metric.DEBITS
        return select_account_entries(ledger, measure.account_ids, is_debit=is_debit)
    raise UnanswerableError(
        Outcome.UNSUPPORTED, f"I cannot list single entries for {measure.label}.", [measure.label]
    )


def _format_day(voucher: VoucherTotal) -> str:
    return f"{voucher.entry_date.day} {voucher.entry_date:%b %Y}"


def _list_sources(ledger: LedgerReader, vouchers: list[VoucherTotal]) -> list[Source]:
    return [
        Source(
            ledger.snapshot.accounts[row.account_id].gl_group_id,
            MonthRange(get_month_of(row.entry_date), get_month_of(row.entry_date)),
            row.amount,
            ledger.snapshot.parties.get(row.party_name or ""),
        )
        for row in vouchers
    ]
