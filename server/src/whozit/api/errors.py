"""The one JSON error shape, and its codes."""

from enum import StrEnum
from typing import TypedDict, Unpack
from uuid import UUID

from pydantic import Field

from whozit.api.schemas import Schema


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    VALIDATION_FAILED = "validation_failed"
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "not_found"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    RATE_LIMITED = "rate_limited"
    SERVER_BUSY = "server_busy"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL = "internal"
    AGE_CONFIRMATION_REQUIRED = "age_confirmation_required"
    RESEND_TOO_SOON = "resend_too_soon"
    EMAIL_DELIVERY_FAILED = "email_delivery_failed"
    CODE_INVALID = "code_invalid"
    CODE_EXPIRED = "code_expired"
    CODE_LOCKED = "code_locked"
    IDENTITY_TOKEN_INVALID = "identity_token_invalid"
    RECEIPT_INVALID = "receipt_invalid"
    SUBSCRIPTION_REQUIRED = "subscription_required"
    ALLOWANCE_EXHAUSTED = "allowance_exhausted"
    CONSENT_REQUIRED = "consent_required"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    SOURCE_TOO_LARGE = "source_too_large"
    SOURCE_TOO_LONG = "source_too_long"
    PROJECT_IN_PROGRESS = "project_in_progress"
    PROJECT_ID_CONFLICT = "project_id_conflict"
    CONTENT_RANGE_INVALID = "content_range_invalid"
    CHUNK_INCOMPLETE = "chunk_incomplete"
    OFFSET_MISMATCH = "offset_mismatch"
    UPLOAD_CLOSED = "upload_closed"
    STORAGE_FULL = "storage_full"
    RESULT_NOT_READY = "result_not_ready"
    RESULT_EXPIRED = "result_expired"
    IMAGE_INVALID = "image_invalid"


# Every other code has status 400.
HTTP_STATUSES = {
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.SUBSCRIPTION_REQUIRED: 402,
    ErrorCode.ALLOWANCE_EXHAUSTED: 402,
    ErrorCode.AGE_CONFIRMATION_REQUIRED: 403,
    ErrorCode.CONSENT_REQUIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.PROJECT_IN_PROGRESS: 409,
    ErrorCode.PROJECT_ID_CONFLICT: 409,
    ErrorCode.OFFSET_MISMATCH: 409,
    ErrorCode.UPLOAD_CLOSED: 409,
    ErrorCode.RESULT_NOT_READY: 409,
    ErrorCode.RESULT_EXPIRED: 410,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.SOURCE_TOO_LARGE: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.TOO_SHORT: 422,
    ErrorCode.TOO_LONG: 422,
    ErrorCode.SOURCE_TOO_LONG: 422,
    ErrorCode.IMAGE_INVALID: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.RESEND_TOO_SOON: 429,
    ErrorCode.INTERNAL: 500,
    ErrorCode.SERVER_BUSY: 503,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.EMAIL_DELIVERY_FAILED: 503,
    ErrorCode.STORAGE_FULL: 507,
}


class ErrorResponse(Schema):
    """The body of every 4xx and 5xx response. Fields that do not apply are omitted."""

    code: ErrorCode
    message: str = Field(description="For developers. The app derives its text from `code`.")
    field_errors: dict[str, list[str]] | None = Field(None, description="`validation_failed`")
    retry_after_sec: int | None = Field(None, description="Every 429, and `server_busy`")
    attempts_left: int | None = Field(None, description="`code_invalid`")
    project_id: UUID | None = Field(None, description="`project_in_progress`, if the caller's own")
    confirmed_bytes: int | None = Field(None, description="Upload errors: where to resume")


class ErrorDetails(TypedDict, total=False):
    field_errors: dict[str, list[str]]
    retry_after_sec: int
    attempts_left: int
    project_id: UUID | None
    confirmed_bytes: int


class ApiError(Exception):
    """A refusal that is sent to the client as an `ErrorResponse`."""

    def __init__(self, code: ErrorCode, message: str, **details: Unpack[ErrorDetails]) -> None:
        super().__init__(message)
        self.status = HTTP_STATUSES.get(code, 400)
        self.body = ErrorResponse.model_validate({"code": code, "message": message, **details})
