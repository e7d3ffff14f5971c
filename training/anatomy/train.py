"""Trains the anatomy networks, resuming from any checkpoints, and exports them to ONNX."""

import argparse
from pathlib import Path

import numpy as np
from torch import Tensor, nn

from anatomy.cases import Case, load_cases
from anatomy.export import export_stage
from anatomy.loss import compute_segmentation_loss
from anatomy.sampler import PatchSampler
from anatomy.stages import STAGES
from common.trainer import Trainer

OUTPUT_DIRECTORY = Path(__file__).parents[1] / "output" / "anatomy"


def train_stage(name: str, cases: list[Case]) -> nn.Module:
    stage = STAGES[name]
    sampler = PatchSampler(stage, cases)

    def compute_loss(network: nn.Module, rng: np.random.Generator) -> Tensor:
        images, labels = sampler.sample_batch(rng)
        return compute_segmentation_loss(stage, network(images), labels)

    trainer = Trainer(stage.create_network, OUTPUT_DIRECTORY / f"{name}.pt")
    return trainer.train_network(compute_loss, stage.step_count)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--scans", type=Path, required=True, help="zipped scans and labels/")
    parser.add_argument("--stages", nargs="+", choices=STAGES, default=list(STAGES))
    arguments = parser.parse_args()
    cases = load_cases(arguments.scans, OUTPUT_DIRECTORY / "volumes")
    for name in arguments.stages:
        export_stage(name, train_stage(name, cases))


if __name__ == "__main__":
    main()
