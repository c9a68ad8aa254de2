"""Deleting a project."""

from uuid import UUID

from whozit.database import Database
from whozit.projects.lifecycle import purge_project_files, set_status
from whozit.projects.models import IN_PROGRESS_STATUSES
from whozit.projects.queries import get_own_project
from whozit.projects.schemas import ProjectStatus
from whozit.storage import MediaStorage


def delete_project(
    database: Database, storage: MediaStorage, user_id: UUID, project_id: UUID
) -> None:
    """The row stays, without its content, as the record of consent and to reserve the id."""
    with database.begin() as session:
        project = get_own_project(session, user_id, project_id, lock=True)
        project.question = None
        project.result = None
        if project.status in IN_PROGRESS_STATUSES:
            set_status(session, project, ProjectStatus.DELETED)
        else:
            # No event: a final one would close the sockets of another project in progress.
            project.status = ProjectStatus.DELETED
    purge_project_files(database, storage, project_id)
