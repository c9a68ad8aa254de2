"""Recovers projects whose message or worker was lost. Safe to run in several instances."""

import logging

from sqlalchemy import func, select

from whozit.engine.errors import FailureCode
from whozit.jobs.context import JobContext
from whozit.projects import lifecycle
from whozit.projects.models import RUNNING_STATUSES, ProjectRow
from whozit.projects.schemas import ProjectStatus

logger = logging.getLogger(__name__)

MAX_ATTEMPTS = 2


def recover_projects(context: JobContext) -> None:
    """Deliver stale queued projects again; retry an expired lease once, then fail the project."""
    with context.database.begin() as session:
        projects = session.scalars(
            select(ProjectRow)
            .where(
                ProjectRow.status.in_((ProjectStatus.QUEUED, *RUNNING_STATUSES)),
                ProjectRow.lease_expires_at <= func.now(),
            )
            .order_by(ProjectRow.created_at)
            .with_for_update(skip_locked=True)
        ).all()
        for project in projects:
            if project.status in RUNNING_STATUSES:
                logger.warning(
                    "Lease expired", extra={"project_id": project.id, "attempt": project.attempt}
                )
            if project.attempt >= MAX_ATTEMPTS:
                lifecycle.set_failed(session, project, FailureCode.INTERNAL)
            else:
                lifecycle.set_lease(project, context.settings.job_redelivery_sec)
                lifecycle.set_status(session, project, ProjectStatus.QUEUED)
    for project in projects:
        if project.status is ProjectStatus.QUEUED:
            context.job_queue.enqueue_project(project.id)
        else:
            lifecycle.purge_project_files(context.database, context.storage, project.id)
