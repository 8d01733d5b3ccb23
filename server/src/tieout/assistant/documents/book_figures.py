"""Finds the figure of the books that corresponds to a figure of a document."""

import re
from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from tieout.assistant.answers.evaluation import evaluate_measure, find_value, get_default_range
from tieout.assistant.answers.writer import AnswerWriter, describe_range, format_label
from tieout.assistant.documents.invoice_numbers import build_number_condition
from tieout.assistant.documents.labels import GST_COMPONENTS, AmountKind
from tieout.assistant.documents.selection import Selection
from tieout.assistant.query import Measure, Metric
from tieout.ledger.group_types import GroupType
from tieout.ledger.metrics.results import MetricUnavailableError, MetricValue, Source, join_words, sum_sources
from tieout.ledger.metrics.snapshot import Account, Counterparty, LedgerReader
from tieout.ledger.metrics.tax_codes import GstComponent, find_gst_component
from tieout.ledger.metrics.vouchers import Flow
from tieout.ledger.models import LedgerEntry
from tieout.ledger.periods import MonthRange, get_month_of

_Definition = tuple[Flow | Metric, str]

# For each kind: the metric and label for a vendor's document, and those for a customer's.
_MEASURES: dict[AmountKind, tuple[_Definition, _Definition | None]] = {
    AmountKind.TAXABLE: ((Flow.SPEND, "Bills before GST"), (Flow.SALES, "Sales before GST")),
    AmountKind.GST: ((Flow.GST_INPUT, "Input GST"), (Flow.GST_OUTPUT, "Output GST")),
    AmountKind.TDS: ((Flow.TDS_DEDUCTED, "TDS deducted"), None),
    AmountKind.TOTAL: ((Metric.SPEND_WITH_GST, "Bills with GST"), (Metric.SALES_WITH_GST, "Sales with GST")),
    AmountKind.PAID: ((Flow.PAID, "Payments"), (Flow.RECEIVED, "Receipts")),
    AmountKind.CLOSING_BALANCE: ((Metric.OWED_TO_VENDOR, "Payable"), (Metric.OWED_BY_CUSTOMER, "Receivable")),
    **{
        kind: ((Flow.GST_INPUT, f"Input {kind}"), (Flow.GST_OUTPUT, f"Output {kind}"))
        for kind in GST_COMPONENTS
    },
}
_PURCHASE_TITLE = re.compile(r"purchase|vendor|supplier|inward|\b2[ab]\b|deductee|\btds\b", re.IGNORECASE)
_SALES_TITLE = re.compile(r"\bsales\b|customer|outward|gstr.?1\b", re.IGNORECASE)
# Invoice numbers restart every year, so a bill is looked for near its date.
_BOOKING_WINDOW = timedelta(days=150)
_SETTLEMENT_TYPES = (GroupType.CASH_AND_BANK, GroupType.SHORT_TERM_DEBT)
_NON_TAXABLE_TYPES = (
    GroupType.PAYABLES,
    GroupType.RECEIVABLES,
    GroupType.GST_INPUT,
    GroupType.GST_OUTPUT,
    GroupType.TDS_PAYABLE,
)


@dataclass(frozen=True, slots=True)
class BookFigure:
    label: str
    # Continues "The books show <amount> …".
    description: str
    value: MetricValue


def find_book_figure(writer: AnswerWriter, selection: Selection, kind: AmountKind | None) -> BookFigure:
    """Raise MetricUnavailableError, with the reason, when the books have no corresponding figure."""
    document, party_name = selection.document, selection.party_name
    if kind is AmountKind.CLOSING_BALANCE and party_name is None and document.attachment.statement:
        return _find_bank_balance(writer, selection)
    if kind not in _MEASURES or selection.row_filter is not None:
        raise MetricUnavailableError("I cannot tell which figure of the books corresponds to it.")
    # Only a register of several parties corresponds to the whole company's figure.
    is_register = selection.table is not None and selection.table.has_party_column
    if party_name is None and (document.invoice_number or not is_register):
        raise MetricUnavailableError("It names no vendor or customer that is in the books.")

    months = selection.months or document.months or get_default_range(writer.ledger, writer.month)
    is_sale = _is_sale(writer.ledger, selection, kind, months)
    definition = _MEASURES[kind][is_sale]
    if definition is None or (kind is AmountKind.CLOSING_BALANCE and party_name is None):
        raise MetricUnavailableError("I cannot tell which figure of the books corresponds to it.")
    metric, label = definition
    if party_name is not None and document.invoice_number and selection.months is None:
        return _find_invoice_figure(
            writer.ledger, selection, writer.ledger.snapshot.parties[party_name], kind, is_sale
        )
    measure = Measure(
        metric,
        f"{label} for {party_name}" if party_name else label,
        is_balance=kind is AmountKind.CLOSING_BALANCE,
        party_name=party_name,
        gst_component=GstComponent(kind) if kind in GST_COMPONENTS else None,
    )
    return _evaluate(writer.ledger, measure, months)


def _evaluate(ledger: LedgerReader, measure: Measure, months: MonthRange) -> BookFigure:
    label = (
        measure.label
        if measure.label[1].isupper() or measure.account_ids
        else measure.label[0].lower() + measure.label[1:]
    )
    description = f"as {label} {describe_range(measure, months)}"
    return BookFigure(format_label(measure, months), description, evaluate_measure(ledger, measure, months))


