import os
import time
from datetime import timedelta
from uuid import uuid4

import pytest

from dev.controls import backdate_result
from tests.backend.support.api import get_error, run_in_parallel
from whozit.jobs.purge import PURGE_STEPS


@pytest.fixture
def run_purge(services):
    """Run three scheduler instances at once."""
    return lambda: run_in_parallel(lambda _: [step(services) for step in PURGE_STEPS], 3)


@pytest.fixture
def upload_id(subscriber):
    project_id = subscriber.create_project(sourceSizeBytes=10)
    subscriber.send_chunk(project_id, b"12345", 0, 10)
    return project_id


def set_age(path, hours):
    modification_time = time.time() - hours * 3600
    os.utime(path, (modification_time, modification_time))


@pytest.mark.parametrize(
    ("age_days", "status", "path_count"), [(29, "ready", 3), (31, "expired", 0)]
)
def test_result_is_removed_only_after_its_expiry(
    services, finish_project, run_purge, run_sql, list_media, age_days, status, path_count
):
    backdate_result(services.database, finish_project(), timedelta(days=age_days))

    run_purge()

    assert (run_sql("SELECT status FROM projects"), len(list_media())) == ([(status,)], path_count)


def test_abandoned_upload_ends_at_its_purge_deadline(
    subscriber, upload_id, run_purge, run_sql, list_media
):
    run_sql("UPDATE source_assets SET purge_by = uploaded_at")

    run_purge()

    assert (subscriber.get_project(upload_id)["status"], list_media()) == ("failed", [])
    assert get_error(subscriber.send_chunk(upload_id, b"67890", 5, 10)) == (409, "upload_closed")


def test_idle_upload_is_kept_until_its_purge_deadline(settings, upload_id, run_purge):
    directory = settings.media_directory / "sources" / upload_id
    set_age(directory, hours=5)

    run_purge()

    assert (directory / "source").read_bytes() == b"12345"


def test_source_left_by_a_crash_after_the_final_commit_is_purged(
    submit_project, run_purge, run_sql, list_media
):
    submit_project()
    run_sql("UPDATE projects SET status = 'failed'")

    run_purge()

    assert list_media() == []


@pytest.mark.parametrize("area", ["sources", "results"])
@pytest.mark.parametrize(("age_hours", "is_kept"), [(0.5, True), (1.1, False)])
def test_files_without_a_row_are_collected_after_an_hour(
    settings, run_purge, area, age_hours, is_kept
):
    directory = settings.media_directory / area / str(uuid4())
    directory.mkdir()
    (directory / "file").touch()
    set_age(directory, age_hours)

    run_purge()

    assert directory.exists() == is_kept


def test_old_result_with_a_row_is_not_collected(settings, finish_project, run_purge):
    directory = settings.media_directory / "results" / finish_project()
    set_age(directory, hours=48)

    run_purge()

    assert (directory / "video.mp4").exists()


@pytest.mark.parametrize("table", ["auth_codes", "sessions", "used_nonces", "rate_limits"])
def test_rows_are_deleted_only_after_their_expiry(client, user, run_purge, run_sql, table):
    client.post("/auth/code", json={"email": user.email})
    run_purge()
    assert run_sql(f"UPDATE {table} SET expires_at = now() - interval '1 second' RETURNING 1")

    run_purge()

    assert run_sql(f"SELECT * FROM {table}") == []


def test_only_consumed_messages_are_pruned(finish_project, submit_project, run_purge, run_sql):
    finish_project()
    run_sql("UPDATE kombu_message SET visible = false")
    submit_project()

    run_purge()

    assert run_sql("SELECT visible FROM kombu_message") == [(True,)]
