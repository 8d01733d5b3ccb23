"""Uploads, their previews and the import history."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Request, Response, UploadFile
from sqlalchemy import select
from sqlalchemy.orm import Session, defer

from tieout.admin.access import Administrator, RequestedCompany, SubmittedForm, get_record
from tieout.admin.rendering import redirect_to, render_page
from tieout.admin.uploads.forms import (
    get_shown_period,
    group_new_accounts,
    is_read_differently,
    parse_options,
)
from tieout.admin.uploads.jobs import queue_upload
from tieout.admin.uploads.models import Upload, UploadStatus
from tieout.admin.uploads.storage import save_upload_file
from tieout.attachments.file_names import sanitize_name
from tieout.companies.models import Company
from tieout.dependencies import AppSettings, DatabaseSession
from tieout.errors import RuleViolationError, TieoutError
from tieout.imports.schemas import CONFIRMATION_LABELS, ROLE_LABELS, ImportKind
from tieout.imports.service import list_import_records
from tieout.imports.templates import build_template
from tieout.ledger.models import GlGroup
from tieout.tables.limits import MAX_FILE_SIZE, MEGABYTE

router = APIRouter()


def lock_requested_upload(session: DatabaseSession, upload_id: UUID) -> Upload:
    upload = get_record(session, Upload, upload_id)
    session.refresh(upload, with_for_update=True)
    return upload


LockedUpload = Annotated[Upload, Depends(lock_requested_upload)]


@router.get("/companies/{company_id}/imports")
def list_imports(request: Request, session: DatabaseSession, company: RequestedCompany) -> Response:
    return _render_imports(request, session, company, ImportKind.BALANCES)


@router.post("/companies/{company_id}/imports")
def upload_file(
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
    administrator: Administrator,
    company: RequestedCompany,
    kind: Annotated[ImportKind, Form()],
    file: UploadFile,
) -> Response:
    upload = Upload(
        company=company,
        actor=administrator,
        kind=kind,
        file_name=sanitize_name(file.filename or "") or "Unnamed file",
        status=UploadStatus.PREVIEWING,
    )
    session.add(upload)
    session.flush()
    try:
        save_upload_file(settings, upload.id, file.file)
    except TieoutError as error:
        session.rollback()
        return _render_imports(request, session, company, kind, error)
    queue_upload(session, upload, administrator, UploadStatus.PREVIEWING)
    return redirect_to(f"/uploads/{upload.id}")


@router.get("/import-templates/{kind}")
def download_template(kind: ImportKind) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="tieout-{kind}-template.csv"'}
    return Response(build_template(kind), media_type="text/csv", headers=headers)


@router.get("/uploads/{upload_id}")
def show_upload(request: Request, session: DatabaseSession, upload_id: UUID) -> Response:
    return _render_upload(request, session, get_record(session, Upload, upload_id))


@router.post("/uploads/{upload_id}")
def submit_review(
    request: Request,
    session: DatabaseSession,
    administrator: Administrator,
    upload: LockedUpload,
    form: SubmittedForm,
) -> Response:
    """Queue the import or, after a correction that can change figures, a new preview."""
    if not upload.status.is_editable or form.get("revision") != str(upload.revision):
        return redirect_to(f"/uploads/{upload.id}")
    try:
        options = parse_options(form, upload.options, upload.preview)
    except RuleViolationError as error:
        return _render_upload(request, session, upload, error)
    needs_new_preview = is_read_differently(options, upload.options)
    if needs_new_preview:
        options.confirmations = set()
    upload.options_json = options.model_dump(mode="json")
    should_import = form.get("action") == "import" and not needs_new_preview
    queue_upload(
        session, upload, administrator, UploadStatus.IMPORTING if should_import else UploadStatus.PREVIEWING
    )
    return redirect_to(f"/uploads/{upload.id}", None if should_import else "corrections_saved")


@router.post("/uploads/{upload_id}/retry")
def retry_preview(session: DatabaseSession, administrator: Administrator, upload: LockedUpload) -> Response:
    if upload.status.is_editable:
        queue_upload(session, upload, administrator, UploadStatus.PREVIEWING)
    return redirect_to(f"/uploads/{upload.id}")


@router.post("/uploads/{upload_id}/discard")
def discard_upload(session: DatabaseSession, upload: LockedUpload) -> Response:
    if not upload.status.is_editable:
        return redirect_to(f"/uploads/{upload.id}")
    session.delete(upload)
    return redirect_to(f"/companies/{upload.company_id}/imports", "upload_discarded")


def _render_imports(
    request: Request, session: Session, company: Company, kind: ImportKind, error: TieoutError | None = None
) -> Response:
    pending_query = (
        select(Upload)
        .where(Upload.company_id == company.id, Upload.status != UploadStatus.IMPORTED)
        .order_by(Upload.created_at.desc())
        .options(defer(Upload.preview_json))
    )
    return render_page(
        request,
        "imports.html",
        error,
        company=company,
        selected_kind=kind,
        pending_uploads=session.scalars(pending_query).all(),
        records=list_import_records(session, company.id),
        max_file_size=MAX_FILE_SIZE,
        max_megabytes=MAX_FILE_SIZE // MEGABYTE,
    )


def _render_upload(
    request: Request, session: Session, upload: Upload, error: TieoutError | None = None
) -> Response:
    company, preview = upload.company, upload.preview
    if upload.status is not UploadStatus.READY:
        return render_page(
            request, "upload_status.html", error, company=company, upload=upload, preview=preview
        )
    return render_page(
        request,
        "upload_preview.html",
        error,
        company=company,
        upload=upload,
        preview=preview,
        options=upload.options,
        shown_period=get_shown_period(upload.options, preview),
        account_groups=group_new_accounts(preview),
        existing_group_names=set(
            session.scalars(select(GlGroup.name).where(GlGroup.company_id == company.id))
        ),
        role_labels=ROLE_LABELS[upload.kind],
        confirmation_labels=CONFIRMATION_LABELS,
    )
