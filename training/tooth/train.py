"""Trains the tooth network, resuming from any checkpoint, and exports it to ONNX."""

import argparse
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from common.onnx_export import MODEL_DIRECTORY, export_onnx
from common.trainer import Trainer
from tooth.cases import load_cases
from tooth.network import CenteredToothNetwork, ToothNetwork
from tooth.sampler import BatchShape, Patch, PatchSampler

OUTPUT_DIRECTORY = Path(__file__).parents[1] / "output" / "tooth"
STEP_COUNT = 3500
# Small cubes teach edges cheaply. Only the app's own crop shows enough of the antagonist.
CUBE_STEP_COUNT = 2200
CUBE_BATCH = BatchShape(patch_count=2, depth=64, height=64, width=64)
APP_CROP_BATCH = BatchShape(patch_count=1, depth=112, height=80, width=64)
FINE_TUNING_STEP_COUNT = 2000
FINE_TUNING_LEARNING_RATE = 2.5e-3
CROSS_ENTROPY_WEIGHT = 4.0
TOOTH_SMOOTHING_VOXELS = 1000.0
PULP_SMOOTHING_VOXELS = 100.0
PULP_WEIGHT = 0.6


def compute_mask_losses(logits: Tensor, expected: Tensor, smoothing_voxels: float) -> Tensor:
    """Returns binary cross-entropy plus soft Dice loss for each patch of the batch."""
    logits, expected = logits.flatten(1).contiguous(), expected.flatten(1)
    cross_entropy = functional.binary_cross_entropy_with_logits(logits, expected, reduction="none")
    probabilities = logits.sigmoid()
    overlap = 2 * (probabilities * expected).sum(1) + smoothing_voxels
    dice = overlap / (probabilities.sum(1) + expected.sum(1) + smoothing_voxels)
    return CROSS_ENTROPY_WEIGHT * cross_entropy.mean(1) + 1 - dice


def compute_batch_loss(network: nn.Module, batch: Patch) -> Tensor:
    tooth_logits, pulp_logits = network(batch.image, batch.target_zyx).unbind(1)
    tooth_losses = compute_mask_losses(tooth_logits, batch.tooth, TOOTH_SMOOTHING_VOXELS)
    pulp_losses = compute_mask_losses(pulp_logits, batch.pulp, PULP_SMOOTHING_VOXELS)
    return (tooth_losses + PULP_WEIGHT * batch.has_pulp_label * pulp_losses).mean()


def train_base_network(sampler: PatchSampler) -> nn.Module:
    trainer = Trainer(ToothNetwork, OUTPUT_DIRECTORY / "tooth.pt")

    def compute_loss(network: nn.Module, rng: np.random.Generator) -> Tensor:
        is_cube_stage = trainer.step < CUBE_STEP_COUNT
        # A single patch is too small a batch for normalization statistics.
        network.train(is_cube_stage)
        shape = CUBE_BATCH if is_cube_stage else APP_CROP_BATCH
        return compute_batch_loss(network, sampler.sample_batch(rng, shape))

    return trainer.train_network(compute_loss, STEP_COUNT)


def fine_tune_network(base_network: nn.Module, sampler: PatchSampler) -> nn.Module:
    trainer = Trainer(lambda: base_network, OUTPUT_DIRECTORY / "fine-tuned.pt")

    def compute_loss(network: nn.Module, rng: np.random.Generator) -> Tensor:
        return compute_batch_loss(network.eval(), sampler.sample_batch(rng, APP_CROP_BATCH))

    return trainer.train_network(compute_loss, FINE_TUNING_STEP_COUNT, FINE_TUNING_LEARNING_RATE)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--scans", type=Path, required=True, help="zipped scans and labels/")
    parser.add_argument("--shapes", type=Path, required=True, help="dundee-<FDI>.nii.gz files")
    arguments = parser.parse_args()
    sampler = PatchSampler(
        load_cases(arguments.scans, arguments.shapes, OUTPUT_DIRECTORY / "volumes")
    )
    network = fine_tune_network(train_base_network(sampler), sampler)
    export_onnx(
        CenteredToothNetwork(network), torch.zeros(1, 1, 48, 32, 32), MODEL_DIRECTORY / "tooth.onnx"
    )


if __name__ == "__main__":
    main()
