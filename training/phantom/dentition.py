"""Places teeth along the two dental arches."""

from dataclasses import dataclass
from enum import Enum, auto

import numpy as np
from scipy.interpolate import CubicSpline
from scipy.spatial.transform import Rotation

from phantom.fields import Field
from phantom.tooth_shape import ToothShape, compute_procedural_tooth
from phantom.tooth_types import LOWER_TOOTH_TYPES, UPPER_TOOTH_TYPES, ToothType

# The left half of each arch through the contact points, as x, y and the height of the cusp tips.
UPPER_ARCH = ((0, -2.6, 0.2), (11.2, 1, 0.6), (19.4, 12.6, 0.5), (24.4, 27.4, 0.5), (28, 46, 2.6))
LOWER_ARCH = ((0, 1.2, 0), (8, 2.9, 0), (16.6, 12.4, -0.5), (22.2, 27.7, -0.8), (27.6, 48, 1.6))
CONTACT_DEPTH_MM = 2.8
MESIAL_TILT_DEG = 4


class Treatment(Enum):
    NONE = auto()
    EXTRACTION = auto()
    FILLING = auto()
    ROOT_FILLING = auto()
    METAL_CROWN = auto()
    IMPLANT = auto()


@dataclass(frozen=True)
class Tooth:
    """`axes` has the mesial, buccal and occlusal unit vectors as rows, in head coordinates."""

    fdi_number: int
    tooth_type: ToothType
    neck_mm: Field
    axes: Field
    treatment: Treatment = Treatment.NONE
    compute_shape: ToothShape = compute_procedural_tooth

    @property
    def is_upper(self) -> bool:
        return self.fdi_number < 30


def create_arch_spline(is_upper: bool) -> CubicSpline:
    """Returns the arch as a function of arc length from the midline, positive to the left."""
    left_half = np.array(UPPER_ARCH if is_upper else LOWER_ARCH)
    points = np.concatenate([left_half[:0:-1] * [-1, 1, 1], left_half])
    for _ in range(2):
        gaps_mm = np.linalg.norm(np.diff(points, axis=0, prepend=points[:1]), axis=1)
        lengths_mm = np.cumsum(gaps_mm) - gaps_mm.sum() / 2
        spline = CubicSpline(lengths_mm, points, bc_type="natural")
        points = spline(np.linspace(lengths_mm[0], lengths_mm[-1], 101))
    return spline


def create_quadrant(
    quadrant: int, misalignment_deg: float, rng: np.random.Generator
) -> list[Tooth]:
    is_upper = quadrant <= 2
    side = 1 if quadrant in (2, 3) else -1
    arch = create_arch_spline(is_upper)
    occlusal = np.array([0, 0, -1 if is_upper else 1])
    teeth = []
    start_mm = 0.0
    for index, tooth_type in enumerate(UPPER_TOOTH_TYPES if is_upper else LOWER_TOOTH_TYPES):
        arc_length_mm = side * (start_mm + tooth_type.width_mm / 2)
        start_mm += tooth_type.width_mm
        tangent = arch(arc_length_mm, 1) * [1, 1, 0]
        tangent /= np.linalg.norm(tangent)
        upright_axes = np.array([-side * tangent, np.cross(tangent, [0, 0, 1]), occlusal])
        angles_deg = rng.normal([-tooth_type.tilt_deg, MESIAL_TILT_DEG, 0], misalignment_deg)
        axes = Rotation.from_euler("xyz", angles_deg, degrees=True).as_matrix().T @ upright_axes
        contact_mm = arch(arc_length_mm) - CONTACT_DEPTH_MM * occlusal
        neck_mm = contact_mm - (tooth_type.crown_height_mm - CONTACT_DEPTH_MM) * axes[2]
        teeth.append(Tooth(10 * quadrant + index + 1, tooth_type, neck_mm, axes))
    return teeth


def create_dentition(misalignment_deg: float, rng: np.random.Generator) -> list[Tooth]:
    """Returns 28 untreated teeth, each rotated with a standard deviation of `misalignment_deg`."""
    return [
        tooth
        for quadrant in (1, 2, 3, 4)
        for tooth in create_quadrant(quadrant, misalignment_deg, rng)
    ]
