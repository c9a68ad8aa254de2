"""The job: from a queued project to `ready` or `failed`."""

import logging
import time
from collections.abc import Callable
from functools import partial
from pathlib import Path
from uuid import UUID

from sqlalchemy.exc import OperationalError

from whozit.engine.errors import FailureCode, ProcessingError
from whozit.engine.request import GameOptions, ProgressCallback, RenderRequest, RenderResult, Target
from whozit.jobs import attempts
from whozit.jobs.context import JobContext
from whozit.jobs.heartbeat import run_heartbeat
from whozit.projects.models import ProjectRow
from whozit.projects.outlines import parse_outline

logger = logging.getLogger(__name__)

# Writes the request's video and thumbnail, or raises ProcessingError.
Processor = Callable[[RenderRequest, ProgressCallback], RenderResult]


def process_project(context: JobContext, processor: Processor, project_id: UUID) -> None:
    """Run one attempt. A database outage propagates, and the scheduler retries the project."""
    project = attempts.claim_project(context, project_id)
    if project is None:
        return
    start_time = time.monotonic()
    try:
        outcome = _run_attempt(context, processor, project)
    except attempts.AttemptCancelledError:
        outcome = "cancelled"
    logger.info(
        "Job ended",
        extra={
            "project_id": project_id,
            "attempt": project.attempt,
            "outcome": outcome,
            "duration_sec": round(time.monotonic() - start_time, 2),
        },
    )


def _run_attempt(context: JobContext, processor: Processor, project: ProjectRow) -> str:
    """Return `ready` or the failure code."""
    try:
        with context.storage.create_work_directory(project.id) as work_directory:
            output = _render_project(context, processor, project, work_directory)
            attempts.complete_attempt(context, project, output)
        return "ready"
    except (attempts.AttemptCancelledError, OperationalError):
        raise
    except ProcessingError as error:
        logger.info("Video refused", extra={"project_id": project.id, "reason": str(error)})
        failure_code = error.code
    except Exception:
        logger.exception("Job failed", extra={"project_id": project.id})
        failure_code = FailureCode.INTERNAL
    attempts.fail_attempt(context, project, failure_code)
    return failure_code


def _render_project(
    context: JobContext, processor: Processor, project: ProjectRow, work_directory: Path
) -> attempts.Output:
    video_path = work_directory / "output.mp4"
    thumbnail_path = work_directory / "output.jpg"
    request = RenderRequest(
        source_path=context.storage.get_path(project.source.storage_key),
        trim_start_seconds=project.trim_start_sec,
        trim_end_seconds=project.trim_end_sec,
        target=_build_target(project),
        shape=project.shape,
        output_path=video_path,
        thumbnail_path=thumbnail_path,
        work_directory=work_directory,
        game=_build_game_options(project),
        mask_color=project.mask_color,
    )
    with run_heartbeat(partial(attempts.record_heartbeat, context, project)) as on_progress:
        return attempts.Output(video_path, thumbnail_path, processor(request, on_progress))


def _build_target(project: ProjectRow) -> Target:
    # The API allows the tap to lie a rounding error outside the trim.
    time_seconds = min(max(project.target_frame_sec, project.trim_start_sec), project.trim_end_sec)
    outline = parse_outline(project.target_outline) if project.target_outline else None
    return Target(time_seconds, project.target_x, project.target_y, outline)


def _build_game_options(project: ProjectRow) -> GameOptions | None:
    if project.question is None or project.countdown_sec is None:
        return None
    return GameOptions(project.question, project.countdown_sec, project.mute_until_reveal)
