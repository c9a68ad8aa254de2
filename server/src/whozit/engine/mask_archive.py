"""The output of `whozit track`."""

from collections.abc import Sequence
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

from numpy.lib.format import write_array_header_1_0

from whozit.engine.outline import Outline
from whozit.engine.video.geometry import Size


def write_mask_archive(outlines: Sequence[Outline], size: Size, path: Path) -> None:
    """Write an .npz file whose `masks` is bool, [frame_count, height, width].

    Frames are written one at a time: `numpy.savez` would need gigabytes for a long video.
    """
    header = {"descr": "|b1", "fortran_order": False, "shape": (len(outlines), *size[::-1])}
    with (
        ZipFile(path, "w", ZIP_DEFLATED, compresslevel=1) as archive,
        archive.open("masks.npy", "w", force_zip64=True) as member,
    ):
        write_array_header_1_0(member, header)
        for outline in outlines:
            member.write(outline.rasterize(*size).tobytes())
