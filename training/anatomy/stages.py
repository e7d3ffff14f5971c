"""The three networks. Keep spacings and outputs in step with src/core/inference/anatomy."""

from collections.abc import Mapping
from dataclasses import dataclass

from anatomy.labels import Label
from common.unet import UNet

MANDIBLE = (Label.LOWER_JAW, Label.CANAL)
JAWS_AND_TEETH = (MANDIBLE, (Label.UPPER_JAW,), (Label.UPPER_TEETH,), (Label.LOWER_TEETH,))


@dataclass(frozen=True)
class Stage:
    spacing_mm: float
    patch_size: int
    batch_size: int
    step_count: int
    widths: tuple[int, ...]
    # The labels that make up each output channel, and each channel's share of the loss.
    outputs: tuple[tuple[Label, ...], ...]
    output_weights: tuple[float, ...]
    # How often a patch is centered near each label.
    center_weights: Mapping[Label, float]
    # How many of the last outputs only guide training and are not exported.
    auxiliary_output_count: int = 0
    excluded_cases: tuple[str, ...] = ()
    # Whether the exported model grows its probabilities by one voxel, to be a tolerant prior.
    is_dilated: bool = False

    def create_network(self) -> UNet:
        return UNet(1, len(self.outputs), self.widths)


STAGES = {
    "locator": Stage(
        spacing_mm=1.5,
        patch_size=48,
        batch_size=4,
        step_count=2400,
        widths=(16, 32, 48),
        outputs=JAWS_AND_TEETH,
        output_weights=(0.3, 0.3, 0.2, 0.2),
        center_weights={
            Label.BACKGROUND: 0.45,
            Label.LOWER_JAW: 0.35,
            Label.UPPER_JAW: 0.1,
            Label.UPPER_TEETH: 0.1,
        },
        is_dilated=True,
    ),
    "jaws": Stage(
        spacing_mm=0.6,
        patch_size=48,
        batch_size=4,
        step_count=5400,
        widths=(16, 32, 64),
        outputs=JAWS_AND_TEETH,
        output_weights=(0.25, 0.25, 0.25, 0.25),
        center_weights={
            Label.BACKGROUND: 0.08,
            Label.LOWER_JAW: 0.27,
            Label.UPPER_JAW: 0.3,
            Label.UPPER_TEETH: 0.19,
            Label.LOWER_TEETH: 0.16,
        },
    ),
    "canal": Stage(
        spacing_mm=0.5,
        patch_size=48,
        batch_size=4,
        step_count=4800,
        widths=(16, 32, 64),
        outputs=((Label.CANAL,), MANDIBLE),
        output_weights=(0.8, 0.2),
        center_weights={Label.CANAL: 0.8, Label.LOWER_JAW: 0.17, Label.UPPER_TEETH: 0.03},
        auxiliary_output_count=1,
        # Its canal label is unreliable.
        excluded_cases=("planmeca-demo",),
    ),
}
