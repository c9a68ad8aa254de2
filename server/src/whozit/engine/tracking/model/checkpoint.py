"""Reads the tensors of a PyTorch checkpoint without PyTorch, and without running its code."""

import pickle
import zipfile
from collections import OrderedDict
from pathlib import Path
from typing import Any

import numpy as np
from numpy.typing import NDArray

Weights = dict[str, NDArray[Any]]

STORAGE_DTYPES = {"FloatStorage": np.float32, "LongStorage": np.int64}


def read_checkpoint(path: Path) -> Weights:
    """Return the model's tensors by name."""
    with zipfile.ZipFile(path) as archive:
        weights: Weights = _TensorUnpickler(archive).load()["model"]
    return weights


class _TensorUnpickler(pickle.Unpickler):
    """Resolves only the globals that a dictionary of tensors needs."""

    def __init__(self, archive: zipfile.ZipFile) -> None:
        self._archive = archive
        self._root = archive.namelist()[0].split("/")[0]
        super().__init__(archive.open(f"{self._root}/data.pkl"))

    def find_class(self, module: str, name: str) -> Any:
        if (module, name) == ("collections", "OrderedDict"):
            return OrderedDict
        if (module, name) == ("torch._utils", "_rebuild_tensor_v2"):
            return _build_tensor
        if module == "torch" and name in STORAGE_DTYPES:
            return STORAGE_DTYPES[name]
        raise pickle.UnpicklingError(f"checkpoint refers to the forbidden global {module}.{name}")

    def persistent_load(self, pid: Any) -> NDArray[Any]:
        _, dtype, storage_key, *_ = pid
        return np.frombuffer(self._archive.read(f"{self._root}/data/{storage_key}"), dtype)


def _build_tensor(
    storage: NDArray[Any], offset: int, shape: tuple[int, ...], strides: tuple[int, ...], *_: Any
) -> NDArray[Any]:
    byte_strides = [stride * storage.itemsize for stride in strides]
    return np.ndarray(shape, storage.dtype, storage, offset * storage.itemsize, byte_strides).copy()
