from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from tieout.assistant import conversations, messaging, starters
from tieout.assistant.extraction_wait import wait_for_extraction
from tieout.assistant.schemas import (
    ChatMessage,
    ConversationRequest,
    ConversationSummary,
    MessageRequest,
    StarterQuestion,
)
from tieout.auth.access import CurrentUser, get_accessible_company
from tieout.dependencies import DatabaseSession
from tieout.ledger.context import RequestedContext

router = APIRouter(tags=["assistant"])


@router.get("/conversations")
def list_conversations(
    session: DatabaseSession, user: CurrentUser, company_id: Annotated[UUID, Query(alias="companyId")]
) -> list[ConversationSummary]:
    """List the caller's conversations about a company, most recently used first."""
    rows = conversations.list_conversations(session, user, get_accessible_company(user, company_id))
    return [ConversationSummary.model_validate(row) for row in rows]


@router.post("/conversations")
def create_conversation(
    session: DatabaseSession, user: CurrentUser, request: ConversationRequest
) -> ConversationSummary:
    company = get_accessible_company(user, request.company_id)
    return ConversationSummary.model_validate(conversations.create_conversation(session, user, company))


@router.delete("/conversations/{conversation_id}", status_code=204)
def delete_conversation(session: DatabaseSession, user: CurrentUser, conversation_id: UUID) -> None:
    conversations.delete_conversation(session, user, conversation_id)


@router.get("/conversations/{conversation_id}/messages")
def list_messages(session: DatabaseSession, user: CurrentUser, conversation_id: UUID) -> list[ChatMessage]:
    """List the thread, oldest first."""
    return conversations.list_messages(
        session, conversations.get_conversation(session, user, conversation_id)
    )


@router.post("/conversations/{conversation_id}/messages", dependencies=[Depends(wait_for_extraction)])
def send_message(
    session: DatabaseSession, user: CurrentUser, conversation_id: UUID, request: MessageRequest
) -> ChatMessage:
    """Store a question and return its answer. After a 500 the question is listed as failed."""
    return messaging.send_message(session, user, conversation_id, request)


@router.get("/starter-questions")
def list_starter_questions(session: DatabaseSession, context: RequestedContext) -> list[StarterQuestion]:
    return starters.list_starter_questions(session, context)
