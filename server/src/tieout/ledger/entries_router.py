from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import and_

from tieout.auth.access import CurrentUser, get_accessible_company
from tieout.dependencies import DatabaseSession
from tieout.errors import RuleViolationError
from tieout.ledger import entries
from tieout.ledger.balances import load_balance_history
from tieout.ledger.entry_schemas import LedgerEntriesQuery, LedgerEntryPage, LedgerEntrySummary
from tieout.ledger.periods import MonthRange, add_months, format_month_range
from tieout.ledger.schemas import GlGroupSummary
from tieout.ledger.ties import get_movement, load_group_profit_transfers

PAGE_SIZE = 50

router = APIRouter(tags=["ledger"])


@router.get("/ledger-entries")
def list_ledger_entries(
    session: DatabaseSession, user: CurrentUser, query: Annotated[LedgerEntriesQuery, Query()]
) -> LedgerEntryPage:
    gl_group = entries.get_gl_group(session, user.company_ids, query.gl_group_id)
    company = get_accessible_company(user, gl_group.company_id)
    months = MonthRange(
        date.fromisoformat(f"{query.first_month}-01"), date.fromisoformat(f"{query.last_month}-01")
    )
    if months.first > months.last:
        raise RuleViolationError("The first month must not be after the last month.")
    entry_filter = entries.EntryFilter(
        query.party_id, query.account_id, query.is_without_party, tuple(query.voucher_account_ids)
    )
    condition = and_(
        entries.build_group_condition(company, gl_group),
        entries.build_date_condition(months),
        *entries.build_filter_conditions(entry_filter),
    )
    # One entry more than a page shows whether another page follows.
    page_entries = entries.load_entry_page(session, gl_group, condition, PAGE_SIZE + 1, query.cursor)
    entry_count, entry_total = entries.sum_entries(session, gl_group, condition)
    balance_months = [add_months(months.first, -1), *months.list_months()]
    history = load_balance_history(session, company, balance_months, [gl_group.id])
    movement = get_movement(history, gl_group, months)
    entry_gap = None
    if movement is not None and entry_filter == entries.EntryFilter():
        transfers = load_group_profit_transfers(session, company, gl_group, months)
        entry_gap = movement - entry_total - sum(transfers.values())
    return LedgerEntryPage(
        gl_group=GlGroupSummary.model_validate(gl_group),
        currency=company.currency,
        range_label=format_month_range(months),
        closing_balance=(
            None
            if gl_group.type.is_profit_and_loss
            else history.get_closing_balance(gl_group.id, months.last)
        ),
        movement=movement,
        entry_count=entry_count,
        entry_total=entry_total,
        entry_gap=entry_gap,
        entries=[LedgerEntrySummary.model_validate(entry) for entry in page_entries[:PAGE_SIZE]],
        next_cursor=page_entries[PAGE_SIZE - 1].id if len(page_entries) > PAGE_SIZE else None,
    )
