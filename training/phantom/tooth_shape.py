"""One procedural tooth, in tooth coordinates: mesial, buccal and height above the neck, in mm."""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np
from scipy.interpolate import PchipInterpolator

from phantom.fields import Field, Points, blend_intersection, blend_union
from phantom.tooth_types import Root, ToothType

CUSP_RELIEF_MM = 2.5
CUSP_RADIUS_MM = 2.7

# Half-width and half-depth of the crown, as fractions of their maxima, from the neck to the tip.
PROFILE_HEIGHTS = (0, 0.25, 0.5, 0.72, 1)
ANTERIOR_PROFILES = ((0.7, 0.84, 0.96, 1, 0.93), (0.9, 1, 0.76, 0.48, 0.2))
POSTERIOR_PROFILES = ((0.76, 0.9, 0.99, 1, 0.86), (0.86, 0.99, 1, 0.92, 0.72))


@dataclass(frozen=True)
class ToothDistances:
    surface: Field
    pulp: Field


ToothShape = Callable[[ToothType, Points, np.random.Generator], ToothDistances]


def compute_section_distance(
    offsets: tuple[Field, Field], half_widths: tuple[Field, Field], exponent: float
) -> Field:
    """Approximates the distance to a superellipse in the plane across the tooth."""
    x = np.abs(offsets[0]) / half_widths[0] + 1e-4
    y = np.abs(offsets[1]) / half_widths[1] + 1e-4
    level = (x**exponent + y**exponent) ** (1 / exponent)
    slope = np.hypot(x / half_widths[0], y / half_widths[1]) / np.hypot(x, y)
    distance: Field = (level - 1) / slope
    return distance


def compute_half_widths(tooth_type: ToothType, height: Field) -> tuple[Field, Field]:
    widths, depths = ANTERIOR_PROFILES if tooth_type.is_anterior else POSTERIOR_PROFILES
    fraction = np.clip(height / tooth_type.crown_height_mm, 0, 1)
    trunk_taper = 1 + 0.035 * np.clip(height, -8, 0)
    return (
        PchipInterpolator(PROFILE_HEIGHTS, widths)(fraction)
        * trunk_taper
        * tooth_type.width_mm
        / 2,
        PchipInterpolator(PROFILE_HEIGHTS, depths)(fraction)
        * trunk_taper
        * tooth_type.depth_mm
        / 2,
    )


def compute_occlusal_height(tooth_type: ToothType, points: Points) -> Field:
    """Returns the height of the cusps and fissures, or of the incisal edge, over each point."""
    mesial, buccal, _ = points
    if not tooth_type.cusps:
        edge: Field = tooth_type.crown_height_mm - 0.6 * (2 * mesial / tooth_type.width_mm) ** 4
        return edge
    peaks = []
    for cusp in tooth_type.cusps:
        offset = np.hypot(
            mesial - cusp.mesial * tooth_type.width_mm / 2,
            buccal - cusp.buccal * tooth_type.depth_mm / 2,
        )
        peaks.append(cusp.height * np.exp(-((offset / CUSP_RADIUS_MM) ** 1.7)))
    height: Field = tooth_type.crown_height_mm + CUSP_RELIEF_MM * (np.max(peaks, axis=0) - 1)
    return height


def compute_crown(tooth_type: ToothType, points: Points, pulp_scale: float) -> ToothDistances:
    """Returns the crown with the root trunk, and the pulp chamber with a horn under each cusp."""
    mesial, buccal, height = points
    half_width, half_depth = compute_half_widths(tooth_type, height)
    is_molar = len(tooth_type.cusps) > 2
    wall = compute_section_distance(
        (mesial, buccal), (half_width, half_depth), 2.9 if is_molar else 2.4
    )
    above_top = height - compute_occlusal_height(tooth_type, points)
    surface = blend_intersection([wall, 0.85 * above_top, -height - 3.2], 0.9)

    chamber_width = half_width * pulp_scale * (0.42 if is_molar else 0.27)
    chamber_depth = half_depth * pulp_scale * (0.3 if tooth_type.is_anterior else 0.44)
    chamber_wall = compute_section_distance((mesial, buccal), (chamber_width, chamber_depth), 2.6)
    roof = above_top + 5.6 - 1.6 * pulp_scale
    floor = -height - 1.6 * pulp_scale
    return ToothDistances(surface, blend_intersection([chamber_wall, roof, floor], 0.6))


def compute_root(
    tooth_type: ToothType, root: Root, points: Points, pulp_scale: float, rng: np.random.Generator
) -> ToothDistances:
    """Returns a curved, tapering root with one canal, or with two that may merge."""
    mesial, buccal, height = points
    neck_width, neck_depth = compute_half_widths(tooth_type, np.zeros(1))
    length_mm = tooth_type.root_length_mm * rng.uniform(0.94, 1.05)
    fraction = np.clip(-height / length_mm, 0, 1)
    divergence = 1 + rng.uniform(0.35, 0.6) * np.sin(2.1 * fraction) * np.sqrt(fraction)
    mesial = mesial - rng.normal(-1.2, 0.7) * fraction**3
    buccal = buccal - rng.normal(0, 0.5) * fraction**3
    center_mesial = root.mesial * neck_width * divergence
    center_buccal = root.buccal * neck_depth * divergence
    taper = 0.2 + 0.8 * (1 - fraction**1.8) ** 0.75
    half_width = np.maximum(root.half_width * neck_width * taper, 0.7)
    half_depth = np.maximum(root.half_depth * neck_depth * taper, 0.8)
    wall = compute_section_distance(
        (mesial - center_mesial, buccal - center_buccal), (half_width, half_depth), 2.2
    )
    ends = np.maximum(-height - length_mm, height - 0.3)

    # Canals leave the chamber floor nearer the axis than the center of their root.
    flare = np.minimum(0.5 + 1.7 * fraction, 1)
    radius = pulp_scale * (0.14 + (0.25 + 0.4 * root.half_width) * (1 - fraction))
    has_second_canal = rng.random() < root.second_canal_probability
    merge_fraction = rng.choice([0.75, 2])
    separation = 0.45 * half_depth * np.clip(4 * (merge_fraction - fraction), 0, 1)
    offsets = [-separation, separation] if has_second_canal else [np.zeros(1)]
    radii = (
        (0.85 * radius, radius) if has_second_canal else (radius, radius * half_depth / half_width)
    )
    canals = [
        compute_section_distance(
            (mesial - center_mesial * flare, buccal - center_buccal * flare - offset), radii, 2
        )
        for offset in offsets
    ]
    return ToothDistances(
        blend_intersection([wall, ends], 1), np.maximum(blend_union(canals, 0.3), ends)
    )


def compute_procedural_tooth(
    tooth_type: ToothType, points: Points, rng: np.random.Generator
) -> ToothDistances:
    pulp_scale = rng.uniform(0.8, 1.25)
    crown = compute_crown(tooth_type, points, pulp_scale)
    roots = [compute_root(tooth_type, root, points, pulp_scale, rng) for root in tooth_type.roots]
    root_surface = blend_union([root.surface for root in roots], 0.6)
    return ToothDistances(
        blend_union([crown.surface, root_surface], 0.4),
        blend_union([crown.pulp, *[root.pulp for root in roots]], 0.5),
    )
