"""Whozit's API, worker and video engine."""

import os

# Unless this is set before it is imported, ONNX Runtime uploads telemetry to Microsoft, from a
# thread that also makes a forked process hang or abort when it exits.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
