"""A per-process cache for values that are expensive to compute."""

from collections.abc import Callable, Hashable
from dataclasses import dataclass
from functools import lru_cache
from threading import Lock
from typing import Generic, TypeVar

_Value = TypeVar("_Value")


@dataclass(slots=True)
class _CacheEntry(Generic[_Value]):
    lock: Lock
    version: Hashable = None
    value: _Value | None = None


class SingleFlightCache(Generic[_Value]):
    """Keeps the `max_size` most recently used values. Threads that miss the same key compute it once."""

    def __init__(self, max_size: int | None) -> None:
        self._get_entry: Callable[[Hashable], _CacheEntry[_Value]] = lru_cache(max_size)(
            lambda _key: _CacheEntry(Lock())
        )
        self._entries_lock = Lock()

    def get_value(
        self, key: Hashable, compute_value: Callable[[], _Value], version: Hashable = None
    ) -> _Value:
        """Replace a value of another `version`. A result of None, or an exception, is not stored."""
        with self._entries_lock:
            entry = self._get_entry(key)
        with entry.lock:
            if entry.value is None or entry.version != version:
                entry.value, entry.version = compute_value(), version
            return entry.value
