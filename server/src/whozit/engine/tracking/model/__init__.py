"""EdgeTAM as ONNX graphs, built from the publisher's checkpoint."""
