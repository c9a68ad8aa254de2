import os
import pickle
import threading
import zipfile
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler

import pytest

from whozit.engine.settings import EngineSettings
from whozit.engine.tracking.model.checkpoint import read_checkpoint
from whozit.engine.tracking.preparation import (
    ModelUnavailableError,
    is_model_prepared,
    prepare_model,
)


@pytest.fixture
def empty_settings(tmp_path):
    return EngineSettings(model_directory=tmp_path / "model", model_checkpoint_path=None)


@pytest.fixture
def checkpoint_url(tmp_path):
    """The address at which `tmp_path`/edgetam.pt is served."""
    handler = partial(SimpleHTTPRequestHandler, directory=tmp_path)
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        threading.Thread(target=server.serve_forever, args=(0.01,)).start()
        yield f"http://127.0.0.1:{server.server_port}/edgetam.pt"
        server.shutdown()


def test_downloaded_checkpoint_is_prepared(
    empty_settings, checkpoint_url, tmp_path, find_shared_file
):
    (tmp_path / "edgetam.pt").symlink_to(find_shared_file("models/edgetam.pt"))

    prepare_model(empty_settings, checkpoint_url)

    assert is_model_prepared(empty_settings)


def test_download_with_another_digest_leaves_no_file(empty_settings, checkpoint_url, tmp_path):
    (tmp_path / "edgetam.pt").write_bytes(b"another file")

    with pytest.raises(ModelUnavailableError, match="SHA-256"):
        prepare_model(empty_settings, checkpoint_url)

    assert list(empty_settings.model_directory.iterdir()) == []


def test_failed_download_names_the_setting_to_use(empty_settings, checkpoint_url):
    with pytest.raises(ModelUnavailableError, match="Set MODEL_CHECKPOINT_PATH"):
        prepare_model(empty_settings, checkpoint_url)


def test_missing_checkpoint_file_is_reported(empty_settings, tmp_path):
    empty_settings.model_checkpoint_path = tmp_path / "missing.pt"

    with pytest.raises(ModelUnavailableError, match="cannot read MODEL_CHECKPOINT_PATH"):
        prepare_model(empty_settings)


def test_checkpoint_cannot_refer_to_other_functions(tmp_path):
    with zipfile.ZipFile(tmp_path / "model.pt", "w") as archive:
        archive.writestr("model/data.pkl", pickle.dumps({"model": os.getcwd}))

    with pytest.raises(pickle.UnpicklingError, match="forbidden global"):
        read_checkpoint(tmp_path / "model.pt")
