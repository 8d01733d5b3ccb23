"""The rows of the audit export's Variances sheet."""

from collections.abc import Iterator, Sequence

from sqlalchemy.orm import Session

from tieout.ledger.comparisons import ComparisonMode, calculate_variance, select_comparison
from tieout.ledger.context import LedgerContext
from tieout.ledger.models import GlGroup
from tieout.ledger.money import ZERO
from tieout.variances.analysis import analyze_comparison, load_company_history
from tieout.variances.explanation import write_explanation
from tieout.workpapers.spreadsheet import Cell

# An explanation takes several queries, and the request waits for all of them.
MAX_EXPLANATION_COUNT = 50
EXPLANATION_SCOPE = (
    f"Every MoM variance is explained, and the {MAX_EXPLANATION_COUNT} largest QoQ and YoY changes. "
    "The app explains the others."
)


def iterate_variance_rows(
    session: Session, context: LedgerContext, gl_groups: Sequence[GlGroup]
) -> Iterator[list[Cell]]:
    history = load_company_history(session, context.company, context.month)
    for mode in ComparisonMode:
        comparisons = {
            group.id: select_comparison(
                history, context.month, mode, is_profit_and_loss=group.type.is_profit_and_loss
            )
            for group in gl_groups
        }
        variances = {
            group.id: calculate_variance(history, group.id, comparisons[group.id]) for group in gl_groups
        }
        ranked_groups = sorted(gl_groups, key=lambda group: -abs(variances[group.id].change or ZERO))
        for rank, group in enumerate(ranked_groups):
            comparison, variance = comparisons[group.id], variances[group.id]
            explanation = None
            if mode is ComparisonMode.MOM or rank < MAX_EXPLANATION_COUNT:
                analysis = analyze_comparison(session, context.company, group, comparison, history)
                explanation = write_explanation(analysis)
            yield [
                group.code,
                group.name,
                mode.value,
                comparison.format_range(comparison.current),
                comparison.format_range(comparison.prior),
                variance.current,
                variance.prior,
                variance.change,
                "new" if variance.prior == 0 and variance.change else variance.change_percent,
                explanation,
            ]
