"""Wraps a trained stage in the output format that the app uploads to the GPU."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from anatomy.stages import STAGES, Stage
from common.onnx_export import MODEL_DIRECTORY, export_onnx

CHANNEL_COUNT = 4


class ProbabilityNetwork(nn.Module):
    """Returns (1, z, y, x, 4) probabilities, the layout of an RGBA texture."""

    def __init__(self, network: nn.Module, stage: Stage) -> None:
        super().__init__()
        self.network = network
        self.is_dilated = stage.is_dilated
        # Drops the auxiliary outputs and pads the others with zeros.
        self.selection = torch.eye(len(stage.outputs), CHANNEL_COUNT)
        self.selection[len(stage.outputs) - stage.auxiliary_output_count :] = 0

    def forward(self, image: Tensor) -> Tensor:
        logits = self.network(image)
        if self.is_dilated:
            logits = functional.max_pool3d(logits, kernel_size=3, stride=1, padding=1)
        return torch.matmul(logits.permute(0, 2, 3, 4, 1).sigmoid(), self.selection)


def export_stage(name: str, network: nn.Module) -> None:
    model = ProbabilityNetwork(network, STAGES[name])
    export_onnx(model, torch.zeros(1, 1, 24, 32, 40), MODEL_DIRECTORY / f"{name}.onnx")
