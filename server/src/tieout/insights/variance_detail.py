"""Assembles the detail of a variance with its stored explanation."""

from collections.abc import Callable

from sqlalchemy import select
from sqlalchemy.orm import Session

from tieout.companies.models import Company
from tieout.insights.models import Insight
from tieout.insights.schemas import DriverRange, DriverSummary, PeriodAmount, RangeSummary, VarianceDetail
from tieout.insights.store import InsightSubject, get_current_insight
from tieout.ledger.entry_schemas import EntryFilterFields
from tieout.ledger.models import GlGroup
from tieout.ledger.periods import MonthRange, format_month_range
from tieout.ledger.schemas import GlGroupSummary
from tieout.reconciliations.models import Reconciliation
from tieout.variances.analysis import VarianceAnalysis, analyze_mode
from tieout.variances.drivers import Driver
from tieout.variances.explanation import write_explanation
from tieout.variances.facts import VarianceFacts
from tieout.variances.keys import VarianceKey
from tieout.variances.queries import build_comparison_summary, build_variance_summary
from tieout.variances.sources import EntryTotals

_COMPARABLE_PERIOD_COUNT = 6


def create_variance_subject(
    session: Session, company: Company, gl_group: GlGroup, key: VarianceKey
) -> InsightSubject:
    return _create_subject(
        company, key, lambda: analyze_mode(session, company, gl_group, key.month, key.mode)
    )


def build_variance_detail(
    session: Session, company: Company, gl_group: GlGroup, key: VarianceKey
) -> VarianceDetail:
    analysis = analyze_mode(session, company, gl_group, key.month, key.mode)
    facts = analysis.facts
    summary = build_variance_summary(key, GlGroupSummary.model_validate(gl_group), facts.variance)
    reconciliation_query = select(Reconciliation.id).where(
        Reconciliation.gl_group_id == gl_group.id, Reconciliation.month == key.month
    )
    has_entries = facts.get_totals(facts.current_months).count > 0
    return VarianceDetail(
        **dict(summary),
        mode=key.mode,
        comparison=build_comparison_summary(facts.history, facts.comparison),
        period_amounts=[
            PeriodAmount(**dict(_build_range_summary(months)), amount=facts.get_amount(months))
            for months in facts.comparison.list_comparable_ranges(_COMPARABLE_PERIOD_COUNT)
        ],
        drivers=[_build_driver_summary(facts, driver) for driver in analysis.drivers],
        entry_range=_build_range_summary(facts.current_months) if has_entries else None,
        reconciliation_id=session.scalar(reconciliation_query),
        insight=get_current_insight(session, _create_subject(company, key, lambda: analysis)),
    )


def _create_subject(
    company: Company, key: VarianceKey, get_analysis: Callable[[], VarianceAnalysis]
) -> InsightSubject:
    return InsightSubject(
        company,
        Insight.variance_key,
        str(key),
        inputs=None,
        write_text=lambda: write_explanation(get_analysis()),
    )


def _build_range_summary(months: MonthRange) -> RangeSummary:
    return RangeSummary(
        label=format_month_range(months),
        first_month=f"{months.first:%Y-%m}",
        last_month=f"{months.last:%Y-%m}",
    )


def _build_driver_summary(facts: VarianceFacts, driver: Driver) -> DriverSummary:
    current_months, prior_months = facts.driver_ranges
    return DriverSummary(
        kind=driver.kind,
        label=driver.label,
        amount=driver.amount,
        pattern=driver.pattern,
        entry_filter=EntryFilterFields.model_validate(driver.entry_filter) if driver.entry_filter else None,
        current=_build_driver_range(current_months, driver.current),
        prior=_build_driver_range(prior_months, driver.prior),
    )


def _build_driver_range(months: MonthRange | None, totals: EntryTotals | None) -> DriverRange | None:
    if months is None or totals is None:
        return None
    return DriverRange(**dict(_build_range_summary(months)), entry_count=totals.count, amount=totals.net)
