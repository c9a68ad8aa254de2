"""Rendering the selected segment, masked and optionally uncovered, from one decoding pass."""

from collections.abc import Generator, Sequence
from contextlib import closing
from dataclasses import dataclass
from functools import partial

from whozit.engine.outline import Outline
from whozit.engine.rendering.composition import (
    Content,
    extract_content,
    pad_picture,
    project_outline,
)
from whozit.engine.rendering.framing import plan_windows
from whozit.engine.rendering.painting import paint_polygons
from whozit.engine.rendering.palette import YuvColor
from whozit.engine.video.decoding import decode_frames
from whozit.engine.video.encoding import PictureWriter
from whozit.engine.video.frame_index import FrameIndex
from whozit.engine.video.geometry import Rectangle, Size
from whozit.engine.video.picture import Picture, Plane
from whozit.engine.video.prefetching import prefetch_results
from whozit.engine.video.timeline import Timeline


@dataclass(frozen=True)
class Clip:
    """`outlines` has one element per output frame. `target_position` is nearest to the tap."""

    index: FrameIndex
    timeline: Timeline
    outlines: Sequence[Outline]
    target_position: int
    size: Size
    mask_color: YuvColor


@dataclass(frozen=True)
class Still:
    """A masked output frame, and its mask in the frame's pixels."""

    picture: Picture
    polygons: Sequence[Plane]
    mask_color: YuvColor


@dataclass(frozen=True)
class Stills:
    """The cover is the first frame, unless the subject is absent from it."""

    cover: Still
    target: Still
    last: Still


def render_clip(
    clip: Clip, write_masked: PictureWriter, write_uncovered: PictureWriter | None = None
) -> Stills:
    cover_position = 0 if clip.outlines[0].polygons else clip.target_position
    still_positions = (cover_position, clip.target_position, len(clip.outlines) - 1)
    stills = {}
    display_size, frame_rate = clip.index.source.display_size, float(clip.timeline.frame_rate)
    windows = plan_windows(clip.outlines, display_size, clip.size, frame_rate)
    with closing(_generate_contents(clip, windows)) as contents:
        for position, (content, outline) in enumerate(zip(contents, clip.outlines, strict=True)):
            if write_uncovered:
                write_uncovered(pad_picture(content.picture, clip.size))
            polygons = project_outline(outline, content.region, content.picture.size)
            paint_polygons(content.picture, polygons, clip.mask_color)
            masked = pad_picture(content.picture, clip.size)
            write_masked(masked)
            if position in still_positions:
                polygons = project_outline(outline, windows[position], clip.size)
                stills[position] = Still(masked, polygons, clip.mask_color)
    return Stills(*(stills[position] for position in still_positions))


def _generate_contents(clip: Clip, windows: Sequence[Rectangle]) -> Generator[Content, None, None]:
    with closing(decode_frames(clip.index, clip.timeline.frame_numbers)) as frames:
        yield from prefetch_results(
            partial(extract_content, frame, clip.index.source.orientation, window, clip.size)
            for frame, window in zip(frames, windows, strict=True)
        )
