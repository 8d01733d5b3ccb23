from collections.abc import Callable, Coroutine
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response, UploadFile
from fastapi.responses import FileResponse
from fastapi.routing import APIRoute
from starlette.requests import ClientDisconnect

from tieout.attachments import service
from tieout.attachments.models import OwnerType
from tieout.attachments.queries import get_attachment
from tieout.attachments.schemas import AttachmentSummary
from tieout.attachments.storage import FileStore, StorageError
from tieout.auth.access import CurrentUser, get_accessible_company
from tieout.body_limit import allow_file_upload
from tieout.dependencies import AppSettings, DatabaseSession
from tieout.errors import NotFoundError, RuleViolationError

DOWNLOAD_HEADERS = {
    "X-Content-Type-Options": "nosniff",
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "Cache-Control": "private, no-store",
}


class UploadRoute(APIRoute):
    """Receives the whole form before any dependency takes a database connection."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            allow_file_upload(request.scope, service.MAX_ATTACHMENT_SIZE)
            # FastAPI reuses the parsed form. Its own parsing would report every failure as a 400.
            try:
                await request.form(max_files=1, max_fields=10)
            except OSError as error:
                raise StorageError(error) from error
            except ClientDisconnect as error:
                raise RuleViolationError("The upload was interrupted.", code="upload_interrupted") from error
            return await handle_request(request)

        return handle_upload


router = APIRouter(prefix="/attachments", tags=["attachments"])


def upload_attachment(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    file: UploadFile,
    company_id: Annotated[UUID, Form(alias="companyId")],
    owner_type: Annotated[OwnerType, Form(alias="ownerType")],
    owner_id: Annotated[UUID | None, Form(alias="ownerId", description="The reconciliation's id.")] = None,
    file_name: Annotated[
        str | None,
        Form(alias="fileName", description="Replaces the part's name, which React Native percent-encodes."),
    ] = None,
) -> AttachmentSummary:
    """Adding evidence is an edit, so it raises the reconciliation's version."""
    company = get_accessible_company(user, company_id)
    store = FileStore(settings.storage_directory)
    attachment = service.inspect_upload(user, company.id, file_name or file.filename or "", file.file)
    if owner_type is OwnerType.MESSAGE:
        attachment = service.save_attachment(session, store, attachment, file.file)
    elif owner_id is None:
        raise RuleViolationError("ownerId: required when ownerType is reconciliation", code="invalid_request")
    else:
        attachment = service.save_evidence(session, store, attachment, file.file, owner_id)
    return AttachmentSummary.model_validate(attachment)


router.add_api_route("", upload_attachment, methods=["POST"], route_class_override=UploadRoute)


@router.get("/{attachment_id}")
def get_attachment_summary(
    session: DatabaseSession, user: CurrentUser, attachment_id: UUID
) -> AttachmentSummary:
    return AttachmentSummary.model_validate(get_attachment(session, user, attachment_id))


@router.get("/{attachment_id}/content", response_class=FileResponse)
def download_attachment(
    session: DatabaseSession, settings: AppSettings, user: CurrentUser, attachment_id: UUID
) -> FileResponse:
    attachment = get_attachment(session, user, attachment_id)
    path = FileStore(settings.storage_directory).get_path(attachment.id)
    if not path.is_file():
        raise NotFoundError("This file is missing from the server’s storage. Tell your administrator.")
    return FileResponse(
        path, media_type=attachment.mime, filename=attachment.file_name, headers=DOWNLOAD_HEADERS
    )


@router.delete("/{attachment_id}", status_code=204)
def remove_attachment(session: DatabaseSession, user: CurrentUser, attachment_id: UUID) -> None:
    """Removing evidence is an edit, so it raises the reconciliation's version."""
    service.remove_attachment(session, user, attachment_id)
