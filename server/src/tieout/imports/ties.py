"""Reports imported months whose entries do not tie to their balances."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date

from sqlalchemy.orm import Session

from tieout.companies.models import Company
from tieout.imports.problems import join_names
from tieout.ledger.models import GlGroup
from tieout.ledger.money import format_money
from tieout.ledger.periods import MonthRange, format_month
from tieout.ledger.ties import list_ties


def list_tie_warnings(
    session: Session, company: Company, months: MonthRange, gl_groups: Collection[GlGroup]
) -> list[str]:
    """Months without any entries are left out, because entries are optional."""
    ties = list_ties(session, company, months, gl_groups)
    names = {gl_group.id: gl_group.name for gl_group in gl_groups}
    months_with_entries = {tie.month for tie in ties if tie.entry_count}
    gaps_by_month: dict[date, list[str]] = defaultdict(list)
    for tie in sorted(ties, key=lambda tie: (tie.month, -abs(tie.gap))):
        if tie.gap and tie.month in months_with_entries:
            gaps_by_month[tie.month].append(
                f"{names[tie.gl_group_id]} by {format_money(abs(tie.gap), company.currency)}"
            )
    return [
        f"The entries of {format_month(month)} do not tie to the trial balance. "
        f"They differ in {join_names(gaps)}."
        for month, gaps in gaps_by_month.items()
    ]
