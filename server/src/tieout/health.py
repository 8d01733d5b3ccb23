"""The health check."""

from fastapi import APIRouter
from sqlalchemy import select

from tieout.dependencies import DatabaseSession
from tieout.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: str


@router.get("/health")
def check_health(session: DatabaseSession) -> Health:
    session.execute(select(1))
    return Health(status="ok")
