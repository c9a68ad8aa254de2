"""Memory attention: conditions a frame's embedding on earlier frames of the subject.

Inputs  embedding    [grid * grid, 256]
        memories     [memories, 512, 64]
        slots        int64 [memories]   0 for the latest memory, up to 5; 6 for the prompted frame
        pointers     [pointers, 256]
Output  conditioned  [grid * grid, 256]
"""

import numpy as np
import onnx_ir as ir

from whozit.engine.tracking.model.builder import (
    Affine,
    Array,
    GraphBuilder,
    compose_affines,
    scale_affine,
)
from whozit.engine.tracking.model.memory_encoder import MEMORY_CHANNEL_COUNT, MEMORY_GRID_SIZE
from whozit.engine.tracking.model.positions import compute_rotary_angles, compute_sine_positions

CHANNEL_COUNT = 256
TRAINED_GRID_SIZE = 64
GLOBAL_TOKEN_COUNT = 256
QUERY_SCALE = CHANNEL_COUNT**-0.5


def build_memory_attention(graph: GraphBuilder, grid_size: int) -> ir.Model:
    cells = graph.add_input("embedding", [grid_size**2, CHANNEL_COUNT])
    global_keys, spatial_keys, values = _arrange_memories(graph)
    cells = graph.add(cells, 0.1 * compute_sine_positions(grid_size, CHANNEL_COUNT))
    for index in range(2):
        name = f"memory_attention.layers.{index}"
        normalized = graph.normalize(cells, f"{name}.norm1")
        cells = graph.add(
            cells, _attend_to_frame(graph, f"{name}.self_attn", normalized, grid_size)
        )

        normalized = graph.normalize(cells, f"{name}.norm2")
        cross_name = f"{name}.cross_attn_image"
        scores = _score_memories(
            graph, cross_name, normalized, global_keys, spatial_keys, grid_size
        )
        # Attention weights sum to 1, so the 64-channel values can be projected afterwards.
        update = graph.add_node("MatMul", graph.add_node("Softmax", scores), values)
        cells = graph.add(cells, graph.apply_affine(update, _get_value_affine(graph, cross_name)))

        hidden = graph.normalize(cells, f"{name}.norm3")
        hidden = graph.apply_bulk_affine(hidden, graph.get_affine(f"{name}.linear1"))
        hidden = graph.add_node("Relu", hidden)
        update = graph.apply_bulk_affine(hidden, graph.get_affine(f"{name}.linear2"))
        cells = graph.add(cells, update)
    return graph.build_model(conditioned=graph.normalize(cells, "memory_attention.norm"))


def _arrange_memories(graph: GraphBuilder) -> tuple[ir.Value, ir.Value, ir.Value]:
    """Return global keys [n, 64], spatial keys [memories, 256, 64], and the values of both."""
    memories = graph.add_input("memories", ["memories", 512, MEMORY_CHANNEL_COUNT])
    slots = graph.add_input("slots", ["memories"], ir.DataType.INT64)
    pointers = graph.add_input("pointers", ["pointers", CHANNEL_COUNT])

    def concatenate_tokens(*parts: ir.Value) -> ir.Value:
        rows = [graph.reshape(part, -1, MEMORY_CHANNEL_COUNT) for part in parts]
        return graph.add_node("Concat", *rows, axis=0)

    global_tokens = graph.slice(memories, 1, 0, GLOBAL_TOKEN_COUNT)
    spatial_tokens = graph.slice(memories, 1, GLOBAL_TOKEN_COUNT, 512)
    slot_encodings = graph.add_node("Gather", graph.weights["maskmem_tpos_enc"][:, 0], slots)
    positions = compute_sine_positions(MEMORY_GRID_SIZE, MEMORY_CHANNEL_COUNT)
    return (
        concatenate_tokens(graph.add(global_tokens, slot_encodings), pointers),
        graph.add(graph.add(spatial_tokens, slot_encodings), positions),
        concatenate_tokens(global_tokens, pointers, spatial_tokens),
    )


def _attend_to_frame(graph: GraphBuilder, name: str, cells: ir.Value, grid_size: int) -> ir.Value:
    positions = np.arange(grid_size)
    queries = graph.apply_bulk_affine(cells, _get_query_affine(graph, name))
    keys = graph.apply_bulk_affine(cells, _get_rotary_affine(graph, f"{name}.k_proj"))
    return graph.attend(
        _rotate(graph, queries, positions),
        graph.transpose(_rotate(graph, keys, positions), 1, 0),
        graph.apply_bulk_affine(cells, _get_value_affine(graph, name)),
    )


def _score_memories(
    graph: GraphBuilder,
    name: str,
    cells: ir.Value,
    global_keys: ir.Value,
    spatial_keys: ir.Value,
    grid_size: int,
) -> ir.Value:
    """Return [cells, tokens] attention scores, in the order of the values."""
    # The keys' grid is fixed, so queries keep the positions they have at the trained input size.
    positions = (np.arange(grid_size) + 0.5) * TRAINED_GRID_SIZE / grid_size - 0.5
    queries = graph.apply_bulk_affine(cells, _get_query_affine(graph, name))
    queries = _rotate(graph, queries, positions)
    key_weight, key_bias = _get_rotary_affine(graph, f"{name}.k_proj")

    # Global keys are not rotated, so the queries can be projected down to their 64 channels.
    narrow_queries = graph.add_node("MatMul", queries, key_weight)
    bias_scores = graph.add_node("MatMul", queries, key_bias[:, None])
    global_scores = graph.add_node("Gemm", narrow_queries, global_keys, bias_scores, transB=1)

    keys = graph.apply_affine(spatial_keys, (key_weight, key_bias))
    keys = graph.reshape(_rotate(graph, keys, np.arange(MEMORY_GRID_SIZE)), -1, CHANNEL_COUNT)
    spatial_scores = graph.add_node("Gemm", queries, keys, transB=1)
    return graph.add_node("Concat", global_scores, spatial_scores, axis=1)


def _get_rotary_affine(graph: GraphBuilder, name: str) -> Affine:
    """Return a projection whose outputs are ordered as all real parts, then all imaginary parts."""
    weight, bias = graph.get_affine(name)
    order = np.arange(CHANNEL_COUNT).reshape(-1, 2).T.ravel()
    return weight[order], bias[order]


def _get_query_affine(graph: GraphBuilder, name: str) -> Affine:
    return scale_affine(_get_rotary_affine(graph, f"{name}.q_proj"), QUERY_SCALE)


def _get_value_affine(graph: GraphBuilder, name: str) -> Affine:
    return compose_affines(graph.get_affine(f"{name}.v_proj"), graph.get_affine(f"{name}.out_proj"))


def _rotate(graph: GraphBuilder, value: ir.Value, axis_positions: Array) -> ir.Value:
    """Apply the rotary position encoding to [..., cells, 256]."""
    angles = compute_rotary_angles(axis_positions, CHANNEL_COUNT)
    real = graph.slice(value, -1, 0, CHANNEL_COUNT // 2)
    imaginary = graph.slice(value, -1, CHANNEL_COUNT // 2, CHANNEL_COUNT)
    swapped = graph.add_node("Concat", imaginary, real, axis=-1)
    return graph.add(
        graph.add_node("Mul", value, np.tile(np.cos(angles), 2)),
        graph.add_node("Mul", swapped, np.hstack([-np.sin(angles), np.sin(angles)])),
    )
