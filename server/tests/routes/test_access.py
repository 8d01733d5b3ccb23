import pytest

from tests.routes.openapi import FIELDS_BY_ROUTE_NAME
from tests.routes.table import PERMITTED_CALLERS, ROUTES, Access, get_route_id

SUCCESS = "success"
SIGN_IN_PAGE = "/admin/sign-in"

# "administrator" has the site's session cookie, which the API does not accept.
NOT_APP_USERS = {"anonymous": 401, "administrator": 401, "administrator in the app": 403}
NOT_COMPANY_USERS = NOT_APP_USERS | {"other company's maker": 404, "other company's checker": 404}
REFUSALS = {
    Access.PUBLIC: {},
    Access.APP_USER: NOT_APP_USERS,
    Access.COMPANY_USER: NOT_COMPANY_USERS,
    Access.MAKER: NOT_COMPANY_USERS | {"checker": 403, "viewer": 403},
    Access.CHECKER: NOT_COMPANY_USERS | {"maker": 403, "other maker": 403, "viewer": 403},
    Access.UPLOADER: NOT_COMPANY_USERS | {"other maker": 403, "checker": 403, "viewer": 403},
    Access.OWNER: NOT_COMPANY_USERS | {"other maker": 404, "checker": 404, "viewer": 404},
    Access.SITE_PUBLIC: {},
    Access.SITE_ADMINISTRATOR: dict.fromkeys(
        ["anonymous", "maker with a site session", "access token as a cookie"], SIGN_IN_PAGE
    ),
}


def get_outcome(response):
    if response.headers.get("location") == SIGN_IN_PAGE:
        return SIGN_IN_PAGE
    return response.status_code if response.is_error else SUCCESS


def test_table_lists_every_route():
    assert {route.name for route in ROUTES} == FIELDS_BY_ROUTE_NAME.keys()


@pytest.mark.parametrize("route", ROUTES, ids=get_route_id)
def test_route_admits_only_its_callers(call_route, callers, route):
    # The permitted caller goes last. Its success shows that the others were refused for who they are.
    expected_outcomes = REFUSALS[route.access] | {PERMITTED_CALLERS[route.access]: SUCCESS}

    outcomes = {name: get_outcome(call_route(route, callers[name])) for name in expected_outcomes}

    assert outcomes == expected_outcomes
