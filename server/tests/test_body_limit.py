import pytest

from tests.support.admin_site import get_text
from tieout.tables.limits import MEGABYTE

JSON_HEADERS = {"Content-Type": "application/json"}
REFUSAL = {"code": "too_large", "message": "That is too large to send. The limit is 1 MB."}


@pytest.mark.parametrize(("size", "expected_status"), [(MEGABYTE, 204), (MEGABYTE + 1, 413)])
def test_json_body_is_limited_to_one_megabyte(client, size, expected_status):
    content = b'{"refreshToken": "a"}'.ljust(size)

    assert client.post("/auth/logout", content=content, headers=JSON_HEADERS).status_code == expected_status


def test_declared_size_is_refused_without_reading_the_body(client):
    headers = JSON_HEADERS | {"Content-Length": str(2 * MEGABYTE)}

    assert client.post("/auth/login", content=b"", headers=headers).json() == REFUSAL


def test_chunked_body_is_refused_at_the_first_chunk_over_the_limit(client):
    """The test client joins chunks, so this calls the application directly with an endless body."""
    scope = {"type": "http", "method": "POST", "path": "/auth/login", "query_string": b"", "headers": []}
    chunk_sizes, messages = [], []

    async def receive():
        chunk_sizes.append(MEGABYTE // 4)
        return {"type": "http.request", "body": b" " * chunk_sizes[-1], "more_body": True}

    async def send(message):
        messages.append(message)

    client.portal.call(client.app, scope, receive, send)

    assert (messages[0]["status"], len(chunk_sizes)) == (413, 5)


def test_signed_in_administrator_can_upload_more_than_the_default_limit(browser, company):
    files = {"file": ("tb.csv", b"a" * 2 * MEGABYTE)}

    assert browser.post(f"/companies/{company.id}/imports", {"kind": "balances"}, files=files).is_success


def test_site_names_its_limit_on_a_page(browser, client, company):
    headers = {"Content-Length": str(201 * MEGABYTE), "Content-Type": "multipart/form-data; boundary=b"}

    response = client.post(f"/admin/companies/{company.id}/imports", content=b"", headers=headers)

    assert "The limit is 200 MB." in get_text(response)


def test_large_upload_after_the_session_ended_says_to_sign_in(anonymous_browser, company):
    files = {"file": ("tb.csv", b"a" * 2 * MEGABYTE)}

    response = anonymous_browser.post(f"/companies/{company.id}/imports", {"kind": "balances"}, files=files)

    assert "You are signed out" in get_text(response)
