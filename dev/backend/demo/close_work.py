"""Takes the demo reconciliations through the product's services, at the times a team would have."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from itertools import cycle

import time_machine
from sqlalchemy import select
from sqlalchemy.orm import Session, contains_eager

from dev.backend.demo import profile
from tieout.auth.models import User
from tieout.companies.models import Company
from tieout.database import get_current_time
from tieout.ledger.models import GlGroup
from tieout.ledger.money import round_half_up
from tieout.ledger.periods import add_months
from tieout.reconciliations import service
from tieout.reconciliations.models import Reconciliation
from tieout.reconciliations.rules import ReconciliationStatus as Status

CLOSE_DURATION = timedelta(days=8)


@dataclass(frozen=True)
class Outcome:
    status: Status
    note: str | None = None
    # The difference, as a fraction of the ledger balance.
    difference_ratio: str = "0"
    return_reason: str = ""


_APPROVED = Outcome(Status.APPROVED)

# Groups without an outcome are not started. The bank is one: its statement is there to be attached.
_LAST_MONTH_OUTCOMES = {
    profile.RECEIVABLES: Outcome(
        Status.SUBMITTED,
        "Agreed to the aged receivables report. One receipt of the last day is not yet allocated there.",
        "-0.004",
    ),
    profile.INVENTORY: Outcome(
        Status.RETURNED,
        "The count sheets are short of the ledger. Probably goods in transit.",
        "0.018",
        "Attach the receipt notes for the goods in transit, or book the shortage.",
    ),
    profile.PREPAID_INSURANCE: Outcome(Status.APPROVED, "Agreed to the amortization schedule."),
    profile.INPUT_CGST: Outcome(Status.IN_PROGRESS, "One supplier's bill is missing from GSTR-2B.", "0.03"),
    profile.FIXED_ASSETS: Outcome(Status.APPROVED, "Agreed to the asset register. No additions."),
    profile.ACCUMULATED_DEPRECIATION: _APPROVED,
    profile.PAYABLES: Outcome(Status.IN_PROGRESS, difference_ratio="-0.012"),
    profile.OUTPUT_CGST: Outcome(Status.SUBMITTED, "Agreed to GSTR-1."),
    profile.OUTPUT_SGST: Outcome(Status.SUBMITTED, "Agreed to GSTR-1."),
    profile.OUTPUT_IGST: Outcome(Status.APPROVED, "Agreed to GSTR-1."),
    profile.TDS_PAYABLE: Outcome(Status.SUBMITTED, "Agreed to the deduction register, section by section."),
    profile.SALARIES_PAYABLE: Outcome(Status.APPROVED, "Agreed to the payroll register."),
    profile.ACCRUED_EXPENSES: Outcome(Status.SUBMITTED, "The legal accrual was reversed: the case settled."),
    profile.LOAN: Outcome(Status.APPROVED, "Agreed to the lender's statement."),
    profile.CAPITAL: _APPROVED,
    profile.RETAINED_EARNINGS: _APPROVED,
    profile.SALARIES: _APPROVED,
    "6020": Outcome(Status.APPROVED, "Agreed to the lease."),
    "6050": Outcome(
        Status.RETURNED,
        "Agreed to the vendor's bills.",
        return_reason="Should the large bill be capitalized? Add the engineer's report.",
    ),
    "6070": Outcome(Status.IN_PROGRESS, "This month's bill has not arrived. It needs an accrual."),
    profile.INSURANCE: _APPROVED,
    profile.DEPRECIATION: _APPROVED,
    profile.INTEREST: Outcome(Status.SUBMITTED),
}

_PREVIOUS_MONTH_OUTCOMES = {
    profile.PAYABLES: Outcome(
        Status.APPROVED, "A vendor's credit note is on its statement and was booked next month.", "0.006"
    ),
    profile.ACCRUED_EXPENSES: Outcome(Status.SUBMITTED, "Accrued on our counsel's estimate."),
}


def seed_close_work(session: Session, company: Company, makers: Sequence[User], checker: User) -> None:
    reconciliations_by_month = _load_reconciliations_by_month(session, company)
    last_month = max(reconciliations_by_month)
    for month, reconciliations in reconciliations_by_month.items():
        work = [
            (reconciliation, maker, outcome)
            for reconciliation, maker in zip(reconciliations, cycle(makers))
            if (outcome := _find_outcome(reconciliation, last_month)) is not None
        ]
        with _travel_into_close(session, month, elapsed_fraction=0.3):
            for reconciliation, maker, outcome in work:
                _prepare_reconciliation(session, reconciliation, maker, outcome)
        with _travel_into_close(session, month, elapsed_fraction=0.55):
            for reconciliation, maker, outcome in work:
                if outcome.status is not Status.IN_PROGRESS:
                    service.submit_work(session, reconciliation, maker)
        with _travel_into_close(session, month, elapsed_fraction=0.8):
            for reconciliation, _, outcome in work:
                if outcome.status is Status.APPROVED:
                    service.approve_work(session, reconciliation, checker)
                elif outcome.status is Status.RETURNED:
                    service.return_work(session, reconciliation, checker, outcome.return_reason)


def _load_reconciliations_by_month(session: Session, company: Company) -> dict[date, list[Reconciliation]]:
    query = (
        select(Reconciliation)
        .join(Reconciliation.gl_group)
        .options(contains_eager(Reconciliation.gl_group))
        .where(Reconciliation.company_id == company.id)
        .order_by(Reconciliation.month, GlGroup.code)
    )
    reconciliations_by_month = defaultdict(list)
    for reconciliation in session.scalars(query):
        reconciliations_by_month[reconciliation.month].append(reconciliation)
    return reconciliations_by_month


def _find_outcome(reconciliation: Reconciliation, last_month: date) -> Outcome | None:
    code = reconciliation.gl_group.code
    if reconciliation.month == last_month:
        return _LAST_MONTH_OUTCOMES.get(code)
    if reconciliation.month == add_months(last_month, -1):
        return _PREVIOUS_MONTH_OUTCOMES.get(code, _APPROVED)
    return _APPROVED


def _prepare_reconciliation(
    session: Session, reconciliation: Reconciliation, maker: User, outcome: Outcome
) -> None:
    difference = round_half_up(reconciliation.ledger_balance * Decimal(outcome.difference_ratio))
    service.set_supporting_balance(session, reconciliation, maker, reconciliation.ledger_balance - difference)
    if outcome.note is not None:
        service.add_note(session, reconciliation, maker, outcome.note)


@contextmanager
def _travel_into_close(session: Session, month: date, elapsed_fraction: float) -> Iterator[None]:
    """Set the clock to a past moment of `month`'s close, and write the block's rows in one flush."""
    close_start = datetime.combine(add_months(month, 1), time.min, UTC)
    duration = min(CLOSE_DURATION, get_current_time() - close_start)
    with time_machine.travel(close_start + duration * elapsed_fraction), session.no_autoflush:
        yield
        session.flush()
