"""Retention. Every step is idempotent, so several instances can run at once."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select, text

from whozit.accounts.models import AuthCodeRow, SessionRow, UsedNonceRow
from whozit.api.rate_limits import RateLimitRow
from whozit.engine.errors import FailureCode
from whozit.jobs.context import JobContext
from whozit.projects import lifecycle
from whozit.projects.models import IN_PROGRESS_STATUSES, ProjectRow, ResultAssetRow, SourceAssetRow
from whozit.projects.schemas import ProjectStatus
from whozit.storage import Area

ORPHAN_AGE = timedelta(hours=1)


def fail_overdue_projects(context: JobContext) -> None:
    """End projects that are still in progress, usually abandoned uploads, at `purge_by`."""
    with context.database.begin() as session:
        for project in session.scalars(
            select(ProjectRow)
            .join(SourceAssetRow)
            .where(
                ProjectRow.status.in_(IN_PROGRESS_STATUSES),
                SourceAssetRow.purge_by <= datetime.now(UTC),
            )
            .with_for_update(of=ProjectRow, skip_locked=True)
        ).all():
            lifecycle.set_failed(session, project, FailureCode.INTERNAL)


def purge_sources(context: JobContext) -> None:
    """Delete the sources of ended projects that their job or request could not delete."""
    with context.database() as session:
        project_ids = session.scalars(
            select(ProjectRow.id)
            .join(SourceAssetRow)
            .where(
                ProjectRow.status.not_in(IN_PROGRESS_STATUSES), SourceAssetRow.purged_at.is_(None)
            )
        ).all()
    for project_id in project_ids:
        lifecycle.purge_source(context.database, context.storage, project_id)


def expire_results(context: JobContext) -> None:
    now = datetime.now(UTC)
    with context.database.begin() as session:
        for project, result in session.execute(
            select(ProjectRow, ResultAssetRow)
            .join(ResultAssetRow)
            .where(
                ProjectRow.status == ProjectStatus.READY,
                ResultAssetRow.purged_at.is_(None),
                ResultAssetRow.expires_at <= now,
            )
            .with_for_update(of=ProjectRow, skip_locked=True)
        ).all():
            if context.storage.delete_files(Area.RESULTS, project.id):
                project.status = ProjectStatus.EXPIRED
                result.purged_at = now


def collect_orphans(context: JobContext) -> None:
    """Delete directories that have no unpurged row and have not changed for `ORPHAN_AGE`."""
    for area, asset in ((Area.SOURCES, SourceAssetRow), (Area.RESULTS, ResultAssetRow)):
        # Listed before the query, so that the query sees the row of every listed directory.
        stored_ids = context.storage.list_project_ids(area, datetime.now(UTC) - ORPHAN_AGE)
        with context.database() as session:
            live_ids = set(session.scalars(select(asset.project_id).filter_by(purged_at=None)))
        for project_id in stored_ids - live_ids:
            context.storage.delete_files(area, project_id)


def delete_expired_rows(context: JobContext) -> None:
    now = datetime.now(UTC)
    for table in (AuthCodeRow, SessionRow, UsedNonceRow, RateLimitRow):
        with context.database.begin() as session:
            session.execute(delete(table).where(table.expires_at <= now))


def prune_consumed_messages(context: JobContext) -> None:
    """Celery's SQLAlchemy transport hides a consumed message, but never deletes it."""
    if context.settings.celery_broker_url is None:
        with context.database.begin() as session:
            session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


PURGE_STEPS = (
    fail_overdue_projects,
    purge_sources,
    expire_results,
    collect_orphans,
    delete_expired_rows,
    prune_consumed_messages,
)
