from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, model_validator

from whozit.api.schemas import Schema, UnitInterval
from whozit.engine.errors import FailureCode
from whozit.engine.game_rules import MAX_QUESTION_LENGTH, normalize_question
from whozit.engine.request import MaskColor, Shape
from whozit.projects.consent import Consent
from whozit.projects.outlines import OutlineField


class ProjectMode(StrEnum):
    MASKED = "masked"
    GAME = "game"


class ProjectStatus(StrEnum):
    DRAFT = "draft"
    UPLOADING = "uploading"
    QUEUED = "queued"
    TRACKING = "tracking"
    RENDERING = "rendering"
    READY = "ready"
    FAILED = "failed"
    EXPIRED = "expired"
    DELETED = "deleted"


Question = Annotated[
    str,
    Field(description=f"1-{MAX_QUESTION_LENGTH} Unicode code points after trimming."),
    AfterValidator(normalize_question),
]
Seconds = Annotated[float, Field(strict=True, ge=0)]


class ProjectRequest(Schema):
    """Times are seconds in the uploaded file."""

    id: UUID = Field(description="Client-generated. Repeating the request returns the project.")
    source_size_bytes: int = Field(strict=True, ge=1, description="At most 2 GiB.")
    source_duration_sec: Seconds = Field(description="At most 30 minutes.")
    trim_start_sec: Seconds
    trim_end_sec: Seconds
    target_frame_sec: Seconds = Field(description="Within the trim.")
    target_x: UnitInterval
    target_y: UnitInterval
    target_outline: OutlineField | None = Field(
        None, description="The candidate chosen in the mask preview."
    )
    mode: ProjectMode
    question: Question | None = Field(None, description="Required in a game, else null.")
    countdown_sec: Literal[3, 5, 10] | None = Field(
        None, description="Required in a game, else null."
    )
    mute_until_reveal: StrictBool = Field(False, description="Ignored outside a game.")
    shape: Shape
    mask_color: MaskColor = MaskColor.SKY
    consent: Consent

    @model_validator(mode="after")
    def check_game_options(self) -> Self:
        is_game = self.mode is ProjectMode.GAME
        if (self.question is not None, self.countdown_sec is not None) != (is_game, is_game):
            raise ValueError("question and countdownSec must be set if and only if mode is game")
        return self


class ProjectResult(Schema):
    width: int
    height: int
    duration_sec: float
    size_bytes: int
    ready_at: datetime
    expires_at: datetime


class Project(Schema):
    id: UUID
    created_at: datetime
    status: ProjectStatus
    progress: float = Field(description="Completed fraction of the current status, 0-1.")
    failure_code: FailureCode | None
    charged: bool
    source_size_bytes: int
    confirmed_bytes: int = Field(description="The offset at which the upload continues.")
    source_duration_sec: float
    trim_start_sec: float
    trim_end_sec: float
    clip_duration_sec: float
    target_frame_sec: float
    target_x: float
    target_y: float
    mode: ProjectMode
    question: str | None
    countdown_sec: int | None
    mute_until_reveal: bool
    shape: Shape
    mask_color: MaskColor
    consent_at: datetime
    result: ProjectResult | None = Field(description="Set in statuses `ready` and `expired`.")


class ProjectList(Schema):
    projects: list[Project]


class ProjectStatusEvent(Schema):
    """The payload of the Socket.IO event `project_status`."""

    id: UUID
    status: ProjectStatus
    progress: float
