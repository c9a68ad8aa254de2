"""The video track of each mode, as encoded sections in playing order."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from whozit.engine.rendering.cards import generate_countdown, generate_question_card
from whozit.engine.rendering.clip import Clip, render_clip
from whozit.engine.rendering.palette import get_accent_color
from whozit.engine.rendering.soundtrack import count_card_frames
from whozit.engine.rendering.typesetting import typeset_artwork
from whozit.engine.request import RenderRequest
from whozit.engine.video.encoding import PictureWriter, open_video_encoder
from whozit.engine.video.picture import Picture


@dataclass(frozen=True)
class Sections:
    paths: list[Path]
    frame_count: int
    thumbnail: Picture


def render_sections(
    clip: Clip, request: RenderRequest, on_progress: Callable[[float], None]
) -> Sections:
    """Each section has its own encoder, so no masked frame is predicted from an uncovered one."""
    game, frame_rate = request.game, clip.timeline.frame_rate
    question_count, countdown_count = count_card_frames(game, frame_rate) if game else (0, 0)
    frame_count = question_count + countdown_count + len(clip.outlines) * (2 if game else 1)
    written_count = 0

    @contextmanager
    def open_section(path: Path) -> Iterator[PictureWriter]:
        with open_video_encoder(path, clip.size, frame_rate) as write_picture:

            def write_and_report(picture: Picture) -> None:
                nonlocal written_count
                write_picture(picture)
                on_progress(written_count / frame_count)
                written_count += 1

            yield write_and_report

    question_path, masked_path, countdown_path, reveal_path = paths = [
        request.work_directory / f"{name}.mp4"
        for name in ("question", "masked", "countdown", "reveal")
    ]
    if game is None:
        with open_section(masked_path) as write_masked:
            stills = render_clip(clip, write_masked)
        return Sections([masked_path], frame_count, stills.target.picture)

    with (
        open_section(masked_path) as write_masked,
        open_section(reveal_path) as write_uncovered,
    ):
        stills = render_clip(clip, write_masked, write_uncovered)
    # The writers keep their encoders' frame buffers allocated.
    del write_masked, write_uncovered
    artwork = typeset_artwork(game, request.shape, clip.size, get_accent_color(request.mask_color))
    for path, pictures in (
        (question_path, generate_question_card(stills.cover, artwork, question_count)),
        (countdown_path, generate_countdown(stills.last, artwork, countdown_count)),
    ):
        with open_section(path) as write_card:
            for picture in pictures:
                write_card(picture)
    return Sections(paths, frame_count, stills.target.picture)
