"""Computing a stream's items ahead of their consumer."""

from collections import deque
from collections.abc import Callable, Generator, Iterable
from concurrent.futures import Future, ThreadPoolExecutor
from typing import TypeVar

Result = TypeVar("Result")

THREAD_COUNT = 3


def prefetch_results(tasks: Iterable[Callable[[], Result]]) -> Generator[Result, None, None]:
    """Run `tasks` on threads and yield their results in order. Closing ends the threads.

    Unlike `Executor.map`, this holds a bounded number of tasks and results.
    """
    pending: deque[Future[Result]] = deque()
    with ThreadPoolExecutor(THREAD_COUNT, "prefetch") as executor:
        for task in tasks:
            pending.append(executor.submit(task))
            if len(pending) > THREAD_COUNT:
                yield pending.popleft().result()
        while pending:
            yield pending.popleft().result()
