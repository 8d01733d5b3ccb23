"""The typed form of a question."""

from dataclasses import dataclass
from enum import StrEnum

from tieout.assistant.understanding.frames import Frame
from tieout.ledger.metrics.ratios import Ratio
from tieout.ledger.metrics.tax_codes import GstComponent
from tieout.ledger.metrics.totals import Total
from tieout.ledger.metrics.vouchers import Flow
from tieout.ledger.periods import MonthRange


class Metric(StrEnum):
    """What can be measured besides a Total, a Ratio or a Flow."""

    ACCOUNTS = "accounts"
    DEBITS = "debits"
    CREDITS = "credits"
    OWED_TO_VENDOR = "owed_to_vendor"
    OWED_BY_CUSTOMER = "owed_by_customer"
    SPEND_WITH_GST = "spend_with_gst"
    SALES_WITH_GST = "sales_with_gst"
    NET_GST = "net_gst"
    NET_GST_BALANCE = "net_gst_balance"


@dataclass(frozen=True, slots=True)
class Measure:
    metric: Total | Ratio | Flow | Metric
    # Restates the metric and its subject, such as "TDS deducted from Sharma Transport".
    label: str
    # Whether it is read at the end of a range instead of summed over it.
    is_balance: bool = False
    # The accounts of ACCOUNTS, DEBITS and CREDITS, or those that a Flow is narrowed to.
    account_ids: frozenset[int] = frozenset()
    party_name: str | None = None
    tds_section: str | None = None
    gst_component: GstComponent | None = None


class Operation(StrEnum):
    # Each measure in each range.
    VALUE = "value"
    SUM = "sum"
    DIFFERENCE = "difference"
    SHARE = "share"
    AVERAGE = "average"
    # These three take one measure and two ranges.
    COMPARE = "compare"
    CHANGE = "change"
    EXPLAIN = "explain"
    TREND = "trend"
    RANK = "rank"
    # The GL groups that changed most.
    MOVERS = "movers"
    ENTRIES = "entries"
    COUNT_ENTRIES = "count_entries"
    COUNT_PARTIES = "count_parties"
    CLOSE_STATUS = "close_status"
    SUMMARY = "summary"


class Dimension(StrEnum):
    LEDGER = "ledger"
    PARTY = "party"
    MONTH = "month"
    QUARTER = "quarter"
    YEAR = "year"
    SECTION = "section"
    COMPONENT = "component"


class Order(StrEnum):
    LARGEST = "largest"
    SMALLEST = "smallest"
    INCREASE = "increase"
    DECREASE = "decrease"
    LATEST = "latest"


class CloseFilter(StrEnum):
    STATUS = "status"
    WAITING = "waiting"
    DIFFERENCES = "differences"
    OPEN = "open"
    NOT_STARTED = "not_started"
    IN_PROGRESS = "in_progress"
    SUBMITTED = "submitted"
    RETURNED = "returned"
    APPROVED = "approved"


@dataclass(frozen=True, slots=True)
class Query:
    operation: Operation
    measures: tuple[Measure, ...]
    # Empty when the question names no range: the measure's default then applies.
    ranges: tuple[MonthRange, ...]
    # What a follow-up inherits from.
    frame: Frame
    dimension: Dimension | None = None
    order: Order = Order.LARGEST
    limit: int | None = None
    # The number of leading ranks to skip: 1 for "the second largest".
    rank_offset: int = 0
    # Whether a change is asked for as a percentage.
    is_percent: bool = False
    close_filter: CloseFilter = CloseFilter.STATUS
