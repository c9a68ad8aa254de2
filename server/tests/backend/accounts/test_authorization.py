"""Every route in the OpenAPI document, against every kind of bad token."""

import time

import jwt
import pytest

from dev.api_client import ApiUser
from tests.backend.support.api import get_error
from whozit.app import create_routed_app

PUBLIC_PATHS = {
    "/auth/code",
    "/auth/verify",
    "/auth/apple",
    "/auth/apple/callback",
    "/auth/google",
    "/store-notifications/apple",
    "/health",
}
PROTECTED_ROUTES = [
    (method.upper(), path)
    for path, operations in sorted(create_routed_app().spec["paths"].items())
    for method in operations
    if path not in PUBLIC_PATHS
]


def reissue_token(token, secret, algorithm="HS256", **changes):
    claims = jwt.decode(token, options={"verify_signature": False})
    return jwt.encode(claims | changes, secret and jwt.Key.load(secret, algorithm), algorithm)


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_refuses_bad_tokens(client, settings, subscriber, finish_project, method, path):
    url = path.format(project_id=finish_project())
    revoked = ApiUser(client, subscriber.email)
    revoked.send_request("POST", "/auth/sign-out").raise_for_status()
    secret = settings.secret_key.get_secret_value()
    authorizations = {
        "missing": "",
        "empty": "Bearer",
        "malformed": "Bearer a.b=c",
        "other scheme": f"Basic {subscriber.token}",
        "expired": f"Bearer {reissue_token(subscriber.token, secret, exp=int(time.time()) - 1)}",
        "forged": f"Bearer {reissue_token(subscriber.token, 'x' * 32)}",
        "unsigned": f"Bearer {reissue_token(subscriber.token, None, 'none')}",
        "revoked": f"Bearer {revoked.token}",
    }

    errors = {
        kind: get_error(client.request(method, url, headers={"Authorization": authorization}))
        for kind, authorization in authorizations.items()
    }

    assert errors == dict.fromkeys(authorizations, (401, "unauthorized"))


@pytest.mark.parametrize(
    ("method", "path"), [route for route in PROTECTED_ROUTES if "{project_id}" in route[1]]
)
def test_route_hides_another_users_project(user, finish_project, method, path):
    response = user.send_request(method, path.format(project_id=finish_project()))

    assert get_error(response) == (404, "not_found")


def test_list_omits_another_users_project(user, finish_project):
    finish_project()

    assert user.fetch_json("GET", "/projects") == {"projects": []}


def test_sign_out_leaves_other_sessions_valid(client, user):
    ApiUser(client, user.email).send_request("POST", "/auth/sign-out")

    assert user.send_request("GET", "/account").status_code == 200
