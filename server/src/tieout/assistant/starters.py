"""Suggests first questions that the company's own books can answer."""

from contextlib import suppress

from sqlalchemy.orm import Session

from tieout.assistant.answers.overviews import list_movers
from tieout.assistant.answers.splits import UNALLOCATED_LABEL, split_measure
from tieout.assistant.query import Dimension
from tieout.assistant.schemas import StarterQuestion
from tieout.assistant.understanding.total_measures import VENDOR_SPEND
from tieout.ledger.context import LedgerContext
from tieout.ledger.group_types import GroupType
from tieout.ledger.metrics.results import MetricUnavailableError
from tieout.ledger.metrics.snapshot import LedgerReader, open_ledger
from tieout.ledger.periods import MonthRange


def list_starter_questions(session: Session, context: LedgerContext) -> list[StarterQuestion]:
    ledger = open_ledger(session, context.company)
    if context.month not in ledger.snapshot.history.imported_months:
        return [StarterQuestion(text="What can you do?", topic="help")]
    months = MonthRange(context.month, context.month)
    return ledger.snapshot.get_derived_value(("starters", months), lambda: _build_questions(ledger, months))


def _build_questions(ledger: LedgerReader, months: MonthRange) -> list[StarterQuestion]:
    questions = [
        StarterQuestion(text=f"Summarise {months.last:%B}", topic="summary"),
        StarterQuestion(text="What is waiting for me?", topic="close"),
    ]
    with suppress(MetricUnavailableError):
        questions += [
            StarterQuestion(text=f"Why did {mover.name} change in {months.last:%B}?", topic="variance")
            for mover in list_movers(ledger.snapshot, months, months.shift(-1), is_balance=False)[:1]
        ]
    with suppress(MetricUnavailableError):
        questions += _list_entry_questions(ledger, months)
    return [*questions, StarterQuestion(text="What is our current ratio?", topic="ratio")]


def _list_entry_questions(ledger: LedgerReader, months: MonthRange) -> list[StarterQuestion]:
    parts = split_measure(ledger, VENDOR_SPEND, months, Dimension.PARTY)
    vendor_names = [part.label for part in parts if part.label != UNALLOCATED_LABEL]
    questions = [
        StarterQuestion(text=f"How much has {name} billed us this year?", topic="vendor")
        for name in vendor_names[:1]
    ]
    if ledger.snapshot.list_groups([GroupType.TDS_PAYABLE]):
        questions.append(StarterQuestion(text="TDS deducted this quarter, by section", topic="tax"))
    elif ledger.snapshot.list_groups([GroupType.GST_OUTPUT]):
        questions.append(StarterQuestion(text="Net GST this month", topic="tax"))
    return questions
