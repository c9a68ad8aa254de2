"""Crashes and outages. Each ends in `ready` or an uncharged failure, with no leftover file."""

import pytest

from tests.backend.support.api import get_error, wait_for_status, wait_until
from tests.backend.support.processes import wait_until_healthy
from tests.backend.support.processors import ScriptedSource

ROLES = ("worker", "scheduler", "api")
SETTINGS = {
    "job_lease_sec": 5,
    "job_stall_timeout_sec": 5,
    "job_redelivery_sec": 2,
    "recovery_interval_sec": 0.2,
    "purge_interval_sec": 1,
}
READY = ("ready", None, 1, ["thumbnail.jpg", "video.mp4"])
FAILED = ("failed", "internal", 0, [])


@pytest.fixture
def start_job(subscriber, tmp_path):
    def submit_script(*actions):
        source = ScriptedSource(tmp_path, *actions)
        project_id = subscriber.submit_video(source.path)
        wait_until(source.count_attempts)
        return project_id, source

    return submit_script


@pytest.fixture
def wait_for_outcome(deployment, subscriber):
    """Return the status, the failure code, the allowance used, and the remaining files."""

    def wait_for_project(project_id):
        project = wait_for_status(subscriber, project_id, "ready", "failed")
        root = deployment.settings.media_directory
        wait_until(lambda: not (root / "sources" / project_id).exists())
        filenames = sorted(path.name for path in root.glob(f"*/{project_id}/*"))
        used_count = subscriber.get_entitlement()["allowanceUsed"]
        return project["status"], project["failureCode"], used_count, filenames

    return wait_for_project


def test_job_of_a_killed_worker_is_finished_by_the_next(deployment, start_job, wait_for_outcome):
    project_id, _ = start_job("wait", "succeed")

    deployment.restart_role("worker")

    assert wait_for_outcome(project_id) == READY


def test_file_that_always_crashes_the_decoder_fails_uncharged(start_job, wait_for_outcome):
    project_id, source = start_job("crash", "crash")

    assert wait_for_outcome(project_id) == FAILED
    assert source.count_attempts() == 2


def test_hung_decoder_is_ended_and_the_worker_continues(start_job, wait_for_outcome):
    project_id, _ = start_job("hang", "succeed")

    assert wait_for_outcome(project_id) == READY


def test_job_that_ends_during_a_database_outage_is_retried(
    deployment, database_proxy, start_job, wait_for_outcome
):
    project_id, source = start_job("wait", "succeed")
    source_directory = deployment.settings.media_directory / "sources" / project_id

    database_proxy.is_down = True
    source.release()
    wait_until(lambda: len(list(source_directory.iterdir())) == 1)
    database_proxy.is_down = False

    assert wait_for_outcome(project_id) == READY


def test_running_job_outlasts_a_database_restart(
    client, database_proxy, start_job, wait_for_outcome
):
    project_id, source = start_job("wait", "wait")

    database_proxy.is_down = True
    wait_until(lambda: not database_proxy.connections)
    health = client.get("/health")
    database_proxy.is_down = False
    wait_until_healthy(client)
    source.release()

    assert get_error(health) == (503, "service_unavailable")
    assert wait_for_outcome(project_id) == READY


def test_upload_resumes_after_an_api_restart(deployment, subscriber, tmp_path, wait_for_outcome):
    content = ScriptedSource(tmp_path, "succeed").path.read_bytes()
    project_id = subscriber.create_project(sourceSizeBytes=len(content))
    subscriber.send_chunk(project_id, content[:10], 0, len(content))

    deployment.restart_role("api")
    offset = subscriber.get_project(project_id)["confirmedBytes"]
    subscriber.send_chunk(project_id, content[offset:], offset, len(content))

    assert (offset, wait_for_outcome(project_id)) == (10, READY)


def test_attempt_that_never_ends_is_stopped_at_the_time_limit(
    deployment, start_job, wait_for_outcome
):
    with deployment.override_settings("worker", job_time_limit_sec=3):
        project_id, _ = start_job("wait", "succeed")

        assert wait_for_outcome(project_id) == READY
