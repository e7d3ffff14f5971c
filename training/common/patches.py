"""Spatial augmentation: samples a randomly rotated, scaled, mirrored and warped patch."""

import numpy as np
import torch
from numpy.typing import NDArray
from scipy.spatial.transform import Rotation
from torch import Tensor
from torch.nn import functional

from common.volume import Volume

CONTROL_POINT_COUNT = 5
ROTATION_SD_DEG = (11.0, 6.0, 10.0)
WARP_SD_FRACTION = 0.018


def create_patch_points(
    rng: np.random.Generator, center_mm: NDArray[np.float64], size: int, spacing_mm: float
) -> Tensor:
    """Returns the patient point (x, y, z) of each voxel as a (size, size, size, 3) tensor."""
    extent_mm = (size - 1) * spacing_mm
    axis_mm = np.linspace(-extent_mm / 2, extent_mm / 2, CONTROL_POINT_COUNT)
    offsets_mm = np.stack(np.meshgrid(axis_mm, axis_mm, axis_mm, indexing="ij")[::-1], axis=-1)
    offsets_mm += rng.normal(0, WARP_SD_FRACTION * extent_mm * rng.random(), offsets_mm.shape)
    scale = np.exp(rng.uniform(-0.15, 0.15) + rng.uniform(-0.1, 0.1, 3))
    scale[0] *= rng.choice([-1, 1])
    rotation = Rotation.from_rotvec(rng.normal(0, ROTATION_SD_DEG), degrees=True).as_matrix()
    control_points_mm = torch.from_numpy((offsets_mm * scale) @ rotation.T + center_mm).float()
    return (
        resize_field(control_points_mm.permute(3, 0, 1, 2), size).permute(1, 2, 3, 0).contiguous()
    )


def resize_field(field: Tensor, size: int) -> Tensor:
    """Trilinear resize of the last three axes of a cube. Separable, so faster than interpolate."""
    identity = torch.eye(field.shape[-1])[None]
    weights = functional.interpolate(identity, size, mode="linear", align_corners=True)[0]
    planes = weights.T @ (field @ weights)
    return (weights.T @ planes.flatten(-2)).reshape(*field.shape[:-3], size, size, size)


def transform_points(matrix: NDArray[np.float64], points: Tensor) -> Tensor:
    rows = torch.from_numpy(matrix[:3]).float()
    return functional.linear(points, rows[:, :3], rows[:, 3])


def sample_image(image: Volume[np.float32], points_mm: Tensor) -> tuple[Tensor, Tensor]:
    """Returns the trilinear samples, and whether each point is inside the volume."""
    dims = np.array(image.voxels.shape[::-1])
    index_to_grid = np.diag([*(2 / dims), 1])
    index_to_grid[:3, 3] = 1 / dims - 1
    grid = transform_points(index_to_grid @ np.linalg.inv(image.affine), points_mm)
    voxels = torch.from_numpy(image.voxels)[None, None]
    samples = functional.grid_sample(voxels, grid[None], padding_mode="border", align_corners=False)
    is_in_range = grid.abs() <= 1
    return samples[0, 0], is_in_range[..., 0] & is_in_range[..., 1] & is_in_range[..., 2]


def sample_labels(labels: Volume[np.uint8], points_mm: Tensor) -> Tensor:
    """Returns the label of the nearest voxel."""
    indices = transform_points(np.linalg.inv(labels.affine), points_mm).round().int()
    depth, height, width = labels.voxels.shape
    x, y, z = indices.unbind(-1)
    rows = z.clamp(0, depth - 1) * height + y.clamp(0, height - 1)
    return torch.from_numpy(labels.voxels.take((rows * width + x.clamp(0, width - 1)).numpy()))
