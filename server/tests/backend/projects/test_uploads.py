import random
from datetime import timedelta

import pytest

from tests.backend.support.api import get_error, run_in_parallel
from tests.backend.support.processors import limit_file_size
from whozit.projects.uploads import MAX_CHUNK_BYTES

CONTENT = random.Random(0).randbytes(1_000_000)
SIZE = len(CONTENT)


@pytest.fixture
def project_id(subscriber):
    return subscriber.create_project(sourceSizeBytes=SIZE)


@pytest.fixture
def send_range(subscriber, project_id):
    return lambda start, stop: subscriber.send_chunk(project_id, CONTENT[start:stop], start, SIZE)


@pytest.fixture
def stored_path(settings, project_id):
    return settings.media_directory / "sources" / project_id / "source"


def test_partial_upload_reports_its_offset(subscriber, project_id, send_range):
    send_range(0, 400_000)

    project = subscriber.get_project(project_id)

    assert (project["status"], project["confirmedBytes"]) == ("uploading", 400_000)
    assert project["progress"] == 0.4


def test_last_chunk_queues_the_project(send_range, stored_path):
    send_range(0, 400_000)

    assert send_range(400_000, SIZE).json()["status"] == "queued"
    assert stored_path.read_bytes() == CONTENT


def test_last_chunk_repeated_after_a_lost_response_queues_once(send_range, run_sql):
    send_range(0, SIZE)

    assert send_range(0, SIZE).json()["confirmedBytes"] == SIZE
    assert run_sql("SELECT count(*) FROM kombu_message") == [(1,)]


def test_chunk_after_a_gap_is_refused_with_the_offset(send_range):
    send_range(0, 100)

    response = send_range(101, 200)

    assert get_error(response) == (409, "offset_mismatch")
    assert response.json()["confirmedBytes"] == 100


@pytest.mark.parametrize("seed", range(3))
def test_repeated_overlapping_and_early_chunks_give_the_exact_file(send_range, stored_path, seed):
    generator = random.Random(seed)
    confirmed_bytes = 0
    while confirmed_bytes < SIZE:
        start = min(max(0, confirmed_bytes + generator.randint(-150_000, 30_000)), SIZE - 1)
        response = send_range(start, start + generator.randint(1, 400_000))
        confirmed_bytes = response.json()["confirmedBytes"]

    assert stored_path.read_bytes() == CONTENT


def test_parallel_chunks_do_not_interleave(subscriber, project_id, stored_path, run_sql):
    run_in_parallel(
        lambda index: subscriber.send_chunk(project_id, bytes([index]) * SIZE, 0, SIZE), 4
    )

    stored = stored_path.read_bytes()
    assert stored == stored[:1] * SIZE
    assert run_sql("SELECT count(*) FROM kombu_message") == [(1,)]


def test_bytes_written_before_a_crash_but_never_confirmed_are_replaced(send_range, stored_path):
    send_range(0, 100)
    stored_path.write_bytes(CONTENT[:100] + b"unconfirmed")

    send_range(100, SIZE)

    assert stored_path.read_bytes() == CONTENT


def test_confirmed_bytes_cannot_be_overwritten(subscriber, project_id, send_range, stored_path):
    send_range(0, SIZE)

    subscriber.send_chunk(project_id, bytes(100), 0, SIZE)

    assert stored_path.read_bytes() == CONTENT


@pytest.mark.parametrize(
    "content_range",
    [
        "",
        f"bytes */{SIZE}",
        "bytes 0-9/*",
        "bytes 0-9/10",
        f"bytes 9-0/{SIZE}",
        f"bytes 0-{SIZE}/{SIZE}",
    ],
)
def test_invalid_content_range_is_refused(subscriber, project_id, content_range):
    response = subscriber.send_request(
        "PUT", f"/projects/{project_id}/source", {"Content-Range": content_range}, content=bytes(10)
    )

    assert get_error(response) == (400, "content_range_invalid")


@pytest.mark.parametrize("body_size", [0, 9, 11])
def test_body_that_differs_from_its_range_confirms_nothing(subscriber, project_id, body_size):
    headers = {"Content-Range": f"bytes 0-9/{SIZE}"}

    response = subscriber.send_request(
        "PUT", f"/projects/{project_id}/source", headers, content=bytes(body_size)
    )

    assert get_error(response) == (400, "chunk_incomplete")
    assert response.json()["confirmedBytes"] == 0


def test_oversized_chunk_is_refused(subscriber):
    size = MAX_CHUNK_BYTES + 1
    project_id = subscriber.create_project(sourceSizeBytes=size)

    assert subscriber.send_chunk(project_id, bytes(size), 0, size).is_client_error


def test_deleted_project_takes_no_bytes(subscriber, project_id, send_range, list_media):
    send_range(0, 100)
    subscriber.send_request("DELETE", f"/projects/{project_id}")

    assert get_error(send_range(100, 200)) == (404, "not_found")
    assert list_media() == []


def test_upload_resumes_after_a_full_disk(send_range, stored_path):
    send_range(0, 500_000)
    with limit_file_size(700_000):
        refusal = send_range(500_000, SIZE)

    send_range(refusal.json()["confirmedBytes"], SIZE)

    assert get_error(refusal) == (507, "storage_full")
    assert stored_path.read_bytes() == CONTENT


def test_purge_deadline_counts_from_the_first_byte(send_range, run_sql):
    send_range(0, 100)
    [(first_byte_time,)] = run_sql("SELECT uploaded_at FROM source_assets")

    send_range(100, SIZE)

    assert run_sql("SELECT purge_by FROM source_assets") == [
        (first_byte_time + timedelta(hours=24),)
    ]
