"""Routes through which browser tests arrange states that a user cannot. Loopback only."""

from datetime import timedelta
from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import abort
from sqlalchemy import update

from dev.processors import Outcome, OutcomeStore
from whozit.accounts.schemas import Email
from whozit.api.context import get_client_address, get_services
from whozit.api.schemas import Schema
from whozit.database import Database
from whozit.projects.models import ProjectRow, ResultAssetRow


class OutcomeRequest(Schema):
    email: Email
    outcome: Outcome


class BackdateRequest(Schema):
    days: float


def backdate_result(database: Database, project_id: UUID, age: timedelta) -> None:
    """Move a finished project and its result into the past by `age`."""
    with database.begin() as session:
        session.execute(
            update(ProjectRow)
            .filter_by(id=project_id)
            .values(created_at=ProjectRow.created_at - age, consent_at=ProjectRow.consent_at - age)
        )
        result = session.get(ResultAssetRow, project_id) or abort(404)
        result.ready_at -= age
        result.expires_at -= age


def create_controls(outcomes: OutcomeStore) -> APIBlueprint:
    blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)

    @blueprint.before_request
    def require_loopback() -> None:
        if get_client_address() != "127.0.0.1":
            abort(404)

    @blueprint.put("/outcome")
    @blueprint.input(OutcomeRequest)
    @blueprint.output(EmptySchema, status_code=204)
    def set_outcome(json_data: OutcomeRequest) -> None:
        outcomes.set_outcome(json_data.email, json_data.outcome)

    @blueprint.post("/projects/<uuid:project_id>/backdate")
    @blueprint.input(BackdateRequest)
    @blueprint.output(EmptySchema, status_code=204)
    def backdate_project(project_id: UUID, json_data: BackdateRequest) -> None:
        backdate_result(get_services().database, project_id, timedelta(days=json_data.days))

    @blueprint.get("/storage-keys")
    def list_storage_keys() -> dict[str, list[str]]:
        root = get_services().settings.media_directory
        return {"keys": [str(path.relative_to(root)) for path in root.glob("*/*/*")]}

    return blueprint
