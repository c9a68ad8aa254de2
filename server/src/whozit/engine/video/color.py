"""Conversion of a frame's samples to 8-bit, limited-range BT.709."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from typing import Protocol, Self

import cv2
import numpy as np
from av.video.frame import VideoFrame
from av.video.reformatter import ColorPrimaries, ColorRange

from whozit.engine.video.picture import (
    BT709_LUMA_WEIGHTS,
    RGB_TO_YUV,
    Matrix,
    Plane,
    build_rgb_to_yuv_matrix,
)
from whozit.engine.video.tone_mapping import HDR_CURVES, TABLE_MAXIMUM, WIDE_GAMUTS, ToneMapper

BT601_LUMA_WEIGHTS = (0.299, 0.114)
BT2020_LUMA_WEIGHTS = (0.2627, 0.0593)
# Keyed by the MatrixCoefficients code points of ITU-T H.273.
LUMA_WEIGHTS = {
    1: BT709_LUMA_WEIGHTS,
    5: BT601_LUMA_WEIGHTS,
    6: BT601_LUMA_WEIGHTS,
    9: BT2020_LUMA_WEIGHTS,
    10: BT2020_LUMA_WEIGHTS,
}
MAX_STANDARD_DEFINITION_SIDE = 576


@dataclass(frozen=True)
class ColorFormat:
    bit_depth: int
    is_full_range: bool
    luma_weights: tuple[float, float]
    transfer: int
    primaries: int

    @classmethod
    def from_frame(cls, frame: VideoFrame) -> Self:
        """Fill in missing tags as players do: BT.2020 for HDR, BT.601 for SD, else BT.709."""
        primaries = frame.color_primaries
        default_weights = BT709_LUMA_WEIGHTS
        if frame.color_trc in HDR_CURVES:
            default_weights = BT2020_LUMA_WEIGHTS
            if primaries == ColorPrimaries.UNSPECIFIED:
                primaries = ColorPrimaries.BT2020
        elif min(frame.width, frame.height) <= MAX_STANDARD_DEFINITION_SIDE:
            default_weights = BT601_LUMA_WEIGHTS
        return cls(
            bit_depth=frame.format.components[0].bits,
            is_full_range=frame.color_range == ColorRange.JPEG,
            luma_weights=LUMA_WEIGHTS.get(frame.colorspace, default_weights),
            transfer=frame.color_trc,
            primaries=primaries,
        )


class ColorConverter(Protocol):
    def convert_planes(self, planes: Sequence[Plane]) -> Sequence[Plane]:
        """Return 8-bit planes of the same sizes. The chroma planes are half the luma's size."""


@lru_cache(maxsize=8)
def get_color_converter(color: ColorFormat) -> ColorConverter:
    """Return the cheapest converter that is correct for `color`."""
    to_samples = build_rgb_to_yuv_matrix(color.luma_weights, color.bit_depth, color.is_full_range)
    to_rgb = np.linalg.inv(to_samples)
    if color.transfer in HDR_CURVES or color.primaries in WIDE_GAMUTS:
        return _ToneMappingConverter(color, to_rgb)
    if color.luma_weights != BT709_LUMA_WEIGHTS:
        return _MatrixConverter(RGB_TO_YUV @ to_rgb)
    return _RangeConverter(RGB_TO_YUV @ to_rgb)


class _RangeConverter:
    """Rescales each plane on its own."""

    def __init__(self, matrix: Matrix) -> None:
        self._matrix = matrix
        self._is_identity = np.allclose(matrix, np.eye(4))

    def convert_planes(self, planes: Sequence[Plane]) -> Sequence[Plane]:
        if self._is_identity:
            return planes
        return [
            cv2.convertScaleAbs(plane, alpha=self._matrix[row, row], beta=self._matrix[row, 3])
            for row, plane in enumerate(planes)
        ]


class _MatrixConverter:
    """Changes the luma weights. The new chroma does not depend on the old luma."""

    def __init__(self, matrix: Matrix) -> None:
        self._matrix = matrix

    def convert_planes(self, planes: Sequence[Plane]) -> Sequence[Plane]:
        luma, u, v = planes
        luma_offset, new_u, new_v = (
            cv2.addWeighted(u, row[1], v, row[2], row[3], dtype=depth)
            for row, depth in zip(self._matrix[:3], (cv2.CV_32F, cv2.CV_8U, cv2.CV_8U), strict=True)
        )
        luma_offset = cv2.resize(luma_offset, luma.shape[::-1])
        new_luma = cv2.addWeighted(luma, self._matrix[0, 0], luma_offset, 1, 0, dtype=cv2.CV_8U)
        return new_luma, new_u, new_v


class _ToneMappingConverter:
    """Maps colors at chroma resolution, a quarter of the work, and then restores luma detail.

    Full-resolution luma passes through the curve for neutral gray. The difference that color makes
    to luma is taken from the mapped half-resolution image, and added.
    """

    # That difference is signed, and stored in 8 bits around this value.
    _ZERO_OFFSET = 128
    # Luma rows converted at a time, so that the intermediate arrays stay in the CPU's cache.
    _STRIP_HEIGHT = 128

    def __init__(self, color: ColorFormat, to_rgb: Matrix) -> None:
        self._mapper = ToneMapper(color.transfer, color.primaries)
        self._to_rgb = TABLE_MAXIMUM * to_rgb[:3]
        ramp = np.arange(256 if color.bit_depth == 8 else 65536, dtype=np.uint16)[np.newaxis]
        neutral = np.full_like(ramp, 1 << (color.bit_depth - 1))
        self._gray_table = self._map_samples([ramp, neutral, neutral])[0]

    def _map_samples(self, planes: Sequence[Plane]) -> Sequence[Plane]:
        samples = cv2.merge(planes).astype(np.uint16, copy=False)
        rgb = self._mapper.map_colors(cv2.transform(samples, self._to_rgb))
        return cv2.split(cv2.convertScaleAbs(cv2.transform(rgb, RGB_TO_YUV[:3])))

    def convert_planes(self, planes: Sequence[Plane]) -> Sequence[Plane]:
        converted = [np.empty(plane.shape, np.uint8) for plane in planes]
        for top in range(0, len(planes[0]), self._STRIP_HEIGHT):
            bottom = top + self._STRIP_HEIGHT
            strips = [slice(top // step, bottom // step) for step in (1, 2, 2)]
            luma, u, v = (plane[strip] for plane, strip in zip(planes, strips, strict=True))
            results = self._convert_strip(luma, u, v)
            for plane, strip, result in zip(converted, strips, results, strict=True):
                plane[strip] = result
        return converted

    def _convert_strip(self, luma: Plane, u: Plane, v: Plane) -> Sequence[Plane]:
        half_luma = cv2.resize(luma, u.shape[::-1], interpolation=cv2.INTER_AREA)
        mapped_luma, new_u, new_v = self._map_samples([half_luma, u, v])
        half_gray = cv2.LUT(half_luma, self._gray_table)
        offset = cv2.addWeighted(mapped_luma, 1, half_gray, -1, self._ZERO_OFFSET)
        offset = cv2.resize(offset, luma.shape[::-1])
        gray = cv2.LUT(luma, self._gray_table)
        return cv2.addWeighted(gray, 1, offset, 1, -self._ZERO_OFFSET), new_u, new_v
