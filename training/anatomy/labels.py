"""Converts the source label maps, which follow three conventions, to one set of classes."""

from enum import IntEnum

import numpy as np
from numpy.typing import NDArray
from scipy import ndimage

from common.normalization import normalize_gray_values
from common.volume import Volume


class Label(IntEnum):
    BACKGROUND = 0
    LOWER_JAW = 1
    UPPER_JAW = 2
    UPPER_TEETH = 3
    LOWER_TEETH = 4
    CANAL = 5
    # Background or upper jaw: TotalSegmentator labels only the alveolar part of the maxilla.
    UNLABELLED_MIDFACE = 6


SOURCE_VALUES = {
    Label.LOWER_JAW: [1],
    Label.UPPER_JAW: [2],
    Label.CANAL: [3],
    Label.UPPER_TEETH: [7, *range(11, 29)],
    Label.LOWER_TEETH: [8, *range(31, 49)],
}
SOURCE_CROWN = 5
SOURCE_IMPLANT = 6
MIN_NORMALIZED_METAL_VALUE = 1.7
MARROW_CLOSING_MM = 5.0


def convert_labels(source: Volume[np.uint8]) -> Volume[np.uint8]:
    """Crowns, bridges and implants join the teeth of the nearer jaw."""
    lookup = np.zeros(256, np.uint8)
    for label, values in SOURCE_VALUES.items():
        lookup[values] = label
    labels = lookup[source.voxels]
    is_prosthesis = np.isin(source.voxels, [SOURCE_CROWN, SOURCE_IMPLANT])
    if is_prosthesis.any():
        indices = ndimage.distance_transform_cdt(
            labels == Label.BACKGROUND, return_distances=False, return_indices=True
        )
        nearest = labels[tuple(indices[:, is_prosthesis])]
        is_upper = np.isin(nearest, [Label.UPPER_JAW, Label.UPPER_TEETH])
        labels[is_prosthesis] = np.where(is_upper, Label.UPPER_TEETH, Label.LOWER_TEETH)
    return Volume(labels, source.affine)


def label_implants(source: Volume[np.uint8], image: Volume[np.float32]) -> Volume[np.uint8]:
    """Labels the metal that DentVoxel leaves as background."""
    values = ndimage.affine_transform(
        normalize_gray_values(image.voxels).T,
        np.linalg.inv(image.affine) @ source.affine,
        output_shape=source.voxels.shape[::-1],
        order=1,
    )
    return replace_background(source, values.T > MIN_NORMALIZED_METAL_VALUE, SOURCE_IMPLANT)


def fill_marrow(labels: Volume[np.uint8]) -> Volume[np.uint8]:
    """Closes a mandible that is labelled as a cortical shell."""
    is_lower = np.isin(labels.voxels, [Label.LOWER_JAW, Label.CANAL])
    size = 2 * np.round(MARROW_CLOSING_MM / labels.spacing_zyx_mm / 2).astype(int) + 1
    is_closed = ndimage.minimum_filter(ndimage.maximum_filter(is_lower, size), size)
    is_filled = np.stack([ndimage.binary_fill_holes(plane) for plane in is_closed])
    return replace_background(labels, is_filled, Label.LOWER_JAW)


def mark_unlabelled_midface(labels: Volume[np.uint8]) -> Volume[np.uint8]:
    """Marks the background above the lowest part of the upper jaw, and stray lower jaw there."""
    first_slice_index = int(np.quantile(np.nonzero(labels.voxels == Label.UPPER_JAW)[0], 0.3))
    is_midface = np.zeros(labels.voxels.shape, bool)
    is_midface[first_slice_index:] = True
    components, _ = ndimage.label(labels.voxels == Label.LOWER_JAW)
    is_stray = (components > 0) & (components != np.bincount(components.ravel())[1:].argmax() + 1)
    voxels = labels.voxels.copy()
    voxels[is_midface & (is_stray | (voxels == Label.BACKGROUND))] = Label.UNLABELLED_MIDFACE
    return Volume(voxels, labels.affine)


def replace_background(
    labels: Volume[np.uint8], region: NDArray[np.bool], label: int
) -> Volume[np.uint8]:
    voxels = labels.voxels.copy()
    voxels[region & (voxels == Label.BACKGROUND)] = label
    return Volume(voxels, labels.affine)
