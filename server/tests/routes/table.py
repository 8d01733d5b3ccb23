"""Every route of the API and the administration site, with who may call it and a request that succeeds.

A text value can hold a {placeholder}, which names one of the records in conftest.py.
"""

from dataclasses import dataclass, field
from enum import Enum, auto
from typing import Any

from tests.support.accounts import EMAIL, NEW_PASSWORD, PASSWORD
from tests.support.admin_site import ADMINISTRATOR_EMAIL


class Access(Enum):
    PUBLIC = auto()
    APP_USER = auto()
    COMPANY_USER = auto()
    MAKER = auto()
    CHECKER = auto()
    UPLOADER = auto()
    OWNER = auto()
    SITE_PUBLIC = auto()
    SITE_ADMINISTRATOR = auto()


# The least privileged caller that each level admits. The names are keys of the `callers` fixture.
PERMITTED_CALLERS = {
    Access.PUBLIC: "anonymous",
    Access.APP_USER: "viewer",
    Access.COMPANY_USER: "viewer",
    Access.MAKER: "maker",
    Access.CHECKER: "checker",
    Access.UPLOADER: "maker",
    Access.OWNER: "maker",
    Access.SITE_PUBLIC: "anonymous",
    Access.SITE_ADMINISTRATOR: "administrator",
}


@dataclass(frozen=True)
class Route:
    # The method and path, as in the OpenAPI document.
    name: str
    access: Access
    # Path parameters that differ from the record of the same name.
    path: dict[str, Any] = field(default_factory=dict)
    query: dict[str, Any] = field(default_factory=dict)
    json: dict[str, Any] = field(default_factory=dict)
    form: dict[str, Any] = field(default_factory=dict)
    # The name of the file in the form's `file` field.
    file: dict[str, Any] = field(default_factory=dict)


CONTEXT = {"companyId": "{company_id}", "fiscalYear": 2026, "period": 9}
VERSION = {"version": "{version}"}
SUBMITTED = {"reconciliation_id": "{submitted_id}"}
SUBMITTED_VERSION = {"version": "{submitted_version}"}
MESSAGE_FILE = {"attachment_id": "{message_attachment_id}"}
ITEM = VERSION | {"date": "2026-12-30", "description": "Bank charges", "amount": "5.00"}
RECONCILIATION = "/reconciliations/{reconciliation_id}"
CSV_FILE = {"name": "report.csv"}

API_ROUTES = [
    Route("GET /health", Access.PUBLIC),
    Route("POST /auth/login", Access.PUBLIC, json={"email": EMAIL, "password": PASSWORD}),
    Route("POST /auth/refresh", Access.PUBLIC, json={"refreshToken": "{refresh_token}"}),
    Route("POST /auth/logout", Access.PUBLIC, json={"refreshToken": "{refresh_token}"}),
    Route("POST /auth/reset/request", Access.PUBLIC, json={"email": EMAIL}),
    Route(
        "POST /auth/reset/confirm",
        Access.PUBLIC,
        json={"email": EMAIL, "code": "{reset_code}", "newPassword": NEW_PASSWORD},
    ),
    Route("GET /companies", Access.APP_USER),
    Route(
        "GET /ledger-entries",
        Access.COMPANY_USER,
        query={"glGroupId": "{gl_group_id}", "firstMonth": "2026-11", "lastMonth": "2026-12"},
    ),
    Route("GET /variances", Access.COMPANY_USER, query=CONTEXT | {"mode": "MoM"}),
    Route("GET /variances/{variance_key}", Access.COMPANY_USER),
    Route("POST /insights/refresh", Access.COMPANY_USER, json={"reconciliationId": "{reconciliation_id}"}),
    Route("POST /insights/refresh", Access.COMPANY_USER, json={"varianceKey": "{variance_key}"}),
    Route("GET /audit-export", Access.COMPANY_USER, query=CONTEXT),
    Route("GET /reconciliations", Access.COMPANY_USER, query=CONTEXT),
    Route(f"GET {RECONCILIATION}", Access.COMPANY_USER),
    Route(f"PATCH {RECONCILIATION}", Access.MAKER, json=VERSION | {"supportingBalance": "900.00"}),
    Route(f"POST {RECONCILIATION}/notes", Access.MAKER, json={"body": "Cheque in transit"}),
    Route(f"POST {RECONCILIATION}/submit", Access.MAKER, json=VERSION),
    Route(f"POST {RECONCILIATION}/approve", Access.CHECKER, path=SUBMITTED, json=SUBMITTED_VERSION),
    Route(
        f"POST {RECONCILIATION}/return",
        Access.CHECKER,
        path=SUBMITTED,
        json=SUBMITTED_VERSION | {"reason": "Attach the statement"},
    ),
    Route(
        f"GET {RECONCILIATION}/statement-proposal",
        Access.COMPANY_USER,
        query={"attachmentId": "{attachment_id}"},
    ),
    Route(
        f"POST {RECONCILIATION}/apply-statement",
        Access.MAKER,
        json=VERSION | {"attachmentId": "{attachment_id}"},
    ),
    Route(f"POST {RECONCILIATION}/items", Access.MAKER, json=ITEM),
    Route(f"PATCH {RECONCILIATION}/items/{{item_id}}", Access.MAKER, json=ITEM),
    Route(f"DELETE {RECONCILIATION}/items/{{item_id}}", Access.MAKER, query=VERSION),
    Route(
        "POST /attachments",
        Access.MAKER,
        form={"companyId": "{company_id}", "ownerType": "reconciliation", "ownerId": "{reconciliation_id}"},
        file=CSV_FILE,
    ),
    Route(
        "POST /attachments",
        Access.COMPANY_USER,
        form={"companyId": "{company_id}", "ownerType": "message"},
        file=CSV_FILE,
    ),
    Route("GET /attachments/{attachment_id}", Access.COMPANY_USER),
    Route("GET /attachments/{attachment_id}", Access.OWNER, path=MESSAGE_FILE),
    Route("GET /attachments/{attachment_id}/content", Access.COMPANY_USER),
    Route("GET /attachments/{attachment_id}/content", Access.OWNER, path=MESSAGE_FILE),
    Route("DELETE /attachments/{attachment_id}", Access.UPLOADER),
    Route("DELETE /attachments/{attachment_id}", Access.OWNER, path=MESSAGE_FILE),
    Route("GET /conversations", Access.COMPANY_USER, query={"companyId": "{company_id}"}),
    Route("POST /conversations", Access.COMPANY_USER, json={"companyId": "{company_id}"}),
    Route("DELETE /conversations/{conversation_id}", Access.OWNER),
    Route("GET /conversations/{conversation_id}/messages", Access.OWNER),
    Route(
        "POST /conversations/{conversation_id}/messages",
        Access.OWNER,
        json={"text": "Bank balance", "fiscalYear": 2026, "period": 9},
    ),
    Route("GET /starter-questions", Access.COMPANY_USER, query=CONTEXT),
]

