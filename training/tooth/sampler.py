"""Draws augmented patches, each with a target and the masks expected for that target."""

from typing import NamedTuple

import numpy as np
import torch
from numpy.typing import NDArray
from scipy import ndimage
from scipy.spatial.transform import Rotation
from torch import Tensor
from torch.nn import functional

from common.augmentation import add_metal, blur_patch, create_field_of_view, simulate_scanner
from common.normalization import MIN_VALUE
from common.patches import create_patch_points, sample_image, sample_labels
from tooth.cases import MIN_FDI_NUMBER, Case
from tooth.network import SPACING_MM

POINT_STRIDE = 2

BONE_LABELS = (1, 2)
CROWN_LABEL = 5
IMPLANT_LABEL = 6
NO_TOOTH = 255

MIN_TOOTH_POINT_COUNT = 150
MIN_TOOTH_CLEARANCE_MM = 0.9
MAX_CROWN_DISTANCE_MM = 3.0
NEAR_TOOTH_DISTANCE_MM = 5.0

NO_TOOTH_PROBABILITY = 0.13
CENTRAL_TARGET_PROBABILITY = 0.6
# Teaches the true width of a narrow canal that a soft reconstruction has spread out.
PULP_BLUR_PROBABILITY = 0.35
METAL_PROBABILITY = 0.08
CROPPED_FIELD_PROBABILITY = 0.08
TILT_PROBABILITY = 0.15
MAX_TILT_DEG = 90

type PointList = NDArray[np.float64]


def choose_point(rng: np.random.Generator, points_mm: PointList) -> PointList:
    return np.asarray(rng.choice(points_mm))


def tilt_points(rng: np.random.Generator, points_mm: Tensor, center_mm: PointList) -> Tensor:
    """Rotates about the left-right axis, so that a tooth lies like an impacted third molar."""
    angle_deg = rng.uniform(-MAX_TILT_DEG, MAX_TILT_DEG)
    rotation = torch.tensor(Rotation.from_euler("x", angle_deg, degrees=True).as_matrix()).float()
    center = torch.tensor(center_mm).float()
    return functional.linear(points_mm - center, rotation, center)


class BatchShape(NamedTuple):
    """A cubic patch lies anywhere on the tooth; a taller one is centered on the target."""

    patch_count: int
    depth: int
    height: int
    width: int


class Patch(NamedTuple):
    image: Tensor
    target_zyx: Tensor
    tooth: Tensor
    pulp: Tensor
    has_pulp_label: Tensor


class CaseTargets:
    """Where a user might tap in one case: on each tooth, and on bone, air or an implant."""

    def __init__(self, case: Case) -> None:
        def find_points_mm(mask: NDArray[np.bool_]) -> PointList:
            return case.anatomy.compute_points_mm(np.argwhere(mask) * POINT_STRIDE)

        labels = case.anatomy.voxels[::POINT_STRIDE, ::POINT_STRIDE, ::POINT_STRIDE]
        distance_mm, nearest_indices = ndimage.distance_transform_edt(
            labels < MIN_FDI_NUMBER, case.anatomy.spacing_zyx_mm * POINT_STRIDE, return_indices=True
        )
        is_crown_on_tooth = (labels == CROWN_LABEL) & (distance_mm < MAX_CROWN_DISTANCE_MM)
        labels = np.where(is_crown_on_tooth, labels[tuple(nearest_indices)], labels)
        common_labels = np.flatnonzero(np.bincount(labels.ravel()) >= MIN_TOOTH_POINT_COUNT)
        self.teeth = {
            int(number): find_points_mm(labels == number)
            for number in common_labels[common_labels >= MIN_FDI_NUMBER]
        }
        is_clear = (distance_mm > MIN_TOOTH_CLEARANCE_MM) & (labels < MIN_FDI_NUMBER)
        is_near = is_clear & (distance_mm < NEAR_TOOTH_DISTANCE_MM)
        is_bone = is_clear & np.isin(labels, BONE_LABELS)
        is_implant = is_clear & np.isin(labels, [CROWN_LABEL, IMPLANT_LABEL])
        regions = (is_near, is_bone, is_implant, labels == IMPLANT_LABEL)
        self.other_regions = [find_points_mm(region) for region in regions if region.any()]

    def choose_target(self, rng: np.random.Generator) -> tuple[int, PointList, PointList]:
        """Returns the FDI number or NO_TOOTH, the target, and the center of the patch."""
        if rng.random() < NO_TOOTH_PROBABILITY:
            target_mm = choose_point(rng, self.other_regions[rng.integers(len(self.other_regions))])
            return NO_TOOTH, target_mm, target_mm + rng.uniform(-3, 3, 3)
        number = int(rng.choice(list(self.teeth)))
        points_mm = self.teeth[number]
        centroid_mm = points_mm.mean(axis=0)
        is_central = rng.random() < CENTRAL_TARGET_PROBABILITY
        target_mm = (
            centroid_mm + rng.normal(0, 0.8, 3) if is_central else choose_point(rng, points_mm)
        )
        shift_mm = centroid_mm - target_mm + rng.normal(0, [1.5, 1.5, 4.5])
        return number, target_mm, target_mm + np.clip(shift_mm, -6.5, 6.5)


