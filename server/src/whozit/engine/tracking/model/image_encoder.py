"""The image encoder: a RepViT-M1 trunk and a feature pyramid. `grid` is the input size / 16.

Input   image            uint8 [size, size, 3], RGB
Outputs embedding        [grid * grid, 256]
        medium_features  [grid * grid, 4, 64]      each cell's 2x2 block at stride 8
        fine_features    [grid * grid, 4, 4, 32]   each of those blocks' 2x2 block at stride 4
"""

import numpy as np
import onnx_ir as ir

from whozit.engine.tracking.model.builder import Affine, GraphBuilder, compose_affines

TRUNK = "image_encoder.trunk.body"
STAGE_BLOCK_COUNTS = (2, 2, 14, 2)
IMAGENET_MEAN = np.array([0.485, 0.456, 0.406]).reshape(3, 1, 1)
IMAGENET_DEVIATION = np.array([0.229, 0.224, 0.225]).reshape(3, 1, 1)
BATCH_NORM_EPSILON = 1e-5


def build_image_encoder(graph: GraphBuilder, grid_size: int) -> ir.Model:
    size = grid_size * 16
    image = graph.add_input("image", [size, size, 3], ir.DataType.UINT8)
    features = graph.reshape(graph.transpose(image, 2, 0, 1), 1, 3, size, size)
    features = graph.add_node("Cast", features, to=ir.DataType.FLOAT)
    features = graph.add_node("Mul", features, 1 / (255 * IMAGENET_DEVIATION))
    features = graph.add(features, -IMAGENET_MEAN / IMAGENET_DEVIATION)
    features = graph.apply_convolution(features, _fold(graph, f"{TRUNK}.stem.conv1"), stride=2)
    features = graph.add_node("Gelu", features)
    features = graph.apply_convolution(features, _fold(graph, f"{TRUNK}.stem.conv2"), stride=2)

    stages = []
    for stage_index, block_count in enumerate(STAGE_BLOCK_COUNTS):
        name = f"{TRUNK}.stages_{stage_index}"
        if stage_index > 0:
            features = _downsample(graph, features, f"{name}.downsample")
        for block_index in range(block_count):
            features = _apply_block(graph, features, f"{name}.blocks.{block_index}")
        stages.append(features)

    laterals = [
        graph.get_affine(f"image_encoder.neck.convs.{3 - level}.conv") for level in range(4)
    ]
    coarse = graph.apply_convolution(stages[3], laterals[3])
    coarse = graph.add_node("Resize", coarse, None, np.array([1.0, 1, 2, 2]), mode="nearest")
    embedding = graph.add(graph.apply_convolution(stages[2], laterals[2]), coarse)

    medium = graph.apply_convolution(
        stages[1], compose_affines(laterals[1], graph.get_affine("sam_mask_decoder.conv_s1"))
    )
    medium = graph.transpose(graph.reshape(medium, 64, grid_size, 2, grid_size, 2), 1, 3, 2, 4, 0)
    fine = graph.apply_convolution(
        stages[0], compose_affines(laterals[0], graph.get_affine("sam_mask_decoder.conv_s0"))
    )
    fine = graph.reshape(fine, 32, grid_size, 2, 2, grid_size, 2, 2)
    fine = graph.transpose(fine, 1, 4, 2, 5, 3, 6, 0)
    return graph.build_model(
        embedding=graph.convert_to_tokens(embedding, 256),
        medium_features=graph.reshape(medium, -1, 4, 64),
        fine_features=graph.reshape(fine, -1, 4, 4, 32),
    )


def _fold(graph: GraphBuilder, name: str) -> Affine:
    """Return a convolution with its batch normalization folded in."""
    gain, offset = graph.get_affine(f"{name}.bn")
    gain = gain / np.sqrt(graph.weights[f"{name}.bn.running_var"] + BATCH_NORM_EPSILON)
    weight = graph.weights[f"{name}.c.weight"] * gain[:, None, None, None]
    return weight, offset - graph.weights[f"{name}.bn.running_mean"] * gain


def _apply_block(graph: GraphBuilder, features: ir.Value, name: str) -> ir.Value:
    # The 3x3, 1x1 and identity branches of the token mixer sum to one 3x3 kernel.
    kernel, bias = _fold(graph, f"{name}.token_mixer.conv")
    center, center_bias = _fold(graph, f"{name}.token_mixer.conv1")
    kernel[:, :, 1:2, 1:2] += center + 1
    features = graph.apply_convolution(features, (kernel, bias + center_bias), depthwise=True)
    if f"{name}.se.fc1.weight" in graph.weights:
        gate = graph.add_node("GlobalAveragePool", features)
        gate = graph.apply_convolution(gate, graph.get_affine(f"{name}.se.fc1"))
        gate = graph.add_node("Relu", gate)
        gate = graph.apply_convolution(gate, graph.get_affine(f"{name}.se.fc2"))
        features = graph.add_node("Mul", features, graph.add_node("Sigmoid", gate))
    return _mix_channels(graph, features, f"{name}.channel_mixer")


def _mix_channels(graph: GraphBuilder, features: ir.Value, name: str) -> ir.Value:
    hidden = graph.apply_convolution(features, _fold(graph, f"{name}.conv1"))
    hidden = graph.add_node("Gelu", hidden)
    return graph.add(features, graph.apply_convolution(hidden, _fold(graph, f"{name}.conv2")))


def _downsample(graph: GraphBuilder, features: ir.Value, name: str) -> ir.Value:
    features = _apply_block(graph, features, f"{name}.pre_block")
    spatial = _fold(graph, f"{name}.spatial_downsample")
    features = graph.apply_convolution(features, spatial, stride=2, depthwise=True)
    features = graph.apply_convolution(features, _fold(graph, f"{name}.channel_downsample"))
    return _mix_channels(graph, features, f"{name}.ffn")
