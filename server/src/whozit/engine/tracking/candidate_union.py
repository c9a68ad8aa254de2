"""Chooses what to paint from the model's three candidates, erring toward hiding more."""

import cv2
import numpy as np

from whozit.engine.tracking.model.network import Floats, Prediction
from whozit.engine.tracking.outlining import PAINT_LOGIT
from whozit.engine.tracking.soft_mask import BACKGROUND_LOGIT

# Another candidate is painted too if it is at most this many times larger than the best.
MAX_ALTERNATIVE_AREA = 1.5
# As the mask's score falls through this range, typically behind an occluder, the painted logits
# rise near the mask and the painted region widens.
DOUBT_SCORE_RANGE = (0.65, 0.9)
MAX_DOUBT_LOGIT = 2.5
DOUBT_REACH_CELLS = 7
MAX_DOUBT_MARGIN_CELLS = 3
MIN_RATED_OBJECT_SCORE = 1.5


def unite_candidates(prediction: Prediction, best: int) -> Floats:
    """Return the best candidate, extended by the touching regions of similar candidates."""
    best_pixels = prediction.logits[best] > 0
    areas = (prediction.logits[1:] > 0).sum(axis=(1, 2))
    united = prediction.logits[1:][areas <= MAX_ALTERNATIVE_AREA * best_pixels.sum()].max(axis=0)
    doubt = float(np.interp(_rate_mask(prediction, best), DOUBT_SCORE_RANGE, (1, 0)))
    united[_dilate(prediction.logits[best], DOUBT_REACH_CELLS) > 0] += doubt * MAX_DOUBT_LOGIT
    _, labels = cv2.connectedComponents((united > PAINT_LOGIT).view(np.uint8))
    is_touching = np.isin(labels, [0, *np.unique(labels[best_pixels])])
    united[~is_touching] = BACKGROUND_LOGIT
    return _dilate(united, round(doubt * MAX_DOUBT_MARGIN_CELLS))


def _rate_mask(prediction: Prediction, index: int) -> float:
    """Return the predicted score, or the edge's sharpness where a low object score voids that."""
    if prediction.object_score >= MIN_RATED_OBJECT_SCORE:
        return float(prediction.scores[index])
    logits = prediction.logits[index]
    return float((logits > 1).sum() / (logits > -1).sum())


def _dilate(logits: Floats, radius: int) -> Floats:
    kernel = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (2 * radius + 1,) * 2)
    return np.asarray(cv2.dilate(logits, kernel), np.float32)
