"""Creates, reads and deletes a user's conversations."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tieout.assistant.models import Conversation, Message
from tieout.assistant.schemas import ChatMessage
from tieout.attachments.messages import delete_message_attachments, list_message_attachments
from tieout.attachments.models import Attachment
from tieout.auth.models import User
from tieout.companies.models import Company
from tieout.errors import NotFoundError

DEFAULT_TITLE = "New conversation"


def create_conversation(session: Session, user: User, company: Company) -> Conversation:
    conversation = Conversation(user_id=user.id, company_id=company.id, title=DEFAULT_TITLE)
    session.add(conversation)
    session.flush()
    return conversation


def list_conversations(session: Session, user: User, company: Company) -> list[Conversation]:
    query = select(Conversation).where(Conversation.user_id == user.id, Conversation.company_id == company.id)
    return list(session.scalars(query.order_by(Conversation.updated_at.desc())))


def get_conversation(
    session: Session, user: User, conversation_id: UUID, *, should_lock: bool = False
) -> Conversation:
    conversation = session.get(Conversation, conversation_id, with_for_update=should_lock or None)
    if (
        conversation is None
        or conversation.user_id != user.id
        or conversation.company_id not in user.company_ids
    ):
        raise NotFoundError("This conversation is not available.")
    return conversation


def delete_conversation(session: Session, user: User, conversation_id: UUID) -> None:
    conversation = get_conversation(session, user, conversation_id, should_lock=True)
    delete_message_attachments(session, _list_ids_with_attachments(session, conversation))
    session.delete(conversation)


def list_conversation_attachments(session: Session, conversation: Conversation) -> list[Attachment]:
    message_ids = _list_ids_with_attachments(session, conversation)
    attachments_by_message = list_message_attachments(session, message_ids) if message_ids else {}
    return [attachment for attachments in attachments_by_message.values() for attachment in attachments]


def _list_ids_with_attachments(session: Session, conversation: Conversation) -> list[UUID]:
    query = select(Message.id).where(
        Message.conversation_id == conversation.id, Message.content.has_key("attachments")
    )
    return list(session.scalars(query))


def list_messages(session: Session, conversation: Conversation) -> list[ChatMessage]:
    query = select(Message).where(Message.conversation_id == conversation.id)
    return [build_chat_message(row) for row in session.scalars(query.order_by(Message.sequence_number))]


def build_chat_message(message: Message) -> ChatMessage:
    return ChatMessage(
        id=message.id,
        client_message_id=message.client_message_id,
        role=message.role,
        status=message.status,
        created_at=message.created_at,
        **message.content,
    )
