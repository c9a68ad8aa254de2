"""Bearer authentication for routes."""

from typing import cast

from apiflask import HTTPTokenAuth

from whozit.accounts.sessions import Caller, authenticate_token
from whozit.api.context import get_services

bearer_auth = HTTPTokenAuth()


@bearer_auth.verify_token  # type: ignore[untyped-decorator]
def verify_token(token: str | None) -> Caller | None:
    services = get_services()
    return authenticate_token(services.database, services.settings.secret_key, token or "")


def get_caller() -> Caller:
    """Return the caller of a route that is decorated with `auth_required(bearer_auth)`."""
    return cast(Caller, bearer_auth.current_user)
