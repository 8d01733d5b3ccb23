from datetime import date, timedelta
from decimal import Decimal
from itertools import accumulate

from hypothesis import given, settings
from hypothesis import strategies as st

from tieout.documents.pages import DocumentPage
from tieout.statements.reader import read_statement
from tieout.statements.statement import InvalidStatementError

HEADER = ["Date", "Narration", "Debit", "Credit", "Balance"]

amounts = st.integers(-(10**11), 10**11).map(lambda cents: Decimal(cents).scaleb(-2))
line_amounts = st.lists(amounts.filter(bool), min_size=2, max_size=12)
date_formats = st.sampled_from(["%d/%m/%Y", "%d-%b-%y", "%Y-%m-%d", "%b %d, %Y"])
balance_formats = st.sampled_from(
    [
        lambda amount: f"{amount}",
        lambda amount: f"{abs(amount):,} {'Dr' if amount < 0 else 'Cr'}",
        lambda amount: f"(₹{-amount:,})" if amount < 0 else f"₹{amount:,}",
    ]
)
hostile_cells = st.one_of(
    st.sampled_from(
        [
            *HEADER,
            *("", "-", "Amount", "Dr / Cr", "DR", "Total", "Opening balance", "Closing balance: 5.00"),
            *("02/12/2026", "29 Feb", "12/31", "31/02/2026", "01/12/2026 to 31/12/2026", "46000"),
            *("0", "5.00", "-5.00", "1.234", "1,00", "10.00 Dr", "NaN", "1e99", "9" * 16, "9" * 19, "\0"),
        ]
    ),
    st.text(max_size=12),
)


def build_rows(opening_balance, changes, date_format="%d/%m/%Y", format_balance=str):
    balances = list(accumulate(changes, initial=opening_balance))[1:]
    return [
        [
            f"{date(2026, 12, 1) + timedelta(days=index):{date_format}}",
            "Transfer",
            f"{-change:,}" if change < 0 else "",
            f"{change:,}" if change > 0 else "",
            format_balance(balance),
        ]
        for index, (change, balance) in enumerate(zip(changes, balances, strict=True))
    ]


def read_rows(rows):
    """Return None for a refusal. Any other exception fails the test."""
    try:
        return read_statement([DocumentPage("sheet 1", "", rows)])
    except InvalidStatementError:
        return None


@given(amounts, line_amounts, date_formats, balance_formats, st.booleans())
def test_any_consistent_statement_is_read_exactly(
    opening_balance, changes, date_format, format_balance, is_newest_first
):
    rows = build_rows(opening_balance, changes, date_format, format_balance)

    statement = read_rows([HEADER, *(reversed(rows) if is_newest_first else rows)])

    assert (statement.opening_balance, [line.amount for line in statement.lines]) == (
        opening_balance,
        changes,
    )


@given(amounts, line_amounts, st.data())
def test_statement_that_lacks_any_line_is_refused(opening_balance, changes, data):
    rows = build_rows(opening_balance, changes)
    del rows[data.draw(st.integers(0, len(rows) - 1))]
    summary = [
        ["Opening balance", str(opening_balance), "Closing balance", str(opening_balance + sum(changes))]
    ]

    assert read_rows([*summary, HEADER, *rows]) is None


@settings(max_examples=400)
@given(st.lists(st.lists(hostile_cells, max_size=6), max_size=6), st.integers(0, 6))
def test_any_table_is_refused_or_adds_up(rows, header_index):
    statement = read_rows([*rows[:header_index], HEADER, *rows[header_index:]])

    assert statement is None or (
        statement.opening_balance + sum(line.amount for line in statement.lines) == statement.closing_balance
    )


@settings(max_examples=300)
@given(amounts, line_amounts, st.integers(0, 4), hostile_cells)
def test_damaged_cell_in_a_middle_line_never_changes_the_closing_balance(
    opening_balance, changes, column_index, cell
):
    rows = build_rows(opening_balance, [*changes, Decimal("1.00")])
    rows[1][column_index] = cell

    statement = read_rows([HEADER, *rows])

    assert statement is None or statement.closing_balance == opening_balance + sum(changes) + 1
