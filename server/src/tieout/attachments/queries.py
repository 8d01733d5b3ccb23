"""Reads attachments and their extracted content."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from tieout.attachments.models import Attachment, OwnerType
from tieout.auth.models import User
from tieout.documents.pages import DocumentPage
from tieout.errors import NotFoundError
from tieout.statements.statement import Statement

PAGES_ADAPTER = TypeAdapter(list[DocumentPage])
STATEMENT_ADAPTER = TypeAdapter(Statement)


def get_attachment(session: Session, user: User, attachment_id: UUID) -> Attachment:
    """Evidence is visible to the company's users, and a message's file only to its uploader."""
    attachment = session.scalar(
        select(Attachment).where(
            Attachment.id == attachment_id,
            Attachment.company_id.in_(user.company_ids),
            or_(Attachment.owner_type == OwnerType.RECONCILIATION, Attachment.uploaded_by_id == user.id),
        )
    )
    if attachment is None:
        raise NotFoundError("This file is not available.")
    return attachment


def list_attachments(
    session: Session, owner_type: OwnerType, owner_ids: Collection[UUID]
) -> dict[UUID, list[Attachment]]:
    """Return each owner's attachments, oldest first. An owner without any maps to an empty list."""
    query = (
        select(Attachment.owner_id, Attachment)
        .where(Attachment.owner_type == owner_type, Attachment.owner_id.in_(owner_ids))
        .order_by(Attachment.created_at)
    )
    attachments_by_owner = defaultdict(list)
    for owner_id, attachment in session.execute(query):
        attachments_by_owner[owner_id].append(attachment)
    return {owner_id: attachments_by_owner[owner_id] for owner_id in owner_ids}


def load_pages(session: Session, attachment_id: UUID) -> list[DocumentPage]:
    """Return no pages unless the extraction is done."""
    pages = session.scalar(select(Attachment.pages).where(Attachment.id == attachment_id))
    return PAGES_ADAPTER.validate_python(pages or [])
