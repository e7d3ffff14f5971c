"""The training cases: real scans, and phantoms of a few neighboring teeth."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from functools import partial
from pathlib import Path

import numpy as np
from scipy import ndimage

from anatomy.cases import SCANS_WITH_UNLABELLED_IMPLANTS
from anatomy.labels import label_implants
from common.normalization import normalize_gray_values
from common.scans import read_scan
from common.volume import Volume, Volumes, load_cached_volumes, read_label_map
from phantom.generate import Grid, create_random_dentition, render_phantom
from phantom.scanner import Scanner
from tooth.network import SPACING_MM
from tooth.scanned_shapes import find_scanned_shape

# planmeca-demo is left out for evaluation.
SCAN_WEIGHTS = {
    "mmdental-382": 0.28,
    "denct-implants": 0.18,
    "dentvoxel-0001": 0.09,
    "dentvoxel-0021": 0.09,
    "dentvoxel-0047": 0.09,
    "dentvoxel-0074": 0.09,
}
MIN_FDI_NUMBER = 11
PHANTOM_COUNT = 12
PHANTOM_WEIGHT = 0.015
PHANTOM_SIZE = (96, 104, 176)
SCANNED_SHAPE_PROBABILITY = 0.4
SCANNER_VOXEL_RANGE_MM = (0.075, 0.4)


@dataclass(frozen=True)
class Case:
    sampling_weight: float
    image: Volume[np.float32]
    anatomy: Volume[np.uint8]
    pulp: Volume[np.uint8] | None


def fill_pulp_cavities(anatomy: Volume[np.uint8], pulp: Volume[np.uint8]) -> Volume[np.uint8]:
    """Adds each pulp to its tooth. The model labels leave most upper pulps as background."""
    is_pulp = ndimage.affine_transform(
        pulp.voxels.T > 0,
        np.linalg.inv(pulp.affine) @ anatomy.affine,
        output_shape=anatomy.voxels.shape[::-1],
        order=0,
    ).T
    labels = anatomy.voxels.copy()
    for number, box in enumerate(ndimage.find_objects(labels), start=1):
        if number >= MIN_FDI_NUMBER and box:
            is_tooth = labels[box] == number
            is_cavity = ndimage.binary_fill_holes(is_tooth | is_pulp[box]) & (labels[box] == 0)
            labels[box][ndimage.binary_propagation(is_tooth, mask=is_cavity)] = number
    return Volume(labels, anatomy.affine)


def read_labelled_scan(scan_directory: Path, name: str) -> Volumes:
    scan = read_scan(scan_directory / f"{name}.zip")
    anatomy = read_label_map(scan_directory / "labels" / f"{name}.anatomy.nii.gz")
    if name in SCANS_WITH_UNLABELLED_IMPLANTS:
        anatomy = label_implants(anatomy, scan)
    volumes: Volumes = {
        "image": Volume(normalize_gray_values(scan.voxels), scan.affine),
        "anatomy": anatomy,
    }
    pulp_path = scan_directory / "labels" / f"{name}.pulp.nii.gz"
    if pulp_path.exists():
        pulp = read_label_map(pulp_path)
        volumes.update(anatomy=fill_pulp_cavities(anatomy, pulp), pulp=pulp)
    return volumes


def create_phantom(shape_directory: Path, seed: int) -> Volumes:
    """Renders at the network's spacing, with the blur that a random voxel size leaves there."""
    rng = np.random.default_rng(seed)
    teeth = [
        replace(tooth, compute_shape=find_scanned_shape(shape_directory, tooth.fdi_number))
        if rng.random() < SCANNED_SHAPE_PROBABILITY
        else tooth
        for tooth in create_random_dentition(rng)
    ]
    x_mm, y_mm, _ = teeth[rng.integers(len(teeth))].neck_mm
    voxel_mm = rng.uniform(*SCANNER_VOXEL_RANGE_MM)
    scanner = Scanner(blur_mm=float(np.hypot(0.1, 0.7 * voxel_mm)), noise_level=rng.uniform(20, 90))
    grid = Grid(PHANTOM_SIZE, SPACING_MM, (x_mm, y_mm, 0))
    phantom = render_phantom(seed, grid, teeth, scanner, deformation_mm=1.6)
    return {
        "image": Volume(normalize_gray_values(phantom.image.astype(np.float32)), grid.affine),
        "anatomy": Volume(phantom.anatomy, grid.affine),
        "pulp": Volume(phantom.pulp.astype(np.uint8), grid.affine),
    }


def load_case(path: Path, sampling_weight: float, create_volumes: Callable[[], Volumes]) -> Case:
    volumes = load_cached_volumes(path, create_volumes)
    return Case(sampling_weight, volumes["image"], volumes["anatomy"], volumes.get("pulp"))


def load_cases(scan_directory: Path, shape_directory: Path, cache_directory: Path) -> list[Case]:
    scans = [
        load_case(
            cache_directory / f"{name}.npz",
            weight,
            partial(read_labelled_scan, scan_directory, name),
        )
        for name, weight in SCAN_WEIGHTS.items()
    ]
    phantoms = [
        load_case(
            cache_directory / f"phantom-{seed}.npz",
            PHANTOM_WEIGHT,
            partial(create_phantom, shape_directory, seed),
        )
        for seed in range(100, 100 + PHANTOM_COUNT)
    ]
    return scans + phantoms
