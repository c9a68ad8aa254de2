import os
import sys

import pytest

from whozit.engine.settings import EngineSettings


def test_empty_variable_counts_as_unset(monkeypatch):
    monkeypatch.setenv("MODEL_CHECKPOINT_PATH", "")

    assert EngineSettings().model_checkpoint_path is None


@pytest.mark.skipif(sys.platform != "linux", reason="CPU affinity is specific to Linux")
def test_default_thread_count_follows_the_cpu_affinity(monkeypatch):
    monkeypatch.delenv("ENGINE_THREADS", raising=False)
    cores = os.sched_getaffinity(0)
    os.sched_setaffinity(0, {min(cores)})
    try:
        assert EngineSettings().engine_threads == 1
    finally:
        os.sched_setaffinity(0, cores)
