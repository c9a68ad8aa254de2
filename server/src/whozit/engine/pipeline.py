"""The engine's two jobs: rendering a finished video, and tracking alone."""

import shutil
from bisect import bisect_left
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path

import cv2

from whozit.engine.outline import Outline
from whozit.engine.rendering.clip import Clip
from whozit.engine.rendering.framing import compute_output_size
from whozit.engine.rendering.palette import MASK_COLORS, convert_to_yuv
from whozit.engine.rendering.sections import render_sections
from whozit.engine.rendering.soundtrack import build_game_soundtrack
from whozit.engine.rendering.thumbnail import encode_thumbnail
from whozit.engine.request import ProgressCallback, RenderRequest, RenderResult, Stage, Target
from whozit.engine.tracking.interfaces import Tracker
from whozit.engine.video.analysis_frames import open_analysis_frames
from whozit.engine.video.audio import read_audio
from whozit.engine.video.encoding import encode_audio
from whozit.engine.video.frame_index import FrameIndex, read_frame_index
from whozit.engine.video.geometry import Size
from whozit.engine.video.muxing import join_sections
from whozit.engine.video.source import Source, probe_source
from whozit.engine.video.timeline import Timeline, plan_timeline

# The stages run on threads of their own. OpenCV's pool would busy-wait between their short calls,
# which triples the CPU time of color conversion.
cv2.setNumThreads(1)


def render_video(
    request: RenderRequest, tracker: Tracker, on_progress: ProgressCallback
) -> RenderResult:
    """Write the video and its thumbnail, or neither. Raises ProcessingError for a refusal."""
    on_progress(Stage.TRACKING, 0)
    source = probe_source(request.source_path)
    index = read_frame_index(source, request.trim_start_seconds, request.trim_end_seconds)
    timeline = plan_timeline(index, request.trim_start_seconds, request.trim_end_seconds)
    audio_path = request.work_directory / "audio.mp4"
    with ThreadPoolExecutor(1, "soundtrack") as executor:
        soundtrack = executor.submit(_write_soundtrack, request, source, timeline, audio_path)
        clip = _track_clip(request, index, timeline, tracker, partial(on_progress, Stage.TRACKING))
        on_progress(Stage.RENDERING, 0)
        sections = render_sections(clip, request, partial(on_progress, Stage.RENDERING))
        soundtrack.result()
    video_path = request.work_directory / "result.mp4"
    join_sections(sections.paths, audio_path, timeline.frame_rate, video_path)
    on_progress(Stage.RENDERING, 1)
    _publish_result(request, video_path, encode_thumbnail(sections.thumbnail))
    return RenderResult(*clip.size, float(sections.frame_count / timeline.frame_rate))


def track_video(
    source_path: Path,
    target: Target,
    work_directory: Path,
    tracker: Tracker,
    on_progress: ProgressCallback,
) -> tuple[list[Outline], Size]:
    """Return the outline in every frame of the source, and the source's display size."""
    on_progress(Stage.TRACKING, 0)
    index = read_frame_index(probe_source(source_path))
    index.check_time(target.time_seconds)
    frame_numbers = range(index.find_frame(0), len(index.timestamps))
    report_fraction = partial(on_progress, Stage.TRACKING)
    outlines = _track_frames(index, frame_numbers, target, work_directory, tracker, report_fraction)
    return outlines, index.source.display_size


def _track_clip(
    request: RenderRequest,
    index: FrameIndex,
    timeline: Timeline,
    tracker: Tracker,
    on_progress: Callable[[float], None],
) -> Clip:
    target, frame_numbers = request.target, timeline.frame_numbers
    outlines = _track_frames(
        index, frame_numbers, target, request.work_directory, tracker, on_progress
    )
    target_position = bisect_left(frame_numbers, index.find_frame(target.time_seconds))
    return Clip(
        index=index,
        timeline=timeline,
        outlines=outlines,
        target_position=min(target_position, len(frame_numbers) - 1),
        size=compute_output_size(index.source.display_size, request.shape),
        mask_color=convert_to_yuv(MASK_COLORS[request.mask_color]),
    )


def _track_frames(
    index: FrameIndex,
    frame_numbers: Sequence[int],
    target: Target,
    work_directory: Path,
    tracker: Tracker,
    on_progress: Callable[[float], None],
) -> list[Outline]:
    """Return an outline for each of `frame_numbers`, which may repeat and may skip frames."""
    target_number = index.find_frame(target.time_seconds)
    distinct_numbers = sorted({*frame_numbers, target_number})
    with open_analysis_frames(index, distinct_numbers, work_directory) as frames:
        tracked = tracker.track(frames, distinct_numbers.index(target_number), target, on_progress)
    on_progress(1)
    outlines = dict(zip(distinct_numbers, tracked, strict=True))
    return [outlines[number] for number in frame_numbers]


def _write_soundtrack(
    request: RenderRequest, source: Source, timeline: Timeline, path: Path
) -> None:
    samples = read_audio(source, timeline.start_seconds, timeline.duration_seconds)
    if request.game:
        samples = build_game_soundtrack(samples, request.game, timeline.frame_rate)
    encode_audio(samples, path)


def _publish_result(request: RenderRequest, video_path: Path, thumbnail: bytes) -> None:
    try:
        if request.thumbnail_path:
            request.thumbnail_path.write_bytes(thumbnail)
        shutil.move(video_path, request.output_path)
    except BaseException:
        for path in filter(None, (request.thumbnail_path, request.output_path)):
            path.unlink(missing_ok=True)
        raise
