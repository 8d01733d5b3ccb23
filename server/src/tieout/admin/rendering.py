"""Renders the site's templates and builds its redirects."""

import calendar
import secrets
from typing import Any

from fastapi import Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from tieout.admin import labels
from tieout.admin.cookies import create_csrf_token, get_cookie, set_cookie
from tieout.errors import TieoutError
from tieout.imports import labels as import_labels
from tieout.ledger.group_types import TYPES_BY_CATEGORY
from tieout.ledger.money import format_money
from tieout.ledger.periods import format_month

_environment = Environment(
    loader=PackageLoader("tieout.admin"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_environment.globals.update(
    labels=labels,
    import_labels=import_labels,
    month_names=calendar.month_name,
    types_by_category=TYPES_BY_CATEGORY,
)
_environment.filters.update(money=format_money, month=format_month, counted=labels.format_count)


def render_page(
    request: Request, template_name: str, error: TieoutError | None = None, **context: Any
) -> HTMLResponse:
    """Render a page. With `error`, the page shows the refusal and has its status code."""
    cookie = get_cookie(request) or secrets.token_urlsafe()
    content = _environment.get_template(template_name).render(
        administrator_name=getattr(request.state, "administrator_name", None),
        csrf_token=create_csrf_token(request.app.state.settings, cookie),
        notice=labels.NOTICES.get(request.query_params.get("notice", "")),
        error=error,
        **context,
    )
    response = HTMLResponse(content, error.status_code if error else 200)
    # A cross-site POST arrives without the cookie. Setting a new one would sign the administrator out.
    if request.method == "GET" and not get_cookie(request):
        set_cookie(request, response, cookie)
    return response


def redirect_to(path: str, notice: str | None = None) -> RedirectResponse:
    """Redirect to `path` below /admin. `notice` is a key of labels.NOTICES."""
    return RedirectResponse(f"/admin{path}?notice={notice}" if notice else f"/admin{path}", 303)
