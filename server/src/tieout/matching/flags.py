"""The reasons to doubt or refuse a statement, as pure functions. Users read the messages."""

import re
from collections.abc import Iterator
from datetime import date, timedelta
from decimal import Decimal
from itertools import pairwise

from tieout.ledger.money import format_money
from tieout.ledger.periods import format_month, get_last_day
from tieout.matching.schemas import FlagCode, ProposalFlag
from tieout.matching.scopes import Scope
from tieout.statements.statement import Statement

_LONG_WEEKEND = timedelta(days=3)
_MIN_MATCHED_SHARE = 0.3
_MISSING_PAGE_ENTRY_COUNT = 3
_CONCLUSIVE_LINE_COUNT = 10
_NUMBER_IN_NAME = re.compile(r"(?<![0-9])(?!20[0-9]{2}\b)[0-9]{4,}")


def _format_day(day: date) -> str:
    return f"{day.day} {day:%b %Y}"


def find_period_flag(statement: Statement, month: date, entry_dates: list[date]) -> ProposalFlag | None:
    month_end = get_last_day(month)
    first_day = statement.first_day or statement.lines[0].date
    last_day = statement.last_day or statement.lines[-1].date
    if last_day < month or first_day > month_end:
        message = (
            f"This statement runs from {_format_day(first_day)} to {_format_day(last_day)}, "
            f"so it is not for {format_month(month)}."
        )
        return ProposalFlag(code=FlagCode.OTHER_PERIOD, message=message, is_blocking=True)
    overdue_count = _count_entries_after_silence(statement, month, entry_dates)
    if last_day < month_end and (statement.last_day or overdue_count > 0):
        message = (
            f"This statement ends on {_format_day(last_day)}, so it does not give the balance on "
            f"{_format_day(month_end)}. Attach one that covers the end of the month."
        )
        return ProposalFlag(code=FlagCode.ENDS_EARLY, message=message, is_blocking=True)
    if overdue_count >= _MISSING_PAGE_ENTRY_COUNT and not statement.has_printed_closing_balance:
        message = (
            f"The books have {overdue_count} entries after this statement’s last line, and it prints no "
            "closing balance. A page may be missing. Attach the whole statement."
        )
        return ProposalFlag(code=FlagCode.ENDS_EARLY, message=message, is_blocking=True)
    if statement.first_day and first_day > month:
        message = f"This statement starts on {_format_day(first_day)}. Earlier entries were not checked."
        return ProposalFlag(code=FlagCode.STARTS_LATE, message=message)
    if last_day < month_end:
        message = (
            f"The file prints no date range and its last line is on {_format_day(last_day)}. "
            f"Check that it runs to {_format_day(month_end)}."
        )
        return ProposalFlag(code=FlagCode.END_DATE_ASSUMED, message=message)
    return None


def _count_entries_after_silence(statement: Statement, month: date, entry_dates: list[date]) -> int:
    """If the lines stop for unusually long, count the later entries that should have cleared."""
    month_end = get_last_day(month)
    dates = [month] + [line.date for line in statement.lines if line.date >= month]
    longest_interval = max([_LONG_WEEKEND, *(later - earlier for earlier, later in pairwise(dates))])
    if month_end - dates[-1] <= longest_interval:
        return 0
    return sum(dates[-1] < day <= month_end - _LONG_WEEKEND for day in entry_dates)


def create_unknown_scope_flag(group_name: str) -> ProposalFlag:
    message = f"This statement does not fit {group_name} or any one account or party in it."
    return ProposalFlag(code=FlagCode.OTHER_ACCOUNT, message=message, is_blocking=True)


def find_account_number_flag(
    account_number: str | None, previous_account_number: str | None, scope_name: str
) -> ProposalFlag | None:
    """Compare the last four digits with the previous statement's, or else with a number in the name."""
    known_numbers = (
        [previous_account_number] if previous_account_number else _NUMBER_IN_NAME.findall(scope_name)
    )
    if (
        not account_number
        or not known_numbers
        or account_number[-4:] in [number[-4:] for number in known_numbers]
    ):
        return None
    message = (
        f"This statement is for the account ending {account_number[-4:]}, "
        f"but {scope_name} ends in {known_numbers[0][-4:]}."
    )
    return ProposalFlag(code=FlagCode.OTHER_ACCOUNT, message=message)


def create_no_entries_flag(month: date) -> ProposalFlag:
    message = (
        f"The ledger entries of {format_month(month)} are not imported, so the lines cannot be matched. "
        "Ask your administrator to import them."
    )
    return ProposalFlag(code=FlagCode.NO_ENTRIES, message=message)


def iterate_result_flags(
    scope: Scope, opening_gap: Decimal | None, line_count: int, matched_line_count: int, currency: str
) -> Iterator[ProposalFlag]:
    if matched_line_count < line_count * _MIN_MATCHED_SHARE and opening_gap != 0:
        message = (
            f"{matched_line_count} of {line_count} lines match {scope.name}. "
            "This statement may be for another account."
        )
        # A few lines can all be unbooked. Many unmatched lines and another opening balance cannot.
        is_certain = (
            opening_gap is not None
            and line_count >= _CONCLUSIVE_LINE_COUNT
            and matched_line_count * 10 < line_count
        )
        yield ProposalFlag(code=FlagCode.OTHER_ACCOUNT, message=message, is_blocking=is_certain)
    if opening_gap is None:
        message = (
            f"The opening balance of {scope.name} is not in the imported books, so only this month’s lines "
            "are compared."
        )
        yield ProposalFlag(code=FlagCode.PARTY_BALANCE_UNKNOWN, message=message)
    elif opening_gap != 0:
        message = (
            f"The opening balances differ by {format_money(abs(opening_gap), currency)}, beyond the items "
            "carried forward. This stays unexplained."
        )
        yield ProposalFlag(code=FlagCode.OPENING_GAP, message=message)
    if scope.entry_gap != 0:
        message = (
            "The imported entries differ from the balance’s movement by "
            f"{format_money(abs(scope.entry_gap), currency)}. This stays unexplained."
        )
        yield ProposalFlag(code=FlagCode.ENTRIES_DO_NOT_TIE, message=message)
