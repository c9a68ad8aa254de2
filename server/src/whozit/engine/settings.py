"""The engine's configuration, read from the environment."""

import os
from pathlib import Path

from pydantic import Field, PositiveInt
from pydantic_settings import BaseSettings


class EngineSettings(BaseSettings):
    model_directory: Path = Field(default_factory=lambda: Path.home() / ".cache/whozit/model")
    model_checkpoint_path: Path | None = None
    engine_threads: PositiveInt = Field(default_factory=lambda: os.cpu_count() or 1)
    execution_provider: str = "CPUExecutionProvider"
