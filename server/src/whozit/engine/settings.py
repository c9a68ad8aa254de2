"""The engine's configuration, read from the environment."""

import os
import sys
from pathlib import Path

from pydantic import Field, PositiveInt
from pydantic_settings import BaseSettings, SettingsConfigDict


def count_usable_cores() -> int:
    """`os.cpu_count` also counts the cores outside a container's CPU set."""
    if sys.platform == "linux":
        return len(os.sched_getaffinity(0))
    return os.cpu_count() or 1


class EngineSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    model_directory: Path = Field(default_factory=lambda: Path.home() / ".cache/whozit/model")
    model_checkpoint_path: Path | None = None
    engine_threads: PositiveInt = Field(default_factory=count_usable_cores)
    execution_provider: str = "CPUExecutionProvider"
