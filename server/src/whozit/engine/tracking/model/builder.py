"""Layers from which the graphs are assembled. Layer names are prefixes of checkpoint keys."""

from collections.abc import Sequence
from typing import Any

import numpy as np
import onnx_ir as ir
from numpy.typing import NDArray
from onnx_ir.passes.common import NameFixPass, RemoveUnusedNodesPass

from whozit.engine.tracking.model.checkpoint import Weights

Array = NDArray[Any]
Affine = tuple[Array, Array]  # Weight [outputs, inputs, ...] and bias [outputs].

OPSET_VERSION = 21
IR_VERSION = 10
# Seven bits: with eight, the AVX2 integer kernel saturates its 16-bit intermediate sums.
QUANTIZED_WEIGHT_LIMIT = 63


class GraphBuilder:
    """Records the nodes of one graph. With `quantized`, `apply_bulk_affine` runs in int8."""

    def __init__(self, weights: Weights, quantized: bool) -> None:
        self.weights = weights
        self._quantized = quantized
        self._tape = ir.tape.Tape()
        self._inputs: list[ir.Value] = []

    def add_input(
        self, name: str, shape: Sequence[int | str], dtype: ir.DataType = ir.DataType.FLOAT
    ) -> ir.Value:
        self._inputs.append(ir.val(name, dtype, shape))
        return self._inputs[-1]

    def add_node(
        self, op_type: str, *inputs: ir.Value | Array | list[int] | None, **attributes: Any
    ) -> ir.Value:
        """Add an operator. Arrays and lists among `inputs` become constants."""
        values = [
            value if value is None or isinstance(value, ir.Value) else self.add_constant(value)
            for value in inputs
        ]
        return self._tape.op(op_type, values, attributes)

    def add_constant(self, value: Array | list[int]) -> ir.Value:
        array = np.asarray(value, order="C")
        if array.dtype == np.float64:
            array = array.astype(np.float32)
        return self._tape.initializer(ir.tensor(array), f"constant_{len(self._tape.initializers)}")

    def build_model(self, **outputs: ir.Value) -> ir.Model:
        for name, value in outputs.items():
            value.name = name
            value.dtype = ir.DataType.FLOAT
        graph = ir.Graph(
            self._inputs,
            list(outputs.values()),
            nodes=self._tape.nodes,
            initializers=self._tape.initializers,
            opset_imports={"": OPSET_VERSION},
            name="edgetam",
        )
        model = ir.Model(graph, ir_version=IR_VERSION)
        return ir.passes.Sequential(RemoveUnusedNodesPass(), NameFixPass())(model).model

    def get_affine(self, name: str) -> Affine:
        weight = self.weights[f"{name}.weight"]
        return weight, self.weights.get(f"{name}.bias", np.zeros(len(weight), np.float32))

    def add(self, left: ir.Value, right: ir.Value | Array) -> ir.Value:
        return self.add_node("Add", left, right)

    def reshape(self, value: ir.Value, *shape: int) -> ir.Value:
        return self.add_node("Reshape", value, list(shape))

    def transpose(self, value: ir.Value, *axes: int) -> ir.Value:
        return self.add_node("Transpose", value, perm=axes)

    def slice(self, value: ir.Value, axis: int, start: int, stop: int) -> ir.Value:
        return self.add_node("Slice", value, [start], [stop], [axis])

    def apply_affine(self, value: ir.Value, affine: Affine) -> ir.Value:
        """Apply a linear layer, or a 1x1 convolution, to the last axis."""
        weight, bias = affine
        return self.add(self.add_node("MatMul", value, weight.reshape(len(weight), -1).T), bias)

    def apply_bulk_affine(self, value: ir.Value, affine: Affine) -> ir.Value:
        """Like `apply_affine`, for the layers that are large enough to gain from int8."""
        if not self._quantized:
            return self.apply_affine(value, affine)
        weight, bias = affine
        matrix = weight.reshape(len(weight), -1).T
        column_scales = np.abs(matrix).max(axis=0) / QUANTIZED_WEIGHT_LIMIT
        integer_matrix = np.rint(matrix / column_scales).astype(np.int8)
        integers, scale, zero_point = self._tape.op_multi_out(
            "DynamicQuantizeLinear", [value], num_outputs=3
        )
        product = self.add_node("MatMulInteger", integers, integer_matrix, zero_point)
        product = self.add_node("Cast", product, to=ir.DataType.FLOAT)
        scales = self.add_node("Mul", scale, column_scales)
        return self.add(self.add_node("Mul", product, scales), bias)

    def apply_linear(self, value: ir.Value, name: str) -> ir.Value:
        return self.apply_affine(value, self.get_affine(name))

    def apply_perceptron(self, value: ir.Value, name: str, layer_count: int) -> ir.Value:
        for index in range(layer_count - 1):
            value = self.add_node("Relu", self.apply_linear(value, f"{name}.layers.{index}"))
        return self.apply_linear(value, f"{name}.layers.{layer_count - 1}")

    def apply_convolution(
        self, value: ir.Value, affine: Affine, stride: int = 1, depthwise: bool = False
    ) -> ir.Value:
        """Convolve [1, channels, height, width]; odd kernels are padded to keep the size."""
        weight, bias = affine
        padding = (weight.shape[-1] - 1) // 2
        group_count = len(weight) if depthwise else 1
        return self.add_node(
            "Conv", value, weight, bias, strides=[stride] * 2, pads=[padding] * 4, group=group_count
        )

    def normalize(self, value: ir.Value, name: str, epsilon: float = 1e-5) -> ir.Value:
        return self.add_node("LayerNormalization", value, *self.get_affine(name), epsilon=epsilon)

    def attend(self, queries: ir.Value, transposed_keys: ir.Value, values: ir.Value) -> ir.Value:
        """Return softmax(queries @ transposed_keys) @ values. The caller scales the queries."""
        scores = self.add_node("MatMul", queries, transposed_keys)
        return self.add_node("MatMul", self.add_node("Softmax", scores), values)

    def convert_to_tokens(self, feature_map: ir.Value, channel_count: int) -> ir.Value:
        """[1, channels, grid, grid] -> [cells, channels]."""
        return self.reshape(self.transpose(feature_map, 0, 2, 3, 1), -1, channel_count)

    def convert_to_map(self, tokens: ir.Value, grid_size: int) -> ir.Value:
        """[cells, channels] -> [1, channels, grid, grid]."""
        return self.transpose(self.reshape(tokens, 1, grid_size, grid_size, -1), 0, 3, 1, 2)


def compose_affines(first: Affine, second: Affine) -> Affine:
    """Return the one layer that equals `first` followed by the pointwise layer `second`."""
    matrix = second[0].reshape(len(second[0]), -1)
    return np.tensordot(matrix, first[0], axes=1), matrix @ first[1] + second[1]


def scale_affine(affine: Affine, factor: float) -> Affine:
    return affine[0] * factor, affine[1] * factor
