"""Sends the request of a Route. It encodes values itself, because the client refuses malformed ones."""

import json
import re
from dataclasses import dataclass, field
from urllib.parse import quote, urlencode

from tests.support.attachments import CSV_CONTENT


@dataclass(frozen=True)
class Caller:
    headers: dict[str, str] = field(default_factory=dict)
    csrf_token: str = ""


def fill_placeholders(values, records):
    def fill(value):
        match = re.fullmatch(r"{(\w+)}", value) if isinstance(value, str) else None
        return str(records[match[1]]) if match and match[1] in records else value

    return {name: fill(value) for name, value in values.items()}


def encode_value(value):
    return str(value).encode(errors="surrogatepass")


def encode_fields(values):
    """A list gives one field for each of its items."""
    return {
        name: [encode_value(item) for item in (value if isinstance(value, list) else [value])]
        for name, value in values.items()
    }


def send_request(client, route, caller, records, raw_body=None):
    """`raw_body` is a (content type, content) pair that replaces the route's body."""
    method, template = route.name.split()
    path_values = records | fill_placeholders(route.path, records)
    path = template.format_map({name: quote(encode_value(value), "") for name, value in path_values.items()})
    query = urlencode(encode_fields(fill_placeholders(route.query, records)), doseq=True)
    form = encode_fields(fill_placeholders(route.form, records) | {"csrf_token": caller.csrf_token})
    headers, body = dict(caller.headers), {}
    if raw_body is not None:
        headers["Content-Type"], body["content"] = raw_body
    elif route.json:
        headers["Content-Type"] = "application/json"
        body["content"] = json.dumps(fill_placeholders(route.json, records))
    elif route.file:
        file_name = encode_value(route.file["name"]).decode(errors="replace")
        body = {"data": form, "files": {"file": (file_name, CSV_CONTENT)}}
    elif method == "POST":
        headers["Content-Type"] = "application/x-www-form-urlencoded"
        body["content"] = urlencode(form, doseq=True)
    client.cookies.clear()
    return client.request(method, f"{path}?{query}", headers=headers, follow_redirects=False, **body)
