"""Segments one frame in the API process. Nothing here touches the disk."""

import base64
import io
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from whozit.api.errors import ApiError, ErrorCode
from whozit.billing.entitlements import require_allowance
from whozit.preview.schemas import MAX_IMAGE_SIDE, MaskCandidate, MaskPreview, MaskPreviewRequest
from whozit.projects.consent import require_consent
from whozit.projects.outlines import serialize_outline
from whozit.services import Services


def preview_mask(services: Services, user_id: UUID, request: MaskPreviewRequest) -> MaskPreview:
    require_consent(request.consent)
    with services.database.begin() as session:
        require_allowance(session, user_id)
        hourly_limit = services.settings.previews_per_user_per_hour
        services.rate_limiter.count_request(session, f"preview:{user_id}", hourly_limit)
    with services.preview_limiter.acquire_slot(user_id):
        image = _decode_jpeg(request.image_base64)
        selector = services.adapters.selector
        candidates = selector.list_candidates(image, request.target_x, request.target_y)
    return MaskPreview(
        candidates=[
            MaskCandidate(extent=candidate.extent, outline=polygons)
            for candidate in candidates
            if (polygons := serialize_outline(candidate.outline))
        ]
    )


def _decode_jpeg(image_base64: str) -> NDArray[np.uint8]:
    """Return RGB pixels. The dimensions are checked from the header, before decoding."""
    try:
        content = io.BytesIO(base64.b64decode(image_base64))
        with Image.open(content, formats=["JPEG"]) as image:
            if max(image.size) > MAX_IMAGE_SIDE:
                message = f"The image is {image.size}; the limit is {MAX_IMAGE_SIDE} px a side"
                raise ApiError(ErrorCode.IMAGE_INVALID, message)
            return np.array(image.convert("RGB"))
    except (ValueError, OSError, Image.DecompressionBombError) as error:
        raise ApiError(ErrorCode.IMAGE_INVALID, "imageBase64 is not a valid JPEG") from error
