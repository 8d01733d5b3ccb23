"""Any request gets a result or a clear refusal, never a 500."""

import hashlib
from dataclasses import replace
from itertools import product

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.routes.openapi import FIELDS_BY_ROUTE_NAME
from tests.routes.table import API_ROUTES, PERMITTED_CALLERS, ROUTES, get_route_id

# PostgreSQL compresses a repeated character, which would hide the size limit of an index row.
LONG_TEXT = hashlib.shake_128().hexdigest(10_000)
BOUNDARY_VALUES = [
    *("", " ", "a\x00b", "\ud800", "a\r\nb", "%_\\'\"<>", "١٢²", LONG_TEXT),
    *("NaN", float("nan"), float("inf"), "1e400", "9" * 5000),
    *("9999999999999999999", "9999999999999999.99", "-9999999999999999.99", 2**31, 2**63, -1, 0),
    *("0001-01-01", "9999-12-31", "1900-01", "00000000-0000-0000-0000-000000000000"),
    *(None, True, ["a\x00"], {"a": 1}),
]
GENERATED_VALUES = st.one_of(
    st.sampled_from(BOUNDARY_VALUES),
    st.text(st.characters(exclude_categories=[]), max_size=20),
    st.integers(),
    st.decimals().map(str),
    st.dates().map(str),
    st.lists(st.uuids().map(str) | st.integers(), max_size=6),
)
MALFORMED_BODIES = [
    *(("application/json", content) for content in (b"", b"{", b"[]", b"null", b"\xff\xfe{", b"[" * 100_000)),
    ("application/json", b'{"version": ' + b"9" * 5000 + b"}"),
    ("application/json", b'{"\\ud800": 1}'),
    ("application/x-www-form-urlencoded", b"a=%ff%00&&=\xff"),
    ("multipart/form-data", b"a"),
    ("multipart/form-data; boundary=b", b"not multipart"),
    ("multipart/form-data; boundary=b", b"--b\r\nContent-Disposition: form-data\r\n\r\n\r\n--b--"),
    ("multipart/form-data; boundary=b", b'--b\r\nContent-Disposition: form-data; name="file"\r\n\r\na'),
    ("text/plain", b"\xff"),
]


def list_fields(route):
    """Return the declared fields, and those of forms that a route parses itself."""
    table_fields = [("form", name) for name in route.form] + [("file", name) for name in route.file]
    return sorted({*FIELDS_BY_ROUTE_NAME[route.name], *table_fields})


def replace_field(route, field, value):
    location, name = field
    return replace(route, **{location: getattr(route, location) | {name: value}})


def list_path_fields(route):
    return [field for field in list_fields(route) if field[0] == "path"]


def list_input_fields(route):
    return [field for field in list_fields(route) if field[0] != "path"]


ROUTES_WITH_INPUT = [route for route in ROUTES if list_input_fields(route)]
ROUTES_WITH_BODIES = [route for route in ROUTES if route.json or route.form]


@pytest.fixture
def assert_answered(call_route, callers, run_jobs):
    """Send a request and run the jobs that it queues. An unhandled exception in either is raised."""

    def send(route, raw_body=None):
        response = call_route(route, callers[PERMITTED_CALLERS[route.access]], raw_body)
        assert response.status_code < 500, route
        if not response.is_error:
            run_jobs()
        elif not response.url.path.startswith("/admin"):
            assert response.json().keys() == {"code", "message"}

    return send


@pytest.mark.parametrize("route", ROUTES_WITH_INPUT, ids=get_route_id)
def test_boundary_values_in_queries_and_bodies_are_answered(assert_answered, route):
    for field, value in product(list_input_fields(route), BOUNDARY_VALUES):
        assert_answered(replace_field(route, field, value))


def test_boundary_values_in_paths_are_answered(assert_answered):
    for route in ROUTES:
        for field, value in product(list_path_fields(route), BOUNDARY_VALUES):
            assert_answered(replace_field(route, field, value))


@settings(max_examples=300, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(route=st.sampled_from(ROUTES_WITH_INPUT), data=st.data())
def test_generated_values_are_answered(assert_answered, route, data):
    fields = st.sampled_from(list_input_fields(route))
    for field, value in data.draw(st.dictionaries(fields, GENERATED_VALUES, min_size=1, max_size=2)).items():
        route = replace_field(route, field, value)

    assert_answered(route)


@pytest.mark.parametrize("amount", ["9999999999999999.99", "-9999999999999999.99"])
def test_routes_answer_after_the_largest_amount_is_stored(assert_answered, amount):
    for route in API_ROUTES:
        for name in route.json.keys() & {"supportingBalance", "amount"}:
            assert_answered(replace_field(route, ("json", name), amount))

    # The balance is kept, so that the other routes calculate with it.
    for route in API_ROUTES:
        if "supportingBalance" not in route.json:
            assert_answered(route)


def test_malformed_bodies_are_answered(assert_answered):
    for route in ROUTES_WITH_BODIES:
        for raw_body in MALFORMED_BODIES:
            assert_answered(route, raw_body)


def test_refusal_of_malformed_json_names_the_body(client):
    response = client.post("/auth/login", content=b"{", headers={"Content-Type": "application/json"})

    assert response.json() == {"code": "invalid_request", "message": "body: JSON decode error"}
