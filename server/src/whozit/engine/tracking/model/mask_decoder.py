"""The prompt encoder and mask decoder.

Inputs  embedding, medium_features, fine_features   from the image encoder or memory attention
        points        [points, 2]   x, y in 0-1
        labels        int64 [points]   values of PointLabel
        is_prompted   [1]   1 adds the no-memory embedding; 0 follows memory attention
Outputs logits        [4, grid * 4, grid * 4]   the single-mask output, then three candidates
        scores        [4]   predicted intersection over union
        object_score  [1]   logit of the subject being visible
        pointers      [4, 256]   the subject's appearance, for memory attention
"""

import numpy as np
import onnx_ir as ir

from whozit.engine.tracking.model.builder import GraphBuilder, scale_affine
from whozit.engine.tracking.model.positions import list_cell_coordinates

DECODER = "sam_mask_decoder"
PROMPT = "sam_prompt_encoder"
HEAD_COUNT = 8
MASK_COUNT = 4


def build_mask_decoder(graph: GraphBuilder, grid_size: int) -> ir.Model:
    cell_count = grid_size**2
    cells = graph.add_input("embedding", [cell_count, 256])
    medium = graph.add_input("medium_features", [cell_count, 4, 64])
    fine = graph.add_input("fine_features", [cell_count, 4, 4, 32])
    prompt = _encode_prompt(graph)
    is_prompted = graph.add_input("is_prompted", [1])
    offset = graph.add_node("Mul", is_prompted, graph.weights["no_mem_embed"][0])
    cells = graph.add(cells, graph.add(offset, graph.weights[f"{PROMPT}.no_mask_embed.weight"]))
    centers = list_cell_coordinates((np.arange(grid_size) + 0.5) / grid_size)
    cell_positions = _encode_coordinates(graph, graph.add_constant(centers))

    tokens, cells = _apply_transformer(graph, prompt, cells, cell_positions)

    pixels = graph.add(_upscale(graph, cells, 0, 64), medium)
    pixels = graph.normalize(pixels, f"{DECODER}.output_upscaling.1", 1e-6)
    pixels = _upscale(graph, graph.add_node("Gelu", pixels), 3, 32)
    pixels = graph.add_node("Gelu", graph.add(pixels, graph.reshape(fine, -1, 4, 32)))
    kernels = [
        graph.apply_perceptron(
            graph.slice(tokens, 0, 2 + index, 3 + index),
            f"{DECODER}.output_hypernetworks_mlps.{index}",
            3,
        )
        for index in range(MASK_COUNT)
    ]
    kernel = graph.add_node("Concat", *kernels, axis=0)
    logits = graph.add_node("Gemm", kernel, graph.reshape(pixels, -1, 32), transB=1)
    logits = graph.reshape(logits, MASK_COUNT, grid_size, grid_size, 2, 2, 2, 2)
    logits = graph.transpose(logits, 0, 1, 3, 5, 2, 4, 6)

    object_token, score_token = graph.slice(tokens, 0, 0, 1), graph.slice(tokens, 0, 1, 2)
    scores = graph.apply_perceptron(score_token, f"{DECODER}.iou_prediction_head", 3)
    object_score = graph.apply_perceptron(object_token, f"{DECODER}.pred_obj_score_head", 3)
    return graph.build_model(
        logits=graph.reshape(logits, MASK_COUNT, grid_size * 4, grid_size * 4),
        scores=graph.reshape(graph.add_node("Sigmoid", scores), MASK_COUNT),
        object_score=graph.reshape(object_score, 1),
        pointers=graph.apply_perceptron(graph.slice(tokens, 0, 2, 6), "obj_ptr_proj", 3),
    )


def _encode_coordinates(graph: GraphBuilder, coordinates: ir.Value) -> ir.Value:
    """[points, 2] -> [points, 256] random Fourier features."""
    matrix = 2 * np.pi * graph.weights[f"{PROMPT}.pe_layer.positional_encoding_gaussian_matrix"]
    angles = graph.apply_affine(coordinates, (2 * matrix.T, -matrix.sum(axis=0)))
    return graph.add_node(
        "Concat", graph.add_node("Sin", angles), graph.add_node("Cos", angles), axis=1
    )


