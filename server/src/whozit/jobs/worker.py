"""The Celery worker. Jobs run in pool processes, so a crash in a decoder costs only one attempt."""

import faulthandler
from collections.abc import Callable
from functools import cache
from typing import Any
from uuid import UUID

from celery import signals
from kombu.transport.sqlalchemy import Transport

from whozit.config import JobSettings
from whozit.engine.request import ProgressCallback, RenderRequest, RenderResult, Stage
from whozit.jobs.context import JobContext
from whozit.jobs.processing import Processor, process_project
from whozit.jobs.queue import TASK_NAME, create_celery

DATABASE_POLLING_INTERVAL_SEC = 0.1
PROCESS_START_TIMEOUT_SEC = 120
STDERR_DESCRIPTOR = 2


def run_worker(settings: JobSettings, create_processor: Callable[[], Processor]) -> None:
    """Work until SIGTERM. `create_processor` runs once in each pool process, after the fork."""

    @cache
    def get_process_state() -> tuple[JobContext, Processor]:
        processor = _add_watchdog(create_processor(), settings.job_stall_timeout_sec)
        return JobContext(settings), processor

    def run_task(project_id: str) -> None:
        process_project(*get_process_state(), UUID(project_id))

    def preload_model(**_: Any) -> None:
        get_process_state()

    def keep_logging_configuration(**_: Any) -> None:
        """Celery leaves logging alone when `setup_logging` has a receiver."""

    # As a transport option, this value would be passed to SQLAlchemy, which rejects it.
    Transport.polling_interval = DATABASE_POLLING_INTERVAL_SEC
    signals.worker_process_init.connect(preload_model)
    signals.setup_logging.connect(keep_logging_configuration)
    celery = create_celery(settings)
    celery.conf.worker_proc_alive_timeout = PROCESS_START_TIMEOUT_SEC
    # Tasks return nothing, so there is no result of a crashed process to wait for.
    celery.conf.worker_lost_wait = 1
    celery.task(name=TASK_NAME, time_limit=settings.job_time_limit_sec)(run_task)
    celery.worker_main(
        [
            "--quiet",
            "worker",
            f"--concurrency={settings.worker_concurrency}",
            "--without-gossip",
            "--without-mingle",
            "--without-heartbeat",
        ]
    )


def _add_watchdog(processor: Processor, timeout_sec: float) -> Processor:
    """End the process, with a traceback, when `processor` reports nothing for `timeout_sec`.

    faulthandler's timer needs no GIL, so it also fires when native code hangs.
    """

    def restart_timer() -> None:
        faulthandler.dump_traceback_later(timeout_sec, exit=True, file=STDERR_DESCRIPTOR)

    def process_with_watchdog(
        request: RenderRequest, on_progress: ProgressCallback
    ) -> RenderResult:
        def report_progress(stage: Stage, fraction: float) -> None:
            restart_timer()
            on_progress(stage, fraction)

        restart_timer()
        try:
            return processor(request, report_progress)
        finally:
            faulthandler.cancel_dump_traceback_later()

    return process_with_watchdog
