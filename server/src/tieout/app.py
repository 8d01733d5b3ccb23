"""Assembles the FastAPI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from tieout import health
from tieout.admin.site import create_admin_site
from tieout.assistant.router import router as assistant_router
from tieout.attachments.router import router as attachments_router
from tieout.auth.dependencies import MAX_CONCURRENT_PASSWORD_REQUESTS
from tieout.auth.router import router as auth_router
from tieout.body_limit import BodyLimitMiddleware
from tieout.config import Settings
from tieout.database import CONNECTION_POOL_SIZE, create_database_engine, create_session_factory
from tieout.error_handlers import register_error_handlers
from tieout.insights.router import router as insights_router
from tieout.ledger.entries_router import router as ledger_entries_router
from tieout.ledger.router import router as ledger_router
from tieout.live_updates.hub import run_update_hub
from tieout.live_updates.router import router as updates_router
from tieout.request_middleware import RequestMiddleware
from tieout.schemas import ErrorResponse
from tieout.variances.router import router as variances_router
from tieout.workpapers.export_router import router as export_router
from tieout.workpapers.matching_router import router as matching_router
from tieout.workpapers.router import router as workpapers_router

ROUTERS = (
    health.router,
    auth_router,
    updates_router,
    ledger_router,
    ledger_entries_router,
    variances_router,
    insights_router,
    workpapers_router,
    matching_router,
    export_router,
    attachments_router,
    assistant_router,
)


def create_app(settings: Settings | None = None) -> FastAPI:
    """Create the application. Without `settings`, they are read from the environment at startup."""

    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        app.state.settings = settings or Settings()
        engine = create_database_engine(app.state.settings.database_url)
        app.state.session_factory = create_session_factory(engine)
        app.state.connection_semaphore = asyncio.Semaphore(CONNECTION_POOL_SIZE)
        app.state.password_semaphore = asyncio.Semaphore(MAX_CONCURRENT_PASSWORD_REQUESTS)
        async with run_update_hub(app.state.settings.database_url) as app.state.update_hub:
            yield
        engine.dispose()

    app = FastAPI(
        title="Tieout",
        version=version("tieout"),
        lifespan=manage_resources,
        responses={"4XX": {"model": ErrorResponse, "description": "Refusal"}},
        generate_unique_id_function=lambda route: route.name,
        # The interactive documentation pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/admin", create_admin_site(app.state))
    return app
