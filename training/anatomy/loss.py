"""Binary cross-entropy plus soft Dice for each output channel, on partly labelled patches."""

import torch
from torch import Tensor
from torch.nn import functional

from anatomy.labels import Label
from anatomy.stages import Stage

CROSS_ENTROPY_WEIGHT = 4.0
DICE_SMOOTHING_VOXELS = 200.0


def is_unknown(label: Label, output: tuple[Label, ...]) -> bool:
    return label == Label.UNLABELLED_MIDFACE and Label.UPPER_JAW in output


def compute_segmentation_loss(stage: Stage, logits: Tensor, labels: Tensor) -> Tensor:
    target_table = [[label in output for label in Label] for output in stage.outputs]
    known_table = [[not is_unknown(label, output) for label in Label] for output in stage.outputs]
    indices = labels.flatten().int()
    targets = torch.tensor(target_table).float().index_select(1, indices)
    known = torch.tensor(known_table).float().index_select(1, indices)
    logits = logits.transpose(0, 1).flatten(1).contiguous()

    cross_entropy = functional.binary_cross_entropy_with_logits(logits, targets, known)
    probabilities = logits.sigmoid() * known
    overlap = 2 * (probabilities * targets).sum(1) + DICE_SMOOTHING_VOXELS
    dice = overlap / (probabilities.sum(1) + targets.sum(1) + DICE_SMOOTHING_VOXELS)
    return CROSS_ENTROPY_WEIGHT * cross_entropy + torch.tensor(stage.output_weights).dot(1 - dice)
