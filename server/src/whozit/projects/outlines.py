"""Outlines as JSON: the mask preview returns them, and a project stores the chosen one."""

from typing import Annotated

import numpy as np
from pydantic import AfterValidator, Field

from whozit.engine.outline import Outline

MAX_POLYGON_COUNT = 64
MAX_VERTEX_COUNT = 8192
MIN_COORDINATE = -0.25
MAX_COORDINATE = 1.25

Polygons = list[list[list[float]]]


def _check_vertex_count(polygons: Polygons) -> Polygons:
    vertex_count = sum(len(polygon) for polygon in polygons)
    if vertex_count > MAX_VERTEX_COUNT:
        raise ValueError(f"outline has {vertex_count} vertices; the limit is {MAX_VERTEX_COUNT}")
    return polygons


_Coordinate = Annotated[float, Field(strict=True, ge=MIN_COORDINATE, le=MAX_COORDINATE)]
_Vertex = Annotated[list[_Coordinate], Field(min_length=2, max_length=2)]
_Polygon = Annotated[list[_Vertex], Field(min_length=3, max_length=MAX_VERTEX_COUNT)]
OutlineField = Annotated[
    list[_Polygon],
    Field(
        min_length=1,
        max_length=MAX_POLYGON_COUNT,
        description="Closed polygons of [x, y], 0-1 in the upright frame; even-odd fill rule.",
    ),
    AfterValidator(_check_vertex_count),
]


def parse_outline(polygons: Polygons) -> Outline:
    return Outline([np.array(polygon, np.float32) for polygon in polygons])


def serialize_outline(outline: Outline) -> Polygons:
    """Return the most detailed polygons, thinned evenly if they exceed `MAX_VERTEX_COUNT`."""
    polygons = sorted(outline.polygons, key=len, reverse=True)[:MAX_POLYGON_COUNT]
    vertex_count = sum(len(polygon) for polygon in polygons)
    # Each polygon's share rounds up by at most one vertex.
    step = 1 + vertex_count // (MAX_VERTEX_COUNT - MAX_POLYGON_COUNT)
    thinned = [polygon[::step].astype(np.float64) for polygon in polygons]
    return [
        polygon.clip(MIN_COORDINATE, MAX_COORDINATE).round(4).tolist()
        for polygon in thinned
        if len(polygon) >= 3
    ]
