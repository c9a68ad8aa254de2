import av
import numpy as np
import pytest
from av.video.reformatter import ColorPrimaries, ColorRange, Colorspace, ColorTrc

from dev.clips import VideoTrack, write_clip
from tests.engine.color_tracker import FixedTracker
from tests.engine.media_inspection import read_frames, render
from whozit.engine.video.geometry import FULL_FRAME, Orientation, Size
from whozit.engine.video.sampling import sample_picture

PATCHES = np.uint8([(200, 40, 40), (40, 200, 40), (40, 40, 200), (20, 20, 20), (240, 240, 240)])
# ITU-R BT.2087, for linear light.
BT709_TO_BT2020 = np.array(
    [[0.6274, 0.3293, 0.0433], [0.0691, 0.9195, 0.0114], [0.0164, 0.0880, 0.8956]]
)
HDR_TRANSFERS = [ColorTrc.ARIB_STD_B67, ColorTrc.SMPTE2084]


def render_patches(tmp_path, patches, video, side=160):
    """Return the output's colors for a source of vertical bars."""
    image = np.tile(np.repeat(patches, side // len(patches), axis=0), (side, 1, 1))
    source = write_clip(
        tmp_path / "source.mov", 0.1, size=(side, side), draw_frame=lambda _: image, video=video
    )
    frame = read_frames(render(source, 0, 0.1, tracker=FixedTracker()), (720, 720))[0]
    bar_width = 720 // len(patches)
    return frame[100, bar_width // 2 :: bar_width].astype(int)


def encode_hdr_signal(nits, transfer):
    """Return the BT.2100 signal, 0-255, for display light in BT.709 primaries."""
    nits = np.array(nits, float) @ BT709_TO_BT2020.T
    if transfer == ColorTrc.SMPTE2084:
        power = (nits / 10000) ** 0.1593017578125
        signal = ((0.8359375 + 18.8515625 * power) / (1 + 18.6875 * power)) ** 78.84375
    else:
        luminance = np.maximum(nits @ (0.2627, 0.6780, 0.0593), 1e-9)[:, np.newaxis] / 1000
        scene = nits / 1000 * luminance ** (-0.2 / 1.2)
        highlights = 0.17883277 * np.log(np.maximum(12 * scene - 0.28466892, 1e-9)) + 0.55991073
        signal = np.where(scene <= 1 / 12, np.sqrt(3 * scene), highlights)
    return np.rint(255 * signal).astype(np.uint8)


def render_hdr_patches(tmp_path, nits, transfer):
    video = VideoTrack(
        pixel_format="yuv420p10le",
        colorspace=Colorspace.BT2020,
        primaries=ColorPrimaries.BT2020,
        transfer=transfer,
    )
    return render_patches(tmp_path, encode_hdr_signal(nits, transfer), video)


@pytest.mark.parametrize(
    ("video", "side"),
    [
        (VideoTrack(), 160),
        (VideoTrack(colorspace=Colorspace.ITU601), 160),
        (VideoTrack(color_range=ColorRange.JPEG), 160),
        (VideoTrack(colorspace=Colorspace.ITU601, color_range=ColorRange.JPEG), 160),
        (VideoTrack(colorspace=Colorspace.ITU601, is_tagged=False), 160),
        (VideoTrack(is_tagged=False), 720),
        (VideoTrack(pixel_format="yuv420p10le"), 160),
        (VideoTrack(pixel_format="yuv422p10le"), 160),
        (VideoTrack(pixel_format="yuv444p", color_range=ColorRange.JPEG), 160),
        (VideoTrack(codec="png", options={}, pixel_format="rgb24", is_tagged=False), 160),
    ],
    ids=[
        "bt709",
        "bt601",
        "full range",
        "bt601 full range",
        "untagged SD",
        "untagged HD",
        "10 bits",
        "4:2:2",
        "4:4:4 full range",
        "rgb",
    ],
)
def test_sdr_colors_are_preserved(tmp_path, video, side):
    assert render_patches(tmp_path, PATCHES, video, side) == pytest.approx(PATCHES, abs=5)


@pytest.mark.parametrize("transfer", HDR_TRANSFERS)
def test_hdr_grays_are_neutral_and_span_the_sdr_range(tmp_path, transfer):
    # Black, 18% gray, diffuse white, a highlight and the peak (ITU-R BT.2408).
    grays = render_hdr_patches(tmp_path, [[nits] * 3 for nits in (0, 26, 203, 400, 1000)], transfer)

    assert np.ptp(grays, axis=1).max() <= 2
    assert grays[:, 1] == pytest.approx([0, 108, 220, 240, 255], abs=5)


@pytest.mark.parametrize("transfer", HDR_TRANSFERS)
def test_hdr_colors_keep_their_hue_and_saturation(tmp_path, transfer):
    expected = np.array([(150, 70, 60), (70, 150, 80), (70, 90, 150), (160, 125, 105)])

    colors = render_hdr_patches(tmp_path, 203 * (expected / 255) ** 2.4, transfer)

    gains = colors.max(axis=1, keepdims=True) / expected.max(axis=1, keepdims=True)
    assert gains == pytest.approx(1, abs=0.1)
    assert colors / gains == pytest.approx(expected, abs=5)


def test_tone_mapping_keeps_luma_detail():
    frame = av.VideoFrame(16, 16, "yuv420p10le")
    for plane in frame.planes:
        np.frombuffer(plane, np.uint16)[:] = 512
    np.frombuffer(frame.planes[0], np.uint16)[::2] = 300
    frame.color_trc = ColorTrc.ARIB_STD_B67

    luma = sample_picture(frame, Orientation(), FULL_FRAME, Size(16, 16)).planes[0].astype(int)

    assert (luma[:, 1::2] - luma[:, ::2] > 50).all()
