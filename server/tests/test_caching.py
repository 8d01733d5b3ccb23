from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest

from tieout.caching import SingleFlightCache


def test_least_recently_used_value_is_evicted():
    cache = SingleFlightCache(max_size=2)
    for key in ("a", "b", "a", "c"):
        cache.get_value(key, lambda: "first")

    assert [cache.get_value(key, lambda: "second") for key in ("a", "b")] == ["first", "second"]


def test_thread_receives_the_value_that_another_is_computing():
    cache = SingleFlightCache(max_size=1)
    started, released = Event(), Event()

    def compute_first_value():
        started.set()
        released.wait()
        return "first"

    with ThreadPoolExecutor() as executor:
        executor.submit(cache.get_value, "key", compute_first_value)
        started.wait()
        second_result = executor.submit(cache.get_value, "key", lambda: "second")
        released.set()

    assert second_result.result() == "first"


def test_value_of_another_version_is_replaced():
    cache = SingleFlightCache(max_size=1)
    cache.get_value("key", lambda: "first", version=1)

    assert cache.get_value("key", lambda: "second", version=2) == "second"


def test_failure_is_not_stored():
    cache = SingleFlightCache(max_size=1)
    with pytest.raises(ZeroDivisionError):
        cache.get_value("key", lambda: 1 / 0)

    assert cache.get_value("key", lambda: 1) == 1
