"""The transitions of one attempt at a project. Each is conditional on status and attempt number."""

from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session, joinedload, undefer

from whozit.billing.models import BillingPeriodRow
from whozit.engine.errors import FailureCode
from whozit.engine.request import RenderResult, Stage
from whozit.jobs.context import JobContext
from whozit.projects import lifecycle
from whozit.projects.models import RUNNING_STATUSES, ProjectRow, ResultAssetRow
from whozit.projects.schemas import ProjectStatus
from whozit.storage import Area, build_storage_key


class AttemptCancelledError(Exception):
    """The project was deleted, or the scheduler has taken it from this attempt."""


@dataclass(frozen=True)
class Output:
    video_path: Path
    thumbnail_path: Path
    result: RenderResult


def claim_project(context: JobContext, project_id: UUID) -> ProjectRow | None:
    """Start an attempt. Return None unless the project is queued, as after a repeated delivery."""
    with context.database.begin() as session:
        project = session.get(
            ProjectRow,
            project_id,
            options=[undefer(ProjectRow.target_outline), joinedload(ProjectRow.source)],
            with_for_update={"of": ProjectRow},
        )
        if project is None or project.status is not ProjectStatus.QUEUED:
            return None
        project.attempt += 1
        lifecycle.set_lease(project, context.settings.job_lease_sec)
        lifecycle.set_status(session, project, ProjectStatus.TRACKING)
        return project


def record_heartbeat(
    context: JobContext, claimed: ProjectRow, stage: Stage, progress: float
) -> None:
    with context.database.begin() as session:
        project = _lock_project(session, claimed)
        lifecycle.set_lease(project, context.settings.job_lease_sec)
        status = ProjectStatus(stage.value)
        if (status, progress) != (project.status, project.progress):
            lifecycle.set_status(session, project, status, progress)


def complete_attempt(context: JobContext, claimed: ProjectRow, output: Output) -> None:
    """Commit `ready`, the result and the charge together.

    The files move under the row lock, so that neither a deletion nor a stale attempt interleaves.
    """
    with context.database.begin() as session:
        project = _lock_project(session, claimed)
        now = datetime.now(UTC)
        result = ResultAssetRow(
            storage_key=build_storage_key(Area.RESULTS, project.id, "video.mp4"),
            thumbnail_key=build_storage_key(Area.RESULTS, project.id, "thumbnail.jpg"),
            width=output.result.width,
            height=output.result.height,
            duration_sec=output.result.duration_seconds,
            size_bytes=output.video_path.stat().st_size,
            ready_at=now,
            expires_at=now + lifecycle.RESULT_RETENTION,
        )
        context.storage.move_file(output.video_path, result.storage_key)
        context.storage.move_file(output.thumbnail_path, result.thumbnail_key)
        session.execute(
            update(BillingPeriodRow)
            .filter_by(id=project.billing_period_id)
            .values(allowance_used=BillingPeriodRow.allowance_used + 1)
        )
        # No query may flush between these changes. On a second UPDATE of the row, PostgreSQL
        # rechecks its foreign keys, which locks the user and deadlocks with account deletion.
        project.result = result
        project.charged = True
        lifecycle.set_status(session, project, ProjectStatus.READY, progress=1)
    lifecycle.purge_source(context.database, context.storage, claimed.id)


def fail_attempt(context: JobContext, claimed: ProjectRow, failure_code: FailureCode) -> None:
    with context.database.begin() as session:
        lifecycle.set_failed(session, _lock_project(session, claimed), failure_code)
    lifecycle.purge_project_files(context.database, context.storage, claimed.id)


def _lock_project(session: Session, claimed: ProjectRow) -> ProjectRow:
    project = session.get(ProjectRow, claimed.id, with_for_update=True)
    if (
        project is None
        or project.status not in RUNNING_STATUSES
        or project.attempt != claimed.attempt
    ):
        raise AttemptCancelledError
    return project
