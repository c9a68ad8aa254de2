"""Reading a user's own projects. Another user's id is indistinguishable from an unknown one."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload

from whozit.api.errors import ApiError, ErrorCode
from whozit.database import Database
from whozit.projects.models import IN_PROGRESS_STATUSES, ProjectRow, ResultAssetRow
from whozit.projects.schemas import Project, ProjectStatus


def serialize_project(row: ProjectRow) -> Project:
    project = Project.model_validate(row)
    if row.result is not None and _is_expired(row.result):
        project.status = ProjectStatus.EXPIRED
    return project


def list_projects(session: Session, user_id: UUID) -> list[Project]:
    rows = session.scalars(_select_own_projects(user_id).order_by(ProjectRow.created_at.desc()))
    return [serialize_project(row) for row in rows]


def get_own_project(
    session: Session, user_id: UUID, project_id: UUID, *, lock: bool = False
) -> ProjectRow:
    if lock:
        # A separate statement, so that the joined result is read after the lock is granted.
        owned = select(ProjectRow.id).filter_by(id=project_id, user_id=user_id)
        session.execute(owned.with_for_update())
    project = session.scalar(_select_own_projects(user_id).where(ProjectRow.id == project_id))
    if project is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Project {project_id} does not exist")
    return project


def has_project_in_progress(session: Session, user_id: UUID) -> bool:
    in_progress = select(ProjectRow.id).where(
        ProjectRow.user_id == user_id, ProjectRow.status.in_(IN_PROGRESS_STATUSES)
    )
    return session.scalar(in_progress) is not None


def get_available_result(database: Database, user_id: UUID, project_id: UUID) -> ResultAssetRow:
    with database() as session:
        project = get_own_project(session, user_id, project_id)
    if project.result is None:
        raise ApiError(ErrorCode.RESULT_NOT_READY, f"The project's status is {project.status}")
    if _is_expired(project.result):
        raise ApiError(ErrorCode.RESULT_EXPIRED, "The result has expired")
    return project.result


def _select_own_projects(user_id: UUID) -> Select[ProjectRow]:
    return (
        select(ProjectRow)
        .options(joinedload(ProjectRow.result))
        .where(ProjectRow.user_id == user_id, ProjectRow.status != ProjectStatus.DELETED)
    )


def _is_expired(result: ResultAssetRow) -> bool:
    """Expiry does not wait for the purge job."""
    return result.expires_at <= datetime.now(UTC)
