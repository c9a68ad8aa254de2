"""Status changes that the API, the worker and the scheduler share.

Callers hold the project's row lock, so every change is conditional on the status that they read.
"""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, update
from sqlalchemy.orm import Session

from whozit.database import Database
from whozit.engine.errors import FailureCode
from whozit.live.notifications import publish_status
from whozit.projects.models import IN_PROGRESS_STATUSES, ProjectRow, SourceAssetRow
from whozit.projects.schemas import ProjectStatus, ProjectStatusEvent
from whozit.storage import Area, MediaStorage

SOURCE_RETENTION = timedelta(hours=24)
RESULT_RETENTION = timedelta(days=30)


def set_status(
    session: Session, project: ProjectRow, status: ProjectStatus, progress: float = 0
) -> None:
    """Change the status, and tell the owner's sockets when the transaction commits."""
    project.status = status
    project.progress = progress
    is_final = status not in IN_PROGRESS_STATUSES
    if is_final:
        project.target_outline = None
        project.lease_expires_at = None
    event = ProjectStatusEvent(id=project.id, status=status, progress=progress)
    publish_status(session, project.user_id, event, is_final=is_final)


def set_failed(session: Session, project: ProjectRow, failure_code: FailureCode) -> None:
    project.failure_code = failure_code
    set_status(session, project, ProjectStatus.FAILED)


def set_lease(project: ProjectRow, duration_sec: float) -> None:
    """Leases use the database's clock, which all machines share."""
    project.lease_expires_at = func.now() + timedelta(seconds=duration_sec)


def purge_source(database: Database, storage: MediaStorage, project_id: UUID) -> None:
    """Delete the upload and all temporary files of a project that has ended."""
    if storage.delete_files(Area.SOURCES, project_id):
        with database.begin() as session:
            session.execute(
                update(SourceAssetRow)
                .filter_by(project_id=project_id, purged_at=None)
                .values(purged_at=datetime.now(UTC))
            )


def purge_project_files(database: Database, storage: MediaStorage, project_id: UUID) -> None:
    """Delete all files of a project that has failed or has been deleted."""
    storage.delete_files(Area.RESULTS, project_id)
    purge_source(database, storage, project_id)
