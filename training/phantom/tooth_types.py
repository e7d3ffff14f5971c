"""Average dimensions of the permanent teeth, in mm."""

from dataclasses import dataclass
from typing import NamedTuple


class Cusp(NamedTuple):
    """Position as a fraction of the crown's half-widths; height as a fraction of the relief."""

    mesial: float
    buccal: float
    height: float


class Root(NamedTuple):
    """Position and half-widths at the neck, as fractions of the neck's half-widths."""

    mesial: float
    buccal: float
    half_width: float
    half_depth: float
    second_canal_probability: float


@dataclass(frozen=True)
class ToothType:
    """Width is mesiodistal and depth is buccolingual. A positive tilt leans the crown buccally."""

    width_mm: float
    depth_mm: float
    crown_height_mm: float
    root_length_mm: float
    tilt_deg: float
    cusps: tuple[Cusp, ...]
    roots: tuple[Root, ...]

    @property
    def is_anterior(self) -> bool:
        return len(self.cusps) < 2


CANINE_CUSPS = (Cusp(0.1, 0, 1),)
UPPER_PREMOLAR_CUSPS = (Cusp(0, 0.55, 1), Cusp(0.1, -0.55, 0.85))
LOWER_PREMOLAR_CUSPS = (Cusp(0, 0.35, 1), Cusp(0.1, -0.62, 0.6))
UPPER_MOLAR_CUSPS = (
    Cusp(0.48, 0.55, 0.95),
    Cusp(-0.45, 0.55, 0.88),
    Cusp(0.32, -0.48, 1),
    Cusp(-0.58, -0.55, 0.7),
)
FOUR_CUSPS = (
    Cusp(0.45, 0.48, 0.95),
    Cusp(-0.45, 0.48, 0.88),
    Cusp(0.45, -0.58, 1),
    Cusp(-0.45, -0.58, 0.95),
)
FIVE_CUSPS = (
    Cusp(0.55, 0.48, 0.95),
    Cusp(-0.15, 0.56, 0.88),
    Cusp(-0.7, 0.3, 0.72),
    *FOUR_CUSPS[2:],
)

ROUND_ROOT = (Root(0, 0, 1, 1, 0),)
OVAL_ROOT = (Root(0, 0, 1, 1, 0.25),)
UPPER_PREMOLAR_ROOTS = (Root(0, 0.5, 0.88, 0.52, 0), Root(0, -0.5, 0.85, 0.52, 0))
UPPER_MOLAR_ROOTS = (
    Root(0.52, 0.38, 0.46, 0.62, 0.7),
    Root(-0.52, 0.5, 0.44, 0.48, 0),
    Root(-0.05, -0.58, 0.68, 0.46, 0),
)
LOWER_MOLAR_ROOTS = (Root(0.55, 0, 0.44, 1, 0.95), Root(-0.55, 0, 0.46, 0.9, 0.3))

UPPER_TOOTH_TYPES = (
    ToothType(8.6, 7.1, 10.5, 13.0, 24, (), ROUND_ROOT),
    ToothType(6.6, 6.2, 9.2, 13.0, 23, (), ROUND_ROOT),
    ToothType(7.7, 8.1, 10.2, 16.5, 15, CANINE_CUSPS, ROUND_ROOT),
    ToothType(7.0, 9.2, 8.5, 13.5, 5, UPPER_PREMOLAR_CUSPS, UPPER_PREMOLAR_ROOTS),
    ToothType(6.7, 9.0, 8.0, 14.0, 5, UPPER_PREMOLAR_CUSPS, OVAL_ROOT),
    ToothType(10.3, 11.3, 7.5, 12.8, 5, UPPER_MOLAR_CUSPS, UPPER_MOLAR_ROOTS),
    ToothType(9.4, 11.0, 7.1, 12.0, 8, UPPER_MOLAR_CUSPS, UPPER_MOLAR_ROOTS),
)
"""From the central incisor to the second molar."""

LOWER_TOOTH_TYPES = (
    ToothType(5.3, 5.8, 9.0, 12.5, 18, (), OVAL_ROOT),
    ToothType(5.8, 6.2, 9.3, 13.5, 16, (), OVAL_ROOT),
    ToothType(6.8, 7.5, 10.5, 15.0, 10, CANINE_CUSPS, ROUND_ROOT),
    ToothType(7.0, 7.6, 8.6, 14.0, 1, LOWER_PREMOLAR_CUSPS, OVAL_ROOT),
    ToothType(7.1, 8.2, 8.1, 14.3, -5, LOWER_PREMOLAR_CUSPS, ROUND_ROOT),
    ToothType(11.2, 10.4, 7.6, 13.6, -11, FIVE_CUSPS, LOWER_MOLAR_ROOTS),
    ToothType(10.6, 10.1, 7.2, 13.0, -16, FOUR_CUSPS, LOWER_MOLAR_ROOTS),
)
