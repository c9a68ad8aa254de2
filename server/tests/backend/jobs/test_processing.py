import pytest

from tests.backend.support.api import run_in_parallel, wait_for_status, wait_until
from tests.backend.support.processors import create_refusing_processor, write_result
from whozit.engine.errors import FailureCode
from whozit.engine.request import GameOptions, Stage


def test_ready_project_is_charged_once(subscriber, finish_project):
    project = subscriber.get_project(finish_project())

    assert (project["status"], project["charged"], project["progress"]) == ("ready", True, 1)
    assert subscriber.get_entitlement()["allowanceUsed"] == 1


def test_only_the_result_remains_after_the_job(finish_project, list_media, run_sql):
    directory = f"results/{finish_project()}"

    assert list_media() == [directory, f"{directory}/thumbnail.jpg", f"{directory}/video.mp4"]
    assert run_sql("SELECT purged_at IS NOT NULL FROM source_assets") == [(True,)]


def test_options_reach_the_engine(submit_project, run_job):
    requests = []

    def record_request(request, on_progress):
        requests.append(request)
        return write_result(request, on_progress)

    game = {"mode": "game", "question": "Who?", "countdownSec": 10, "muteUntilReveal": True}
    target = {"trimStartSec": 2, "targetFrameSec": 3, "targetX": 0.1, "targetY": 0.9}
    run_job(submit_project(**game, **target, shape="tall", maskColor="pink"), record_request)

    [request] = requests
    assert request.game == GameOptions("Who?", 10, mute_until_reveal=True)
    assert (request.shape, request.mask_color) == ("tall", "pink")
    assert (request.trim_start_seconds, request.trim_end_seconds) == (2, 10)
    assert (request.target.time_seconds, request.target.x, request.target.y) == (3, 0.1, 0.9)


@pytest.mark.parametrize("failure_code", FailureCode)
def test_acceptance_check_9_failure_not_charged(
    subscriber, submit_project, run_job, list_media, failure_code
):
    project_id = submit_project()

    run_job(project_id, create_refusing_processor(failure_code))

    project = subscriber.get_project(project_id)
    assert (project["status"], project["failureCode"]) == ("failed", failure_code)
    assert (project["charged"], subscriber.get_entitlement()["allowanceUsed"]) == (False, 0)
    assert list_media() == []


def test_failure_between_the_two_result_files_leaves_neither(
    subscriber, submit_project, run_job, list_media
):
    def omit_thumbnail(request, on_progress):
        result = write_result(request, on_progress)
        request.thumbnail_path.unlink()
        return result

    project_id = submit_project()
    run_job(project_id, omit_thumbnail)

    assert subscriber.get_project(project_id)["failureCode"] == "internal"
    assert list_media() == []


def test_job_delivered_twice_gives_one_result_and_one_charge(
    subscriber, submit_project, run_job, run_sql
):
    project_id = submit_project()

    run_in_parallel(lambda _: run_job(project_id), 4)
    run_job(project_id)

    assert run_sql("SELECT attempt FROM projects JOIN result_assets ON project_id = id") == [(1,)]
    assert subscriber.get_entitlement()["allowanceUsed"] == 1


def test_progress_is_visible_while_the_job_runs(subscriber, submit_project, run_job):
    project_id = submit_project()
    observed = []

    def observe_progress(request, on_progress):
        on_progress(Stage.RENDERING, 0.25)
        observed.append(wait_for_status(subscriber, project_id, "rendering")["progress"])
        return write_result(request, on_progress)

    run_job(project_id, observe_progress)

    assert observed == [0.25]


def test_deleting_a_running_project_stops_the_engine_uncharged(
    subscriber, submit_project, run_job, list_media
):
    project_id = submit_project()
    error_names = []

    def run_until_cancelled(request, on_progress):
        subscriber.send_request("DELETE", f"/projects/{project_id}")
        try:
            wait_until(lambda: on_progress(Stage.TRACKING, 0.5))
        except Exception as error:
            error_names.append(type(error).__name__)
            raise

    run_job(project_id, run_until_cancelled)

    assert error_names == ["AttemptCancelledError"]
    assert (subscriber.get_entitlement()["allowanceUsed"], list_media()) == (0, [])


def test_deleted_project_is_not_processed(subscriber, submit_project, run_job, run_sql):
    project_id = submit_project()
    subscriber.send_request("DELETE", f"/projects/{project_id}")

    run_job(project_id)

    assert run_sql("SELECT status, attempt FROM projects") == [("deleted", 0)]
