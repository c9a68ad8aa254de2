"""Runs the graphs of one variant on ONNX Runtime. Shapes are listed in each graph's module."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import IntEnum

import numpy as np
import onnxruntime
from numpy.typing import NDArray

from whozit.engine.settings import EngineSettings
from whozit.engine.tracking.model.variants import FULL_VARIANT, Graph, Variant

Floats = NDArray[np.float32]

PROMPTED_SLOT = 6
# The publisher attends to 6; more than 2 cost time and measured no better.
RECENT_MEMORY_COUNT = 2


class PointLabel(IntEnum):
    BACKGROUND = 0
    SUBJECT = 1
    BOX_TOP_LEFT = 2
    BOX_BOTTOM_RIGHT = 3
    NONE = 4


Prompt = Sequence[tuple[float, float, PointLabel]]


@dataclass(frozen=True)
class ImageFeatures:
    embedding: Floats
    medium_features: Floats
    fine_features: Floats


@dataclass(frozen=True)
class Prediction:
    """Index 0 is the mask for an unambiguous prompt; 1 to 3 are candidates."""

    logits: Floats
    scores: Floats
    object_score: float
    pointers: Floats

    def get_best_candidate_index(self) -> int:
        return 1 + int(self.scores[1:].argmax())


@dataclass(frozen=True)
class Memory:
    tokens: Floats
    pointer: Floats


class Segmenter:
    """Segments single images. Thread-safe; must not be used across a fork."""

    def __init__(self, settings: EngineSettings, variant: Variant) -> None:
        self.input_size = variant.input_size
        self._image_encoder = _open_session(settings, variant, Graph.IMAGE_ENCODER)
        self._mask_decoder = _open_session(settings, variant, Graph.MASK_DECODER)

    def encode_image(self, image: NDArray[np.uint8]) -> ImageFeatures:
        return ImageFeatures(*self._image_encoder.run(None, {"image": image}))

    def predict_from_prompt(self, features: ImageFeatures, prompt: Prompt) -> Prediction:
        """`prompt` holds x, y in 0-1 and a label for each point."""
        return self._decode(features, features.embedding, prompt, is_prompted=True)

    def _decode(
        self, features: ImageFeatures, embedding: Floats, prompt: Prompt, is_prompted: bool
    ) -> Prediction:
        inputs = {
            "embedding": embedding,
            "medium_features": features.medium_features,
            "fine_features": features.fine_features,
            "points": np.array([point[:2] for point in prompt], np.float32),
            "labels": np.array([point[2] for point in prompt], np.int64),
            "is_prompted": np.array([is_prompted], np.float32),
        }
        logits, scores, object_score, pointers = self._mask_decoder.run(None, inputs)
        return Prediction(logits, scores, object_score.item(), pointers)


class VideoSegmenter(Segmenter):
    """Also segments an image from memories of the subject."""

    def __init__(self, settings: EngineSettings, variant: Variant) -> None:
        super().__init__(settings, variant)
        self._memory_encoder = _open_session(settings, variant, Graph.MEMORY_ENCODER)
        self._memory_attention = _open_session(settings, variant, Graph.MEMORY_ATTENTION)

    def encode_memory(self, embedding: Floats, mask: Floats, pointer: Floats) -> Memory:
        """`mask` holds probabilities at the input size."""
        (tokens,) = self._memory_encoder.run(None, {"embedding": embedding, "mask": mask})
        return Memory(tokens, pointer)

    def predict_from_memories(
        self,
        features: ImageFeatures,
        prompted: Sequence[Memory],
        recent: Sequence[Memory],
        recent_count: int = RECENT_MEMORY_COUNT,
    ) -> Prediction:
        """`recent` starts with the latest memory; those after `recent_count` add only a pointer."""
        latest = recent[:recent_count]
        inputs = {
            "embedding": features.embedding,
            "memories": np.stack([memory.tokens for memory in (*prompted, *latest)]),
            "slots": np.array([PROMPTED_SLOT] * len(prompted) + [*range(len(latest))], np.int64),
            "pointers": np.stack([memory.pointer for memory in (*prompted, *recent)]),
        }
        (conditioned,) = self._memory_attention.run(None, inputs)
        return self._decode(features, conditioned, [(0, 0, PointLabel.NONE)], is_prompted=False)


def _open_session(
    settings: EngineSettings, variant: Variant, graph: Graph
) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = settings.engine_threads
    # Spinning threads would take the cores from decoding and optical flow, which run alongside.
    options.add_session_config_entry("session.intra_op.allow_spinning", "0")
    # An arena would hold the full-size graphs' 400 MB for good, and they run once per job.
    options.enable_cpu_mem_arena = variant != FULL_VARIANT
    path = variant.get_graph_path(settings.model_directory, graph)
    return onnxruntime.InferenceSession(path, options, providers=[settings.execution_provider])
