"""The running API against openapi.json."""

import json
import logging
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.api_client import ApiUser, build_project_request
from tests.backend.support.api import get_error, read_printed_code
from whozit.app import create_app, create_routed_app
from whozit.logs import create_json_formatter

SPEC = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
OPERATIONS = [(method, path) for path, methods in SPEC["paths"].items() for method in methods]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
HOSTILE_VALUES = [
    "NaN",
    "Infinity",
    "-1e999",
    "1e308",
    "9" * 400,
    '"\\u0000"',
    '"\\ud800"',
    "[]",
    "{}",
    "true",
]


def test_openapi_file_is_current():
    assert create_routed_app().spec == SPEC


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_generated_requests_get_documented_responses(
    services, subscriber, finish_project, method, path
):
    app = create_app(services)
    operation = schemathesis.openapi.from_dict(SPEC)[path][method]
    own_project_id = finish_project()
    cases = operation.as_strategy(GenerationMode.POSITIVE)
    if "requestBody" in SPEC["paths"][path][method]:
        cases |= operation.as_strategy(GenerationMode.NEGATIVE)

    @given(case=cases)
    @hypothesis_settings(
        max_examples=25,
        derandomize=True,
        deadline=None,
        database=None,
        suppress_health_check=list(HealthCheck),
    )
    def check_case(case):
        if "project_id" in path:
            case.path_parameters = {"project_id": own_project_id}
        response = case.call(app=app, headers={"Authorization": f"Bearer {subscriber.token}"})
        case.validate_response(response, checks=CHECKS)

    check_case()


@pytest.mark.parametrize("value", HOSTILE_VALUES, ids=lambda value: value[:10])
def test_hostile_value_in_any_project_field_is_a_client_error(subscriber, value):
    request = build_project_request(mode="game", question="Who?", countdownSec=3)
    bodies = [json.dumps(request | {field: "VALUE"}) for field in request]
    bodies.append(json.dumps(request | {"unknown": "VALUE"}))

    for body in bodies:
        response = subscriber.send_request(
            "POST", "/projects", content=body.replace('"VALUE"', value)
        )
        assert response.is_client_error, body


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"{",
        b"null",
        b"[]",
        b"\xff\xfe\x00",
        b"[" * 100_000,
        b"9" * 5000,
        b" " * 300_000,
        b'{"\\ud800": 1}',
    ],
    ids=lambda body: repr(body[:10]),
)
def test_malformed_body_is_a_client_error_on_every_route(subscriber, body):
    for method, path in OPERATIONS:
        if "application/json" in SPEC["paths"][path][method].get("requestBody", {}).get(
            "content", {}
        ):
            assert subscriber.send_request(method, path, content=body).is_client_error, path


@pytest.mark.parametrize(
    ("method", "path", "expected_error"),
    [
        ("GET", "/unknown", (404, "not_found")),
        ("GET", "/projects/not-a-uuid", (404, "not_found")),
        ("PUT", "/dev/outcome", (404, "not_found")),
        ("PATCH", "/health", (405, "bad_request")),
    ],
)
def test_routing_errors_have_the_common_shape(client, method, path, expected_error):
    assert get_error(client.request(method, path)) == expected_error


def test_unexpected_exception_reveals_nothing(services, client):
    services.storage = None

    assert client.get("/health").json() == {"code": "internal", "message": "Internal Server Error"}


def test_logs_are_json_without_email_code_token_or_question(client, finish_project, caplog, capsys):
    caplog.set_level(logging.INFO, "whozit")
    caplog.handler.setFormatter(create_json_formatter())
    user = ApiUser(client)
    client.post("/auth/code", json={"email": user.email})
    code = read_printed_code(capsys)
    client.post("/auth/verify", json={"email": user.email, "code": code, "ageConfirmed": True})
    user.send_request("GET", f"/{user.email}?token={user.token}")
    finish_project(mode="game", question="Is it Ada?", countdownSec=3)

    entries = [json.loads(line) for line in caplog.text.splitlines()]

    assert {"Request", "Job ended"} <= {entry["message"] for entry in entries}
    assert code not in [value for entry in entries for value in entry.values()]
    assert [value for value in (user.email, user.token, "Ada") if value in caplog.text] == []
