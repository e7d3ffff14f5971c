"""A residual 3D U-Net that does all its work at half resolution or below."""

from collections.abc import Sequence
from itertools import pairwise

import torch
from torch import Tensor, nn

HEAD_WIDTH = 32
INITIAL_LOGIT = -3.0


def create_convolution(
    input_width: int, output_width: int, kernel_size: int = 3, stride: int = 1
) -> nn.Sequential:
    padding = (kernel_size - stride) // 2
    return nn.Sequential(
        nn.Conv3d(input_width, output_width, kernel_size, stride, padding, bias=False),
        nn.BatchNorm3d(output_width, momentum=0.02),
        nn.ReLU(inplace=True),
    )


class ResidualBlock(nn.Module):
    def __init__(self, width: int) -> None:
        super().__init__()
        self.convolution = create_convolution(width, width)

    def forward(self, features: Tensor) -> Tensor:
        return torch.add(features, self.convolution(features))


def create_encoder(input_width: int, width: int, kernel_size: int, depth: int) -> nn.Sequential:
    blocks = (ResidualBlock(width) for _ in range(depth))
    return nn.Sequential(create_convolution(input_width, width, kernel_size, stride=2), *blocks)


class UNet(nn.Module):
    """Maps (batch, input_count, z, y, x) to logits. Each side is a multiple of 2 ** len(widths).

    A strided stem and a sub-voxel head replace the full-resolution level, which would cost more
    than all the others together. Batch normalization folds into the convolutions on export, so a
    tile's result does not depend on that tile's statistics.
    """

    def __init__(self, input_count: int, output_count: int, widths: Sequence[int]) -> None:
        super().__init__()
        steps = list(pairwise(widths))
        self.stem = create_encoder(input_count, widths[0], kernel_size=4, depth=1)
        self.encoders = nn.ModuleList(
            create_encoder(fine, coarse, kernel_size=2, depth=2) for fine, coarse in steps
        )
        self.upsamplers = nn.ModuleList(
            nn.ConvTranspose3d(coarse, fine, 2, 2) for fine, coarse in reversed(steps)
        )
        self.decoders = nn.ModuleList(ResidualBlock(fine) for fine, _ in reversed(steps))
        self.head = create_convolution(widths[0], HEAD_WIDTH)
        self.classifier = nn.Linear(HEAD_WIDTH, 8 * output_count)
        nn.init.constant_(self.classifier.bias, INITIAL_LOGIT)

    def forward(self, image: Tensor) -> Tensor:
        features = self.stem(image)
        skips = []
        for encoder in self.encoders:
            skips.append(features)
            features = encoder(features)
        for upsampler, decoder in zip(self.upsamplers, self.decoders, strict=True):
            features = decoder(upsampler(features) + skips.pop())
        return shuffle_voxels(self.classifier(self.head(features).permute(0, 2, 3, 4, 1)))


def shuffle_voxels(features: Tensor) -> Tensor:
    """Depth-to-space: (batch, z, y, x, 8 * c) becomes (batch, c, 2z, 2y, 2x), channels-last."""
    batch_size, depth, height, width, _ = features.shape
    blocks = features.reshape(batch_size * depth, height, width, 2, 2, -1)
    voxels = blocks.permute(0, 3, 1, 4, 2, 5)
    return voxels.reshape(batch_size, 2 * depth, 2 * height, 2 * width, -1).permute(0, 4, 1, 2, 3)
