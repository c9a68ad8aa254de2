"""Finds the whole subject at a tap.

The model's best-scoring answer to one point is a shirt or a head, and its largest answer has gaps.
So the largest answers to several points inside the subject are averaged, and points spread over
that average prompt the model together, on the whole frame and on a close-up. The union of the
three is the subject.
"""

import cv2
import numpy as np
from numpy.typing import NDArray

from whozit.engine.tracking.background import is_background
from whozit.engine.tracking.geometry import Box, crop_square, place_window, resize
from whozit.engine.tracking.interfaces import ANALYSIS_LONG_SIDE, Candidate, Extent
from whozit.engine.tracking.model.network import Floats, PointLabel, Segmenter
from whozit.engine.tracking.outlining import trace_outline
from whozit.engine.tracking.soft_mask import BACKGROUND_LOGIT, SoftMask

Point = tuple[int, int]

JOINT_MASK_INDEX = 0
LARGEST_CANDIDATE_INDEX = 1
SUBJECT_LOGIT = -0.5
SAMPLE_POINT_COUNT = 5
# Sample points lie at least this fraction of the subject's greatest depth from its edge.
MIN_SAMPLE_DEPTH = 0.35
CLOSE_UP_SCALE = 2.2
MIN_CLOSE_UP_SIDE = 200
MAX_PART_GAP_PIXELS = 6
MIN_SUBJECT_PIXEL_COUNT = 16
MIN_PLAIN_OBJECT_SCORE = 0.75
# Fractions of the whole subject.
MIN_PART_AREA = 0.02
MAX_PART_AREA = 0.7


class _View:
    """One encoded window of the frame."""

    def __init__(self, segmenter: Segmenter, image: NDArray[np.uint8], window: Box) -> None:
        self._segmenter = segmenter
        self._window = window
        self._frame = Box.cover_frame((image.shape[1], image.shape[0]))
        self._features = segmenter.encode_image(crop_square(image, window, segmenter.input_size))

    def predict(self, points: list[Point], mask_index: int) -> Floats:
        return self.expand(self.list_answers(points)[mask_index][1])

    def expand(self, mask: SoftMask) -> Floats:
        """Return the logits of every pixel of the frame."""
        return mask.resample(self._frame, self._frame.size)

    def list_answers(self, points: list[Point]) -> list[tuple[float, SoftMask]]:
        origin = (self._window.left, self._window.top)
        coordinates = (np.array(points) + 0.5 - origin) / self._window.size
        prompt = [(x, y, PointLabel.SUBJECT) for x, y in coordinates]
        prediction = self._segmenter.predict_from_prompt(self._features, prompt)
        masks = [SoftMask(self._window, logits) for logits in prediction.logits]
        return list(zip(prediction.scores.tolist(), masks, strict=True))


class SubjectSelector:
    def __init__(self, segmenter: Segmenter) -> None:
        self._segmenter = segmenter

    def list_candidates(self, image: NDArray[np.uint8], x: float, y: float) -> list[Candidate]:
        scale = min(ANALYSIS_LONG_SIDE / max(image.shape[:2]), 1)
        size = (max(round(image.shape[1] * scale), 1), max(round(image.shape[0] * scale), 1))
        masks = self.select(resize(image, size), x, y)
        return [Candidate(extent, trace_outline(mask, size)) for extent, mask in masks.items()]

    def select(self, image: NDArray[np.uint8], x: float, y: float) -> dict[Extent, SoftMask]:
        """Return the whole subject, then any part; nothing if the tap hits only background."""
        height, width = image.shape[:2]
        frame = Box.cover_frame((width, height))
        tap = (min(int(x * width), width - 1), min(int(y * height), height - 1))
        view = _View(self._segmenter, image, frame)
        answers = view.list_answers([tap])
        largest = view.expand(answers[LARGEST_CANDIDATE_INDEX][1])
        ranked = [
            (score, _isolate_subject(view.expand(mask), tap))
            for score, mask in sorted(answers, key=lambda answer: -answer[0])
        ]
        whole = self._complete_subject(image, view, largest, tap)
        if whole is None:
            # For a plain object on plain ground, the largest answer is the entire scene.
            certain = (mask for score, mask in ranked if score >= MIN_PLAIN_OBJECT_SCORE)
            whole = next(filter(_is_subject, certain), None)
        if whole is None:
            return {}
        for _, mask in ranked:
            if MIN_PART_AREA < mask.area / whole.area < MAX_PART_AREA:
                return {Extent.WHOLE: whole, Extent.PART: mask}
        return {Extent.WHOLE: whole}

    def _complete_subject(
        self, image: NDArray[np.uint8], view: _View, largest: Floats, tap: Point
    ) -> SoftMask | None:
        """Fill the gaps of the `largest` answer to the tap. Return None if it is no subject."""
        first = _isolate_subject(largest, tap)
        if is_background(first.logits > 0):
            return None
        sampled = [
            view.predict([point], LARGEST_CANDIDATE_INDEX) for point in _sample_points(first, tap)
        ]
        average = np.mean([largest, *sampled], axis=0)
        estimate = _isolate_subject(average, tap)
        if estimate.box is None:
            return None
        points = [tap, *_sample_points(estimate, tap)]
        side = max(estimate.box.long_side * CLOSE_UP_SCALE, MIN_CLOSE_UP_SIDE)
        close_up = _View(
            self._segmenter, image, place_window(estimate.box.center, side, first.window.size)
        )
        joint = [each.predict(points, JOINT_MASK_INDEX) for each in (view, close_up)]
        whole = _isolate_subject(np.max([average, *joint], axis=0), tap)
        return whole if _is_subject(whole) else None


def _is_subject(mask: SoftMask) -> bool:
    return mask.area >= MIN_SUBJECT_PIXEL_COUNT and not is_background(mask.logits > 0)


def _isolate_subject(logits: Floats, tap: Point) -> SoftMask:
    """Keep the connected region nearest to the tap."""
    frame = Box.cover_frame((logits.shape[1], logits.shape[0]))
    pixels = logits > SUBJECT_LOGIT
    if pixels.any():
        kernel = np.ones((MAX_PART_GAP_PIXELS + 1,) * 2, np.uint8)
        _, labels = cv2.connectedComponents(cv2.dilate(pixels.view(np.uint8), kernel))
        rows, columns = np.nonzero(pixels)
        nearest = np.hypot(columns - tap[0], rows - tap[1]).argmin()
        pixels = labels == labels[rows[nearest], columns[nearest]]
    return SoftMask(frame, np.where(pixels, logits - SUBJECT_LOGIT, np.float32(BACKGROUND_LOGIT)))


def _sample_points(mask: SoftMask, tap: Point) -> list[Point]:
    """Return points well inside `mask`, each as far as possible from the tap and the others."""
    if mask.box is None:
        return []
    pixels = np.pad(mask.logits > 0, 1).view(np.uint8)
    depths = cv2.distanceTransform(pixels, cv2.DIST_L2, cv2.DIST_MASK_3)[1:-1, 1:-1]
    rows, columns = np.nonzero(depths >= MIN_SAMPLE_DEPTH * depths.max())
    distances = np.hypot(columns - tap[0], rows - tap[1])
    points = []
    for _ in range(SAMPLE_POINT_COUNT):
        x, y = int(columns[distances.argmax()]), int(rows[distances.argmax()])
        points.append((x, y))
        distances = np.minimum(distances, np.hypot(columns - x, rows - y))
    return points
