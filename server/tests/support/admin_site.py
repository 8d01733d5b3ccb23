"""Uses the administration site as a browser does."""

import html
import re

from tests.support.accounts import PASSWORD

ADMINISTRATOR_EMAIL = "admin@example.com"


def get_text(response):
    """Return the visible text of a page, with single spaces."""
    return " ".join(html.unescape(re.sub(r"<[^>]*>", " ", response.text)).split())


def get_hidden_fields(response):
    fields = {}
    for name, value in re.findall(r'<input type="hidden" name="(\w+)" value="([^"]*)"', response.text):
        fields.setdefault(name, []).append(html.unescape(value))
    return fields


class SiteBrowser:
    def __init__(self, client):
        self.client = client

    def get(self, path, **options):
        return self.client.get(f"/admin{path}", **options)

    def post(self, path, fields=(), **options):
        csrf_token = get_hidden_fields(self.get("/sign-in"))["csrf_token"][0]
        return self.client.post(f"/admin{path}", data={"csrf_token": csrf_token, **dict(fields)}, **options)

    def sign_in(self, email=ADMINISTRATOR_EMAIL, password=PASSWORD, **options):
        return self.post("/sign-in", {"email": email, "password": password}, **options)

    def is_signed_in(self):
        return self.get("/").url.path == "/admin/"
