"""The network, and the file from which packages/core/src/recogniser/network.ts runs it."""

import hashlib
import json
from pathlib import Path

import torch
from torch import Tensor, nn

from sound import BANDS

CHANNELS = 96
DILATIONS = [1, 2, 4, 1, 2, 4, 8]
EMBEDDING = 40
# After the embedding come: is a word being said, speech's share of the power, does a word start.
OUTPUTS = EMBEDDING + 3
# How many frames after a frame the network answers for it.
DELAY = 4
ONSET_DELAY = 9
# Leaves two thirds of each layer's inputs at zero, which the app skips.
SPARSITY = 0.4
# A weight is stored as one printable character: its code less ZERO_CODE.
LEVELS, ZERO_CODE = 45, 80


def convolve(inputs: Tensor, weights: Tensor, dilation: int, onto: Tensor) -> Tensor:
    """`weights` holds the columns for this frame, then those for `dilation` frames later."""
    total = torch.addmm(onto, inputs, weights[:, :CHANNELS])
    return total + nn.functional.pad(
        inputs[:-dilation] @ weights[:, CHANNELS:], (0, 0, dilation, 0)
    )


class Network(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.first = nn.Parameter(torch.randn(BANDS, 2 * CHANNELS) * 0.15)
        self.hidden = nn.Parameter(torch.randn(len(DILATIONS), CHANNELS, 2 * CHANNELS) * 0.05)
        self.norms = [
            nn.BatchNorm1d(CHANNELS, momentum=0.02, affine=False) for _ in range(len(DILATIONS) + 1)
        ]
        self.registered_norms = nn.ModuleList(self.norms)
        self.last = nn.Linear(CHANNELS, OUTPUTS)

    def forward(self, features: Tensor) -> Tensor:
        state = convolve(features, self.first, 1, torch.zeros(1))
        for norm, weights, dilation in zip(self.norms, self.hidden, DILATIONS, strict=False):
            state = convolve(norm(state).sub_(SPARSITY).relu_(), weights, dilation, state)
        outputs: Tensor = self.last(self.norms[-1](state).sub_(SPARSITY).relu_())
        return outputs


def rounded(values: Tensor) -> list[float]:
    return [float(f"{value:.4g}") for value in values.tolist()]


def quantised(weights: Tensor) -> dict[str, object]:
    scales = weights.abs().amax(dim=0) / LEVELS
    codes = (weights / scales).round().int().flatten() + ZERO_CODE
    return {"weights": "".join(map(chr, codes.tolist())), "scales": rounded(scales)}


def activation(norm: nn.BatchNorm1d) -> dict[str, object]:
    assert norm.running_mean is not None and norm.running_var is not None
    gains = (norm.running_var + norm.eps).rsqrt()
    return {"gains": rounded(gains), "offsets": rounded(-norm.running_mean * gains - SPARSITY)}


@torch.no_grad()
def export(network: Network, folder: Path) -> None:
    layers = zip([network.first, *network.hidden], [1, *DILATIONS], network.norms, strict=True)
    model = {
        "layers": [
            {"dilation": dilation, **activation(norm), **quantised(weights)}
            for weights, dilation, norm in layers
        ],
        "output": {"biases": rounded(network.last.bias), **quantised(network.last.weight.T)},
    }
    version = hashlib.sha256(json.dumps(model).encode()).hexdigest()[:8]
    (folder / "weights.json").write_text(json.dumps(model, separators=(",", ":")) + "\n")
    # By itself, so that the app can check a taught voice without loading the weights.
    (folder / "weights-version.json").write_text(json.dumps(version) + "\n")
