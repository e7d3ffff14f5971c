"""Gray-value normalization. Keep in step with src/core/inference/gray-levels.ts."""

import numpy as np
from numpy.typing import NDArray

# Air, padding and everything outside the scan clip to MIN_VALUE; metal clips to MAX_VALUE.
MIN_VALUE = -0.45
MAX_VALUE = 3.0


def estimate_gray_levels(values: NDArray[np.float32]) -> tuple[float, float]:
    """Returns the gray values of soft tissue and of dense bone, which normalize to 0 and 1."""
    unpadded = values[values > values.min()]
    low, high = np.quantile(unpadded, [0.01, 0.99])
    tissue = unpadded[unpadded > low + 0.2 * (high - low)]
    soft_tissue, bone = np.quantile(tissue, [0.3, 0.97])
    return float(soft_tissue), float(bone)


def normalize_gray_values(voxels: NDArray[np.float32]) -> NDArray[np.float32]:
    """Leaves the result unclipped, because augmentation changes the gain before it clips."""
    soft_tissue, bone = estimate_gray_levels(voxels[::3, ::3, ::3])
    return ((voxels - soft_tissue) / (bone - soft_tissue)).astype(np.float32)
