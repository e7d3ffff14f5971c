"""The training cases, prepared once and cached as NumPy archives."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from pathlib import Path

import numpy as np

from anatomy.labels import convert_labels, fill_marrow, label_implants, mark_unlabelled_midface
from common.normalization import normalize_gray_values
from common.scans import read_scan
from common.volume import Volume, Volumes, load_cached_volumes, read_label_map
from phantom.generate import Grid, generate_phantom

# dentvoxel-0074 and mmdental-382 are left out for evaluation.
SCAN_WEIGHTS = {
    "dentvoxel-0001": 1.0,
    "dentvoxel-0021": 1.0,
    "dentvoxel-0047": 1.0,
    "denct-implants": 0.5,
    "planmeca-demo": 0.4,
    "slicer-head": 0.6,
}
SCANS_WITH_UNLABELLED_IMPLANTS = ["dentvoxel-0021"]
LABEL_CORRECTIONS = {
    "denct-implants": mark_unlabelled_midface,
    "planmeca-demo": mark_unlabelled_midface,
    "slicer-head": fill_marrow,
}
# The sample study has another seed, so it is never trained on.
PHANTOM_SEEDS = [101, 102, 103]
PHANTOM_WEIGHT = 0.13
PHANTOM_GRID = Grid(size=(190, 164, 140), spacing_mm=0.6, center_mm=(0, 35, -2))


@dataclass(frozen=True)
class Case:
    name: str
    sampling_weight: float
    image: Volume[np.float32]
    labels: Volume[np.uint8]


def read_labelled_scan(scan_directory: Path, name: str) -> Volumes:
    image = read_scan(scan_directory / f"{name}.zip")
    source = read_label_map(scan_directory / "labels" / f"{name}.anatomy.nii.gz")
    if name in SCANS_WITH_UNLABELLED_IMPLANTS:
        source = label_implants(source, image)
    labels = convert_labels(source)
    if name in LABEL_CORRECTIONS:
        labels = LABEL_CORRECTIONS[name](labels)
    return {"image": Volume(normalize_gray_values(image.voxels), image.affine), "labels": labels}


def create_labelled_phantom(seed: int) -> Volumes:
    phantom = generate_phantom(seed, PHANTOM_GRID)
    labels = convert_labels(Volume(phantom.anatomy, PHANTOM_GRID.affine))
    image = normalize_gray_values(phantom.image.astype(np.float32))
    return {"image": Volume(image, PHANTOM_GRID.affine), "labels": labels}


def load_case(path: Path, weight: float, create_volumes: Callable[[], Volumes]) -> Case:
    volumes = load_cached_volumes(path, create_volumes)
    return Case(path.stem, weight, volumes["image"], volumes["labels"])


def load_cases(scan_directory: Path, cache_directory: Path) -> list[Case]:
    sources = [
        (name, weight, partial(read_labelled_scan, scan_directory, name))
        for name, weight in SCAN_WEIGHTS.items()
    ]
    sources += [
        (f"phantom-{seed}", PHANTOM_WEIGHT, partial(create_labelled_phantom, seed))
        for seed in PHANTOM_SEEDS
    ]
    return [
        load_case(cache_directory / f"{name}.npz", weight, create_volumes)
        for name, weight, create_volumes in sources
    ]
