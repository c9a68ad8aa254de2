"""Stand-ins for the engine, and the choice between them for each job."""

import shutil
import time
from pathlib import Path
from typing import Literal
from urllib.parse import quote

import av
from sqlalchemy import select

from whozit.accounts.models import UserRow
from whozit.database import Database
from whozit.engine.errors import FailureCode, ProcessingError
from whozit.engine.request import ProgressCallback, RenderRequest, RenderResult, Stage
from whozit.jobs.processing import Processor
from whozit.projects.models import ProjectRow

Outcome = Literal["engine", "copy", "hold_tracking", "hold_rendering"] | FailureCode

HELD_STAGES = {"hold_tracking": Stage.TRACKING, "hold_rendering": Stage.RENDERING}
HELD_PROGRESS = 0.6
THUMBNAIL_SIZE = (480, 480)


def copy_source(request: RenderRequest, on_progress: ProgressCallback) -> RenderResult:
    """Deliver the source as the result. Nothing is masked."""
    on_progress(Stage.RENDERING, 0)
    shutil.copyfile(request.source_path, request.output_path)
    with av.open(request.source_path) as container:
        frame = next(container.decode(video=0))
        duration_seconds = (container.duration or 0) / av.time_base
    if request.thumbnail_path:
        image = frame.to_image()
        image.thumbnail(THUMBNAIL_SIZE)
        image.save(request.thumbnail_path, "JPEG")
    return RenderResult(frame.width, frame.height, duration_seconds)


class OutcomeStore:
    """The outcome of each user's jobs, in files that the API and the worker share."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def set_outcome(self, email: str, outcome: str) -> None:
        self._directory.mkdir(parents=True, exist_ok=True)
        temporary_path = self._get_path(f"{email}.tmp")
        temporary_path.write_text(outcome)
        temporary_path.replace(self._get_path(email))

    def get_outcome(self, email: str) -> str:
        path = self._get_path(email)
        return path.read_text() if path.exists() else "engine"

    def _get_path(self, email: str) -> Path:
        return self._directory / quote(email.lower(), safe="@")


def create_switching_processor(
    database: Database, outcomes: OutcomeStore, engine: Processor
) -> Processor:
    """Return a processor that gives each job the outcome chosen for its owner."""

    def process_video(request: RenderRequest, on_progress: ProgressCallback) -> RenderResult:
        project_id = request.source_path.parent.name
        with database() as session:
            owner = select(UserRow.email).join(ProjectRow).where(ProjectRow.id == project_id)
            email = session.scalar(owner) or "unknown"
        while (outcome := outcomes.get_outcome(email)) in HELD_STAGES:
            on_progress(HELD_STAGES[outcome], HELD_PROGRESS)
            time.sleep(0.1)
        if outcome == "engine":
            return engine(request, on_progress)
        if outcome == "copy":
            return copy_source(request, on_progress)
        raise ProcessingError(FailureCode(outcome), "Chosen through PUT /dev/outcome")

    return process_video
