"""The audit export: one period's workbook and evidence files in a ZIP archive, built on disk."""

from collections.abc import Iterator, Sequence
from contextlib import closing
from pathlib import Path
from tempfile import TemporaryDirectory
from urllib.parse import quote
from zipfile import ZIP_DEFLATED, ZipFile

from fastapi.responses import StreamingResponse
from sqlalchemy import select
from sqlalchemy.orm import Session, contains_eager, joinedload
from xlsxwriter.exceptions import FileCreateError

from tieout.attachments.file_names import sanitize_name
from tieout.attachments.models import OwnerType
from tieout.attachments.queries import list_attachments
from tieout.attachments.storage import FileStore, StorageError
from tieout.config import Settings
from tieout.errors import NotFoundError
from tieout.ledger.context import LedgerContext
from tieout.ledger.models import GlGroup
from tieout.ledger.periods import format_month
from tieout.reconciliations.models import Reconciliation
from tieout.tables.limits import MEGABYTE
from tieout.workpapers.audit_sheets import EvidenceFile, write_audit_sheets
from tieout.workpapers.spreadsheet import SpreadsheetWriter

WORKBOOK_NAME = "Reconciliations.xlsx"
# Windows refuses to extract a path of more than 260 characters.
_MAX_DIRECTORY_NAME_LENGTH = 50


def build_audit_export_response(
    session: Session, settings: Settings, context: LedgerContext
) -> StreamingResponse:
    """The caller has checked access. The archive is complete before the response starts."""
    try:
        with TemporaryDirectory() as directory:
            path = _write_archive(session, FileStore(settings.storage_directory), context, Path(directory))
            size_bytes = path.stat().st_size
            # The open file outlives its directory, and its space is freed when it closes.
            archive = path.open("rb")
    except OSError as error:
        raise StorageError(error) from error
    except FileCreateError as error:
        raise StorageError(error.args[0]) from error

    def iterate_chunks() -> Iterator[bytes]:
        with archive:
            while chunk := archive.read(MEGABYTE):
                yield chunk

    file_name = f"{sanitize_name(context.company.name)} {context.month:%Y-%m} audit export.zip".strip()
    headers = {
        "Content-Disposition": f"attachment; filename*=utf-8''{quote(file_name)}",
        "Content-Length": str(size_bytes),
        "Cache-Control": "private, no-store",
    }
    return StreamingResponse(iterate_chunks(), media_type="application/zip", headers=headers)


def _write_archive(session: Session, store: FileStore, context: LedgerContext, directory: Path) -> Path:
    reconciliations = _load_reconciliations(session, context)
    archive_path, workbook_path = directory / "export.zip", directory / WORKBOOK_NAME
    with ZipFile(archive_path, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        evidence_files = list(_add_evidence_files(archive, session, store, reconciliations))
        with closing(SpreadsheetWriter(workbook_path)) as writer:
            write_audit_sheets(writer, session, context, reconciliations, evidence_files)
        archive.write(workbook_path, WORKBOOK_NAME)
    return archive_path


def _load_reconciliations(session: Session, context: LedgerContext) -> Sequence[Reconciliation]:
    query = (
        select(Reconciliation)
        .join(Reconciliation.gl_group)
        .where(Reconciliation.company_id == context.company.id, Reconciliation.month == context.month)
        .options(
            contains_eager(Reconciliation.gl_group),
            joinedload(Reconciliation.maker),
            joinedload(Reconciliation.checker),
        )
        .order_by(GlGroup.code, GlGroup.name)
    )
    reconciliations = session.scalars(query).all()
    if not reconciliations:
        raise NotFoundError(
            f"{format_month(context.month)} has no imported balances, so there is nothing to export."
        )
    return reconciliations


def _add_evidence_files(
    archive: ZipFile, session: Session, store: FileStore, reconciliations: Sequence[Reconciliation]
) -> Iterator[EvidenceFile]:
    attachments = list_attachments(session, OwnerType.RECONCILIATION, [row.id for row in reconciliations])
    evidence = [(row, attachment) for row in reconciliations for attachment in attachments[row.id]]
    for number, (reconciliation, attachment) in enumerate(evidence, start=1):
        group_name = f"{reconciliation.gl_group.code} {reconciliation.gl_group.name}"[
            :_MAX_DIRECTORY_NAME_LENGTH
        ]
        # The number keeps paths unique when names repeat or differ only in case.
        archive_path = (
            f"Evidence/GL {sanitize_name(group_name) or 'group'}/{number:03d} {attachment.file_name}"
        )
        try:
            archive.write(store.get_path(attachment.id), archive_path)
        except FileNotFoundError:
            yield EvidenceFile(reconciliation, attachment, None)
        else:
            yield EvidenceFile(reconciliation, attachment, archive_path)
