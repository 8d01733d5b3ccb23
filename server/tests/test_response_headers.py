import pytest


@pytest.mark.parametrize("path", ["/companies", "/unknown", "/variances"])
def test_api_response_is_not_cacheable(maker, path):
    assert maker.get(path).headers["cache-control"] == "no-store"


def test_each_response_has_its_own_request_id(client):
    assert len({client.get("/health").headers["x-request-id"] for _ in range(2)}) == 2
