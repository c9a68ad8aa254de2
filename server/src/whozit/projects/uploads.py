"""Resumable uploads.

A chunk is first spooled to a temporary file, so that no lock or database connection waits for the
network. It is then appended under the project's row lock, and confirmed once it is on disk.
"""

import errno
import logging
import re
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import IO
from uuid import UUID

from sqlalchemy.orm import Session

from whozit.api.errors import ApiError, ErrorCode
from whozit.projects.lifecycle import SOURCE_RETENTION, set_lease, set_status
from whozit.projects.models import UPLOAD_STATUSES, ProjectRow
from whozit.projects.queries import get_own_project, serialize_project
from whozit.projects.schemas import Project, ProjectStatus
from whozit.services import Services

logger = logging.getLogger(__name__)

MAX_CHUNK_BYTES = 32 * 1024 * 1024
CONTENT_RANGE_PATTERN = re.compile(r"bytes ([0-9]{1,12})-([0-9]{1,12})/([0-9]{1,12})")
DISK_FULL_ERRNOS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG)


@dataclass(frozen=True)
class Chunk:
    content_range: str | None
    blocks: Iterable[bytes]


def receive_chunk(services: Services, user_id: UUID, project_id: UUID, chunk: Chunk) -> Project:
    with services.database() as session:
        project = get_own_project(session, user_id, project_id)
    byte_range = _parse_content_range(chunk.content_range, project)
    try:
        with (
            services.upload_limiter.acquire_slot(user_id),
            services.storage.open_temporary_file() as spool,
        ):
            spool.writelines(chunk.blocks)
            if spool.tell() != len(byte_range):
                message = f"Received {spool.tell()} bytes; Content-Range has {len(byte_range)}"
                raise _create_error(ErrorCode.CHUNK_INCOMPLETE, message, project)
            return _commit_chunk(services, project, byte_range, spool)
    except OSError as error:
        if error.errno not in DISK_FULL_ERRNOS:
            raise
        logger.error("Media storage is full", extra={"project_id": project_id})
        raise _create_error(ErrorCode.STORAGE_FULL, "Media storage is full", project) from error


def _parse_content_range(header: str | None, project: ProjectRow) -> range:
    if match := CONTENT_RANGE_PATTERN.fullmatch(header or ""):
        first, last, total = map(int, match.groups())
        if first <= last < total == project.source_size_bytes and last - first < MAX_CHUNK_BYTES:
            return range(first, last + 1)
    message = (
        f"Content-Range must be 'bytes <first>-<last>/{project.source_size_bytes}' "
        f"and span at most {MAX_CHUNK_BYTES} bytes"
    )
    raise _create_error(ErrorCode.CONTENT_RANGE_INVALID, message, project)


def _commit_chunk(
    services: Services, unlocked_project: ProjectRow, byte_range: range, spool: IO[bytes]
) -> Project:
    with services.database.begin() as session:
        project = get_own_project(session, unlocked_project.user_id, unlocked_project.id, lock=True)
        if byte_range.stop <= project.confirmed_bytes:
            return serialize_project(project)
        if project.status not in UPLOAD_STATUSES:
            raise _create_error(ErrorCode.UPLOAD_CLOSED, f"The status is {project.status}", project)
        if byte_range.start > project.confirmed_bytes:
            message = f"The chunk starts at {byte_range.start}, after the confirmed bytes"
            raise _create_error(ErrorCode.OFFSET_MISMATCH, message, project)
        spool.seek(project.confirmed_bytes - byte_range.start)
        services.storage.write_at(project.source.storage_key, project.confirmed_bytes, spool)
        _confirm_bytes(session, project, byte_range.stop, services.settings.job_redelivery_sec)
        response = serialize_project(project)
    if response.status is ProjectStatus.QUEUED:
        services.job_queue.enqueue_project(response.id)
    return response


def _confirm_bytes(
    session: Session, project: ProjectRow, confirmed_bytes: int, redelivery_sec: float
) -> None:
    if project.source.uploaded_at is None:
        now = datetime.now(UTC)
        project.source.uploaded_at = now
        project.source.purge_by = now + SOURCE_RETENTION
    project.confirmed_bytes = confirmed_bytes
    if confirmed_bytes < project.source_size_bytes:
        progress = confirmed_bytes / project.source_size_bytes
        set_status(session, project, ProjectStatus.UPLOADING, progress)
    else:
        set_lease(project, redelivery_sec)
        set_status(session, project, ProjectStatus.QUEUED)


def _create_error(code: ErrorCode, message: str, project: ProjectRow) -> ApiError:
    return ApiError(code, message, confirmed_bytes=project.confirmed_bytes)