COMPANY_FORM = {"name": "Nilgiri Tea", "currency": "INR", "fiscal_year_start_month": 4}
USER_FORM = {"display_name": "Ira", "email": "ira@example.com", "role": "viewer"}
REVIEW_FORM = {
    "revision": "{upload_revision}",
    "action": "preview",
    "period": "",
    "sheet": "",
    "column_1": "debit",
    "type_0": "equity",
    "rename_0": "",
    "confirmations": [],
}


def build_site_route(name, **request):
    return Route(name, Access.SITE_ADMINISTRATOR, **request)


SITE_ROUTES = [
    Route("GET /admin/sign-in", Access.SITE_PUBLIC),
    Route(
        "POST /admin/sign-in", Access.SITE_PUBLIC, form={"email": ADMINISTRATOR_EMAIL, "password": PASSWORD}
    ),
    Route("POST /admin/sign-out", Access.SITE_PUBLIC),
    Route("GET /admin/forgot-password", Access.SITE_PUBLIC),
    Route("POST /admin/forgot-password", Access.SITE_PUBLIC, form={"email": EMAIL}),
    Route(
        "POST /admin/reset-password",
        Access.SITE_PUBLIC,
        form={"email": EMAIL, "code": "{reset_code}", "new_password": NEW_PASSWORD},
    ),
    build_site_route("GET /admin/"),
    build_site_route("GET /admin/audit-log"),
    build_site_route("GET /admin/companies/new"),
    build_site_route("POST /admin/companies/new", form=COMPANY_FORM),
    build_site_route("GET /admin/companies/{company_id}/settings"),
    build_site_route("POST /admin/companies/{company_id}/settings", form=COMPANY_FORM),
    build_site_route("GET /admin/companies/{company_id}/audit-export"),
    build_site_route("GET /admin/companies/{company_id}/audit-export/{month}", path={"month": "2026-12-01"}),
    build_site_route("GET /admin/companies/{company_id}/gl-groups"),
    build_site_route("GET /admin/gl-groups/{gl_group_id}"),
    build_site_route("POST /admin/gl-groups/{gl_group_id}", form={"name": "HDFC", "type": "cash_and_bank"}),
    build_site_route(
        "POST /admin/gl-groups/{gl_group_id}/move-accounts",
        form={"account_ids": "{account_id}", "new_group_name": "Current accounts"},
    ),
    build_site_route("GET /admin/companies/{company_id}/imports"),
    build_site_route("POST /admin/companies/{company_id}/imports", form={"kind": "balances"}, file=CSV_FILE),
    build_site_route("GET /admin/import-templates/{kind}", path={"kind": "balances"}),
    build_site_route("GET /admin/uploads/{upload_id}"),
    build_site_route("POST /admin/uploads/{upload_id}", form=REVIEW_FORM),
    build_site_route("POST /admin/uploads/{upload_id}/retry"),
    build_site_route("POST /admin/uploads/{upload_id}/discard"),
    build_site_route("GET /admin/users"),
    build_site_route("GET /admin/users/new"),
    build_site_route("POST /admin/users/new", form=USER_FORM),
    build_site_route("GET /admin/users/{user_id}"),
    build_site_route("POST /admin/users/{user_id}", form=USER_FORM),
    build_site_route("POST /admin/users/{user_id}/deactivate"),
    build_site_route("POST /admin/users/{user_id}/reactivate"),
    build_site_route("POST /admin/users/{user_id}/invite"),
]

ROUTES = API_ROUTES + SITE_ROUTES


def get_route_id(route):
    return f"{route.name} ({route.access.name.lower()})"
