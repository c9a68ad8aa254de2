import numpy as np

from whozit.engine.tracking.geometry import Box
from whozit.engine.tracking.outlining import trace_outline
from whozit.engine.tracking.soft_mask import SoftMask

SIZE = (960, 540)


def paint_regions(*regions, hole=np.s_[:0]):
    logits = np.full(SIZE[::-1], -10, np.float32)
    for region in regions:
        logits[region] = 10
    logits[hole] = -10
    return trace_outline(SoftMask(Box.cover_frame(SIZE), logits), SIZE).rasterize(*SIZE)


def test_absent_subject_paints_nothing():
    assert not paint_regions().any()


def test_margin_surrounds_the_subject():
    mask = paint_regions(np.s_[100:300, 400:500])

    assert mask[96:304, 396:504].all()
    assert not mask[:, 512:].any()


def test_pinhole_is_filled():
    assert paint_regions(np.s_[100:400, 300:600], hole=np.s_[200:240, 400:440])[220, 420]


def test_large_opening_stays_open():
    assert not paint_regions(np.s_[100:400, 300:600], hole=np.s_[180:320, 380:520])[250, 450]


def test_speck_is_dropped():
    assert not paint_regions(np.s_[100:400, 300:600], np.s_[50:54, 50:54])[52, 52]


def test_part_split_off_by_an_occluder_is_kept():
    assert paint_regions(np.s_[100:300, 300:400], np.s_[380:420, 320:360])[400, 340]


def test_subject_in_a_corner_is_covered_to_the_last_pixel():
    assert paint_regions(np.s_[400:, 800:])[400:, 800:].all()
