from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from whozit.api.context import get_services
from whozit.api.errors import ApiError, ErrorCode
from whozit.api.schemas import Schema

blueprint = APIBlueprint("health", __name__)


class Health(Schema):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
@blueprint.doc(operation_id="getHealth")
def get_health() -> Health:
    """Check that the database answers and that the media directory is writable.

    Errors: `service_unavailable`.
    """
    services = get_services()
    with services.database() as session:
        session.execute(select(1))
    if not services.storage.is_writable():
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "MEDIA_DIRECTORY is not writable")
    return Health(status="ok")