class PatchSampler:
    def __init__(self, cases: list[Case]) -> None:
        self.cases = cases
        self.targets = [CaseTargets(case) for case in cases]

    def sample_batch(self, rng: np.random.Generator, shape: BatchShape) -> Patch:
        patches = [self.sample_patch(rng, shape) for _ in range(shape.patch_count)]
        return Patch(*map(torch.stack, zip(*patches, strict=True)))

    def sample_patch(self, rng: np.random.Generator, shape: BatchShape) -> Patch:
        weights = np.array([case.sampling_weight for case in self.cases])
        case_index = rng.choice(len(weights), p=weights / weights.sum())
        case = self.cases[case_index]
        number, target_mm, center_mm = self.targets[case_index].choose_target(rng)
        if shape.depth > shape.width:
            center_mm = target_mm + rng.uniform(-0.6, 0.6, 3)
        # The shared augmentations take cubes, of which a patch is the central part.
        y_margin, x_margin = (shape.depth - shape.height) // 2, (shape.depth - shape.width) // 2
        region = np.s_[:, y_margin : y_margin + shape.height, x_margin : x_margin + shape.width]
        points_mm = create_patch_points(rng, center_mm, shape.depth, SPACING_MM)[
            region
        ].contiguous()
        if rng.random() < TILT_PROBABILITY:
            points_mm = tilt_points(rng, points_mm, center_mm)
        distances_mm = torch.linalg.vector_norm(points_mm - torch.tensor(target_mm).float(), dim=-1)
        target_zyx = torch.tensor(
            np.unravel_index(distances_mm.numpy().argmin(), distances_mm.shape)
        )

        image, is_inside = sample_image(case.image, points_mm)
        labels = sample_labels(case.anatomy, points_mm)
        if case.pulp and rng.random() < PULP_BLUR_PROBABILITY:
            image = blur_patch(torch.lerp(image, blur_patch(image), rng.random()))
        padding = (x_margin, x_margin, y_margin, y_margin)
        cube = functional.pad(image, padding, mode="replicate")
        if rng.random() < METAL_PROBABILITY:
            is_enamel = functional.pad(labels >= MIN_FDI_NUMBER, padding) & (cube > 1)
            cube = add_metal(rng, cube, is_enamel, SPACING_MM)
        if rng.random() < CROPPED_FIELD_PROBABILITY:
            is_inside &= create_field_of_view(rng, shape.depth, SPACING_MM)[region]
        image = torch.where(is_inside, simulate_scanner(rng, cube)[region], MIN_VALUE)
        tooth = (labels == number) & is_inside
        pulp = tooth & (sample_labels(case.pulp, points_mm) > 0 if case.pulp else False)
        has_pulp_label = torch.tensor(float(case.pulp is not None))
        return Patch(image[None], target_zyx.float(), tooth.float(), pulp.float(), has_pulp_label)
