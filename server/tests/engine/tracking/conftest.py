from pathlib import Path

import pytest

from whozit.engine.settings import EngineSettings
from whozit.engine.tracking.loading import load_selector, load_tracker
from whozit.engine.tracking.preparation import is_model_prepared, prepare_model

SHARED_DIRECTORY = Path(__file__).parents[5] / "shared"


@pytest.fixture(scope="session")
def find_shared_file():
    def find_file(relative_path):
        if not SHARED_DIRECTORY.is_dir():
            pytest.skip(f"{SHARED_DIRECTORY} is absent")
        return SHARED_DIRECTORY / relative_path

    return find_file


@pytest.fixture(scope="session")
def settings(find_shared_file, tmp_path_factory):
    """Graphs built by the current code, or else the prepared ones. Tests download nothing."""
    settings = EngineSettings()
    if not SHARED_DIRECTORY.is_dir() and is_model_prepared(settings):
        return settings
    settings = EngineSettings(
        model_directory=tmp_path_factory.mktemp("model"),
        model_checkpoint_path=settings.model_checkpoint_path
        or find_shared_file("models/edgetam.pt"),
    )
    prepare_model(settings)
    return settings


@pytest.fixture(scope="session")
def selector(settings):
    return load_selector(settings)


@pytest.fixture(scope="session")
def tracker(settings):
    return load_tracker(settings)
