"""Tells connected apps that a company's data changed. Messages carry ids, never figures."""

from typing import Literal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tieout.schemas import ApiModel

UPDATES_CHANNEL = "tieout_updates"
ACCESS_CHANNEL = "tieout_access"


class LiveUpdate(ApiModel):
    type: Literal["reconciliation_changed", "ledger_changed"]
    company_id: UUID
    # None when several reconciliations, or the ledger, changed.
    reconciliation_id: UUID | None = None


def publish_update(session: Session, update: LiveUpdate) -> None:
    """Queue `update`. PostgreSQL delivers it only if the transaction commits."""
    session.execute(select(func.pg_notify(UPDATES_CHANNEL, update.model_dump_json(by_alias=True))))


def publish_access_change(session: Session, user_id: UUID) -> None:
    """Make every API process authorize the open sockets of `user_id` again, once the transaction commits."""
    session.execute(select(func.pg_notify(ACCESS_CHANNEL, str(user_id))))
