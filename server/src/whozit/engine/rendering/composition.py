"""One output frame from one source frame: the window's content and its padding."""

from dataclasses import dataclass

import cv2
from av.video.frame import VideoFrame

from whozit.engine.outline import Outline
from whozit.engine.video.geometry import Orientation, Rectangle, Size, round_to_even
from whozit.engine.video.picture import Picture, Plane
from whozit.engine.video.sampling import sample_picture

# The padding is blurred at this fraction of the output's size.
PADDING_REDUCTION = 16
PADDING_BLUR_SIGMA = 2.5
PADDING_BRIGHTNESS = 0.7


@dataclass(frozen=True)
class Content:
    """The part of a window that lies within the source frame, at the output's scale."""

    picture: Picture
    region: Rectangle


def extract_content(
    frame: VideoFrame, orientation: Orientation, window: Rectangle, output_size: Size
) -> Content:
    region = Rectangle(
        max(window.left, 0), max(window.top, 0), min(window.width, 1), min(window.height, 1)
    )
    size = Size(
        max(2, round_to_even(output_size.width * region.width / window.width)),
        max(2, round_to_even(output_size.height * region.height / window.height)),
    )
    return Content(sample_picture(frame, orientation, region, size), region)


def project_outline(outline: Outline, region: Rectangle, size: Size) -> list[Plane]:
    """Return the polygons in pixels of a picture of `size` that shows `region`."""
    scale = (size.width / region.width, size.height / region.height)
    return [(polygon - region[:2]) * scale for polygon in outline.polygons]


def pad_picture(picture: Picture, size: Size) -> Picture:
    """Center `picture` on a blurred, enlarged copy of itself. Return it as is if it has `size`."""
    if picture.size == size:
        return picture
    cover_scale = min(picture.size.width / size.width, picture.size.height / size.height)
    cover_size = Size(*(max(2, int(side * cover_scale) // 2 * 2) for side in size))
    covers = picture.get_regions(*_center_size(cover_size, picture.size), cover_size)
    blurred = Picture.allocate(Size(*(round_to_even(side / PADDING_REDUCTION) for side in size)))
    for cover, plane, step in zip(covers, blurred.planes, (1, 2, 2), strict=True):
        small = cv2.resize(cover, plane.shape[::-1], interpolation=cv2.INTER_AREA)
        cv2.GaussianBlur(small, (0, 0), PADDING_BLUR_SIGMA / step, plane)
    padded = Picture.allocate(size)
    for small, plane in zip(blurred.dim(PADDING_BRIGHTNESS).planes, padded.planes, strict=True):
        cv2.resize(small, plane.shape[::-1], plane)
    regions = padded.get_regions(*_center_size(picture.size, size), picture.size)
    for region, plane in zip(regions, picture.planes, strict=True):
        region[:] = plane
    return padded


def _center_size(inner: Size, outer: Size) -> tuple[int, int]:
    """Return the even left and top that center `inner` in `outer`."""
    return (outer.width - inner.width) // 4 * 2, (outer.height - inner.height) // 4 * 2
