"""Jobs on real video, through the real pipeline."""

import io

import av
import pytest

from dev.clips import write_clip
from tests.backend.support.processors import limit_file_size
from tests.engine.color_tracker import ColorTracker, find_red_pixels
from whozit.jobs.engine_processor import create_engine_processor


@pytest.fixture(scope="module")
def clip_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("clip") / "clip.mp4"
    return write_clip(path, 10, size=(320, 180), frame_rate=24)


@pytest.fixture
def run_engine(subscriber, run_job):
    def run_engine(project_id):
        run_job(project_id, create_engine_processor(ColorTracker()))
        return subscriber.get_project(project_id)

    return run_engine


def test_acceptance_check_7_masked_result(subscriber, clip_path, run_engine):
    project = run_engine(subscriber.submit_video(clip_path, shape="square", trimEndSec=10))

    download = subscriber.send_request("GET", f"/projects/{project['id']}/result").content
    with av.open(io.BytesIO(download)) as container:
        video = container.streams.video[0]
        assert float(video.duration * video.time_base) == pytest.approx(10, abs=0.05)
        for frame in container.decode(video):
            assert frame.width == frame.height == project["result"]["width"]
            assert not find_red_pixels(
                frame.to_ndarray(width=180, height=180, format="rgb24")
            ).any()
    assert project["result"]["sizeBytes"] == len(download)
    assert subscriber.get_entitlement()["allowanceUsed"] == 1


def test_trim_beyond_the_real_file_fails_as_too_short(subscriber, clip_path, run_engine):
    project_id = subscriber.submit_video(clip_path, trimStartSec=8, targetFrameSec=8, trimEndSec=13)

    assert run_engine(project_id)["failureCode"] == "too_short"


def test_file_that_is_no_video_fails_as_unsupported(submit_project, run_engine):
    assert run_engine(submit_project())["failureCode"] == "unsupported_format"


def test_full_disk_ends_in_an_uncharged_failure(subscriber, clip_path, run_engine, list_media):
    project_id = subscriber.submit_video(clip_path)

    with limit_file_size(100_000):
        project = run_engine(project_id)

    assert (project["status"], project["failureCode"]) == ("failed", "internal")
    assert (subscriber.get_entitlement()["allowanceUsed"], list_media()) == (0, [])
