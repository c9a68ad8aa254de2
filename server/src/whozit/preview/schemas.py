from pydantic import Field

from whozit.api.schemas import Schema, UnitInterval
from whozit.engine.tracking.interfaces import Extent
from whozit.projects.consent import Consent
from whozit.projects.outlines import OutlineField

MAX_IMAGE_BYTES = 1536 * 1024
MAX_IMAGE_SIDE = 2048


class MaskPreviewRequest(Schema):
    image_base64: str = Field(
        max_length=MAX_IMAGE_BYTES * 4 // 3,
        description="The upright frame as JPEG: at most 1.5 MiB and 2048 px a side; 960 suffices.",
    )
    target_x: UnitInterval
    target_y: UnitInterval
    consent: Consent


class MaskCandidate(Schema):
    extent: Extent
    outline: OutlineField


class MaskPreview(Schema):
    candidates: list[MaskCandidate] = Field(
        description="The whole subject, then a part if there is one. Empty for background."
    )
