"""One pass of the model over one frame, in a window that follows the subject."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

import numpy as np
from numpy.typing import NDArray

from whozit.engine.tracking.appearance import compute_color_histogram, measure_color_similarity
from whozit.engine.tracking.candidate_union import unite_candidates
from whozit.engine.tracking.geometry import Box, crop_square, place_window
from whozit.engine.tracking.interfaces import FrameSequence
from whozit.engine.tracking.memory_bank import MemoryBank
from whozit.engine.tracking.model.network import (
    Floats,
    ImageFeatures,
    Memory,
    PointLabel,
    Prediction,
    VideoSegmenter,
)
from whozit.engine.tracking.soft_mask import SoftMask

# The window's side, in long sides of the subject, and its minimum, in long sides of the frame.
WINDOW_SCALE = 2.0
MIN_WINDOW_SIDE = 0.24
WINDOW_GROWTH = 1.5
EDGE_TOLERANCE_PIXELS = 3
# Below this object score the subject is absent; from the next two, the detection is confident.
MIN_OBJECT_SCORE = -3.0
CONFIDENT_OBJECT_SCORE = 0.0
CONFIDENT_MASK_SCORE = 0.5
MIN_SEARCH_OBJECT_SCORE = -1.5
EXCLUDED_LOGIT = -2.0
NEUTRAL_GRAY = 128


@dataclass(frozen=True, eq=False)
class Detection:
    """The subject in frame `index`. `mask` is the best candidate; `paint` adds similar ones."""

    index: int
    box: Box
    mask: SoftMask
    paint: SoftMask
    mask_score: float
    object_score: float
    embedding: Floats
    pointer: Floats

    @property
    def is_confident(self) -> bool:
        return (
            self.object_score >= CONFIDENT_OBJECT_SCORE and self.mask_score >= CONFIDENT_MASK_SCORE
        )


class Detector:
    """Finds one subject, given by its mask in frame `index`, in other frames. Thread-safe."""

    def __init__(
        self, segmenter: VideoSegmenter, frames: FrameSequence, index: int, subject: SoftMask
    ) -> None:
        if subject.box is None:
            raise ValueError("subject is an empty mask")
        self._segmenter = segmenter
        self._frames = frames
        self._frame = Box.cover_frame(frames.size)
        window = self.fit_window(subject.box)
        mask = SoftMask(window, subject.resample(window, window.size))
        embedding, self._close_memory = self._memorize_prompt(index, mask, window)
        pointer = self._close_memory.pointer
        self.prompted = Detection(index, subject.box, mask, mask, 1, np.inf, embedding, pointer)

    def memorize(self, detection: Detection, bank: MemoryBank) -> MemoryBank:
        """Return `bank` with the detection added, unless the subject was probably absent."""
        if detection.object_score < CONFIDENT_OBJECT_SCORE:
            return bank
        probabilities = detection.mask.compute_probabilities(self._segmenter.input_size)
        memory = self._segmenter.encode_memory(
            detection.embedding, probabilities, detection.pointer
        )
        window_share = float((detection.mask.logits > 0).mean())
        return bank.add(memory, window_share * detection.mask_score**4)

    def fit_window(self, box: Box, min_side: float = 0) -> Box:
        side = max(box.long_side * WINDOW_SCALE, self._frame.long_side * MIN_WINDOW_SIDE, min_side)
        return place_window(box.center, side, self._frame.size)

    def detect(self, index: int, window: Box, bank: MemoryBank) -> Detection | None:
        """Look in `window`, and once more in a larger one if the window cuts the subject off."""
        image = self._frames.read_rgb(index)
        return self._detect_in_image(index, image, window, bank)

    def search(
        self, index: int, bank: MemoryBank, excluded: Sequence[SoftMask]
    ) -> Detection | None:
        """Look in the whole frame, with `excluded` grayed out, then closer at what is found."""
        image = self._frames.read_rgb(index).copy()
        for mask in excluded:
            image[mask.resample(self._frame, self._frame.size) > EXCLUDED_LOGIT] = NEUTRAL_GRAY
        features = self._encode(image, self._frame)
        prediction = self._predict(features, self._wide_memory, bank)
        found = _build_detection(index, self._frame, features, prediction)
        if found is None or found.object_score < MIN_SEARCH_OBJECT_SCORE:
            return None
        close_up = self._detect_in_image(index, image, self.fit_window(found.box), bank)
        return close_up if close_up and close_up.is_confident else found

    def recall(self, bank: MemoryBank) -> Detection | None:
        """Look at the tapped frame with only `bank`, to see whom its memories describe."""
        anchors = bank.list_anchors() or bank.list_recent()[:1]
        if not anchors:
            return None
        index, window = self.prompted.index, self.prompted.mask.window
        features = self._encode(self._frames.read_rgb(index), window)
        prediction = self._segmenter.predict_from_memories(features, anchors, bank.list_recent())
        return _build_detection(index, window, features, prediction)

    def compare_colors(self, first: Detection, second: Detection) -> float:
        histograms = [
            compute_color_histogram(self._frames.read_rgb(detection.index), detection.mask)
            for detection in (first, second)
        ]
        return measure_color_similarity(*histograms)

    @cached_property
    def _wide_memory(self) -> Memory:
        return self._memorize_prompt(self.prompted.index, self.prompted.mask, self._frame)[1]

    def _predict(self, features: ImageFeatures, prompt: Memory, bank: MemoryBank) -> Prediction:
        prompted = [prompt, *bank.list_anchors()]
        return self._segmenter.predict_from_memories(features, prompted, bank.list_recent())

    def _encode(self, image: NDArray[np.uint8], window: Box) -> ImageFeatures:
        return self._segmenter.encode_image(crop_square(image, window, self._segmenter.input_size))

    def _memorize_prompt(self, index: int, subject: SoftMask, window: Box) -> tuple[Floats, Memory]:
        side = self._segmenter.input_size
        features = self._encode(self._frames.read_rgb(index), window)
        mask = SoftMask(Box(0, 0, side, side), subject.resample(window, (side, side)))
        box = mask.box or mask.window
        corners = [
            (box.left / side, box.top / side, PointLabel.BOX_TOP_LEFT),
            (box.right / side, box.bottom / side, PointLabel.BOX_BOTTOM_RIGHT),
        ]
        pointer = self._segmenter.predict_from_prompt(features, corners).pointers[0]
        pixels = (mask.logits > 0).astype(np.float32)
        memory = self._segmenter.encode_memory(features.embedding, pixels, pointer)
        return features.embedding, memory

    def _detect_in_image(
        self,
        index: int,
        image: NDArray[np.uint8],
        window: Box,
        bank: MemoryBank,
        may_grow: bool = True,
    ) -> Detection | None:
        features = self._encode(image, window)
        prediction = self._predict(features, self._close_memory, bank)
        detection = _build_detection(index, window, features, prediction)
        if detection and may_grow and self._is_cut_off(detection.box, window):
            window = self.fit_window(detection.box, window.long_side * WINDOW_GROWTH)
            return self._detect_in_image(index, image, window, bank, may_grow=False)
        return detection

    def _is_cut_off(self, box: Box, window: Box) -> bool:
        insets = zip(box.list_insets(window), window.list_insets(self._frame), strict=True)
        return any(inner < EDGE_TOLERANCE_PIXELS and outer > 0 for inner, outer in insets)


def _build_detection(
    index: int, window: Box, features: ImageFeatures, prediction: Prediction
) -> Detection | None:
    best = prediction.get_best_candidate_index()
    mask = SoftMask(window, prediction.logits[best].copy())
    if mask.box is None or prediction.object_score < MIN_OBJECT_SCORE:
        return None
    return Detection(
        index=index,
        box=mask.box,
        mask=mask,
        paint=SoftMask(window, unite_candidates(prediction, best)),
        mask_score=float(prediction.scores[best]),
        object_score=prediction.object_score,
        embedding=features.embedding,
        pointer=prediction.pointers[best],
    )
