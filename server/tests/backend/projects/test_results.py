from datetime import datetime, timedelta

import pytest

from dev.controls import backdate_result
from tests.backend.support.api import get_error
from tests.backend.support.processors import RESULT_CONTENT


@pytest.mark.parametrize(
    ("name", "content_type"), [("result", "video/mp4"), ("thumbnail", "image/jpeg")]
)
def test_media_is_private_and_never_cached(subscriber, finish_project, name, content_type):
    response = subscriber.send_request("GET", f"/projects/{finish_project()}/{name}")

    assert (response.status_code, response.headers["Content-Type"]) == (200, content_type)
    assert response.headers["Cache-Control"] == "private, no-store"


@pytest.mark.parametrize(("header", "expected_status"), [("bytes=2-5", 206), ("bytes=99-", 416)])
def test_result_supports_ranges(subscriber, finish_project, header, expected_status):
    response = subscriber.send_request(
        "GET", f"/projects/{finish_project()}/result", {"Range": header}
    )

    assert response.status_code == expected_status
    assert (response.content == RESULT_CONTENT[2:6]) == response.is_success


def test_unfinished_project_has_no_download(subscriber, submit_project):
    response = subscriber.send_request("GET", f"/projects/{submit_project()}/result")

    assert get_error(response) == (409, "result_not_ready")


def test_result_expires_thirty_days_after_it_is_ready(subscriber, finish_project):
    result = subscriber.get_project(finish_project())["result"]

    ready_at, expires_at = (datetime.fromisoformat(result[key]) for key in ("readyAt", "expiresAt"))

    assert expires_at - ready_at == timedelta(days=30)


def test_acceptance_check_10_expiry(services, subscriber, finish_project):
    project_id = finish_project()

    backdate_result(services.database, project_id, timedelta(days=31))

    assert subscriber.fetch_json("GET", "/projects")["projects"][0]["status"] == "expired"
    for name in ("result", "thumbnail"):
        response = subscriber.send_request("GET", f"/projects/{project_id}/{name}")
        assert get_error(response) == (410, "result_expired")


def test_delete_removes_the_files_at_once(subscriber, finish_project, list_media):
    subscriber.send_request("DELETE", f"/projects/{finish_project()}").raise_for_status()

    assert list_media() == []
    assert subscriber.fetch_json("GET", "/projects") == {"projects": []}


def test_delete_erases_the_question(subscriber, finish_project, run_sql):
    project_id = finish_project(mode="game", question="Who?", countdownSec=3)

    subscriber.send_request("DELETE", f"/projects/{project_id}")

    assert run_sql("SELECT status, question FROM projects") == [("deleted", None)]


def test_delete_does_not_refund_the_allowance(subscriber, finish_project):
    subscriber.send_request("DELETE", f"/projects/{finish_project()}")

    assert subscriber.get_entitlement()["allowanceUsed"] == 1
