from urllib.parse import urlencode

from apiflask import APIBlueprint, EmptySchema
from flask import redirect
from werkzeug import Response

from whozit.accounts import deletion, sessions, sign_in, users
from whozit.accounts.authentication import bearer_auth, get_caller
from whozit.accounts.schemas import (
    Account,
    AppleCallbackForm,
    AppleSignInRequest,
    CodeDelivery,
    CodeRequest,
    CodeSignInRequest,
    IdentitySignInRequest,
    SignInResponse,
)
from whozit.api.context import get_client_address, get_services

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/code")
@blueprint.input(CodeRequest)
@blueprint.output(CodeDelivery)
@blueprint.doc(operation_id="requestCode")
def request_code(json_data: CodeRequest) -> CodeDelivery:
    """Email a sign-in code.

    Errors: `resend_too_soon`, `rate_limited`, `email_delivery_failed`.
    """
    return sign_in.request_code(get_services(), json_data.email, get_client_address())


@blueprint.post("/auth/verify")
@blueprint.input(CodeSignInRequest)
@blueprint.output(SignInResponse)
@blueprint.doc(operation_id="verifyCode")
def verify_code(json_data: CodeSignInRequest) -> SignInResponse:
    """Sign in with an emailed code.

    Errors: `code_invalid`, `code_expired`, `code_locked`, `age_confirmation_required`,
    `rate_limited`.
    """
    return sign_in.sign_in_with_code(get_services(), json_data, get_client_address())


@blueprint.post("/auth/apple")
@blueprint.input(AppleSignInRequest)
@blueprint.output(SignInResponse)
@blueprint.doc(operation_id="signInWithApple")
def sign_in_with_apple(json_data: AppleSignInRequest) -> SignInResponse:
    """Sign in with an Apple identity token.

    Errors: `identity_token_invalid`, `age_confirmation_required`, `rate_limited`.
    """
    return sign_in.sign_in_with_apple(get_services(), json_data, get_client_address())


@blueprint.post("/auth/apple/callback")
@blueprint.input(AppleCallbackForm, location="form")
@blueprint.doc(operation_id="redirectAppleCallback", responses={303: "Redirect to the app"})
def redirect_apple_callback(form_data: AppleCallbackForm) -> Response:
    """Pass Apple's form post on to the app as query parameters."""
    query = urlencode(form_data.model_dump(exclude_none=True))
    return redirect(f"{get_services().settings.apple_app_redirect_uri}?{query}", 303)


@blueprint.post("/auth/google")
@blueprint.input(IdentitySignInRequest)
@blueprint.output(SignInResponse)
@blueprint.doc(operation_id="signInWithGoogle")
def sign_in_with_google(json_data: IdentitySignInRequest) -> SignInResponse:
    """Sign in with a Google identity token.

    Errors: `identity_token_invalid`, `age_confirmation_required`, `rate_limited`.
    """
    return sign_in.sign_in_with_google(get_services(), json_data, get_client_address())


@blueprint.post("/auth/sign-out")
@blueprint.auth_required(bearer_auth)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="signOut")
def sign_out() -> None:
    """Revoke the calling session."""
    sessions.revoke_session(get_services().database, get_caller())


@blueprint.get("/account")
@blueprint.auth_required(bearer_auth)
@blueprint.output(Account)
@blueprint.doc(operation_id="getAccount")
def get_account() -> Account:
    """Get the user and the entitlement."""
    with get_services().database() as session:
        return users.get_account(session, get_caller().user_id)


@blueprint.delete("/account")
@blueprint.auth_required(bearer_auth)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="deleteAccount")
def delete_account() -> None:
    """Delete the user with all sessions, projects and files. Store billing is not cancelled."""
    deletion.delete_account(get_services(), get_caller().user_id)
