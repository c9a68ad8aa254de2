"""Writes the ONNX files."""

import os
from collections.abc import Iterable
from pathlib import Path

import onnx_ir as ir

from whozit.engine.tracking.model.builder import GraphBuilder
from whozit.engine.tracking.model.checkpoint import read_checkpoint
from whozit.engine.tracking.model.image_encoder import build_image_encoder
from whozit.engine.tracking.model.mask_decoder import build_mask_decoder
from whozit.engine.tracking.model.memory_attention import build_memory_attention
from whozit.engine.tracking.model.memory_encoder import build_memory_encoder
from whozit.engine.tracking.model.variants import Graph, Variant

GRAPH_BUILDERS = {
    Graph.IMAGE_ENCODER: build_image_encoder,
    Graph.MASK_DECODER: build_mask_decoder,
    Graph.MEMORY_ENCODER: build_memory_encoder,
    Graph.MEMORY_ATTENTION: build_memory_attention,
}


def export_graphs(
    checkpoint_path: Path, model_directory: Path, variants: Iterable[Variant]
) -> None:
    """Write each graph atomically, so that another process never loads a partial file."""
    weights = read_checkpoint(checkpoint_path)
    for variant in variants:
        for graph, build_graph in GRAPH_BUILDERS.items():
            model = build_graph(GraphBuilder(weights, variant.quantized), variant.input_size // 16)
            path = variant.get_graph_path(model_directory, graph)
            partial_path = path.with_name(f"{os.getpid()}-{path.name}")
            ir.save(model, partial_path)
            partial_path.replace(path)
