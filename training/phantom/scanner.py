"""Simulates what a cone-beam scanner adds to ideal gray values."""

from dataclasses import dataclass

import numpy as np
from scipy import ndimage
from skimage.transform import iradon, radon

from phantom.fields import Field, Points, create_noise, create_waves
from phantom.tissues import AIR, DENTIN, FILLING, METAL

PROJECTION_ANGLES_DEG = np.arange(0, 180, 1.25)
BEAM_HARDENING_PER_MM2 = 230
PHOTON_NOISE_PER_MM = 120
VIEW_ERROR_PER_MM = 1500
SHADING_AMPLITUDE = 0.02


@dataclass(frozen=True)
class Scanner:
    """Standard deviations of the point spread function and of the noise in gray values."""

    blur_mm: float
    noise_level: float


def compute_metal_streaks(axial_slice: Field, spacing_mm: float, rng: np.random.Generator) -> Field:
    """Back-projects the beam hardening and photon starvation of the rays that cross metal."""

    def compute_path_lengths_mm(coverage: Field) -> Field:
        square = np.pad(coverage, [(0, size - count) for count in coverage.shape])
        lengths: Field = radon(square, PROJECTION_ANGLES_DEG, circle=False) * spacing_mm
        return lengths

    size = max(axial_slice.shape)
    metal_mm = compute_path_lengths_mm(np.clip((axial_slice - FILLING) / (METAL - FILLING), 0, 1))
    hard_tissue_mm = compute_path_lengths_mm(np.clip(axial_slice / DENTIN, 0, 1))
    hardening = BEAM_HARDENING_PER_MM2 * metal_mm * (metal_mm + 0.5 * hard_tissue_mm)
    view_errors = VIEW_ERROR_PER_MM * rng.standard_normal(len(PROJECTION_ANGLES_DEG))
    noise = metal_mm * (view_errors + PHOTON_NOISE_PER_MM * rng.standard_normal(metal_mm.shape))
    streaks: Field = iradon(
        (noise - hardening) / spacing_mm, PROJECTION_ANGLES_DEG, size, "hann", circle=False
    )
    return streaks[: axial_slice.shape[0], : axial_slice.shape[1]]


def simulate_scan(
    ideal_image: Field,
    points: Points,
    spacing_mm: float,
    scanner: Scanner,
    rng: np.random.Generator,
) -> Field:
    image: Field = ndimage.gaussian_filter(ideal_image, scanner.blur_mm / spacing_mm)
    for slice_index in np.flatnonzero(ideal_image.max(axis=(1, 2)) > (FILLING + METAL) / 2):
        image[slice_index] += compute_metal_streaks(ideal_image[slice_index], spacing_mm, rng)
    image += SHADING_AMPLITUDE * (image - AIR) * create_waves(points, 90, rng)
    noise_scale = np.clip(1 - 0.5 * image / AIR, 0.5, 1.2)
    image += scanner.noise_level * noise_scale * create_noise(image.shape, 0.5, rng)
    return image
