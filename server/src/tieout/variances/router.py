from fastapi import APIRouter

from tieout.dependencies import DatabaseSession
from tieout.ledger.comparisons import ComparisonMode
from tieout.ledger.context import RequestedContext
from tieout.variances import queries
from tieout.variances.schemas import VarianceList

router = APIRouter(tags=["variances"])


@router.get("/variances")
def list_variances(
    session: DatabaseSession, context: RequestedContext, mode: ComparisonMode = ComparisonMode.MOM
) -> VarianceList:
    return queries.list_variances(session, context, mode)
