"""Runs recovery and retention periodically."""

import signal
from datetime import UTC, datetime

from apscheduler.schedulers.blocking import BlockingScheduler

from whozit.config import JobSettings
from whozit.jobs.context import JobContext
from whozit.jobs.purge import PURGE_STEPS
from whozit.jobs.recovery import recover_projects


def run_scheduler(settings: JobSettings) -> None:
    """Run until SIGTERM or SIGINT. Each step is its own job, so one failure stops no other."""
    context = JobContext(settings)
    scheduler = BlockingScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    intervals = {
        recover_projects: settings.recovery_interval_sec,
        **dict.fromkeys(PURGE_STEPS, settings.purge_interval_sec),
    }
    for step, interval_sec in intervals.items():
        scheduler.add_job(
            step, "interval", [context], seconds=interval_sec, next_run_time=datetime.now(UTC)
        )
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        scheduler.start()
    except KeyboardInterrupt:
        scheduler.shutdown()
