from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from dev.api_client import ApiUser
from tests.backend.support.api import WAIT_TIMEOUT_SEC, get_error
from tests.backend.support.processors import write_result
from whozit.database import Base


def test_acceptance_check_11_delete_account(client, subscriber, finish_project, list_media):
    finish_project()
    finish_project()
    assert len([key for key in list_media() if key.endswith("video.mp4")]) == 2

    subscriber.send_request("DELETE", "/account").raise_for_status()

    assert ApiUser(client, subscriber.email).fetch_json("GET", "/projects") == {"projects": []}
    assert list_media() == []


def test_deletion_ends_every_session(client, user):
    other_device = ApiUser(client, user.email)

    user.send_request("DELETE", "/account")

    assert get_error(other_device.send_request("GET", "/account")) == (401, "unauthorized")


def test_deletion_leaves_no_row_that_names_the_user(client, subscriber, finish_project, run_sql):
    project_id = finish_project()
    client.post("/auth/code", json={"email": subscriber.email})

    subscriber.send_request("DELETE", "/account")

    dump = str([run_sql(f"SELECT * FROM {name}") for name in Base.metadata.tables])
    assert [value for value in (subscriber.id, subscriber.email, project_id) if value in dump] == []


def test_deletion_keeps_other_users_results(user, subscriber, finish_project):
    project_id = finish_project()

    user.send_request("DELETE", "/account")

    assert subscriber.send_request("GET", f"/projects/{project_id}/result").status_code == 200


def test_deletion_during_a_job_leaves_no_file_and_no_charge(
    subscriber, submit_project, run_job, list_media, run_sql
):
    def delete_account_after_rendering(request, on_progress):
        result = write_result(request, on_progress)
        subscriber.send_request("DELETE", "/account").raise_for_status()
        return result

    run_job(submit_project(), delete_account_after_rendering)

    assert list_media() == []
    assert run_sql("SELECT allowance_used FROM billing_periods") == [(0,)]


def test_finishing_job_does_not_wait_for_the_user_lock(
    services, subscriber, submit_project, run_job
):
    """Deletion locks the user and then the project, so waiting here would be a deadlock."""
    project_id = submit_project()

    with ThreadPoolExecutor(1) as executor, services.database.begin() as session:
        session.execute(text("SELECT id FROM users FOR UPDATE"))
        executor.submit(run_job, project_id).result(WAIT_TIMEOUT_SEC)

    assert subscriber.get_project(project_id)["status"] == "ready"
