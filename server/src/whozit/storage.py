"""Media files by storage key, in a directory that the API, workers and scheduler share."""

import os
import shutil
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from enum import StrEnum
from pathlib import Path
from typing import IO
from uuid import UUID


class Area(StrEnum):
    """Each area holds one directory per project. A job's temporary files are in `SOURCES`."""

    SOURCES = "sources"
    RESULTS = "results"


def build_storage_key(area: Area, project_id: UUID, filename: str) -> str:
    return f"{area}/{project_id}/{filename}"


class MediaStorage:
    def __init__(self, root: Path) -> None:
        self._root = root.resolve()
        for area in Area:
            (self._root / area).mkdir(mode=0o700, parents=True, exist_ok=True)

    def get_path(self, storage_key: str) -> Path:
        return self._root / storage_key

    def is_writable(self) -> bool:
        return all(os.access(self._root / area, os.W_OK) for area in Area)

    def open_temporary_file(self) -> IO[bytes]:
        """Return a file without a name, which not even a killed process leaves behind."""
        return tempfile.TemporaryFile(dir=self._root / Area.SOURCES)

    @contextmanager
    def create_work_directory(self, project_id: UUID) -> Iterator[Path]:
        parent = self._get_directory(Area.SOURCES, project_id)
        with tempfile.TemporaryDirectory(dir=parent, ignore_cleanup_errors=True) as directory:
            yield Path(directory)

    def write_at(self, storage_key: str, offset: int, content: IO[bytes]) -> None:
        """Replace everything from `offset` on with the rest of `content`, and sync it to disk."""
        path = self.get_path(storage_key)
        path.parent.mkdir(exist_ok=True)
        with path.open("ab") as file:
            file.truncate(offset)
            shutil.copyfileobj(content, file, 1024 * 1024)
            file.flush()
            os.fsync(file.fileno())

    def move_file(self, source_path: Path, storage_key: str) -> None:
        """Sync a file in a work directory to disk, and atomically give it `storage_key`."""
        with source_path.open("rb+") as file:
            os.fsync(file.fileno())
        path = self.get_path(storage_key)
        path.parent.mkdir(exist_ok=True)
        source_path.replace(path)

    def delete_files(self, area: Area, project_id: UUID) -> bool:
        """Return whether the project's files in `area` are gone. Safe to run concurrently."""
        directory = self._get_directory(area, project_id)
        shutil.rmtree(directory, ignore_errors=True)
        return not directory.exists()

    def list_project_ids(self, area: Area, modified_before: datetime) -> set[UUID]:
        project_ids = set()
        for directory in (self._root / area).iterdir():
            try:
                if directory.stat().st_mtime < modified_before.timestamp():
                    project_ids.add(UUID(directory.name))
            except (FileNotFoundError, ValueError):
                continue  # Deleted concurrently, or not a project directory.
        return project_ids

    def _get_directory(self, area: Area, project_id: UUID) -> Path:
        return self._root / area / str(project_id)
