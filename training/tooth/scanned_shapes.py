"""Gives the phantom the surfaces of the Dundee tooth models, with a synthetic pulp inside."""

from functools import cache
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from scipy import ndimage

from common.volume import read_label_map
from phantom.fields import FAR_DISTANCE_MM, Field, Points, SampledShape, blend_union
from phantom.tooth_shape import ToothDistances, ToothShape, compute_crown
from phantom.tooth_types import ToothType

SPACING_MM = 0.2
SOURCE_STRIDE = 2
MIN_DENTIN_THICKNESS_MM = 1.0
# The model of tooth 26 has other axes than the rest, so the second molar replaces it.
SUBSTITUTES = {26: 27}


def compute_core_distance(section: NDArray[np.bool_]) -> Field:
    """Returns how much shallower each pixel of a cross-section is than the core of its root."""
    depth_mm = ndimage.distance_transform_edt(section, SPACING_MM)
    roots, root_count = ndimage.label(section)
    core_depths_mm = [depth_mm[roots == root + 1].max() for root in range(root_count)]
    return np.asarray(np.array([FAR_DISTANCE_MM, *core_depths_mm])[roots] - depth_mm)


@cache
def load_scanned_shape(path: Path) -> ToothShape:
    source = read_label_map(path).voxels[::SOURCE_STRIDE, ::SOURCE_STRIDE, ::SOURCE_STRIDE]
    (bounds,) = ndimage.find_objects(source)
    tooth = source[bounds].transpose(2, 0, 1) > 0
    size_mm = np.array(tooth.shape) * SPACING_MM
    tooth = np.pad(tooth, round(FAR_DISTANCE_MM / SPACING_MM))
    origin_mm = -size_mm * [0.5, 0.5, 1] - FAR_DISTANCE_MM
    outside, inside = (ndimage.distance_transform_edt(mask, SPACING_MM) for mask in (~tooth, tooth))
    surface = SampledShape(outside - inside, origin_mm, SPACING_MM)
    sections = [compute_core_distance(section) for section in np.moveaxis(tooth, 2, 0)]
    core = SampledShape(np.stack(sections, axis=2), origin_mm, SPACING_MM)

    def compute_shape(
        tooth_type: ToothType, points: Points, rng: np.random.Generator
    ) -> ToothDistances:
        mesial, buccal, height = points
        length_mm = tooth_type.crown_height_mm + tooth_type.root_length_mm
        scale = size_mm / [tooth_type.width_mm, tooth_type.depth_mm, length_mm]
        model_points = np.stack([mesial, buccal, height - tooth_type.crown_height_mm])
        model_points *= scale.reshape(3, 1, 1, 1)
        distance = surface.sample_distance(model_points)
        pulp_scale = rng.uniform(0.8, 1.25)
        chamber = np.maximum(
            compute_crown(tooth_type, points, pulp_scale).pulp, distance + MIN_DENTIN_THICKNESS_MM
        )
        radius = pulp_scale * np.interp(height, [-tooth_type.root_length_mm, 0], [0.15, 0.7])
        canals = np.maximum(core.sample_distance(model_points) - radius, height)
        return ToothDistances(distance, blend_union([chamber, canals], 0.5))

    return compute_shape


def find_scanned_shape(shape_directory: Path, fdi_number: int) -> ToothShape:
    """The models are left teeth; tooth coordinates mirror them for the right side."""
    left_number = (20 if fdi_number < 30 else 30) + fdi_number % 10
    model_number = SUBSTITUTES.get(left_number, left_number)
    return load_scanned_shape(shape_directory / f"dundee-{model_number}.nii.gz")
