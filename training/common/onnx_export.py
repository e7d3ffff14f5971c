"""Exports a network for the app: one float32 input and output, any spatial size."""

from pathlib import Path

import numpy as np
import onnx
import onnxruntime
import torch
from onnx import helper, numpy_helper
from torch import Tensor, nn

MODEL_DIRECTORY = Path(__file__).parents[2] / "assets" / "models"
MAX_OUTPUT_ERROR = 0.02


def store_kernels_as_float16(graph: onnx.GraphProto) -> None:
    """Halves the file size. ONNX Runtime folds the casts when it loads the model."""
    for initializer in graph.initializer:
        if initializer.data_type == onnx.TensorProto.FLOAT and len(initializer.dims) == 5:
            name, stored_name = initializer.name, f"{initializer.name}.float16"
            kernel = numpy_helper.to_array(initializer).astype(np.float16)
            initializer.CopyFrom(numpy_helper.from_array(kernel, stored_name))
            cast = helper.make_node("Cast", [stored_name], [name], to=onnx.TensorProto.FLOAT)
            graph.node.insert(0, cast)


def export_onnx(network: nn.Module, example_input: Tensor, path: Path) -> None:
    """Writes `path`, then checks it against PyTorch on noise of twice the example's size."""
    path.parent.mkdir(parents=True, exist_ok=True)
    # The dynamo exporter embeds stack traces, with this machine's paths, in the model.
    torch.onnx.export(
        network.eval(),
        (example_input,),
        path,
        input_names=["input"],
        output_names=["output"],
        dynamic_axes={"input": {2: "depth", 3: "height", 4: "width"}},
        opset_version=18,
        dynamo=False,
    )
    model = onnx.load(path)
    store_kernels_as_float16(model.graph)
    onnx.save(model, path)

    noise = torch.rand_like(example_input.repeat(1, 1, 2, 2, 2))
    (actual,) = onnxruntime.InferenceSession(path).run(None, {"input": noise.numpy()})
    np.testing.assert_allclose(actual, network(noise).detach().numpy(), atol=MAX_OUTPUT_ERROR)
