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
    value: _Value | None = None


class SingleFlightCache(Generic[_Value]):
    """Keeps the `max_size` most recently used values. Threads that miss the same key compute it once.

    Nothing expires, so a key must hold everything that its value depends on, such as the ledger revision.
    """

    def __init__(self, max_size: int | None) -> None:
        self._get_entry: Callable[[Hashable], _CacheEntry[_Value]] = lru_cache(max_size)(
            lambda _key: _CacheEntry(Lock())
        )
        self._entries_lock = Lock()

    def get_value(self, key: Hashable, compute_value: Callable[[], _Value]) -> _Value:
        """A result of None, or an exception, is not stored."""
        with self._entries_lock:
            entry = self._get_entry(key)
        with entry.lock:
            if entry.value is None:
                entry.value = compute_value()
            return entry.value
