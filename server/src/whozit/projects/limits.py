"""The limits on a clip and its source."""

from whozit.api.errors import ApiError, ErrorCode
from whozit.engine.video.source import MAX_DURATION_SECONDS
from whozit.projects.schemas import ProjectRequest

MIN_CLIP_SEC = 5
MAX_CLIP_SEC = 25
MAX_SOURCE_BYTES = 2 * 1024**3
# Absorbs floating-point error and the app's rounding to milliseconds.
TIME_TOLERANCE_SEC = 0.002
# The phone and the server can disagree on a file's duration by its last frame.
FRAME_TOLERANCE_SEC = 0.1


def check_limits(request: ProjectRequest) -> None:
    clip_sec = request.trim_end_sec - request.trim_start_sec
    if clip_sec < MIN_CLIP_SEC - TIME_TOLERANCE_SEC:
        raise ApiError(ErrorCode.TOO_SHORT, f"The trim is {clip_sec:g} s, under {MIN_CLIP_SEC} s")
    if clip_sec > MAX_CLIP_SEC + TIME_TOLERANCE_SEC:
        raise ApiError(ErrorCode.TOO_LONG, f"The trim is {clip_sec:g} s, over {MAX_CLIP_SEC} s")
    if request.source_size_bytes > MAX_SOURCE_BYTES:
        raise ApiError(ErrorCode.SOURCE_TOO_LARGE, f"sourceSizeBytes exceeds {MAX_SOURCE_BYTES}")
    if request.source_duration_sec > MAX_DURATION_SECONDS:
        raise ApiError(
            ErrorCode.SOURCE_TOO_LONG, f"sourceDurationSec exceeds {MAX_DURATION_SECONDS}"
        )
    if request.trim_end_sec > request.source_duration_sec + FRAME_TOLERANCE_SEC:
        raise _create_field_error("trimEndSec", "must not exceed sourceDurationSec")
    if not (
        request.trim_start_sec - TIME_TOLERANCE_SEC
        <= request.target_frame_sec
        <= request.trim_end_sec + TIME_TOLERANCE_SEC
    ):
        raise _create_field_error("targetFrameSec", "must be between trimStartSec and trimEndSec")


def _create_field_error(field: str, problem: str) -> ApiError:
    return ApiError(
        ErrorCode.VALIDATION_FAILED, f"{field} {problem}", field_errors={field: [problem]}
    )
