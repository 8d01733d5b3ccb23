"""Stores a question with its answer, once however often the send is retried."""

from uuid import UUID, uuid4, uuid5

import structlog
from sqlalchemy import select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tieout.assistant.conversations import (
    DEFAULT_TITLE,
    build_chat_message,
    get_conversation,
    list_conversation_attachments,
)
from tieout.assistant.models import Conversation, Message, MessageRole, MessageStatus
from tieout.assistant.replies import Question, Reply, compose_reply
from tieout.assistant.schemas import ChatMessage, MessageAttachment, MessageContent, MessageRequest
from tieout.attachments.messages import claim_message_attachments
from tieout.attachments.models import Attachment, ExtractionStatus
from tieout.auth.access import get_accessible_company
from tieout.auth.models import User
from tieout.database import get_current_time
from tieout.errors import RuleViolationError, TieoutError
from tieout.ledger.context import create_context
from tieout.text import shorten_text

MAX_TITLE_LENGTH = 80
MAX_PREVIEW_LENGTH = 140

logger = structlog.get_logger()


class AnswerFailedError(TieoutError):
    status_code = 500
    code = "answer_failed"


class ExtractionPendingError(TieoutError):
    status_code = 503
    code = "extraction_pending"


def send_message(session: Session, user: User, conversation_id: UUID, request: MessageRequest) -> ChatMessage:
    """Return the answer. The conversation's row lock makes a concurrent retry wait for the first send."""
    if not request.text.strip() and not request.attachment_ids:
        raise RuleViolationError("Type a question or attach a file.", code="empty_message")
    client_message_id = request.client_message_id or str(uuid4())
    conversation = get_conversation(session, user, conversation_id, should_lock=True)
    stored_messages = (
        _find_messages(session, conversation, client_message_id) if request.client_message_id else {}
    )
    if MessageRole.ASSISTANT in stored_messages:
        return build_chat_message(stored_messages[MessageRole.ASSISTANT])

    company = get_accessible_company(user, conversation.company_id)
    context = create_context(company, request.fiscal_year, request.period)
    earlier_attachments = list_conversation_attachments(session, conversation)
    attachments = _claim_attachments(session, user, conversation, client_message_id, request.attachment_ids)
    if any(attachment.extraction_status is ExtractionStatus.PENDING for attachment in attachments):
        raise ExtractionPendingError("Your files are still being read. Try again in a moment.")
    question = Question(request.text.strip(), attachments, earlier_attachments)
    content = MessageContent(
        text=question.text, attachments=[MessageAttachment.model_validate(item) for item in attachments]
    )
    try:
        reply = compose_reply(session, user, context, question, conversation.last_query)
    except (TieoutError, OperationalError):
        raise
    except Exception as error:
        logger.exception("answer_failed", conversation_id=str(conversation_id))
        _store_failed_question(session, user, conversation_id, client_message_id, content)
        raise AnswerFailedError("The assistant could not answer. Try again.") from error

    if MessageRole.USER in stored_messages:
        # The question of a failed send moves to the end of the thread, next to its answer.
        session.delete(stored_messages[MessageRole.USER])
        session.flush()
    _add_message(session, conversation, client_message_id, MessageRole.USER, content)
    answer_content = reply.content.model_copy(update={"attachments": content.attachments})
    answer = _add_message(session, conversation, client_message_id, MessageRole.ASSISTANT, answer_content)
    _update_conversation(conversation, reply)
    session.flush()
    return build_chat_message(answer)


def _get_message_id(conversation: Conversation, client_message_id: str, role: MessageRole) -> UUID:
    """The same for every attempt, so that a retried question still owns its attachments."""
    return uuid5(conversation.id, f"{role}/{client_message_id}")


def _claim_attachments(
    session: Session,
    user: User,
    conversation: Conversation,
    client_message_id: str,
    attachment_ids: list[UUID],
) -> list[Attachment]:
    message_id = _get_message_id(conversation, client_message_id, MessageRole.USER)
    return claim_message_attachments(session, user, conversation.company_id, attachment_ids, message_id)


def _find_messages(
    session: Session, conversation: Conversation, client_message_id: str
) -> dict[MessageRole, Message]:
    query = select(Message).where(
        Message.conversation_id == conversation.id, Message.client_message_id == client_message_id
    )
    return {message.role: message for message in session.scalars(query)}


def _add_message(
    session: Session,
    conversation: Conversation,
    client_message_id: str,
    role: MessageRole,
    content: MessageContent,
    status: MessageStatus = MessageStatus.DONE,
) -> Message:
    message = Message(
        id=_get_message_id(conversation, client_message_id, role),
        conversation_id=conversation.id,
        client_message_id=client_message_id,
        role=role,
        status=status,
        content=content.model_dump(mode="json", exclude_defaults=True),
    )
    session.add(message)
    return message


def _store_failed_question(
    session: Session, user: User, conversation_id: UUID, client_message_id: str, question: MessageContent
) -> None:
    """Commit `question` as failed, in a new transaction, because the request itself ends in an error."""
    session.rollback()
    conversation = get_conversation(session, user, conversation_id, should_lock=True)
    if not _find_messages(session, conversation, client_message_id):
        attachment_ids = [attachment.id for attachment in question.attachments]
        _claim_attachments(session, user, conversation, client_message_id, attachment_ids)
        _add_message(
            session, conversation, client_message_id, MessageRole.USER, question, MessageStatus.FAILED
        )
    session.commit()


def _update_conversation(conversation: Conversation, reply: Reply) -> None:
    if conversation.title == DEFAULT_TITLE:
        conversation.title = shorten_text(reply.title, MAX_TITLE_LENGTH)
    conversation.preview = shorten_text(reply.content.text, MAX_PREVIEW_LENGTH)
    conversation.last_query = reply.state
    conversation.updated_at = get_current_time()
