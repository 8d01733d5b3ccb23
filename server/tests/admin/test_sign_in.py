import re
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
import time_machine
from fastapi.testclient import TestClient
from starlette.datastructures import State

from tests.support.accounts import NEW_PASSWORD, PASSWORD, Device
from tests.support.admin_site import ADMINISTRATOR_EMAIL, SiteBrowser, get_hidden_fields, get_text
from tieout.admin.cookies import COOKIE_NAME
from tieout.admin.site import create_admin_site
from tieout.auth.models import Role
from tieout.database import get_current_time

ROUTES = [
    (method, path)
    for path, operations in create_admin_site(State()).openapi()["paths"].items()
    for method in operations
]


def fill_path(path):
    return re.sub(r"{\w+}", str(uuid4()), path)


@pytest.mark.parametrize("path", [path for method, path in ROUTES if method == "post"])
def test_post_without_a_csrf_token_is_refused(browser, client, path):
    assert client.post(f"/admin{fill_path(path)}").status_code == 403


def test_csrf_token_from_before_sign_in_is_refused(anonymous_browser):
    earlier_fields = get_hidden_fields(anonymous_browser.get("/sign-in"))
    anonymous_browser.sign_in()

    assert anonymous_browser.post("/companies/new", {"name": "Nilgiri", **earlier_fields}).status_code == 403


def test_administrator_signs_in(browser):
    assert "Devika Iyer" in get_text(browser.get("/"))


def test_wrong_password_is_refused(anonymous_browser):
    assert "password is incorrect" in get_text(anonymous_browser.sign_in(password="wrong"))


def test_app_user_is_pointed_to_the_app(anonymous_browser, administrator, session):
    administrator.role = Role.MAKER
    session.commit()

    assert "This site is for administrators" in get_text(anonymous_browser.sign_in())


def test_failures_in_the_app_count_against_the_site(anonymous_browser, client):
    for _ in range(10):
        Device(client).log_in(ADMINISTRATOR_EMAIL, "wrong")

    assert anonymous_browser.sign_in().status_code == 429


@pytest.mark.parametrize(
    ("base_url", "is_expected_secure"),
    [("https://tieout.example.com", True), ("https://localhost", True), ("http://127.0.0.1:8000", False)],
)
def test_session_cookie_is_secure_except_over_http_on_loopback(
    client, administrator, base_url, is_expected_secure
):
    browser = SiteBrowser(TestClient(client.app, base_url=base_url))

    attributes = browser.sign_in(follow_redirects=False).headers["set-cookie"].split("; ")

    assert {"HttpOnly", "SameSite=lax", "Path=/admin"} <= set(attributes)
    assert ("Secure" in attributes) == is_expected_secure


def test_plain_http_to_another_host_cannot_sign_in(client, administrator):
    browser = SiteBrowser(TestClient(client.app, base_url="http://tieout.example.com"))

    assert "needs cookies and HTTPS" in get_text(browser.sign_in())


def test_sign_out_invalidates_a_copy_of_the_cookie(browser, client):
    cookie = client.cookies[COOKIE_NAME]

    browser.post("/sign-out")

    assert browser.get("/", headers={"Cookie": f"{COOKIE_NAME}={cookie}"}).url.path == "/admin/sign-in"


def test_access_token_is_not_a_session_cookie(anonymous_browser, client):
    access_token = Device(client).log_in(ADMINISTRATOR_EMAIL, PASSWORD).json()["accessToken"]

    response = anonymous_browser.get("/", headers={"Cookie": f"{COOKIE_NAME}={access_token}"})

    assert response.url.path == "/admin/sign-in"


def test_session_ends_after_twelve_hours(browser):
    with time_machine.travel(get_current_time() + timedelta(hours=12, minutes=1)):
        assert not browser.is_signed_in()


def test_role_change_ends_access_on_the_next_request(browser, administrator, session):
    administrator.role = Role.CHECKER
    session.commit()

    assert not browser.is_signed_in()


def test_mailed_code_resets_the_password(anonymous_browser, run_jobs, smtp_server):
    anonymous_browser.post("/forgot-password", {"email": ADMINISTRATOR_EMAIL})
    run_jobs()
    fields = {
        "email": ADMINISTRATOR_EMAIL,
        "code": smtp_server.get_latest_code(),
        "new_password": NEW_PASSWORD,
    }

    anonymous_browser.post("/reset-password", fields)

    anonymous_browser.sign_in(password=NEW_PASSWORD)
    assert anonymous_browser.is_signed_in()


def test_wrong_code_is_explained(anonymous_browser):
    fields = {"email": ADMINISTRATOR_EMAIL, "code": "000000", "new_password": NEW_PASSWORD}

    assert "incorrect or has expired" in get_text(anonymous_browser.post("/reset-password", fields))


def test_large_anonymous_body_is_refused(anonymous_browser):
    assert anonymous_browser.post("/sign-in", files={"file": b"x" * 2_000_000}).status_code == 413


def test_pages_allow_only_their_own_scripts(anonymous_browser):
    assert "script-src 'self';" in anonymous_browser.get("/sign-in").headers["content-security-policy"]


@pytest.mark.parametrize("path", ["/missing", "/users/malformed", f"/users/{UUID(int=1)}"])
def test_unknown_address_shows_a_not_found_page(browser, path):
    response = browser.get(path)

    assert response.status_code == 404
    assert "Page not found" in get_text(response)


def test_site_is_absent_from_the_openapi_document(client):
    assert [path for path in client.app.openapi()["paths"] if path.startswith("/admin")] == []
