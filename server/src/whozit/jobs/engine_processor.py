"""The production processor: the video engine."""

from whozit.engine.pipeline import render_video
from whozit.engine.request import ProgressCallback, RenderRequest, RenderResult
from whozit.engine.tracking.interfaces import Tracker
from whozit.jobs.processing import Processor


def create_engine_processor(tracker: Tracker) -> Processor:
    def process_video(request: RenderRequest, on_progress: ProgressCallback) -> RenderResult:
        return render_video(request, tracker, on_progress)

    return process_video
