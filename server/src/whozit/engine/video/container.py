"""Opening untrusted media files."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import av
from av.container import InputContainer

from whozit.engine.errors import FailureCode, ProcessingError

MAX_LONG_SIDE = 8192
MAX_SHORT_SIDE = 4320

# Checked while FFmpeg probes the file, so that it never allocates an oversized frame. The slack
# covers the padding to whole coding blocks.
DECODER_OPTIONS = {"max_pixels": str((MAX_LONG_SIDE + 64) * (MAX_SHORT_SIDE + 64))}

# "mov" covers MP4, QuickTime and 3GP. Playlist demuxers would open other files and URLs.
DEMUXER_OPTIONS = {"format_whitelist": "mov,matroska", "protocol_whitelist": "file"}


def create_format_error(message: str) -> ProcessingError:
    return ProcessingError(FailureCode.UNSUPPORTED_FORMAT, message)


@contextmanager
def open_container(path: Path, *, rewrite_edit_list: bool = True) -> Iterator[InputContainer]:
    """Open `path`, and report FFmpeg's errors inside the block as `unsupported_format`.

    Without `rewrite_edit_list`, an MP4 edit list only offsets the timestamps.
    """
    # A file that cannot be read is the server's fault, so let its OSError propagate.
    path.open("rb").close()
    options = DEMUXER_OPTIONS if rewrite_edit_list else DEMUXER_OPTIONS | {"advanced_editlist": "0"}
    try:
        with av.open(
            path.resolve(), "r", options=DECODER_OPTIONS, container_options=options
        ) as container:
            yield container
    except av.FFmpegError as error:
        raise create_format_error(f"cannot read the source: {error.strerror}") from error
