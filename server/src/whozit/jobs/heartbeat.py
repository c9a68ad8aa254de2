"""Renews a job's lease and publishes its progress, without ever blocking the engine."""

import logging
import threading
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from sqlalchemy.exc import SQLAlchemyError

from whozit.engine.request import ProgressCallback, Stage
from whozit.jobs.attempts import AttemptCancelledError

logger = logging.getLogger(__name__)

INTERVAL_SEC = 0.4


@contextmanager
def run_heartbeat(record: Callable[[Stage, float], None]) -> Iterator[ProgressCallback]:
    """Pass the latest progress to `record` periodically, on a thread.

    Once `record` has raised AttemptCancelledError, the yielded callback raises it too.
    """
    latest = (Stage.TRACKING, 0.0)
    stopped = threading.Event()

    def record_periodically() -> None:
        while not stopped.wait(INTERVAL_SEC):
            try:
                record(*latest)
            except AttemptCancelledError:
                stopped.set()
            except SQLAlchemyError as error:
                # The job outlasts a database restart that is shorter than its lease.
                logger.warning("Heartbeat failed", extra={"error_type": type(error).__name__})

    def report_progress(stage: Stage, fraction: float) -> None:
        nonlocal latest
        if stopped.is_set():
            raise AttemptCancelledError
        latest = (stage, round(fraction, 3))

    thread = threading.Thread(target=record_periodically, name="heartbeat")
    thread.start()
    try:
        yield report_progress
    finally:
        stopped.set()
        thread.join()
