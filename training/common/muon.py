"""Muon for convolution kernels. torch.optim.Muon takes only matrices and computes in bfloat16."""

import torch
from torch import Tensor

MOMENTUM = 0.9
WEIGHT_DECAY = 0.05
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 5
# Gives an update the root mean square of a typical AdamW update, so both share a learning rate.
UPDATE_RMS = 0.2


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (torch.linalg.norm(matrix) + 1e-12)
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = matrix @ matrix.T
        matrix = torch.addmm(matrix, cubic * gram + quintic * gram @ gram, matrix, beta=linear)
    return matrix


@torch.no_grad()
def apply_muon_step(kernel: Tensor, velocity: Tensor, learning_rate: float) -> None:
    """Updates `kernel` and `velocity` in place from `kernel.grad`."""
    assert kernel.grad is not None
    velocity.lerp_(kernel.grad, 1 - MOMENTUM)
    update = orthogonalize_matrix(kernel.grad.lerp(velocity, MOMENTUM).flatten(1))
    step_size = learning_rate * UPDATE_RMS * max(update.shape) ** 0.5
    kernel.mul_(1 - learning_rate * WEIGHT_DECAY).sub_(update.view(kernel.shape), alpha=step_size)
