"""Assembles a phantom on any voxel grid."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np
from numpy.typing import NDArray

from phantom.dentition import Tooth, Treatment, create_dentition
from phantom.dentition_fields import DentitionFields, compute_dentition_fields
from phantom.fields import Field, Points, create_waves
from phantom.head import HeadFields, compute_head_fields
from phantom.scanner import Scanner, simulate_scan
from phantom.tissues import render_tissues

TREATMENT_PROBABILITIES = {
    Treatment.NONE: 0.68,
    Treatment.EXTRACTION: 0.06,
    Treatment.FILLING: 0.1,
    Treatment.ROOT_FILLING: 0.05,
    Treatment.METAL_CROWN: 0.05,
    Treatment.IMPLANT: 0.06,
}


@dataclass(frozen=True)
class Grid:
    """An isotropic, axis-aligned grid; `size` and `center_mm` are in x, y, z order."""

    size: tuple[int, int, int]
    spacing_mm: float
    center_mm: tuple[float, float, float]

    @property
    def origin_mm(self) -> Field:
        return np.array(self.center_mm) - (np.array(self.size) - 1) * self.spacing_mm / 2

    @property
    def affine(self) -> NDArray[np.float64]:
        affine = np.diag([self.spacing_mm] * 3 + [1.0])
        affine[:3, 3] = self.origin_mm
        return affine


@dataclass(frozen=True)
class Phantom:
    """Arrays are indexed [z, y, x]. `anatomy` uses the label values of the real scans."""

    image: Field
    anatomy: NDArray[np.uint8]
    pulp: NDArray[np.bool_]


def create_head_points(grid: Grid, deformation_mm: float, rng: np.random.Generator) -> Points:
    """Maps voxels to head coordinates through a smooth deformation that makes each head unique."""
    indices = np.indices(grid.size[::-1], np.float32)[::-1]
    points = indices * grid.spacing_mm + grid.origin_mm.astype(np.float32).reshape(3, 1, 1, 1)
    displacements = [
        deformation_mm * create_waves(points, 120, rng) + 0.1 * create_waves(points, 16, rng)
        for _ in range(3)
    ]
    head_points: Points = points + np.stack(displacements)
    return head_points


def create_anatomy_labels(head: HeadFields, dentition: DentitionFields) -> NDArray[np.uint8]:
    labels = np.zeros_like(dentition.fdi_numbers)
    labels[head.mandible < 0] = 1
    labels[head.maxilla < 0] = 2
    labels[(head.canal < 0) & (head.mandible < 0)] = 3
    labels[head.sinus < 0] = 4
    labels[dentition.metal_crown < 0] = 5
    labels[dentition.implant < 0] = 6
    return np.where(dentition.fdi_numbers > 0, dentition.fdi_numbers, labels)


def render_phantom(
    seed: int, grid: Grid, teeth: Sequence[Tooth], scanner: Scanner, deformation_mm: float
) -> Phantom:
    rng = np.random.default_rng(seed)
    points = create_head_points(grid, deformation_mm, rng)
    dentition = compute_dentition_fields(teeth, points, seed)
    head = compute_head_fields(points, dentition, rng)
    ideal_image = render_tissues(points, head, dentition, grid.spacing_mm, rng)
    return Phantom(
        image=simulate_scan(ideal_image, points, grid.spacing_mm, scanner, rng),
        anatomy=create_anatomy_labels(head, dentition),
        pulp=dentition.pulp < 0,
    )


def create_random_dentition(rng: np.random.Generator) -> list[Tooth]:
    treatments = np.array(list(TREATMENT_PROBABILITIES))
    probabilities = list(TREATMENT_PROBABILITIES.values())
    return [
        replace(tooth, treatment=rng.choice(treatments, p=probabilities))
        for tooth in create_dentition(rng.uniform(1, 4), rng)
    ]


def generate_phantom(seed: int, grid: Grid) -> Phantom:
    """Returns a training phantom whose anatomy, dental treatments and scanner vary with `seed`."""
    rng = np.random.default_rng(seed)
    scanner = Scanner(blur_mm=rng.uniform(0.15, 0.35), noise_level=rng.uniform(20, 80))
    return render_phantom(seed, grid, create_random_dentition(rng), scanner, deformation_mm=1.6)
