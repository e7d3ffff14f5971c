"""Intensity augmentation of a normalized cubic patch: other scanners, metal, fields of view."""

import numpy as np
import torch
from torch import Tensor

from common.normalization import MAX_VALUE, MIN_VALUE
from common.patches import resize_field

STREAK_DIRECTION_COUNT = 64


def create_noise(rng: np.random.Generator, cell_count: int, size: int) -> Tensor:
    """Returns Gaussian noise with `cell_count` independent values along each side."""
    return resize_field(torch.from_numpy(rng.standard_normal((cell_count,) * 3, np.float32)), size)


def blur_patch(patch: Tensor) -> Tensor:
    """Applies a 3 x 3 x 3 box filter."""
    for _ in range(3):
        padded = torch.cat([patch[:1], patch, patch[-1:]])
        patch = ((padded[:-2] + padded[1:-1] + padded[2:]) / 3).permute(1, 2, 0)
    return patch


def simulate_scanner(rng: np.random.Generator, patch: Tensor) -> Tensor:
    """Varies sharpness, contrast, shading and noise, then clips to the network's input range."""
    size = patch.shape[0]
    patch = patch.clamp(2 * MIN_VALUE, 2 * MAX_VALUE)
    if rng.random() < 0.6:
        patch = torch.lerp(patch, blur_patch(patch), rng.uniform(-1.0, 0.9))
    gamma = float(np.exp(rng.normal(0, 0.15)))
    patch = patch.clamp(min=1e-6).log().mul(gamma).exp() + patch.clamp(max=0) * rng.uniform(
        0.6, 1.4
    )
    patch = patch * float(np.exp(rng.normal(0, 0.18))) + rng.normal(0, 0.06)
    patch += create_noise(rng, 3, size) * rng.uniform(0, 0.08)
    patch += create_noise(rng, int(size * rng.uniform(0.5, 1)), size) * 0.16 * rng.random() ** 2
    return patch.clamp(MIN_VALUE, MAX_VALUE)


def add_metal(
    rng: np.random.Generator, patch: Tensor, is_tooth: Tensor, spacing_mm: float
) -> Tensor:
    """Turns part of a tooth into metal and adds streaks that radiate in the axial plane."""
    tooth_indices = is_tooth.nonzero()
    if len(tooth_indices) == 0:
        return patch
    center = tooth_indices[int(rng.integers(len(tooth_indices)))]
    z_mm, y_mm, x_mm = (torch.arange(patch.shape[0]) - center[:, None]) * spacing_mm
    z_mm, y_mm = z_mm[:, None, None], y_mm[:, None]
    radius_mm = rng.uniform(2, 6)
    distance_mm = torch.hypot(x_mm, y_mm)
    directions = (torch.atan2(y_mm, x_mm) / torch.pi * STREAK_DIRECTION_COUNT).floor().long()
    amplitudes = torch.from_numpy(rng.standard_normal(STREAK_DIRECTION_COUNT, np.float32))
    streaks = amplitudes[directions % STREAK_DIRECTION_COUNT] / (1 + distance_mm / radius_mm)
    streaked = patch + streaks * rng.uniform(0.2, 0.9) * (1 - (z_mm / radius_mm) ** 2).clamp(min=0)
    is_metal = is_tooth & (distance_mm**2 + z_mm**2 < radius_mm**2)
    return torch.add(streaked, blur_patch(is_metal.float()), alpha=rng.uniform(1, 4))


def create_field_of_view(rng: np.random.Generator, size: int, spacing_mm: float) -> Tensor:
    """Returns which voxels are inside a random upright cylinder that contains the patch center."""
    axis_mm = (torch.arange(size) - size / 2) * spacing_mm
    radius_mm, half_height_mm = rng.uniform(22, 60), rng.uniform(20, 45)
    angle = rng.uniform(0, 2 * np.pi)
    x_mm, y_mm = radius_mm * rng.uniform(0, 0.9) * np.array([np.cos(angle), np.sin(angle)])
    is_in_disc = torch.hypot(axis_mm - x_mm, axis_mm[:, None] - y_mm) < radius_mm
    is_in_slab = (axis_mm - half_height_mm * rng.uniform(-0.9, 0.9)).abs() < half_height_mm
    return is_in_disc & is_in_slab[:, None, None]