def _encode_prompt(graph: GraphBuilder) -> ir.Value:
    """Return [6 + points + 1, 256]: the output tokens, the points and a padding point."""
    points = graph.add_input("points", ["points", 2])
    labels = graph.add_input("labels", ["points"], ir.DataType.INT64)
    padding = graph.weights[f"{PROMPT}.not_a_point_embed.weight"]
    label_table = [graph.weights[f"{PROMPT}.point_embeddings.{index}.weight"] for index in range(4)]
    has_position = graph.add_node("Gather", np.array([[1.0], [1], [1], [1], [0]]), labels)
    encoded = graph.add(
        graph.add_node("Mul", _encode_coordinates(graph, points), has_position),
        graph.add_node("Gather", np.concatenate([*label_table, padding]), labels),
    )
    output_tokens = [
        graph.weights[f"{DECODER}.{name}.weight"]
        for name in ("obj_score_token", "iou_token", "mask_tokens")
    ]
    return graph.add_node("Concat", np.concatenate(output_tokens), encoded, padding, axis=0)


def _apply_transformer(
    graph: GraphBuilder, prompt: ir.Value, cells: ir.Value, cell_positions: ir.Value
) -> tuple[ir.Value, ir.Value]:
    """Let the prompt tokens and the image cells attend to each other."""
    tokens = prompt
    for layer_index in range(2):
        name = f"{DECODER}.transformer.layers.{layer_index}"
        if layer_index == 0:
            tokens = _attend(graph, f"{name}.self_attn", tokens, tokens, tokens)
        else:
            queries = graph.add(tokens, prompt)
            update = _attend(graph, f"{name}.self_attn", queries, queries, tokens)
            tokens = graph.add(tokens, update)
        tokens = graph.normalize(tokens, f"{name}.norm1")
        keys = graph.add(cells, cell_positions)
        queries = graph.add(tokens, prompt)
        update = _attend(graph, f"{name}.cross_attn_token_to_image", queries, keys, cells)
        tokens = graph.normalize(graph.add(tokens, update), f"{name}.norm2")
        update = graph.apply_perceptron(tokens, f"{name}.mlp", 2)
        tokens = graph.normalize(graph.add(tokens, update), f"{name}.norm3")
        queries = graph.add(tokens, prompt)
        update = _attend(graph, f"{name}.cross_attn_image_to_token", keys, queries, tokens)
        cells = graph.normalize(graph.add(cells, update), f"{name}.norm4")
    name = f"{DECODER}.transformer"
    queries, keys = graph.add(tokens, prompt), graph.add(cells, cell_positions)
    update = _attend(graph, f"{name}.final_attn_token_to_image", queries, keys, cells)
    return graph.normalize(graph.add(tokens, update), f"{name}.norm_final_attn"), cells


def _attend(
    graph: GraphBuilder, name: str, queries: ir.Value, keys: ir.Value, values: ir.Value
) -> ir.Value:
    query_affine = graph.get_affine(f"{name}.q_proj")
    head_size = len(query_affine[1]) // HEAD_COUNT

    def split_heads(value: ir.Value, *axes: int) -> ir.Value:
        return graph.transpose(graph.reshape(value, -1, HEAD_COUNT, head_size), *axes)

    queries = graph.apply_affine(queries, scale_affine(query_affine, head_size**-0.5))
    heads = graph.attend(
        split_heads(queries, 1, 0, 2),
        split_heads(graph.apply_linear(keys, f"{name}.k_proj"), 1, 2, 0),
        split_heads(graph.apply_linear(values, f"{name}.v_proj"), 1, 0, 2),
    )
    merged = graph.reshape(graph.transpose(heads, 1, 0, 2), -1, HEAD_COUNT * head_size)
    return graph.apply_linear(merged, f"{name}.out_proj")


def _upscale(graph: GraphBuilder, value: ir.Value, index: int, channel_count: int) -> ir.Value:
    """Apply a 2x2 transposed convolution as a matrix product: [..., inputs] -> [n, 4, channels]."""
    weight, bias = graph.get_affine(f"{DECODER}.output_upscaling.{index}")
    matrix = weight.transpose(2, 3, 1, 0).reshape(4 * channel_count, -1)
    return graph.reshape(
        graph.apply_affine(value, (matrix, np.tile(bias, 4))), -1, 4, channel_count
    )
