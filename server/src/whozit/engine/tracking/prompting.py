"""Turns a tap, and the outline chosen in the mask preview, into the mask that is tracked."""

import numpy as np
from numpy.typing import NDArray

from whozit.engine.errors import FailureCode, ProcessingError
from whozit.engine.outline import Outline
from whozit.engine.request import Target
from whozit.engine.tracking.geometry import Size
from whozit.engine.tracking.outlining import remove_margin, trace_outline
from whozit.engine.tracking.selection import SubjectSelector
from whozit.engine.tracking.soft_mask import SoftMask

MIN_PREVIEW_AGREEMENT = 0.85


def resolve_target(selector: SubjectSelector, image: NDArray[np.uint8], target: Target) -> SoftMask:
    """Raises ProcessingError with `no_target`."""
    masks = list(selector.select(image, target.x, target.y).values())
    if target.outline is not None:
        masks = [_match_outline(masks, target.outline, (image.shape[1], image.shape[0]))]
    if not masks or masks[0].box is None:
        raise ProcessingError(FailureCode.NO_TARGET, "the tap hit nothing, or only background")
    return masks[0]


def _match_outline(masks: list[SoftMask], outline: Outline, frame_size: Size) -> SoftMask:
    """Prefer the mask that gives `outline`: it has details that the outline's margin hides."""
    previewed = outline.rasterize(*frame_size)
    for mask in masks:
        pixels = trace_outline(mask, frame_size).rasterize(*frame_size)
        if (pixels & previewed).sum() >= MIN_PREVIEW_AGREEMENT * (pixels | previewed).sum():
            return mask
    return remove_margin(outline, frame_size)
