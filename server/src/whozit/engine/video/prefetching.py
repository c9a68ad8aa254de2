"""Overlapping a producer with its consumer."""

from collections import deque
from collections.abc import Generator, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager
from typing import TypeVar

Item = TypeVar("Item")

PREFETCH_COUNT = 4


@contextmanager
def prefetch_items(items: Generator[Item, None, None]) -> Iterator[Iterator[Item]]:
    """Advance `items`, none of which is None, on a thread that ends with the block."""
    with closing(items), ThreadPoolExecutor(1, "prefetch") as executor:

        def iterate_items() -> Iterator[Item]:
            pending = deque(executor.submit(next, items, None) for _ in range(PREFETCH_COUNT))
            while (item := pending.popleft().result()) is not None:
                pending.append(executor.submit(next, items, None))
                yield item

        yield iterate_items()
