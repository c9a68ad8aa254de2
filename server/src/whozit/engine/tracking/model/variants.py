"""The input sizes and precisions at which the graphs are built."""

from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path

# Increase this when a graph changes, so that prepared files are rebuilt.
GRAPH_REVISION = 1


class Graph(StrEnum):
    IMAGE_ENCODER = "image_encoder"
    MASK_DECODER = "mask_decoder"
    MEMORY_ENCODER = "memory_encoder"
    MEMORY_ATTENTION = "memory_attention"


@dataclass(frozen=True)
class Variant:
    input_size: int
    quantized: bool = False

    def get_graph_path(self, model_directory: Path, graph: Graph) -> Path:
        precision = "int8" if self.quantized else "float32"
        return model_directory / f"{graph}-{self.input_size}-{precision}-r{GRAPH_REVISION}.onnx"


FULL_VARIANT = Variant(1024)
TRACKING_VARIANT = Variant(512, quantized=True)
