from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tieout.database import Base, CreationTime, UuidPrimaryKey, get_current_time


class MessageRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class MessageStatus(StrEnum):
    # Only the app holds a message in this status: the server stores a question together with its answer.
    SENDING = "sending"
    DONE = "done"
    FAILED = "failed"


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = (Index(None, "user_id", "company_id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    title: Mapped[str]
    # The start of the latest answer. Empty until the first one.
    preview: Mapped[str] = mapped_column(default="")
    # The serialized Query that a follow-up inherits from.
    last_query: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    created_at: Mapped[CreationTime]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Message(Base):
    """A question or its answer. The two share a client_message_id."""

    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("conversation_id", "client_message_id", "role"),)

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"))
    client_message_id: Mapped[str]
    role: Mapped[MessageRole]
    status: Mapped[MessageStatus]
    # The serialized MessageContent: the text and, for an answer, its figures and sources.
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[CreationTime]
