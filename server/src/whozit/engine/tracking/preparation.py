"""Obtains the publisher's checkpoint and turns it into the model files."""

import hashlib
import tempfile
from pathlib import Path

from whozit.engine.settings import EngineSettings
from whozit.engine.tracking.model.variants import FULL_VARIANT, TRACKING_VARIANT, Graph

CHECKPOINT_URL = (
    "https://raw.githubusercontent.com/facebookresearch/EdgeTAM/"
    "7711e012a30a2402c4eaab637bdb00a521302c91/checkpoints/edgetam.pt"
)
CHECKPOINT_SHA256 = "ed2d4850b8792c239689b043c47046ec239b6e808a3d9b6ae676c803fd8780df"
CHECKPOINT_BYTE_COUNT = 56_116_523
DOWNLOAD_TIMEOUT_SECONDS = 20
VARIANTS = (FULL_VARIANT, TRACKING_VARIANT)


class ModelUnavailableError(Exception):
    """The checkpoint cannot be read or downloaded, or is not the expected file."""


def is_model_prepared(settings: EngineSettings) -> bool:
    return all(
        variant.get_graph_path(settings.model_directory, graph).exists()
        for variant in VARIANTS
        for graph in Graph
    )


def prepare_model(settings: EngineSettings, checkpoint_url: str = CHECKPOINT_URL) -> None:
    """Write the model files to `settings.model_directory`, unless they are there."""
    if is_model_prepared(settings):
        return
    # Imported here: ONNX takes longer to import than the prepared model takes to load.
    from whozit.engine.tracking.model.export import export_graphs

    settings.model_directory.mkdir(parents=True, exist_ok=True)
    with tempfile.NamedTemporaryFile(dir=settings.model_directory) as download:
        checkpoint_path = settings.model_checkpoint_path
        if checkpoint_path is None:
            checkpoint_path = Path(download.name)
            _download_checkpoint(checkpoint_url, checkpoint_path)
        _verify_checkpoint(checkpoint_path)
        export_graphs(checkpoint_path, settings.model_directory, VARIANTS)


def _download_checkpoint(url: str, path: Path) -> None:
    import httpx
    from tqdm import tqdm

    try:
        with (
            httpx.stream("GET", url, timeout=DOWNLOAD_TIMEOUT_SECONDS) as response,
            tqdm(desc="Model", total=CHECKPOINT_BYTE_COUNT, unit="B", unit_scale=True) as progress,
            path.open("wb") as file,
        ):
            for chunk in response.raise_for_status().iter_bytes():
                progress.update(file.write(chunk))
    except httpx.HTTPError as error:
        raise ModelUnavailableError(
            f"cannot download {url}: {error}. Set MODEL_CHECKPOINT_PATH to a copy of that file."
        ) from error


def _verify_checkpoint(path: Path) -> None:
    try:
        with path.open("rb") as file:
            digest = hashlib.file_digest(file, "sha256").hexdigest()
    except OSError as error:
        raise ModelUnavailableError(f"cannot read MODEL_CHECKPOINT_PATH: {error}") from error
    if digest != CHECKPOINT_SHA256:
        raise ModelUnavailableError(
            f"the checkpoint has SHA-256 {digest}, expected {CHECKPOINT_SHA256}"
        )
