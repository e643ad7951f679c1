"""Trains the network on a prepared cache and writes its weights: python train.py CACHE OUT."""

import time
from argparse import ArgumentParser
from collections import defaultdict
from pathlib import Path

import numpy as np
import torch
from torch import Tensor

from batches import Mixer
from losses import WEIGHTS, Losses
from network import Network, export

REPORT_STEPS = 500
ADAM_RATE = 4e-3
MUON_RATE = 0.02
MUON_DECAY = 0.03


def orthogonal(matrices: Tensor) -> Tensor:
    """Muon's Newton-Schulz step. PyTorch's own is in bfloat16, which most CPUs emulate slowly."""
    matrices = matrices / matrices.norm(dim=(1, 2), keepdim=True)
    for _ in range(5):
        square = matrices @ matrices.mT
        matrices = 3.4445 * matrices + (2.0315 * square @ square - 4.775 * square) @ matrices
    return matrices


def train(cache: Path, out: Path, steps: int, seed: int) -> None:
    torch.manual_seed(seed)
    mixer, network, losses = Mixer(cache, np.random.default_rng(seed)), Network(), Losses()
    others = [network.first, *network.last.parameters(), *losses.parameters()]
    adam = torch.optim.AdamW(others, weight_decay=0.01)
    momentum = torch.zeros_like(network.hidden)
    totals: dict[str, float] = defaultdict(float)

    for step in range(1, steps + 1):
        batch = mixer.batch()
        parts = losses(network(batch.features), batch)
        adam.zero_grad()
        network.zero_grad()
        sum(WEIGHTS[name] * loss for name, loss in parts.items()).backward()

        rate = min(step / 100, 1, 0.01 + (1 - step / steps) / 0.8)
        adam.param_groups[0]["lr"] = ADAM_RATE * rate
        adam.step()
        with torch.no_grad():
            gradient = network.hidden.grad
            assert gradient is not None
            update = orthogonal(gradient + 0.95 * momentum.mul_(0.95).add_(gradient))
            network.hidden.sub_(MUON_RATE * rate * (update + MUON_DECAY * network.hidden))

        for name, loss in parts.items():
            totals[name] += loss.item() / REPORT_STEPS
        if step % REPORT_STEPS == 0 or step == steps:
            means = " ".join(f"{name} {total:.3f}" for name, total in totals.items())
            print(f"step {step}, {time.process_time():.0f} s: {means}", flush=True)
            totals.clear()
            export(network, out)


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("cache", type=Path)
    parser.add_argument("out", type=Path, help="the folder for weights.json")
    parser.add_argument("--steps", type=int, default=20_000)
    parser.add_argument("--seed", type=int, default=1)
    args = parser.parse_args()
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    train(args.cache, args.out, args.steps, args.seed)


if __name__ == "__main__":
    main()
