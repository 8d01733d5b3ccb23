"""Reports imported months whose entries do not tie to their balances."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date

from sqlalchemy.orm import Session

from tieout.companies.models import Company
from tieout.imports.problems import format_count
from tieout.ledger.models import GlGroup
from tieout.ledger.money import format_money
from tieout.ledger.periods import MonthRange, format_month
from tieout.ledger.ties import Tie, list_ties

_LISTED_GAP_COUNT = 5


def list_tie_warnings(
    session: Session, company: Company, months: MonthRange, gl_groups: Collection[GlGroup]
) -> list[str]:
    """Months without any entries are left out, because entries are optional."""
    ties = list_ties(session, company, months, gl_groups)
    names = {gl_group.id: gl_group.name for gl_group in gl_groups}
    months_with_entries = {tie.month for tie in ties if tie.entry_count}
    untied_by_month: dict[date, list[Tie]] = defaultdict(list)
    for tie in ties:
        if tie.month in months_with_entries and tie.gap:
            untied_by_month[tie.month].append(tie)
    warnings = []
    for month, untied in untied_by_month.items():
        largest = sorted(untied, key=lambda tie: -abs(tie.gap))[:_LISTED_GAP_COUNT]
        gaps = ", ".join(
            f"{names[tie.gl_group_id]} by {format_money(abs(tie.gap), company.currency)}" for tie in largest
        )
        warnings.append(
            f"The entries of {format_month(month)} do not tie to the trial balance in "
            f"{format_count(len(untied), 'GL group', 'GL groups')}. Largest first: {gaps}."
        )
    return warnings
