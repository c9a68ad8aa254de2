"""From a decoded frame to a Picture: crop, scale, convert the colors, turn upright."""

import math
from functools import partial

import cv2
import numpy as np
from av.video.frame import VideoFrame
from av.video.plane import VideoPlane
from av.video.reformatter import ColorRange, Colorspace, VideoReformatter

from whozit.engine.video.color import ColorFormat, get_color_converter
from whozit.engine.video.geometry import Orientation, Rectangle, Size
from whozit.engine.video.picture import Picture, Plane

NATIVE_PIXEL_FORMATS = ("yuv420p", "yuvj420p", "yuv420p10le")


def sample_picture(
    frame: VideoFrame, orientation: Orientation, region: Rectangle, size: Size
) -> Picture:
    """Return `region` of the upright frame, scaled to the even `size`."""
    frame = _convert_to_native_format(frame)
    color = ColorFormat.from_frame(frame)
    left, top, width, height = orientation.map_to_stored(region)
    stored_size = orientation.transpose_size(size)
    planes = []
    for plane, step in zip(frame.planes, (1, 2, 2), strict=True):
        # For an odd frame size, the last chroma sample extends beyond the frame.
        x_scale, y_scale = frame.width / step, frame.height / step
        bounds = (left * x_scale, top * y_scale, width * x_scale, height * y_scale)
        plane_size = Size(stored_size.width // step, stored_size.height // step)
        planes.append(_resample_plane(_get_samples(plane, color.bit_depth), bounds, plane_size))
    picture = Picture.allocate(size)
    converted = get_color_converter(color).convert_planes(planes)
    for samples, destination in zip(converted, picture.planes, strict=True):
        destination[:] = _orient_plane(samples, orientation)
    return picture


def _convert_to_native_format(frame: VideoFrame) -> VideoFrame:
    if frame.format.name in NATIVE_PIXEL_FORMATS:
        return frame
    pixel_format = "yuv420p10le" if frame.format.components[0].bits > 8 else "yuv420p"
    # A repeated frame is converted on several threads, so its own reformatter cannot be used.
    convert_frame = partial(VideoReformatter().reformat, frame, format=pixel_format, threads=1)
    if frame.format.is_rgb or frame.format.has_palette:
        return convert_frame(dst_colorspace=Colorspace.ITU709, dst_color_range=ColorRange.MPEG)
    return convert_frame()


def _get_samples(plane: VideoPlane, bit_depth: int) -> Plane:
    samples: Plane = np.frombuffer(memoryview(plane), np.uint8 if bit_depth == 8 else np.uint16)
    return samples.reshape(plane.height, -1)[:, : plane.width]


def _resample_plane(samples: Plane, bounds: tuple[float, ...], size: Size) -> Plane:
    """Scale `bounds`, which is left, top, width and height in samples, to `size`."""
    left, top, width, height = bounds
    if size.width > round(width) and size.height > round(height):
        return _upscale_plane(samples, bounds, size)
    samples = samples[round(top) :, round(left) :][: round(height), : round(width)]
    # Bilinear halving averages 2x2 blocks, and is much faster than INTER_AREA at other ratios.
    while samples.shape[0] >= 2 * size.height and samples.shape[1] >= 2 * size.width:
        samples = cv2.resize(samples, (samples.shape[1] // 2, samples.shape[0] // 2))
    return samples if samples.shape[::-1] == size else cv2.resize(samples, size)


def _upscale_plane(samples: Plane, bounds: tuple[float, ...], size: Size) -> Plane:
    """Crop after scaling, so that a pan advances by output samples rather than source samples."""
    left, top, width, height = bounds
    column, row = int(left), int(top)
    x_scale, y_scale = size.width / width, size.height / height
    enclosing = samples[row : math.ceil(top + height), column : math.ceil(left + width)]
    scaled = cv2.resize(enclosing, None, fx=x_scale, fy=y_scale, interpolation=cv2.INTER_CUBIC)
    x = min(round((left - column) * x_scale), scaled.shape[1] - size.width)
    y = min(round((top - row) * y_scale), scaled.shape[0] - size.height)
    return scaled[y : y + size.height, x : x + size.width]


def _orient_plane(samples: Plane, orientation: Orientation) -> Plane:
    if orientation.is_transposed:
        samples = cv2.transpose(samples)
    if orientation.is_flipped_horizontally:
        samples = cv2.flip(samples, 1)
    return samples[::-1] if orientation.is_flipped_vertically else samples
