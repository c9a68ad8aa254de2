import shlex
import subprocess
import sys

import numpy as np
import pytest
from click.testing import CliRunner

from dev.clips import VideoTrack, draw_scene, write_clip
from tests.engine.color_tracker import ColorTracker, find_red_pixels
from tests.engine.media_inspection import find_color_pixels, read_duration, read_frames
from whozit.engine import commands

TAP = "--target-time 0 --target-x 0.5 --target-y 0.5"
RENDER_ARGUMENTS = f"source.mp4 {TAP} --trim-start 0 --trim-end 0.5 --shape square --output out.mp4"


@pytest.fixture(autouse=True)
def prepare_directory(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    monkeypatch.setattr(commands, "_load_tracker", ColorTracker)
    write_clip(tmp_path / "source.mp4", 1, size=(160, 90))


def run_render(extra_arguments=""):
    return CliRunner().invoke(commands.render, shlex.split(f"{RENDER_ARGUMENTS} {extra_arguments}"))


def test_render_writes_a_masked_clip_and_shows_progress(tmp_path):
    result = run_render()

    assert (result.exit_code, result.stdout) == (0, "out.mp4: 720x720, 0.50 s\n")
    assert "tracking  100%" in result.stderr
    assert "rendering 100%" in result.stderr
    assert find_color_pixels(read_frames(tmp_path / "out.mp4")[0]).any()


def test_render_writes_a_game_in_the_chosen_color(tmp_path):
    result = run_render("--question 'Who?' --countdown 3 --mask-color yellow --mute-until-reveal")

    assert result.exit_code == 0
    assert read_duration(tmp_path / "out.mp4") == pytest.approx(7)
    assert find_color_pixels(read_frames(tmp_path / "out.mp4")[0], (0xFA, 0xCC, 0x15)).any()


@pytest.mark.parametrize(
    ("arguments", "expected_code"),
    [("--target-x 0.01", "no_target"), ("--trim-end 9", "too_short")],
)
def test_refusal_exits_with_3_and_its_code(tmp_path, arguments, expected_code):
    result = run_render(arguments)

    assert result.exit_code == 3
    assert result.stderr.splitlines()[-1].startswith(f"{expected_code}: ")
    assert not (tmp_path / "out.mp4").exists()


def test_bad_file_is_refused_before_the_model_loads(tmp_path, monkeypatch):
    monkeypatch.setattr(commands, "_load_tracker", lambda: pytest.fail("the model was loaded"))
    (tmp_path / "source.mp4").write_text("not a video")

    result = run_render()

    assert result.exit_code == 3
    assert result.stderr.startswith("unsupported_format: ")


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ("--target-x 1.5", "--target-x"),
        ("--target-y nan", "not a finite number"),
        ("--trim-end inf", "not a finite number"),
        ("--trim-start -1", "--trim-start"),
        ("--trim-start 0.5", "later than --trim-start"),
        ("--target-time 0.9", "between --trim-start and --trim-end"),
        ("--shape round", "--shape"),
        ("--question ' '", "expected 1 to 80"),
        ("--question Who --countdown 4", "--countdown"),
        ("--countdown 3", "require --question"),
        ("--mute-until-reveal", "require --question"),
        ("--output missing/out.mp4", "does not exist"),
        ("--output source.mp4", "must not be VIDEO"),
    ],
)
def test_invalid_arguments_are_explained(arguments, expected_message):
    result = run_render(arguments)

    assert result.exit_code == 2
    assert expected_message in result.stderr


def test_track_writes_one_upright_mask_per_frame(tmp_path):
    upright = draw_scene(90, 160, (0.4, 0.55))
    stored = np.ascontiguousarray(np.rot90(upright, -1))
    video = VideoTrack(rotation=90)
    write_clip(tmp_path / "source.mp4", 1, size=(160, 90), draw_frame=lambda _: stored, video=video)

    result = CliRunner().invoke(commands.track, f"source.mp4 {TAP} --output masks.npz")

    assert result.exit_code == 0
    masks = np.load(tmp_path / "masks.npz")["masks"]
    assert (masks.shape, masks.dtype) == ((30, 160, 90), bool)
    assert masks[:, find_red_pixels(upright)].all()
    assert masks.mean() < 0.1


def test_prepare_model_explains_a_missing_checkpoint():
    environment = {"MODEL_DIRECTORY": "model", "MODEL_CHECKPOINT_PATH": "missing.pt"}

    result = CliRunner().invoke(commands.prepare_model_command, env=environment)

    assert result.exit_code == 1
    assert "cannot read MODEL_CHECKPOINT_PATH" in result.stderr


def test_commands_import_no_web_stack():
    script = "import sys, whozit.cli, whozit.engine.commands; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    assert "whozit.engine.pipeline" in module_names
    assert not {"flask", "sqlalchemy", "celery"} & set(module_names)
