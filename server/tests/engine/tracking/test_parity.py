"""Our graphs against the publisher's outputs for the same inputs."""

import numpy as np
import pytest

from whozit.engine.tracking.geometry import resize
from whozit.engine.tracking.model.network import PointLabel, VideoSegmenter
from whozit.engine.tracking.model.variants import FULL_VARIANT

SIZE = (1024, 1024)


@pytest.fixture(scope="module")
def expected(find_shared_file):
    return np.load(find_shared_file("models/edgetam_parity.npz"))


@pytest.fixture(scope="module")
def steps(settings, expected):
    """The features, prediction and memory of each of the three frames."""
    segmenter = VideoSegmenter(settings, FULL_VARIANT)
    # The publisher moves a point to the center of its pixel.
    prompt = [(*(expected["tap"] + 0.5 / SIZE[0]), PointLabel.SUBJECT)]
    steps, memories = [], []
    for frame in expected["frames"]:
        features = segmenter.encode_image(frame)
        if memories:
            prediction = segmenter.predict_from_memories(features, memories[:1], memories[:0:-1])
        else:
            prediction = segmenter.predict_from_prompt(features, prompt)
        best = prediction.get_best_candidate_index()
        logits = resize(prediction.logits[best], SIZE)
        mask = 1 / (1 + np.exp(-logits)) if memories else np.float32(logits > 0)
        memories.append(
            segmenter.encode_memory(features.embedding, mask, prediction.pointers[best])
        )
        steps.append((features, prediction, memories[-1]))
    return steps


def assert_close(actual, expected):
    np.testing.assert_allclose(np.ravel(actual), np.ravel(expected), atol=0.005, rtol=0.002)


def test_image_embedding_matches(steps, expected):
    assert_close(steps[0][0].embedding.T, expected["image_embedding"])


def test_candidates_match(steps, expected):
    assert_close(steps[0][1].logits[1:], expected["candidate_logits"])
    assert_close(steps[0][1].scores[1:], expected["candidate_scores"])


def test_tracked_masks_match(steps, expected):
    logits = [step[1].logits[step[1].get_best_candidate_index()] for step in steps]

    assert_close(logits, expected["mask_logits"])


def test_object_scores_match(steps, expected):
    assert_close([step[1].object_score for step in steps], expected["object_scores"])


def test_memories_match(steps, expected):
    assert_close([step[2].tokens for step in steps], expected["memory_tokens"])
    assert_close([step[2].pointer for step in steps], expected["object_pointers"])
