"""Transfer curves, gamut conversion and the HDR-to-SDR tone curve, as lookup tables."""

from collections.abc import Callable
from functools import reduce

import cv2
import numpy as np
from av.video.reformatter import ColorPrimaries, ColorTrc
from numpy.typing import NDArray

from whozit.engine.video.picture import Matrix, Plane

Values = NDArray[np.float64]

TABLE_MAXIMUM = 65535
DISPLAY_GAMMA = 2.4
# ITU-R BT.2408: the luminance of diffuse white in HDR, which corresponds to white in SDR.
REFERENCE_WHITE_NITS = 203
HLG_PEAK_NITS = 1000
HLG_SYSTEM_GAMMA = 1.2
PQ_PEAK_NITS = 10000
# Light below this fraction of reference white is unchanged; brighter light is compressed.
KNEE = 0.35
# Light of this luminance or more becomes SDR white.
WHITE_POINT_NITS = 1000

# The x, y chromaticities of red, green and blue. All three gamuts have the D65 white point.
BT709_GAMUT = ((0.64, 0.33), (0.30, 0.60), (0.15, 0.06))
WIDE_GAMUTS: dict[int, tuple[tuple[float, float], ...]] = {
    ColorPrimaries.BT2020: ((0.708, 0.292), (0.170, 0.797), (0.131, 0.046)),
    ColorPrimaries.SMPTE432: ((0.680, 0.320), (0.265, 0.690), (0.150, 0.060)),
}
D65_XYZ = (0.95046, 1.0, 1.08906)


def _decode_hlg(signal: Values) -> Values:
    """Return scene light in 0-1 (ITU-R BT.2100, table 5)."""
    highlights = (np.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12
    return np.where(signal <= 0.5, signal**2 / 3, highlights)


def _decode_pq(signal: Values) -> Values:
    """Return display light in 0-1 (ITU-R BT.2100, table 4)."""
    power = signal ** (1 / 78.84375)
    return (np.maximum(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power)) ** (16384 / 2610)


def _compress_highlights(nits: Values) -> Values:
    """Return SDR display light: linear up to KNEE, then a Reinhard shoulder that ends at 1."""
    light = np.minimum(nits, WHITE_POINT_NITS) / REFERENCE_WHITE_NITS
    curvature = 1 / (1 - KNEE) - 1 / (WHITE_POINT_NITS / REFERENCE_WHITE_NITS - KNEE)
    excess = np.maximum(light - KNEE, 0)
    return np.minimum(light, KNEE) + excess / (1 + curvature * excess)


Curve = Callable[[Values], Values]

# For each transfer: signal to linear light, and linear light to SDR display light.
HDR_CURVES: dict[int, tuple[Curve, Curve]] = {
    ColorTrc.ARIB_STD_B67: (
        _decode_hlg,
        lambda light: _compress_highlights(HLG_PEAK_NITS * light**HLG_SYSTEM_GAMMA),
    ),
    ColorTrc.SMPTE2084: (_decode_pq, lambda light: _compress_highlights(PQ_PEAK_NITS * light)),
}
SDR_CURVES: tuple[Curve, Curve] = (lambda signal: signal**DISPLAY_GAMMA, lambda light: light)


def _build_rgb_to_xyz_matrix(gamut: tuple[tuple[float, float], ...]) -> Matrix:
    primaries = np.array([(x, y, 1 - x - y) for x, y in gamut]).T
    return np.asarray(primaries * np.linalg.solve(primaries, D65_XYZ))


class ToneMapper:
    """Converts 16-bit R'G'B' of any transfer and gamut to BT.709 R'G'B' in 0-1.

    The tone curve sets one gain per pixel, from its brightest channel. Applying it to each channel
    would shift hues and bleach bright colors such as the sky's.
    """

    def __init__(self, transfer: int, primaries: int) -> None:
        decode_signal, map_to_display = HDR_CURVES.get(transfer, SDR_CURVES)
        ramp = np.linspace(0, 1, TABLE_MAXIMUM + 1)
        # Linear light is scaled so that its square root, which keeps the shadows precise, is the
        # index into the other two tables.
        self._linear_table = (decode_signal(ramp) * TABLE_MAXIMUM**2).astype(np.float32)
        light = np.maximum(ramp**2, np.finfo(np.float64).tiny)
        self._gamma_table = (light ** (1 / DISPLAY_GAMMA)).astype(np.float32)
        gain = (map_to_display(light) / light) ** (1 / DISPLAY_GAMMA)
        self._gain_table = gain.astype(np.float32)
        self._gamut_matrix = np.linalg.solve(
            _build_rgb_to_xyz_matrix(BT709_GAMUT),
            _build_rgb_to_xyz_matrix(WIDE_GAMUTS.get(primaries, BT709_GAMUT)),
        )

    def map_colors(self, rgb: Plane) -> Plane:
        light = cv2.transform(cv2.LUT(rgb, self._linear_table), self._gamut_matrix)
        np.clip(light, 0, TABLE_MAXIMUM**2, out=light)
        indices = cv2.sqrt(light, light).astype(np.uint16)
        gain = cv2.LUT(reduce(cv2.max, cv2.split(indices)), self._gain_table)
        signal = cv2.LUT(indices, self._gamma_table, light)
        return cv2.multiply(signal, cv2.cvtColor(gain, cv2.COLOR_GRAY2RGB), signal)
