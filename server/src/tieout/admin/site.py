"""Assembles the administration site, an application of its own that the API mounts at /admin."""

from fastapi import Depends, FastAPI
from fastapi.staticfiles import StaticFiles
from starlette.datastructures import State

from tieout.admin.access import authenticate_administrator, verify_csrf_token
from tieout.admin.error_handlers import register_error_handlers
from tieout.admin.middleware import SiteMiddleware
from tieout.admin.pages import audit_export, audit_log, companies, gl_groups, imports, sign_in, users

PROTECTED_ROUTERS = (
    audit_export.router,
    audit_log.router,
    companies.router,
    gl_groups.router,
    imports.router,
    users.router,
)


def create_admin_site(state: State) -> FastAPI:
    """Create the site. It shares `state`, and so the settings and the connection pool, with the API."""
    site = FastAPI(openapi_url=None, dependencies=[Depends(verify_csrf_token)])
    site.state = state
    site.add_middleware(SiteMiddleware)
    register_error_handlers(site)
    site.include_router(sign_in.router)
    for router in PROTECTED_ROUTERS:
        site.include_router(router, dependencies=[Depends(authenticate_administrator)])
    site.mount("/static", StaticFiles(packages=[("tieout.admin", "static")]))
    return site