def _is_sale(ledger: LedgerReader, selection: Selection, kind: AmountKind, months: MonthRange) -> bool:
    """Whether the document is about sales, by its party's entries or else by its title and headings."""
    if selection.party_name is not None:
        span = MonthRange(months.shift(-12).first, months.last)
        spend, sales = (
            find_value(ledger, Measure(flow, "", party_name=selection.party_name), span)
            for flow in (Flow.SPEND, Flow.SALES)
        )
        is_purchase, is_sale = bool(spend and spend.value), bool(sales and sales.value)
    else:
        title = f"{selection.document.heading} {selection.document.name}"
        is_purchase, is_sale = bool(_PURCHASE_TITLE.search(title)), bool(_SALES_TITLE.search(title))
    if is_purchase == is_sale and kind is not AmountKind.TDS:
        raise MetricUnavailableError("I cannot tell whether to compare it with purchases or with sales.")
    return is_sale and not is_purchase


def _find_bank_balance(writer: AnswerWriter, selection: Selection) -> BookFigure:
    """Use the bank account whose name the statement prints, or the only one."""
    document = selection.document
    accounts = [
        account
        for account in writer.ledger.snapshot.list_accounts([GroupType.CASH_AND_BANK])
        if "cash" not in account.name.lower()
    ]
    words = set(re.findall(r"\w+", f"{document.heading} {document.name}".lower()))
    if len(accounts) > 1:
        accounts = [
            account for account in accounts if account.name.lower().split()[0] in words - {"bank", "current"}
        ]
    is_bank_statement = bool(words & {"bank", "ifsc", "withdrawal", "withdrawals", "deposit", "deposits"})
    if len(accounts) != 1 or not is_bank_statement or document.months is None:
        raise MetricUnavailableError("I cannot tell which account of the books it belongs to.")
    measure = Measure(
        Metric.ACCOUNTS, accounts[0].name, is_balance=True, account_ids=frozenset({accounts[0].id})
    )
    return _evaluate(writer.ledger, measure, document.months)


def _find_invoice_figure(
    ledger: LedgerReader, selection: Selection, party: Counterparty, kind: AmountKind, is_sale: bool
) -> BookFigure:
    number = selection.document.invoice_number or ""
    if kind in (AmountKind.PAID, AmountKind.CLOSING_BALANCE):
        raise MetricUnavailableError("The books do not match payments to single invoices.")
    postings = (
        _load_invoice_postings(ledger, party.party_id, number, selection.document.days)
        if party.party_id
        else []
    )
    if not postings:
        raise MetricUnavailableError(f"I found no entry for {party.name} with the number {number}.")
    sign = -1 if is_sale or kind is AmountKind.TDS else 1
    amounts: dict[tuple[UUID, date], Decimal] = defaultdict(Decimal)
    for _, account, day, amount in postings:
        if _belongs_to_kind(account, kind, is_sale):
            amounts[account.gl_group_id, get_month_of(day)] += sign * amount
    sources = tuple(
        Source(gl_group_id, MonthRange(month, month), amount, party)
        for (gl_group_id, month), amount in amounts.items()
    )
    value = MetricValue(sum_sources(sources), sources)
    vouchers = join_words(sorted({posting[0] for posting in postings}))
    return BookFigure(
        f"{kind} booked on {vouchers}", f"as {kind if kind.isupper() else kind.lower()} on {vouchers}", value
    )


def _load_invoice_postings(
    ledger: LedgerReader, party_id: int, number: str, days: tuple[date, date] | None
) -> list[tuple[str, Account, date, Decimal]]:
    """Leave out the payment of the invoice, which can carry its number as a reference."""
    query = select(
        LedgerEntry.voucher,
        LedgerEntry.account_id,
        LedgerEntry.entry_date,
        LedgerEntry.amount,
        LedgerEntry.voucher_account_ids,
    ).where(
        LedgerEntry.party_id == party_id,
        build_number_condition(number),
    )
    if days is not None:
        query = query.where(
            LedgerEntry.entry_date.between(days[0] - _BOOKING_WINDOW, days[1] + _BOOKING_WINDOW)
        )
    accounts = ledger.snapshot.accounts
    return [
        (voucher, accounts[account_id], day, amount)
        for voucher, account_id, day, amount, voucher_account_ids in ledger.session.execute(query)
        if not any(accounts[key].type in _SETTLEMENT_TYPES for key in voucher_account_ids)
    ]


def _belongs_to_kind(account: Account, kind: AmountKind, is_sale: bool) -> bool:
    is_gst = account.type is (GroupType.GST_OUTPUT if is_sale else GroupType.GST_INPUT)
    is_taxable = account.type not in _NON_TAXABLE_TYPES
    if kind in GST_COMPONENTS:
        return is_gst and find_gst_component(account.name) is GstComponent(kind)
    return {
        AmountKind.TAXABLE: is_taxable and "round" not in account.name.lower(),
        AmountKind.GST: is_gst,
        AmountKind.TDS: account.type is GroupType.TDS_PAYABLE,
        AmountKind.TOTAL: is_taxable or is_gst,
    }[kind]
