"""The seeded, resumable training loop."""

from collections.abc import Callable
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from common.muon import apply_muon_step

SEED = 7
PEAK_LEARNING_RATE = 6e-3
WARMUP_STEP_COUNT = 30
DECAY_FRACTION = 0.6
# Small batches have noisy statistics, so the last steps train against the running statistics.
FROZEN_NORMALIZATION_FRACTION = 0.15
EMA_DECAY = 0.99
CHECKPOINT_INTERVAL = 100

type LossFunction = Callable[[nn.Module, np.random.Generator], Tensor]


def compute_learning_rate(step: int, step_count: int, peak_learning_rate: float) -> float:
    warmup = (step + 1) / WARMUP_STEP_COUNT
    decay = (1 - step / step_count) / DECAY_FRACTION
    return peak_learning_rate * min(warmup, 1, decay)


class Trainer:
    """Trains kernels with Muon and the other parameters with AdamW, and averages the weights."""

    def __init__(self, create_network: Callable[[], nn.Module], checkpoint_path: Path) -> None:
        torch.manual_seed(SEED)
        torch.set_flush_denormal(True)
        self.checkpoint_path = checkpoint_path
        self.network = create_network()
        nn.utils.convert_conv3d_weight_memory_format(self.network, torch.channels_last_3d)
        parameters = list(self.network.parameters())
        self.kernels = [parameter for parameter in parameters if parameter.ndim > 1]
        self.velocities = [torch.zeros_like(kernel) for kernel in self.kernels]
        self.optimizer = torch.optim.AdamW(vector for vector in parameters if vector.ndim == 1)
        self.average = AveragedModel(
            self.network, multi_avg_fn=get_ema_multi_avg_fn(EMA_DECAY), use_buffers=True
        )
        self.step = 0
        if checkpoint_path.exists():
            self.load_checkpoint()

    def train_network(
        self,
        compute_loss: LossFunction,
        step_count: int,
        peak_learning_rate: float = PEAK_LEARNING_RATE,
    ) -> nn.Module:
        """Continues up to `step_count` and returns the averaged network in evaluation mode.

        Each step has its own random generator, so a resumed run equals an uninterrupted one.
        """
        losses = []
        while self.step < step_count:
            self.network.train(self.step < (1 - FROZEN_NORMALIZATION_FRACTION) * step_count)
            loss = compute_loss(self.network, np.random.default_rng([SEED, self.step]))
            learning_rate = compute_learning_rate(self.step, step_count, peak_learning_rate)
            self.update_weights(loss, learning_rate)
            losses.append(loss.item())
            self.step += 1
            if self.step % CHECKPOINT_INTERVAL == 0 or self.step == step_count:
                self.save_checkpoint()
                print(f"step {self.step}/{step_count} loss {np.mean(losses):.4f}", flush=True)
                losses.clear()
        return self.average.module.eval()

    def update_weights(self, loss: Tensor, learning_rate: float) -> None:
        self.network.zero_grad()
        torch.autograd.backward(loss)
        nn.utils.clip_grad_norm_(self.network.parameters(), max_norm=1.0)
        for kernel, velocity in zip(self.kernels, self.velocities, strict=True):
            apply_muon_step(kernel, velocity, learning_rate)
        self.optimizer.param_groups[0]["lr"] = learning_rate
        self.optimizer.step()
        self.average.update_parameters(self.network)

    def save_checkpoint(self) -> None:
        checkpoint = {
            "step": self.step,
            "network": self.network.state_dict(),
            "average": self.average.state_dict(),
            "optimizer": self.optimizer.state_dict(),
            "velocities": self.velocities,
        }
        self.checkpoint_path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = self.checkpoint_path.with_suffix(".tmp")
        torch.save(checkpoint, temporary_path)
        temporary_path.replace(self.checkpoint_path)

    def load_checkpoint(self) -> None:
        checkpoint = torch.load(self.checkpoint_path)
        self.step = checkpoint["step"]
        self.network.load_state_dict(checkpoint["network"])
        self.average.load_state_dict(checkpoint["average"])
        self.optimizer.load_state_dict(checkpoint["optimizer"])
        self.velocities = checkpoint["velocities"]
