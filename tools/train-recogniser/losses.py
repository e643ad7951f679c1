"""What the network is asked to learn."""

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from align import PHONES
from batches import FRAMES, PLACES, UNKNOWN, Batch
from network import DELAY, EMBEDDING, ONSET_DELAY

CLASS_SHARPNESS = 14
TAKE_SHARPNESS = 16
# Takes of a word must be more alike than this, so that one threshold suits every word.
LEAST_LIKENESS = 0.55
WEIGHTS = {"state": 1, "previous": 0.25, "takes": 0.7, "said": 1, "share": 8, "onset": 14}


def takes_loss(embeddings: Tensor, batch: Batch) -> Tensor:
    """A take must be nearer to its word's other takes than to other words and to any talk."""
    places = torch.from_numpy(np.array(batch.places)).clamp(0, len(embeddings) - 1)
    takes = embeddings[places]
    likeness = takes.flatten(1) @ takes.flatten(1).T / PLACES
    words = np.array(batch.words)
    same = torch.from_numpy(words[:, None] == words)

    talk = embeddings[torch.from_numpy(batch.onset[: len(embeddings)] == UNKNOWN)]
    windows = talk[::2].unfold(0, PLACES, 1).transpose(1, 2).flatten(1)
    rivals = torch.cat(
        [
            likeness.masked_fill(same, -1),
            takes.flatten(1) @ windows.T / PLACES,
            torch.full((len(takes), 1), LEAST_LIKENESS),
        ],
        dim=1,
    )
    rivalry = (TAKE_SHARPNESS * rivals).logsumexp(dim=1, keepdim=True)
    pairs = same & ~torch.eye(len(takes), dtype=torch.bool)
    losses = functional.softplus(rivalry - TAKE_SHARPNESS * likeness) * pairs
    return (losses.sum(dim=1) / pairs.sum(dim=1).clamp(min=1)).mean()


class Losses(nn.Module):
    """Phones are told apart by the angle of the embedding, which is what the app compares."""

    def __init__(self) -> None:
        super().__init__()
        self.states = nn.Parameter(torch.randn(1 + 2 * len(PHONES), EMBEDDING) * 0.2)
        self.previous = nn.Parameter(torch.randn(1 + len(PHONES), EMBEDDING) * 0.2)

    def forward(self, outputs: Tensor, batch: Batch) -> dict[str, Tensor]:
        embeddings = functional.normalize(outputs[DELAY:, :EMBEDDING])
        said, share, _ = outputs[DELAY:, EMBEDDING:].T
        state, previous, true_share = (
            torch.from_numpy(labels[: FRAMES - DELAY])
            for labels in (batch.state, batch.previous, batch.share)
        )
        onset = torch.from_numpy(batch.onset[: FRAMES - ONSET_DELAY])

        def classify(centres: Tensor, labels: Tensor) -> Tensor:
            scores = embeddings @ (CLASS_SHARPNESS * functional.normalize(centres).T)
            return functional.cross_entropy(scores, labels, ignore_index=UNKNOWN)

        def detect(scores: Tensor, truth: Tensor, known: Tensor) -> Tensor:
            return functional.binary_cross_entropy_with_logits(scores, truth, known.float())

        return {
            "state": classify(self.states, state),
            "previous": classify(self.previous, previous),
            "takes": takes_loss(embeddings, batch),
            "said": detect(said, (state > 0).float(), state != UNKNOWN),
            "share": functional.mse_loss(share, true_share),
            "onset": detect(outputs[ONSET_DELAY:, -1], onset.clamp(min=0), onset != UNKNOWN),
        }
