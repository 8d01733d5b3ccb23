"""Chooses the answer for a query's operation."""

from collections.abc import Callable
from datetime import date

from tieout.assistant.answers import changes, entries, overviews, rankings, trends, values
from tieout.assistant.answers.close_status import answer_close_status
from tieout.assistant.answers.suggestions import list_suggestions
from tieout.assistant.answers.writer import AnswerWriter
from tieout.assistant.query import Operation, Query
from tieout.assistant.refusals import UnanswerableError
from tieout.assistant.schemas import MessageContent, Outcome
from tieout.auth.models import User
from tieout.ledger.metrics.results import MetricUnavailableError, MissingPeriodError, format_months
from tieout.ledger.metrics.snapshot import LedgerReader

_ANSWERERS: dict[Operation, Callable[[AnswerWriter, Query], MessageContent]] = {
    Operation.VALUE: values.answer_values,
    Operation.SUM: values.answer_sum,
    Operation.DIFFERENCE: values.answer_difference,
    Operation.SHARE: values.answer_share,
    Operation.AVERAGE: values.answer_average,
    Operation.COMPARE: changes.answer_change,
    Operation.CHANGE: changes.answer_change,
    Operation.EXPLAIN: changes.answer_change,
    Operation.TREND: trends.answer_trend,
    Operation.RANK: rankings.answer_ranking,
    Operation.COUNT_PARTIES: rankings.answer_party_count,
    Operation.ENTRIES: entries.answer_entries,
    Operation.COUNT_ENTRIES: entries.answer_entry_count,
    Operation.MOVERS: overviews.answer_movers,
    Operation.SUMMARY: overviews.answer_summary,
}


def answer_query(query: Query, ledger: LedgerReader, user: User, month: date) -> MessageContent:
    """Answer with `month` as the active one, or raise UnanswerableError that says what is missing."""
    writer = AnswerWriter(ledger, month)
    try:
        if query.operation is Operation.CLOSE_STATUS:
            content = answer_close_status(writer, user, query)
        else:
            content = _ANSWERERS[query.operation](writer, query)
    except MissingPeriodError as error:
        can_show_year = (
            query.operation is Operation.VALUE and month in ledger.snapshot.history.imported_months
        )
        message = f"{error.message} {_describe_books(ledger)}"
        raise UnanswerableError(
            Outcome.NO_DATA, message, ["And this year?"] if can_show_year else []
        ) from error
    except MetricUnavailableError as error:
        raise UnanswerableError(Outcome.NO_DATA, error.message) from error
    content.suggestions = list_suggestions(writer, query)
    return content


def _describe_books(ledger: LedgerReader) -> str:
    imported_months = ledger.snapshot.history.imported_months
    if not imported_months:
        return "Ask your administrator to import one."
    return f"The books cover {format_months(imported_months)}."
