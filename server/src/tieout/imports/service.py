"""Previews and applies imports. A preview is the import itself, rolled back."""

from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tieout.auth.models import User
from tieout.companies.models import Company
from tieout.companies.service import lock_company
from tieout.errors import RuleViolationError
from tieout.imports.balances import import_balances
from tieout.imports.entries import import_entries
from tieout.imports.mappings import remember_layout, select_layout
from tieout.imports.models import ImportRecord
from tieout.imports.run import ImportRun
from tieout.imports.schemas import ImportKind, ImportOptions, ImportPreview, Problem, ProgressCallback
from tieout.jobs.queue import enqueue_job
from tieout.ledger.periods import get_last_day
from tieout.notifications.publish import LiveUpdate, publish_update
from tieout.tables.cells import UnreadableValueError
from tieout.tables.reader import open_table

_IMPORTERS = {ImportKind.BALANCES: import_balances, ImportKind.ENTRIES: import_entries}
_HISTORY_LENGTH = 200


class ImportRefusedError(RuleViolationError):
    code = "import_refused"

    def __init__(self, preview: ImportPreview) -> None:
        super().__init__(" ".join(problem.message for problem in preview.problems))
        self.preview = preview


def preview_import(
    session: Session,
    company: Company,
    kind: ImportKind,
    path: Path,
    options: ImportOptions,
    report_progress: ProgressCallback | None = None,
) -> ImportPreview:
    """Report what apply_import would do, and write nothing."""
    with session.begin_nested() as savepoint:
        preview = _run_import(session, company, kind, path, options, None, report_progress)
        savepoint.rollback()
    return preview


def apply_import(
    session: Session,
    company: Company,
    kind: ImportKind,
    path: Path,
    options: ImportOptions,
    *,
    file_name: str,
    actor: User | None,
    report_progress: ProgressCallback | None = None,
) -> ImportPreview:
    """Import the whole file, or write nothing and raise ImportRefusedError. The caller commits."""
    with session.begin_nested():
        preview = _run_import(session, company, kind, path, options, actor, report_progress)
        if preview.problems:
            raise ImportRefusedError(preview)
    session.add(_build_record(company, preview, file_name, actor))
    if preview.has_changes:
        publish_update(session, LiveUpdate(type="ledger_changed", company_id=company.id))
        enqueue_job(session, "regenerate_insights", {"company_id": str(company.id)})
    return preview


def list_import_records(session: Session, company_id: UUID) -> list[ImportRecord]:
    """Return the latest imports, newest first."""
    query = select(ImportRecord).where(ImportRecord.company_id == company_id)
    return list(session.scalars(query.order_by(ImportRecord.created_at.desc()).limit(_HISTORY_LENGTH)))


def _run_import(
    session: Session,
    company: Company,
    kind: ImportKind,
    path: Path,
    options: ImportOptions,
    actor: User | None,
    report_progress: ProgressCallback | None,
) -> ImportPreview:
    preview = ImportPreview(kind=kind)
    with open_table(path) as sheets:
        layout = select_layout(session, company.id, sheets, options, preview)
        if layout is None:
            return preview
        lock_company(session, company.id)
        run = ImportRun(
            session, company, actor, layout, options, preview, report_progress or (lambda _: None)
        )
        try:
            _IMPORTERS[kind](run)
        except UnreadableValueError as error:
            preview.problems.append(Problem(code=error.code, message=error.message))
        if options.column_roles:
            remember_layout(session, company.id, layout)
    run.report_progress(1)
    preview.confirmed_problems = [
        problem for problem in preview.problems if problem.confirmation in options.confirmations
    ]
    preview.problems = [
        problem for problem in preview.problems if problem.confirmation not in options.confirmations
    ]
    return preview


def _build_record(
    company: Company, preview: ImportPreview, file_name: str, actor: User | None
) -> ImportRecord:
    return ImportRecord(
        company_id=company.id,
        kind=preview.kind,
        file_name=file_name,
        actor_id=actor.id if actor else None,
        first_date=preview.first_date or preview.months[0],
        last_date=preview.last_date or get_last_day(preview.months[-1]),
        row_count=preview.entry_count or preview.account_count,
        total_debits=preview.total_debits,
        total_credits=preview.total_credits,
        confirmations=sorted({str(problem.confirmation) for problem in preview.confirmed_problems}),
        has_changes=preview.has_changes,
    )
