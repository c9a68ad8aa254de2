"""Loads the prepared model. Call these once per process, and after any fork."""

from whozit.engine.settings import EngineSettings
from whozit.engine.tracking.model.network import Segmenter, VideoSegmenter
from whozit.engine.tracking.model.variants import FULL_VARIANT, TRACKING_VARIANT
from whozit.engine.tracking.selection import SubjectSelector
from whozit.engine.tracking.tracker import ModelTracker


def load_selector(settings: EngineSettings) -> SubjectSelector:
    return SubjectSelector(Segmenter(settings, FULL_VARIANT))


def load_tracker(settings: EngineSettings) -> ModelTracker:
    segmenter = VideoSegmenter(settings, TRACKING_VARIANT)
    return ModelTracker(load_selector(settings), segmenter, settings.engine_threads)
