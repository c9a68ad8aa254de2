"""The fixed position encodings of a square grid, in row-major cell order."""

import numpy as np

from whozit.engine.tracking.model.builder import Array

FREQUENCY_BASE = 10000.0


def list_cell_coordinates(axis_positions: Array) -> Array:
    """Return [cells, 2]: x, y of every cell of a grid with `axis_positions` on both axes."""
    return np.stack(np.meshgrid(axis_positions, axis_positions), axis=-1).reshape(-1, 2)


def compute_sine_positions(grid_size: int, channel_count: int) -> Array:
    """Return [cells, channels]: interleaved sines and cosines of y, then of x."""
    coordinates = list_cell_coordinates(np.arange(1, grid_size + 1) / grid_size * 2 * np.pi)
    angles = coordinates[:, ::-1, None] * _list_frequencies(channel_count // 4)
    return np.stack([np.sin(angles), np.cos(angles)], axis=-1).reshape(-1, channel_count)


def compute_rotary_angles(axis_positions: Array, channel_count: int) -> Array:
    """Return [cells, channels / 2]: the rotation of each channel pair, by x and then by y."""
    angles = list_cell_coordinates(axis_positions)[..., None] * _list_frequencies(
        channel_count // 4
    )
    return angles.reshape(-1, channel_count // 2)


def _list_frequencies(count: int) -> Array:
    return np.power(FREQUENCY_BASE, -np.arange(count) / count)
