"""The operations that the API's OpenAPI file and the administration site declare."""

import json
from pathlib import Path

from starlette.datastructures import State

from tieout.admin.site import create_admin_site

BODY_LOCATIONS = {
    "application/json": "json",
    "application/x-www-form-urlencoded": "form",
    "multipart/form-data": "form",
}


def list_operation_fields(document, operation):
    """Return (location, name) pairs. A location is an attribute of Route."""
    fields = [(parameter["in"], parameter["name"]) for parameter in operation.get("parameters", [])]
    for media_type, content in operation.get("requestBody", {}).get("content", {}).items():
        schema = document["components"]["schemas"][content["schema"]["$ref"].rpartition("/")[2]]
        fields += [(BODY_LOCATIONS[media_type], name) for name in schema["properties"]]
    return fields


def collect_fields(document, path_prefix):
    return {
        f"{method.upper()} {path_prefix}{path}": list_operation_fields(document, operation)
        for path, operations in document["paths"].items()
        for method, operation in operations.items()
    }


FIELDS_BY_ROUTE_NAME = {
    **collect_fields(json.loads((Path(__file__).parents[2] / "openapi.json").read_text()), ""),
    **collect_fields(create_admin_site(State()).openapi(), "/admin"),
}
