"""A voxel array with its position in DICOM patient coordinates (LPS, mm)."""

from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import nibabel
import numpy as np
from numpy.typing import NDArray

RAS_TO_LPS = np.diag([-1.0, -1.0, 1.0, 1.0])


@dataclass(frozen=True)
class Volume[Scalar: np.generic]:
    """`voxels` is indexed [z, y, x]; `affine` maps (x, y, z, 1) indices to patient mm."""

    voxels: NDArray[Scalar]
    affine: NDArray[np.float64]

    @property
    def spacing_zyx_mm(self) -> NDArray[np.float64]:
        return np.asarray(np.linalg.norm(self.affine[:3, :3], axis=0)[::-1])

    def compute_points_mm(self, indices_zyx: NDArray[np.intp]) -> NDArray[np.float64]:
        """Converts (n, 3) array indices to (n, 3) patient points."""
        return np.asarray(indices_zyx[:, ::-1] @ self.affine[:3, :3].T + self.affine[:3, 3])


type Volumes = dict[str, Volume[Any]]


def read_label_map(path: Path) -> Volume[np.uint8]:
    """Reads a NIfTI label map and converts its RAS affine to patient coordinates."""
    image = nibabel.Nifti1Image.from_filename(path)
    voxels = np.ascontiguousarray(np.asarray(image.dataobj).T, dtype=np.uint8)
    return Volume(voxels, RAS_TO_LPS @ image.affine)


def load_cached_volumes(path: Path, create_volumes: Callable[[], Volumes]) -> Volumes:
    """Reads the NumPy archive at `path`, which the first call creates."""
    if not path.exists():
        volumes = create_volumes()
        voxels = {name: volume.voxels for name, volume in volumes.items()}
        affines = {f"{name}_affine": volume.affine for name, volume in volumes.items()}
        path.parent.mkdir(parents=True, exist_ok=True)
        np.savez(path, allow_pickle=False, **voxels, **affines)
    with np.load(path) as archive:
        names = [name for name in archive if not name.endswith("_affine")]
        return {name: Volume(archive[name], archive[f"{name}_affine"]) for name in names}
