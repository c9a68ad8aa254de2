from pathlib import Path
from uuid import UUID

from apiflask import APIBlueprint, EmptySchema, FileSchema
from flask import Response, request, send_file

from whozit.accounts.authentication import bearer_auth, get_caller
from whozit.api.body import iterate_request_body
from whozit.api.context import get_services
from whozit.api.errors import ApiError, ErrorCode
from whozit.projects import creation, deletion, queries, uploads
from whozit.projects.schemas import Project, ProjectList, ProjectRequest

blueprint = APIBlueprint("projects", __name__, url_prefix="/projects")


@blueprint.post("")
@blueprint.auth_required(bearer_auth)
@blueprint.input(ProjectRequest)
@blueprint.output(Project, status_code=201)
@blueprint.doc(operation_id="createProject")
def create_project(json_data: ProjectRequest) -> Project:
    """Create a draft that waits for its source.

    Errors: `consent_required`, `too_short`, `too_long`, `source_too_large`, `source_too_long`,
    `subscription_required`, `allowance_exhausted`, `project_in_progress`, `project_id_conflict`,
    `rate_limited`.
    """
    return creation.create_project(get_services(), get_caller().user_id, json_data)


@blueprint.get("")
@blueprint.auth_required(bearer_auth)
@blueprint.output(ProjectList)
@blueprint.doc(operation_id="listProjects")
def list_projects() -> ProjectList:
    """List the caller's projects, newest first, without deleted ones."""
    with get_services().database() as session:
        return ProjectList(projects=queries.list_projects(session, get_caller().user_id))


@blueprint.get("/<uuid:project_id>")
@blueprint.auth_required(bearer_auth)
@blueprint.output(Project)
@blueprint.doc(operation_id="getProject")
def get_project(project_id: UUID) -> Project:
    """Get a project with its status."""
    with get_services().database() as session:
        project = queries.get_own_project(session, get_caller().user_id, project_id)
        return queries.serialize_project(project)


@blueprint.put("/<uuid:project_id>/source")
@blueprint.auth_required(bearer_auth)
@blueprint.output(Project)
@blueprint.doc(operation_id="uploadSourceChunk")
def upload_source_chunk(project_id: UUID) -> Project:
    """Upload up to 32 MiB of the source. The last chunk queues the job.

    Continue at `confirmedBytes` of the response, also after an error. A repeated chunk is harmless.
    Errors: `offset_mismatch`, `chunk_incomplete`, `content_range_invalid`, `upload_closed`,
    `storage_full`, `server_busy`.
    """
    # Werkzeug refuses a streamed body that reaches the limit exactly.
    request.max_content_length = uploads.MAX_CHUNK_BYTES + 1
    chunk = uploads.Chunk(request.headers.get("Content-Range"), iterate_request_body())
    return uploads.receive_chunk(get_services(), get_caller().user_id, project_id, chunk)


@blueprint.get("/<uuid:project_id>/result")
@blueprint.auth_required(bearer_auth)
@blueprint.output(FileSchema(), content_type="video/mp4")
@blueprint.doc(operation_id="downloadResult")
def download_result(project_id: UUID) -> Response:
    """Download the finished video.

    Errors: `result_not_ready`, `result_expired`.
    """
    services = get_services()
    result = queries.get_available_result(services.database, get_caller().user_id, project_id)
    return _send_media(services.storage.get_path(result.storage_key), "video/mp4")


@blueprint.get("/<uuid:project_id>/thumbnail")
@blueprint.auth_required(bearer_auth)
@blueprint.output(FileSchema(), content_type="image/jpeg")
@blueprint.doc(operation_id="downloadThumbnail")
def download_thumbnail(project_id: UUID) -> Response:
    """Download a masked frame of the finished video.

    Errors: `result_not_ready`, `result_expired`.
    """
    services = get_services()
    result = queries.get_available_result(services.database, get_caller().user_id, project_id)
    return _send_media(services.storage.get_path(result.thumbnail_key), "image/jpeg")


@blueprint.delete("/<uuid:project_id>")
@blueprint.auth_required(bearer_auth)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="deleteProject")
def delete_project(project_id: UUID) -> None:
    """Delete a project and its files. One in progress is cancelled, uncharged."""
    services = get_services()
    deletion.delete_project(services.database, services.storage, get_caller().user_id, project_id)


def _send_media(path: Path, mimetype: str) -> Response:
    try:
        return send_file(path, mimetype)
    except FileNotFoundError as error:
        raise ApiError(ErrorCode.NOT_FOUND, "The file has been deleted") from error
