from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, EmailStr, Field, StrictBool

from whozit.api.schemas import TOKEN_PATTERN, Schema
from whozit.billing.schemas import Entitlement

Email = Annotated[EmailStr, AfterValidator(str.lower)]


class AuthProvider(StrEnum):
    EMAIL = "email"
    APPLE = "apple"
    GOOGLE = "google"


class CodeRequest(Schema):
    email: Email


class CodeDelivery(Schema):
    resend_after_sec: int
    expires_in_sec: int


class SignInRequest(Schema):
    age_confirmed: StrictBool = Field(description="The user confirmed being 18 or over.")


class CodeSignInRequest(SignInRequest):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class IdentitySignInRequest(SignInRequest):
    identity_token: str = Field(max_length=8192, pattern=TOKEN_PATTERN)
    nonce: str = Field(
        min_length=16,
        max_length=256,
        pattern=TOKEN_PATTERN,
        description="Random and single-use. The provider receives its lowercase hex SHA-256.",
    )


class AppleSignInRequest(IdentitySignInRequest):
    authorization_code: str | None = Field(
        None,
        max_length=1024,
        pattern=TOKEN_PATTERN,
        description="Lets the server revoke Apple's grant when the account is deleted.",
    )


class AppleCallbackForm(BaseModel):
    """The fields of Apple's `form_post` response that the app needs."""

    state: str | None = Field(None, max_length=256)
    code: str | None = Field(None, max_length=1024)
    id_token: str | None = Field(None, max_length=4096)
    error: str | None = Field(None, max_length=256)


class User(Schema):
    id: UUID
    email: str | None
    auth_providers: list[AuthProvider]
    age_confirmed_at: datetime
    created_at: datetime


class Account(Schema):
    user: User
    entitlement: Entitlement


class SignInResponse(Account):
    token: str = Field(description="Send as `Authorization: Bearer <token>`.")
