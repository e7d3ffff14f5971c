"""Draws class-balanced, augmented batches for one stage."""

from dataclasses import replace

import numpy as np
import torch
from numpy.typing import NDArray
from scipy import ndimage
from torch import Tensor

from anatomy.cases import Case
from anatomy.labels import Label
from anatomy.stages import Stage
from common.augmentation import add_metal, create_field_of_view, simulate_scanner
from common.normalization import MIN_VALUE
from common.patches import create_patch_points, sample_image, sample_labels
from common.volume import Volume

CENTER_STRIDE = 4
CENTER_JITTER_FRACTION = 0.25
METAL_PROBABILITY = 0.25
CROPPED_FIELD_PROBABILITY = 0.3


def find_centers_mm(labels: Volume[np.uint8], label: Label) -> NDArray[np.float64]:
    subsampled = labels.voxels[::CENTER_STRIDE, ::CENTER_STRIDE, ::CENTER_STRIDE]
    return labels.compute_points_mm(np.argwhere(subsampled == label) * CENTER_STRIDE)


def antialias_case(case: Case, spacing_mm: float) -> Case:
    """Matches the variance of the box filter with which the app resamples a study."""
    variance = np.maximum((spacing_mm / case.image.spacing_zyx_mm) ** 2 - 1, 0) / 12
    voxels = ndimage.gaussian_filter(case.image.voxels, np.sqrt(variance), truncate=2)
    return replace(case, image=Volume(voxels, case.image.affine))


def choose_index(rng: np.random.Generator, weights: list[float]) -> int:
    return int(rng.choice(len(weights), p=np.divide(weights, sum(weights))))


class PatchSampler:
    def __init__(self, stage: Stage, cases: list[Case]) -> None:
        self.stage = stage
        self.cases = [
            antialias_case(case, stage.spacing_mm)
            for case in cases
            if case.name not in stage.excluded_cases
        ]
        self.centers_mm = {
            case.name: [find_centers_mm(case.labels, label) for label in stage.center_weights]
            for case in self.cases
        }

    def sample_batch(self, rng: np.random.Generator) -> tuple[Tensor, Tensor]:
        """Returns images (batch, 1, z, y, x) and labels (batch, z, y, x)."""
        patches = [self.sample_patch(rng) for _ in range(self.stage.batch_size)]
        images, labels = zip(*patches, strict=True)
        return torch.stack(images)[:, None], torch.stack(labels)

    def choose_center_mm(self, rng: np.random.Generator, case: Case) -> NDArray[np.float64]:
        label_index = choose_index(rng, list(self.stage.center_weights.values()))
        centers_mm = self.centers_mm[case.name][label_index]
        jitter_mm = CENTER_JITTER_FRACTION * self.stage.patch_size * self.stage.spacing_mm
        return np.asarray(rng.choice(centers_mm) + rng.uniform(-jitter_mm, jitter_mm, 3))

    def sample_patch(self, rng: np.random.Generator) -> tuple[Tensor, Tensor]:
        size, spacing_mm = self.stage.patch_size, self.stage.spacing_mm
        case = self.cases[choose_index(rng, [case.sampling_weight for case in self.cases])]
        points_mm = create_patch_points(rng, self.choose_center_mm(rng, case), size, spacing_mm)
        image, is_inside = sample_image(case.image, points_mm)
        labels = sample_labels(case.labels, points_mm)
        if rng.random() < METAL_PROBABILITY:
            is_tooth = (labels == Label.UPPER_TEETH) | (labels == Label.LOWER_TEETH)
            image = add_metal(rng, image, is_tooth, spacing_mm)
        if rng.random() < CROPPED_FIELD_PROBABILITY:
            is_inside &= create_field_of_view(rng, size, spacing_mm)
        return torch.where(is_inside, simulate_scanner(rng, image), MIN_VALUE), labels * is_inside
