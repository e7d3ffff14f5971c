"""Signed distance fields (negative inside, in mm) and noise fields."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import reduce

import numpy as np
from numpy.typing import NDArray
from scipy import ndimage
from scipy.interpolate import make_interp_spline

Field = NDArray[np.floating]
"""One value a voxel, indexed [z, y, x]."""

Points = NDArray[np.floating]
"""One position a voxel, indexed [(x, y, z), z, y, x]."""

Sphere = tuple[float, float, float, float]
"""Center x, y, z and radius."""

ControlNet = Sequence[Sequence[Sphere]]
"""Rows of spheres. One row sweeps a tube; several rows sweep a plate of varying thickness."""

FAR_DISTANCE_MM = 4.0
SWEEP_SPACING_MM = 0.6
SWEEP_STEP_MM = 0.9


@dataclass(frozen=True)
class SampledShape:
    """A distance field on a regular grid indexed [x, y, z], clamped to FAR_DISTANCE_MM."""

    distances: Field
    origin_mm: Field
    spacing_mm: float

    def sample_distance(self, points: Points) -> Field:
        indices = (points - self.origin_mm.reshape(3, 1, 1, 1)) / self.spacing_mm
        distance: Field = ndimage.map_coordinates(
            self.distances, indices, order=1, cval=FAR_DISTANCE_MM
        )
        return distance


def interpolate_spheres(spheres: Field, axis: int) -> Field:
    """Interpolates `spheres` along `axis` with a spline, about SWEEP_STEP_MM apart."""
    count = spheres.shape[axis]
    if count == 1:
        return spheres
    gaps_mm = np.linalg.norm(np.diff(spheres[..., :3], axis=axis), axis=-1).max(axis=1 - axis)
    knots_mm = np.concatenate([[0], np.cumsum(gaps_mm)])
    spline = make_interp_spline(knots_mm, spheres, k=min(count - 1, 2), axis=axis)
    sample_count = int(knots_mm[-1] / SWEEP_STEP_MM) + 2
    return np.asarray(spline(np.linspace(0, knots_mm[-1], sample_count)), np.float32)


def sweep_spheres(control_net: ControlNet) -> SampledShape:
    """Returns the union of all spheres interpolated across `control_net`."""
    control_spheres = np.array(control_net, np.float32)
    spheres = interpolate_spheres(interpolate_spheres(control_spheres, 0), 1).reshape(-1, 4)
    centers, radii = spheres[:, :3], spheres[:, 3:]
    origin = (centers - radii - FAR_DISTANCE_MM).min(axis=0)
    starts = ((centers - radii - FAR_DISTANCE_MM - origin) / SWEEP_SPACING_MM).astype(int)
    stops = ((centers + radii + FAR_DISTANCE_MM - origin) / SWEEP_SPACING_MM).astype(int) + 2
    distances = np.full(stops.max(axis=0), FAR_DISTANCE_MM, np.float32)
    offsets = np.arange(stops.max(), dtype=np.float32) * SWEEP_SPACING_MM
    for center, radius, start, stop in zip(centers - origin, radii, starts, stops, strict=True):
        region = tuple(map(slice, start, stop))
        x, y, z = np.ix_(*[(offsets[region[axis]] - center[axis]) ** 2 for axis in range(3)])
        np.minimum(distances[region], np.sqrt(x + y + z) - radius, out=distances[region])
    return SampledShape(ndimage.gaussian_filter(distances, 0.7), origin, SWEEP_SPACING_MM)


def compute_ellipsoid_distance(
    points: Points, center: Sequence[float], radii: Sequence[float]
) -> Field:
    """Approximates the distance to an axis-aligned ellipsoid; the surface itself is exact."""
    scaled = [(points[axis] - center[axis]) / radii[axis] for axis in range(3)]
    level = np.sqrt(sum(value**2 for value in scaled))
    slope = np.sqrt(sum((scaled[axis] / radii[axis]) ** 2 for axis in range(3)))
    distance: Field = level * (level - 1) / np.maximum(slope, 1e-6)
    return distance


def blend_union(distances: Sequence[Field], fillet_mm: float) -> Field:
    """Unites shapes with a polynomial smooth minimum."""

    def blend_pair(first: Field, second: Field) -> Field:
        overlap = np.maximum(fillet_mm - np.abs(first - second), 0)
        blended: Field = np.minimum(first, second) - overlap**2 / (4 * fillet_mm)
        return blended

    return reduce(blend_pair, distances)


def blend_intersection(distances: Sequence[Field], fillet_mm: float) -> Field:
    return -blend_union([-distance for distance in distances], fillet_mm)


def create_noise(shape: Sequence[int], sigma_voxels: float, rng: np.random.Generator) -> Field:
    """Returns Gaussian-correlated noise with zero mean and unit variance."""
    noise: Field = ndimage.gaussian_filter(
        rng.standard_normal(shape, np.float32), sigma_voxels, mode="wrap"
    )
    return noise / float(noise.std())


def create_waves(points: Points, wavelength_mm: float, rng: np.random.Generator) -> Field:
    """Returns smooth noise with unit variance that depends on position, not on the voxel grid."""
    wave_count = 6
    waves = np.zeros(points.shape[1:], np.float32)
    for _ in range(wave_count):
        frequency = rng.normal(0, 2 * np.pi / wavelength_mm / np.sqrt(3), 3).astype(np.float32)
        waves += np.sin(np.tensordot(frequency, points, 1) + rng.uniform(0, 2 * np.pi))
    return waves * float(np.sqrt(2 / wave_count))
