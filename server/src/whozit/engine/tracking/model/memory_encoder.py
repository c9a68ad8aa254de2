"""The memory encoder: fuses a frame with its mask, then compresses it with a perceiver.

Inputs  embedding  [grid * grid, 256]
        mask       [size, size]   probability of the subject, 0-1
Output  memory     [512, 64]      256 global tokens, then a 16x16 grid of spatial tokens
"""

import numpy as np
import onnx_ir as ir

from whozit.engine.tracking.model.builder import GraphBuilder, scale_affine
from whozit.engine.tracking.model.positions import compute_sine_positions

ENCODER = "memory_encoder"
PERCEIVER = "spatial_perceiver"
MEMORY_GRID_SIZE = 16
MEMORY_CHANNEL_COUNT = 64


def build_memory_encoder(graph: GraphBuilder, grid_size: int) -> ir.Model:
    size = grid_size * 16
    embedding = graph.add_input("embedding", [grid_size**2, 256])
    mask = graph.reshape(graph.add_input("mask", [size, size]), 1, 1, size, size)
    features = graph.add(
        graph.apply_linear(embedding, f"{ENCODER}.pix_feat_proj"), _encode_mask(graph, mask)
    )
    for index in range(2):
        features = _fuse(graph, features, f"{ENCODER}.fuser.layers.{index}", grid_size)
    features = graph.apply_linear(features, f"{ENCODER}.out_proj")

    global_tokens = _resample(
        graph,
        graph.add_constant(graph.weights[f"{PERCEIVER}.latents"][None]),
        graph.reshape(features, 1, -1, MEMORY_CHANNEL_COUNT),
        graph.add_constant(compute_sine_positions(grid_size, MEMORY_CHANNEL_COUNT)),
    )
    # Each spatial token attends to the cells that overlap its own part of the grid.
    starts = np.arange(MEMORY_GRID_SIZE) * grid_size // MEMORY_GRID_SIZE
    spans = starts[:, None] + np.arange(-(-grid_size // MEMORY_GRID_SIZE))
    cell_indexes = spans[:, None, :, None] * grid_size + spans[None, :, None, :]
    spatial_tokens = _resample(
        graph,
        graph.add_constant(graph.weights[f"{PERCEIVER}.latents_2d"][:, None]),
        graph.add_node("Gather", features, cell_indexes.reshape(MEMORY_GRID_SIZE**2, -1)),
    )
    return graph.build_model(memory=graph.add_node("Concat", global_tokens, spatial_tokens, axis=0))


def _encode_mask(graph: GraphBuilder, mask: ir.Value) -> ir.Value:
    """[1, 1, size, size] -> [cells, 256]."""
    name = f"{ENCODER}.mask_downsampler.encoder"
    features = graph.add(graph.add_node("Mul", mask, np.array(20.0)), np.array(-10.0))
    for index in range(0, 12, 3):
        features = graph.apply_convolution(features, graph.get_affine(f"{name}.{index}"), stride=2)
        features = graph.transpose(features, 0, 2, 3, 1)
        features = graph.add_node("Gelu", graph.normalize(features, f"{name}.{index + 1}", 1e-6))
        features = graph.transpose(features, 0, 3, 1, 2)
    return graph.apply_linear(graph.convert_to_tokens(features, 256), f"{name}.12")


def _fuse(graph: GraphBuilder, features: ir.Value, name: str, grid_size: int) -> ir.Value:
    """Apply one ConvNeXt block."""
    update = graph.apply_convolution(
        graph.convert_to_map(features, grid_size),
        graph.get_affine(f"{name}.dwconv"),
        depthwise=True,
    )
    update = graph.normalize(graph.convert_to_tokens(update, 256), f"{name}.norm", 1e-6)
    update = graph.apply_bulk_affine(update, graph.get_affine(f"{name}.pwconv1"))
    update = graph.add_node("Gelu", update)
    update = graph.apply_bulk_affine(update, graph.get_affine(f"{name}.pwconv2"))
    return graph.add(features, graph.add_node("Mul", update, graph.weights[f"{name}.gamma"]))


def _resample(
    graph: GraphBuilder, latents: ir.Value, features: ir.Value, positions: ir.Value | None = None
) -> ir.Value:
    """[groups, latents, 64] attending to [groups, cells, 64] -> [256, 64]."""
    for index in range(2):
        name = f"{PERCEIVER}.layers.{index}"
        queries = graph.normalize(latents, f"{name}.attn.norm_latents")
        context = graph.normalize(features, f"{name}.attn.norm_x")
        latents = graph.add(latents, _attend(graph, f"{name}.attn", queries, context, positions))
        latents = _feed_forward(graph, latents, f"{name}.ff")
        queries = graph.normalize(latents, f"{name}.self_attn.norm")
        latents = graph.add(latents, _attend(graph, f"{name}.self_attn", queries, queries, None))
        latents = _feed_forward(graph, latents, f"{name}.self_ff")
    return graph.reshape(graph.normalize(latents, f"{PERCEIVER}.norm"), -1, MEMORY_CHANNEL_COUNT)


def _attend(
    graph: GraphBuilder, name: str, queries: ir.Value, context: ir.Value, positions: ir.Value | None
) -> ir.Value:
    query_affine = scale_affine(graph.get_affine(f"{name}.to_q"), MEMORY_CHANNEL_COUNT**-0.5)
    projected = graph.apply_linear(context, f"{name}.to_kv")
    keys = graph.slice(projected, 2, 0, MEMORY_CHANNEL_COUNT)
    values = graph.slice(projected, 2, MEMORY_CHANNEL_COUNT, 2 * MEMORY_CHANNEL_COUNT)
    if positions is not None:
        keys, values = graph.add(keys, positions), graph.add(values, positions)
    queries = graph.apply_affine(queries, query_affine)
    attended = graph.attend(queries, graph.transpose(keys, 0, 2, 1), values)
    return graph.apply_linear(attended, f"{name}.to_out")


def _feed_forward(graph: GraphBuilder, latents: ir.Value, name: str) -> ir.Value:
    hidden = graph.apply_linear(graph.normalize(latents, f"{name}.0"), f"{name}.1")
    return graph.add(latents, graph.apply_linear(graph.add_node("Gelu", hidden), f"{name}.3"))
