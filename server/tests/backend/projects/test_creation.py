from collections import Counter
from datetime import UTC, datetime

import pytest
from sqlalchemy.exc import IntegrityError

from dev.api_client import build_project_request
from tests.backend.support.api import get_error, run_in_parallel

GAME = {"mode": "game", "question": "Who is it?", "countdownSec": 5}


@pytest.fixture
def post_project(subscriber):
    def post_request(**overrides):
        return subscriber.send_request("POST", "/projects", json=build_project_request(**overrides))

    return post_request


def test_new_project_is_an_uncharged_draft(post_project):
    project = post_project().json()

    assert (project["status"], project["confirmedBytes"], project["charged"]) == ("draft", 0, False)


def test_acceptance_check_6_consent_required(post_project, run_sql):
    response = post_project(consent={"accepted": False, "statementVersion": 1})

    assert get_error(response) == (403, "consent_required")
    assert run_sql("SELECT id FROM projects") == []


def test_consent_is_recorded_with_the_servers_time_and_the_wording(post_project, run_sql):
    start_time = datetime.now(UTC)

    post_project()

    [(consent_at, version)] = run_sql("SELECT consent_at, consent_statement_version FROM projects")
    assert start_time <= consent_at <= datetime.now(UTC)
    assert version == 1


@pytest.mark.parametrize(("start", "end"), [(0, 5), (12.4, 17.4), (0, 25), (4.1, 29.1), (5, 30)])
def test_trim_at_a_limit_is_accepted(post_project, start, end):
    response = post_project(trimStartSec=start, trimEndSec=end, targetFrameSec=start)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"trimEndSec": 4.99}, (422, "too_short")),
        ({"trimStartSec": 20}, (422, "too_short")),
        ({"trimEndSec": 25.01}, (422, "too_long")),
        ({"sourceSizeBytes": 2 * 1024**3 + 1}, (413, "source_too_large")),
        ({"sourceSizeBytes": 10**30}, (413, "source_too_large")),
        ({"sourceDurationSec": 1801}, (422, "source_too_long")),
    ],
)
def test_project_beyond_a_limit_is_refused(post_project, overrides, expected_error):
    assert get_error(post_project(**overrides)) == expected_error


@pytest.mark.parametrize(
    "overrides",
    [
        {"consent": None},
        {"consent": {"accepted": "yes", "statementVersion": 1}},
        {"consent": {"accepted": True, "statementVersion": 2}},
        {"consentAt": "2020-01-01T00:00:00Z"},
        {"sourceDurationSec": 9},
        {"targetFrameSec": 10.1},
        {"targetX": 1.01},
        {"targetX": True},
        {"targetX": "0.5"},
        {"maskColor": "transparent"},
        {"question": "Only in a game"},
        {**GAME, "question": None},
        {**GAME, "question": "   "},
        {**GAME, "question": "x" * 81},
        {**GAME, "question": "a\0b"},
        {**GAME, "countdownSec": 4},
        {"targetOutline": []},
        {"targetOutline": [[[0, 0], [1, 1]]]},
        {"targetOutline": [[[0, 0], [1, 1], [0, 1e9]]]},
        {"targetOutline": [[[0, 0]] * 5000] * 2},
    ],
    ids=lambda overrides: str(overrides)[-50:],
)
def test_invalid_field_is_refused(post_project, overrides):
    assert get_error(post_project(**overrides)) == (422, "validation_failed")


@pytest.mark.parametrize("question", ["😀" * 80, "<b>100%</b> \\ ':{}; DROP TABLE users"])
def test_question_is_kept_as_typed(subscriber, question):
    project_id = subscriber.create_project(**GAME | {"question": f" {question} "})

    assert subscriber.get_project(project_id)["question"] == question


def test_repeated_request_returns_the_same_project(post_project):
    project = post_project().json()

    assert post_project(id=project["id"]).json() == project


def test_another_users_id_is_refused(user, post_project):
    user.verify_purchase()

    assert get_error(post_project(id=user.create_project())) == (409, "project_id_conflict")


def test_repeated_request_does_not_recreate_a_deleted_project(subscriber, post_project):
    project_id = subscriber.create_project()
    subscriber.send_request("DELETE", f"/projects/{project_id}")

    assert get_error(post_project(id=project_id)) == (409, "project_id_conflict")


def test_parallel_creates_give_one_project(subscriber, post_project):
    responses = run_in_parallel(lambda _: post_project(), 8)

    [project] = subscriber.fetch_json("GET", "/projects")["projects"]
    assert Counter(response.status_code for response in responses) == {201: 1, 409: 7}
    assert next(response for response in responses if response.is_error).json() == {
        "code": "project_in_progress",
        "message": "Finish current video first",
        "projectId": project["id"],
    }


def test_database_enforces_one_project_in_progress(finish_project, run_sql):
    finish_project()
    finish_project()

    with pytest.raises(IntegrityError):
        run_sql("UPDATE projects SET status = 'queued'")


def test_creating_and_cancelling_is_rate_limited(services, subscriber, post_project):
    services.settings = services.settings.model_copy(update={"projects_per_user_per_hour": 1})
    subscriber.send_request("DELETE", f"/projects/{subscriber.create_project()}")

    assert get_error(post_project()) == (429, "rate_limited")


def test_list_is_newest_first(subscriber, finish_project):
    project_ids = [finish_project() for _ in range(3)]

    projects = subscriber.fetch_json("GET", "/projects")["projects"]

    assert [project["id"] for project in projects] == project_ids[::-1]
