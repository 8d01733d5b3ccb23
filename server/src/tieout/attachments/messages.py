"""The attachments of messages. A file is uploaded first, then claimed by the message that carries it."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from tieout.attachments.models import Attachment, ExtractionStatus, OwnerType
from tieout.attachments.queries import list_attachments
from tieout.attachments.service import delete_attachments
from tieout.auth.models import User
from tieout.errors import NotFoundError, RuleViolationError

MAX_ATTACHMENTS_PER_MESSAGE = 5


def claim_message_attachments(
    session: Session, user: User, company_id: UUID, attachment_ids: Collection[UUID], message_id: UUID
) -> list[Attachment]:
    """Give `user`'s unsent uploads to a message. Claiming them again for the same message is allowed."""
    unique_ids = set(attachment_ids)
    if not unique_ids:
        return []
    if len(unique_ids) > MAX_ATTACHMENTS_PER_MESSAGE:
        raise RuleViolationError(
            f"A message can have up to {MAX_ATTACHMENTS_PER_MESSAGE} files.", code="too_many_attachments"
        )
    query = (
        select(Attachment)
        .where(
            Attachment.id.in_(unique_ids),
            Attachment.company_id == company_id,
            Attachment.uploaded_by_id == user.id,
            Attachment.owner_type == OwnerType.MESSAGE,
            or_(Attachment.owner_id.is_(None), Attachment.owner_id == message_id),
        )
        .order_by(Attachment.created_at)
        .with_for_update(of=Attachment, key_share=True)
    )
    attachments = list(session.scalars(query))
    if len(attachments) != len(unique_ids):
        raise NotFoundError("A file is no longer available. Attach it again.", code="attachment_not_found")
    for attachment in attachments:
        attachment.owner_id = message_id
    return attachments


def list_message_attachments(session: Session, message_ids: Collection[UUID]) -> dict[UUID, list[Attachment]]:
    return list_attachments(session, OwnerType.MESSAGE, message_ids)


def delete_message_attachments(session: Session, message_ids: Collection[UUID]) -> None:
    query = select(Attachment.id).where(
        Attachment.owner_type == OwnerType.MESSAGE, Attachment.owner_id.in_(message_ids)
    )
    delete_attachments(session, session.scalars(query).all())


def count_pending_attachments(session: Session, attachment_ids: Collection[UUID]) -> int:
    query = select(func.count()).where(
        Attachment.id.in_(attachment_ids), Attachment.extraction_status == ExtractionStatus.PENDING
    )
    return session.scalars(query).one()
