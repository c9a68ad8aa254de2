from uuid import UUID

import pytest

from tests.backend.support.api import run_in_parallel
from tests.backend.support.processes import find_free_port
from whozit.engine.errors import FailureCode
from whozit.engine.request import Stage
from whozit.jobs import attempts
from whozit.jobs.queue import JobQueue
from whozit.jobs.recovery import recover_projects


@pytest.fixture
def expire_lease(run_sql):
    return lambda: run_sql("UPDATE projects SET lease_expires_at = now()")


@pytest.fixture
def lose_attempt(services, expire_lease):
    """Claim the project as a worker that then goes silent, and let the scheduler notice."""

    def claim_and_expire(project_id):
        claimed = attempts.claim_project(services, UUID(project_id))
        expire_lease()
        recover_projects(services)
        return claimed

    return claim_and_expire


def test_live_lease_is_left_alone(services, subscriber, submit_project):
    project_id = submit_project()
    attempts.claim_project(services, UUID(project_id))

    recover_projects(services)

    assert subscriber.get_project(project_id)["status"] == "tracking"


def test_heartbeat_renews_the_lease(services, subscriber, submit_project, expire_lease):
    project_id = submit_project()
    claimed = attempts.claim_project(services, UUID(project_id))
    expire_lease()

    attempts.record_heartbeat(services, claimed, Stage.TRACKING, 0)
    recover_projects(services)

    assert subscriber.get_project(project_id)["status"] == "tracking"


def test_first_expired_lease_is_retried(subscriber, submit_project, lose_attempt, run_job):
    project_id = submit_project()
    lose_attempt(project_id)

    run_job(project_id)

    assert subscriber.get_project(project_id)["status"] == "ready"


def test_second_expired_lease_fails_the_project(
    subscriber, submit_project, lose_attempt, list_media
):
    project_id = submit_project()

    lose_attempt(project_id)
    lose_attempt(project_id)

    project = subscriber.get_project(project_id)
    assert (project["failureCode"], project["charged"], list_media()) == ("internal", False, [])


def test_stale_attempt_cannot_end_its_successor(services, submit_project, lose_attempt):
    project_id = submit_project()
    stale = lose_attempt(project_id)
    attempts.claim_project(services, UUID(project_id))

    with pytest.raises(attempts.AttemptCancelledError):
        attempts.fail_attempt(services, stale, FailureCode.LOST_TRACK)


def test_upload_during_a_broker_outage_is_delivered_later_and_once(
    services, submit_project, expire_lease, run_sql
):
    working_queue = services.job_queue
    broker = {"celery_broker_url": f"redis://127.0.0.1:{find_free_port()}"}
    services.job_queue = JobQueue(services.settings.model_copy(update=broker))
    submit_project()
    services.job_queue = working_queue
    expire_lease()

    run_in_parallel(lambda _: recover_projects(services), 4)

    assert run_sql("SELECT count(*) FROM kombu_message") == [(1,)]
