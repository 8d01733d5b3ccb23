"""The state that the steps of one import share."""

from dataclasses import dataclass

from sqlalchemy.orm import Session

from tieout.auth.models import User
from tieout.companies.models import Company
from tieout.imports.layout import Layout
from tieout.imports.schemas import (
    ChangedBalance,
    Confirmation,
    ImportOptions,
    ImportPreview,
    Problem,
    ProgressCallback,
)
from tieout.reconciliations.ledger_sync import SignedOffWorkError, apply_ledger_change


@dataclass(frozen=True, slots=True)
class ImportRun:
    """Steps write to `session` regardless of problems. The service rolls back unless there are none."""

    session: Session
    company: Company
    actor: User | None
    layout: Layout
    options: ImportOptions
    preview: ImportPreview
    report_progress: ProgressCallback

    def add_problem(self, code: str, message: str, confirmation: Confirmation | None = None) -> None:
        self.preview.problems.append(Problem(code=code, message=message, confirmation=confirmation))

    def update_reconciliations(self) -> None:
        changes = apply_ledger_change(self.session, self.company.id, self.actor, should_reopen=True)
        self.preview.changed_balances = [ChangedBalance.model_validate(change) for change in changes]
        if reopening_changes := [change for change in changes if change.is_reopening]:
            refusal = SignedOffWorkError(reopening_changes)
            self.add_problem(refusal.code, refusal.message, Confirmation.REOPEN)
