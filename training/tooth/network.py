"""The tooth network. Keep SPACING_MM and the outputs in step with src/core/inference/tooth."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from common.unet import UNet

SPACING_MM = 0.3
WIDTHS = (16, 32, 64, 96)
OFFSET_SCALE_MM = 10.0
MARKER_RADIUS_MM = 1.5
MARKER_PEAK = 4.0


class ToothNetwork(nn.Module):
    """Maps an image and a target to the logits of the tooth at that target and of its pulp."""

    def __init__(self) -> None:
        super().__init__()
        self.unet = UNet(input_count=5, output_count=2, widths=WIDTHS)

    def forward(self, image: Tensor, target_zyx: Tensor) -> Tensor:
        """`image` is (batch, 1, z, y, x) and `target_zyx` is (batch, 3), in voxel indices."""
        target = target_zyx[:, :, None, None, None]
        z_mm = (torch.arange(image.shape[2])[:, None, None] - target[:, 0]) * SPACING_MM
        y_mm = (torch.arange(image.shape[3])[:, None] - target[:, 1]) * SPACING_MM
        x_mm = (torch.arange(image.shape[4]) - target[:, 2]) * SPACING_MM
        marker = MARKER_PEAK / (1 + (z_mm**2 + y_mm**2 + x_mm**2) / MARKER_RADIUS_MM**2)
        offsets = [(axis / OFFSET_SCALE_MM).expand_as(marker) for axis in (z_mm, y_mm, x_mm)]
        channels = torch.stack([image[:, 0], marker, *offsets], dim=-1)
        logits: Tensor = self.unet(channels.permute(0, 4, 1, 2, 3))
        return logits


class CenteredToothNetwork(nn.Module):
    """The exported model: the target is the center of the crop.

    Returns (1, z, y, x, 4), the layout of an RGBA texture: tooth and pulp probability, then zeros.
    """

    def __init__(self, network: nn.Module) -> None:
        super().__init__()
        self.network = network

    def forward(self, image: Tensor) -> Tensor:
        center = torch.stack([torch.arange(size).float().mean() for size in image.shape[2:]])
        logits = self.network(image, center[None])
        return functional.pad(logits.permute(0, 2, 3, 4, 1).sigmoid(), (0, 2))
