from apiflask import APIBlueprint
from flask import request

from whozit.accounts.authentication import bearer_auth, get_caller
from whozit.api.context import get_services
from whozit.preview import service
from whozit.preview.schemas import MAX_IMAGE_BYTES, MaskPreview, MaskPreviewRequest

blueprint = APIBlueprint("preview", __name__)


@blueprint.before_request
def increase_body_limit() -> None:
    request.max_content_length = 2 * MAX_IMAGE_BYTES


@blueprint.post("/mask-preview")
@blueprint.auth_required(bearer_auth)
@blueprint.input(MaskPreviewRequest)
@blueprint.output(MaskPreview)
@blueprint.doc(operation_id="previewMask")
def preview_mask(json_data: MaskPreviewRequest) -> MaskPreview:
    """Segment one frame at the tap. The frame stays in memory, and no allowance is used.

    Errors: `consent_required`, `subscription_required`, `allowance_exhausted`, `image_invalid`,
    `rate_limited`, `server_busy`.
    """
    return service.preview_mask(get_services(), get_caller().user_id, json_data)
