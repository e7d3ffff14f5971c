"""Bones, air spaces and soft tissue around the teeth."""

import tomllib
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np

from phantom.dentition_fields import DentitionFields
from phantom.fields import (
    Field,
    Points,
    SampledShape,
    blend_intersection,
    blend_union,
    compute_ellipsoid_distance,
    create_waves,
    sweep_spheres,
)

CONTROL_NETS_PATH = Path(__file__).with_name("control_nets.toml")
VERTEBRA_PITCH_MM = 18.5
MUCOSA_THICKNESS_MM = 0.7

# Ellipsoids of the left half of the head, as center and radii.
FACE = (
    ((0, 62, 38), (66, 64, 78)),
    ((0, 38, -2), (45, 47, 44)),
    ((24, 26, 26), (24, 22, 26)),
    ((26, 56, -10), (27, 40, 32)),
    ((0, 10, -31), (19, 18, 14)),
    ((0, 88, -50), (50, 52, 80)),
)
LIPS = (((0, 2, 7.5), (23, 16, 8.5)), ((0, 3, -7), (21, 15.5, 7.5)))
NOSE = (((0, -4, 40), (8, 15, 22)), ((0, -14, 31), (8, 9, 8)), ((9, -5, 29), (8, 9, 7)))
MUSCLES = (
    ((0, 36, -6), (23, 33, 29)),
    ((45, 49, 2), (8, 18, 33)),
    ((31, 59, 2), (6.5, 10, 27)),
    ((31, 60, 30), (12, 12, 8)),
    ((0, 96, 0), (34, 38, 90)),
    ((0, 22, 2), (35, 31, 24)),
    ((0, 28, 38), (17, 44, 24)),
)


@dataclass(frozen=True)
class HeadFields:
    """`canal` extends past both foramina; `sinus` includes its mucosa."""

    skin: Field
    muscle: Field
    air: Field
    mandible: Field
    maxilla: Field
    other_bone: Field
    canal: Field
    sinus: Field


@cache
def load_shapes() -> dict[str, SampledShape]:
    control_nets = tomllib.loads(CONTROL_NETS_PATH.read_text())
    return {name: sweep_spheres(control_net) for name, control_net in control_nets.items()}


def sample_shapes(points: Points, *names: str) -> Field:
    return blend_union([load_shapes()[name].sample_distance(points) for name in names], 1.2)


def compute_skin(points: Points) -> Field:
    face, lips, nose = (
        blend_union([compute_ellipsoid_distance(points, *part) for part in parts], fillet_mm)
        for parts, fillet_mm in ((FACE, 8), (LIPS, 0.5), (NOSE, 3))
    )
    return blend_union([face, lips, nose], 3)


def compute_neck_bones(points: Points) -> Field:
    x, y, z = points
    repeated_points = np.stack([x, y, z % VERTEBRA_PITCH_MM - VERTEBRA_PITCH_MM / 2])
    return np.minimum(sample_shapes(repeated_points, "vertebra"), sample_shapes(points, "hyoid"))


def compute_maxilla(points: Points, sockets: Field, sinus: Field, nasal_cavity: Field) -> Field:
    _, y, _ = points
    nasal_wall = blend_intersection([nasal_cavity - 1.2, 8 - y, y - 50], 1)
    processes = sample_shapes(
        points,
        "maxillary_ridge",
        "hard_palate",
        "nasal_spine",
        "piriform_rim",
        "zygoma",
        "pterygoid_plates",
    )
    solid = blend_union([processes, sinus - 1.2, nasal_wall, sockets], 1.8)
    sinus_above_roots = blend_intersection([sinus, -sockets], 1.5)
    incisive_canal = sample_shapes(points, "incisive_canal")
    return blend_intersection([solid, -sinus_above_roots, -nasal_cavity, -incisive_canal], 0.3)


def compute_head_fields(
    head_points: Points, dentition: DentitionFields, rng: np.random.Generator
) -> HeadFields:
    points = np.stack([np.abs(head_points[0]), *head_points[1:]])
    irregularity = create_waves(head_points, 15, rng)
    sinus = sample_shapes(points, "maxillary_sinus") + 0.3 * irregularity
    nasal_cavity = sample_shapes(points, "nasal_cavity")
    concha = sample_shapes(points, "nasal_concha")
    maxilla = compute_maxilla(points, dentition.upper_sockets, sinus, nasal_cavity)
    basal_bone = sample_shapes(points, "mandibular_body", "ramus", "condyle")
    sinus = np.maximum(sinus, -maxilla)
    nasal_air = blend_intersection(
        [nasal_cavity + MUCOSA_THICKNESS_MM, 2 + 0.35 * irregularity - concha], 0.8
    )
    other_air = sample_shapes(points, "nostril", "pharynx", "occlusal_gap", "palatal_gap")
    other_air += 0.55 * irregularity
    return HeadFields(
        skin=compute_skin(points),
        muscle=blend_union([compute_ellipsoid_distance(points, *part) for part in MUSCLES], 1),
        air=blend_union([sinus + MUCOSA_THICKNESS_MM, nasal_air, other_air], 0.8),
        mandible=blend_union([basal_bone, dentition.lower_sockets], 1.4),
        maxilla=maxilla,
        other_bone=np.minimum(compute_neck_bones(points), concha + 0.25),
        canal=sample_shapes(points, "mandibular_canal"),
        sinus=sinus,
    )
