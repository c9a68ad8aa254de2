"""Processors with a known behavior."""

import ctypes
import json
import os
import resource
import signal
import time
from contextlib import contextmanager
from pathlib import Path

from whozit.engine.errors import ProcessingError
from whozit.engine.request import RenderResult, Stage

RESULT_CONTENT = b"0123456789"


def write_result(request, on_progress):
    request.output_path.write_bytes(RESULT_CONTENT)
    request.thumbnail_path.write_bytes(b"thumbnail")
    return RenderResult(720, 720, request.trim_end_seconds - request.trim_start_seconds)


def create_refusing_processor(failure_code):
    def refuse_video(request, on_progress):
        raise ProcessingError(failure_code, "refused by the test")

    return refuse_video


@contextmanager
def limit_file_size(byte_count):
    """Make writes past `byte_count` fail in the kernel, as on a full disk, also for root."""
    limits = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (byte_count, limits[1]))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, limits)


class ScriptedSource:
    """A source file that tells `run_script`, in a worker process, what each attempt does."""

    def __init__(self, directory, *actions):
        self.path = directory / "script.json"
        self._directory = directory
        self.path.write_text(json.dumps({"directory": str(directory), "actions": actions}))

    def count_attempts(self):
        return len(list(self._directory.glob("attempt-*")))

    def release(self):
        (self._directory / "released").touch()


def run_script(request, on_progress):
    script = json.loads(request.source_path.read_text())
    directory = Path(script["directory"])
    attempt_index = len(list(directory.glob("attempt-*")))
    (request.work_directory / "frames").write_bytes(b"temporary")
    (directory / f"attempt-{attempt_index}").touch()
    match script["actions"][attempt_index]:
        case "crash":
            resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
            os.kill(os.getpid(), signal.SIGSEGV)
        case "hang":
            ctypes.PyDLL(None).sleep(600)  # Holds the GIL, as a stuck decoder can.
        case "wait":
            while not (directory / "released").exists():
                on_progress(Stage.RENDERING, 0.5)
                time.sleep(0.05)
    return write_result(request, on_progress)
